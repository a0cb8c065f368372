import { execFileSync } from 'node:child_process';
import { durationMsOf, packLevel, READING_MS, soundFromAdts, writeM4a, type Meter } from '@obt/audio';

export const SAMPLE_RATE = 48_000;
const WINDOW = (SAMPLE_RATE * READING_MS) / 1000;

/** Runs ffmpeg on a file's bytes, giving mono at the app's rate. Any complaint of ffmpeg's is an error. */
export function convert(input: Uint8Array, ...output: string[]): Buffer {
  const args = ['-v', 'error', '-xerror', '-i', '-', '-ac', '1', '-ar', String(SAMPLE_RATE), ...output, '-'];
  return execFileSync('ffmpeg', args, { input, maxBuffer: Infinity });
}

export const decode = (file: Uint8Array) => new Float32Array(new Uint8Array(convert(file, '-f', 'f32le')).buffer);

/** What a phone's meter would read, every 50 ms. */
export function meterReadings(samples: Float32Array, meter: Meter): number[] {
  return Array.from({ length: Math.floor(samples.length / WINDOW) }, (_, index) => {
    const window = samples.subarray(index * WINDOW, (index + 1) * WINDOW);
    return meter === 'peak'
      ? 20 * Math.log10(window.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0))
      : 10 * Math.log10(window.reduce((sum, sample) => sum + sample * sample, 0) / WINDOW);
  });
}

/** A program that writes a .wav file to a pipe can't go back to fill in its sizes. */
export function withSizes(wav: Buffer): Buffer {
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - 44, 40);
  return wav;
}

/** A synthetic voice, as a .wav file. */
export const speak = (text: string, voice = 'en') =>
  withSizes(
    execFileSync('espeak-ng', ['-v', voice, '-s', '150', '-a', '60', '--stdout', text], { maxBuffer: Infinity }),
  );

export const toAdts = (file: Uint8Array) => convert(file, '-c:a', 'aac', '-b:a', '48k', '-f', 'adts');

/** Any audio file as the app would have recorded it. */
export function toTake(file: Uint8Array) {
  const sound = soundFromAdts(toAdts(file), Uint8Array.from(meterReadings(decode(file), 'peak'), packLevel));
  if (!sound) throw new Error('ffmpeg made no audio');
  return { bytes: writeM4a(sound), format: 'm4a' as const, durationMs: durationMsOf(sound) };
}
