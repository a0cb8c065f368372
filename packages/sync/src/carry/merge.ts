import {
  audienceOf,
  phoneKeyId,
  recordingOf,
  scopeOf,
  statement,
  TEAM_SCOPE,
  type Op,
  type PhoneKey,
  type ScopedRow,
} from '@obt/rules';
import { anyOf, loadScopes, parseRow } from '@obt/store';
import { sql } from 'kysely';
import type { Device } from '../device';
import { audioFileId, originOf, readAudio } from '../local/audio';
import { forgetCarriedRows, rebuild } from '../local/overlay';
import type { PhoneDb } from '../local/tables';
import { isSignedBy } from '../signatures';
import { phoneKeySchema, type Contents } from './contents';

/** The keys that can be believed: those that this phone knows, and others that the server has sealed. A revoked one never. */
export async function keyring(db: PhoneDb, orgId: string, serverKey: string) {
  const known = await db
    .selectFrom('records')
    .select(['id', 'data'])
    .where((eb) => eb.and({ org_id: orgId, scope: TEAM_SCOPE, kind: 'phoneKey' }))
    .where('audience', '!=', '')
    .execute();
  const keys = new Map(known.map(({ id, data }) => [id, JSON.parse(data ?? 'null') as PhoneKey | null]));
  return {
    offer(told: unknown): boolean {
      const key = phoneKeySchema.safeParse(told).data;
      if (!key || keys.get(key.id) === null) return false;
      if (JSON.stringify(key) === JSON.stringify(keys.get(key.id))) return true;
      if (!isSignedBy(serverKey, statement.phoneKey(orgId, key), key.seal)) return false;
      keys.set(key.id, key);
      return true;
    },
    isSigned(op: Op, signature: string): boolean {
      const key = keys.get(phoneKeyId(op));
      return (
        op.orgId === orgId && key?.memberId === op.memberId && isSignedBy(key.signKey, statement.op(op), signature)
      );
    },
  };
}

export const parseCarried = ([scope, kind, id, version, data]: Contents['rows'][number]) => ({
  ...parseRow({ kind, id, data }),
  scope,
  version,
});

/** Only the server's own word may empty the trash, or shut someone out of this phone. */
export function isHarmless(row: ScopedRow, memberIdsHere: string[]): boolean {
  if (row.table === 'take') return !row.data?.purged;
  if (row.table === 'organization') return row.data !== null;
  return row.table !== 'member' || Boolean(row.data?.active) || !memberIdsHere.includes(row.id);
}

interface Merged {
  rows: (ScopedRow & { version: number })[];
  ops: Contents['ops'];
  delivered: string[];
}

/** Gives the scopes that may look different, and how many passages have newer rows. */
export function merge(db: PhoneDb, orgId: string, { rows, ops, delivered }: Merged) {
  const touched = new Set([...rows.map(({ scope }) => scope), ...ops.map(([op]) => scopeOf(op))]);
  return db.transaction().execute(async (trx) => {
    const renewed = new Set<string>();
    const scopes = await rebuild(trx, orgId, touched, async () => {
      const values = rows.map((row) => [row.scope, row.table, row.id, row.version, audienceOf(row), row.data]);
      const newer = await sql<{ scope: string; kind: string }>`
        insert into carried
        select ${orgId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
        from json_each(${JSON.stringify(values)}) as told
        where value ->> 3 > coalesce((
          select version from records
          where org_id = ${orgId} and scope = value ->> 0 and kind = value ->> 1 and records.id = value ->> 2), 0)
        on conflict do update set version = excluded.version, audience = excluded.audience, data = excluded.data
          where excluded.version > carried.version
        returning scope, kind
      `.execute(trx);
      for (const { scope, kind } of newer.rows) if (kind === 'passage') renewed.add(scope);
      await sql`
        insert into ops (id, org_id, member_id, scope, op, signature, is_carried, confirmed, unread)
        select value ->> '$[1].id', ${orgId}, value ->> '$[1].memberId', value ->> 0, value ->> 1, value ->> 2, 1, 0, 0
        from json_each(${JSON.stringify(ops.map(([op, signature]) => [scopeOf(op), op, signature]))}) where true
        on conflict do nothing
      `.execute(trx);
      // A sender who may not hear a take has no row for it, so the ops that make that row must go on showing it here.
      // Which take is kept shows in the passage's row, which everyone has.
      const takeIds = rows.flatMap(({ table, id }) => (table === 'take' ? id : []));
      const isShown = sql<boolean>`(op ->> 'command' = 'keepTake' or coalesce(op ->> '$.args.takeId', '') in ${anyOf(['', ...takeIds])})`;
      await trx
        .updateTable('ops')
        .set({ delivered: 1 })
        .where((eb) => eb.and({ org_id: orgId, confirmed: 0 }))
        .where('scope', 'in', anyOf(touched))
        .where('id', 'in', anyOf(delivered))
        .where(isShown)
        .execute();
    });
    return { scopes, passages: renewed.size };
  });
}

/** Takes audio from anyone, if it matches the hash in its op or row. It counts as unsent until the server says otherwise. */
export async function storeAudio(
  device: Device,
  orgId: string,
  { scope, takeId }: Contents['audio'][number],
  bytes: Uint8Array | undefined,
) {
  const { db } = device;
  const key = { org_id: orgId, take_id: takeId };
  if (await readAudio(db, key)) return 'known';
  const inOutbox = await db
    .selectFrom('ops')
    .select('op')
    .where('confirmed', 'in', [0, 1])
    .where((eb) => eb.and({ org_id: orgId, scope }))
    .where('status', 'is not', 'refused')
    .where(sql`op ->> '$.args.takeId'`, '=', takeId)
    .orderBy('seq')
    .execute();
  const op = inOutbox.map((row) => JSON.parse(row.op) as Op).find(recordingOf);
  const origin = op ?? originOf(orgId, (await loadScopes(db, orgId, [scope]))(scope), takeId);
  if (!origin) return 'unwanted';
  if (!bytes || recordingOf(origin)?.audio.sha256 !== (await device.sha256(bytes))) return 'lacking';
  await device.files.write(audioFileId(orgId, takeId), bytes);
  const told = { passage_id: scope, op_id: op?.id ?? null, origin: JSON.stringify(origin), size: bytes.length };
  await db
    .replaceInto('audio')
    .values({ ...key, ...told, on_server: 0, unusable: 0 })
    .execute();
  return 'stored';
}

/** After a whole pull, the server's own word replaces all that files told. Gives the organizations that had any. */
export async function dropCarriedRows(db: PhoneDb, orgIds: string[]): Promise<string[]> {
  const told = db
    .selectFrom('carried')
    .select('org_id')
    .union(db.selectFrom('ops').select('org_id').where('confirmed', '=', 0).where('delivered', '=', 1));
  const stale = (await told.execute()).map(({ org_id }) => org_id).filter((orgId) => orgIds.includes(orgId));
  for (const orgId of stale)
    await db.transaction().execute((trx) => rebuild(trx, orgId, 'all', () => forgetCarriedRows(trx, orgId)));
  return stale;
}
