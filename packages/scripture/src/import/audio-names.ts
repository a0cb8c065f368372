import type { Book } from '../books';
import { findBook, findBookExactly } from './book-names';
import { plain } from './references';

/**
 * The book and chapter in a name such as `Mark 3.mp3`, `41-MRK-003.mp3` or `B02___03_Mark________ENGWEBN2DA.mp3`. The
 * chapter is the number just after the book, or else the last before it.
 */
export function chapterNamedBy(fileName: string): { book: string; chapter: number } | undefined {
  const words = plain(fileName.replace(/\.\w+$/, '')).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
  const isNumber = (word = '') => /^\d+$/.test(word);
  for (const [find, shortest] of [
    [findBookExactly, 3],
    [findBook, 2],
  ] as const) {
    // The longest name first, so that "1 John" is not John, nor "Song of Songs" cut short.
    for (const length of [4, 3, 2, 1]) {
      for (let at = 0; at + length <= words.length; at++) {
        const name = words.slice(at, at + length);
        const isName =
          !name.slice(1).some(isNumber) &&
          (!isNumber(name[0]) || /^[123]$/.test(name[0] ?? '')) &&
          name.join('').length >= shortest;
        const book: Book | undefined = isName && !name.every(isNumber) ? find(name.join(' ')) : undefined;
        if (!book) continue;
        const [next = '', nextButOne] = words.slice(at + length);
        const after = /^(c|ch|chap\w*|cap\w*)$/.test(next) ? nextButOne : next;
        const chapter =
          book.chapters === 1 ? 1 : Number(isNumber(after) ? after : words.slice(0, at).filter(isNumber).at(-1));
        return chapter >= 1 && chapter <= book.chapters ? { book: book.code, chapter } : undefined;
      }
    }
  }
  return undefined;
}
