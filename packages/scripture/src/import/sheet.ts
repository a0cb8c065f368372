import { bookOf } from '../books';
import { parseQuestions, parseTerms } from '../cells';
import type { Given, Report } from './parts';
import { parseReference, plain } from './references';
import type { Column, Table } from './table';

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
/** What a spreadsheet makes of "1:10" or "Mar 1". */
const DATE_OR_TIME = new RegExp(
  `^(\\d+:\\d\\d:\\d\\d( ?[ap]m)?|\\d+:\\d\\d ?[ap]m|0\\d:\\d\\d|\\d+([/.-])\\d+\\3\\d+( .*)?|\\d+-${MONTH}(-\\d+)?|${MONTH}-\\d+|\\d[.,]\\d{4,})$`,
  'i',
);

/** The patterns that read terms and questions overflow the stack on a few times this many characters. */
const LONGEST_LIST = 2_000_000;

const OF_HELPS: (Column | undefined)[] = [undefined, 'occurrence', 'note', 'quote', 'question', 'response', 'link'];

/** A sheet of passages, one a row. Audio Project Manager's puts a section's row, with its title, above its passages. */
export function readSheet({ file, headings, has, rows }: Table, report: Report): Given[] {
  const unused = has('section') ? OF_HELPS : [...OF_HELPS, 'passage'];
  const ignored = headings.flatMap(({ text, column }) => (text.trim() && unused.includes(column) ? text : []));
  if (ignored.length > 0) report({ code: 'ignoredColumns', file, value: ignored.join(', ') });

  const passages: Given[] = [];
  const isHierarchy = has('section') && rows.some(({ cell }) => cell('passage'));
  let sectionTitle: string | undefined;
  for (const line of rows) {
    const { row, cell } = line;
    const verses = cell('reference') ?? '';
    if (cell('section') && (isHierarchy ? !cell('passage') : !verses)) {
      sectionTitle = cell('title');
      continue;
    }
    const reference = referenceOf(cell('book'), cell('chapter'), verses);
    const code = faultOf(line, reference);
    if (code) {
      report({ code, file, row, value: verses });
      continue;
    }
    const doubt = doubtAbout(reference, has('book'));
    if (doubt) report({ code: doubt, file, row, value: reference });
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
  const namesItsBook = /^\p{N}?[.\s]*\p{L}[\p{L}\p{M}]/u.test(verses);
  if (namesItsBook) return verses;
  const numbers = verses.includes(':') ? verses : [chapter, verses].filter(Boolean).join(':');
  return [book, numbers].filter(Boolean).join(' ');
}

function faultOf({ cell, hasExtraCells }: Table['rows'][number], reference: string) {
  const verses = cell('reference') ?? '';
  if (!/[\p{L}\p{N}]/u.test(verses || (cell('chapter') ?? ''))) return 'noReference';
  if (DATE_OR_TIME.test(verses)) return 'dateOrTime';
  if (hasExtraCells) return 'extraCells';
  if (cell('chapter') === '' && needsChapter(verses, reference)) return 'badVerse';
  return [cell('terms'), cell('questions')].some((list = '') => list.length > LONGEST_LIST) ? 'tooLong' : undefined;
}

/** Without their chapter, verses 9-11 would be read as chapters. */
const needsChapter = (verses: string, reference: string) =>
  /^\d+[a-e]?( ?- ?\d+[a-e]?)?$/.test(plain(verses)) &&
  bookOf(parseReference(reference).place?.book ?? null)?.chapters !== 1;

/** "Story 3" is meant as no reference, and nor is "1:1-4" in a sheet that names no books. "Mrak 1:1-4" is. */
function doubtAbout(reference: string, namesBooks: boolean) {
  const { place, spans, impossible } = parseReference(reference);
  if (impossible) return 'impossibleRange';
  const isMeant =
    place !== null || (/(:|\d[.,])\d/.test(plain(reference)) && (namesBooks || /^.?.?\p{L}/u.test(reference)));
  return isMeant && spans.length === 0 ? 'unreadReference' : undefined;
}
