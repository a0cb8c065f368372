import { randomBytes } from 'node:crypto';
import {
  audioFileId,
  KEEP_OFFLINE_KEY,
  Phone,
  readLackingAmount,
  readSpareAmount,
  THIS_PHONE,
  WIFI_ONLY_KEY,
  writePreference,
} from '@obt/sync';
import { expect, test } from 'vitest';
import { VOICE } from '../sample';
import { goOffline, goOnline, hear, setNetwork, statusOf, storedAudio, teamAt } from './harness';

const LONG_TAKE = { bytes: new Uint8Array(randomBytes(900_000)), format: 'm4a', durationMs: 150_000 };

/** Gives the list of what moves, in order: `records`, or a take's id. */
function watch(actor, beforeEach = async () => {}) {
  const moved = [];
  setNetwork(actor, async ({ url }, deliver) => {
    const what = /media\/(\w+)/.exec(url)?.[1] ?? 'records';
    if (moved.at(-1) !== what) moved.push(what);
    await beforeEach(what);
    return deliver();
  });
  return moved;
}

/** A link that carries this much audio, cutting the request that passes it, and is then down. Counts what it carries. */
function ration(actor, bytes, carried) {
  setNetwork(actor, async ({ url, body }, deliver) => {
    if (bytes <= 0) throw new Error('down');
    if (!url.includes('/media/')) return deliver();
    const reply = await deliver(body && { body: body.subarray(0, bytes) });
    const length = Math.min(bytes, (body ?? reply.body).length);
    bytes -= length;
    carried.bytes += length;
    if (body && length < body.length) throw new Error('reset');
    return body ? reply : { ...reply, body: reply.body.subarray(0, length) };
  });
}

test('uploads and downloads go on at the byte, across resets and restarts', async () => {
  const { translator, reviewer, passageId } = await teamAt();
  const takeId = await translator.submit(passageId, LONG_TAKE);
  for (const actor of [translator, reviewer]) {
    const carried = { bytes: 0 };
    for (let visit = 0; visit < 9; visit++) {
      ration(actor, 111_111, carried);
      await (await Phone.open(actor.phone.device)).sync.now();
    }
    expect(carried.bytes).toBe(LONG_TAKE.bytes.length);
  }
  expect(Buffer.compare(await storedAudio(reviewer, takeId), LONG_TAKE.bytes)).toBe(0);
});

test('records go first, then submitted takes, then what my next step needs, then other drafts', async () => {
  const { translator, passageIds, advance, backTranslator } = await teamAt();
  const [drafted, submitted, awaited] = passageIds;
  const draft = await backTranslator.record(drafted, VOICE);
  const submission = await backTranslator.submit(submitted, VOICE);
  goOffline(backTranslator);
  await advance('recordBackTranslation', awaited);
  const moved = watch(backTranslator);
  await backTranslator.sync();
  expect(moved).toEqual(['records', submission, (await translator.view(awaited)).takes[0].id, draft]);
});

test('a take that is submitted while a long draft is going up goes ahead of the rest of it', async () => {
  const { translator, passageIds } = await teamAt();
  const draft = await translator.record(passageIds[0], LONG_TAKE);
  let submitted;
  const moved = watch(translator, async (what) => {
    if (what !== draft || submitted) return;
    submitted = await translator.submit(passageIds[1], VOICE);
    await translator.phone.sync.catchUp();
  });
  await translator.sync();
  expect(moved).toEqual(['records', draft, 'records', submitted, draft]);
});

test('with Wi-Fi only, mobile data carries submitted takes and leaves drafts, which stay pending', async () => {
  const { translator, passageIds } = await teamAt();
  const { db, device } = translator.phone;
  device.isOnMobileData = async () => true;
  await writePreference(db, THIS_PHONE, WIFI_ONLY_KEY, true);
  await translator.record(passageIds[0], VOICE);
  const submitted = await translator.submit(passageIds[1], VOICE);
  const moved = watch(translator);
  await translator.sync();
  expect(moved).toEqual(['records', submitted]);
  expect(await statusOf(translator)).toMatchObject({ badge: 'pending', unsentTakes: 1, unsentOps: 0 });
  device.isOnMobileData = async () => false;
  await translator.sync();
  expect((await statusOf(translator)).badge).toBe('synced');
});

test('Keep offline fetches the size that it showed, and what is submitted later', async () => {
  const { admin, translator, projectId, passageIds, advance } = await teamAt('recordBackTranslation');
  const { db, transfers } = admin.phone;
  const draft = await translator.record(passageIds[2], VOICE);
  await advance('peerReview', passageIds[1]);
  expect(await readLackingAmount(db, admin.seat, projectId)).toEqual({ takes: 2, bytes: 2 * VOICE.bytes.length });
  await writePreference(db, admin.seat.memberId, KEEP_OFFLINE_KEY, [projectId]);
  transfers.reconsider('all');
  await admin.sync();
  await advance('peerReview', passageIds[3]);
  expect(await db.selectFrom('audio').select('size').execute()).toHaveLength(3);
  expect(await storedAudio(admin, draft)).toBeUndefined();
  expect((await readSpareAmount(db)).takes).toBe(0);
});

test.each([
  ['while the microphone runs', (phone, is) => phone.sync.setRecording(is)],
  ['into the room that recording needs', (phone, is) => (phone.device.freeBytes = async () => (is ? 90e6 : 1e9))],
])('nothing is fetched ahead %s', async (_, set) => {
  const { translator, reviewer, passageId } = await teamAt();
  const takeId = await translator.submit(passageId, VOICE);
  await translator.sync();
  for (const is of [true, false]) {
    set(reviewer.phone, is);
    await reviewer.sync();
    expect(await storedAudio(reviewer, takeId)).toEqual(is ? undefined : VOICE.bytes);
  }
});

test('Free up space removes only what the server has confirmed and no next step needs', async () => {
  const { translator, passageIds, syncAll } = await teamAt();
  const [done, inHand, unsent] = passageIds;
  const spare = await translator.submit(done, VOICE);
  const needed = await translator.record(inHand, VOICE);
  await syncAll();
  setNetwork(translator, ({ url }, deliver) => (url.includes('/media/') ? Promise.reject(new Error()) : deliver()));
  const onlyHere = await translator.submit(unsent, VOICE);
  await translator.sync();
  expect(await readSpareAmount(translator.phone.db)).toEqual({ takes: 1, bytes: VOICE.bytes.length });
  await translator.phone.freeUpSpace();
  const left = await Promise.all([spare, needed, onlyHere].map((takeId) => storedAudio(translator, takeId)));
  expect(left).toEqual([undefined, VOICE.bytes, VOICE.bytes]);
  goOnline(translator);
  expect(await hear(translator, done, (await translator.view(done)).takes[0])).toEqual(VOICE.bytes);
});

test('a file that is damaged on the phone is reported and kept, and holds up no other', async () => {
  const { translator, passageId } = await teamAt();
  const [damaged] = [await translator.record(passageId, VOICE), await translator.record(passageId, VOICE)];
  await translator.phone.device.files.write(
    audioFileId(translator.seat.orgId, damaged),
    new Uint8Array(VOICE.bytes.length),
  );
  await translator.sync();
  await translator.sync();
  expect(await statusOf(translator)).toMatchObject({ badge: 'error', pending: 0, damaged: 1 });
  expect((await translator.view(passageId)).takes.map(({ uploaded }) => uploaded)).toEqual([false, true]);
  expect(await storedAudio(translator, damaged)).toBeDefined();
  await translator.run('deleteTake', { passageId, takeId: damaged });
  await translator.sync();
  expect((await statusOf(translator)).badge).toBe('synced');
});
