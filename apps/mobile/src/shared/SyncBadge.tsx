import type { SyncStatus } from '@obt/sync';
import { router } from 'expo-router';
import { useMe, usePhone, useSyncStatus, useWatched } from '@/data';
import { useTranslation } from '@/i18n/words';
import { Icon, radius, size, space, Tap, Text, usePalette, type Look } from '@/ui';

export const BADGE_LOOK: Record<SyncStatus['badge'], Look> = {
  synced: { icon: 'synced', tone: 'good' },
  pending: { icon: 'pending', tone: 'caution' },
  offline: { icon: 'offline', tone: 'plain' },
  error: { icon: 'warning', tone: 'danger' },
};

const ARRIVING: Look = { icon: 'download', tone: 'river' };

export function SyncBadge() {
  const { t } = useTranslation();
  const status = useSyncStatus(useMe().userId);
  const { sync } = usePhone();
  const arriving = useWatched(sync.arriving);
  const hasTried = useWatched(sync.hasTried);
  const { tones } = usePalette();
  if (!status) return null;
  // A phone that has not asked yet, or is still taking in the team's records, is not synced.
  const isCatchingUp = status.badge === 'synced' && (arriving !== null || !hasTried);
  const { icon, tone } = isCatchingUp ? ARRIVING : BADGE_LOOK[status.badge];
  const { soft, strong } = tones[tone];
  const shape = { minHeight: size.touch - space.xs, minWidth: size.touch, maxWidth: 92, borderRadius: radius.field };
  const share = arriving
    ? t('progress.percent', { percent: Math.floor(100 * (1 - arriving.left / arriving.total)) })
    : '…';
  const state = isCatchingUp ? share : t(`sync.${status.badge}`, { count: status.pending });
  return (
    <Tap
      label={t('sync.badgeLabel', { state })}
      onPress={() => router.navigate('/sync')}
      style={[
        shape,
        { backgroundColor: soft, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs },
      ]}
    >
      <Icon name={icon} color={strong} size={size.smallIcon + 2} />
      <Text variant="caption" color={strong} centered>
        {state}
      </Text>
    </Tap>
  );
}
