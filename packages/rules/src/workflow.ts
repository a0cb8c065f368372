import type { Check, Member, NextStep, Passage, Status, Step, Submission } from './model';
import { can } from './permissions';
import type { Scope } from './scope';

/** Where a passage stands, and what its next check would be about. */
export interface Standing {
  status: Status;
  next: NextStep;
  /** Someone sent back the work that is now to be recorded. */
  returned: boolean;
  /** The step whose decision is awaited. */
  step: Step | 'final' | null;
  /** The submissions in force. */
  draft: Submission | null;
  back: Submission | null;
}

const AT_STEP = {
  peer: { status: 'submitted', next: 'peerReview' },
  backTranslation: { status: 'backTranslation', next: 'checkBackTranslation' },
  community: { status: 'communityCheck', next: 'communityCheck' },
  consultant: { status: 'consultantCheck', next: 'consultantCheck' },
  final: { status: 'readyForApproval', next: 'finalApproval' },
} as const satisfies Record<Step | 'final', { status: Status; next: NextStep }>;

export const returnsTranslation = ({ outcome }: Check) => outcome === 'returned' || outcome === 'reopened';

export function countingChecks(scope: Scope, submissionId: string | null): Check[] {
  return scope.all('check').filter((check) => check.effect === 'counts' && check.submissionId === submissionId);
}

export function isSentBack(scope: Scope, back: Submission): boolean {
  return countingChecks(scope, back.draftId).some(
    (check) => check.outcome === 'redoBackTranslation' && check.backSubmissionId === back.id,
  );
}

/** The one place that decides a status. It reads only rows that every role can see. */
export function standingOf(steps: readonly Step[], passage: Passage, scope: Scope): Standing {
  const draft = scope.get('submission', passage.submissionId);
  const checks = draft ? countingChecks(scope, draft.id) : [];
  if (!draft || checks.some(returnsTranslation)) {
    const status = passage.recordedBy.length > 0 ? 'recording' : 'notStarted';
    return { status, next: 'record', returned: draft !== undefined, step: null, draft: null, back: null };
  }

  const offered = scope.get('submission', passage.backSubmissionId);
  const backReturned = offered?.draftId === draft.id && isSentBack(scope, offered);
  const back = offered?.draftId === draft.id && !backReturned ? offered : null;
  const passed = (step: Step | 'final') =>
    checks.some(
      (c) => c.step === step && c.outcome === 'approved' && (!c.backSubmissionId || c.backSubmissionId === back?.id),
    );

  // A step that is added later undoes no final approval.
  const step = passed('final') ? null : ([...steps, 'final' as const].find((candidate) => !passed(candidate)) ?? null);
  const standing = { returned: false, step, draft, back };
  if (!step) return { ...standing, status: 'approved', next: 'done' };
  if (step === 'peer' && draft.opened) return { ...standing, status: 'inPeerReview', next: 'peerReview' };
  if (step === 'backTranslation' && !back) {
    return { ...standing, status: 'backTranslation', next: 'recordBackTranslation', returned: backReturned };
  }
  return { ...standing, ...AT_STEP[step] };
}

/** Whether this decision is about the step and the submissions that the passage stands at. */
export function isAwaited(
  { step, status, draft, back }: Standing,
  check: Pick<Check, 'step' | 'submissionId' | 'backSubmissionId' | 'outcome'>,
): boolean {
  const atStep = check.outcome === 'reopened' ? status === 'approved' : step === check.step;
  const backId = check.step === 'backTranslation' ? (back?.id ?? null) : null;
  return atStep && draft?.id === check.submissionId && backId === check.backSubmissionId;
}

/** The statuses that a passage of this project goes through, in order. */
export function statusesOf(steps: readonly Step[]): Status[] {
  const checking = steps.flatMap((step): Status[] =>
    step === 'peer' ? ['submitted', 'inPeerReview'] : [AT_STEP[step].status],
  );
  return ['notStarted', 'recording', ...checking, 'readyForApproval', 'approved'];
}

export function isOwnWork(memberId: string, passage: Passage, step: Step): boolean {
  return (
    passage.recordedBy.includes(memberId) || (step === 'backTranslation' && passage.backTranslatedBy.includes(memberId))
  );
}

/** The check that could be decided in the app now, if any. */
export function stepToReview({ next }: Pick<Passage, 'next'>): Step | undefined {
  return (Object.keys(AT_STEP) as (Step | 'final')[])
    .filter((step) => step !== 'final')
    .find((step) => AT_STEP[step].next === next);
}

export function canReview(member: Member, passage: Passage): boolean {
  const step = stepToReview(passage);
  return step !== undefined && can(member, 'review') && !isOwnWork(member.id, passage, step);
}

/** A back translation by someone who recorded the draft may repeat what they meant, not what they said. */
export function isIndependent(back: Submission, draft: Submission): boolean {
  return !draft.recordedBy.includes(back.authorId);
}
