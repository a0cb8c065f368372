import { z } from 'zod';
import { accept, conflict, passageCommand, refuse, wait, without } from '../command';
import { id } from '../fields';
import type { Passage } from '../model';
import { can } from '../permissions';
import { row } from '../scope';

/** An assignment guides and does not lock. */
export const assignPassage = passageCommand({
  args: z.object({ passageId: id, work: z.enum(['draft', 'backTranslation']), memberId: id.nullable() }),
  needs: 'coordinate',
  run({ team, change }, { work, memberId }) {
    const member = team.get('member', memberId);
    if (memberId && !member) return wait();
    if (member && !can(member, 'record')) return conflict('notATranslator');
    return accept(change(work === 'draft' ? { assigneeId: memberId } : { backTranslatorId: memberId }));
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
    if (check.submissionId !== standing.draft?.id) return conflict('olderDraft');
    const flags = without(passage.flags, 'lateReturn');
    return accept(row('check', { ...check, effect: 'counts' }), change({ flags }));
  },
});

/** Puts a late submission in force, with the checks that were made of it. */
export const countLateSubmission = passageCommand({
  args: z.object({ passageId: id, submissionId: id }),
  needs: 'coordinate',
  run({ passage, scope, standing, change }, { submissionId }) {
    const submission = scope.get('submission', submissionId);
    const take = scope.get('take', submission?.takeId);
    if (!submission || !take) return wait();
    if (!submission.late || submission.withdrawn) return conflict('alreadyDecided');
    if (standing.status === 'approved') return conflict('approved');
    const isDraft = submission.kind === 'draft';
    if (!isDraft && submission.draftId !== standing.draft?.id) return conflict('olderDraft');

    const back = isDraft
      ? scope.all('submission').find((other) => other.draftId === submissionId && !other.withdrawn)
      : submission;
    const inForce: Partial<Passage> = {
      ...(isDraft && { submissionId, keptTakeId: take.id }),
      backSubmissionId: back?.id ?? null,
      keptBackTakeId: back?.takeId ?? null,
    };
    const replaced = isDraft ? standing.draft : standing.back;
    const itsChecks = scope
      .all('check')
      .filter((c) => c.effect === 'late' && (isDraft ? c.submissionId : c.backSubmissionId) === submissionId);
    return accept(
      row('take', { ...take, deletedAt: null }),
      ...(replaced ? [row('submission', { ...replaced, late: true })] : []),
      ...[submission, back ?? submission].map((counted) => row('submission', { ...counted, late: false })),
      ...itsChecks.map((check) => row('check', { ...check, effect: 'counts' })),
      change({ ...inForce, flags: without(passage.flags, 'lateSubmission') }),
    );
  },
});
