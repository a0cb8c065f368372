import { amountOf, listTransfers, type SyncStatus } from '@obt/sync';
import { usePhone, useStored, useWatched } from '@/data';
import { formatAmount, formatBytes } from '@/i18n/format';
import { useTranslation } from '@/i18n/words';
import { ListRow, Pebble, ProgressBar, Stone, Text, type Look } from '@/ui';

/** What has still to move, in the order that it will. */
export function Waiting({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  const { sync, transfers } = usePhone();
  const arriving = useWatched(sync.arriving);
  const moving = useWatched(transfers.progress);
  const toFetch = useStored(['toFetch'], async (db) =>
    amountOf((await listTransfers(db, 'all')).filter(({ way }) => way === 'down')),
  );
  const toSend = { takes: status.unsentTakes, bytes: status.unsentBytes };
  const row = (look: Look, title: string, detail: string) => (
    <ListRow start={<Pebble {...look} size={44} />} title={title} detail={detail} />
  );
  const bar = (label: string, done: number, total: number) => (
    <Stone gap="s">
      <Text variant="detail">{label}</Text>
      <ProgressBar label={label} percent={(100 * done) / total} tone="river" />
    </Stone>
  );
  return (
    <>
      {arriving && bar(t('sync.arriving'), arriving.total - arriving.left, arriving.total)}
      {moving &&
        bar(
          t('sync.moving', { done: formatBytes(t, moving.doneBytes), total: formatBytes(t, moving.totalBytes) }),
          moving.doneBytes,
          moving.totalBytes,
        )}
      {status.deliveredOps > 0 &&
        row({ icon: 'carry', tone: 'good' }, t('carry.delivered'), t('sync.changes', { count: status.deliveredOps }))}
      {status.unsentOps > status.deliveredOps &&
        row(
          { icon: 'checks', tone: 'caution' },
          t('sync.changesWaiting'),
          t('sync.changes', { count: status.unsentOps - status.deliveredOps }),
        )}
      {toSend.takes > 0 && row({ icon: 'pending', tone: 'caution' }, t('sync.audioWaiting'), formatAmount(t, toSend))}
      {toFetch?.takes
        ? row({ icon: 'download', tone: 'river' }, t('sync.audioToFetch'), formatAmount(t, toFetch))
        : null}
    </>
  );
}
