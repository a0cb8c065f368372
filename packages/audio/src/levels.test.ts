import { expect, test } from 'vitest';
import { readingsOf } from './audio.fixture';
import { barsOf, MeterClock, packLevel } from './levels';
import { checkSound } from './sound-check';

const levelsOf = (...spans) => Uint8Array.from(readingsOf(...spans), packLevel);

test.each([
  [
    undefined,
    [
      [500, -60],
      [2_000, -15, -40],
      [500, -60],
    ],
  ],
  ['silent', [[3_000, -160]]],
  ['silent', [[3_000, -50]]],
  [
    'quiet',
    [
      [500, -75],
      [2_000, -48, -70],
      [500, -75],
    ],
  ],
  [
    'distorted',
    [
      [500, -60],
      [2_000, 0, -20],
      [500, -60],
    ],
  ],
  [
    'cutOff',
    [
      [500, -60],
      [1_900, -15, -40],
    ],
  ],
])('the sound check finds %s', (fault, spans) => {
  expect(checkSound(levelsOf(...spans), 'peak')).toBe(fault);
});

test("an average meter's lower readings are not taken for a quiet voice", () => {
  const levels = levelsOf([500, -75], [2_000, -42, -70], [500, -75]);
  expect([checkSound(levels, 'peak'), checkSound(levels, 'average')]).toEqual(['quiet', undefined]);
});

test('a quiet voice fills the waveform, and silence does not', () => {
  expect(barsOf(levelsOf([1_000, -90], [1_000, -35]), 2)).toEqual([0, 1]);
  expect(barsOf(levelsOf([2_000, -90]), 2)).toEqual([0, 0]);
});

test('readings keep to the audio through an hour on a clock that runs fast and a file that is flushed late', () => {
  const clock = new MeterClock();
  let readings = 0;
  for (let audioMs = 0; audioMs <= 3_600_000; audioMs += 50) {
    const clockMs = 200 + 1.001 * audioMs;
    if (audioMs % 2_000 === 0) clock.sawAudio(clockMs, audioMs - (audioMs % 3) * 400);
    if (audioMs % 60_000 < 58_000) readings += clock.readingsDue(clockMs);
  }
  expect(Math.abs(50 * readings - 3_600_000)).toBeLessThanOrEqual(100);
});
