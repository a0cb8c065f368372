import { chapterOf, verseLabel, type Book } from '@obt/scripture';
import { inMemory, type Contents } from './files';
import type { Selection } from './selection';
import { cuesOf, DRAFT, mp3Of, padded, type Track } from './tracks';

const OLD_TESTAMENT_BOOKS = 39;

/** Paratext has no book 40. */
const paratextNumber = ({ index }: Book) => index + (index < OLD_TESTAMENT_BOOKS ? 1 : 2);

function timingFile(track: Track, book: Book): string {
  const verses = track.pieces.flatMap((piece) => piece.verses).filter(({ to }) => chapterOf(to) === track.chapter);
  const lastVerse = Math.max(...verses.map(({ to }) => to));
  const lines = cuesOf(track).map(({ from, to, fromMs, toMs }) =>
    [(fromMs / 1000).toFixed(3), (toMs / 1000).toFixed(3), verseLabel({ from, to: Math.min(to, lastVerse) })].join(
      '\t',
    ),
  );
  return [`\\id ${book.code}`, `\\c ${track.chapter}`, '\\level verse', ...lines, ''].join('\n');
}

export function forAppBuilder(selection: Selection, tracks: Track[]): Contents {
  const contents: Contents = new Map();
  for (const track of tracks) {
    const book = track.book as Book;
    const chapter = padded(track.chapter, book.chapters > 99 ? 3 : 2);
    const name = `${padded(paratextNumber(book), 2)}-${book.code}-${chapter}${track.isDraft ? `-${DRAFT}` : ''}`;
    contents.set(`audio/${name}.mp3`, mp3Of(selection, track));
    contents.set(`timings/${name}-timing.txt`, inMemory(timingFile(track, book)));
  }
  return contents;
}
