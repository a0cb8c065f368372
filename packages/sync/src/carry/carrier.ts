import { statement, type Op } from '@obt/rules';
import { anyOf } from '@obt/store';
import { gzipSync, strToU8 } from 'fflate';
import type { Seat } from '../device';
import { audioFileId } from '../local/audio';
import { writePreference } from '../local/preferences';
import type { Parts } from '../parts';
import type { Syncer } from '../remote/syncer';
import { sign } from '../signatures';
import type { Contents } from './contents';
import { CarryRefused, openEnvelope, startEnvelope, type Sink, type Source } from './envelope';
import { gather, readNews, TOLD_KEY, type Choice } from './gather';
import { ownKeys } from './keys';
import { openPart, type OnProgress, type Opened } from './open-part';

/** Work that travels in a file. Its methods throw `CarryRefused`. */
export class Carrier {
  constructor(
    private readonly parts: Parts,
    private readonly syncer: Syncer,
  ) {}

  async describe(seat: Seat, choice: Choice) {
    const { device, deviceId } = this.parts;
    const { ops, audio, bytes, boxKeys } = await device.db
      .transaction()
      .execute((trx) => gather(trx, seat, deviceId, choice));
    return { ops: ops.length, audio, bytes, readers: boxKeys.length };
  }

  /** Holds one recording, or one part of the records, in memory at a time. */
  async write(seat: Seat, choice: Choice, write: Sink, onProgress?: OnProgress): Promise<void> {
    const { device, deviceId } = this.parts;
    const { db } = device;
    const { orgId } = seat;
    const { sender, boxKeys, audio, parts, firstNews, ...found } = await db.transaction().execute(async (trx) => {
      const gathered = await gather(trx, seat, deviceId, choice);
      return { ...gathered, firstNews: await readNews(trx, orgId, gathered.parts[0] ?? []) };
    });
    if (!sender) throw new CarryRefused('noKey');
    const { signing } = await ownKeys(device);
    const steps = found.ops.length + audio.length + parts.length - 1;
    let done = 0;

    const ops: Contents['ops'] = [];
    for (const row of found.ops) {
      const op = JSON.parse(row.op) as Op;
      const signature = row.signature ?? sign(signing, statement.op(op));
      if (!row.signature) await db.updateTable('ops').set({ signature }).where('id', '=', op.id).execute();
      ops.push([op, signature]);
      await onProgress?.(++done / steps);
    }
    const addFrame = await startEnvelope(device, boxKeys, write);
    let partsLeft = parts.length;
    async function addPart(contents: Omit<Contents, 'partsLeft'>) {
      const packed = gzipSync(strToU8(JSON.stringify({ ...contents, partsLeft: --partsLeft })), { mtime: 0 });
      const signature = sign(signing, statement.file(orgId, await device.sha256(packed)));
      await addFrame(strToU8(JSON.stringify({ orgId, sender, signature })));
      await addFrame(packed);
    }
    await addPart({ ...firstNews, ops, audio });
    for (const { takeId, size } of audio) {
      const bytes = await device.files.read(audioFileId(orgId, takeId));
      // A file that has gone keeps its place, and its reader is told that it is damaged.
      await addFrame(bytes?.length === size ? bytes : new Uint8Array(size));
      await onProgress?.(++done / steps);
    }
    for (const scopes of parts.slice(1)) {
      const news = await db.transaction().execute((trx) => readNews(trx, orgId, scopes));
      await addPart({ ...news, ops: [], audio: [] });
      await onProgress?.(++done / steps);
    }

    if (typeof choice === 'object') return;
    const takeIds = anyOf(audio.map(({ takeId }) => takeId));
    await db
      .updateTable('audio')
      .set({ passed_on: 1 })
      .where('org_id', '=', orgId)
      .where('take_id', 'in', takeIds)
      .execute();
    await writePreference(db, seat.memberId, TOLD_KEY, found.newest);
  }

  /** Whatever is sound in the file is merged, and opening it again adds only what is still lacking. */
  async open(source: Source, onProgress?: OnProgress): Promise<Opened> {
    const nextFrame = await openEnvelope(this.parts.device, source);
    const { partsLeft, ...opened } = await openPart(this.parts, nextFrame, onProgress).finally(() =>
      this.syncer.afterWrite(),
    );
    for (let done = 1; done <= partsLeft; done++) {
      const part = await openPart(this.parts, nextFrame).catch((error: unknown) =>
        error instanceof CarryRefused ? undefined : Promise.reject(error),
      );
      if (!part) return { ...opened, isCutOff: true };
      opened.passages += part.passages;
      await onProgress?.((done + 1) / (partsLeft + 1));
    }
    return opened;
  }
}
