import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { article, ARTICLES, BAPTIZE, MARK, NOTES, QUESTIONS, USFM } from '../../../../tests/material';
import { plan, refusalOf } from './import.fixture';
import { mergePassages, splitPassage, splitPoints } from './index';

const termsOf = ({ terms }) => terms.map(({ term }) => term);

test('notes become the guide, questions the check questions, and articles the terms that the text has', async () => {
  const {
    passages: [first, second],
    credits,
    calls,
    problems,
  } = await plan(MARK);
  expect(problems).toEqual([]);
  expect(first.guide).toBe(
    '### 1:1\n\n**Son of God** is a title.\n\n### 1:3\n\n"Voice" stands for a person. See verse 4. <img src=x onerror=alert(1)>\n\n# About Mark\n\n* It is a short book.\n* It moves fast.',
  );
  expect(first.questions).toMatchObject([
    { text: 'Who would be sent?', expected: 'A messenger.', verse: '1:3' },
    { verse: '1:4' },
  ]);
  expect(first.terms).toEqual([
    { term: 'prophets', headword: 'prophet', gloss: 'Someone who speaks for God.' },
    {
      term: 'John',
      headword: 'John',
      gloss: '## John (the Baptist)\n\nHe baptized Jesus.\n\n## John (the apostle)\n\nHe followed Jesus.',
    },
    { term: 'baptizing', headword: 'baptize', gloss: BAPTIZE },
  ]);
  expect(termsOf(second)).toEqual(['baptized', 'John']);
  expect(credits).toMatch(/unfoldingword.org\/utn[^]*utq[^]*utw[^]*World English Bible, public domain/);
  expect(JSON.stringify(calls).split(BAPTIZE)).toHaveLength(2);
});

test('the same files give the same passages one after another, or zipped, and again change nothing', async () => {
  const together = await plan(MARK);
  let stored = [];
  for (const files of [{ 'MRK.usfm': USFM }, ARTICLES, { 'tq_MRK.tsv': QUESTIONS }, { 'notes.tsv': NOTES }]) {
    const changed = (await plan(files, stored)).stored;
    stored = [...changed, ...stored.filter(({ id }) => !changed.some((each) => each.id === id))].sort(
      (a, b) => a.order - b.order,
    );
  }
  expect(stored).toEqual(together.stored);
  expect((await plan(MARK, stored)).planned.filter(({ change }) => change !== 'unchanged')).toEqual([]);
  const zipped = zipSync(
    Object.fromEntries(
      Object.entries({ ...MARK, 'logo.png': '' }).map(([name, text]) => [`all/${name}`, strToU8(text)]),
    ),
  );
  expect((await plan({ 'all.zip': zipped })).passages.map(({ terms, ...rest }) => rest)).toEqual(
    together.passages.map(({ terms, ...rest }) => rest),
  );
});

test('the older notes, with nine columns, name their book and quote the text', async () => {
  const notes =
    'Book\tChapter\tVerse\tID\tSupportReference\tOrigQuote\tOccurrence\tGLQuote\tOccurrenceNote\nRUT\t1\t2\tx\t\tאִישׁ\t1\ta man\tOne.<br><br>Two.';
  expect((await plan({ 'notes.tsv': notes })).passages).toMatchObject([
    { reference: 'Ruth 1', guide: '### 1:2\n\n**a man**: One.\n\nTwo.' },
  ]);
});

const referencesIn = async (files) => (await plan(files)).passages.map(({ reference }) => reference);

test('notes go to the book that each row names, or else to the whole of the name in the file name', async () => {
  const notes = 'Book\tChapter\tVerse\tOccurrence\tOccurrenceNote\nRUT\t1\t2\t1\tOne.\nJON\t2\t1\t1\tTwo.';
  expect(await referencesIn({ 'notes.tsv': notes })).toEqual(['Ruth 1', 'Jonah 2']);
  expect(await referencesIn({ 'Mark/notes 1 John.tsv': NOTES })).toEqual(['1 John 1']);
  expect(await referencesIn({ 'en_tn_09-1SA (2).tsv': NOTES })).toEqual(['1 Samuel 1']);
});

test("of a whole Bible's helps, those for books with no passages make none, and a second copy adds nothing", async () => {
  const { passages, problems } = await plan({ ...MARK, 'tn_RUT.tsv': NOTES, 'copy/tn_MRK.tsv': NOTES });
  expect(passages).toEqual((await plan(MARK)).passages);
  expect(problems).toEqual([{ code: 'unplaced', file: 'tn_RUT.tsv', value: '4' }]);
});

test('a question that someone typed stays when questions are imported', async () => {
  const { stored } = await plan({ 'a.csv': 'reference,questions\nMark 1:4,"Mine?\n[1:4] Of an older edition?"' });
  const [{ questions }] = (await plan({ 'tq_MRK.tsv': QUESTIONS }, stored)).passages;
  expect(questions.map(({ text }) => text)).toEqual(['Mine?', 'Where did John baptize?']);
});

test('a large file that is not used stops nothing, and only a licence is taken for one', async () => {
  const film = new Uint8Array(51_000_000);
  const files = { 'licensed passages.csv': strToU8('reference\nMark 1'), LICENSE: strToU8('Free.'), 'film.mp4': film };
  for (const given of [files, { 'all.zip': zipSync(files, { level: 1 }) }])
    expect(await plan(given)).toMatchObject({ passages: [{}], codes: ['ignoredFile'], credits: 'Free.' });
});

test('word links choose among articles', async () => {
  const links =
    'Reference\tID\tTags\tOrigWords\tOccurrence\tTWLink\n1:4\tx\t\tx\t1\trc://*/tw/dict/bible/names/johnthebaptist';
  expect((await plan({ ...MARK, 'twl_MRK.tsv': links })).passages[0].terms).toEqual([
    { term: 'John', headword: 'John', gloss: 'He baptized Jesus.' },
  ]);
});

test("FIA's terms take the sense that is tied to the passage, as Markdown and as JSON, and leave out the audio entries", async () => {
  const entry = (id, body, place) =>
    `## wilderness/desert (id: ${id})\n\n${body}\n\n* **Associated Passages:** ${place}\n* **Associated Articles:** x\n\n`;
  const markdown = `# Key Terms\n\n**Test Terms** © 2023 Test\\-Makers\n\n${entry(1, 'A pasture.', 'PSA 23:1–PSA 23:6')}${entry(2, 'A **dry** place.', 'MRK 1:1–MRK 1:13')}${entry(3, '### Audio Content\n\n[mp3 file](https://example.org/a.mp3)', 'MRK 1:1–MRK 1:13')}`;
  const json = JSON.stringify([
    { title: 'wilderness', media_type: 'Text', content: '<p>A <strong>dry</strong> <span>place</span>.</p>' },
  ]);
  for (const terms of [{ 'terms.md': markdown }, { 'terms.json': json }]) {
    expect((await plan({ 'a.usfm': USFM, ...terms })).passages[0].terms).toEqual([
      { term: 'wilderness', headword: 'wilderness', gloss: 'A **dry** place.' },
    ]);
  }
  expect((await plan({ 'a.usfm': USFM, 'terms.md': markdown })).credits).toContain('Test Terms © 2023 Test-Makers');
});

test('an Open Bible Story becomes a passage without its pictures', async () => {
  const story = '# 3. The Flood\n\n![OBS Image](https://example.org/1.jpg)\n\nIt rained.\n\n_From Genesis 6-8_\n';
  expect((await plan({ '03.md': story })).passages).toMatchObject([
    { reference: 'Story 3', title: 'The Flood', sourceText: 'It rained.\n\nFrom Genesis 6-8' },
  ]);
});

test('a name needs its capital, and a term that someone typed is not replaced', async () => {
  const articles = { 'job.md': article('Job', 'A man.'), 'fish.md': article('fish', 'An animal.') };
  const { passages } = await plan({
    'a.csv': 'reference,text,terms\nStory 1,A job to fish.,fish=Mine\nStory 2,Job spoke.,',
    ...articles,
  });
  expect(passages.map(({ terms }) => terms.map(({ gloss }) => gloss))).toEqual([['Mine'], ['A man.']]);
});

test.each([
  ['noBookId', { 'a.usfm': String.raw`\c 1 \v 1 One` }],
  ['repeatedBook', { 'a.usfm': USFM, 'b.usfm': USFM }],
  ['noBook', { 'notes.tsv': NOTES }],
  ['emptyHelp', { 'tn_MRK.tsv': 'Reference\tOccurrence\n1:1\t1' }],
  ['emptyHelp', { 'tn_MRK.tsv': 'Reference\tOccurrence\tNote\n1:1\t1\t' }],
  ['needsPassages', ARTICLES],
  ['nothingToRead', { 'a.png': '', 'README.md': '# Hello' }],
])('an import is refused with %s', async (code, files) => {
  expect(await refusalOf(files)).toBe(code);
});

/** The passages after these calls, as far as the calls tell. */
const partsIn = (calls) => calls.filter(({ command }) => command === 'importPassage').map(({ args }) => args);

test('a split shares out text, notes, terms and questions, and merging gives the first passage again', async () => {
  const { stored } = await plan(MARK);
  const [whole] = stored;
  expect(splitPoints(whole).map(({ from }) => from)).toEqual([1_002, 1_003, 1_004]);
  const calls = splitPassage('test-project', stored, whole, 1_004);
  expect(calls[0]).toEqual({ command: 'replacePassage', args: { passageId: whole.id } });
  const [first, second] = partsIn(calls);
  expect(first).toMatchObject({ reference: 'Mark 1:1-3', guide: whole.guide, questions: [{ verse: '1:3' }] });
  expect(second).toMatchObject({
    reference: 'Mark 1:4',
    sourceText: '[4] John came baptizing in the wilderness.',
    questions: [{ verse: '1:4' }],
  });
  expect([termsOf(first), termsOf(second), second.guide]).toEqual([['prophets'], ['John', 'baptizing'], undefined]);

  const parts = [first, second].map((args) => ({ guide: '', ...args, id: args.passageId, order: args.place.order }));
  const [merged] = partsIn(mergePassages('test-project', parts, ...parts));
  expect(merged).toMatchObject({
    passageId: whole.id,
    reference: whole.reference,
    guide: whole.guide,
    questions: whole.questions,
  });
  expect(merged.sourceText.replace(/\s/g, ' ')).toBe(whole.sourceText.replace(/\s/g, ' '));
  expect(mergePassages('test-project', stored, stored[0], stored[2])).toBeUndefined();
});
