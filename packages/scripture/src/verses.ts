import { chapterOf, verseKey, verseOf, type Span } from './spans';

/** A source text numbers its verses in brackets: `[4]`, `[4-5]` for joined verses, and `[2:1]` at a new chapter. */

export interface Verse extends Span {
  /** A Psalm's title, which stands before its first number. */
  lead?: string;
  /** With the space or line break that follows it. */
  text: string;
}

const MARK = /\[(?:(\d{1,3}):)?(\d{1,3})(?:-(\d{1,3}))?\] ?/g;

export const verseLabel = ({ from, to }: Span) =>
  to > from ? `${verseOf(from)}-${verseOf(to)}` : String(verseOf(from));

export function joinVerses(verses: readonly Verse[]): string {
  const marked = verses.map((verse, index) => {
    const isNewChapter = chapterOf(verse.from) !== chapterOf((verses[index - 1] ?? verse).from);
    return `${verse.lead ?? ''}[${isNewChapter ? `${chapterOf(verse.from)}:` : ''}${verseLabel(verse)}] ${verse.text}`;
  });
  return marked.join('').trim();
}

/** Empty if the text numbers no verses. */
export function splitVerses(sourceText: string, firstChapter: number): Verse[] {
  const marks = [...sourceText.matchAll(MARK)];
  let chapter = firstChapter;
  return marks.map(({ 0: mark, 1: newChapter, 2: first, 3: last = first, index }, at) => {
    // People who number a text themselves begin a chapter with a bare [1].
    chapter = Number(newChapter ?? (first === '1' && at > 0 ? chapter + 1 : chapter));
    const text = sourceText.slice(index + mark.length, marks[at + 1]?.index);
    const lead = at === 0 ? sourceText.slice(0, index) : '';
    return {
      from: verseKey(chapter, Number(first)),
      to: verseKey(chapter, Number(last)),
      lead,
      text: /\s$/.test(text) ? text : `${text} `,
    };
  });
}

/** A text's stretches, with its verse numbers apart, for showing. */
export const withVerseNumbers = (text: string): { text: string; isNumber: boolean }[] =>
  text
    .split(/\[((?:\d{1,3}:)?\d{1,3}(?:-\d{1,3})?)\] ?/)
    .map((part, index) => ({ text: part, isNumber: index % 2 === 1 }));
