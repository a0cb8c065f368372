import { finishDroppingAudio, forgetSeats } from '../local/forget';
import type { Parts } from '../parts';
import { listLiveSeats } from '../views/people';
import { Watched } from '../watched';
import { failedWith } from './api';
import { exchangeRecords } from './exchange';
import { Lane } from './lane';
import { sendSignOuts } from './sign-outs';
import type { Transfers } from './transfers';

const POLL_MS = 20_000;
/** The screen shows a change before the work of sending it begins, and a quick run of changes goes as one. */
const AFTER_WRITE_MS = 500;
const RETRY_MS = [5_000, 30_000, 120_000, 600_000];
/** One bad answer is bad luck; this many in a row is worth showing. */
const FAILURES_TO_SHOW = 3;

/** Stands for a user id when the phone's own database fails. */
const EVERYONE = '';

export type Connection = 'online' | 'offline' | 'failing' | 'appTooOld' | 'serverTooOld' | 'otherServer';

/** Decides when to sync. Audio has a lane of its own, so that a long upload never holds up a decision. */
export class Syncer {
  /** Null unless rows are arriving in several pages. */
  readonly arriving = new Watched<{ left: number; total: number } | null>(null);
  /** Until the first round has ended, nothing is known of the connection or of the server's news. */
  readonly hasTried = new Watched(false);
  private readonly records = new Lane(() => this.syncRecords());
  private readonly audio = new Lane(() => this.syncAudio());
  /** Their server may be gone for good, so nothing waits for them. */
  private readonly signOuts = new Lane(() => sendSignOuts(this.parts).catch(() => {}));
  private recordFailures = new Map<string, unknown>();
  private audioFailure: unknown;
  private failuresInARow = { records: 0, audio: 0 };
  private isAutomatic = false;
  private cancelTimer: (() => void) | undefined;
  private cancelAfterWrite: (() => void) | undefined;

  constructor(
    private readonly parts: Parts,
    private readonly transfers: Transfers,
  ) {}

  connectionOf(userId: string): Connection {
    const failure = this.recordFailures.get(userId) ?? this.recordFailures.get(EVERYONE) ?? this.audioFailure;
    if (failedWith(failure, 'unreachable')) return 'offline';
    if (failedWith(failure, 'appTooOld', 'serverTooOld', 'otherServer')) return failure.code as Connection;
    return failure && this.failures() >= FAILURES_TO_SHOW ? 'failing' : 'online';
  }

  /** Syncs now, and from now on by itself. For when the app comes to the front. */
  start(): void {
    this.isAutomatic = true;
    void this.now();
  }

  /** Stops syncing by itself. Resolves when what is under way has ended. */
  async stop(): Promise<void> {
    this.isAutomatic = false;
    this.cancelTimer?.();
    if (this.cancelAfterWrite) void this.records.run();
    for (const lane of [this.records, this.audio, this.signOuts]) await lane.idle();
  }

  /** While the microphone runs, requests stay small and nothing is fetched ahead. */
  setRecording(isRecording: boolean): void {
    this.parts.link.isRecording = isRecording;
  }

  afterWrite(): void {
    if (this.isAutomatic)
      this.cancelAfterWrite ??= this.parts.device.clock.after(AFTER_WRITE_MS, () => void this.records.run());
  }

  afterSignOut(): void {
    void this.signOuts.run();
  }

  /** Records only, for when someone is waiting on the screen. */
  catchUp(): Promise<void> {
    return this.records.run();
  }

  /** Records, then audio. It never rejects: `connectionOf` tells how it went. */
  async now(): Promise<void> {
    void this.signOuts.run();
    await this.records.run();
    await this.audio.idle();
  }

  private failures(): number {
    return Math.max(this.failuresInARow.records, this.failuresInARow.audio);
  }

  private async syncRecords(): Promise<void> {
    this.cancelTimer?.();
    this.cancelAfterWrite?.();
    this.cancelAfterWrite = undefined;
    let anyGotThrough = false;
    try {
      this.recordFailures = await exchangeRecords(this.parts, (left) =>
        this.arriving.set(left > 0 ? { left, total: Math.max(left, this.arriving.get()?.total ?? 0) } : null),
      );
      // Only now, since a restored server may have just turned out to need that audio.
      await finishDroppingAudio(this.parts.device);
      anyGotThrough = (await listLiveSeats(this.parts.device.db)).some(
        ({ userId }) => !this.recordFailures.has(userId),
      );
    } catch (error) {
      this.recordFailures = new Map([[EVERYONE, error]]);
    }
    this.arriving.set(null);
    this.hasTried.set(true);
    const failed = this.recordFailures.size > 0 && !anyGotThrough;
    this.failuresInARow.records = failed ? this.failuresInARow.records + 1 : 0;
    if (anyGotThrough) void this.audio.run();
    this.settle();
  }

  private async syncAudio(): Promise<void> {
    try {
      await this.transfers.moveAll().finally(() => this.wipeRemoved());
      this.audioFailure = undefined;
      this.failuresInARow.audio = 0;
    } catch (error) {
      this.audioFailure = error;
      this.failuresInARow.audio += 1;
    }
    this.settle();
  }

  private async wipeRemoved(): Promise<void> {
    for (const seat of await listLiveSeats(this.parts.device.db)) {
      if (seat.removed && (await forgetSeats(this.parts.device, [seat]))) {
        this.parts.changes.emit({ type: 'people' }, { type: 'rows', orgId: seat.orgId, scopes: 'all' });
      }
    }
  }

  /** Tells the screens, and sets the next round. Trouble with audio alone never slows the records. */
  private settle(): void {
    this.parts.changes.emit({ type: 'sync' });
    this.cancelTimer?.();
    if (!this.isAutomatic) return;
    const retryMs = (failures: number) => RETRY_MS[Math.min(failures, RETRY_MS.length) - 1] ?? POLL_MS;
    const { records, audio } = this.failuresInARow;
    const delayMs = records > 0 ? retryMs(records) : Math.min(POLL_MS, retryMs(audio));
    this.cancelTimer = this.parts.device.clock.after(delayMs, () => void this.records.run());
  }
}
