import { FLOOR_DB, VoiceDetector, type Stretch } from '@obt/audio';
import { MAX_TAKE_MS, NO_STORAGE_BYTES } from '@obt/rules';
import type { Phone } from '../phone';
import { Lane } from '../remote/lane';
import type { Microphone } from './microphone';
import { finishSitting, type Sitting, type Sittings } from './sittings';
import { Tape } from './tape';

const COPY_EVERY_MS = 400;
const CHECK_STORAGE_EVERY_MS = 5_000;
const READINGS_SHOWN = 48;

export type Limit = 'timeLimit' | 'takeLimit' | 'noStorage' | 'saveFailed';

export interface MeterState {
  elapsedMs: number;
  recentDb: number[];
  /** Null unless hands-free. */
  handsFree: { thresholdDb: number; is: 'waiting' | 'speaking' | 'paused' | 'heardNothing'; takes: number } | null;
}

export const SILENT_METER: MeterState = {
  elapsedMs: 0,
  recentDb: Array<number>(READINGS_SHOWN).fill(FLOOR_DB),
  handsFree: null,
};

interface Surroundings {
  phone: Phone;
  sittings: Sittings;
  microphone: Microphone;
  isPlaying(): boolean;
  onLimit(limit: Limit): void;
}

/** One sitting while the microphone runs: keeps its audio safe, and hands-free, saves each stretch as it ends. */
export class Run {
  readonly takeIds: string[] = [];
  meter = SILENT_METER;
  private readonly tape: Tape;
  private readonly detector: VoiceDetector | undefined;
  /** Stretches that have ended, and wait for their frames or their turn. */
  private readonly unsaved: Stretch[] = [];
  private shownTakes = 0;
  private readonly writer = new Lane(() => this.write().catch(() => this.around.onLimit('saveFailed')));

  constructor(
    private readonly around: Surroundings,
    private readonly sitting: Sitting,
    private readonly takesLeft: number,
  ) {
    const { handsFree, thresholdDb } = sitting.request;
    this.tape = new Tape(sitting);
    this.detector = handsFree
      ? new VoiceDetector({ meter: around.microphone.meter, thresholdDb, maxStretchMs: MAX_TAKE_MS })
      : undefined;
  }

  addBytes(bytes: Uint8Array): void {
    this.tape.addBytes(bytes);
  }

  addLevel(db: number): void {
    const { tape, detector, around } = this;
    tape.addLevel(db);
    const paused = around.isPlaying();
    this.queue(paused ? detector?.skip() : detector?.hear(db));

    const { elapsedMs } = tape;
    if (elapsedMs % COPY_EVERY_MS === 0) void this.writer.run();
    if (elapsedMs % CHECK_STORAGE_EVERY_MS === 0) void this.checkStorage();
    if (!detector && elapsedMs === MAX_TAKE_MS) around.onLimit('timeLimit');

    const heard = detector?.isSpeaking ? 'speaking' : detector?.hasHeardNothing ? 'heardNothing' : 'waiting';
    const handsFree =
      detector &&
      ({ thresholdDb: detector.thresholdDb, is: paused ? 'paused' : heard, takes: this.shownTakes } as const);
    this.meter = { elapsedMs, recentDb: [...this.meter.recentDb.slice(1), db], handsFree: handsFree ?? null };
  }

  /** Call it once the microphone is closed. If it throws, nothing is lost, and it can be called again. */
  async end(): Promise<void> {
    const { phone, sittings } = this.around;
    await this.writer.idle();
    this.queue(this.detector?.finish());
    await this.tape.copy(phone.db);
    await this.saveStretches(Infinity);
    // What is left of a hands-free sitting is silence, unless its file could not be read at all.
    if (this.detector && this.tape.copiedMs > 0)
      await phone.db.transaction().execute((trx) => finishSitting(trx, this.sitting));
    const takeId = await sittings.close(this.sitting);
    if (takeId) this.takeIds.push(takeId);
  }

  private queue(stretch: Stretch | undefined): void {
    if (!stretch) return;
    this.unsaved.push(stretch);
    if (!stretch.faint && ++this.shownTakes === this.takesLeft) this.around.onLimit('takeLimit');
  }

  private async write(): Promise<void> {
    await this.tape.copy(this.around.phone.db, this.unsaved[0]?.startMs ?? this.detector?.neededFromMs);
    await this.saveStretches(this.tape.copiedMs);
  }

  private async saveStretches(upToMs: number): Promise<void> {
    for (let next = this.unsaved[0]; next && next.endMs <= upToMs; next = this.unsaved[0]) {
      const takeId = await this.around.sittings.saveSpan(this.sitting, next);
      if (takeId) this.takeIds.push(takeId);
      this.unsaved.shift();
    }
  }

  private async checkStorage(): Promise<void> {
    if ((await this.around.phone.device.freeBytes()) < NO_STORAGE_BYTES) this.around.onLimit('noStorage');
  }
}
