import { READING_MS } from './levels';

export const SAMPLES_PER_FRAME = 1024;

/** Indexed as AAC headers index them. */
export const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000];

export interface Format {
  sampleRate: number;
  channels: number;
}

/** AAC-LC frames, which can be cut and joined anywhere without encoding them again. */
export interface Sound extends Format {
  frameSizes: number[];
  /** The frames, without headers, end to end. */
  data: Uint8Array;
  /** A packed meter reading for every 50 ms. */
  levels: Uint8Array;
}

export const frameMs = ({ sampleRate }: Format) => (1000 * SAMPLES_PER_FRAME) / sampleRate;
export const durationMsOf = (sound: Sound) => sound.frameSizes.length * frameMs(sound);

export function concatBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

function sum(sizes: readonly number[], from: number, to: number): number {
  let total = 0;
  for (let index = from; index < to; index++) total += sizes[index] as number;
  return total;
}

/** Both ends go to the nearest frame, so that cuts which meet share no frame and miss none. */
export function cut(sound: Sound, fromMs: number, toMs: number): Sound {
  const frameAt = (ms: number) => Math.min(sound.frameSizes.length, Math.max(0, Math.round(ms / frameMs(sound))));
  const first = frameAt(fromMs);
  const last = Math.max(first, frameAt(toMs));
  const start = sum(sound.frameSizes, 0, first);
  const readingAt = (frame: number) => Math.round((frame * frameMs(sound)) / READING_MS);
  return {
    ...sound,
    frameSizes: sound.frameSizes.slice(first, last),
    data: sound.data.subarray(start, start + sum(sound.frameSizes, first, last)),
    levels: sound.levels.subarray(readingAt(first), readingAt(last)),
  };
}

export class FormatsDiffer extends Error {}

export function join(sounds: readonly [Sound, ...Sound[]]): Sound {
  const [{ sampleRate, channels }] = sounds;
  if (sounds.some((sound) => sound.sampleRate !== sampleRate || sound.channels !== channels)) throw new FormatsDiffer();
  // Each part's levels go where its audio starts, so that rounding never adds up.
  const levels = new Uint8Array(Math.ceil(sounds.reduce((ms, sound) => ms + durationMsOf(sound), 0) / READING_MS));
  let startMs = 0;
  for (const sound of sounds) {
    const start = Math.round(startMs / READING_MS);
    levels.set(sound.levels.subarray(0, levels.length - start), start);
    startMs += durationMsOf(sound);
  }
  const frameSizes = ([] as number[]).concat(...sounds.map((sound) => sound.frameSizes));
  return { sampleRate, channels, frameSizes, data: concatBytes(sounds.map(({ data }) => data)), levels };
}

/** One channel element with no bands, and the end of the frame; for two channels, a pair of them. */
const SILENT_FRAMES = { mono: [0x00, 0xc8, 0x00, 0x07], stereo: [0x20, 0x64, 0x00, 0x01, 0x90, 0x00, 0x0e] };

export function silence({ sampleRate, channels }: Format, durationMs: number): Sound {
  const frame = Uint8Array.from(SILENT_FRAMES[channels === 1 ? 'mono' : 'stereo']);
  const frames = Array<Uint8Array>(Math.round(durationMs / frameMs({ sampleRate, channels }))).fill(frame);
  const frameSizes = frames.map(({ length }) => length);
  return { sampleRate, channels, frameSizes, data: concatBytes(frames), levels: new Uint8Array() };
}
