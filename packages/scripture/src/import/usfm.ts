import { bookOf } from '../books';
import { formatSpan, verseKey } from '../spans';
import type { Verse } from '../verses';
import { findBook } from './book-names';
import { ImportRefused, type Report } from './parts';
import { plain } from './references';

/** Only verses and headings are wanted, which a few passes of patterns get many times faster than a full parser. */

export interface HeadedVerse extends Verse {
  /** The heading of the section that it begins. */
  heading?: string;
}

export interface UsfmBook {
  file: string;
  code: string;
  /** One that references can be read back from. */
  name: string;
  credit: string;
  verses: HeadedVerse[];
}

export const isUsfm = (text: string) => /^\s*\\(id|usfm|c|v|h|mt\d?) /m.test(text.slice(0, 2_000));

/** Footnotes, cross references, figures, sidebars, and other numberings. A note that is not closed ends with its verse. */
const ASIDES = /\\(f|fe|ef|x|ex|fig|rq|va|vp|ca|cat)\s(?:[^\\]|\\(?!\1\*|[vc]\s))*(?:\\\1\*)?|\\esb\b[^]*?\\esbe/g;
/** Milestones, such as word alignment, which older files don't close, and the attributes of a word. */
const MARKUP = /\\[a-z]+\d?(?:-[se])?\s*(?:\|[^\\]*)?\\\*|\\[a-z]+\d?-s\s*\|[^\\]*|\|[^\\|\n]*(?=\\\+?[a-z]+\d?\*)/g;
const MARKER = /\\\+?([a-z]+)(\d*)(?:\*|\s?)/;
/** Such as `4`, `4-5` or `4b`, with the direction marks of Arabic files. A text may follow it without a space. */
const VERSE_NUMBER = /^\s*((?:[\u200e\u200f]?[\p{Pd},]?\p{Nd}(?:[a-e](?![a-z]))?)+\.?|\S*) ?([^]*)$/u;

const NOT_SCRIPTURE = /^(id|ide|usfm|sts|rem|h|toc|toca|mt|mte|ms|mr|s|sr|sd|r|sp|qa|cl|cp|cd|i[a-z]+|periph|restore)$/;
const STARTS_A_LINE = /^(p|m|po|pr|cls|pm[ocr]?|pi|mi|pc|ph|b|q|q[rcmd]|l[ihf]|lim|tr)$/;

const tidy = (text: string) =>
  text
    .replace(/~/g, '\u00a0')
    .replace(/ ?\/\/ ?| {2,}/g, ' ')
    .replace(/ ?\n[\n ]*/g, '\n')
    .trimStart();

/** A file may hold many books, each from its `\id`. */
export function readUsfm(file: string, text: string, report: Report): UsfmBook[] {
  const books = text.split(/(?=\\id\s)/).filter((part) => /\\(id|v)\s/.test(part));
  return books
    .map((book) => readBook(file, book, report))
    .filter(({ verses }) => verses.length > 0 || report({ code: 'noVerses', file }));
}

function readBook(file: string, usfm: string, report: Report): UsfmBook {
  const [, id, remark = ''] = /^\\id\s+(\w{3})\b[ -]*([^\n\\]*)/.exec(usfm) ?? [];
  if (!id) throw new ImportRefused({ code: 'noBookId', file });
  const code = id.toUpperCase();
  const sectionLevel = /\\s1?(?: +\S|\s+[^\s\\])/.test(usfm) ? '1' : '2';
  const parts = usfm
    .replace(ASIDES, '')
    .replace(MARKUP, '')
    .replace(/[\n\t]/g, ' ')
    .split(MARKER);

  const verses: HeadedVerse[] = [];
  const header: Record<string, string> = {};
  let chapter = 0;
  /** The paragraph that text belongs to: `v` for scripture, or its marker. */
  let within = 'id';
  let heading: string | undefined;
  let lead = '';
  const addToVerse = (text: string) => {
    const verse = verses.at(-1);
    if (verse) verse.text += text;
  };

  for (let at = 1; at < parts.length; at += 3) {
    const [marker = '', level = '', following = ''] = parts.slice(at, at + 3);
    let text = following;
    if (marker === 'c') {
      // A title that no verse followed is the last words of its chapter.
      addToVerse(`\n${lead}\n`);
      [chapter, lead, within] = [parseInt(plain(text), 10) || chapter + 1, '', 'c'];
    } else if (marker === 'v') {
      const [, number = '', rest = ''] = VERSE_NUMBER.exec(text) ?? [];
      const [first = 0, last = first] = (plain(number).match(/\d+/g) ?? []).map(Number);
      const span = { from: verseKey(chapter || 1, first), to: verseKey(chapter || 1, Math.max(first, last)) };
      if (span.from > (verses.at(-1)?.to ?? 0)) {
        addToVerse(' ');
        verses.push({ ...span, heading: heading?.trim(), lead: lead.trim() && `${tidy(lead).trim()}\n`, text: '' });
        [heading, lead] = [undefined, ''];
      } else if (!/[b-e]$/.test(number)) {
        report({ code: 'repeatedVerse', file, value: formatSpan(span) });
      }
      [text, within] = [rest, 'v'];
    } else if (marker === 'd' || (NOT_SCRIPTURE.test(marker) && marker !== 'it')) {
      within = marker === 's' && (level || '1') === sectionLevel ? 'heading' : marker + level;
      if (within === 'heading') [heading, lead] = ['', ''];
      // unfoldingWord marks its chunks with an empty heading, after which the verse goes on.
      if (marker === 's' && !text.trim() && level === '5') within = 'v';
    } else if (STARTS_A_LINE.test(marker) || marker === 'nb') {
      within = verses.length > 0 ? 'v' : 'intro';
      addToVerse(marker === 'nb' ? ' ' : '\n');
    } else if (/^t[hc]r?$/.test(marker)) {
      text = ` ${text}`;
    }

    if (within === 'v') addToVerse(text);
    else if (within === 'heading') heading += text;
    else if (within === 'd') lead += text;
    else if (chapter === 0) header[within] = (header[within] ?? '') + text;
  }
  addToVerse(`\n${lead}`);
  for (const verse of verses) verse.text = tidy(verse.text);

  const names = [header.toc2, header.h, header.toc1].flatMap((name) => name?.trim() || []);
  const name = bookOf(code)
    ? (names.find((each) => !/.\d/.test(plain(each)) && findBook(plain(each))?.code === code) ?? bookOf(code)?.name)
    : names[0];
  const rights = /copyright|©|licen[sc]e|public domain/i.test(header.rem ?? '') ? header.rem : '';
  return { file, code, name: name ?? code, credit: `${remark} ${rights}`.replace(/\s+/g, ' ').trim(), verses };
}
