import { fields } from '@obt/rules';
import { bookOf, englishBookName } from '../books';
import { distinctQuestions, questionOf } from '../cells';
import { chapterOf, formatSpan, type Span } from '../spans';
import { foldTerm } from '../terms';
import type { Glossary } from './glossary';
import { guideFrom, type Help, type HelpRow } from './helps';
import { ImportRefused, type Report } from './parts';
import { covers, sourceOf, targetOf, type Target } from './targets';

/** A passage for each chapter that notes or questions speak of. */
function chaptersFor(helps: Help[]): Target[] {
  const files = new Map<string, string>();
  for (const { file, book = '', rows } of helps.filter(({ kind }) => kind !== 'links')) {
    const name = englishBookName(book);
    for (const { from } of rows) files.set(bookOf(book)?.chapters === 1 ? name : `${name} ${chapterOf(from)}`, file);
  }
  return [...files].map(([reference, file]) => targetOf({ file, reference }));
}

/** Notes become guides and questions check questions. Gives the word links, which wait for their articles. */
export function addHelps(helps: Help[], targets: Target[], report: Report): Help[] {
  const books = new Set(targets.flatMap(({ book }) => book ?? []));
  const [onlyBook] = books.size === 1 ? books : [];
  for (const help of helps) {
    help.book ??= onlyBook;
    if (!help.book) throw new ImportRefused({ code: 'noBook', file: help.file });
  }
  // Helps come a whole Bible to a download, so those of other books are spare once any has a place.
  if (!helps.some(({ book = '' }) => books.has(book))) targets.push(...chaptersFor(helps));

  const placed = new Set<HelpRow>();
  for (const target of targets) {
    const { given, before } = target;
    const own = helps.filter(({ book }) => book === target.book);
    const rowsOf = (kind: Help['kind'], spanOf: (row: HelpRow) => Span) => {
      const rows = own.flatMap((help) =>
        help.kind === kind ? help.rows.filter((row) => covers(target, help.book, spanOf(row))) : [],
      );
      for (const row of rows) placed.add(row);
      return rows;
    };
    const notes = rowsOf('notes', (row) => row);
    if (notes.length > 0) given.guide = [given.guide, guideFrom(notes)].filter(Boolean).join('\n\n');
    // A question can be asked once the last of its verses has been heard.
    const asked = rowsOf('questions', ({ to }) => ({ from: to, to })).map(({ text, response, to }) =>
      questionOf(text, response, formatSpan({ from: to, to })),
    );
    // One without a verse was typed by someone, and one with a verse gives way to the new edition.
    const kept = given.questions ?? before?.questions.filter(({ verse }) => !verse) ?? [];
    if (asked.length > 0) given.questions = distinctQuestions([...kept, ...asked]);
  }
  for (const { file, kind, rows } of helps) {
    const unplaced = kind === 'links' ? 0 : rows.filter((row) => !placed.has(row)).length;
    if (unplaced > 0) report({ code: 'unplaced', file, value: String(unplaced) });
  }
  return helps.filter(({ kind }) => kind === 'links');
}

/** A term that someone typed stays as it is, and one from an earlier article gives way. Gives how many were found. */
export function addTerms(glossary: Glossary, links: Help[], target: Target, report: Report): number {
  const { given, before, book, spans } = target;
  const own = links.filter((help) => help.book === book).flatMap(({ rows }) => rows);
  const linked =
    own.length > 0 ? new Set(own.filter((row) => covers(target, book ?? '', row)).map(({ text }) => text)) : undefined;
  const found = glossary.termsIn(sourceOf(target), { book, spans, linked });
  if (found.length === 0) return 0;
  const terms = new Map((given.terms ?? before?.terms ?? []).map((term) => [foldTerm(term.term), term]));
  for (const term of found) {
    const known = terms.get(foldTerm(term.term));
    if (!known || known.headword || !known.gloss) terms.set(foldTerm(term.term), term);
  }
  if (terms.size > fields.MAX_TERMS) report({ code: 'termsLeftOut', value: given.reference });
  given.terms = [...terms.values()].slice(0, fields.MAX_TERMS);
  return found.length;
}
