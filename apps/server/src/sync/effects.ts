import { phoneKeyId, TEAM_SCOPE, tombstone, type ScopedRow } from '@obt/rules';
import { anyOf } from '@obt/store';
import { sessionsIn } from '../auth/seats';
import { endSessions } from '../auth/sessions';
import { loadTeam } from '../db/counter';
import type { Db } from '../db/tables';
import { scheduleEmptying } from '../jobs/schedule';

/** Does what changed rows mean for the server's own tables, and gives the rows to store. */
export async function carryOut(trx: Db, orgId: string, rows: ScopedRow[]): Promise<ScopedRow[]> {
  const revokedKeyIds = new Set<string>();
  for (const { table, data } of rows) {
    if (table === 'take' && data) await scheduleEmptying(trx, orgId, data);
    if (table === 'revocation' && data) for (const id of await revoke(trx, orgId, data.id)) revokedKeyIds.add(id);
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

/** Gives the ids of the keys that go with the session: on its phone, also those of people who have signed out. */
async function revoke(trx: Db, orgId: string, sessionId: string): Promise<string[]> {
  const sessions = sessionsIn(trx, orgId).select(['id', 'member_id as memberId', 'device_id as deviceId']);
  const revoked = await sessions.where('id', '=', sessionId).executeTakeFirst();
  if (!revoked) return [];
  await endSessions(trx, [revoked]);
  const staying = (await sessions.where('device_id', '=', revoked.deviceId).execute()).map(phoneKeyId);
  const keys = (await loadTeam(trx, orgId)).all('phoneKey').filter(({ deviceId }) => deviceId === revoked.deviceId);
  return [phoneKeyId(revoked), ...keys.map(({ id }) => id).filter((id) => !staying.includes(id))];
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
