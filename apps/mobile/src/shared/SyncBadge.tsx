import type { SyncStatus } from '@obt/sync';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe, useSyncStatus } from '@/data';
import { size, space, Tag, Tap, type Look } from '@/ui';

export const BADGE_LOOK: Record<SyncStatus['badge'], Look> = {
  synced: { icon: 'synced', tone: 'good' },
  pending: { icon: 'pending', tone: 'caution' },
  offline: { icon: 'offline', tone: 'plain' },
  error: { icon: 'warning', tone: 'danger' },
};

export function SyncBadge() {
  const { t } = useTranslation();
  const status = useSyncStatus(useMe().userId);
  if (!status) return null;
  const state = t(`sync.${status.badge}`, { count: status.pending });
  return (
    <Tap
      label={t('sync.badgeLabel', { state })}
      onPress={() => router.navigate('/sync')}
      style={{ minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.xs }}
    >
      <Tag label={state} {...BADGE_LOOK[status.badge]} />
    </Tap>
  );
}
