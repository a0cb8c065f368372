import { isIndependent, type Check, type Passage, type Response, type Scope } from '@obt/rules';
import type { Selection } from './selection';

/** The checking record: who checked what, where, with which answers and outcome. */

const STEPS: Record<Check['step'], string> = {
  peer: 'Peer review',
  backTranslation: 'Back translation check',
  community: 'Community check',
  consultant: 'Consultant check',
  final: 'Final approval',
};
const OUTCOMES: Record<Check['outcome'], string> = {
  approved: 'Approved',
  returned: 'Returned',
  redoBackTranslation: 'Back translation returned',
  reopened: 'Reopened',
};
const EFFECTS: Record<Check['effect'], string> = { counts: '', late: ' (late, not counted)', noted: ' (not counted)' };

const clock = (ms: number) => `${Math.floor(ms / 60_000)}:${String(Math.floor(ms / 1000) % 60).padStart(2, '0')}`;
const inOrder = (a: { position: number }, b: { position: number }) => a.position - b.position;

export function checksOf({ team }: Selection, scope: Scope) {
  const nameOf = (memberId: string) => team.get('member', memberId)?.displayName ?? '';
  const drafts = scope
    .all('submission')
    .filter(({ kind }) => kind === 'draft')
    .sort(inOrder);
  const wordsOf = ({ text, audioTakeId }: Response) =>
    text ?? `(spoken, ${clock(scope.get('take', audioTakeId)?.audio.durationMs ?? 0)})`;
  const remark = (note: Response) => {
    const { pin, transcriptOf } = note.about ?? {};
    const place = pin
      ? `, at ${clock(pin.atMs)}`
      : transcriptOf === undefined
        ? ''
        : `, transcript of part ${transcriptOf + 1}`;
    return `${nameOf(note.authorId)}${place}: ${wordsOf(note)}`;
  };
  return scope
    .all('check')
    .sort(inOrder)
    .map((check) => {
      const { inPerson, moreAnswers = [] } = check;
      const said = scope
        .all('response')
        .filter(({ checkId }) => checkId === check.id)
        .sort((a, b) => inOrder(a, b) || a.index - b.index);
      const draft = scope.get('submission', check.submissionId);
      const back = scope.get('submission', check.backSubmissionId);
      const answersTo = (questionId: string) => [
        ...[check.answers, ...moreAnswers]
          .flatMap((answers) => (Object.hasOwn(answers, questionId) ? [answers[questionId]] : []))
          .map((answer) => (typeof answer === 'string' ? answer : answer ? 'Yes' : 'No')),
        ...said.filter(({ about }) => about?.questionId === questionId).map(wordsOf),
      ];
      return {
        step: STEPS[check.step],
        outcome: OUTCOMES[check.outcome] + EFFECTS[check.effect],
        facts: {
          date: inPerson?.heldOn ?? new Date(check.createdAt).toISOString().slice(0, 10),
          by: nameOf(check.authorId),
          where: inPerson?.place ?? 'In the app',
          'led by': inPerson?.ledBy ?? '',
          participants: inPerson?.participants ?? (moreAnswers.length > 0 ? moreAnswers.length + 1 : ''),
          submission: draft ? drafts.indexOf(draft) + 1 : '',
          'translated by': draft?.recordedBy.map(nameOf).join(', ') ?? '',
          'back translated by': back
            ? nameOf(back.authorId) + (draft && !isIndependent(back, draft) ? ' (not independent)' : '')
            : '',
        },
        answers: check.questions.map(({ id, text }) => ({ question: text, answer: answersTo(id).join('; ') })),
        notes: said.filter(({ about }) => !about?.questionId).map(remark),
      };
    });
}

export type RecordedCheck = ReturnType<typeof checksOf>[number];

export const FACTS = [
  'date',
  'by',
  'where',
  'led by',
  'participants',
  'submission',
  'translated by',
  'back translated by',
] as const;
export const approvalOf = ({ status }: Passage) => (status === 'approved' ? 'Approved' : 'Not approved');
