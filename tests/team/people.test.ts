import { Phone, readHeldOps, readPresence, readTeam } from '@obt/sync';
import { expect, test } from 'vitest';
import { VOICE } from '../sample';
import {
  DAY_MS,
  goOffline,
  goOnline,
  hear,
  refreshTokenOf,
  revokePhoneOf,
  rowsOn,
  SERVER_URL,
  setNetwork,
  signInAgain,
  statusOf,
  storedAudio,
  teamAt,
} from './harness';

test('people on one phone hand work over offline, each seeing only their own share', async () => {
  const { admin, translator, coordinator, passageId } = await teamAt();
  const reviewer = await admin.invite('reviewer', 'Test Sharer', translator.phone);
  goOffline(translator);
  await translator.record(passageId, VOICE);
  const submitted = await translator.submit(passageId, VOICE);
  expect((await reviewer.view(passageId)).takes.map(({ id }) => id)).toEqual([submitted]);
  await reviewer.decide(passageId, 'approved');

  goOnline(translator);
  await reviewer.sync();
  await coordinator.sync();
  const { passage, takes, checks } = await coordinator.view(passageId);
  expect(passage.status).toBe('backTranslation');
  expect(takes.map(({ uploaded }) => uploaded)).toEqual([true, true]);
  expect(checks[0].authorId).toBe(reviewer.seat.memberId);
});

test("a removed translator's unsent takes are held for the admin, then wiped, and a sharer loses nothing", async () => {
  const { admin, translator, passageIds, advance } = await teamAt();
  const [passageId, underReview] = passageIds;
  await advance('peerReview', underReview);
  const sharer = await admin.invite('reviewer', 'Test Sharer', translator.phone);
  const takeIds = [];
  for (let take = 0; take < 3; take++) takeIds.push(await translator.record(passageId, VOICE));
  const unsentNote = await sharer.voiceNote(underReview, VOICE);
  await admin.run('removeMember', { memberId: translator.seat.memberId });
  await admin.sync();

  setNetwork(translator, ({ url }, deliver) => (url.includes('/media/') ? Promise.reject(new Error()) : deliver()));
  await translator.sync();
  expect(await storedAudio(translator, takeIds[0])).toEqual(VOICE.bytes);
  goOnline(translator);
  await translator.sync();
  await admin.sync();

  const held = await readHeldOps(admin.phone.db, admin.seat);
  expect(held.map(({ op }) => op.args.takeId)).toEqual(takeIds);
  for (const { op } of held)
    expect(await hear(admin, passageId, { id: op.args.takeId, audio: op.args.audio })).toEqual(VOICE.bytes);

  const { db } = translator.phone;
  for (const takeId of takeIds) expect(await storedAudio(translator, takeId)).toBeUndefined();
  expect(await db.selectFrom('ops').select('id').where('member_id', '=', translator.seat.memberId).execute()).toEqual(
    [],
  );
  expect((await readPresence(db)).people.map(({ memberships }) => memberships.length).sort()).toEqual([0, 1]);
  expect(await storedAudio(sharer, unsentNote.takeId)).toEqual(VOICE.bytes);
  expect((await sharer.view(underReview)).takes).toHaveLength(2);

  await admin.run('restoreHeld', { scopeId: passageId, opId: held[0].id });
  await admin.sync();
  expect((await admin.view(passageId)).takes).toMatchObject([{ authorId: translator.seat.memberId, uploaded: true }]);
});

test('an admin can dismiss held work, but never held audio', async () => {
  const { admin, translator, passageId } = await teamAt();
  await translator.run('keepTake', { passageId, takeId: await translator.record(passageId, VOICE) });
  await admin.run('removeMember', { memberId: translator.seat.memberId });
  for (const actor of [admin, translator, admin]) await actor.sync();
  const [take, keep] = await readHeldOps(admin.phone.db, admin.seat);
  await expect(admin.run('dismissHeld', { scopeId: passageId, opId: take.id })).rejects.toThrow('forbidden');
  await admin.run('dismissHeld', { scopeId: passageId, opId: keep.id });
  await admin.sync();
  expect(await readHeldOps(admin.phone.db, admin.seat)).toEqual([take]);
});

test('a phone that only a removed member used keeps nothing of the organization', async () => {
  const { admin, translator } = await teamAt('recordBackTranslation');
  await admin.run('removeMember', { memberId: translator.seat.memberId });
  await admin.sync();
  await translator.sync();
  for (const table of ['records', 'shadows', 'ops', 'audio', 'seats', 'passage_list']) {
    expect(await translator.phone.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('a change of role brings the rows that it opens, and takes away those that it closes', async () => {
  const { admin, translator, reviewer, passageId, syncAll } = await teamAt();
  const takeId = await translator.record(passageId, VOICE);
  await syncAll();
  async function becomes(...roles) {
    await admin.run('setRoles', { memberId: reviewer.seat.memberId, roles });
    await syncAll();
    return { takes: await rowsOn(reviewer.phone.db, 'take'), invites: await rowsOn(reviewer.phone.db, 'invite') };
  }
  expect(await becomes('reviewer')).toEqual({ takes: [], invites: [] });
  expect(await becomes('coordinator')).toMatchObject({ takes: [{ id: takeId }], invites: [] });
  await hear(reviewer, passageId, (await reviewer.view(passageId)).takes[0]);
  expect((await becomes('admin')).invites).toHaveLength(4);
  expect(await becomes('reviewer')).toEqual({ takes: [], invites: [] });
  expect(await storedAudio(reviewer, takeId)).toBeUndefined();
  expect((await becomes('translator')).takes).toHaveLength(1);
});

test('sign-out is blocked while work is unsent, and then leaves nothing behind', async () => {
  const { host, translator, passageId } = await teamAt();
  const { accounts, db } = translator.phone;
  await translator.record(passageId, VOICE);
  expect(await accounts.signOut(translator.seat.userId)).toBe(false);
  await translator.sync();
  expect(await accounts.signOut(translator.seat.userId)).toBe(true);
  expect((await readPresence(db)).people).toEqual([]);
  expect(await rowsOn(db, 'passage')).toEqual([]);
  await expect
    .poll(() => host.db.selectFrom('sessions').select('id').where('user_id', '=', translator.seat.userId).execute())
    .toEqual([]);
});

test('audio that a failed write left behind at sign-out goes with the next sync', async () => {
  const { translator, passageId } = await teamAt();
  const takeId = await translator.record(passageId, VOICE);
  await translator.sync();
  const { device, accounts } = translator.phone;
  const { files } = device;
  device.files = { ...files, remove: () => Promise.reject(new Error('disk')) };
  await expect(accounts.signOut(translator.seat.userId)).rejects.toThrow('disk');
  device.files = files;
  await translator.sync();
  expect(await storedAudio(translator, takeId)).toBeUndefined();
});

test('a revoked phone wipes nothing, and sends its work once its person signs in again', async () => {
  const { admin, translator, passageId } = await teamAt();
  const { memberId } = translator.seat;
  await translator.record(passageId, VOICE);
  await revokePhoneOf(admin, translator);
  await translator.sync();
  expect(await statusOf(translator)).toMatchObject({ badge: 'error', expired: true, pending: 1 });

  const again = await signInAgain(admin, translator);
  expect((await readPresence(again.phone.db)).people).toHaveLength(1);
  await admin.sync();
  expect((await admin.view(passageId)).takes).toMatchObject([{ authorId: memberId, uploaded: true }]);
});

test('a join whose reply was lost gives the same member, though the invite is now spent', async () => {
  const { host, admin } = await teamAt();
  const token = await admin.createInvite('reviewer');
  const phone = await Phone.open(host.device());
  setNetwork({ phone }, (_, deliver) => deliver().then(() => Promise.reject(new Error())));
  await expect(
    phone.accounts.acceptLink({ serverUrl: SERVER_URL, token, displayName: 'Test Newcomer' }),
  ).rejects.toThrow('unreachable');
  goOnline({ phone });
  await expect(phone.accounts.describeLink(SERVER_URL, token)).rejects.toThrow('linkInvalid');
  expect(await phone.accounts.resumeLink(SERVER_URL, token)).toBe(true);
  expect((await readPresence(phone.db)).membership.member.displayName).toBe('Test Newcomer');
  await admin.sync();
  expect((await readTeam(admin.phone.db, admin.seat)).members).toHaveLength(6);
});

test('a first try at joining that arrives after the second leaves its person signed in', async () => {
  const { host, admin } = await teamAt();
  const phone = await Phone.open(host.device());
  const tries = [];
  setNetwork({ phone }, (_, deliver) => (tries.push(deliver), deliver()));
  const newcomer = await admin.invite('reviewer', 'Test Newcomer', phone);
  await tries[0]();
  host.now += DAY_MS;
  await newcomer.sync();
  expect((await statusOf(newcomer)).badge).toBe('synced');
});

test('a PIN opens its person, and five wrong tries make everyone wait a minute', async () => {
  const { host, translator } = await teamAt();
  const { accounts } = translator.phone;
  await accounts.setPin(translator.seat.userId, '2468');
  for (const pin of [undefined, '1', '2', '3', '4', '2468'])
    expect(await accounts.unlock(translator.seat, pin)).toBe(false);
  host.now += 60_000;
  expect(await accounts.unlock(translator.seat, '2468')).toBe(true);
});

test("a decision never overtakes a sharer's that it rests on, when the server is busy for a moment", async () => {
  const { admin, reviewer, passageId, passageIds } = await teamAt('communityCheck');
  const coordinator = await admin.invite('coordinator', 'Test Sharer', reviewer.phone);
  await reviewer.voiceNote(passageIds[2], VOICE);
  await coordinator.run('assignPassage', { passageId: passageIds[3], work: 'draft', memberId: null });
  await reviewer.decide(passageId, 'approved');
  await coordinator.decide(passageId, 'approved');
  await coordinator.run('assignPassage', { passageId: passageIds[1], work: 'draft', memberId: null });
  setNetwork(reviewer, async () => (goOnline(reviewer), { status: 503, body: new Uint8Array() }));
  await reviewer.sync();
  expect((await statusOf(coordinator)).pending).toBe(1);
  await reviewer.sync();
  expect((await coordinator.view(passageId)).passage.status).toBe('approved');
});

test('a back translation waits for the draft of a sharer who must sign in again', async () => {
  const { admin, translator, projectId, passageId } = await teamAt();
  await admin.run('setSteps', { projectId, steps: ['backTranslation'] });
  const sharer = await admin.invite('translator', 'Test Sharer', translator.phone);
  await translator.submit(passageId, VOICE);
  await sharer.submit(passageId, VOICE);
  await revokePhoneOf(admin, translator);
  await sharer.sync();
  await sharer.sync();
  await signInAgain(admin, translator);
  await sharer.sync();
  expect((await sharer.view(passageId)).passage).toMatchObject({ next: 'checkBackTranslation', flags: [] });
});

test('signing out offline ends the session on the server at the next sync, and keeps no token till then', async () => {
  const { admin, translator } = await teamAt();
  const { accounts, device } = translator.phone;
  const refreshToken = await refreshTokenOf(translator);
  goOffline(translator);
  expect(await accounts.signOut(translator.seat.userId)).toBe(true);
  await translator.phone.sync.stop();
  expect(await refreshTokenOf(translator)).toBeUndefined();
  expect(JSON.stringify(await device.db.selectFrom('preferences').selectAll().execute())).not.toContain(refreshToken);

  goOnline(translator);
  const { sync } = await Phone.open(device);
  await sync.now();
  await sync.stop();
  const signedIn = (await admin.phone.accounts.devices(admin.seat)).map(({ memberId }) => memberId);
  expect(signedIn).toHaveLength(4);
  expect(signedIn).not.toContain(translator.seat.memberId);
});

test("a take that is held because its author's role changed stays on their phone", async () => {
  const { admin, translator, passageId } = await teamAt();
  const takeId = await translator.record(passageId, VOICE);
  await admin.run('setRoles', { memberId: translator.seat.memberId, roles: ['reviewer'] });
  for (const actor of [admin, translator]) await actor.sync();
  expect(await statusOf(translator)).toMatchObject({ pending: 0, unreadNotices: 1 });
  expect(await storedAudio(translator, takeId)).toEqual(VOICE.bytes);
});

test('a page that was on its way while its person signed out and in again hides no rows', async () => {
  const { host, admin } = await teamAt();
  const { accounts, db, sync } = admin.phone;
  const email = 'test@example.org';
  const newCode = () => accounts.requestCode(SERVER_URL, email).then(() => host.mail.at(-1).code);
  await accounts.addEmail(SERVER_URL, admin.seat, email, await newCode());
  await sync.now();
  const [code, { userId }] = [await newCode(), (await readPresence(db)).person];
  let signingIn;
  setNetwork(admin, async (_, deliver) => {
    goOnline(admin);
    const reply = await deliver();
    await accounts.signOut(userId);
    signingIn = accounts.signIn(SERVER_URL, email, code);
    await expect.poll(async () => (await readPresence(db)).people).toHaveLength(1);
    return reply;
  });
  await sync.now();
  await signingIn;
  await sync.now();
  expect(await rowsOn(db, 'passage')).toHaveLength(4);
});
