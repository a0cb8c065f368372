import { scopeOf, TEAM_SCOPE } from '@obt/rules';
import type { SyncStatus } from '@obt/sync';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useMe, useNotices, usePhone, useSyncStatus } from '@/data';
import { formatBytes, formatWhen } from '@/i18n/format';
import { passageHref } from '@/shared/nextStep';
import { OpSummary } from '@/shared/OpSummary';
import { BADGE_LOOK } from '@/shared/SyncBadge';
import { Banner, Button, EmptyState, Loading, Screen, Section, Stone } from '@/ui';
import { Facts } from './Facts';

function explain(t: TFunction, { badge, expired, connection }: SyncStatus): string | undefined {
  if (expired) return t('sync.expired');
  if (connection === 'failing') return t('sync.failing');
  return badge === 'pending' || badge === 'offline' ? t(`sync.${badge}Text`) : undefined;
}

export function SyncDetails() {
  const { t } = useTranslation();
  const phone = usePhone();
  const { userId, person } = useMe();
  const status = useSyncStatus(userId);
  const notices = useNotices();
  if (!status || !notices) return <Loading />;

  const facts: [string, string][] = [
    [t('sync.audioWaiting'), formatBytes(t, status.unsentBytes)],
    [t('sync.lastContact'), status.syncedAt ? formatWhen(t, status.syncedAt) : t('sync.never')],
    [t('sync.server'), person.serverUrl.replace(/^https?:\/\//, '')],
  ];
  const signIn = () => router.push({ pathname: '/sign-in', params: { server: person.serverUrl } });
  return (
    <Screen
      title={t('sync.title')}
      footer={
        status.expired ? (
          <Button kind="main" icon="person" label={t('account.signIn')} onPress={signIn} />
        ) : (
          <Button kind="main" icon="sync" label={t('sync.now')} onPress={() => phone.sync.catchUp()} />
        )
      }
    >
      {notices.length > 0 && (
        <Section title={t('sync.notices')}>
          {notices.map(({ op, result, unread }) => (
            <Stone key={op.id}>
              <OpSummary op={op} />
              <Banner icon="info" tone={unread ? 'caution' : 'plain'} text={t(`reason.${result.reason}`)} />
              {scopeOf(op) !== TEAM_SCOPE && (
                <Button
                  kind="bare"
                  icon="book"
                  label={t('sync.openPassage')}
                  onPress={() => router.push(`${passageHref(scopeOf(op))}?tab=checks`)}
                />
              )}
              {unread && (
                <Button
                  kind="strong"
                  icon="check"
                  label={t('sync.understood')}
                  onPress={() => phone.markNoticesRead([op.id])}
                />
              )}
            </Stone>
          ))}
        </Section>
      )}
      <EmptyState
        {...BADGE_LOOK[status.badge]}
        title={t(`sync.${status.badge}Title`, { count: status.pending })}
        text={explain(t, status)}
      />
      <Facts facts={facts} />
    </Screen>
  );
}
