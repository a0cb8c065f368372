import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTerms, highlightTerms, parseTerms, textDirection } from './index';

const marked = (text, ...terms) =>
  highlightTerms(
    text,
    terms.map((term) => ({ term })),
  )
    .map((segment) => (segment.termIndex === undefined ? segment.text : `[${segment.text}]`))
    .join('');

test('a gloss is optional, and may hold an equals sign', () => {
  expect(parseTerms(' ark = a box ; Nineveh;;\nshekel=1 = 11 g')).toEqual([
    { term: 'ark', gloss: 'a box' },
    { term: 'Nineveh', gloss: '' },
    { term: 'shekel', gloss: '1 = 11 g' },
  ]);
});

test('any terms survive being written and read again', () => {
  const text = fc.string({ unit: fc.constantFrom('a', ' ', ';', '=', '\\', '\n') }).map((inner) => `x${inner}x`);
  fc.assert(
    fc.property(
      fc.array(fc.record({ term: text, gloss: text })),
      (terms) => void expect(parseTerms(formatTerms(terms))).toEqual(terms),
    ),
    { seed: 7 },
  );
});

test.each([
  ['The Son of Man has a son, in person.', ['son', 'son of man'], 'The [Son of Man] has a [son], in person.'],
  ['Moi\u0308se et Moïse', ['Moïse'], '[Moi\u0308se] et [Moïse]'],
  ['péché, pêche', ['peche'], 'péché, pêche'],
  ['وَقَالَ ٱلرَّبُّ لِيُونَانَ', ['يونان'], 'وَقَالَ ٱلرَّبُّ لِ[يُونَانَ]'],
  ['योना और योनातान', ['योना'], '[योना] और योनातान'],
  ['耶和華的話臨到約拿', ['約拿'], '耶和華的話臨到[約拿]'],
  ['a (b) c.d', ['(b)', 'c*d'], 'a [(b)] c.d'],
])('terms are found in %s', (text, terms, expected) => {
  expect(marked(text, ...terms)).toBe(expected);
});

test('the segments are always the whole text', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'İ', '\u0301', ' ', 'َ', 'ي', '約', '😀', 'ß') });
  fc.assert(
    fc.property(text, fc.array(text), (whole, terms) => marked(whole, ...terms).replace(/[[\]]/g, '') === whole),
    { seed: 7 },
  );
});

test('a text takes the direction of its first letter', () => {
  expect(['1 وقال', '1 And', ''].map(textDirection)).toEqual(['rtl', 'ltr', 'ltr']);
});

test('Arabic matches with or without its vowel points and joined letters, and Hindi only whole words', () => {
  expect(marked('إِنْجِيلِ يَسُوعَ ٱبْنِ ٱللهِ', 'الله', 'يسوع', 'انجيل')).toBe('[إِنْجِيلِ] [يَسُوعَ] ٱبْنِ [ٱللهِ]');
  expect(marked('وَمَا لِلهِ لِلرَّبِّ', 'الله', 'الرب')).toBe('وَمَا [لِلهِ] [لِلرَّبِّ]');
  expect(marked('परमेश्वर के पुत्र, पुत्री', 'पुत्र', 'परमेश')).toBe('परमेश्वर के [पुत्र], पुत्री');
});

test.each([
  ['رب', 'الرب والرب لربي ربنا', 'اقترب أربعين يشرب تربة ربح'],
  ['دم', 'دمي دمها بالدم', 'عندما تقدم خادم بدموع'],
  ['أب', 'الأب أبوكم لأبيه أباهما', 'أجاب إبراهيم كتاب ابن ابني'],
  ['غفر', 'يغفر فتغفر تغفروا', 'مغفر'],
])(
  'the Arabic term %s takes the small words that are joined on, and is not found inside other words',
  (term, forms, others) => {
    expect(
      marked(forms, term)
        .split(' ')
        .filter((word) => !word.includes('[')),
    ).toEqual([]);
    expect(marked(others, term)).toBe(others);
  },
);
