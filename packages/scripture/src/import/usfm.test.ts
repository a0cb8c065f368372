import { expect, test } from 'vitest';
import { USFM } from '../../../../tests/material';
import { plan } from './import.fixture';

const usfm = (text) => plan({ 'a.usfm': text });
const textsOf = async (text) =>
  (await usfm(text)).passages.map(({ reference, sourceText }) => `${reference}: ${sourceText}`);

test('USFM becomes a passage for each section, with verse numbers and nothing but scripture', async () => {
  expect((await usfm(USFM)).passages).toMatchObject([
    {
      reference: 'Mark 1:1-4',
      title: 'John prepares the way',
      sourceText:
        '[1] The beginning of the Good News of Jesus Christ, the Son of God. [2] As it is written in the prophets,\n“Behold, I send my messenger before your face,\n[3] the voice of one crying in the wilderness.”\n[4] John came baptizing in the wilderness.',
    },
    {
      reference: 'Mark 1:9-2:1',
      sourceText:
        '[9] In those days, Jesus was baptized by John in the Jordan. [10-11] He saw the heavens parting, and a voice came: “You are my beloved Son.”\n[2:1] He entered again into Capernaum.',
    },
    { reference: 'Mark 2:2', title: 'A man is healed' },
  ]);
});

test('without headings it goes by chapter, and alignment and chunk marks leave no trace', async () => {
  const aligned = String.raw`\id JON
\h يونان
\ts\*
\c 1
\p
\v 1 \zaln-s |x-strong="H1" x-content="וַ"\*\w Now|x-occurrence="1"\w*\zaln-e\*,
\w go|x-occurrence="1"\w*.
\s5
\v 2 Two\x - \xo 1:2 \xt Gen 1:1\x* \add more\add*.
\c 2
\v 1 One.`;
  expect(await textsOf(aligned)).toEqual(['يونان 1:1-2: [1] Now, go. [2] Two more.', 'يونان 2:1: [1] One.']);
});

test("a heading in mid-verse leaves the verse whole, and a Psalm's title is kept", async () => {
  const text = String.raw`\id PSA \c 3 \s1 A \d Of David. \q1 \v 1 Start, \s1 B \q1 end. \qa BETH \q1 \v 2 Next. \d For strings.`;
  expect(await textsOf(text)).toEqual([
    'Psalms 3:1: Of David.\n[1] Start,\nend.',
    'Psalms 3:2: [2] Next.\nFor strings.',
  ]);
});

test('a footnote that is not closed and a verse that is repeated lose no scripture', async () => {
  const { passages, codes } = await usfm(String.raw`\id RUT \c 1 \v 1 One\f + \ft note \v 2 Two \v 2 again`);
  expect([passages[0].sourceText, codes]).toEqual(['[1] One [2] Two again', ['repeatedVerse']]);
});

test('with a sheet, USFM fills in the text that the sheet lacks, and makes no passages of its own', async () => {
  const { passages, codes } = await plan({
    'a.usfm': USFM,
    'a.csv': 'reference,text\n"Mc 1,3-4",\nMark 2,Mine\nMark 3:1,',
  });
  expect(passages.map(({ sourceText }) => sourceText)).toEqual([
    '[3] the voice of one crying in the wilderness.”\n[4] John came baptizing in the wilderness.',
    'Mine',
    '',
  ]);
  expect(codes).toEqual(['4 missingVerses']);
});

test("USFM keeps a project's own divisions, and adds only the verses that are in none", async () => {
  const { stored } = await plan({ 'a.csv': 'reference\nMk 1:2-9' });
  const { planned } = await plan({ 'a.usfm': USFM }, stored);
  expect(planned.map(({ change, content }) => `${change} ${content.reference}`)).toEqual([
    'added Mark 1:1',
    'changed Mk 1:2-9',
    'added Mark 1:10-2:1',
    'added Mark 2:2',
  ]);
});

test('a verse number that touches its text takes none of it', async () => {
  expect(
    await textsOf(
      String.raw`\id GEN \c 1 \v 1起初，神創造天地。 \v 2“The earth \v 3-4and \v 5a day \v 5b one \v 6. Then`,
    ),
  ).toEqual(['Genesis 1:1-6: [1] 起初，神創造天地。 [2] “The earth [3-4] and [5] day one [6] Then']);
});

test('a heading may begin with a marked word, or stand on the next line', async () => {
  for (const heading of [String.raw`\nd Lord\nd* of all`, '\nLord of all']) {
    const { passages } = await usfm(String.raw`\id MRK \c 1 \p \v 1 One \s1 ${heading} \p \v 2 Two`);
    expect(passages.map(({ title }) => title)).toEqual(['', 'Lord of all']);
  }
});

test('alignment from before milestones were closed leaves no trace', async () => {
  const text = String.raw`\id TIT \c 1 \v 1 \zaln-s | x-strong="G39720" x-content="Παῦλος"
\w Paul|x-occurrence="1"\w*\zaln-e\*`;
  expect(await textsOf(text)).toEqual(['Titus 1:1: [1] Paul']);
});

test('a book with headings in few of its chapters is also divided by chapter', async () => {
  const { passages } = await usfm(String.raw`\id PSA \c 1 \v 1 A \c 2 \v 1 B \c 3 \v 1 C \s1 BETH \q1 \v 2 D`);
  expect(passages.map(({ reference }) => reference)).toEqual(['Psalms 1:1', 'Psalms 2:1', 'Psalms 3:1', 'Psalms 3:2']);
});

test("a licence's address stays whole in the credits", async () => {
  const { credits } = await usfm('\\id MRK\n\\rem Licence: https://example.org/~by-sa\n\\c 1 \\v 1 One');
  expect(credits).toBe('Licence: https://example.org/~by-sa');
});
