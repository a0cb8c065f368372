import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packLevel, pausesIn, READING_MS, snapToPause, splitAtPauses } from './index';

/** Lengths in milliseconds of silence and of speech, in turn. */
const levelsOf = (lengthsMs, [roomDb, voiceDb] = [-60, -15]) =>
  Uint8Array.from(
    lengthsMs.flatMap((ms, index) => Array(ms / READING_MS).fill(packLevel(index % 2 ? voiceDb : roomDb))),
  );

test.each([
  ['a quiet room', [-70, -15]],
  ['a loud one', [-32, -18]],
  ['a soft voice', [-75, -48]],
])('pauses are found in %s, but not at the ends or inside words', (_, loudness) => {
  expect(pausesIn(levelsOf([1_000, 2_000, 100, 900, 700, 3_000, 1_000], loudness))).toEqual([
    { fromMs: 4_000, toMs: 4_700 },
  ]);
});

test('a take with no levels has no pauses', () => {
  expect(pausesIn(new Uint8Array())).toEqual([]);
});

test('a short take is cut between sentences only, and a long one at breaths too', () => {
  const cutsOf = (lengthsMs) => {
    const levels = levelsOf(lengthsMs);
    return splitAtPauses(pausesIn(levels), { fromMs: 0, toMs: levels.length * READING_MS }).map(({ toMs }) => toMs);
  };
  expect(cutsOf([0, 2_000, 300, 2_000, 800, 3_000])).toEqual([4_700, 8_100]);
  expect(cutsOf([0, 7_000, 300, 7_000])).toEqual([7_150, 14_300]);
});

test('parts meet end to end, each cut lies in a pause, and none is tiny', () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 80 }), { minLength: 2, maxLength: 60 });
  const property = fc.property(lengths, (readings) => {
    const levels = levelsOf(readings.map((count) => count * READING_MS));
    const pauses = pausesIn(levels);
    const parts = splitAtPauses(pauses, { fromMs: 0, toMs: levels.length * READING_MS });
    expect([...parts.map(({ fromMs }) => fromMs), levels.length * READING_MS]).toEqual([
      0,
      ...parts.map(({ toMs }) => toMs),
    ]);
    for (const { fromMs, toMs } of parts.slice(1)) {
      expect(pauses.some((pause) => pause.fromMs < fromMs && fromMs < pause.toMs)).toBe(true);
      expect(toMs - fromMs).toBeGreaterThanOrEqual(1_500);
    }
  });
  fc.assert(property, { seed: 11 });
});

test('a tap goes to the pause that it follows, and stays where there is none', () => {
  const pauses = [
    { fromMs: 4_000, toMs: 4_600 },
    { fromMs: 5_600, toMs: 5_900 },
  ];
  expect([3_900, 5_300, 6_500, 600, 12_000].map((ms) => snapToPause(pauses, ms))).toEqual([
    4_300, 4_300, 5_750, 0, 11_600,
  ]);
});
