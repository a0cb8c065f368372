import { safeName } from '@obt/rules';
import { BOOKS } from '@obt/scripture';
import { inMemory, type Contents, type Stored } from './files';
import { DRAFT, padded, type Track } from './tracks';

/** A folder for each book. Names sort in Bible order even on a player that ignores folders. */
export function forPlayers(tracks: Track[], extension: string, audioOf: (track: Track) => Stored): Contents {
  const width = Math.max(3, ...tracks.map(({ number }) => String(number).length));
  const contents: Contents = new Map();
  for (const track of tracks) {
    const { book, number, title, isDraft } = track;
    const bookNumber = padded((book?.index ?? BOOKS.length) + 1, 2);
    const name = `${bookNumber}-${padded(number, width)} ${safeName(title)}${isDraft ? ` ${DRAFT}` : ''}`;
    contents.set(`${bookNumber} ${book?.name ?? 'Other'}/${name}.${extension}`, audioOf(track));
  }
  return contents.set('playlist.m3u', inMemory(['#EXTM3U', ...contents.keys(), ''].join('\r\n')));
}
