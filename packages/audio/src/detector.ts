import { FLOOR_DB, percentile, READING_MS, type Meter } from './levels';

const readings = (ms: number) => Math.round(ms / READING_MS);

const CONFIRM = readings(300);
/** Syllables dip, so those 300 ms may be spread over this long. */
const CONFIRM_WITHIN = readings(750);
/** Too little to confirm speech, but it could be a word. */
const SHORT_WORD = readings(150);
const SMOOTHED = readings(250);
const SILENCE = readings(1_500);
/** Wide margins, since a word's soft first and last sounds lie under any threshold. */
const LEAD_IN = readings(800);
const TAIL = readings(1_150);
const ROOM_MEMORY = readings(8_000);
/** The room is the level that this share of the remembered readings lie under. */
const ROOM_SHARE = 0.08;
/** Sound that began this long before the speech's lead-in becomes a stretch of its own. */
const MURMUR = readings(750);
const NOTHING_HEARD = readings(15_000);

/** A gated microphone's exact silence says nothing of the room. */
const QUIETEST_ROOM_DB = -80;
/** The threshold lies this share of the way from the room up to the voice, within these bounds above the room. */
const THRESHOLD = { share: { peak: 0.57, average: 0.52 }, leastDb: 4, mostDb: 24, beforeAnyVoiceDb: 8.5 };
/** Sound this far above the room is kept even when it is under the threshold: it may be a quiet second speaker. */
const NOTICED_DB = 12;
const FAINT_BELOW_VOICE_DB = 8;
/** This much speech counts fully in learning the voice, and a bark or a bump hardly at all. */
const TEACHING = readings(6_000);

/** Leaves out the extremes, so that a crackle or a chirp counts for little and a syllable for much. */
function trimmedMean(values: number[]): number {
  const middle = values.length > 2 ? [...values].sort((a, b) => a - b).slice(1, -1) : values;
  return middle.reduce((sum, value) => sum + value, 0) / middle.length;
}

export interface Stretch {
  startMs: number;
  endMs: number;
  /** Probably not the speaker: too short, or far below their voice. It is kept, but put away. */
  faint: boolean;
}

export interface DetectorOptions {
  /** Noise moves a peak meter more, so its threshold lies higher. */
  meter: Meter;
  /** Fixes the threshold. Without it, the threshold follows the room and the voice. */
  thresholdDb?: number;
  /** A longer stretch is split, with nothing lost between the parts. */
  maxStretchMs: number;
}

/** Times are counts of readings. */
interface Open {
  start: number;
  lastSound: number;
  soundCount: number;
  confirmed: boolean;
  /** When it was last above the threshold, and how loud it has been. */
  loudAt: number[];
  loudDb: number[];
}

/** Finds stretches of speech in meter readings, fed one at a time. */
export class VoiceDetector {
  thresholdDb: number;
  private recentDb: number[] = [];
  private historyDb: number[] = [];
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
    return READING_MS * (this.open?.start ?? this.leadInBefore(this.now));
  }

  /** Gives the stretch that this reading ends, if any. */
  hear(readingDb: number): Stretch | undefined {
    this.now += 1;
    this.recentDb = [...this.recentDb.slice(1 - SMOOTHED), Math.max(FLOOR_DB, readingDb)];
    const db = trimmedMean(this.recentDb);
    this.historyDb = [...this.historyDb.slice(1 - ROOM_MEMORY), db];
    const roomDb = Math.max(QUIETEST_ROOM_DB, percentile(this.historyDb, ROOM_SHARE));
    this.thresholdDb = this.options.thresholdDb ?? this.thresholdOver(roomDb);

    const isLoud = db > this.thresholdDb;
    if (isLoud || (!this.isSpeaking && db > roomDb + NOTICED_DB)) {
      const start = this.leadInBefore(this.now);
      this.open ??= { start, lastSound: 0, soundCount: 0, confirmed: false, loudAt: [], loudDb: [] };
      this.open.lastSound = this.now;
      this.open.soundCount += 1;
    }
    const { open } = this;
    if (!open) return undefined;
    if (isLoud) open.loudDb.push(db);
    // Smoothing makes a short sound look longer, so readings that were themselves down near the room confirm nothing.
    const wasLoud = (this.recentDb[this.recentDb.length >> 1] ?? db) > (roomDb + this.thresholdDb) / 2;
    const before = isLoud && wasLoud ? this.confirm(open) : undefined;
    if (open.confirmed) this.lastSpeech = this.now;
    if (this.now - open.lastSound >= SILENCE) return this.finish();
    const isFull = (this.now - open.start) * READING_MS >= this.options.maxStretchMs;
    return before ?? (isFull ? this.split(open, this.now) : undefined);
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
    if (!open || open.soundCount < SHORT_WORD) return undefined;
    const end = Math.min(this.now, open.lastSound + TAIL);
    return end > open.start ? this.split(open, end) : undefined;
  }

  private leadInBefore(reading: number): number {
    return Math.max(this.usedUpTo, reading - LEAD_IN);
  }

  private thresholdOver(roomDb: number): number {
    const spokenDb = this.open?.confirmed ? percentile(this.open.loudDb.slice(-ROOM_MEMORY), 0.8) : undefined;
    const voiceDb = this.voiceDb ?? spokenDb;
    if (voiceDb === undefined) return roomDb + THRESHOLD.beforeAnyVoiceDb;
    return (
      roomDb +
      Math.max(THRESHOLD.leastDb, Math.min(THRESHOLD.mostDb, THRESHOLD.share[this.options.meter] * (voiceDb - roomDb)))
    );
  }

  /** When this confirms speech that follows a long murmur, gives the murmur as a stretch of its own. */
  private confirm(open: Open): Stretch | undefined {
    open.loudAt = [...open.loudAt.slice(1 - CONFIRM), this.now];
    const [first = 0] = open.loudAt;
    if (open.confirmed || open.loudAt.length < CONFIRM || this.now - first >= CONFIRM_WITHIN) return undefined;
    const start = this.leadInBefore(first);
    const murmur = start - open.start > MURMUR ? this.split(open, start) : undefined;
    open.confirmed = true;
    return open.soundCount - CONFIRM >= SHORT_WORD ? murmur : undefined;
  }

  /** Gives the open stretch up to `end`, and lets it go on from there. */
  private split(open: Open, end: number): Stretch {
    const { start, confirmed, loudDb } = open;
    const db = loudDb.length > 0 ? percentile(loudDb, 0.8) : this.voiceDb;
    const belowVoiceDb = db === undefined ? 0 : (this.voiceDb ?? db) - db;
    const faint = !confirmed || (this.options.thresholdDb === undefined && belowVoiceDb > FAINT_BELOW_VOICE_DB);
    if (!faint)
      this.voiceDb =
        this.voiceDb === undefined ? db : this.voiceDb - Math.min(0.5, loudDb.length / TEACHING) * belowVoiceDb;
    open.loudDb = [];
    open.start = this.usedUpTo = end;
    return { startMs: start * READING_MS, endMs: end * READING_MS, faint };
  }
}
