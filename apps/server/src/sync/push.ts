import { recordingOf, type Op, type OpResult, type ScopedRow } from '@obt/rules';
import { anyOf, runOps } from '@obt/store';
import { seatsOf } from '../auth/sessions';
import type { Context } from '../context';
import { changeRecords } from '../db/counter';
import type { Db } from '../db/tables';
import type { Position } from './cursor';
import { isRestored } from './pull';

export async function push({ db, clock }: Context, userId: string, since: Position[], ops: Op[]): Promise<OpResult[]> {
  const seats = await seatsOf(db, userId);
  // The phone must first offer the older ops that this database has forgotten.
  if (await isRestored(db, seats, since)) return ops.map(() => ({ status: 'waiting', reason: 'notArrived' }));

  const results = new Map<Op, OpResult | undefined>();
  for (const { orgId, member } of seats) {
    const own = ops.filter((op) => op.orgId === orgId && op.memberId === member.id);
    if (own.length === 0) continue;
    const byId = await db.transaction().execute((trx) => applyOnce(trx, orgId, own, clock()));
    for (const op of own) results.set(op, byId.get(op.id));
  }
  return ops.map((op) => results.get(op) ?? { status: 'refused', reason: 'authorUnknown' });
}

/** Stores each op and its result in the transaction that applies it, so that a repeat changes nothing. */
async function applyOnce(trx: Db, orgId: string, ops: Op[], now: number): Promise<Map<string, OpResult>> {
  const results = new Map<string, OpResult>();
  await changeRecords(trx, orgId, async () => {
    const ids = anyOf(ops.map(({ id }) => id));
    const known = await trx
      .selectFrom('ops')
      .select(['id', 'result'])
      .where('org_id', '=', orgId)
      .where('id', 'in', ids)
      .execute();
    for (const { id, result } of known) results.set(id, JSON.parse(result) as OpResult);
    const fresh = ops.filter((op, index) => !results.has(op.id) && ops.findIndex(({ id }) => id === op.id) === index);

    const ran = await runOps(trx, orgId, fresh, () => now);
    const answered = fresh.map((op, index) => ({ op, result: ran.results[index] as OpResult }));
    for (const { op, result } of answered) results.set(op.id, result);
    const settled = answered.filter(({ result }) => result.status !== 'waiting');
    if (settled.length === 0) return [];

    const stored = settled.map(({ op, result }) => ({
      org_id: orgId,
      id: op.id,
      op: JSON.stringify(op),
      result: JSON.stringify(result),
      received_at: now,
    }));
    await trx.insertInto('ops').values(stored).execute();
    await expectAudio(
      trx,
      settled.filter(({ result }) => result.status !== 'refused').map(({ op }) => op),
    );
    await indexInvites(trx, orgId, ran.rows);
    return markUploaded(trx, orgId, ran.rows);
  });
  return results;
}

async function expectAudio(trx: Db, ops: Op[]): Promise<void> {
  const expected = ops.flatMap((op) => {
    const recording = recordingOf(op);
    if (!recording) return [];
    const { size, sha256, format } = recording.audio;
    const place = { org_id: op.orgId, take_id: recording.takeId, passage_id: recording.passageId };
    return { ...place, op_id: op.id, author_id: op.memberId, size, sha256, format, stored: 0 as const };
  });
  if (expected.length > 0)
    await trx
      .insertInto('media')
      .values(expected)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
}

async function indexInvites(trx: Db, orgId: string, rows: ScopedRow[]): Promise<void> {
  const links = rows.flatMap(({ table, data }) =>
    table === 'invite' && data
      ? { token_hash: data.tokenHash, kind: 'invite' as const, org_id: orgId, target: data.id }
      : [],
  );
  if (links.length > 0)
    await trx
      .insertInto('links')
      .values(links)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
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
