import {
  ID_LENGTH,
  MAX_PUSH_OPS,
  OP_FORMAT,
  recordingOf,
  scopeOf,
  type CommandCall,
  type Op,
  type OpResult,
  type PushedOp,
  type PushResult,
} from '@obt/rules';
import { anyOf } from '@obt/store';
import { sql } from 'kysely';
import type { Device, Seat } from '../device';
import { cover, runOnPhone } from './overlay';
import type { PhoneDb } from './tables';

export interface Enqueued {
  /** The first result that was not `accepted`, if any. */
  result: OpResult;
  /** Empty when the commands were turned down and nothing was written. */
  ops: Op[];
}

/** Runs commands and writes them to the outbox, all or none. */
export async function enqueue(
  trx: PhoneDb,
  { clock, randomId, deviceId }: Pick<Device, 'clock' | 'randomId'> & { deviceId: string },
  { orgId, memberId }: Seat,
  calls: readonly CommandCall[],
): Promise<Enqueued> {
  const last = await sql<{ seq: number }>`select seq from sqlite_sequence where name = 'ops'`.execute(trx);
  const firstSeq = (last.rows[0]?.seq ?? 0) + 1;
  const stamp = { orgId, memberId, deviceId, format: OP_FORMAT, at: Math.max(0, Math.round(clock.now())) };
  const ops = calls.map((call, index): Op => ({ id: randomId(ID_LENGTH), ...stamp, seq: firstSeq + index, ...call }));

  const { results, rows } = await runOnPhone(trx, orgId, ops);
  const result = results.find(({ status }) => status !== 'accepted') ?? { status: 'accepted' };
  // Audio always goes in. So does a lone op that was late or held, since it has left its mark.
  const stands = result.status === 'accepted' || ops.some(recordingOf) || (ops.length === 1 && rows.length > 0);
  if (!stands) return { result, ops: [] };

  await sql`
    insert into ops (seq, id, org_id, member_id, scope, op, confirmed, unread)
    select value ->> '$[1].seq', value ->> '$[1].id', ${orgId}, ${memberId}, value ->> 0, value ->> 1, 0, 0
    from json_each(${JSON.stringify(ops.map((op) => [scopeOf(op), op]))})
  `.execute(trx);
  await cover(trx, orgId, rows);
  return { result, ops };
}

export interface Answer {
  op: Op;
  result: PushResult;
}

/** A result that repeats the one before, as after a restore, makes no new notice. */
export async function recordAnswers(trx: PhoneDb, answers: readonly Answer[]): Promise<void> {
  if (answers.length === 0) return;
  const values = answers.map(({ op, result }) => [
    op.id,
    result.status,
    'reason' in result ? result.reason : null,
    result.receipt,
  ]);
  await sql`
    update ops set
      confirmed = answer.value ->> 1 != 'waiting',
      unread = case when status is answer.value ->> 1 then unread
        else answer.value ->> 1 not in ('accepted', 'waiting') end,
      status = answer.value ->> 1,
      reason = answer.value ->> 2,
      receipt = coalesce(answer.value ->> 3, receipt)
    from json_each(${JSON.stringify(values)}) as answer where ops.id = answer.value ->> 0
  `.execute(trx);
  // Without its op, the audio of someone who lacks the role goes up as a rescued take, for an admin to hear.
  // So does audio that came in a file which the server doesn't believe.
  const forbidden = answers.filter(
    ({ result }) => result.status === 'refused' && ['forbidden', 'badSignature'].includes(result.reason),
  );
  if (forbidden.length === 0) return;
  const opIds = anyOf(forbidden.flatMap(({ op }) => (op.command === 'rescueTake' ? [] : op.id)));
  await trx.updateTable('audio').set({ op_id: null }).where('on_server', '=', 0).where('op_id', 'in', opIds).execute();
}

/** What a member was refused for want of a role is offered again when their roles change. */
export async function offerForbiddenAgain(trx: PhoneDb, memberId: string): Promise<void> {
  await trx
    .updateTable('ops')
    .set({ confirmed: 0, status: null, reason: null, unread: 0 })
    .where('status', '=', 'refused')
    .where('member_id', '=', memberId)
    .where('reason', 'in', ['forbidden', 'authorUnknown'])
    .execute();
}

/** The next unconfirmed ops after `afterSeq` that are all one member's, so that people's work goes up in order. */
export async function nextBatch(
  db: PhoneDb,
  afterSeq: number,
  size: number,
): Promise<{ ops: PushedOp[]; lastSeq: number }> {
  const candidates = await db
    .selectFrom('ops')
    .select(['seq', 'op', 'member_id', 'receipt', 'is_carried', 'signature'])
    .where('seq', 'in', (eb) =>
      eb
        .selectFrom('ops')
        .select('seq')
        .where('confirmed', '=', 0)
        .where(sql`+seq`, '>', afterSeq)
        .orderBy(sql`+seq`)
        .limit(MAX_PUSH_OPS),
    )
    .orderBy('seq')
    .execute();
  const batch: PushedOp[] = [];
  let characters = 0;
  for (const { op, member_id, receipt, is_carried, signature } of candidates) {
    if (member_id !== candidates[0]?.member_id || is_carried !== candidates[0].is_carried || characters >= size) break;
    batch.push({
      ...(JSON.parse(op) as Op),
      receipt: receipt ?? undefined,
      signature: (is_carried && signature) || undefined,
    });
    characters += op.length;
  }
  return { ops: batch, lastSeq: candidates[batch.length - 1]?.seq ?? afterSeq };
}
