import { MAX_CHUNK_BYTES, uploadReply, type Take } from '@obt/rules';
import { sql } from 'kysely';
import type { Seat } from '../device';
import { audioFileId, hasAudio, unsentAudio } from '../local/audio';
import type { Parts } from '../parts';
import { audioForNextSteps } from '../views/passages';
import { failedWith, ServerError } from './api';

const SMALLEST_CHUNK_BYTES = 16_000;
/** A chunk should take about this long: little is lost to a reset, and little to round trips. */
const CHUNK_MS = 8_000;

const mediaPath = (orgId: string, takeId: string) => `/media/${takeId}?org=${orgId}`;

/** Moves audio up and down in chunks that resume and are sized to the link. */
export class Transfers {
  private chunkBytes = 4 * SMALLEST_CHUNK_BYTES;
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly parts: Parts) {}

  /** Sends what others are waiting to hear first. One take's trouble stops no other; the last trouble is thrown. */
  async uploadAll(): Promise<void> {
    const tried = new Set<string>();
    let trouble: unknown;
    for (;;) {
      const next = (await this.readyToUpload()).find(({ take_id }) => !tried.has(take_id));
      if (!next) break;
      tried.add(next.take_id);
      try {
        await this.upload(next.user_id, next.org_id, next.take_id);
      } catch (error) {
        if (failedWith(error, 'unreachable')) throw error;
        // A restored server may not know a teammate's take until their phone has told it.
        if (next.op_id || !failedWith(error, 'notFound')) trouble = error;
      }
    }
    if (trouble) throw trouble;
  }

  /** Fetches ahead what the people on this phone will need to hear, so that they can do it offline. */
  async downloadAhead(seats: Seat[]): Promise<void> {
    for (const seat of seats) {
      for (const { passageId, take } of await audioForNextSteps(this.parts.device.db, seat)) {
        await this.download(seat, passageId, take).catch((error: unknown) => {
          if (!failedWith(error, 'notFound', 'audioNotUploaded', 'audioDamaged')) throw error;
        });
      }
    }
  }

  /** Resolves once the take's audio is on this phone. */
  download(seat: Seat, passageId: string, take: Pick<Take, 'id' | 'audio'>): Promise<void> {
    const fileId = audioFileId(seat.orgId, take.id);
    const running =
      this.downloads.get(fileId) ?? this.fetch(seat, passageId, take).finally(() => this.downloads.delete(fileId));
    this.downloads.set(fileId, running);
    return running;
  }

  /** Each with someone to send it: its author if they are signed in, or else a teammate on this phone. */
  private readyToUpload() {
    return unsentAudio(this.parts.device.db)
      .innerJoin('seats', 'seats.org_id', 'audio.org_id')
      .innerJoin('people', 'people.user_id', 'seats.user_id')
      .leftJoin('records', (join) =>
        join
          .onRef('records.org_id', '=', 'audio.org_id')
          .onRef('records.scope', '=', 'audio.passage_id')
          .on('records.kind', '=', 'take')
          .onRef('records.id', '=', 'audio.take_id'),
      )
      .select(['audio.org_id', 'take_id', 'op_id', 'seats.user_id'])
      .where('ops.confirmed', 'is not', 0)
      .where('expired', '=', 0)
      .where(sql<boolean>`(seats.member_id = ops.member_id or audience in (select value from json_each(audiences)))`)
      .orderBy(sql`data ->> 'shared'`, 'desc')
      .orderBy(sql`seats.member_id = ops.member_id`, 'desc')
      .orderBy('ops.seq')
      .execute();
  }

  private async upload(userId: string, orgId: string, takeId: string): Promise<void> {
    const { api, device, changes } = this.parts;
    const audio = await device.files.read(audioFileId(orgId, takeId));
    if (!audio) throw new ServerError('audioDamaged');
    const post = (offset: number, bytes: Uint8Array) =>
      api.as(userId, { method: 'POST', path: `${mediaPath(orgId, takeId)}&offset=${offset}`, bytes }, uploadReply);

    // Asking where the server stands costs a round trip, which only a take of several chunks repays.
    let state = audio.length > this.chunkBytes ? await post(0, new Uint8Array()) : { offset: 0, stored: false };
    while (!state.stored) {
      const { offset } = state;
      const chunk = audio.subarray(offset, offset + this.chunkBytes);
      state = await this.paced(chunk.length, () => post(offset, chunk));
      if (!state.stored && state.offset === offset) throw new ServerError('serverError');
    }
    await device.db
      .updateTable('audio')
      .set({ on_server: 1 })
      .where('org_id', '=', orgId)
      .where('take_id', '=', takeId)
      .execute();
    changes.emit({ type: 'sync' });
  }

  private async fetch({ userId, orgId }: Seat, passageId: string, take: Pick<Take, 'id' | 'audio'>): Promise<void> {
    const { api, device, changes } = this.parts;
    const { db } = device;
    if (await hasAudio(db, orgId, take.id)) return;
    const key = { org_id: orgId, take_id: take.id };
    const { size, sha256 } = take.audio;

    const audio = new Uint8Array(size);
    let received = 0;
    const append = (bytes: Uint8Array) => {
      audio.set(bytes, received);
      received += bytes.length;
    };
    const earlier = db
      .selectFrom('download_parts')
      .select('bytes')
      .where((eb) => eb.and(key));
    for (const { bytes } of await earlier.orderBy('start').execute()) append(bytes);

    while (received < size) {
      const start = received;
      const length = Math.min(this.chunkBytes, size - start);
      const headers = { range: `bytes=${start}-${start + length - 1}` };
      const bytes = await this.paced(length, () =>
        api.bytesAs(userId, { method: 'GET', path: mediaPath(orgId, take.id), headers }),
      );
      if (bytes.length !== length) throw new ServerError('unreachable');
      append(bytes);
      if (received < size)
        await db
          .replaceInto('download_parts')
          .values({ ...key, start, bytes })
          .execute();
    }

    const isWhole = (await device.sha256(audio)) === sha256;
    if (isWhole) {
      await device.files.write(audioFileId(orgId, take.id), audio);
      await db
        .replaceInto('audio')
        .values({ ...key, passage_id: passageId, op_id: null, size, on_server: 1 })
        .execute();
    }
    await db
      .deleteFrom('download_parts')
      .where((eb) => eb.and(key))
      .execute();
    if (!isWhole) throw new ServerError('audioDamaged');
    changes.emit({ type: 'sync' });
  }

  private async paced<T>(bytes: number, move: () => Promise<T>): Promise<T> {
    const { clock } = this.parts.device;
    const resize = (wanted: number) => {
      this.chunkBytes = Math.round(Math.min(Math.max(wanted, SMALLEST_CHUNK_BYTES), MAX_CHUNK_BYTES));
    };
    const startedAt = clock.now();
    try {
      const moved = await move();
      const fitting = (bytes * CHUNK_MS) / Math.max(1, clock.now() - startedAt);
      if (bytes >= this.chunkBytes) resize(Math.min(fitting, 4 * bytes));
      return moved;
    } catch (error) {
      resize(this.chunkBytes / 2);
      throw error;
    }
  }
}
