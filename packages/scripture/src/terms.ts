import { arabicSpellings, isInOtherArabicWord } from './arabic';

export interface Segment {
  text: string;
  termIndex?: number;
}

/** Vowel points that Arabic and Hebrew texts may have or lack. */
const OPTIONAL_MARKS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u0655\u0670]/g;
/** Scripts that put no space between words, or that join small words on, as Arabic and Hebrew do. */
export const UNSPACED =
  /[\u0590-\u06ff\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\u1100-\u11ff\uac00-\ud7af]/;
const LETTER = /[\p{L}\p{M}\p{N}]/u;
const LETTER_WITH_MARKS = /\P{M}\p{M}+|[^\0-\x7f]/gu;

/** The same for every way of spelling one term: case, composed or not, with vowel points or without. */
export const foldTerm = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/\u0671/g, '\u0627')
    .replace(/ς/g, 'σ')
    .replace(/’/g, "'")
    .replace(/\s/g, ' ');

/** Gives the folded text, and where in the text each of its letters starts. A match can't cut a letter from its marks. */
function foldInPlace(text: string): { folded: string; offsets: (number | undefined)[] } {
  const offsets: number[] = [];
  let folded = '';
  let done = 0;
  function addPlain(until: number) {
    for (let at = done; at <= until; at++) offsets[folded.length + at - done] = at;
    folded += text.slice(done, until).toLowerCase().replace(/\s/g, ' ');
  }
  for (const { 0: letter, index } of text.matchAll(LETTER_WITH_MARKS)) {
    addPlain(index);
    folded += foldTerm(letter);
    done = index + letter.length;
  }
  addPlain(text.length);
  return { folded, offsets };
}

export interface Match {
  from: number;
  to: number;
  termIndex: number;
}

/** Where the terms stand in a text, in order, without overlap, the longest first. `fits` can turn a match down. */
export function findTerms(
  text: string,
  terms: readonly { term: string }[],
  fits: (match: Match) => boolean = () => true,
): Match[] {
  const { folded, offsets } = foldInPlace(text);
  const joins = (inside = '', outside = '') =>
    LETTER.test(inside) && LETTER.test(outside) && !UNSPACED.test(inside + outside);
  const found: Match[] = [];
  const taken = new Uint8Array(text.length);
  const wanted = terms
    .flatMap(({ term: typed }, termIndex) => arabicSpellings(foldTerm(typed)).map((term) => ({ term, termIndex })))
    .filter(({ term }) => term !== '');
  for (const { term, termIndex } of wanted.sort((a, b) => b.term.length - a.term.length)) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + 1)) {
      const end = at + term.length;
      const [from, to] = [offsets[at], offsets[end]];
      if (from === undefined || to === undefined || joins(term[0], folded[at - 1]) || joins(term.at(-1), folded[end]))
        continue;
      if (UNSPACED.test(term) && isInOtherArabicWord(folded, at, end)) continue;
      if (taken.subarray(from, to).includes(1) || !fits({ from, to, termIndex })) continue;
      taken.fill(1, from, to);
      found.push({ from, to, termIndex });
    }
  }
  return found.sort((a, b) => a.from - b.from);
}

/** Splits a text into plain stretches and key terms. The segments join to exactly the text. */
export function highlightTerms(text: string, terms: readonly { term: string }[]): Segment[] {
  const segments: Segment[] = [];
  let done = 0;
  for (const { from, to, termIndex } of findTerms(text, terms)) {
    segments.push({ text: text.slice(done, from) }, { text: text.slice(from, to), termIndex });
    done = to;
  }
  return [...segments, { text: text.slice(done) }].filter((segment) => segment.text !== '');
}

/** The direction of a text's first letter. */
export function textDirection(text: string): 'ltr' | 'rtl' {
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}
