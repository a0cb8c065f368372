import Papa from 'papaparse';
import { ImportRefused, MAX_ROWS } from './parts';

const HEADER_WITHIN_LINES = 30;
const LONGEST_HEADER = 10_000;
const DELIMITERS = [',', ';', '\t', '|'];

const HEADINGS = {
  reference: ['reference', 'references', 'ref', 'breaks', 'verses', 'verse'],
  book: ['book'],
  chapter: ['chapter'],
  title: ['title', 'heading', 'titleintranslatorsnotes', 'sectiontitle'],
  sourceText: ['sourcetext', 'source', 'text'],
  terms: ['terms', 'keyterms'],
  guide: ['guide', 'studyguide', 'description'],
  questions: ['questions'],
  // Audio Project Manager's numbering.
  section: ['set#', 'section', 'section#'],
  passage: ['passage', 'passage#'],
  // unfoldingWord's study helps.
  occurrence: ['occurrence'],
  note: ['note', 'occurrencenote'],
  quote: ['quote', 'glquote'],
  question: ['question'],
  response: ['response'],
  link: ['twlink'],
};
export type Column = keyof typeof HEADINGS;

const COLUMNS = new Map(
  Object.entries(HEADINGS).flatMap(([column, names]) => names.map((name) => [name, column as Column])),
);

function columnsOf(headings: string[]): (Column | undefined)[] {
  const names = headings.map((heading) => heading.toLowerCase().replace(/[\s_*:"'’-]/g, ''));
  const present = new Set(names);
  // Beside "source text", a column called "source" is about something else.
  const columns = names.map((name) => {
    const column = COLUMNS.get(name);
    const [usual = name] = column ? HEADINGS[column] : [];
    return usual === name || !present.has(usual) ? column : undefined;
  });
  if (columns.includes('reference')) return columns;
  // Some sheets call their only reference column Chapter or Passage.
  const isByChapter = columns.includes('chapter') && (columns.includes('book') || !columns.includes('passage'));
  return columns.map((column) => (column === (isByChapter ? 'chapter' : 'passage') ? 'reference' : column));
}

const isHeader = (cells: string[]) => columnsOf(cells).includes('reference');

export interface Table {
  file: string;
  headings: { text: string; column: Column | undefined }[];
  has(column: Column): boolean;
  /** `cell` is undefined for a column that the table lacks. */
  rows: { row: number; hasExtraCells: boolean; cell(column: Column): string | undefined }[];
}

/** Undefined if no row looks like a header. */
export function tableOf(file: string, grid: string[][]): Table | undefined {
  if (grid.length > MAX_ROWS + HEADER_WITHIN_LINES) throw new ImportRefused({ code: 'tooManyRows', file });
  const known = (cells: string[]) => (isHeader(cells) ? columnsOf(cells).filter(Boolean).length : 0);
  const top = grid.slice(0, HEADER_WITHIN_LINES).map(known);
  const headerIndex = top.indexOf(Math.max(1, ...top));
  const headings = grid[headerIndex];
  if (!headings) return undefined;
  const columns = columnsOf(headings);
  if (columns.some((column, index) => column && columns.indexOf(column) !== index)) {
    throw new ImportRefused({ code: 'repeatedColumn', file, row: headerIndex + 1 });
  }
  const referenceAt = columns.indexOf('reference');
  const rows = grid.flatMap((untrimmed, index) => {
    // An apostrophe is how a sheet keeps text from being a formula.
    const cells = untrimmed.map((cell) => cell.trim().replace(/^'(?='*[=+@\t-])/, ''));
    if (
      index <= headerIndex ||
      cells.every((cell) => cell === '') ||
      cells[referenceAt] === headings[referenceAt]?.trim()
    )
      return [];
    const cell = (column: Column) => (columns.includes(column) ? (cells[columns.indexOf(column)] ?? '') : undefined);
    return { row: index + 1, hasExtraCells: cells.slice(headings.length).some(Boolean), cell };
  });
  if (rows.length > MAX_ROWS) throw new ImportRefused({ code: 'tooManyRows', file });
  return {
    file,
    headings: headings.map((text, index) => ({ text, column: columns[index] })),
    has: (column) => columns.includes(column),
    rows,
  };
}

/** The header row decides the delimiter: scripture is too full of commas and semicolons to guess from. */
function delimiterOf(text: string): { delimiter: string; columns: (Column | undefined)[] } | undefined {
  const readings = text.split('\n', HEADER_WITHIN_LINES).flatMap((line) =>
    DELIMITERS.map((delimiter) => ({
      // With one column, a comma belongs to the reference.
      delimiter: line.includes(delimiter) ? delimiter : '\t',
      columns: columnsOf(line.slice(0, LONGEST_HEADER).split(delimiter)).filter(Boolean),
    })),
  );
  return readings
    .filter(({ columns }) => columns.includes('reference'))
    .sort((a, b) => b.columns.length - a.columns.length)[0];
}

/** Someone who types `a, "b, c"` means a quoted cell, which a space before the quote would hide. */
const withoutSpaceBeforeQuotes = (text: string, delimiter: string) =>
  text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1$2');

/** A spreadsheet saves every row that was ever formatted, which can be a million. */
function withoutEmptyEnd(text: string, delimiter: string): string {
  let end = text.length;
  while (text[end - 1] === '\n' || text[end - 1] === delimiter) end--;
  return `${text.slice(0, end)}\n`;
}

export function readTable(file: string, whole: string): Table | undefined {
  const { delimiter, columns = [] } = delimiterOf(whole) ?? {};
  if (!delimiter) return undefined;
  const text = withoutEmptyEnd(whole, delimiter);
  const options = { delimiter, newline: '\n' as const, preview: MAX_ROWS + HEADER_WITHIN_LINES + 1 };
  const { data, errors } = Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, delimiter), options);
  const broken = errors.find(({ type }) => type === 'Quotes');
  // unfoldingWord's own files quote nothing, though a spreadsheet that saves one does.
  const isUnquoted =
    columns.includes('occurrence') &&
    delimiter === '\t' &&
    (broken ?? data.some((cells) => cells.some((cell) => /\n.*\t/.test(cell))));
  if (isUnquoted) return tableOf(file, Papa.parse<string[]>(text, { ...options, fastMode: true }).data);
  if (broken) throw new ImportRefused({ code: 'brokenQuote', file, row: (broken.row ?? 0) + 1 });
  return tableOf(file, data);
}
