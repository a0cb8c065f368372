import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readingsOf } from './audio.fixture';
import { VoiceDetector } from './detector';

const room = (durationMs, db = -60) => [durationMs, db];
const speech = (durationMs, db = -20) => [durationMs, db, db - 30];

function detect(spans, options = {}) {
  const detector = new VoiceDetector({ meter: 'peak', maxStretchMs: 600_000, ...options });
  return [...readingsOf(...spans).map((db) => detector.hear(db)), detector.finish()].filter(Boolean);
}
const faintness = (spans, options?) => detect(spans, options).map(({ faint }) => faint);

test.each([-60, -160])('speech, a 2 s pause at %i dB and speech are two takes, each with room around it', (db) => {
  const [first, second, ...others] = detect([
    room(2_000, db),
    speech(1_900),
    room(2_000, db),
    speech(1_900),
    room(3_000, db),
  ]);
  expect(others).toEqual([]);
  expect([first.startMs < 1_500, first.endMs > 4_400, second.startMs < 5_400, second.endMs > 8_300]).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('1.5 s of silence ends a take, and less does not', () => {
  expect(detect([room(1_000), speech(1_100), room(1_400), speech(1_100)])).toHaveLength(1);
  expect(detect([room(1_000), speech(1_100), room(1_550), speech(1_100)])).toHaveLength(2);
});

test('300 ms confirms speech, a shorter word is put away, and a click is nothing', () => {
  expect([300, 200, 50].map((durationMs) => faintness([room(1_000), [durationMs, -20], room(2_000)]))).toEqual([
    [false],
    [true],
    [],
  ]);
});

test('a quiet second speaker is put away, not dropped', () => {
  expect(faintness([room(1_000), speech(4_000), room(2_000), speech(3_000, -42), room(2_000), speech(2_000)])).toEqual([
    false,
    true,
    false,
  ]);
});

test('the threshold follows a quiet voice and a loud room, and a manual one stays put', () => {
  expect(faintness([room(1_000, -75), speech(2_000, -55)])).toEqual([false]);
  expect(faintness([room(20_000, -30), [2_000, -15, -30], room(5_000, -30)])).toEqual([false]);
  expect(faintness([room(1_000), speech(2_000, -30)], { thresholdDb: -25 })).toEqual([true]);
});

test('a stretch past the limit is split with nothing lost', () => {
  const stretches = detect([room(500), speech(25_000)], { maxStretchMs: 10_000 });
  expect(stretches.map(({ startMs, endMs }) => [startMs, endMs])).toEqual([
    [0, 10_000],
    [10_000, 20_000],
    [20_000, 25_500],
  ]);
});

test('stretches never overlap, nor reach back into audio that was declared unneeded', () => {
  const span = fc.tuple(
    fc.integer({ min: 1, max: 60 }).map((count) => 50 * count),
    fc.integer({ min: -100, max: 0 }),
  );
  fc.assert(
    fc.property(fc.array(span, { maxLength: 30, size: 'max' }), (spans) => {
      const detector = new VoiceDetector({ meter: 'peak', maxStretchMs: 5_000 });
      let earliestMs = 0;
      for (const db of readingsOf(...spans)) {
        const stretch = db === -1 ? detector.skip() : detector.hear(db);
        if (stretch) expect([stretch.startMs >= earliestMs, stretch.endMs > stretch.startMs]).toEqual([true, true]);
        earliestMs = Math.max(earliestMs, stretch?.endMs ?? 0, detector.neededFromMs);
      }
    }),
    { seed: 7 },
  );
});
