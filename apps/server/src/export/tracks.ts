import type { Range } from '@obt/rules';
import { bookOf, BOOKS, chapterOf, overlap, spanOf, type Book, type Piece, type Span } from '@obt/scripture';
import { ID3Writer } from 'browser-id3-writer';
import { MP3, mp3DurationMs } from './ffmpeg';
import { endToEnd, inMemory, type Stored } from './files';
import type { Selection } from './selection';

export interface Converted extends Piece {
  file: Stored;
  /** All of its passage's. */
  verses: Span[];
}

/** One file of an export. */
export interface Track {
  book: Book | undefined;
  chapter: number;
  /** Its place in its book. */
  number: number;
  title: string;
  isDraft: boolean;
  pieces: Converted[];
}

export const DRAFT = 'DRAFT';
export const padded = (number: number, width: number) => String(number).padStart(width, '0');

/** A passage that names no book is always a track of its own. */
export function tracksOf({ numberOf }: Selection, pieces: Converted[], byChapter: boolean): Track[] {
  const inOrder = byChapter ? [...pieces].sort((a, b) => placeOf(a) - placeOf(b)) : pieces;
  const tracks: Track[] = [];
  for (const piece of inOrder) {
    const { passage, chapter, isDraft } = piece;
    const book = bookOf(passage.book);
    const last = tracks.at(-1)?.book === book ? tracks.at(-1) : undefined;
    if (byChapter && book && last?.chapter === chapter) {
      last.pieces.push(piece);
      last.isDraft ||= isDraft;
    } else if (byChapter && book) {
      tracks.push({ book, chapter, number: chapter, title: `${book.name} ${chapter}`, isDraft, pieces: [piece] });
    } else {
      tracks.push({ book, chapter, number: numberOf(passage), title: passage.reference, isDraft, pieces: [piece] });
    }
  }
  return tracks;
}

function placeOf({ passage, timings: [first] }: Piece): number {
  const book = bookOf(passage.book);
  return book ? 1e6 * book.index + (first?.from ?? 0) : 1e6 * BOOKS.length;
}

/** The tags name the language, the project and the place, and never a person. */
export function mp3Of({ language, project }: Selection, { title, number, isDraft, pieces }: Track): Stored {
  const tags = new ID3Writer(new ArrayBuffer(0));
  tags.setFrame('TIT2', isDraft ? `${title} (${DRAFT})` : title);
  tags.setFrame('TALB', project.name);
  tags.setFrame('TPE1', [language.name]);
  tags.setFrame('TRCK', String(number));
  return endToEnd([inMemory(new Uint8Array(tags.addTag())), ...pieces.map(({ file }) => file)]);
}

/** When each verse, or run of unmarked verses, sounds in a track's MP3 file. */
export function cuesOf({ pieces }: Track): (Span & Range)[] {
  let startMs = (1000 * MP3.encoderDelaySamples) / MP3.sampleRate;
  return pieces.flatMap(({ timings, verses, file, fromMs: cutMs }) => {
    const offsetMs = startMs - cutMs;
    startMs += mp3DurationMs(file.size);
    return timings.map((timing) => {
      const within = verses.filter((verse) => overlap(verse, timing));
      return {
        from: within[0]?.from ?? timing.from,
        to: within.at(-1)?.to ?? timing.from,
        fromMs: Math.round(offsetMs + timing.fromMs),
        toMs: Math.round(offsetMs + timing.toMs),
      };
    });
  });
}

/** The passages that run on into a chapter that has its own file. */
export const uncutIn = (track: Track) =>
  track.pieces.filter(({ timings, verses, chapter }) =>
    verses.some((verse) => chapterOf(verse.from) > chapter && timings.some((timing) => overlap(verse, timing))),
  );

/** The passages that begin before an earlier one ends. Two may meet in one verse, as 1-11a and 11b-18 do. */
export function overlappingIn(tracks: Track[]): Converted[] {
  const ends = new Map<string | null, number>();
  const whole = new Map(tracks.flatMap(({ pieces }) => pieces).map((piece) => [piece.passage.id, piece]));
  return [...whole.values()].filter(({ passage: { book, order } }) => {
    const { from, to } = spanOf(order);
    const end = ends.get(book) ?? 0;
    ends.set(book, Math.max(end, to));
    return book !== null && from < end;
  });
}
