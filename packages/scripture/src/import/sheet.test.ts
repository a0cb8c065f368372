import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { questionOf } from '../cells';
import { plan, refusalOf } from './import.fixture';
import { TEMPLATE, writeSheet } from './index';

const readSheet = (text) => plan({ 'passages.csv': text });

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
])('a sheet reads the same %s', async (_, text) => {
  expect((await readSheet(text)).passages).toMatchObject([PASSAGE]);
});

test('a space before a quotation inside a cell stays, and a lone reference column keeps its commas', async () => {
  expect((await readSheet('reference,guide\nMark 1,"He said, ""Go"",\n ""now"""')).passages[0].guide).toBe(
    'He said, "Go",\n "now"',
  );
  expect((await readSheet('reference\nMc 1,1-8')).passages).toMatchObject([{ reference: 'Mc 1,1-8' }]);
});

test('a doubtful row is named by its number, and the rest are read', async () => {
  const sheet = await readSheet(
    'reference,guide\n,x\n01:10:00,x\n1-Mar,x\nMark 1,x\nMRK 1,x\nMark 2,one, two\nMark 3:9-2,x',
  );
  expect(sheet.codes.sort()).toEqual([
    '2 noReference',
    '3 dateOrTime',
    '4 dateOrTime',
    '6 repeated',
    '7 extraCells',
    '8 impossibleRange',
  ]);
  expect(sheet.planned.map(({ row }) => row)).toEqual([5, 8]);
});

test.each([
  ['noHeader', 'Jonah 1,Text'],
  ['noHeader', ''],
  ['noHeader', 'a,'.repeat(5_000_000)],
  ['noPassages', 'reference,guide\n'],
  ['notUtf8', 'r\0e\0f\0'],
  ['notUtf8', Buffer.from('reference\nGenèse 1', 'latin1')],
  ['oldWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['brokenArchive', Buffer.from('504b030400', 'hex')],
  ['repeatedColumn', 'reference,text,source\nMark 1,a,b'],
  ['brokenQuote', 'reference,guide\nMark 1,"open\nMark 2,x'],
  ['tooManyRows', `reference\n${'x\n'.repeat(50_100)}`],
  ['tooLarge', zipSync({ 'a.csv': new Uint8Array(51_000_000) }, { level: 1 })],
])('a sheet is refused with %s', async (code, content) => {
  expect(await refusalOf({ 'passages.csv': content })).toBe(code);
});

const WORKBOOK = { 'plan.xlsx': zipSync({ '[Content_Types].xml': strToU8('') }) };

test("Audio Project Manager's layout gives its passages their section's title, and a cell that became a time is named", async () => {
  const data = [
    ['Set #', "Title in Translator's Notes", 'Passage', 'Book', 'Breaks', 'Description'],
    [null, null, null, null, null, null],
    [1, 'First', null, 'Luk', 'Section 1:1–7', null],
    [null, null, 1, 'Luk', '1:1-4', 'Slowly'],
    [null, null, 2, 'Luk', new Date('1899-12-30T01:05:00Z'), null],
    [2, 'Second', null, 'Luk', 'Section 1:57–2:7', null],
    [null, null, 1, 'Luk', '1:57-2:7', null],
  ];
  const { passages, problems } = await plan(WORKBOOK, [], { readWorkbook: async () => [{ sheet: 'Plan', data }] });
  expect(passages).toMatchObject([
    { reference: 'Luk 1:1-4', title: 'First', guide: 'Slowly' },
    { reference: 'Luk 1:57-2:7', title: 'Second' },
  ]);
  expect(problems).toEqual([{ code: 'dateOrTime', file: 'plan.xlsx', row: 5, value: '01:05:00' }]);
  expect(await refusalOf(WORKBOOK)).toBe('noWorkbooks');
});

test('a worksheet that is not used is named', async () => {
  const sheets = [
    { sheet: 'Mark', data: [['Reference'], ['Mark 1']] },
    { sheet: 'Luke', data: [['Luke 1']] },
    { sheet: 'Empty', data: [] },
  ];
  expect((await plan(WORKBOOK, [], { readWorkbook: async () => sheets })).problems).toEqual([
    { code: 'ignoredFile', file: 'plan.xlsx (Luke)' },
  ]);
});

test('book, chapter and verses may be columns of their own', async () => {
  const { passages } = await readSheet('Book,Chapter,Verses\nMark,1,1-8\nMark,2,');
  expect(passages.map(({ reference }) => reference)).toEqual(['Mark 1:1-8', 'Mark 2']);
});

test('any passages come back the same from their export, in which no cell is a formula', async () => {
  const unit = fc.constantFrom(...'a é=+-@\'",;|\\\n\t[1:]'.split(''));
  const text = fc.string({ unit }).map((inner) => inner.trim());
  const word = text.map((inner) => `${inner}x`);
  const passage = fc.record({
    title: text,
    sourceText: text,
    guide: text,
    terms: fc.array(fc.record({ term: word, gloss: text, headword: word }, { requiredKeys: ['term', 'gloss'] }), {
      maxLength: 3,
    }),
    questions: fc.array(
      fc.tuple(word, text, fc.constantFrom('1:2', undefined)).map((parts) => questionOf(...parts)),
      { maxLength: 1 },
    ),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(passage, { minLength: 1, maxLength: 3 }), async (made) => {
      const passages = made.map((each, index) => ({ reference: `Mark ${index + 1}`, ...each }));
      expect((await readSheet(writeSheet(passages))).passages).toEqual(passages);
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(
    writeSheet([{ reference: '=1+1', title: '', sourceText: '', guide: '@x', terms: [], questions: [] }]),
  ).toContain(`"'=1+1",,,,"'@x"`);
});

test('the template imports without a warning', async () => {
  expect(await readSheet(TEMPLATE)).toMatchObject({ problems: [], passages: [{ reference: 'Jonah 1:1-2' }] });
});

test("a reference that can't be read is named and kept as typed, and a story's name is no fault", async () => {
  const { codes, passages } = await readSheet(
    'reference\nMrak 1:1-8\nMark 1:1 to 8\nMark 1:08-janv\nMark #N/A:1-8\nStory 3\nMark',
  );
  expect(codes).toEqual(['2 unreadReference', '3 unreadReference', '4 unreadReference', '5 unreadReference']);
  expect(passages).toHaveLength(6);
});

test('verses under an empty chapter or book, as merged cells leave them, are not taken for something else', async () => {
  const { codes, passages } = await readSheet('Book,Chapter,Verses\nMark,1,1-8\nMark,,9-11\n,1,12-13\nJude,,3-4');
  expect(passages.map(({ reference }) => reference)).toEqual(['Mark 1:1-8', 'Jude 3-4', '1:12-13']);
  expect(codes).toEqual(['3 badVerse', '4 unreadReference']);
});

test.each([
  ['Book,Reference\nयोना,योना 1:1', 'योना 1:1'],
  ['Chapter,Passage\n1,Mark 1:1-8', 'Mark 1:1-8'],
  ['Set #,Passage,Book,Breaks\n1,,Luk,1:1-4', 'Luk 1:1-4'],
])('the columns %j give %s', async (text, reference) => {
  expect(await readSheet(text)).toMatchObject({ passages: [{ reference }], problems: [] });
});

test("an extra column gives way to the template's own of the same meaning", async () => {
  expect(await readSheet('Verses,Reference,Source,Source text,Passage\n8,Mark 1:1-8,WEB,Text,1')).toMatchObject({
    passages: [{ reference: 'Mark 1:1-8', sourceText: 'Text' }],
    problems: [{ code: 'ignoredColumns', value: 'Verses, Source, Passage' }],
  });
});

test('the limit on rows is exact, and empty ones at the end do not count', async () => {
  expect((await readSheet(CLEAN + ',,,\n'.repeat(100_000))).passages).toMatchObject([PASSAGE]);
  expect((await readSheet(`reference\n${'x\n'.repeat(50_000)}`)).passages).toHaveLength(1);
  expect(await refusalOf({ 'a.csv': `reference\n${'x\n'.repeat(50_001)}` })).toBe('tooManyRows');
});

test.each(['terms', 'questions'])('a cell of %s that runs to megabytes is named', async (column) => {
  expect((await readSheet(`reference,${column}\nMark 1,${'x'.repeat(20_000_000)}`)).codes).toEqual(['2 tooLong']);
});
