import { concatBytes, FrameScanner, packLevel, READING_MS } from '@obt/audio';
import type { PhoneDb } from '../local/tables';
import { release, type Sitting } from './sittings';

/** Gathers what the microphone delivers, and copies it into the database: no file API here forces data to disk. */
export class Tape {
  private readonly scanner = new FrameScanner();
  private frames: Uint8Array[] = [];
  private levels: number[] = [];
  private copiedReadings = 0;
  /** The audio up to here is safe in the database. */
  copiedMs = 0;

  constructor(private readonly sitting: Sitting) {}

  get elapsedMs(): number {
    return (this.copiedReadings + this.levels.length) * READING_MS;
  }

  addBytes(bytes: Uint8Array): void {
    for (const frame of this.scanner.push(bytes)) this.frames.push(frame);
  }

  addLevel(db: number): void {
    this.levels.push(packLevel(db));
  }

  /** If it fails, as on a full disk, what it held stays here for the next try. */
  async copy(db: PhoneDb, releaseMs?: number): Promise<void> {
    const frames = [...this.frames];
    const levels = [...this.levels];
    const { durationMs, consumedBytes } = this.scanner;
    const sitting_id = this.sitting.id;
    const pieces = [
      { holds: 'frames' as const, start_ms: this.copiedMs, end_ms: durationMs, bytes: concatBytes(frames) },
      {
        holds: 'levels' as const,
        start_ms: this.copiedReadings * READING_MS,
        end_ms: this.elapsedMs,
        bytes: Uint8Array.from(levels),
      },
    ].flatMap((piece) => (piece.bytes.length > 0 ? { ...piece, sitting_id } : []));
    if (pieces.length === 0) return;

    await db.transaction().execute(async (trx) => {
      await trx.insertInto('sitting_pieces').values(pieces).execute();
      // A file in which no frame has been found stays unread, so that it can be kept whole.
      if (frames.length > 0)
        await trx.updateTable('sittings').set({ read_bytes: consumedBytes }).where('id', '=', sitting_id).execute();
      if (releaseMs !== undefined) await release(trx, this.sitting, Math.min(releaseMs, durationMs));
    });
    this.frames = this.frames.slice(frames.length);
    this.levels = this.levels.slice(levels.length);
    this.copiedReadings += levels.length;
    this.copiedMs = durationMs;
  }
}
