import { z } from 'zod';
import { id, timeMs } from './fields';
import { TEAM_SCOPE } from './scope';

export const OP_FORMAT = 1;

/** One use of a command. It never changes once written. */
export const opSchema = z.object({
  id,
  orgId: id,
  memberId: id,
  deviceId: id,
  seq: z.int().min(1),
  command: z.string().max(60),
  format: z.int().min(1),
  /** The phone's clock: shown to people, never used to order or authorize. */
  at: timeMs,
  args: z.record(z.string(), z.unknown()),
});
export type Op = z.infer<typeof opSchema>;

export const REASONS = [
  'alreadyDecided',
  'alreadyRecorded',
  'alreadySubmitted',
  'approved',
  'authorUnknown',
  'badArguments',
  'badSignature',
  'forbidden',
  'idTaken',
  'keptTakeChanged',
  'lastAdmin',
  'lateDecision',
  'lateSubmission',
  'memberRemoved',
  'needsEarlierWork',
  'neverArrived',
  'noteNeeded',
  'notAReviewer',
  'notArrived',
  'notATranslator',
  'notYours',
  'olderDraft',
  'rightLost',
  'selfReview',
  'textChanged',
  'tooNew',
  'unplayable',
] as const;
export type Reason = (typeof REASONS)[number];

export const opResultSchema = z.union([
  z.object({ status: z.literal('accepted') }),
  z.object({ status: z.enum(['conflict', 'refused', 'waiting', 'held']), reason: z.enum(REASONS) }),
]);
export type OpResult = z.infer<typeof opResultSchema>;

/** An op writes to one scope only: its passage, a topic of study, or else the team's records. */
export function scopeOf({ args }: Pick<Op, 'args'>): string {
  return id.safeParse(args.passageId ?? args.scopeId).data ?? TEAM_SCOPE;
}

/** What an op is about. The order of two ops matters only when this is the same. */
export function subjectOf(op: Pick<Op, 'args'>): string {
  const { passageId, scopeId, memberId, projectId, languageId, inviteId } = op.args;
  return id.safeParse(passageId ?? scopeId ?? memberId ?? projectId ?? languageId ?? inviteId).data ?? TEAM_SCOPE;
}
