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

/** Van Dyck's names that the library lacks. Numbered books share one, under their code without its number. */
const ARABIC_NAMES: Record<string, string> = {
  KI: 'ملوك الملوك',
  CH: 'أخبار',
  SNG: 'نشيد-الأنشاد',
  ISA: 'إشعياء',
  DAN: 'دانيال',
  ACT: 'أعمال',
  ROM: 'رومية روما',
  CO: 'كورنثوس',
  GAL: 'غلاطية',
  EPH: 'أفسس',
  PHP: 'فيلبي',
  COL: 'كولوسي',
  TH: 'تسالونيكي',
  TI: 'تيموثاوس',
  TIT: 'تيطس',
  HEB: 'عبرانيين',
  PE: 'بطرس',
  JN: 'يوحنا',
  REV: 'رؤيا',
};
/** First, second and third, which follow the name. */
const ARABIC_ORDINALS = ['الاول', 'الثاني', 'الثالث'];
const WITH_ORDINAL = new RegExp(`^(.+) (${ARABIC_ORDINALS.join('|')}).?$`);

/** Isaiah and Zephaniah in French, which the library takes for Esther and Song of Songs. */
const AMBIGUOUS = /^(es|so)\.?$/i;

const fold = (name: string) =>
  foldTerm(name)
    .replace(/^i{1,3}(?=\s)/, (roman) => String(roman.length))
    .replace(WITH_ORDINAL, (_, rest: string, ordinal: string) => ARABIC_ORDINALS.indexOf(ordinal) + 1 + rest)
    .replace(/[\u0300-\u036f\s.-]/g, '');

function namesOf({ code, name, otherNames }: Book): string[] {
  const number = /^\d/.exec(code)?.[0] ?? '';
  const arabic = ARABIC_NAMES[code.slice(number.length)]?.split(' ') ?? [];
  return [code, name, ...otherNames.split(' '), ...arabic.map((each) => number + each)];
}

const SPELLINGS = BOOKS.flatMap((book) => namesOf(book).map((name) => [fold(name), book] as const));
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

function searchFor(name: string): Book | undefined {
  const typed = fold(name);
  const exact = BY_SPELLING.get(typed);
  if (exact || AMBIGUOUS.test(name)) return exact;
  const begun = typed.length >= 3 ? SPELLINGS.filter(([spelling]) => spelling.startsWith(typed)) : [];
  return only(begun.map(([, book]) => book)) ?? inAnyLanguage(name.replace(/\.$/, ''));
}

/** A search outside the Latin script takes milliseconds, and a Bible's 3,000 rows ask for the same 66 names. */
const answers = new Map<string, Book | undefined>();
const MOST_ANSWERS = 1_000;

/** By its name in some fifty languages, or by a beginning of three letters or more. A name that fits several finds none. */
export function findBook(name: string): Book | undefined {
  if (name.length > LONGEST_NAME) return undefined;
  if (answers.size > MOST_ANSWERS) answers.clear();
  if (!answers.has(name)) answers.set(name, searchFor(name));
  return answers.get(name);
}

/** The most verses that any tradition gives a chapter. */
export function versesIn({ index }: Book, chapter: number): number {
  const osis = OSIS_CODES[index] ?? '';
  return Math.max(0, ...Object.values(systems).map(({ chapters }) => chapters?.[osis]?.[chapter - 1] ?? 0));
}

/** As most English Bibles number them. */
export const usualVersesIn = (book: Book, chapter: number): number =>
  systems.default?.chapters?.[OSIS_CODES[book.index] ?? '']?.[chapter - 1] ?? versesIn(book, chapter);
