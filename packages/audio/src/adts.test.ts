import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FrameScanner, soundFromAdts } from './adts';
import { toneAdts } from './audio.fixture';
import { concatBytes } from './sound';

const STREAM = toneAdts(440, 1);
const FRAMES = new FrameScanner().push(STREAM);
const SEEDED = { seed: 7, numRuns: 200 };
const offset = fc.nat(STREAM.length);
const hex = (frames) => frames.map((frame) => Buffer.from(frame).toString('hex'));

function scanInPieces(bytes, cuts) {
  const scanner = new FrameScanner();
  const edges = [0, ...[...cuts].sort((a, b) => a - b), Infinity];
  return edges.slice(1).flatMap((end, index) => scanner.push(bytes.subarray(edges[index], end)));
}

test('a whole stream is all frames, in the format of its headers', () => {
  expect(concatBytes(FRAMES)).toEqual(STREAM);
  expect(soundFromAdts(toneAdts(440, 1, 44_100), new Uint8Array())).toMatchObject({ sampleRate: 44_100, channels: 1 });
});

test('a stream cut short anywhere, arriving in any pieces, gives exactly its whole frames', () => {
  fc.assert(
    fc.property(offset, fc.array(offset), (length, cuts) => {
      let end = 0;
      const whole = FRAMES.filter((frame) => (end += frame.length) <= length);
      expect(hex(scanInPieces(STREAM.subarray(0, length), cuts))).toEqual(hex(whole));
    }),
    SEEDED,
  );
});

test('damage costs only the frames around it', () => {
  fc.assert(
    fc.property(
      offset,
      fc.nat(200),
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      fc.array(offset),
      (at, removed, junk, cuts) => {
        const damaged = concatBytes([STREAM.subarray(0, at), junk, STREAM.subarray(at + removed)]);
        const found = hex(scanInPieces(damaged, cuts));
        expect(found).toEqual(hex(new FrameScanner().push(damaged)));
        expect(hex(FRAMES).filter((frame) => !found.includes(frame)).length).toBeLessThanOrEqual(8);
      },
    ),
    SEEDED,
  );
});

test('random bytes hold no sound', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 5_000, size: 'max' }),
      (bytes) => soundFromAdts(bytes, new Uint8Array()) === undefined,
    ),
    SEEDED,
  );
});

test("a header's checksum is no part of the frame's audio", () => {
  const withChecksums = FRAMES.map((frame) => {
    const longer = concatBytes([frame.subarray(0, 7), new Uint8Array(2), frame.subarray(7)]);
    longer[1] &= 0xfe;
    longer.set([longer.length >> 3, ((longer.length & 7) << 5) | (frame[5] & 0x1f)], 4);
    return longer;
  });
  expect(soundFromAdts(concatBytes(withChecksums), new Uint8Array())).toEqual(soundFromAdts(STREAM, new Uint8Array()));
});
