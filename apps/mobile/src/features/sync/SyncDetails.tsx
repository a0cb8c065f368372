import { isOnLan } from '@obt/rules';
import type { SyncStatus } from '@obt/sync';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useMe, usePhone, useSyncStatus } from '@/data';
import { formatWhen } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { Facts } from '@/shared/Facts';
import { BADGE_LOOK } from '@/shared/SyncBadge';
import { Banner, Button, Loading, Screen } from '@/ui';
import { Notices } from './Notices';
import { Space } from './Space';
import { Waiting } from './Waiting';

function explain(t: TFunction, { badge, expired, connection }: SyncStatus): string | undefined {
  if (expired) return t('sync.expired');
  if (connection === 'otherServer') return t('serverError.otherServer');
  if (connection !== 'online' && connection !== 'offline') return t(`sync.${connection}`);
  return badge === 'pending' || badge === 'offline' ? t(`sync.${badge}Text`) : undefined;
}

export function SyncDetails() {
  const { t } = useTranslation();
  const phone = usePhone();
  const { userId, person } = useMe();
  const status = useSyncStatus(userId);
  if (!status) return <Loading />;

  const facts: [string, string][] = [
    [t('sync.lastContact'), status.syncedAt ? formatWhen(t, status.syncedAt) : t('sync.never')],
    [t('sync.server'), person.serverUrl.replace(/^https?:\/\//, '')],
  ];
  const signIn = () => router.push({ pathname: '/sign-in', params: { server: person.serverUrl } });
  return (
    <Screen
      help="sync"
      title={t('sync.title')}
      footer={
        status.expired ? (
          <Button kind="main" icon="person" label={t('account.signIn')} onPress={signIn} />
        ) : (
          <Button kind="main" icon="sync" label={t('sync.now')} onPress={() => phone.sync.catchUp()} />
        )
      }
    >
      <Banner
        {...BADGE_LOOK[status.badge]}
        title={t(`sync.${status.badge}Title`, { count: status.pending })}
        text={explain(t, status)}
      />
      {isOnLan(person.serverUrl) && (
        <Button icon="qr" label={t('account.scanServer')} onPress={() => router.push('/scan?for=server')} />
      )}
      {status.pending > 0 && <Button icon="carry" label={t('carry.send')} onPress={() => router.push('/carry')} />}
      <Waiting status={status} />
      {status.damaged > 0 && (
        <Banner icon="warning" tone="caution" text={t('sync.damaged', { count: status.damaged })} />
      )}
      <Notices />
      <Facts facts={facts} />
      <Space />
    </Screen>
  );
}
