import { phoneKeyId, TEAM_SCOPE, tombstone, type ScopedRow } from '@obt/rules';
import { anyOf } from '@obt/store';
import { sessionsIn } from '../auth/seats';
import { endSessions } from '../auth/sessions';
import type { Db } from '../db/tables';
import { scheduleEmptying } from '../jobs/schedule';

/** Does what changed rows mean for the server's own tables, and gives the rows to store. */
export async function carryOut(trx: Db, orgId: string, rows: ScopedRow[]): Promise<ScopedRow[]> {
  const revokedKeyIds = new Set<string>();
  for (const { table, data } of rows) {
    if (table === 'take' && data) await scheduleEmptying(trx, orgId, data);
    if (table === 'revocation' && data) {
      const revoked = sessionsIn(trx, orgId).select(['id', 'member_id as memberId', 'device_id as deviceId']);
      const sessions = await revoked.where('id', '=', data.id).execute();
      await endSessions(trx, sessions);
      for (const session of sessions) revokedKeyIds.add(phoneKeyId(session));
    }
    if (table === 'invite' && data) {
      await trx
        .insertInto('links')
        .values({ token_hash: data.tokenHash, kind: 'invite', org_id: orgId, target: data.id })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
  const revokedKeys = [...revokedKeyIds].map((id) => ({ ...tombstone('phoneKey', id), scope: TEAM_SCOPE }));
  return [...(await markUploaded(trx, orgId, rows)), ...revokedKeys];
}

/** A held take's audio arrives before its row does. */
async function markUploaded(trx: Db, orgId: string, rows: ScopedRow[]): Promise<ScopedRow[]> {
  const takeIds = rows.filter((row) => row.table === 'take' && !row.data?.uploaded).map(({ id }) => id);
  if (takeIds.length === 0) return rows;
  const stored = await trx
    .selectFrom('media')
    .select(['take_id', 'sha256'])
    .where('org_id', '=', orgId)
    .where('take_id', 'in', anyOf(takeIds))
    .where('stored', '=', 1)
    .execute();
  const hashes = new Map(stored.map(({ take_id, sha256 }) => [take_id, sha256]));
  return rows.map((row) =>
    row.table === 'take' && row.data && hashes.get(row.id) === row.data.audio.sha256
      ? { ...row, data: { ...row.data, uploaded: true } }
      : row,
  );
}
