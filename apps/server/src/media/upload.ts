import type { uploadReply } from '@obt/rules';
import type { z } from 'zod';
import { headOf } from '../db/counter';
import type { Media } from '../db/tables';
import { Refusal } from '../errors';
import { ABANDONED_MS, schedule } from '../jobs/schedule';
import { formatCursor, witnessOf } from '../sync/cursor';
import { announce, inspect, keyOf, type Library } from './library';

const GATHER = { bytes: 512_000, ms: 1_000 };

/** Fewer and larger pieces, since a write to a bucket is a request. What came before a cut is still given. */
async function* gathered(body: AsyncIterable<Uint8Array> | []): AsyncGenerator<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let [bytes, since] = [0, performance.now()];
  try {
    for await (const piece of body) {
      pieces.push(piece);
      if ((bytes += piece.length) < GATHER.bytes && performance.now() - since < GATHER.ms) continue;
      [bytes, since] = [0, performance.now()];
      yield Buffer.concat(pieces.splice(0));
    }
  } finally {
    if (pieces.length > 0) yield Buffer.concat(pieces);
  }
}

/** Takes audio in piece by piece as it arrives, so that a request which is cut off still counts to its last byte. */
export class Uploads {
  /** What each file is busy with. A phone's retry may overtake its own first try. */
  private readonly busy = new Map<string, Promise<unknown>>();

  constructor(private readonly library: Library) {}

  async receive(
    media: Media,
    offset: number,
    body: AsyncIterable<Uint8Array> | [],
  ): Promise<z.output<typeof uploadReply>> {
    const { db, clock } = this.library;
    const { org_id, take_id } = media;
    const key = keyOf(media);
    // A file that is already there is not taken on trust: the phone may be about to let go of the last good copy.
    if ((await this.inTurn(key, () => inspect(this.library.media, media))) !== 'sound' && media.stored) {
      await announce(this.library, media);
    }
    let reached = await this.inTurn(key, () => this.add(media, offset, new Uint8Array()));
    const reachedBefore = reached;
    try {
      for await (const piece of gathered(body)) {
        if (offset + piece.length > media.size) throw new Refusal('tooLarge');
        reached = await this.inTurn(key, () => this.add(media, offset, piece));
        offset += piece.length;
      }
    } finally {
      if (reached > reachedBefore && reached < media.size) {
        await schedule(db, { kind: 'dropUpload', org_id, take_id }, clock() + ABANDONED_MS);
      }
    }
    if (reached < media.size) return { offset: reached, stored: false };
    // Also needed when the file was there and the database didn't know: after a crash, or a restore.
    await announce(this.library, media);
    return { offset: reached, stored: true, witness: formatCursor([witnessOf(org_id, await headOf(db, org_id))]) };
  }

  /** Gives how many bytes the server has. All of them means that the file is checked and stored. */
  private async add(media: Media, offset: number, piece: Uint8Array): Promise<number> {
    const { media: store } = this.library;
    const key = keyOf(media);
    if (await store.isStored(key)) return media.size;
    let staged = await store.stagedBytes(key);
    if (offset <= staged && staged < offset + piece.length) {
      await store.stage(key, staged, piece.subarray(staged - offset));
      staged = offset + piece.length;
    }
    if (staged >= media.size && !(await store.store(key, media.sha256))) throw new Refusal('audioDamaged');
    return staged;
  }

  private inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
    const turn = (this.busy.get(key) ?? Promise.resolve()).then(work, work);
    this.busy.set(key, turn);
    return turn.finally(() => this.busy.get(key) === turn && this.busy.delete(key));
  }
}
