import { concatBytes, frameMs, SAMPLE_RATES, type Format, type Sound } from './sound';

const HEADER_BYTES = 7;
const CRC_BYTES = 2;
const LOW_COMPLEXITY = 1;
/** The most that AAC allows a frame to hold for each channel. */
const MAX_CHANNEL_BYTES = 768;

interface Header extends Format {
  headerBytes: number;
  frameBytes: number;
}

function headerAt(bytes: Uint8Array, at: number): Header | undefined {
  const byte = (offset: number) => bytes[at + offset] as number;
  if (bytes[at] !== 0xff || (byte(1) & 0xf6) !== 0xf0 || byte(2) >> 6 !== LOW_COMPLEXITY || byte(6) & 3) return;
  const sampleRate = SAMPLE_RATES[(byte(2) >> 2) & 0xf];
  const channels = ((byte(2) & 1) << 2) | (byte(3) >> 6);
  const headerBytes = HEADER_BYTES + (byte(1) & 1 ? 0 : CRC_BYTES);
  const frameBytes = ((byte(3) & 3) << 11) | (byte(4) << 3) | (byte(5) >> 5);
  const fits = frameBytes > headerBytes && frameBytes <= headerBytes + channels * MAX_CHANNEL_BYTES;
  return sampleRate && channels <= 2 && fits ? { sampleRate, channels, headerBytes, frameBytes } : undefined;
}

/** Finds whole frames in an ADTS stream that arrives in pieces of any size, and steps over damage. */
export class FrameScanner {
  format: Format | undefined;
  frameCount = 0;
  /** The bytes of the stream that are dealt with. The rest may be the start of a frame. */
  consumedBytes = 0;
  private rest: Uint8Array = new Uint8Array();
  private inStep = true;

  get durationMs(): number {
    return this.format ? this.frameCount * frameMs(this.format) : 0;
  }

  /** The frames that these bytes complete, headers included. */
  push(piece: Uint8Array): Uint8Array[] {
    const bytes = this.rest.length > 0 ? concatBytes([this.rest, piece]) : piece;
    const frames: Uint8Array[] = [];
    let at = 0;
    while (at + HEADER_BYTES <= bytes.length) {
      const header = this.matchingHeaderAt(bytes, at);
      const end = at + (header?.frameBytes ?? 0);
      // After damage, bytes can look like a header by chance, so the next header must bear it out.
      if (header && end + (this.inStep ? 0 : HEADER_BYTES) > bytes.length) break;
      this.inStep = header !== undefined && (this.inStep || this.matchingHeaderAt(bytes, end) !== undefined);
      if (header && this.inStep) {
        this.format ??= { sampleRate: header.sampleRate, channels: header.channels };
        frames.push(bytes.subarray(at, end));
      }
      at = this.inStep ? end : at + 1;
    }
    this.rest = bytes.slice(at);
    this.consumedBytes += at;
    this.frameCount += frames.length;
    return frames;
  }

  private matchingHeaderAt(bytes: Uint8Array, at: number): Header | undefined {
    const header = headerAt(bytes, at);
    const format = this.format ?? header;
    return header?.sampleRate === format?.sampleRate && header?.channels === format?.channels ? header : undefined;
  }
}

/** Undefined when there is no whole frame. */
export function soundFromAdts(bytes: Uint8Array, levels: Uint8Array): Sound | undefined {
  const scanner = new FrameScanner();
  const payloads = scanner
    .push(bytes)
    .map((frame) => frame.subarray(HEADER_BYTES + ((frame[1] as number) & 1 ? 0 : CRC_BYTES)));
  const frameSizes = payloads.map(({ length }) => length);
  return scanner.format && { ...scanner.format, frameSizes, data: concatBytes(payloads), levels };
}
