import { execFileSync } from 'node:child_process';
import { soundFromAdts } from './adts';

export const ffmpeg = (args, input) =>
  execFileSync('ffmpeg', ['-v', 'error', '-xerror', ...args, '-'], { input, maxBuffer: Infinity });

export const toneAdts = (hertz, seconds, sampleRate = 48_000) =>
  new Uint8Array(
    ffmpeg([
      '-f',
      'lavfi',
      '-i',
      `sine=${hertz}:r=${sampleRate}:d=${seconds}`,
      '-c:a',
      'aac',
      '-b:a',
      '48k',
      '-f',
      'adts',
    ]),
  );

export const tone = (hertz, seconds, sampleRate?) =>
  soundFromAdts(toneAdts(hertz, seconds, sampleRate), new Uint8Array(20 * seconds).fill(hertz / 10));

/** Readings from `[durationMs, levelDb]` pairs. Speech dips between syllables, as real speech does. */
export const readingsOf = (...spans) =>
  spans.flatMap(([durationMs, db, dipDb = db]) =>
    Array.from({ length: durationMs / 50 }, (_, at) => (at % 8 < 6 ? db : dipDb)),
  );
