import Papa from 'papaparse';
import { parseReference } from './references';
import { parseTerms, type Term } from './terms';

export const MAX_SHEET_BYTES = 50_000_000;
export const MAX_SHEET_ROWS = 50_000;

/** A field is undefined when the sheet has no such column. */
export interface SheetPassage {
  row: number;
  reference: string;
  sourceText?: string;
  terms?: Term[];
  guide?: string;
}

export interface RowProblem {
  row: number;
  problem: 'noReference' | 'dateOrTime' | 'repeated' | 'extraCells' | 'impossibleRange' | 'tooLong';
  reference: string;
}

export type Sheet =
  | {
      refused: 'notUtf8' | 'tooLarge' | 'tooManyRows' | 'noHeader' | 'noPassages' | 'repeatedColumn' | 'brokenQuote';
      row?: number;
    }
  | {
      refused?: undefined;
      passages: SheetPassage[];
      skipped: RowProblem[];
      warnings: RowProblem[];
      ignoredColumns: string[];
    };

const COLUMNS = {
  reference: ['reference', 'references', 'ref'],
  sourceText: ['sourcetext', 'source', 'text'],
  terms: ['terms', 'keyterms'],
  guide: ['guide', 'studyguide'],
};
type Column = keyof typeof COLUMNS;

const columnOf = (heading: string) =>
  (Object.keys(COLUMNS) as Column[]).find((column) =>
    COLUMNS[column].includes(heading.toLowerCase().replace(/[\s_*:"-]/g, '')),
  );

const HEADER_WITHIN_LINES = 30;
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
/** What a spreadsheet makes of "1:10" or "Mar 1". */
const DATE_OR_TIME = new RegExp(
  `^(\\d+:\\d\\d:\\d\\d( ?[ap]m)?|\\d+:\\d\\d ?[ap]m|0\\d:\\d\\d|\\d+([/.-])\\d+\\3\\d+( .*)?|\\d+-${MONTH}(-\\d+)?|${MONTH}-\\d+|0[.,]\\d{4,})$`,
  'i',
);

/** The header row decides the delimiter: scripture is too full of commas and semicolons to guess from. */
function delimiterOf(text: string): string | undefined {
  const lines = text.split('\n', HEADER_WITHIN_LINES);
  const delimiters = [',', ';', '\t', '|'];
  const headings = (line: string, delimiter: string) => line.split(delimiter).map(columnOf);
  const header = lines.find((line) => delimiters.some((delimiter) => headings(line, delimiter).includes('reference')));
  if (header === undefined) return undefined;
  const known = (delimiter: string) => headings(header, delimiter).filter(Boolean).length;
  const best = delimiters.reduce((a, b) => (known(b) > known(a) ? b : a));
  // With one column, a comma belongs to the reference.
  return header.includes(best) ? best : '\t';
}

/** Someone who types `a, "b, c"` means a quoted cell, which a space before the quote would hide. */
const withoutSpaceBeforeQuotes = (text: string, delimiter: string) =>
  text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1$2');

export function readSheet(file: string): Sheet {
  if (file.includes('\0')) return { refused: 'notUtf8' };
  const text = file.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const delimiter = delimiterOf(text);
  if (!delimiter) return { refused: 'noHeader' };
  const limit = MAX_SHEET_ROWS + HEADER_WITHIN_LINES;
  const { data, errors } = Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: limit + 1,
  });
  if (data.length > limit) return { refused: 'tooManyRows' };
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) return { refused: 'brokenQuote', row: (broken.row ?? 0) + 1 };

  const headerIndex = data.findIndex((cells) => cells.some((cell) => columnOf(cell) === 'reference'));
  const headings = data[headerIndex];
  if (!headings) return { refused: 'noHeader' };
  const columns = headings.map(columnOf);
  if (columns.some((column, index) => column && columns.indexOf(column) !== index)) {
    return { refused: 'repeatedColumn', row: headerIndex + 1 };
  }

  const passages: SheetPassage[] = [];
  const skipped: RowProblem[] = [];
  const warnings: RowProblem[] = [];
  const keys = new Set<string>();
  for (const [index, untrimmed] of data.entries()) {
    const cells = untrimmed.map((cell) => cell.trim());
    const cell = (column: Column) => (columns.includes(column) ? (cells[columns.indexOf(column)] ?? '') : undefined);
    const reference = cell('reference') ?? '';
    if (index <= headerIndex || cells.every((value) => value === '') || columnOf(reference) === 'reference') continue;

    const row = index + 1;
    const { key, impossible } = parseReference(reference);
    const problem = !/[\p{L}\p{N}]/u.test(reference)
      ? 'noReference'
      : (DATE_OR_TIME.test(reference) && 'dateOrTime') ||
        (cells.slice(headings.length).some(Boolean) && 'extraCells') ||
        (keys.has(key) && 'repeated');
    if (problem) {
      skipped.push({ row, problem, reference });
      continue;
    }
    if (impossible) warnings.push({ row, problem: 'impossibleRange', reference });
    keys.add(key);
    const terms = cell('terms');
    passages.push({
      row,
      reference,
      sourceText: cell('sourceText'),
      terms: terms === undefined ? terms : parseTerms(terms),
      guide: cell('guide'),
    });
  }
  if (passages.length + skipped.length === 0) return { refused: 'noPassages' };
  const ignoredColumns = headings.filter((heading, index) => !columns[index] && heading.trim() !== '');
  return { passages, skipped, warnings, ignoredColumns };
}
