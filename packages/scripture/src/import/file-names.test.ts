import { expect, test } from 'vitest';
import { chapterNamedBy } from './index';

test.each([
  ['Mark 3.mp3', 'MRK 3'],
  ['41-MRK-003.mp3', 'MRK 3'],
  ['B02___03_Mark________ENGWEBN2DA.mp3', 'MRK 3'],
  ['en_ulb_mrk_c03.m4a', 'MRK 3'],
  ['1John_02.mp3', '1JN 2'],
  ['43 John 1.mp3', 'JHN 1'],
  ['Song of Songs 4.mp3', 'SNG 4'],
  ['Jude.mp3', 'JUD 1'],
  ['मरकुस ३.mp3', 'MRK 3'],
  ['Mark 17.mp3', undefined],
  ['Track 01.mp3', undefined],
])('the audio file %s is of %s', (name, expected) => {
  const named = chapterNamedBy(name);
  expect(named && `${named.book} ${named.chapter}`).toBe(expected);
});
