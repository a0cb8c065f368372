import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ffmpeg, tone } from './audio.fixture';
import { readLevels, readM4a, writeM4a } from './m4a';
import { cut, durationMsOf, FormatsDiffer, join } from './sound';

const LOW = tone(400, 2);
const HIGH = tone(1_200, 2);

// Reading from a pipe also proves that the index comes before the audio.
const decode = (sound) => new Int16Array(new Uint8Array(ffmpeg(['-i', '-', '-f', 's16le'], writeM4a(sound))).buffer);

function hertzAt(samples, atMs) {
  const window = samples.subarray(48 * atMs, 48 * (atMs + 100));
  return 100 * Math.round(window.filter((sample, at) => sample >= 0 && window[at - 1] < 0).length / 10);
}

test('a take reads back as it was written, with its levels', () => {
  expect(readM4a(writeM4a(LOW))).toEqual(LOW);
  expect(readLevels(writeM4a(HIGH))).toEqual(HIGH.levels);
});

test('a take that is cut short is not whole', () => {
  const file = writeM4a(LOW);
  fc.assert(
    fc.property(fc.nat(file.length - 1), (length) => readM4a(file.subarray(0, length)) === undefined),
    { seed: 7 },
  );
});

test('replacing a part puts the right sound, and its levels, in the right place', () => {
  const mended = join([cut(LOW, 0, 500), cut(HIGH, 700, 1_700), cut(LOW, 1_500, 2_000)]);
  const samples = decode(mended);
  expect([200, 600, 1_300, 1_700].map((atMs) => hertzAt(samples, atMs))).toEqual([400, 1_200, 1_200, 400]);
  expect([4, 12, 26, 34].map((reading) => mended.levels[reading])).toEqual([40, 120, 120, 40]);
});

test('ffmpeg decodes any cuts and joins, to the last sample', () => {
  const part = fc.tuple(fc.constantFrom(LOW, HIGH), fc.nat(1_900), fc.integer({ min: 30, max: 2_000 }));
  fc.assert(
    fc.property(fc.array(part, { minLength: 1, maxLength: 6 }), (parts) => {
      const sound = join(parts.map(([source, fromMs, lengthMs]) => cut(source, fromMs, fromMs + lengthMs)));
      expect(decode(sound).length).toBe(Math.round(48 * durationMsOf(sound)));
    }),
    { seed: 7, numRuns: 15 },
  );
});

test('cuts that meet lose nothing', () => {
  fc.assert(
    fc.property(fc.nat(2_100), (atMs) => {
      expect(Buffer.compare(join([cut(LOW, 0, atMs), cut(LOW, atMs, Infinity)]).data, LOW.data)).toBe(0);
    }),
    { seed: 7 },
  );
});

test('sounds of different rates are not joined', () => {
  expect(() => join([LOW, tone(400, 1, 44_100)])).toThrow(FormatsDiffer);
});
