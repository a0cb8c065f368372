import { router } from 'expo-router';
import { useTranslation } from '@/i18n/words';
import { Button } from '@/ui';

/** The thing to do when nothing is left to do here. */
export function HomeButton() {
  const { t } = useTranslation();
  return <Button kind="main" icon="home" label={t('common.goHome')} onPress={() => router.dismissTo('/')} />;
}
