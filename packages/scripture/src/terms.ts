export interface Term {
  term: string;
  gloss: string;
}

const unescape = (text: string) => text.replace(/\\([\\;=\n])/g, '$1').trim();
const escape = (text: string, special: RegExp) => text.replace(special, '\\$&');

/** Reads `term=gloss; term=gloss`. A line break also ends a term, and a backslash keeps a `;` or `=` as text. */
export function parseTerms(text: string): Term[] {
  return (text.match(/(?:\\[^]|[^;\n])+/g) ?? [])
    .map((entry) => {
      const [, term = '', gloss = ''] = /^((?:\\[^]|[^=])*)=?([^]*)$/.exec(entry) ?? [];
      return { term: unescape(term), gloss: unescape(gloss) };
    })
    .filter(({ term }) => term !== '');
}

export const formatTerms = (terms: readonly Term[]): string =>
  terms.map(({ term, gloss }) => escape(term, /[\\;=\n]/g) + (gloss && `=${escape(gloss, /[\\;\n]/g)}`)).join('; ');

export interface Segment {
  text: string;
  termIndex?: number;
}

/** Vowel points that Arabic and Hebrew texts may have or lack. */
const OPTIONAL_MARKS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u0652\u0670]/g;
/** Scripts that put no space between words, or that join small words on, as Arabic and Hebrew do. */
const UNSPACED = /[\u0590-\u06ff\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const LETTER = /[\p{L}\p{M}\p{N}]/u;

const fold = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/ς/g, 'σ')
    .replace(/’/g, "'")
    .replace(/\s/g, ' ');

/** Splits a text into plain stretches and key terms, longest term first. The segments join to exactly the text. */
export function highlightTerms(text: string, terms: readonly Pick<Term, 'term'>[]): Segment[] {
  // A match may start and end only where a letter with its marks does.
  const offsets = new Map<number, number>();
  let folded = '';
  for (const { 0: letter, index } of text.matchAll(/\P{M}\p{M}*|\p{M}+/gu)) {
    offsets.set(folded.length, index);
    folded += fold(letter);
  }
  offsets.set(folded.length, text.length);

  const joins = (inside = '', outside = '') =>
    LETTER.test(inside) && LETTER.test(outside) && !UNSPACED.test(inside + outside);
  const found: { from: number; to: number; termIndex: number }[] = [];
  const wanted = terms
    .map(({ term }, termIndex) => ({ term: fold(term), termIndex }))
    .filter(({ term }) => term !== '');
  for (const { term, termIndex } of wanted.sort((a, b) => b.term.length - a.term.length)) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + 1)) {
      const end = at + term.length;
      const from = offsets.get(at);
      const to = offsets.get(end);
      if (from === undefined || to === undefined || joins(term[0], folded[at - 1]) || joins(term.at(-1), folded[end]))
        continue;
      if (found.every((other) => other.to <= from || other.from >= to)) found.push({ from, to, termIndex });
    }
  }

  const segments: Segment[] = [];
  let done = 0;
  for (const { from, to, termIndex } of found.sort((a, b) => a.from - b.from)) {
    segments.push({ text: text.slice(done, from) }, { text: text.slice(from, to), termIndex });
    done = to;
  }
  return [...segments, { text: text.slice(done) }].filter((segment) => segment.text !== '');
}

/** The direction of a text's first letter. */
export function textDirection(text: string): 'ltr' | 'rtl' {
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}
