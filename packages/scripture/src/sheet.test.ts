import { expect, test } from 'vitest';
import { readSheet } from './sheet';

const CLEAN = 'reference,source text,terms,guide\nJonah 1:1,"Arise, go; say ""no""","go=leave; say","One\nTwo"\n';
const PASSAGE = {
  reference: 'Jonah 1:1',
  sourceText: 'Arise, go; say "no"',
  terms: [
    { term: 'go', gloss: 'leave' },
    { term: 'say', gloss: '' },
  ],
  guide: 'One\nTwo',
};
const withDelimiter = (delimiter) => CLEAN.replace(/,(?! )/g, delimiter);

test.each([
  ['as it is', CLEAN],
  ['with a byte-order mark and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['with old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['with semicolons and a sep line', `sep=;\n${withDelimiter(';')}`],
  ['with tabs', withDelimiter('\t')],
  ['with spaces after its commas', withDelimiter(', ')],
  [
    'with spaces in its headings alone',
    CLEAN.replace('reference,source text,terms,guide', 'reference, source text, terms, guide'),
  ],
  ['under a title, with empty rows', `Our plan; draft\n,,,\n${CLEAN}\n,,,\n`],
  [
    'with other headings in another order',
    'Guide,Who,"Key Terms",Source_Text, REFERENCE \n"One\nTwo",x,go=leave;say,"Arise, go; say ""no""", Jonah 1:1',
  ],
])('a sheet reads the same %s', (_, text) => {
  expect(readSheet(text)).toMatchObject({ passages: [PASSAGE], skipped: [] });
});

test('a space before a quotation inside a cell stays', () => {
  expect(readSheet('reference,guide\nMark 1,"He said, ""Go"",\n ""now"""').passages[0].guide).toBe(
    'He said, "Go",\n "now"',
  );
});

test('a lone reference column keeps its commas', () => {
  expect(readSheet('reference\nMc 1,1-8').passages).toEqual([{ row: 2, reference: 'Mc 1,1-8' }]);
});

test('a doubtful row is named by its number, and the rest are read', () => {
  const sheet = readSheet('reference,guide\n,x\n01:10:00,x\n1-Mar,x\nMark 1,x\nMRK 1,x\nMark 2,one, two\nMark 3:9-2,x');
  expect(sheet.skipped.map(({ row, problem }) => `${row} ${problem}`)).toEqual([
    '2 noReference',
    '3 dateOrTime',
    '4 dateOrTime',
    '6 repeated',
    '7 extraCells',
  ]);
  expect(sheet.warnings).toMatchObject([{ row: 8, problem: 'impossibleRange' }]);
  expect(sheet.passages.map(({ row }) => row)).toEqual([5, 8]);
});

test.each([
  ['noHeader', 'Jonah 1,Text'],
  ['noHeader', ''],
  ['noPassages', 'reference,guide\n'],
  ['notUtf8', 'r\0e\0f\0'],
  ['repeatedColumn', 'reference,text,source\nMark 1,a,b'],
  ['brokenQuote', 'reference,guide\nMark 1,"open\nMark 2,x'],
  ['tooManyRows', `reference\n${'x\n'.repeat(50_100)}`],
])('a sheet is refused with %s', (refused, text) => {
  expect(readSheet(text).refused).toBe(refused);
});
