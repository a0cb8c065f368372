import { z } from 'zod';
import { accept, conflict, passageCommand, refuse, wait, without, type PassageContext } from '../command';
import { id } from '../fields';
import type { Check, Submission } from '../model';
import { ASSIGNMENTS, can } from '../permissions';
import { row, Scope } from '../scope';
import { isAwaited, isSentBack, standingOf } from '../workflow';
import { revive } from './takes';

/** An assignment guides and does not lock. */
export const assignPassage = passageCommand({
  args: z.object({ passageId: id, work: z.enum(['draft', 'backTranslation', 'review']), memberId: id.nullable() }),
  needs: 'coordinate',
  run({ team, change }, { work, memberId }) {
    const { field, needs } = ASSIGNMENTS[work];
    const member = team.get('member', memberId);
    if (memberId && !member) return wait();
    if (member && !can(member, needs)) return conflict(work === 'review' ? 'notAReviewer' : 'notATranslator');
    return accept(change({ [field]: memberId }));
  },
});

export const dismissFlag = passageCommand({
  args: z.object({ passageId: id, flag: z.enum(['lateReturn', 'lateSubmission', 'sourceChanged']) }),
  needs: 'coordinate',
  run: ({ passage, change }, { flag }) => accept(change({ flags: without(passage.flags, flag) })),
});

/** Lets a return that came too late send the passage back after all. */
export const countLateReturn = passageCommand({
  args: z.object({ passageId: id, checkId: id }),
  needs: 'coordinate',
  run({ passage, scope, standing, change }, { checkId }) {
    const check = scope.get('check', checkId);
    if (!check) return wait();
    if (check.effect === 'noted' || check.outcome === 'approved') return refuse('badArguments');
    const backRedone = check.outcome === 'redoBackTranslation' && check.backSubmissionId !== standing.back?.id;
    if (check.submissionId !== standing.draft?.id || backRedone) return conflict('olderDraft');
    if (check.outcome === 'redoBackTranslation' && standing.status === 'approved') return conflict('approved');
    const flags = without(passage.flags, 'lateReturn');
    return accept(row('check', { ...check, effect: 'counts' }), change({ flags }));
  },
});

/** Goes through late checks in the order that they came, counting those that would have counted had `draft` stood. */
function recount({ passage, steps, scope }: PassageContext, draft: Submission, backs: Submission[], checks: Check[]) {
  const trial = new Scope(scope.id, [
    ...scope.all('submission').map((submission) => row('submission', submission)),
    ...scope.all('check').map((check) => row('check', check)),
  ]);
  const backInForce = () => backs.find((back) => !isSentBack(trial, back)) ?? backs.at(-1);
  const counted: Check[] = [];
  for (const check of checks.sort((a, b) => a.position - b.position)) {
    const inForce = { ...passage, submissionId: draft.id, backSubmissionId: backInForce()?.id ?? null };
    if (!isAwaited(standingOf(steps, inForce, trial), check)) continue;
    trial.write([row('check', { ...check, effect: 'counts' })]);
    counted.push(check);
  }
  return { back: backInForce(), counted };
}

/** Puts a late submission in force, with the checks that were made of it. */
export const countLateSubmission = passageCommand({
  args: z.object({ passageId: id, submissionId: id }),
  needs: 'coordinate',
  run(context, { submissionId }) {
    const { passage, scope, standing, change } = context;
    const submission = scope.get('submission', submissionId);
    if (!submission) return wait();
    if (!submission.late || submission.withdrawn) return conflict('alreadyDecided');
    if (standing.status === 'approved') return conflict('approved');
    const isDraft = submission.kind === 'draft';
    const draft = isDraft ? submission : standing.draft;
    if (!draft || (!isDraft && submission.draftId !== draft.id)) return conflict('olderDraft');

    const backs = scope
      .all('submission')
      .filter((other) => (isDraft ? other.draftId === draft.id && !other.withdrawn : other === submission))
      .sort((a, b) => Number(a.late) - Number(b.late) || a.position - b.position);
    const lateChecks = scope.all('check').filter((c) => c.effect === 'late' && c.submissionId === draft.id);
    const itsChecks = lateChecks.filter((check) => isDraft || check.backSubmissionId === submissionId);
    const { back, counted } = recount(context, draft, backs, itsChecks);

    const replaced = isDraft ? standing.draft : standing.back;
    const inForce = back ? [draft, back] : [draft];
    const returnStillLate = lateChecks.some((check) => check.outcome !== 'approved' && !counted.includes(check));
    return accept(
      ...(replaced ? [row('submission', { ...replaced, late: true })] : []),
      ...inForce.map((one) => row('submission', { ...one, late: false })),
      ...inForce.flatMap((one) => scope.get('take', one.takeId) ?? []).map((take) => revive(take)),
      ...counted.map((check) => row('check', { ...check, effect: 'counts' })),
      change({
        submissionId: draft.id,
        keptTakeId: draft.takeId,
        backSubmissionId: back?.id ?? null,
        keptBackTakeId: back?.takeId ?? null,
        flags: without(returnStillLate ? passage.flags : without(passage.flags, 'lateReturn'), 'lateSubmission'),
      }),
    );
  },
});
