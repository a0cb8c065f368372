import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { keepInSync, openServices, ServicesContext, showStoredLanguage, waitingUpdate, type Services } from '@/data';
import { createCatalog } from '@/i18n';
import { isRightToLeft } from '@/i18n/direction';
import { useTranslation, Words } from '@/i18n/words';
import { desktop } from '@/platform/desktop';
import {
  Button,
  EmptyState,
  HelpButton,
  Loading,
  Screen,
  SecondTapGuard,
  Text,
  Theme,
  ToastHost,
  useToast,
  useTypeface,
} from '@/ui';
import { Help } from './Help';
import { Lock } from './Lock';
import { Screens } from './Screens';

type Start = { is: 'opening' | 'waiting' } | { is: 'open'; services: Services } | { is: 'failed'; error: unknown };

export function AppShell() {
  const [catalog] = useState(createCatalog);
  useEffect(() => desktop.install((update) => waitingUpdate.set({ update })), []);
  return (
    <Words catalog={catalog}>
      <Kit>
        <StatusBar style="auto" />
        {desktop.isSecure ? <Started /> : <NeedsHttps />}
      </Kit>
    </Words>
  );
}

function Kit({ children }: { children: ReactNode }) {
  const { language } = useTranslation();
  // A browser lays out by this `dir`, and a phone by its own setting.
  const direction = { dir: isRightToLeft(language) ? 'rtl' : 'ltr' };
  return (
    <View {...direction} style={{ flex: 1 }}>
      <Theme>
        <SecondTapGuard>
          <ToastHost>
            <HelpButton value={Help}>{children}</HelpButton>
          </ToastHost>
        </SecondTapGuard>
      </Theme>
    </View>
  );
}

function NeedsHttps() {
  const { t, catalog } = useTranslation();
  useTypeface();
  useEffect(() => void showStoredLanguage(catalog), [catalog]);
  return (
    <Screen title={t('common.appName')} start={null}>
      <EmptyState icon="lock" tone="caution" title={t('common.needsHttps')} text={t('common.needsHttpsText')} />
    </Screen>
  );
}

function Started() {
  const { t, catalog } = useTranslation();
  const toast = useToast();
  const hasTypeface = useTypeface();
  const [start, setStart] = useState<Start>({ is: 'opening' });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    openServices(() => void showStoredLanguage(catalog).finally(() => setStart({ is: 'waiting' })))
      .then(async (services) => {
        await showStoredLanguage(catalog, services.phone).catch(console.warn);
        setStart({ is: 'open', services });
      })
      .catch((error: unknown) => setStart({ is: 'failed', error }));
  }, [tries, catalog]);
  useEffect(() => {
    if (start.is !== 'open') return;
    start.services.recorder.recover().then(
      (count) => count > 0 && toast({ text: catalog.t('record.rescued', { count }), icon: 'record' }),
      () => toast({ text: catalog.t('microphone.saveFailedText'), icon: 'warning' }),
    );
  }, [start, catalog, toast]);
  useEffect(() => (start.is === 'open' ? keepInSync(start.services) : undefined), [start]);

  if (!hasTypeface || start.is === 'opening') return <Loading />;
  if (start.is === 'failed') return <Failure error={start.error} retry={() => setTries(tries + 1)} />;
  if (start.is !== 'open') {
    return (
      <Screen title={t('common.appName')} start={null}>
        <EmptyState icon="copy" title={t('common.otherTab')} text={t('common.otherTabText')} />
      </Screen>
    );
  }
  return (
    <ServicesContext value={start.services}>
      <QueryClientProvider client={start.services.queries}>
        <Lock>
          <Screens />
        </Lock>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Shown in place of a screen that threw. */
export function Failure({ error, retry }: { error: unknown; retry(): unknown }) {
  const { t } = useTranslation();
  const footer = <Button kind="main" icon="sync" label={t('common.tryAgain')} onPress={retry} />;
  return (
    <Screen title={t('common.appName')} start={null} footer={footer}>
      <EmptyState icon="warning" tone="danger" title={t('common.startFailed')} text={t('common.startFailedText')}>
        <Text variant="detail" quiet centered selectable>
          {String(error)}
        </Text>
      </EmptyState>
    </Screen>
  );
}
