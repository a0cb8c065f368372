import Papa from 'papaparse';
import { formatQuestions, formatTerms, questionOf } from '../cells';
import type { Content } from './parts';

/** With the byte-order mark that makes Excel read UTF-8, and an apostrophe before any text that it would run as a formula. */
export const toCsv = (rows: (string | number)[][]) =>
  `\ufeff${Papa.unparse(rows, { escapeFormulae: /^'*[=+@\t\r-]/ })}\r\n`;

/** A sheet that imports back the same. */
export const writeSheet = (passages: readonly Content[]) =>
  toCsv([
    ['reference', 'title', 'source text', 'terms', 'guide', 'questions'],
    ...passages.map(({ reference, title, sourceText, terms, guide, questions }) => [
      reference,
      title,
      sourceText,
      formatTerms(terms),
      guide,
      formatQuestions(questions),
    ]),
  ]);

/** The text is the public-domain World English Bible's. */
export const TEMPLATE = writeSheet([
  {
    reference: 'Jonah 1:1-2',
    title: 'God sends Jonah',
    sourceText:
      '[1] Now Yahweh’s word came to Jonah the son of Amittai, saying, [2] “Arise, go to Nineveh, that great city, and preach against it, for their wickedness has come up before me.”',
    terms: [
      { term: 'Nineveh', gloss: 'A large city of Assyria' },
      { term: 'preach', gloss: 'Tell a message from God aloud' },
    ],
    guide: 'Who speaks? What must **Jonah** do?',
    questions: [questionOf('Where must Jonah go?', 'To Nineveh.', '1:2')],
  },
]);
