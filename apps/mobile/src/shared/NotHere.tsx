import { router } from 'expo-router';
import { useTranslation } from '@/i18n/words';
import { Button, EmptyState, Screen } from '@/ui';

export function NotHere() {
  const { t } = useTranslation();
  const footer = <Button kind="main" icon="next" label={t('common.goHome')} onPress={() => router.dismissTo('/')} />;
  return (
    <Screen title={t('common.appName')} footer={footer}>
      <EmptyState icon="download" title={t('common.notHere')} text={t('common.notHereText')} />
    </Screen>
  );
}
