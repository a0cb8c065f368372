import { regexps, translations } from 'bible-passage-reference-parser/esm/lang/full.js';
import { BOOKS, type Book } from '../books';
import { foldTerm } from '../terms';

/** The parts of the library's language pack that are used. Its own parser shortens an impossible range without a word. */
interface Pack {
  all_books: { osis: string[]; regexp: RegExp }[];
  systems: Record<string, { order?: Record<string, number>; chapters?: Record<string, number[]> }>;
}

const { systems } = new translations() as unknown as Pack;
const OSIS_CODES = Object.keys(systems.default?.order ?? {});

const fold = (name: string) =>
  foldTerm(name)
    .replace(/^i{1,3}(?=\s)/, (roman) => String(roman.length))
    .replace(/[\u0300-\u036f\s.]/g, '');

const SPELLINGS = BOOKS.flatMap((book) =>
  [book.code, book.name, ...book.otherNames.split(' ')].map((name) => [fold(name), book] as const),
);
const BY_SPELLING = new Map(SPELLINGS);

const LONGEST_NAME = 60;

const only = (books: (Book | undefined)[]) => (new Set(books).size === 1 ? books[0] : undefined);

/** Only by its code or a usual name, for places where most words are no book. */
export const findBookExactly = (name: string) => BY_SPELLING.get(fold(name));

const PATTERNS = (new regexps() as unknown as Pack).all_books;

function inAnyLanguage(name: string) {
  // The patterns know Arabic and Hebrew without their vowel points.
  const plain = name.replace(/[\u0591-\u05c7\u064b-\u0652\u0670]/g, '').replace(/\u0671/g, '\u0627');
  const fitting = PATTERNS.filter(
    ({ regexp }) => ((regexp.lastIndex = 0), regexp.exec(`${plain} 1`)?.[1]?.length === plain.length),
  );
  return only(fitting.flatMap(({ osis }) => osis.map((code) => BOOKS[OSIS_CODES.indexOf(code)])));
}

/** By its name in some fifty languages, or by a beginning of three letters or more. A name that fits several finds none. */
export function findBook(name: string): Book | undefined {
  const typed = fold(name);
  const exact = BY_SPELLING.get(typed);
  if (exact || name.length > LONGEST_NAME) return exact;
  const begun = typed.length >= 3 ? SPELLINGS.filter(([spelling]) => spelling.startsWith(typed)) : [];
  return only(begun.map(([, book]) => book)) ?? inAnyLanguage(name.replace(/\.$/, ''));
}

/** The most verses that any tradition gives a chapter. */
export function versesIn({ index }: Book, chapter: number): number {
  const osis = OSIS_CODES[index] ?? '';
  return Math.max(0, ...Object.values(systems).map(({ chapters }) => chapters?.[osis]?.[chapter - 1] ?? 0));
}

/** As most English Bibles number them. */
export const usualVersesIn = (book: Book, chapter: number): number =>
  systems.default?.chapters?.[OSIS_CODES[book.index] ?? '']?.[chapter - 1] ?? versesIn(book, chapter);
