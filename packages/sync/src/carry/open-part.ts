import { statement, TEAM_SCOPE } from '@obt/rules';
import { anyOf, loadScopes } from '@obt/store';
import { gunzipSync } from 'fflate';
import type { z } from 'zod';
import type { Device } from '../device';
import type { Parts } from '../parts';
import { isSignedBy } from '../signatures';
import { contentsSchema, labelSchema, type Contents } from './contents';
import { CarryRefused, type NextFrame } from './envelope';
import { isHarmless, keyring, merge, parseCarried, storeAudio } from './merge';

export type OnProgress = (share: number) => unknown;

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
  /** The work has come, but not all of the server's news that follows it. */
  isCutOff?: boolean;
}

function parse<Parsed>(device: Device, schema: z.ZodType<Parsed>, bytes: Uint8Array | undefined): Parsed {
  if (!bytes) throw new CarryRefused('damaged');
  const parsed = schema.safeParse(JSON.parse(device.decodeText(bytes)));
  // It is whole, or it would not have been decrypted.
  if (!parsed.success) throw new CarryRefused('tooNew');
  return parsed.data;
}

/** Merges what is sound in the next part of a file, which counts for its share of the file's progress. */
export async function openPart(
  { device, changes }: Parts,
  nextFrame: NextFrame,
  onProgress?: OnProgress,
): Promise<Opened & Pick<Contents, 'partsLeft'>> {
  const { db } = device;
  const { orgId, sender, signature } = parse(device, labelSchema, await nextFrame());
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
  if (!keys.offer(sender) || !isSignedBy(sender.signKey, statement.file(orgId, await device.sha256(packed)), signature))
    throw new CarryRefused('unknownSender');
  const contents = parse(device, contentsSchema, gunzipSync(packed));

  // A removed member's ops go on to be held for an admin, but their word on the server's rows counts for nothing.
  const readSender = async () => (await loadScopes(db, orgId, [TEAM_SCOPE]))(TEAM_SCOPE).get('member', sender.memberId);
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
  const steps = (fresh.length + contents.audio.length) * (contents.partsLeft + 1);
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
  }
  return { ...opened, senderName: (await readSender())?.displayName ?? '', partsLeft: contents.partsLeft };
}
