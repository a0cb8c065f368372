import { execFile, spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { constants, setPriority } from 'node:os';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { once } from 'node:events';
import { promisify } from 'node:util';
import type { Audio, Range } from '@obt/rules';
import { PAUSE_BETWEEN_PASSAGES_MS } from '@obt/scripture';

/** A constant bit rate and no header frame, so that files can be put end to end and their times worked out. */
export const MP3 = { sampleRate: 44_100, bitRate: 64_000, samplesPerFrame: 1152, encoderDelaySamples: 1105 };

const TARGET_LUFS = -16;
/** LAME turns a low bit rate down by 5%. */
const ENCODER_LOSS_DB = 0.45;
const NEAR_ENOUGH_LU = 0.4;
const SILENT_LUFS = -69;
const MOST_TRIES = 3;
const FAST_LAME = ['-compression_level', '7'];
const DEMUXERS = { m4a: 'mp4', aac: 'aac', mp3: 'mp3' };

export class Undecodable extends Error {}

export const canMakeMp3 = (ffmpeg: string) =>
  promisify(execFile)(ffmpeg, ['-hide_banner', '-encoders']).then(
    ({ stdout }) => stdout.includes('libmp3lame'),
    () => false,
  );

export interface Source extends Range {
  format: Audio['format'];
  open(): Readable;
}

/** Gives the loudness of what the filters put out. */
async function run(ffmpeg: string, source: Source, filters: string[], file?: string): Promise<number> {
  // A named format and a pipe, so that an upload which is really a playlist can make ffmpeg open nothing.
  const input = ['-protocol_whitelist', 'pipe', '-f', DEMUXERS[source.format], '-i', 'pipe:0', '-vn'];
  const chain = [`atrim=${source.fromMs / 1000}:${source.toMs / 1000}`, 'aformat=channel_layouts=mono', ...filters];
  const bare = ['-map_metadata', '-1', '-id3v2_version', '0', '-write_xing', '0'];
  const output = file
    ? ['-ar', MP3.sampleRate, '-b:a', MP3.bitRate, ...FAST_LAME, ...bare, '-f', 'mp3']
    : ['-f', 'null'];
  const args = ['-hide_banner', '-nostats', ...input, '-af', chain.join(), ...output.map(String), 'pipe:1'];
  const child = spawn(ffmpeg, args);
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const [[code], report] = await Promise.all([
    once(child, 'close'),
    text(child.stderr),
    file && pipeline(child.stdout, createWriteStream(file, { mode: 0o600 })),
    // It stops reading at the end of the range.
    pipeline(source.open(), child.stdin).catch((error: NodeJS.ErrnoException) =>
      error.code === 'EPIPE' || error.code === 'ERR_STREAM_PREMATURE_CLOSE' ? undefined : Promise.reject(error),
    ),
  ]).finally(() => child.kill());
  if (code === null) throw new Error('ffmpeg was killed');
  const lufs = [...report.matchAll(/Integrated loudness:\s+I:\s+(\S+) LUFS/g)].at(-1)?.[1];
  if (code !== 0 || !lufs) throw new Undecodable(report);
  return Number(lufs);
}

const MEASURE = 'ebur128=framelog=verbose';
const LIMIT_PEAKS = 'alimiter=limit=0.84:level=false';

/** One steady gain, so that a voice keeps its dynamics. What the limiter takes off a peaky voice is made up in another try. */
export async function writeMp3(ffmpeg: string, source: Source, file: string): Promise<void> {
  const shortfallOf = (lufs: number) => (lufs > SILENT_LUFS ? TARGET_LUFS + ENCODER_LOSS_DB - lufs : 0);
  let gainDb = shortfallOf(await run(ffmpeg, source, [MEASURE]));
  for (let tries = 1; ; tries++) {
    const pause = `apad=pad_dur=${PAUSE_BETWEEN_PASSAGES_MS / 1000}`;
    const shortDb = shortfallOf(await run(ffmpeg, source, [`volume=${gainDb}dB`, LIMIT_PEAKS, MEASURE, pause], file));
    if (Math.abs(shortDb) <= NEAR_ENOUGH_LU || tries === MOST_TRIES) return;
    // The limiter takes a share of the extra too.
    gainDb += 1.5 * shortDb;
  }
}

export const mp3DurationMs = (bytes: number) => {
  const frameMs = (1000 * MP3.samplesPerFrame) / MP3.sampleRate;
  return frameMs * Math.round((8000 * bytes) / MP3.bitRate / frameMs);
};
