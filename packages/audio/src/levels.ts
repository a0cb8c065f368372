export const READING_MS = 50;

/** Anything quieter counts as this. */
export const FLOOR_DB = -100;

/** Android and the browser give the peak since the last reading, and iOS the average power. */
export type Meter = 'peak' | 'average';

/** Half decibels above the floor, so that a reading is one byte and a missing one is silence. */
export const packLevel = (db: number) => Math.round(2 * (Math.min(0, Math.max(FLOOR_DB, db)) - FLOOR_DB));
export const unpackLevel = (packed: number) => packed / 2 + FLOOR_DB;

export function percentile(values: ArrayLike<number>, share: number): number {
  const sorted = Float32Array.from(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(share * sorted.length))] ?? FLOOR_DB;
}

export function roomAndVoice(readingsDb: ArrayLike<number>): { roomDb: number; voiceDb: number } {
  return { roomDb: percentile(readingsDb, 0.1), voiceDb: percentile(readingsDb, 0.95) };
}

const SHOWN_RANGE_DB = 36;
const QUIETEST_TOP_DB = -40;

/** Bar heights from 0 to 1, scaled to the take's own loudest part so that a quiet voice still shows. */
export function barsOf(levels: Uint8Array, count: number): number[] {
  const barsDb = Array.from({ length: count }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / count);
    const stretch = levels.subarray(from, Math.max(from + 1, Math.floor(((bar + 1) * levels.length) / count)));
    return unpackLevel(stretch.reduce((total, level) => total + level, 0) / Math.max(1, stretch.length));
  });
  const topDb = Math.max(QUIETEST_TOP_DB, ...barsDb);
  return barsDb.map((db) => Math.max(0, 1 - (topDb - db) / SHOWN_RANGE_DB));
}

const LAGS_REMEMBERED = 40;

/** Ties a recorder's clock, which is not its file's, to the frames written, so that reading n is of the audio at n × 50 ms. */
export class MeterClock {
  private lagsMs: number[] = [];
  private readings = 0;

  /** The file has grown. The least lag of late is the clocks' offset; the rest is buffering. */
  sawAudio(clockMs: number, audioMs: number): void {
    this.lagsMs = [...this.lagsMs.slice(1 - LAGS_REMEMBERED), clockMs - audioMs];
  }

  /** How many readings the level read now stands for: several after a stall, none when the clock has run ahead. */
  readingsDue(clockMs: number): number {
    const offsetMs = this.lagsMs.length < 3 ? 0 : Math.min(...this.lagsMs);
    const due = Math.max(0, Math.floor((clockMs - offsetMs) / READING_MS) - this.readings);
    this.readings += due;
    return due;
  }
}
