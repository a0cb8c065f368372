import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { keepInSync, openServices, ServicesContext, type Services } from '@/data';
import { createCatalog } from '@/i18n';
import {
  Button,
  EmptyState,
  Loading,
  Screen,
  SecondTapGuard,
  Text,
  ToastHost,
  usePalette,
  useToast,
  useTypeface,
} from '@/ui';

type Start = { is: 'opening' | 'waiting' } | { is: 'open'; services: Services } | { is: 'failed'; error: unknown };

export function AppShell() {
  return (
    <Kit>
      <StatusBar style="auto" />
      <Started />
    </Kit>
  );
}

function Kit({ children }: { children: ReactNode }) {
  const [catalog] = useState(createCatalog);
  return (
    <I18nextProvider i18n={catalog}>
      <SecondTapGuard>
        <ToastHost>{children}</ToastHost>
      </SecondTapGuard>
    </I18nextProvider>
  );
}

function Started() {
  const { t } = useTranslation();
  const toast = useToast();
  const hasTypeface = useTypeface();
  const [start, setStart] = useState<Start>({ is: 'opening' });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    openServices(() => setStart({ is: 'waiting' })).then(
      (services) => setStart({ is: 'open', services }),
      (error: unknown) => setStart({ is: 'failed', error }),
    );
  }, [tries]);
  useEffect(() => {
    if (start.is !== 'open') return;
    start.services.recorder.recover().then(
      (count) => count > 0 && toast({ text: t('record.rescued', { count }), icon: 'record' }),
      () => toast({ text: t('microphone.saveFailedText'), icon: 'warning' }),
    );
  }, [start, t, toast]);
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
        <Screens />
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function Screens() {
  const { ground } = usePalette();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />;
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
