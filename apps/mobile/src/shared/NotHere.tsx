import { useTranslation } from '@/i18n/words';
import { EmptyState, Screen } from '@/ui';
import { HomeButton } from './HomeButton';

export function NotHere() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} footer={<HomeButton />}>
      <EmptyState icon="download" title={t('common.notHere')} text={t('common.notHereText')} />
    </Screen>
  );
}
