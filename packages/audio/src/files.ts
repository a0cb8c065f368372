import { m4aDurationMs } from './m4a';

/** In kbit/s, for Layer III. */
const MPEG1_RATES = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_RATES = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

function mp3FrameAt(file: Uint8Array, at: number): { bytes: number; ms: number } | undefined {
  const [sync, flags = 0, rates = 0] = file.subarray(at, at + 3);
  const version = (flags >> 3) & 3;
  const kbitPerSecond = (version === 3 ? MPEG1_RATES : MPEG2_RATES)[rates >> 4];
  const sampleRate = ([44_100, 48_000, 32_000][(rates >> 2) & 3] ?? 0) / ([4, Infinity, 2, 1][version] ?? 1);
  if (sync !== 0xff || (flags & 0xe6) !== 0xe2 || !kbitPerSecond || !sampleRate) return undefined;
  const ms = ((version === 3 ? 1152 : 576) * 1000) / sampleRate;
  return { bytes: Math.floor((ms * kbitPerSecond) / 8 + 1e-6) + ((rates >> 1) & 1), ms };
}

export const isMp3 = (file: Uint8Array) =>
  String.fromCharCode(...file.subarray(0, 3)) === 'ID3' || mp3FrameAt(file, 0) !== undefined;

/** By counting its frames, since a header's word on it may be missing or wrong. */
function mp3DurationMs(file: Uint8Array): number {
  let at = 0;
  while (file[at] === 0x49 && file[at + 1] === 0x44)
    at += 10 + file.subarray(at + 6, at + 10).reduce((size, part) => 128 * size + part, 0);
  while (file[at] === 0) at += 1;
  let durationMs = 0;
  for (let frame; (frame = mp3FrameAt(file, at)); at += frame.bytes) durationMs += frame.ms;
  return durationMs;
}

/** Undefined unless it is an MP3 or .m4a file with some sound in it. */
export function describeAudio(file: Uint8Array): { format: 'mp3' | 'm4a'; durationMs: number } | undefined {
  const format = isMp3(file) ? 'mp3' : 'm4a';
  const durationMs = format === 'mp3' ? mp3DurationMs(file) : m4aDurationMs(file);
  return durationMs ? { format, durationMs } : undefined;
}
