import { formatSpan, verseKey, type Span } from '../spans';
import { findBookExactly } from './book-names';
import { bookNamedBy } from './file-names';
import { withoutLinks } from './markdown';
import type { Report } from './parts';
import { parseSpans } from './references';
import type { Table } from './table';

/** unfoldingWord's notes, questions and word links: tables with a row for each verse that they speak of. */

export interface HelpRow extends Span {
  /** About a chapter or the book, and placed at its start. */
  isIntro: boolean;
  /** A note, a question, or the name of a word article. */
  text: string;
  response?: string;
}

export interface Help {
  file: string;
  kind: 'notes' | 'questions' | 'links';
  /** Undefined if neither its rows nor its name tell. */
  book: string | undefined;
  rows: HelpRow[];
}

export function helpKindOf({ has }: Table): Help['kind'] | undefined {
  if (has('link')) return 'links';
  if (has('question') && has('response')) return 'questions';
  return has('note') && has('occurrence') ? 'notes' : undefined;
}

const ORIGINAL_SCRIPT = /[\u0370-\u03ff\u0590-\u05ff\u1f00-\u1fff]/;

const markdownOf = (cell = '') => withoutLinks(cell.replace(/\\n|<br\s*\/?>/g, '\n').replace(/\\+\*/g, '*'));

function spanOf(reference: string): (Span & { isIntro: boolean }) | undefined {
  const [, chapter] = /^(front|\d+):(?:intro|front)$/i.exec(reference) ?? [];
  if (chapter) {
    const start = verseKey(Number(chapter) || 1, 1);
    return { from: start, to: start, isIntro: true };
  }
  const spans = /^0\d/.test(reference) ? [] : parseSpans(reference);
  const [first] = spans;
  return first && reference.includes(':')
    ? { from: first.from, to: Math.max(...spans.map(({ to }) => to)), isIntro: false }
    : undefined;
}

/** One for each book that its rows are about. */
export function readHelps({ file, rows }: Table, kind: Help['kind'], report: Report): Help[] {
  const helps = new Map<string | undefined, Help>();
  let book = bookNamedBy(file)?.code;
  for (const { row, cell } of rows) {
    book = findBookExactly(cell('book') ?? '')?.code ?? book;
    const reference = [cell('chapter'), cell('reference')].filter(Boolean).join(':');
    const span = spanOf(reference);
    if (!span) {
      report({ code: 'badVerse', file, row, value: reference });
      continue;
    }
    const quote = cell('quote') ?? '';
    const note = markdownOf(cell('note'));
    const text = {
      notes: note && quote && !ORIGINAL_SCRIPT.test(quote) ? `**${quote}**: ${note}` : note,
      questions: markdownOf(cell('question')),
      links: cell('link')?.replace(/^.*\/|\.md$/g, '') ?? '',
    }[kind];
    if (!text) continue;
    const help = helps.get(book) ?? { file, kind, book, rows: [] };
    help.rows.push({ ...span, text, response: markdownOf(cell('response')) });
    helps.set(book, help);
  }
  return [...helps.values()];
}

/** Each verse's notes under its number, which is also where a split passage's guide divides. Introductions come last. */
export function guideFrom(rows: HelpRow[]): string {
  const notes = [...new Map(rows.map((row) => [`${formatSpan(row)} ${row.text}`, row])).values()];
  const byVerse = new Map<string, string[]>();
  for (const note of notes.filter(({ isIntro }) => !isIntro).sort((a, b) => a.from - b.from)) {
    byVerse.set(formatSpan(note), [...(byVerse.get(formatSpan(note)) ?? []), note.text]);
  }
  const verses = [...byVerse].map(([verse, texts]) => [`### ${verse}`, ...texts].join('\n\n'));
  return [...verses, ...notes.filter(({ isIntro }) => isIntro).map(({ text }) => text)].join('\n\n');
}
