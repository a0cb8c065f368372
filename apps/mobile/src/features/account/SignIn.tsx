import { DEFAULT_STEPS } from '@obt/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe, usePhone } from '@/data';
import { system } from '@/platform/system';
import { Banner, Button, Column, goBack, space, StepPath, Text, useToast } from '@/ui';
import { CodeForm } from './CodeForm';
import { useEnter } from './enter';

export function SignIn() {
  const { t } = useTranslation();
  const { accounts } = usePhone();
  const enter = useEnter();
  const { token, server } = useLocalSearchParams<{ token?: string; server?: string }>();
  const afterwards = token
    ? `/join/${encodeURIComponent(token)}?server=${encodeURIComponent(server ?? '')}`
    : '/organizations';
  return (
    <CodeForm
      title={t('account.signIn')}
      serverUrl={system.ownServerUrl ?? server}
      canGoBack={router.canGoBack()}
      intro={
        <Column gap="l" style={{ paddingVertical: space.l }}>
          <StepPath steps={DEFAULT_STEPS} current="record" />
          <Text variant="display">{t('common.appName')}</Text>
          <Text quiet>{t('account.welcome')}</Text>
        </Column>
      }
      otherWay={!token && <Button icon="qr" label={t('account.scan')} onPress={() => router.push('/scan')} />}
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
