import { concatBytes } from '@obt/audio';
import { loadScopes } from '@obt/store';
import { sql } from 'kysely';
import { audioFileId, isAudio, originOf, readAudio, type AudioKey } from '../local/audio';
import type { Parts } from '../parts';
import type { Transfer } from '../views/transfers';
import { Watched } from '../watched';
import { ServerError } from './api';
import { mediaPath } from './upload';

export type Wanted = Omit<Transfer, 'way' | 'urgent'>;

/** Takes on their way down. What has arrived is kept in the database, so they go on at the byte after a restart. */
export class Downloads {
  /** How much has arrived of each file that is coming, from 0 to 1. */
  readonly shares = new Watched<Readonly<Record<string, number>>>({});
  private readonly stepping = new Map<string, Promise<number>>();

  constructor(private readonly parts: Parts) {}

  /** Makes one request, and gives the number of bytes that this phone has. All of them means checked and stored. */
  step(wanted: Wanted): Promise<number> {
    const fileId = audioFileId(wanted.seat.orgId, wanted.takeId);
    const show = (bytes: number | undefined) => {
      const { [fileId]: _, ...others } = this.shares.get();
      this.shares.set(
        bytes === undefined || bytes >= wanted.size ? others : { ...others, [fileId]: bytes / wanted.size },
      );
    };
    const running =
      this.stepping.get(fileId) ??
      this.fetchChunk(wanted, show)
        .then(
          (bytes) => (show(bytes), bytes),
          (error: unknown) => (show(undefined), Promise.reject(error)),
        )
        .finally(() => this.stepping.delete(fileId));
    this.stepping.set(fileId, running);
    return running;
  }

  private async fetchChunk(wanted: Wanted, show: (bytes: number) => void): Promise<number> {
    const { api, device, link } = this.parts;
    const { db } = device;
    const { seat, takeId, size } = wanted;
    const key = { org_id: seat.orgId, take_id: takeId };
    if (await readAudio(db, key)) return size;
    const earlier = db.selectFrom('download_parts').where(isAudio(key));
    const { start } = await earlier.select(sql<number>`total(length(bytes))`.as('start')).executeTakeFirstOrThrow();

    const request = (length: number) =>
      api.bytesAs(seat.userId, {
        method: 'GET',
        path: mediaPath(wanted),
        headers: { range: `bytes=${start}-${Math.min(start + length, size) - 1}` },
        onReceived: (bytes) => show(start + bytes),
      });
    const bytes = await link.chunks.time(request, (received, length) => received.length === length);
    if (bytes.length === 0) throw new ServerError('unreachable');
    if (start + bytes.length < size) {
      await db
        .insertInto('download_parts')
        .values({ ...key, start, bytes })
        .execute();
      return start + bytes.length;
    }
    const parts = start > 0 ? await earlier.select('bytes').orderBy('start').execute() : [];
    await this.store(wanted, key, concatBytes([...parts.map((part) => part.bytes), bytes]));
    return size;
  }

  private async store(wanted: Wanted, key: AudioKey, audio: Uint8Array): Promise<void> {
    const { api, device, changes } = this.parts;
    const { seat, passageId, size, sha256 } = wanted;
    const isWhole = (await device.sha256(audio)) === sha256;
    if (isWhole) await device.files.write(audioFileId(key.org_id, key.take_id), audio);
    await device.db.transaction().execute(async (trx) => {
      await trx.deleteFrom('download_parts').where(isAudio(key)).execute();
      if (!isWhole) return;
      const scope = (await loadScopes(trx, key.org_id, [passageId]))(passageId);
      const origin = originOf(key.org_id, scope, key.take_id);
      // By the take's row and not by this download, since only a row is one of the writes that a cursor vouches for.
      const on_server = scope.get('take', key.take_id)?.uploaded || !origin ? 1 : 0;
      const row = { ...key, passage_id: passageId, op_id: null, origin: JSON.stringify(origin ?? null), size };
      await trx
        .replaceInto('audio')
        .values({ ...row, on_server, unusable: 0 })
        .execute();
    });
    if (isWhole) return changes.emit({ type: 'sync' });
    // An empty upload has the server check its own file, and ask the phones for it if that is where the damage is.
    await api.bytesAs(seat.userId, { method: 'POST', path: mediaPath(wanted), bytes: new Uint8Array() });
    throw new ServerError('audioDamaged');
  }
}
