import type { Check, Passage, Response, Scope } from '@obt/rules';
import { toCsv } from '@obt/scripture/import';
import escape from 'escape-html';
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

function checksOf({ team }: Selection, scope: Scope) {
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
            ? nameOf(back.authorId) + (draft?.recordedBy.includes(back.authorId) ? ' (not independent)' : '')
            : '',
        },
        answers: check.questions.map(({ id, text }) => ({ question: text, answer: answersTo(id).join('; ') })),
        notes: said.filter(({ about }) => !about?.questionId).map(remark),
      };
    });
}

type Checks = ReturnType<typeof checksOf>;
const FACTS = [
  'date',
  'by',
  'where',
  'led by',
  'participants',
  'submission',
  'translated by',
  'back translated by',
] as const;
const standingOf = ({ status }: Passage) => (status === 'approved' ? 'Approved' : 'Not approved');

/** A row for each check, and one for each passage that has none. */
export async function recordCsv(selection: Selection): Promise<string> {
  const rows: (string | number)[][] = [['reference', 'passage', 'check', 'outcome', ...FACTS, 'answers', 'notes']];
  for await (const { passage, scope } of selection.passages()) {
    const start = [passage.reference, standingOf(passage)];
    const checks = checksOf(selection, scope).map(({ step, outcome, facts, answers, notes }) => [
      ...start,
      step,
      outcome,
      ...FACTS.map((name) => facts[name]),
      answers.map(({ question, answer }) => `${question} ${answer || '(no answer)'}`).join('\n'),
      notes.join('\n'),
    ]);
    rows.push(...(checks.length > 0 ? checks : [[...start, ...Array<string>(FACTS.length + 4).fill('')]]));
  }
  return toCsv(rows);
}

const STYLE = `
  body { font: 11pt/1.4 system-ui, sans-serif; color: #0b2f35; max-width: 48em; margin: 2em auto; padding: 0 1em }
  h2 { border-bottom: 2px solid; margin: 1.6em 0 0; break-after: avoid }
  h2, h3 { display: flex; justify-content: space-between; gap: 1em }
  h2 small { font-size: 11pt; align-self: end }
  h3 { font-size: 11pt; margin: 0 }
  article { border-bottom: 1px solid #bbb; padding: .6em 0; break-inside: avoid }
  p, ul { margin: .2em 0; overflow-wrap: anywhere }
  th, td { text-align: start; vertical-align: top; font-weight: normal; padding: .1em 1em .1em 0; white-space: pre-wrap }
  th { width: 55% } td { font-weight: 600 } table { width: 100% } .facts { color: #30484d; font-size: 9.5pt }`;

const own = (text: string | number) => `<bdi>${escape(String(text))}</bdi>`;

const articleOf = ({ step, outcome, facts, answers, notes }: Checks[number]) => `
<article>
  <h3><span>${step}</span><span>${outcome}</span></h3>
  <p class="facts">${FACTS.filter((name) => facts[name] !== '')
    .map((name) => `${name}: ${own(facts[name])}`)
    .join(' · ')}</p>
  <table>${answers.map(({ question, answer }) => `<tr><th scope="row">${own(question)}<td>${own(answer || '–')}`).join('')}</table>
  <ul>${notes.map((note) => `<li>${own(note)}`).join('')}</ul>
</article>`;

export async function recordPage(selection: Selection): Promise<string> {
  const sections: string[] = [];
  const unchecked: string[] = [];
  for await (const { passage, scope } of selection.passages()) {
    const checks = checksOf(selection, scope);
    if (checks.length === 0) unchecked.push(own(passage.reference));
    else
      sections.push(
        `<h2>${own(passage.reference)}<small>${standingOf(passage)}</small></h2>`,
        ...checks.map(articleOf),
      );
  }
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Checking record: ${escape(selection.title)}</title>
<style>${STYLE}</style>
<h1>Checking record: ${own(selection.title)}</h1>
<p>As of ${selection.changedAt.toISOString().slice(0, 10)}. Spoken answers and notes can be heard in the app.</p>
${sections.join('\n')}
${unchecked.length > 0 ? `<h2>Not checked yet</h2><p>${unchecked.join('; ')}</p>` : ''}
`;
}
