import { bookOf, BOOKS } from './books';

/** A verse as one number, so that verses compare: 3:16 is 3016. Verse 0 is a chapter's start and 999 its end. */
export const verseKey = (chapter: number, verse: number) => 1000 * chapter + verse;
export const chapterOf = (key: number) => Math.floor(key / 1000);
export const verseOf = (key: number) => key % 1000;

export interface Span {
  from: number;
  to: number;
}

export const WHOLE_BOOK: Span = { from: 0, to: verseKey(999, 999) };

export const overlap = (a: Span, b: Span) => a.from <= b.to && b.from <= a.to;

export function formatSpan({ from, to }: Span): string {
  const start = `${chapterOf(from)}:${verseOf(from)}`;
  if (to === from) return start;
  return `${start}-${chapterOf(to) === chapterOf(from) ? '' : `${chapterOf(to)}:`}${verseOf(to)}`;
}

/** A passage's `order` holds its book and its span, and so sorts in Bible order. */
export const orderOf = (bookIndex: number, { from, to }: Span) => bookIndex * 1e12 + from * 1e6 + to;
export const spanOf = (order: number): Span => ({ from: Math.floor(order / 1e6) % 1e6, to: order % 1e6 });

/** Where the passages that name no book begin. */
export const OTHER_ORDER = orderOf(BOOKS.length, { from: 0, to: 0 });

/** The chapters that a passage touches. None if it names no book. */
export function chaptersOf({ book, order }: { book: string | null; order: number }): number[] {
  const last = bookOf(book)?.chapters ?? 0;
  const { from, to } = spanOf(order);
  const first = Math.max(1, chapterOf(from));
  const length = last && Math.max(first, Math.min(last, chapterOf(to))) - first + 1;
  return Array.from({ length }, (_, index) => first + index);
}
