import { DEFAULT_STEPS } from '@obt/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useLanguage, useMe, usePhone } from '@/data';
import { useTranslation } from '@/i18n/words';
import { system } from '@/platform/system';
import { LanguageRow, Languages } from '@/shared/Languages';
import { Banner, Button, Column, EmptyState, goBack, Loading, Screen, StepPath, Text, useToast } from '@/ui';
import { CodeForm } from './CodeForm';
import { useEnter } from './enter';

export function SignIn() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const enter = useEnter();
  const { isChosen, choose } = useLanguage();
  const { token, server } = useLocalSearchParams<{ token?: string; server?: string }>();
  const afterwards = token
    ? `/join/${encodeURIComponent(token)}?server=${encodeURIComponent(server ?? '')}`
    : '/organizations';
  if (isChosen === undefined) return <Loading />;
  if (!isChosen && !router.canGoBack()) {
    return (
      <Screen title={t('common.language')} start={null} help="start">
        <EmptyState icon="language">
          <Languages onChoose={choose} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <CodeForm
      title={t('account.signIn')}
      serverUrl={system.ownServerUrl ?? server}
      canGoBack={router.canGoBack()}
      intro={
        <Column gap="m">
          <StepPath steps={DEFAULT_STEPS} current="record" />
          <Text variant="title">{t('common.appName')}</Text>
          <Text quiet>{t('account.welcome')}</Text>
          {!token && <Button kind="strong" icon="qr" label={t('account.scan')} onPress={() => router.push('/scan')} />}
        </Column>
      }
      after={<LanguageRow />}
      onCode={async (address, code) => {
        await accounts.signIn(address.server, address.email, code);
        await enter(afterwards);
      }}
    />
  );
}

export function AddEmail() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const me = useMe();
  const toast = useToast();
  return (
    <CodeForm
      title={t('account.addEmail')}
      serverUrl={me.person.serverUrl}
      canGoBack
      intro={<Banner icon="info" text={t('account.addEmailText')} />}
      onCode={async (address, code) => {
        await accounts.addEmail(address.server, me, address.email, code);
        toast({ text: t('account.emailAdded') });
        goBack();
      }}
    />
  );
}
