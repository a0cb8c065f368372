import { recordingOf, type Op } from '@obt/rules';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

/** Enough for 90 hours of audio, or 20,000 ops, or 20 MB of words, which weigh more since admins' phones fetch them. */
const ALLOWANCE = 2e9;
const weightOf = (op: Op) => 100 * Math.max(1_000, JSON.stringify(op).length) + (recordingOf(op)?.audio.size ?? 0);

/**
 * A removed member's phone still sends what it had not sent, but they must not be able to fill the disk. Gives the
 * function that counts an op against its author, and is false if that would be too much.
 */
export async function allowanceOf(trx: Db, orgId: string, removedIds: Iterable<string>) {
  const left = new Map<string, number>();
  for (const memberId of removedIds) {
    const unapplied = await trx
      .selectFrom('ops')
      .select('op')
      .where('org_id', '=', orgId)
      .where('result', 'not like', '%"receipt"%')
      .where(sql`op ->> 'memberId'`, '=', memberId)
      .execute();
    left.set(
      memberId,
      unapplied.reduce((room, { op }) => room - weightOf(JSON.parse(op) as Op), ALLOWANCE),
    );
  }
  return (op: Op): boolean => {
    const room = left.get(op.memberId);
    if (room === undefined) return true;
    const after = room - weightOf(op);
    if (after >= 0) left.set(op.memberId, after);
    return after >= 0;
  };
}
