import {
  phoneKeyId,
  recordingOf,
  statement,
  subjectOf,
  type OpResult,
  type PushedOp,
  type PushResult,
  type Scope,
} from '@obt/rules';
import { runnerFor } from '@obt/store';
import { isSignedBy } from '../auth/identity';
import { seatsOf } from '../auth/seats';
import { DAY_MS, type Context } from '../context';
import { changeRecords, headOf, loadTeam } from '../db/counter';
import type { Db } from '../db/tables';
import { schedule } from '../jobs/schedule';
import { readEarlier, type Earlier } from './abridge';
import { allowanceOf } from './allowance';
import { witnessOf, type Position, type Standpoint } from './cursor';
import { carryOut } from './effects';
import { expectedAudio } from './expected-audio';
import { ID_TAKEN, readKnown, readTurns, storeAnswers, storeTurns, type Answered } from './op-log';
import { isRestored } from './pull';
import { readReceipt, signReceipt } from './receipts';

/** How long an op waits for work on another phone: a month, and half of the next. */
const PATIENCE_MS = 45 * DAY_MS;

const WAITING: OpResult = { status: 'waiting', reason: 'notArrived' };
const FORBIDDEN: OpResult = { status: 'refused', reason: 'forbidden' };

/** A teammate's op: signed by a phone of its author's that is not revoked, or run here before a restore. */
function isVouchedFor({ key }: Context, team: Scope, { signature, receipt, ...op }: PushedOp): boolean {
  if (!signature) return false;
  const phone = team.get('phoneKey', phoneKeyId(op));
  const isSigned = phone?.memberId === op.memberId && isSignedBy(phone.signKey, statement.op(op), signature);
  return isSigned || readReceipt(key, op, receipt) !== undefined;
}

interface Pushed {
  results: PushResult[];
  earlier: Earlier;
  /** The reply's page is read in another transaction, which must notice a restore between the two. */
  wrote: Position[];
}

export function push(context: Context, userId: string, standpoint: Standpoint, ops: PushedOp[]) {
  return context.db.transaction().execute(async (trx): Promise<Pushed> => {
    const earlier: Earlier = new Map();
    const wrote: Position[] = [];
    const seats = await seatsOf(trx, userId);
    // The phone must first offer the older ops that this database has forgotten.
    if (await isRestored(trx, seats, standpoint)) return { results: ops.map(() => WAITING), earlier, wrote };

    const results = new Map<PushedOp, PushResult | undefined>();
    for (const { orgId, member } of seats) {
      const inOrg = ops.filter((op) => op.orgId === orgId);
      const team = inOrg.some(({ signature }) => signature) ? await loadTeam(trx, orgId) : undefined;
      const believed = inOrg.filter((op) => op.memberId === member.id || (team && isVouchedFor(context, team, op)));
      if (believed.length === 0) continue;
      await readEarlier(trx, orgId, believed, earlier);
      const authors = believed.map(({ memberId }) => team?.get('member', memberId) ?? member);
      const removedIds = new Set(authors.flatMap(({ id, active }) => (active ? [] : id)));
      const byId = await applyOnce(context, trx, orgId, believed, removedIds);
      for (const op of believed) results.set(op, byId.get(op.id));
      wrote.push(witnessOf(orgId, await headOf(trx, orgId)));
    }
    const refusal = ({ signature }: PushedOp): OpResult => ({
      status: 'refused',
      reason: signature ? 'badSignature' : 'authorUnknown',
    });
    return { results: ops.map((op) => results.get(op) ?? refusal(op)), earlier, wrote };
  });
}

/** Stores each op and its result in the transaction that applies it, so that a repeat changes nothing. */
export async function applyOnce(
  { key, clock }: Pick<Context, 'key' | 'clock'>,
  trx: Db,
  orgId: string,
  pushed: PushedOp[],
  removedIds: Iterable<string> = [],
) {
  const now = clock();
  const offers = pushed.map(({ receipt, signature, ...op }) => ({ op, receipt: readReceipt(key, op, receipt) }));
  const results = new Map<string, PushResult>();
  await changeRecords(trx, orgId, async () => {
    const predecessors = offers.flatMap(({ receipt }) => receipt?.after ?? []);
    const { settled, waitingSince } = await readKnown(trx, orgId, pushed, predecessors);
    for (const [opId, result] of settled) results.set(opId, result);
    const fresh = offers.filter(({ op }) => !results.has(op.id));
    const freshOps = fresh.map(({ op }) => op);
    const turns = await readTurns(trx, orgId, freshOps);
    const runner = await runnerFor(trx, orgId, freshOps);
    const audio = await expectedAudio(trx, orgId, freshOps);
    const spend = await allowanceOf(trx, orgId, removedIds);
    const heldBack = new Set<string>();
    const isSettled = (opId: string) => (results.get(opId)?.status ?? 'waiting') !== 'waiting';

    const answered: Answered[] = [];
    for (const { op, receipt } of fresh) {
      if (results.has(op.id)) continue;
      const subject = subjectOf(op);
      // Audio fits in anywhere, and must never wait behind another phone.
      const takesTurns = !recordingOf(op);
      const overdue = now - (waitingSince.get(op.id) ?? now) > PATIENCE_MS;
      const isEarly =
        takesTurns && !overdue && (heldBack.has(subject) || (receipt?.after && !isSettled(receipt.after)));
      if (isEarly) heldBack.add(subject);
      const at = receipt?.at ?? now;
      const isTooMuch = !receipt && !waitingSince.has(op.id) && !spend(op);
      const unrun = (isTooMuch && FORBIDDEN) || (audio.isOfAnotherFile(op) && ID_TAKEN) || (isEarly && WAITING);
      const result: PushResult = { ...(unrun || runner.run(op, { now: at, replayed: !!receipt, overdue })) };
      if (result.status === 'accepted' || result.status === 'conflict') {
        result.receipt = signReceipt(key, op, { at, after: (takesTurns && turns.get(subject)) || '' });
      }
      if (takesTurns && leavesAMark(result)) turns.set(subject, op.id);
      if (leavesAMark(result)) audio.expect(op);
      results.set(op.id, result);
      // A restore may have left its file on the disk, when no phone has it any more.
      const take_id = receipt && recordingOf(op)?.takeId;
      if (take_id) await schedule(trx, { kind: 'findAudio', org_id: orgId, take_id }, now);
      // A role can be granted later, or be one that a restore has forgotten, so that refusal is not final.
      const isForbidden = result.status === 'refused' && result.reason === 'forbidden';
      if (!isForbidden && (result.status !== 'waiting' || !waitingSince.has(op.id))) answered.push({ op, result });
    }

    await storeAnswers(trx, orgId, answered, now);
    if (!answered.some(({ result }) => leavesAMark(result))) return undefined;
    await audio.store();
    await storeTurns(trx, orgId, turns);
    return carryOut(trx, orgId, runner.rows());
  });
  return results;
}

const leavesAMark = ({ status }: OpResult) => status !== 'waiting' && status !== 'refused';
