import { Watched } from '@obt/sync';
import { storage } from './storage';
import { loadTrack } from './track';
import type { Playback, Track } from './types';

const SLOW_RATE = 0.7;

/** The app's one player, so that there is one sound at a time. */
export class Player {
  readonly playback = new Watched<Playback | null>(null);
  readonly isSlow = new Watched(false);
  private loaded: { fileId: string; track: Promise<Track>; release(): void } | undefined;
  /** The `play` that is getting ready. A pause calls it off, and meanwhile the track still reports its old place. */
  private starting: symbol | undefined;
  private untilMs = Infinity;
  private onEnd: (() => void) | undefined;

  /** Goes on from where it paused, unless given a place to start. `onEnd` is called only if it plays to the file's end. */
  async play(fileId: string, fromMs?: number, untilMs = Infinity, onEnd?: () => void): Promise<void> {
    if (this.loaded?.fileId !== fileId || this.playback.get()?.failed) this.load(fileId);
    const { loaded } = this;
    this.untilMs = untilMs;
    this.onEnd = onEnd;
    this.update({ playing: true, untilMs, ...(fromMs !== undefined && { positionMs: fromMs }) });
    const turn = (this.starting = Symbol());
    try {
      const track = await loaded?.track;
      if (this.loaded !== loaded) return;
      if (fromMs !== undefined) await track?.seek(fromMs);
      await track?.prepare?.();
      if (this.loaded !== loaded || this.starting !== turn) return;
      this.starting = undefined;
      track?.setRate(this.isSlow.get() ? SLOW_RATE : 1);
      await track?.play();
    } finally {
      if (this.starting === turn) this.starting = undefined;
    }
  }

  pause(): void {
    this.starting = undefined;
    this.update({ playing: false });
    this.withTrack((track) => track.pause());
  }

  setSlow(isSlow: boolean): void {
    this.isSlow.set(isSlow);
    this.withTrack((track) => track.setRate(isSlow ? SLOW_RATE : 1));
  }

  stop(): void {
    this.loaded?.release();
    this.loaded = undefined;
    this.playback.set(null);
  }

  private load(fileId: string): void {
    this.stop();
    const source = storage.playableUrl(fileId);
    const whileCurrent =
      <Args extends unknown[]>(react: (...args: Args) => void) =>
      (...args: Args) =>
        this.loaded?.track === track && react(...args);
    const track: Promise<Track> = source.then(({ url }) =>
      loadTrack(url, {
        onProgress: whileCurrent((positionMs, playing) => {
          if (this.starting) return;
          if (positionMs >= this.untilMs) this.stop();
          else this.update({ positionMs, playing });
        }),
        onEnd: whileCurrent(() => (this.stop(), this.onEnd?.())),
        onError: whileCurrent(() => this.update({ playing: false, failed: true })),
      }),
    );
    const release = () => void Promise.all([track, source]).then((both) => both.forEach((each) => each.release()));
    this.loaded = { fileId, track, release };
    this.playback.set({ fileId, playing: false, positionMs: 0, untilMs: Infinity, failed: false });
  }

  private withTrack(use: (track: Track) => void): void {
    const { loaded } = this;
    void loaded?.track.then((track) => this.loaded === loaded && use(track));
  }

  private update(change: Partial<Playback>): void {
    const playback = this.playback.get();
    if (playback) this.playback.set({ ...playback, ...change });
  }
}
