import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe, useSyncStatus } from '@/data';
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
