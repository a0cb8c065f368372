import { toCsv } from '@obt/scripture/import';
import { approvalOf, checksOf, FACTS } from './record';
import type { Selection } from './selection';

/** A row for each check, and one for each passage that has none. */
export async function recordCsv(selection: Selection): Promise<string> {
  const rows: (string | number)[][] = [['reference', 'passage', 'check', 'outcome', ...FACTS, 'answers', 'notes']];
  for await (const { passage, scope } of selection.passages()) {
    const start = [passage.reference, approvalOf(passage)];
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
