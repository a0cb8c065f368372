import {
  checkSound,
  concatBytes,
  cut,
  durationMsOf,
  FrameScanner,
  READING_MS,
  readM4a,
  roomAndVoice,
  soundFromAdts,
  unpackLevel,
  writeM4a,
  type Sound,
} from '@obt/audio';
import type { About, Range, TakeKind } from '@obt/rules';
import type { Seat } from '../device';
import { audioFileId } from '../local/audio';
import type { PhoneDb } from '../local/tables';
import type { Phone, Recording } from '../phone';
import type { Microphone } from './microphone';

/** A sitting is one run of the microphone. Its audio lies in the database until it has become takes. */

export interface RecordingRequest {
  seat: Seat;
  /** For study audio, its topic's scope. */
  passageId: string;
  kind: TakeKind | 'term';
  studyId?: string;
  about?: About;
  covers?: Range;
  /** The words to be read aloud, to show while recording. */
  script?: string;
  basisId?: string;
  handsFree?: boolean;
  thresholdDb?: number;
}

export interface Sitting {
  id: string;
  request: RecordingRequest;
}

export interface Span {
  startMs: number;
  endMs: number;
  faint?: boolean;
}

/** Speech stands at least this far above the room. */
const SPEECH_RANGE_DB = 10;

const piecesOf = (db: PhoneDb, { id }: Sitting) => db.selectFrom('sitting_pieces').where('sitting_id', '=', id);

/** Frames and levels reach the database at their own pace, so each has its own pieces. */
async function readSpan(
  db: PhoneDb,
  sitting: Sitting,
  { startMs, endMs }: Span,
  tail: Uint8Array,
): Promise<Sound | undefined> {
  const pieces = await piecesOf(db, sitting).selectAll().where('end_ms', '>', startMs).orderBy('start_ms').execute();
  const frames = pieces.filter(({ holds }) => holds === 'frames');
  const levels = pieces.filter(({ holds }) => holds === 'levels');
  const sound = soundFromAdts(concatBytes([...frames.map(({ bytes }) => bytes), tail]), new Uint8Array());
  if (!sound) return undefined;
  const soundStartMs = frames[0]?.start_ms ?? startMs;
  const readingAt = (ms: number) => Math.max(0, Math.round((ms - (levels[0]?.start_ms ?? 0)) / READING_MS));
  const span = cut(sound, startMs - soundStartMs, endMs - soundStartMs);
  const readings = concatBytes(levels.map(({ bytes }) => bytes));
  const spanLevels = readings.subarray(readingAt(startMs), readingAt(startMs + durationMsOf(span)));
  return span.frameSizes.length > 0 ? { ...span, levels: spanLevels } : undefined;
}

/** Marks the audio up to here as dealt with, and drops the pieces that hold nothing later. */
export async function release(db: PhoneDb, { id }: Sitting, upToMs: number): Promise<void> {
  await db.updateTable('sittings').set({ done_ms: upToMs }).where('id', '=', id).execute();
  await db.deleteFrom('sitting_pieces').where('sitting_id', '=', id).where('end_ms', '<=', upToMs).execute();
}

/** Turns sittings into takes. */
export class Sittings {
  constructor(
    private readonly phone: Phone,
    private readonly microphone: Microphone,
  ) {}

  /** Saves a span as a take and releases it, in one transaction. Gives the take's id, if the span had audio. */
  async saveSpan(sitting: Sitting, span: Span): Promise<string | undefined> {
    const sound = await readSpan(this.phone.db, sitting, span, new Uint8Array());
    return sound && this.saveSound(sitting, sound, span.faint, (trx) => release(trx, sitting, span.endMs));
  }

  /** Makes a take of whatever a sitting still holds, after a stop or a kill alike, and ends the sitting. */
  async close(sitting: Sitting): Promise<string | undefined> {
    const { db } = this.phone;
    const stored = await db.selectFrom('sittings').selectAll().where('id', '=', sitting.id).executeTakeFirst();
    if (!stored) return undefined;
    const { file_uri, read_bytes, done_ms } = stored;
    const finish = (trx: PhoneDb) => finishSitting(trx, sitting);

    let takeId: string | undefined;
    if (!stored.finished) {
      const tail = file_uri ? await this.microphone.readFile(file_uri, read_bytes) : new Uint8Array();
      const sound = await readSpan(db, sitting, { startMs: done_ms, endMs: Infinity }, tail);
      if (sound) {
        const { roomDb, voiceDb } = roomAndVoice(Array.from(sound.levels, unpackLevel));
        takeId = await this.saveSound(
          sitting,
          sound,
          sitting.request.handsFree && voiceDb - roomDb < SPEECH_RANGE_DB,
          finish,
        );
      } else if (read_bytes === 0 && tail.length > MAX_FRAME_BYTES && new FrameScanner().push(tail).length === 0) {
        takeId = await this.save(
          sitting,
          { bytes: tail, format: 'aac', durationMs: 0 },
          { fault: 'unplayable' },
          finish,
        );
      }
    }
    if (file_uri) await this.microphone.removeFile(file_uri);
    await db.transaction().execute(async (trx) => {
      await finish(trx);
      await trx.deleteFrom('sittings').where('id', '=', sitting.id).execute();
    });
    return takeId;
  }

  /** Gives the number of takes that were rescued. If one fails, it throws only after trying the others. */
  async closeAll(): Promise<number> {
    let rescued = 0;
    const failures: unknown[] = [];
    for (const { id, request } of await this.phone.db.selectFrom('sittings').select(['id', 'request']).execute()) {
      const sitting = { id, request: JSON.parse(request) as RecordingRequest };
      if (await this.close(sitting).catch((error: unknown) => void failures.push(error))) rescued += 1;
    }
    if (failures.length > 0) throw failures[0];
    return rescued;
  }

  private saveSound(sitting: Sitting, sound: Sound, faint: boolean | undefined, alongside: Alongside): Promise<string> {
    const audio = { bytes: writeM4a(sound), format: 'm4a', durationMs: durationMsOf(sound) } as const;
    return this.save(
      sitting,
      audio,
      { fault: checkSound(sound.levels, this.microphone.meter), faint: faint || undefined },
      alongside,
    );
  }

  private async save(
    { id, request: { seat, passageId, kind, basisId, handsFree, studyId, about, covers } }: Sitting,
    audio: Pick<Recording, 'bytes' | 'format' | 'durationMs'>,
    { fault, faint }: Pick<Extract<Recording, { command: 'recordTake' }>['args'], 'fault' | 'faint'>,
    alongside: Alongside,
  ): Promise<string> {
    const { phone } = this;
    const args = { takeId: phone.newId(), fault };
    const sittingId = handsFree ? id : undefined;
    const call =
      kind === 'study' || kind === 'term'
        ? ({
            command: kind === 'term' ? 'recordTerm' : 'recordStudy',
            args: { ...args, scopeId: passageId, studyId },
          } as const)
        : kind === 'note'
          ? ({ command: 'recordNote', args: { ...args, passageId, about } } as const)
          : ({ command: 'recordTake', args: { ...args, passageId, kind, basisId, faint, sittingId, covers } } as const);
    await phone.saveRecording(seat, { ...call, ...audio }, async (trx) => {
      // The sitting's copy goes only once the take's file reads back whole.
      const written = await phone.device.files.read(audioFileId(seat.orgId, args.takeId));
      if (written?.length !== audio.bytes.length || (audio.format === 'm4a' && !readM4a(written))) {
        throw new Error('The take did not read back as it was written');
      }
      await alongside(trx);
    });
    return args.takeId;
  }
}

type Alongside = (trx: PhoneDb) => Promise<void>;

/** A file no longer than this, without one whole frame, was cut off before it held any sound. */
const MAX_FRAME_BYTES = 2_048;

/** Nothing more will be made of this sitting, though its file may still have to be removed. */
export async function finishSitting(trx: PhoneDb, { id }: Sitting): Promise<void> {
  await trx.updateTable('sittings').set({ finished: 1 }).where('id', '=', id).execute();
  await trx.deleteFrom('sitting_pieces').where('sitting_id', '=', id).execute();
}
