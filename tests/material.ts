/** Small files in the formats that teams bring. The scripture is the public-domain World English Bible's; the helps are model-written. */

export const USFM = String.raw`\id MRK World English Bible, public domain
\h Mark
\mt1 The Good News According to Mark
\ip An introduction, which is not scripture.
\c 1
\s1 John prepares the way
\r (\ref Matthew 3:1|MAT 3:1\ref*)
\p \v 1 The beginning of the Good News of Jesus Christ,\f + \fr 1:1 \ft A note with \+nd nested\+nd* words and \ref Acts 1:5|ACT 1:5\ref*.\f* the Son of God.
\v 2 As it is written in the \w prophets|strong="G4396"\w*,
\q1 “Behold, I send my messenger before your face,
\q2 \v 3 the voice of one crying in the wilderness.”
\p \v 4 John came baptizing in the wilderness.
\s1 Jesus is baptized
\p \v 9 In those days, Jesus was baptized by John in the Jordan.
\v 10-11 He saw the heavens parting, and a voice came: \wj “You are my beloved Son.”\wj*
\c 2
\p \v 1 He entered again into Capernaum.
\s1 A man is healed
\p \v 2 Many were gathered together.
`;

const tsv = (...rows) => rows.map((row) => row.join('\t')).join('\n');

export const NOTES = tsv(
  ['Reference', 'ID', 'Tags', 'SupportReference', 'Quote', 'Occurrence', 'Note'],
  ['front:intro', 'a1', '', '', '', '0', String.raw`# About Mark\n\n* It is a short book.\n* It moves fast.`],
  [
    '1:1',
    'a2',
    '',
    'rc://*/ta/man/x',
    'Υἱοῦ Θεοῦ',
    '1',
    '**Son of God** is a title. (See: [[rc://*/ta/man/translate/x]])',
  ],
  [
    '1:3',
    'a3',
    '',
    '',
    'φωνὴ',
    '1',
    '"Voice" stands for a person. See [verse 4](../01/04.md). <img src=x onerror=alert(1)>',
  ],
  ['1:9', 'a4', '', '', 'Ἰορδάνην', '1', 'The Jordan is a river.'],
);

export const QUESTIONS = tsv(
  ['Reference', 'ID', 'Tags', 'Quote', 'Occurrence', 'Question', 'Response'],
  ['1:2-3', 'b1', '', '', '', 'Who would be sent?', 'A messenger.'],
  ['1:4', 'b2', '', '', '', 'Where did John baptize?', 'In the wilderness.'],
  ['1:9', 'b3', '', '', '', 'Who baptized Jesus?', 'John.'],
);

export const article = (title, definition) =>
  `# ${title}\n\n## Definition:\n\n${definition}\n\n(See also: [repent](../kt/repent.md))\n\n## Bible References:\n\n* [Acts 2:38](rc://en/tn/help/act/02/38)\n\n## Word Data:\n\n* Strong’s: G0000\n`;

export const BAPTIZE =
  'To wash someone with water, as a sign that they have turned to God. It was often done in a river, with others watching. Choose a word that does not say how the water is put on the person, since churches differ.';

export const ARTICLES = {
  'baptize.md': article('baptize, baptized, baptizing', BAPTIZE),
  'prophet.md': article('prophet', 'Someone who speaks for God.'),
  'johnthebaptist.md': article('John (the Baptist)', 'He baptized Jesus.'),
  'johntheapostle.md': article('John (the apostle)', 'He followed Jesus.'),
};

export const MARK = { 'MRK.usfm': USFM, 'tn_MRK.tsv': NOTES, 'tq_MRK.tsv': QUESTIONS, ...ARTICLES };
