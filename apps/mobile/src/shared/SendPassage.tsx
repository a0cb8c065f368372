import { router } from 'expo-router';
import { useMe, useSyncStatus } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Button } from '@/ui';

/** Offered while the server can't be reached. */
export function SendPassage({ passageId }: { passageId: string }) {
  const { t } = useTranslation();
  const connection = useSyncStatus(useMe().userId)?.connection ?? 'online';
  if (connection === 'online') return null;
  return (
    <Button
      kind="strong"
      icon="carry"
      label={t('carry.send')}
      onPress={() => router.push(`/carry?passageId=${passageId}`)}
    />
  );
}
