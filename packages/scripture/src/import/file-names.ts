import type { Book } from '../books';
import { findBook, findBookExactly } from './book-names';
import { plain } from './references';

/** Without its folders and its extension. */
export const stemOf = (file: string) => file.replace(/^.*[\\/]|\.\w+$/g, '');

const isNumber = (word = '') => /^\d+$/.test(word);

/** A book in a file's name, with the words on each side of it. */
function search(file: string, find: (name: string) => Book | undefined, shortest: number) {
  const words: string[] = plain(stemOf(file)).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
  // The longest name first, so that "1 John" is not John, nor "Song of Songs" cut short.
  for (const length of [4, 3, 2, 1]) {
    for (let at = 0; at + length <= words.length; at++) {
      const name = words.slice(at, at + length);
      const isName = /^([123] )?\D+$/.test(name.join(' ')) && name.join('').length >= shortest;
      const book = isName && find(name.join(' '));
      if (book) return { book, before: words.slice(0, at), after: words.slice(at + length) };
    }
  }
  return undefined;
}

const searchExactly = (file: string) => search(file, findBookExactly, 3);

export const bookNamedBy = (file: string) => searchExactly(file)?.book;

/**
 * The book and chapter in a name such as `Mark 3.mp3`, `41-MRK-003.mp3` or `B02___03_Mark________ENGWEBN2DA.mp3`. The
 * chapter is the number just after the book, or else the last before it.
 */
export function chapterNamedBy(file: string): { book: string; chapter: number } | undefined {
  const found = searchExactly(file) ?? search(file, findBook, 2);
  if (!found) return undefined;
  const { book, before, after } = found;
  const next = after[/^(c|ch|chap\w*|cap\w*)$/.test(after[0] ?? '') ? 1 : 0];
  const chapter = book.chapters === 1 ? 1 : Number(isNumber(next) ? next : before.filter(isNumber).at(-1));
  return chapter >= 1 && chapter <= book.chapters ? { book: book.code, chapter } : undefined;
}
