import { recordingOf, scopeOf, TEAM_SCOPE } from '@obt/rules';
import { readHeldOps } from '@obt/sync';
import { useCommands, useList } from '@/data';
import { useTranslation } from '@/i18n/words';
import { OpSummary } from '@/shared/OpSummary';
import { Byline } from '@/shared/Byline';
import { SyncBadge } from '@/shared/SyncBadge';
import { Button, EmptyState, Loading, Screen, Stone, Text } from '@/ui';

export function HeldWork() {
  const { t } = useTranslation();
  const { run } = useCommands();
  const held = useList('held', readHeldOps);
  if (!held) return <Loading />;
  return (
    <Screen title={t('team.held')} end={<SyncBadge />}>
      {held.length === 0 ? (
        <EmptyState icon="done" tone="good" title={t('team.heldEmpty')} />
      ) : (
        <Text quiet>{t('team.heldText')}</Text>
      )}
      {held.map(({ op, heldAt, why }) => {
        const scope = scopeOf(op);
        const args = { opId: op.id, scopeId: scope === TEAM_SCOPE ? undefined : scope };
        return (
          <Stone key={op.id} role="article">
            <Byline authorId={op.memberId} createdAt={heldAt} />
            <OpSummary op={op} />
            <Text variant="detail" quiet>
              {t(`team.heldWhy.${why}`)}
            </Text>
            <Button icon="check" label={t('team.restore')} onPress={() => run('restoreHeld', args)} />
            {!recordingOf(op) && (
              <Button kind="bare" icon="close" label={t('passage.dismiss')} onPress={() => run('dismissHeld', args)} />
            )}
          </Stone>
        );
      })}
    </Screen>
  );
}
