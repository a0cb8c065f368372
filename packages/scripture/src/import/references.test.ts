import { expect, test, vi } from 'vitest';
import { parseReference } from './references';

test.each([
  [
    'Mark 1:1-8',
    [
      'MRK 1:1–8',
      'Mc 1,1-8',
      'mk. 1.1 - 8',
      'Marcos 1:1-1:8',
      'Mark ١:١-٨',
      'Mark १:१-८',
      'मरकुस १:१-८',
      'مَرْقُس ١:١-٨',
      '馬可福音1章1-8節',
      'Marko 1:1-8',
      'Марка 1:1-8',
    ],
  ],
  ['Mark 1:1-8,10', ['Mc 1,1-8.10', 'Mk 1.1-8,10', 'Mark 1:1-8, 10.']],
  ['Luke 1:57-2:7', ['Lc 1,57-2,7', 'Lk 1.57-2.7', 'Luke 1:57-2:7;']],
  ['Psalms 23', ['Ps 23', 'Psalm 23', 'PSA23']],
  ['1 Samuel 3', ['1 Sam 3', '1SA 3', 'I Samuel 3']],
  ['Jude 1:3', ['Jude 3']],
  ['Story 3', [' story  3']],
])('%s is one passage however it is written', (reference, others) => {
  for (const other of others) expect(parseReference(other).key, other).toBe(parseReference(reference).key);
});

test('different passages have different keys, and sort in Bible order', () => {
  const references = [
    'Genesis',
    'Gen 1:1',
    'Gen 1:1-5',
    'Gen 1:10',
    'Gen 2',
    'Judges 5:1-11',
    'Judges 5:1-11a',
    'Judges 5:11b-18',
    'Jonah 1',
    'Luke 1:57-2:7',
    'Luke 2-3',
    'Luke 10:1,5',
    'John 1',
    '1 John 1',
    'Jude 3',
  ];
  const parsed = references.map(parseReference);
  expect(new Set(parsed.map(({ key }) => key)).size).toBe(references.length);
  expect([...parsed].sort((a, b) => a.place.order - b.place.order)).toEqual(parsed);
  expect(parsed.filter(({ impossible }) => impossible)).toEqual([]);
});

test('an impossible range is flagged, and what names no book has no place', () => {
  for (const reference of [
    'Mark 1:8-1',
    'Mark 17',
    'Mark 0:1',
    'Mark 1:1-999',
    'Mark 1:1-46',
    'Mark 1:1,50',
    'Mark 1;1-8',
    'Mark 1:5,1-3',
  ])
    expect(parseReference(reference).impossible, reference).toBe(true);
  for (const reference of [
    'Story 3',
    '1:1-8',
    'Jo 1',
    'constructor 1',
    'Part 1',
    'Lesson 2',
    'Day 1',
    'Unit 4',
    'Track 9',
  ])
    expect(parseReference(reference).place, reference).toBeNull();
});

test.each([
  ['Jc 1,2', 'JAS'],
  ['Ams 3:5', 'PRO'],
  ['1~Co 13', '1CO'],
  ['Es 1', undefined],
  ['So 1', undefined],
  ['إِشَعْيَاءَ ١', 'ISA'],
  ['رومية ٨', 'ROM'],
  ['١ يوحنا ٢', '1JN'],
  ['٢ كورنثوس ٥', '2CO'],
  ['الملوك الثاني ٥', '2KI'],
  ['تسالونيكي الأولى ٤', '1TH'],
])('%s is in the book %s', (reference, book) => {
  expect(parseReference(reference).place?.book).toBe(book);
});

test('a name is searched for among all languages once, however many rows have it', () => {
  parseReference('भजन संहिता 1');
  const exec = vi.spyOn(RegExp.prototype, 'exec');
  const { place } = parseReference('भजन संहिता 2');
  const searches = exec.mock.contexts.filter(({ source }) => source.length > 500).length;
  exec.mockRestore();
  expect([place.book, searches]).toEqual(['PSA', 0]);
});

test('a remark in brackets tells passages apart, and does not stretch their verses', () => {
  const [bare, remarked] = ['Mark 1:1-8', 'Mark 1:1-8 (part 2)'].map(parseReference);
  expect(remarked).toEqual({ ...bare, key: `${bare.key} (part 2)` });
});
