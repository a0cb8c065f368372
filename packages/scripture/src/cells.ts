import type { KeyTerm, Question } from '@obt/rules';
import { hashId } from './topics';

/** Terms and questions as text, for one cell of a sheet or one field of a form. */

const unescape = (text: string) => text.replace(/\\([\\;=|[\n])/g, '$1').trim();
const escape = (text: string, special: RegExp) => text.replace(special, '\\$&');

const entriesOf = (text: string, ends: string) => text.match(new RegExp(`(?:\\\\[^]|[^${ends}])+`, 'g')) ?? [];

/** What stands before the first unescaped `mark`, and what after. */
function halves(text: string, mark: string): [string, string] {
  const before = new RegExp(`^(?:\\\\[^]|[^${mark}])*`).exec(text)?.[0] ?? '';
  return [before, text.slice(before.length + 1)];
}

/** Reads `term=gloss; form|headword=gloss`. A line break also ends a term, and a backslash keeps any of these as text. */
export function parseTerms(text: string): KeyTerm[] {
  return entriesOf(text, ';\n').flatMap((entry) => {
    const [name, gloss] = halves(entry, '=');
    const [term, headword] = halves(name, '|').map(unescape);
    return term ? { term, gloss: unescape(gloss), ...(headword && { headword }) } : [];
  });
}

export const formatTerms = (terms: readonly KeyTerm[]): string =>
  terms
    .map(({ term, headword, gloss }) => {
      const name = (headword ? [term, headword] : [term]).map((word) => escape(word, /[\\;=|\n]/g)).join('|');
      return name + (gloss && `=${escape(gloss, /[\\;\n]/g)}`);
    })
    .join('; ');

export const questionOf = (text: string, expected?: string, verse?: string): Question => ({
  id: hashId(verse ?? '', text),
  text,
  type: 'text',
  ...(expected && { expected }),
  ...(verse && { verse }),
});

export const distinctQuestions = (questions: Question[]) => [
  ...new Map(questions.map((question) => [question.id, question])).values(),
];

/** Reads one `[1:4] question | expected answer` a line. The verse and the answer are optional. */
export const parseQuestions = (text: string): Question[] =>
  distinctQuestions(
    entriesOf(text, '\n').flatMap((line) => {
      const [, verse, rest = ''] = /^\s*(?:\[(\d{1,3}:\d{1,3})\])?([^]*)$/.exec(line) ?? [];
      const [asked, expected] = halves(rest, '|').map(unescape);
      return asked ? questionOf(asked, expected, verse) : [];
    }),
  );

export const formatQuestions = (questions: readonly Question[]): string =>
  questions
    .map(({ verse, text, expected }) => {
      const words = (expected ? [text, expected] : [text]).map((part) => escape(part, /^\[|[\\|\n]/g)).join(' | ');
      return verse ? `[${verse}] ${words}` : words;
    })
    .join('\n');
