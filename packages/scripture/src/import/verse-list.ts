import type { Passage } from '@obt/rules';
import { bookOf } from '../books';
import { chapterOf, chaptersOf, overlap, spanOf, verseKey, verseOf, type Span } from '../spans';
import { splitVerses } from '../verses';
import { usualVersesIn } from './book-names';

/** A passage's verses, as its source text numbers them, or else as its reference implies. */
export function versesOf(passage: Pick<Passage, 'book' | 'order'>, sourceText: string): Span[] {
  const book = bookOf(passage.book);
  const span = spanOf(passage.order);
  const chapters = chaptersOf(passage);
  if (!book) return [];
  const numbered = splitVerses(sourceText, chapters[0] ?? 1).filter((verse) => overlap(verse, span));
  if (numbered.length > 0) return numbered.map(({ from, to }) => ({ from, to }));
  return chapters.flatMap((chapter) => {
    const endsHere = chapterOf(span.to) === chapter && verseOf(span.to) < 999;
    const length = endsHere ? verseOf(span.to) : usualVersesIn(book, chapter);
    return Array.from({ length }, (_, index) => verseKey(chapter, index + 1))
      .filter((key) => key >= span.from)
      .map((key) => ({ from: key, to: key }));
  });
}
