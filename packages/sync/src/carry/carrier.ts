import { statement, TEAM_SCOPE, type Op } from '@obt/rules';
import { anyOf, loadScopes } from '@obt/store';
import { gunzipSync, gzipSync, strToU8 } from 'fflate';
import type { z } from 'zod';
import type { Seat } from '../device';
import { audioFileId } from '../local/audio';
import { writePreference } from '../local/preferences';
import type { Parts } from '../parts';
import type { Syncer } from '../remote/syncer';
import { isSignedBy, sign } from '../signatures';
import { contentsSchema, labelSchema, type Contents } from './contents';
import { CarryRefused, openEnvelope, startEnvelope, type Sink, type Source } from './envelope';
import { gather, TOLD_KEY, type Choice } from './gather';
import { ownKeys } from './keys';
import { isHarmless, keyring, merge, parseCarried, storeAudio } from './merge';

type OnProgress = (share: number) => unknown;

export interface Opened {
  orgId: string;
  senderName: string;
  ops: number;
  passages: number;
  takes: number;
  bytes: number;
  /** Ops without their author's signature, and recordings that are cut off or damaged. */
  forged: number;
  lacking: number;
}

/** Work that travels in a file. Its methods throw `CarryRefused`. */
export class Carrier {
  constructor(
    private readonly parts: Parts,
    private readonly syncer: Syncer,
  ) {}

  async describe(seat: Seat, choice: Choice) {
    const { sender, ops, audio, bytes, boxKeys } = await gather(
      this.parts.device.db,
      seat,
      this.parts.deviceId,
      choice,
    );
    return { canSend: sender !== undefined, ops: ops.length, audio, bytes, readers: boxKeys.length };
  }

  /** Holds one recording in memory at a time. */
  async write(seat: Seat, choice: Choice, write: Sink, onProgress?: OnProgress): Promise<void> {
    const { device, deviceId } = this.parts;
    const { db } = device;
    const { orgId } = seat;
    const { sender, boxKeys, rows, delivered, audio, ...found } = await gather(db, seat, deviceId, choice);
    if (!sender) throw new CarryRefused('noKey');
    const { signing } = await ownKeys(device);
    const steps = found.ops.length + audio.length;
    let done = 0;

    const ops: Contents['ops'] = [];
    for (const row of found.ops) {
      const op = JSON.parse(row.op) as Op;
      const signature = row.signature ?? sign(signing, statement.op(op));
      if (!row.signature) await db.updateTable('ops').set({ signature }).where('id', '=', op.id).execute();
      ops.push([op, signature]);
      await onProgress?.(++done / steps);
    }
    const contents = gzipSync(strToU8(JSON.stringify({ rows, ops, delivered, audio } satisfies Contents)), {
      mtime: 0,
    });
    const signature = sign(signing, statement.file(orgId, await device.sha256(contents)));
    const addFrame = await startEnvelope(device, boxKeys, write);
    await addFrame(strToU8(JSON.stringify({ orgId, sender, signature })));
    await addFrame(contents);
    for (const { takeId, size } of audio) {
      const bytes = await device.files.read(audioFileId(orgId, takeId));
      // A file that has gone keeps its place, and its reader is told that it is damaged.
      await addFrame(bytes?.length === size ? bytes : new Uint8Array(size));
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
    await writePreference(
      db,
      seat.memberId,
      TOLD_KEY,
      rows.reduce((newest, [, , , version]) => Math.max(newest, version), 0),
    );
  }

  /** Whatever is sound in the file is merged, and opening it again adds only what is still lacking. */
  async open(source: Source, onProgress?: OnProgress): Promise<Opened> {
    const { device, changes } = this.parts;
    const { db } = device;
    const nextFrame = await openEnvelope(device, source);
    const { orgId, sender, signature } = this.parse(labelSchema, await nextFrame());
    const seats = await db
      .selectFrom('seats')
      .innerJoin('people', 'people.user_id', 'seats.user_id')
      .select(['member_id', 'server_key'])
      .where('org_id', '=', orgId)
      .execute();
    if (!seats[0]) throw new CarryRefused('notForMe');
    const packed = await nextFrame();
    if (!packed) throw new CarryRefused('damaged');
    const keys = await keyring(db, orgId, seats[0].server_key);
    if (
      !keys.offer(sender) ||
      !isSignedBy(sender.signKey, statement.file(orgId, await device.sha256(packed)), signature)
    )
      throw new CarryRefused('unknownSender');
    const contents = this.parse(contentsSchema, gunzipSync(packed));

    // A removed member's ops go on to be held for an admin, but their word on the server's rows counts for nothing.
    const readSender = async () =>
      (await loadScopes(db, orgId, [TEAM_SCOPE]))(TEAM_SCOPE).get('member', sender.memberId);
    const { rows: told, delivered } = (await readSender())?.active === false ? { rows: [], delivered: [] } : contents;
    const here = seats.map(({ member_id }) => member_id);
    const rows = told
      .map(parseCarried)
      .filter(
        (row) =>
          isHarmless(row, here) &&
          (row.table !== 'phoneKey' || !row.data || (row.id === row.data.id && keys.offer(row.data))),
      );

    const known = await db
      .selectFrom('ops')
      .select('id')
      .where('id', 'in', anyOf(contents.ops.map(([{ id }]) => id)))
      .execute();
    const knownIds = new Set(known.map(({ id }) => id));
    const fresh = contents.ops.filter(([{ id }]) => !knownIds.has(id));
    const steps = fresh.length + contents.audio.length;
    let done = 0;
    const ops: Contents['ops'] = [];
    for (const signed of fresh) {
      if (keys.isSigned(...signed)) ops.push(signed);
      await onProgress?.(++done / steps);
    }

    const { scopes, passages } = await merge(db, orgId, { rows, ops, delivered });
    const opened = {
      orgId,
      ops: ops.length,
      passages,
      forged: fresh.length - ops.length,
      takes: 0,
      bytes: 0,
      lacking: 0,
    };
    try {
      for (const listed of contents.audio) {
        const outcome = await storeAudio(device, orgId, listed, await nextFrame(listed.size));
        if (outcome === 'lacking') opened.lacking += 1;
        if (outcome === 'stored') Object.assign(opened, { takes: opened.takes + 1, bytes: opened.bytes + listed.size });
        await onProgress?.(++done / steps);
      }
    } finally {
      changes.emit({ type: 'rows', orgId, scopes }, { type: 'sync' });
      this.syncer.afterWrite();
    }
    return { ...opened, senderName: (await readSender())?.displayName ?? '' };
  }

  private parse<Parsed>(schema: z.ZodType<Parsed>, bytes: Uint8Array | undefined): Parsed {
    if (!bytes) throw new CarryRefused('damaged');
    const parsed = schema.safeParse(JSON.parse(this.parts.device.decodeText(bytes)));
    // It is whole, or it would not have been decrypted.
    if (!parsed.success) throw new CarryRefused('tooNew');
    return parsed.data;
  }
}
