import { parseQuestions, parseTerms } from '../cells';
import type { Given, Report } from './parts';
import { parseReference } from './references';
import { columnOf, type Column, type Table } from './table';

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
/** What a spreadsheet makes of "1:10" or "Mar 1". */
const DATE_OR_TIME = new RegExp(
  `^(\\d+:\\d\\d:\\d\\d( ?[ap]m)?|\\d+:\\d\\d ?[ap]m|0\\d:\\d\\d|\\d+([/.-])\\d+\\3\\d+( .*)?|\\d+-${MONTH}(-\\d+)?|${MONTH}-\\d+|\\d[.,]\\d{4,})$`,
  'i',
);

const OF_HELPS: (Column | undefined)[] = [undefined, 'occurrence', 'note', 'quote', 'question', 'response', 'link'];

/** A sheet of passages, one a row. Audio Project Manager's puts a section's row, with its title, above its passages. */
export function readSheet({ file, headings, has, rows }: Table, report: Report): Given[] {
  const ignored = headings.filter((heading) => heading.trim() !== '' && OF_HELPS.includes(columnOf(heading)));
  if (ignored.length > 0) report({ code: 'ignoredColumns', file, value: ignored.join(', ') });

  const passages: Given[] = [];
  const isHierarchy = has('section') && has('passage');
  let sectionTitle: string | undefined;
  for (const { row, cell, hasExtraCells } of rows) {
    const verses = cell('reference') ?? '';
    if (cell('section') && (isHierarchy ? !cell('passage') : !verses)) {
      sectionTitle = cell('title');
      continue;
    }
    const reference = referenceOf(cell('book'), cell('chapter'), verses);
    const code = !/[\p{L}\p{N}]/u.test(verses || (cell('chapter') ?? ''))
      ? 'noReference'
      : (DATE_OR_TIME.test(verses) && 'dateOrTime') || (hasExtraCells && 'extraCells');
    if (code) {
      report({ code, file, row, value: verses });
      continue;
    }
    if (parseReference(reference).impossible) report({ code: 'impossibleRange', file, row, value: reference });
    const [terms, questions] = [cell('terms'), cell('questions')];
    passages.push({
      file,
      row,
      reference,
      title: cell('title') || (sectionTitle ?? cell('title')),
      sourceText: cell('sourceText'),
      // A planning sheet always has a Description, and mostly an empty one, which should not wipe a guide.
      guide: has('section') ? cell('guide') || undefined : cell('guide'),
      terms: terms === undefined ? terms : parseTerms(terms),
      questions: questions === undefined ? questions : parseQuestions(questions),
    });
  }
  return passages;
}

function referenceOf(book: string | undefined, chapter: string | undefined, verses: string): string {
  const namesItsBook = /^\d?\s*\p{L}{2}/u.test(verses);
  if (namesItsBook) return verses;
  const numbers = verses.includes(':') ? verses : [chapter, verses].filter(Boolean).join(':');
  return [book, numbers].filter(Boolean).join(' ');
}
