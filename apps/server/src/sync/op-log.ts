import { subjectOf, type Op, type OpResult, type PushResult } from '@obt/rules';
import { anyOf } from '@obt/store';
import type { Db } from '../db/tables';

export interface Answered {
  op: Op;
  result: PushResult;
}

export const ID_TAKEN: OpResult = { status: 'refused', reason: 'idTaken' };

/** The results of those of `ops` and `otherIds` that are settled, and when each of the rest began to wait. */
export async function readKnown(trx: Db, orgId: string, ops: Op[], otherIds: string[]) {
  const authors = new Map(ops.map(({ id, memberId }) => [id, memberId]));
  const known = await trx
    .selectFrom('ops')
    .select(['id', 'op', 'result', 'received_at'])
    .where('org_id', '=', orgId)
    .where('id', 'in', anyOf([...authors.keys(), ...otherIds]))
    .execute();
  const waitingSince = new Map<string, number>();
  const settled = new Map<string, PushResult>();
  for (const { id, op, result: json, received_at } of known) {
    const result = JSON.parse(json) as PushResult;
    // A carrier sees a teammate's op before the server does, and must not have it pass for a repeat of their own.
    const isAnothers = authors.has(id) && authors.get(id) !== (JSON.parse(op) as Op).memberId;
    if (result.status === 'waiting') waitingSince.set(id, received_at);
    else settled.set(id, isAnothers ? ID_TAKEN : result);
  }
  return { settled, waitingSince };
}

/** The ops about one member, in the order that they came. It reads through all of the organization's. */
export async function readOpsAbout(trx: Db, orgId: string, memberId: string): Promise<Op[]> {
  const found = await trx
    .selectFrom('ops')
    .select(['op', 'received_at'])
    .where('org_id', '=', orgId)
    .where('op', 'like', `%"args":%"memberId":"${memberId}"%`)
    .execute();
  return found
    .map(({ op, received_at }) => ({ op: JSON.parse(op) as Op, received_at }))
    .sort((a, b) => a.received_at - b.received_at || a.op.seq - b.op.seq)
    .flatMap(({ op }) => (subjectOf(op) === memberId ? op : []));
}

export async function storeAnswers(trx: Db, org_id: string, answered: Answered[], received_at: number): Promise<void> {
  if (answered.length === 0) return;
  const rows = answered.map(({ op, result }) => ({
    org_id,
    id: op.id,
    op: JSON.stringify(op),
    result: JSON.stringify(result),
    received_at,
  }));
  await trx
    .insertInto('ops')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['org_id', 'id'])
        .doUpdateSet(({ ref }) => ({ op: ref('excluded.op'), result: ref('excluded.result') })),
    )
    .execute();
}

export async function readTurns(trx: Db, orgId: string, ops: Op[]): Promise<Map<string, string>> {
  const turns = await trx
    .selectFrom('turns')
    .select(['subject', 'op_id'])
    .where('org_id', '=', orgId)
    .where('subject', 'in', anyOf(ops.map(subjectOf)))
    .execute();
  return new Map(turns.map(({ subject, op_id }) => [subject, op_id]));
}

export async function storeTurns(trx: Db, org_id: string, turns: Map<string, string>): Promise<void> {
  if (turns.size === 0) return;
  await trx
    .insertInto('turns')
    .values([...turns].map(([subject, op_id]) => ({ org_id, subject, op_id })))
    .onConflict((conflict) =>
      conflict.columns(['org_id', 'subject']).doUpdateSet(({ ref }) => ({ op_id: ref('excluded.op_id') })),
    )
    .execute();
}
