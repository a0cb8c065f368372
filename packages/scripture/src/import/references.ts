import type { Book } from '../books';
import { chapterOf, orderOf, verseKey, verseOf, WHOLE_BOOK, type Span } from '../spans';
import { findBook, versesIn } from './book-names';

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
  /** Several for a list of verses. None if they can't be read. */
  spans: Span[];
  /** It runs backwards, or lies beyond its chapter or book. */
  impossible: boolean;
}

const RANGE = /^(\d{1,3})(?:[:.,](\d{1,3})([a-e])?)?(?:-(\d{1,3})(?:[:.,](\d{1,3}))?([a-e])?)?$/;

/** Arabic, Persian and Devanagari digits, every kind of dash, and the Chinese words for chapter and verse. */
export const plain = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u0966-\u096f]/g, (digit) => String(digit.charCodeAt(0) - 0x966))
    .replace(/[\u2010-\u2015\u2212~]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/\u060c/g, ',')
    .replace(/(\d)[章篇](?=\d)/g, '$1:')
    .replace(/(\d)[章篇节節]/g, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

function parseRange(text: string, hasOneChapter: boolean): (Span & { key: string }) | undefined {
  const [, first, second, startPart = '', third, fourth, endPart = ''] = RANGE.exec(text) ?? [];
  if (!first) return undefined;
  // "Jude 3" names a verse, since the book has one chapter.
  const namesVerses = hasOneChapter && !second && !fourth && (first !== '1' || third);
  const chapter = namesVerses ? 1 : Number(first);
  const verse = namesVerses ? Number(first) : second === undefined ? undefined : Number(second);
  const endsInChapter = third !== undefined && (fourth !== undefined || verse === undefined);
  const endVerse = fourth ? Number(fourth) : endsInChapter ? undefined : third ? Number(third) : verse;
  const from = verseKey(chapter, verse ?? 0);
  const to = verseKey(endsInChapter ? Number(third) : chapter, endVerse ?? 999);
  return { from, to, key: `${from}${startPart}-${to}${third ? endPart : startPart}` };
}

/** One range, or a list such as `10:1-3,5;11:2`. Empty if any part of it can't be read. */
export function parseSpans(numbers: string, hasOneChapter = false) {
  const compact = plain(numbers).replace(/ ?([:.,;-]) ?/g, '$1');
  const spans: (Span & { key: string })[] = [];
  for (const group of compact.split(';')) {
    // Without a colon, the first comma or full stop stands for it, and the other of the two parts verses.
    const colon = group.includes(':') ? ':' : (/[.,]/.exec(group)?.[0] ?? ':');
    for (const [index, item] of group.split(colon === ',' ? '.' : ',').entries()) {
      const goesOn = index > 0 && /\D/.exec(item)?.[0] !== colon;
      const span = parseRange(goesOn ? `${chapterOf(spans.at(-1)?.to ?? 0)}:${item}` : item, hasOneChapter);
      if (!span) return [];
      spans.push(span);
    }
  }
  return spans;
}

function exists(book: Book, key: number): boolean {
  const [chapter, verse] = [chapterOf(key), verseOf(key)];
  const most = versesIn(book, chapter) || 999;
  return chapter >= 1 && chapter <= book.chapters && (verse === 999 || verse <= most);
}

export function parseReference(reference: string): ParsedReference {
  const text = plain(reference);
  const [, name = '', numbers = ''] = /^(\d?\D+)(.*)$/.exec(text) ?? [];
  const book = name.trim() && findBook(name.trim());
  if (!book) return { key: text, place: null, spans: [], impossible: false };

  const remark = / ?\([^()]*\)$/.exec(numbers)?.[0] ?? '';
  const ranges = numbers.slice(0, numbers.length - remark.length).replace(/[.,;]$/, '');
  const spans = parseSpans(ranges, book.chapters === 1);
  const [first] = spans;
  if (!first) {
    // A whole book, or numbers that can't be read: placed by the first of them, and otherwise left as it is.
    const [chapter = 0, verse = 0] = (numbers.match(/\d{1,3}/g) ?? []).map(Number);
    const span = numbers ? { from: verseKey(chapter, verse), to: verseKey(chapter, 999) } : WHOLE_BOOK;
    const place = { book: book.code, chapter: chapter || null, order: orderOf(book.index, span) };
    return {
      key: `${book.code} ${numbers}`,
      place,
      spans: numbers ? [] : [WHOLE_BOOK],
      impossible: /\d{4}/.test(numbers),
    };
  }
  const order = orderOf(book.index, { from: first.from, to: Math.max(...spans.map(({ to }) => to)) });
  const ends = spans.flatMap(({ from, to }) => [from, to]);
  return {
    key: `${book.code} ${spans.map(({ key }) => key).join()}${remark}`,
    place: { book: book.code, chapter: chapterOf(first.from), order },
    spans: spans.map(({ from, to }) => ({ from, to })),
    impossible:
      ends.some((key, index) => key < (ends[index - 1] ?? 0) || !exists(book, key)) || /[:-]999$/.test(ranges),
  };
}

type Placed = Pick<Place, 'order'> & { reference: string };

/** The parts of one verse, such as 11a and 11b, share an `order`. */
export const inBibleOrder = (a: Placed, b: Placed) =>
  a.order - b.order || (parseReference(a.reference).key < parseReference(b.reference).key ? -1 : 1);
