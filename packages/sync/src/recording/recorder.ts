import { NO_STORAGE_BYTES, takesLeft } from '@obt/rules';
import type { Phone } from '../phone';
import { readPassage } from '../views/scopes';
import { Watched } from '../watched';
import { MicrophoneError, type Microphone, type MicrophoneTrouble } from './microphone';
import { Run, SILENT_METER, type Limit } from './run';
import { Sittings, type RecordingRequest } from './sittings';

export type StopCause = MicrophoneTrouble | Limit | 'interrupted';

export type RecorderState =
  | { is: 'idle' }
  | { is: 'opening' | 'live' | 'saving'; request: RecordingRequest }
  | { is: 'stopped'; request: RecordingRequest; cause: StopCause };

export interface Studio {
  microphone: Microphone;
  /** Hands-free pauses while this is true. */
  isPlaying(): boolean;
}

const RESCUE_AGAIN_MS = 30_000;

/** The phone's one recorder. */
export class Recorder {
  readonly state = new Watched<RecorderState>({ is: 'idle' });
  /** Apart from the state, so that only the meter redraws twenty times a second. */
  readonly meter = new Watched(SILENT_METER);
  private readonly sittings: Sittings;
  private current: { stop(cause?: StopCause): void; ended: Promise<string[]> } | undefined;
  /** A run that could not be saved. What the disk had no room for is still in its memory. */
  private unsavedRun: Run | undefined;
  private rescuing: Promise<number> | undefined;
  private cancelRetry: (() => void) | undefined;

  constructor(
    private readonly phone: Phone,
    private readonly studio: Studio,
  ) {
    this.sittings = new Sittings(phone, studio.microphone);
    this.state.subscribe(() => phone.sync.setRecording(!['idle', 'stopped'].includes(this.state.get().is)));
  }

  /** Makes takes of whatever a kill or a full disk left behind, and gives their number. For launch, and a retry. */
  async recover(): Promise<number> {
    if (this.current) return 0;
    const rescued = await this.rescue().catch((error: unknown) => (this.recoverLater(), Promise.reject(error)));
    this.dismiss();
    return rescued;
  }

  /** Resolves with the ids of the takes when the recording ends, whatever ends it. It never rejects. */
  record(request: RecordingRequest): Promise<string[]> {
    if (this.current) return Promise.resolve([]);
    let stop: (cause?: StopCause) => void = () => {};
    const stopped = new Promise<StopCause | undefined>((resolve) => (stop = resolve));
    this.meter.set(SILENT_METER);
    this.state.set({ is: 'opening', request });
    const ended = this.sit(request, stop, stopped).then(({ takeIds, cause }) => {
      this.current = undefined;
      this.state.set(cause ? { is: 'stopped', request, cause } : { is: 'idle' });
      return takeIds;
    });
    this.current = { stop, ended };
    return ended;
  }

  async stop(): Promise<void> {
    this.current?.stop();
    await this.current?.ended;
  }

  /** The reason for stopping has been seen. */
  dismiss(): void {
    if (!this.current) this.state.set({ is: 'idle' });
  }

  /** Nothing says when someone has made room, and a phone may go weeks without a launch. */
  private recoverLater(): void {
    this.cancelRetry?.();
    this.cancelRetry = this.phone.device.clock.after(RESCUE_AGAIN_MS, () =>
      this.current ? this.recoverLater() : void this.recover().catch(() => {}),
    );
  }

  /** Only one at a time, or a sitting could become two takes. */
  private rescue(): Promise<number> {
    return (this.rescuing ??= this.saveLeftovers().finally(() => (this.rescuing = undefined)));
  }

  private async saveLeftovers(): Promise<number> {
    await this.unsavedRun?.end();
    const saved = this.unsavedRun?.takeIds.length ?? 0;
    this.unsavedRun = undefined;
    const rescued = await this.sittings.closeAll();
    this.cancelRetry?.();
    return saved + rescued;
  }

  private async sit(
    request: RecordingRequest,
    stop: (cause?: StopCause) => void,
    stopped: Promise<StopCause | undefined>,
  ) {
    const { phone, sittings, studio } = this;
    const { seat, passageId, kind, basisId } = request;
    let run: Run | undefined;
    try {
      if ((await phone.device.freeBytes()) < NO_STORAGE_BYTES) return { takeIds: [], cause: 'noStorage' as const };
      await this.rescuing?.catch(() => {});
      if (this.unsavedRun) await this.rescue();
      const takes = (await readPassage(phone.db, seat, passageId))?.takes ?? [];
      const left = kind !== 'draft' && kind !== 'backTranslation' ? Infinity : takesLeft(takes, kind, basisId);
      if (left === 0) return { takeIds: [], cause: 'takeLimit' as const };

      const sitting = { id: phone.newId(), request };
      const stored = { id: sitting.id, member_id: seat.memberId, request: JSON.stringify(request) };
      await phone.db
        .insertInto('sittings')
        .values({ ...stored, read_bytes: 0, done_ms: 0, finished: 0 })
        .execute();
      run = new Run({ ...studio, phone, sittings, onLimit: stop }, sitting, left);
      const cause = await this.listen(run, sitting.id, request, stop, stopped);
      await run.end();
      return { takeIds: run.takeIds, cause: cause === 'saveFailed' ? ('interrupted' as const) : cause };
    } catch {
      this.unsavedRun ??= run;
      if (this.unsavedRun) this.recoverLater();
      return { takeIds: [], cause: 'saveFailed' as const };
    }
  }

  private async listen(
    run: Run,
    sittingId: string,
    request: RecordingRequest,
    stop: (cause: StopCause) => void,
    stopped: Promise<StopCause | undefined>,
  ) {
    const { db } = this.phone;
    try {
      const live = await this.studio.microphone.open({
        onFile: async (file_uri) =>
          void (await db.updateTable('sittings').set({ file_uri }).where('id', '=', sittingId).execute()),
        onBytes: (bytes) => run.addBytes(bytes),
        onLevel: (level) => {
          run.addLevel(level);
          this.meter.set(run.meter);
        },
        onInterrupted: () => stop('interrupted'),
      });
      this.state.set({ is: 'live', request });
      const cause = await stopped;
      this.state.set({ is: 'saving', request });
      await live.close();
      return cause;
    } catch (error) {
      return error instanceof MicrophoneError ? error.trouble : 'interrupted';
    }
  }
}

export const isRecording = (state: RecorderState): state is Exclude<RecorderState, { is: 'idle' | 'stopped' }> =>
  state.is !== 'idle' && state.is !== 'stopped';
