import { BOOK_COUNT, findBook } from './books';

export interface Place {
  book: string | null;
  chapter: number | null;
  order: number;
}

export interface ParsedReference {
  /** The same for every way of writing one passage. */
  key: string;
  /** Null for something that is no reference, such as "Story 3". */
  place: Place | null;
  /** It runs backwards, or lies beyond the book. */
  impossible: boolean;
}

const LONGEST_CHAPTER = 176;
const RANGE = /^(\d{1,3})(?:[:.,](\d{1,3})([a-e])?)?(?:-(\d{1,3})(?:[:.,](\d{1,3}))?([a-e])?)?$/;

/** Arabic, Persian and Devanagari digits, and every kind of dash. */
const plain = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u0966-\u096f]/g, (digit) => String(digit.charCodeAt(0) - 0x966))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

const pack = (bookIndex: number, ...numbers: number[]) =>
  numbers.reduce((order, part) => order * 1000 + part, bookIndex);

/** Sorts after every book. */
export const otherPlace = (position: number): Place => ({
  book: null,
  chapter: null,
  order: pack(BOOK_COUNT, 0, 0, 0, 0) + position,
});

export function parseReference(reference: string): ParsedReference {
  const text = plain(reference);
  const [, name = '', numbers = ''] = /^(\d?\D+)(.*)$/.exec(text) ?? [];
  const book = findBook(name.trim());
  if (!book) return { key: text, place: null, impossible: false };

  const compact = numbers.replace(/ ?([:.,-]) ?/g, '$1');
  const range = RANGE.exec(compact);
  if (!range) {
    // A whole book, or a list of verses: placed by its first numbers, and otherwise left as it is.
    const [chapter = 0, verse = 0] = (compact.match(/\d{1,3}/g) ?? []).map(Number);
    const place = { book: book.code, chapter: chapter || null, order: pack(book.index, chapter, verse, 0, 0) };
    return { key: `${book.code} ${compact}`, place, impossible: false };
  }

  const [, first, second, startPart = '', third, fourth, endPart] = range;
  // "Jude 3" names a verse, since the book has one chapter.
  const namesVerses = book.chapters === 1 && !second && !fourth && (first !== '1' || third);
  const chapter = namesVerses ? 1 : Number(first);
  const verse = namesVerses ? Number(first) : second === undefined ? undefined : Number(second);
  const endsInChapter = third !== undefined && (fourth !== undefined || verse === undefined);
  const endChapter = endsInChapter ? Number(third) : chapter;
  const endVerse = fourth ? Number(fourth) : endsInChapter ? undefined : third ? Number(third) : verse;

  const start = pack(0, chapter, verse ?? 0);
  const end = pack(0, endChapter, endVerse ?? 999);
  const isBeyond = endChapter > book.chapters || Math.max(verse ?? 0, endVerse ?? 0) > LONGEST_CHAPTER;
  return {
    key: `${book.code} ${start}${startPart}-${end}${third ? (endPart ?? '') : startPart}`,
    place: { book: book.code, chapter, order: pack(book.index, chapter, verse ?? 0, endChapter, endVerse ?? 999) },
    impossible: end < start || chapter === 0 || isBeyond,
  };
}
