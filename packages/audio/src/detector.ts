import { FLOOR_DB, percentile, READING_MS } from './levels';

const readings = (ms: number) => Math.round(ms / READING_MS);
const P = (name: string, value: number) => Number((globalThis as any).TUNE?.[name] ?? value);

const CONFIRM = readings(300);
/** Syllables dip, so the 300 ms may be spread over this long. */
const CONFIRM_WITHIN = () => P('within', 12);
/** An unconfirmed sound this long could still be a word. */
const SHORTEST_KEPT = readings(150);
const SILENCE = readings(1_500);
const LEAD_IN = () => P('lead', 16);
const TAIL = () => P('tail', 22);
const ROOM_MEMORY = readings(8_000);
const NOTHING_HEARD = readings(15_000);

export interface Stretch {
  startMs: number;
  endMs: number;
  /** Probably not the speaker: too short, or far below their voice. It is kept, but put away. */
  faint: boolean;
}

export interface DetectorOptions {
  /** Fixes the threshold. Without it, the threshold follows the room and the voice. */
  thresholdDb?: number;
  /** A longer stretch is split, with nothing lost between the parts. */
  maxStretchMs: number;
}

interface Open {
  start: number;
  lastSound: number;
  confirmed: boolean;
  /** Where it was loud, and how loud. */
  loudAt: number[];
  loudDb: number[];
}

/** Finds stretches of speech in meter readings, fed one at a time. */
export class VoiceDetector {
  thresholdDb: number;
  private recentDb: number[] = [];
  private smoothedDb: number[] = [];
  private voiceDb: number | undefined;
  private open: Open | undefined;
  private now = 0;
  /** No stretch may start before this. */
  private usedUpTo = 0;
  private lastSpeech = 0;

  constructor(private readonly options: DetectorOptions) {
    this.thresholdDb = options.thresholdDb ?? 0;
  }

  get isSpeaking(): boolean {
    return this.open?.confirmed ?? false;
  }

  get hasHeardNothing(): boolean {
    return this.now - this.lastSpeech > NOTHING_HEARD;
  }

  /** Audio before this will be in no later stretch. */
  get neededFromMs(): number {
    return READING_MS * (this.open?.start ?? Math.max(this.usedUpTo, this.now - LEAD_IN()));
  }

  /** Gives the stretch that this reading ends, if any. */
  hear(readingDb: number): Stretch | undefined {
    this.now += 1;
    this.recentDb = [...this.recentDb.slice(-2), Math.max(FLOOR_DB, readingDb)];
    const db = percentile(this.recentDb, 0.5);
    this.smoothedDb = [...this.smoothedDb.slice(1 - ROOM_MEMORY), db];
    const { startDb, continueDb } = this.thresholds();
    this.thresholdDb = startDb;

    if (db > startDb) this.noteLoud(db);
    if (!this.open) return undefined;
    if (db > continueDb) this.open.lastSound = this.now;
    if (this.open.confirmed) this.lastSpeech = this.now;
    if (this.now - this.open.lastSound >= SILENCE) return this.finish();
    if ((this.now - this.open.start) * READING_MS < this.options.maxStretchMs) return undefined;
    const goingOn = { ...this.open, start: this.now, loudAt: [], loudDb: [] };
    const stretch = this.close(this.open, this.now);
    this.open = goingOn;
    return stretch;
  }

  /** For a reading taken while something plays, which belongs in no take. */
  skip(): Stretch | undefined {
    const stretch = this.finish();
    this.now += 1;
    this.usedUpTo = this.lastSpeech = this.now;
    return stretch;
  }

  /** Ends the open stretch, if there is one. */
  finish(): Stretch | undefined {
    const { open } = this;
    this.open = undefined;
    if (!open || (!open.confirmed && open.loudDb.length < SHORTEST_KEPT)) return undefined;
    const end = Math.min(this.now, open.lastSound + TAIL());
    return end > open.start ? this.close(open, end) : undefined;
  }

  private noteLoud(db: number): void {
    const start = Math.max(this.usedUpTo, this.now - LEAD_IN());
    const open = (this.open ??= { start, lastSound: this.now, confirmed: false, loudAt: [], loudDb: [] });
    open.loudAt = [...open.loudAt.slice(1 - CONFIRM), this.now];
    open.loudDb.push(db);
    open.confirmed ||= open.loudAt.length === CONFIRM && this.now - (open.loudAt[0] as number) < CONFIRM_WITHIN();
  }

  private close({ start, confirmed, loudDb }: Open, end: number): Stretch {
    const db = loudDb.length > 0 ? percentile(loudDb, 0.8) : (this.voiceDb ?? 0);
    const follows = this.options.thresholdDb === undefined;
    const faint = !confirmed || (follows && db < (this.voiceDb ?? db) - P('faint', 12));
    if (!faint) {
      // A long stretch says more about the voice than a bark or a bump does.
      const weight = Math.min(P('learn', 0.5), loudDb.length / P('long', 120));
      this.voiceDb = this.voiceDb === undefined ? db : this.voiceDb + weight * (db - this.voiceDb);
    }
    this.usedUpTo = end;
    return { startMs: start * READING_MS, endMs: end * READING_MS, faint };
  }

  private thresholds(): { startDb: number; continueDb: number } {
    const fixed = this.options.thresholdDb;
    if (fixed !== undefined) return { startDb: fixed, continueDb: fixed };
    // Speech never holds one level for long, so a level that does is the room, even one that has only just begun.
    const lately = this.smoothedDb.slice(-P('steadyN', 24));
    const isSteady = percentile(lately, 0.95) - percentile(lately, 0.05) < P('steady', 4);
    const remembered = percentile(this.smoothedDb, P('pct', 0.15));
    const roomDb = Math.max(remembered, P('floor', -80));
    if (isSteady && lately.length >= P('steadyN', 24) && percentile(lately, 0.5) > remembered + P('jump', 3))
      this.smoothedDb = lately;
    const spoken = this.open?.confirmed ? percentile(this.open.loudDb.slice(-ROOM_MEMORY), 0.8) : undefined;
    const voiceDb = this.voiceDb ?? spoken ?? roomDb;
    const rangeDb = voiceDb - roomDb;
    return {
      startDb: roomDb + Math.max(P('minStart', 6), Math.min(P('maxStart', 20), P('start', 0.4) * rangeDb)),
      continueDb: roomDb + Math.max(P('minCont', 4), Math.min(P('maxCont', 16), P('cont', 0.3) * rangeDb)),
    };
  }
}
