import { concatBytes, SAMPLE_RATES, SAMPLES_PER_FRAME, type Sound } from './sound';

/** A fast-start .m4a of one track in one chunk. A general muxer takes a hundred times as long on a phone. */

type Bytes = Uint8Array;

/** The meter readings ride in a `free` box, which players skip, after this tag. */
const LEVELS_TAG = 'lvl1';

const ascii = (text: string) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const u8 = (...values: number[]) => Uint8Array.from(values);
const u16 = (...values: number[]) => u8(...values.flatMap((value) => [value >> 8, value]));
const zeros = (count: number) => new Uint8Array(count);
const u32 = (...values: number[]) => u32List(values);

function u32List(values: readonly number[]): Bytes {
  const view = new DataView(new ArrayBuffer(4 * values.length));
  for (let index = 0; index < values.length; index++) view.setUint32(4 * index, values[index] as number);
  return new Uint8Array(view.buffer);
}

const boxHeader = (type: string, contentBytes: number) => concatBytes([u32(8 + contentBytes), ascii(type)]);

function box(type: string, ...content: Bytes[]): Bytes {
  return concatBytes([
    boxHeader(
      type,
      content.reduce((sum, { length }) => sum + length, 0),
    ),
    ...content,
  ]);
}

function descriptor(tag: number, ...content: Bytes[]): Bytes {
  const body = concatBytes(content);
  return concatBytes([u8(tag, body.length), body]);
}

const NO_FLAGS = u32(0);
const UNIT_MATRIX = u32(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);
const UNDETERMINED_LANGUAGE = 0x55c4;

function sampleEntry({ sampleRate, channels, frameSizes, data }: Sound): Bytes {
  const bitRate = Math.round((8 * data.length * sampleRate) / Math.max(1, frameSizes.length * SAMPLES_PER_FRAME));
  const aacLcConfig = u16((2 << 11) | (SAMPLE_RATES.indexOf(sampleRate) << 7) | (channels << 3));
  const decoder = descriptor(4, u8(0x40, 0x15), zeros(3), u32(bitRate, bitRate), descriptor(5, aacLcConfig));
  const esds = box('esds', NO_FLAGS, descriptor(3, u16(1), u8(0), decoder, descriptor(6, u8(2))));
  return box('mp4a', zeros(6), u16(1), zeros(8), u16(channels, 16, 0, 0, sampleRate, 0), esds);
}

export function writeM4a(sound: Sound): Bytes {
  const { sampleRate, frameSizes, data, levels } = sound;
  const frames = frameSizes.length;
  const duration = frames * SAMPLES_PER_FRAME;
  const table = box(
    'stbl',
    box('stsd', NO_FLAGS, u32(1), sampleEntry(sound)),
    box('stts', NO_FLAGS, u32(1, frames, SAMPLES_PER_FRAME)),
    box('stsc', NO_FLAGS, u32(1, 1, frames, 1)),
    box('stsz', NO_FLAGS, u32(0, frames), u32List(frameSizes)),
    box('stco', NO_FLAGS, u32(1, 0)),
  );
  const media = box(
    'mdia',
    box('mdhd', NO_FLAGS, u32(0, 0, sampleRate, duration), u16(UNDETERMINED_LANGUAGE, 0)),
    box('hdlr', NO_FLAGS, u32(0), ascii('soun'), zeros(13)),
    box(
      'minf',
      box('smhd', NO_FLAGS, zeros(4)),
      box('dinf', box('dref', NO_FLAGS, u32(1), box('url ', u32(1)))),
      table,
    ),
  );
  const trackHeader = box('tkhd', u32(3, 0, 0, 1, 0, duration), zeros(12), u16(0x100, 0), UNIT_MATRIX, zeros(8));
  const movieHeader = box(
    'mvhd',
    NO_FLAGS,
    u32(0, 0, sampleRate, duration, 0x10000),
    u16(0x100),
    zeros(10),
    UNIT_MATRIX,
    zeros(24),
    u32(2),
  );
  const fileType = box('ftyp', ascii('M4A '), u32(0), ascii('M4A isommp42'));
  const movie = box('moov', movieHeader, box('trak', trackHeader, media));
  const waveform = box('free', ascii(LEVELS_TAG), levels);
  // The movie box ends with the offset of the one chunk, which is known only now.
  movie.set(u32(fileType.length + movie.length + waveform.length + 8), movie.length - 4);
  return concatBytes([fileType, movie, waveform, boxHeader('mdat', data.length), data]);
}

const viewOf = (bytes: Bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const textAt = (bytes: Bytes, at: number) => String.fromCharCode(...bytes.subarray(at, at + 4));

function contentOf(bytes: Bytes, [type, ...deeper]: string[]): Bytes | undefined {
  if (!type) return bytes;
  for (let at = 0, size = 0; at + 8 <= bytes.length; at += size) {
    size = viewOf(bytes).getUint32(at);
    if (size < 8 || at + size > bytes.length) return undefined;
    if (textAt(bytes, at + 4) === type) return contentOf(bytes.subarray(at + 8, at + size), deeper);
  }
  return undefined;
}

export function readLevels(file: Bytes): Bytes {
  const free = contentOf(file, ['free']);
  return free && textAt(free, 0) === LEVELS_TAG ? free.subarray(4) : new Uint8Array();
}

/** Of any program's .m4a. Undefined unless the file is whole. */
export function m4aDurationMs(file: Bytes): number | undefined {
  const header = contentOf(file, ['moov', 'mvhd']);
  if (!header || header.length < 32 || !contentOf(file, ['mdat'])) return undefined;
  const view = viewOf(header);
  const [ticksPerSecond, ticks] =
    header[0] === 1 ? [view.getUint32(20), view.getUint32(28)] : [view.getUint32(12), view.getUint32(16)];
  return ticksPerSecond > 0 && ticks > 0 ? (1000 * ticks) / ticksPerSecond : undefined;
}

/** Reads what `writeM4a` wrote. Undefined unless the file is whole. */
export function readM4a(file: Bytes): Sound | undefined {
  const table = ['moov', 'trak', 'mdia', 'minf', 'stbl'];
  const entry = contentOf(file, [...table, 'stsd']);
  const sizes = contentOf(file, [...table, 'stsz']);
  const data = contentOf(file, ['mdat']);
  if (!entry || entry.length < 44 || !sizes || !data) return undefined;

  const view = viewOf(sizes);
  const frameSizes: number[] = [];
  let total = 0;
  for (let at = 12; at + 4 <= sizes.length; at += 4) {
    const size = view.getUint32(at);
    frameSizes.push(size);
    total += size;
  }
  if (total === 0 || total !== data.length) return undefined;
  const format = { channels: viewOf(entry).getUint16(32), sampleRate: viewOf(entry).getUint16(40) };
  return { ...format, frameSizes, data, levels: readLevels(file) };
}
