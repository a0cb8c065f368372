import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listNotices, readHeldOps, readTeam } from '@obt/sync';
import { expect, test, vi } from 'vitest';
import { VOICE } from '../sample';
import {
  DAY_MS,
  goOnline,
  hear,
  refreshTokenOf,
  rowsOn,
  scratchFolder,
  SERVER_URL,
  setNetwork,
  statusOf,
  teamOnDisk,
} from './harness';

const AUDIO = Buffer.from(VOICE.bytes);

/** `disaster` loses the audio and puts the backup back, while the server runs. */
async function backedUp(next, options) {
  const team = await teamOnDisk(next, options);
  const folder = scratchFolder();
  const backUp = () => team.obt('backup', folder);
  await backUp();
  async function disaster() {
    rmSync(join(team.dataDir, 'media'), { recursive: true, force: true });
    await team.obt('restore', folder);
  }
  return { ...team, folder, backUp, disaster };
}

async function syncInTurn(rounds, ...actors) {
  for (let round = 0; round < rounds; round++) for (const actor of actors) await actor.sync();
}

test('a backup made while the server runs brings back records and audio on an empty machine', async () => {
  const { host, admin, dataDir, folder, obt, passageId, lines, backUp, advance } = await backedUp('peerReview');
  await advance('done');
  await backUp();
  expect(lines.at(-1)).toContain('2 takes');
  const before = await rowsOn(host.db, 'check');
  await host.stop();
  rmSync(dataDir, { recursive: true });
  await obt('restore', folder);
  await host.start();
  expect(await rowsOn(host.db, 'check')).toEqual(before);
  for (const take of (await admin.view(passageId)).takes)
    expect(await hear(admin, passageId, take)).toEqual(VOICE.bytes);
});

test('backup and restore name what is wrong, and then change nothing', async () => {
  const { host, obt, folder, dataDir, pathOf, admin, passageId } = await backedUp('peerReview');
  const other = scratchFolder();
  writeFileSync(join(other, 'letter.txt'), '');
  await expect(obt('backup', other)).rejects.toThrow('holds other files');
  await expect(obt('backup', dataDir)).rejects.toThrow('holds other files');
  await expect(obt('restore', other)).rejects.toThrow('not a backup');
  writeFileSync(pathOf((await admin.view(passageId)).takes[0].id), 'damaged');
  await expect(obt('backup', scratchFolder())).rejects.toThrow('obt verify');

  const before = await rowsOn(host.db, 'invite');
  const database = join(folder, 'backup.sqlite');
  writeFileSync(database, readFileSync(database).subarray(0, 20_000));
  await expect(obt('restore', folder)).rejects.toThrow('damaged, so nothing was changed');
  expect(await rowsOn(host.db, 'invite')).toEqual(before);
});

test('a restore keeps the database that it replaces, even one too damaged to open', async () => {
  const { host, obt, folder, dataDir, file, admin } = await backedUp();
  await host.stop();
  writeFileSync(file, 'not a database at all, and long enough to be looked at');
  await obt('restore', folder);
  await host.start();
  expect(readdirSync(dataDir).filter((name) => /before-.*sqlite$/.test(name))).toHaveLength(1);
  await admin.sync();
  expect((await statusOf(admin)).badge).toBe('synced');
});

test("a passage's story comes back in its first order, whichever phone syncs first", async () => {
  const team = await backedUp();
  const { host, admin, translator, backTranslator, reviewer, coordinator, passageId, advance, disaster } = team;
  await advance('peerReview');
  await reviewer.decide(passageId, 'returned', { notes: [await reviewer.voiceNote(passageId, VOICE)] });
  await reviewer.sync();
  await advance('done');
  await admin.run('setRoles', { memberId: translator.seat.memberId, roles: ['reviewer'] });
  await admin.sync();
  const story = async () => {
    const { passage, submissions, checks, takes } = await coordinator.view(passageId);
    const entries = [...submissions, ...checks]
      .sort((a, b) => a.position - b.position)
      .map(({ position, ...entry }) => entry);
    return { status: passage.status, flags: passage.flags, entries, audio: takes.map(({ uploaded }) => uploaded) };
  };
  const before = await story();
  await disaster();
  // Enough new writes to carry the counter past where the phones had got to.
  await admin.importProject(
    'Other',
    'Stories',
    `reference\n${Array.from({ length: 60 }, (_, n) => `Story ${n}`).join('\n')}`,
  );
  const actors = [admin, coordinator, translator, backTranslator, reviewer];
  await syncInTurn(9, ...actors);

  expect(await story()).toEqual(before);
  expect(await rowsOn(host.db, 'heldOp')).toEqual([]);
  for (const actor of actors) expect(await statusOf(actor)).toMatchObject({ badge: 'synced', unreadNotices: 0 });
});

test('someone who joined after the backup gets back in, with work done under a role that the server forgot', async () => {
  const { host, admin, passageId, pathOf, disaster } = await backedUp();
  const newcomer = await admin.invite('reviewer', 'Test Newcomer', host.device());
  await admin.sync();
  await admin.run('setRoles', { memberId: newcomer.seat.memberId, roles: ['translator'] });
  await syncInTurn(1, admin, newcomer);
  const takeId = await newcomer.submit(passageId, VOICE);
  await disaster();
  await syncInTurn(2, newcomer);
  expect((await statusOf(newcomer)).badge).toBe('error');
  await syncInTurn(3, admin, newcomer);
  expect(await statusOf(newcomer)).toMatchObject({ badge: 'synced', unreadNotices: 0 });
  expect((await admin.view(passageId)).standing.draft).toMatchObject({ takeId, authorId: newcomer.seat.memberId });
  expect(readFileSync(pathOf(takeId))).toEqual(AUDIO);
});

test('a restore reopens no invite, and lets no revoked phone or removed member stay in', async () => {
  const { host, admin, translator, backUp, disaster } = await backedUp();
  const tokens = [await admin.createInvite('admin')];
  await backUp();
  tokens.push(await admin.createInvite('admin'));
  const stolen = await admin.invite('reviewer', 'Test Newcomer', host.device());
  const { id } = (await admin.phone.accounts.devices(admin.seat)).find(
    ({ memberId }) => memberId === stolen.seat.memberId,
  );
  await admin.run('revokePhone', { sessionId: id });
  await admin.run('removeMember', { memberId: translator.seat.memberId });
  await admin.sync();
  await disaster();
  await syncInTurn(1, admin, stolen, translator);
  for (const token of tokens)
    await expect(admin.phone.accounts.describeLink(SERVER_URL, token)).rejects.toThrow('linkInvalid');
  expect((await statusOf(stolen)).expired).toBe(true);
  expect(await rowsOn(translator.phone.db, 'passage')).toEqual([]);
});

test('a pass opens nothing without its own refresh token, nor after signing out', async () => {
  const { host, translator, reviewer } = await backedUp();
  const { pass } = await translator.phone.db.selectFrom('people').select('pass').executeTakeFirst();
  const refreshToken = await refreshTokenOf(translator);
  const rejoin = async (body) =>
    (await host.call(null, 'POST', '/auth/rejoin', { refreshToken, pass, ...body })).statusCode;
  expect(await rejoin({})).toBe(200);
  expect(await rejoin({ refreshToken: await refreshTokenOf(reviewer) })).toBe(401);
  expect(await rejoin({ pass: pass.replace('.ey', '.fy') })).toBe(401);
  expect((await host.call(pass, 'GET', '/sync/pull')).statusCode).toBe(401);
  await host.call(null, 'POST', '/auth/sign-out', {
    tokenHash: createHash('sha256').update(refreshToken).digest('hex'),
  });
  expect(await rejoin({})).toBe(401);
});

test('a receipt lets through only the op that it was given for', async () => {
  const { host, translator, passageId } = await backedUp();
  await translator.record(passageId, VOICE);
  await translator.sync();
  const { op, receipt } = await translator.phone.db.selectFrom('ops').select(['op', 'receipt']).executeTakeFirst();
  const args = { memberId: translator.seat.memberId, roles: ['admin'] };
  const ops = [{ ...JSON.parse(op), id: translator.phone.newId(), command: 'setRoles', args, receipt }];
  expect((await host.call(translator, 'POST', '/sync/push', { ops })).json().results).toEqual([
    { status: 'refused', reason: 'forbidden' },
  ]);
});

test('a restore to the moment between a take and its audio is noticed', async () => {
  const { translator, passageId, pathOf, backUp, disaster } = await backedUp();
  const takeId = await translator.record(passageId, VOICE);
  setNetwork(translator, async ({ url }, deliver) => (url.includes('/media/') && (await backUp()), deliver()));
  await translator.sync();
  goOnline(translator);
  await disaster();
  await translator.sync();
  expect(readFileSync(pathOf(takeId))).toEqual(AUDIO);
});

test("when an author's phone is gone, a teammate's gives the take back, and what rested on it goes to an admin", async () => {
  const { host, admin, translator, reviewer, passageId, advance, disaster } = await backedUp();
  await advance('recordBackTranslation');
  expect(await translator.phone.accounts.signOut(translator.seat.userId)).toBe(true);
  await disaster();
  await syncInTurn(3, reviewer);
  expect((await statusOf(reviewer)).pending).toBe(1);
  for (let month = 0; month < 2; month++) {
    host.now += 30 * DAY_MS;
    await syncInTurn(1, reviewer, admin);
  }
  expect((await statusOf(reviewer)).pending).toBe(0);
  const held = await readHeldOps(admin.phone.db, admin.seat);
  expect(held.map(({ op, why }) => `${op.command} ${why}`).sort()).toEqual([
    'decideCheck neverArrived',
    'recordTake rescued',
  ]);
  await admin.run('restoreHeld', { scopeId: passageId, opId: held.find(({ why }) => why === 'rescued').id });
  await admin.sync();
  const [take] = (await admin.view(passageId)).takes;
  expect(take.authorId).toBe(translator.seat.memberId);
  expect(await hear(admin, passageId, take)).toEqual(VOICE.bytes);
});

test("an author who comes back after an admin let a teammate's copy in is not refused", async () => {
  const { host, admin, translator, reviewer, passageId, advance, disaster } = await backedUp();
  await advance('recordBackTranslation');
  await disaster();
  for (let month = 0; month < 3; month++) {
    await syncInTurn(3, reviewer, admin);
    host.now += 30 * DAY_MS;
  }
  const rescued = (await readHeldOps(admin.phone.db, admin.seat)).find(({ why }) => why === 'rescued');
  await admin.run('restoreHeld', { scopeId: passageId, opId: rescued.id });
  await syncInTurn(3, admin, translator);
  expect(await statusOf(translator)).toMatchObject({ badge: 'synced', unreadNotices: 0 });
});

test('a take made under a role that a restore forgot is held for an admin, and its refusal outlives signing out', async () => {
  const { host, admin, reviewer, passageId, pathOf, disaster } = await backedUp();
  await admin.run('setRoles', { memberId: reviewer.seat.memberId, roles: ['translator'] });
  await syncInTurn(1, admin, reviewer);
  const takeId = await reviewer.record(passageId, VOICE);
  await disaster();
  await syncInTurn(4, reviewer);
  expect(
    (await readTeam(reviewer.phone.db, reviewer.seat)).members.find(({ id }) => id === reviewer.seat.memberId).roles,
  ).toEqual(['reviewer']);
  expect(await reviewer.phone.accounts.signOut(reviewer.seat.userId)).toBe(true);
  expect(readFileSync(pathOf(takeId))).toEqual(AUDIO);
  expect(await rowsOn(host.db, 'heldOp')).toMatchObject([{ id: takeId }]);
  expect(await listNotices(reviewer.phone.db, reviewer.seat.memberId, 9)).toMatchObject([
    { result: { reason: 'forbidden' } },
  ]);
});

test('a backup put into a new installation that is already running keeps everyone signed in', async () => {
  const team = await backedUp('record', { onSqlite: true });
  const { host, dataDir, obt, folder, translator, reviewer, passageId, pathOf } = team;
  const takeId = await translator.submit(passageId, VOICE);
  await translator.sync();
  const serverKey = async () => (await host.call(null, 'GET', `/server?challenge=${'c'.repeat(21)}`)).json().serverKey;
  const pinned = await serverKey();
  await host.stop();
  rmSync(dataDir, { recursive: true });
  await host.start();
  await reviewer.sync();
  expect(await statusOf(reviewer)).toMatchObject({ connection: 'otherServer', expired: false });
  await obt('restore', folder);
  await syncInTurn(2, translator, reviewer);
  for (const actor of [translator, reviewer]) expect((await statusOf(actor)).badge).toBe('synced');
  expect(readFileSync(pathOf(takeId))).toEqual(AUDIO);
  expect(await serverKey()).toBe(pinned);
});

test.each([
  ['removed', 'removeMember', 'passage'],
  ['made a reviewer', 'setRoles', 'invite'],
])('an admin who joined after the backup and was then %s does not get back in as one', async (_, command, hidden) => {
  const { host, admin, disaster } = await backedUp();
  const newcomer = await admin.invite('admin', 'Test Newcomer', host.device());
  const { memberId } = newcomer.seat;
  await admin.sync();
  await admin.run('renameMember', { memberId, displayName: 'Test Leaver' });
  await admin.run(command, { memberId, roles: ['reviewer'] });
  await syncInTurn(1, admin, newcomer);
  await disaster();
  await syncInTurn(1, admin, newcomer);
  expect(await rowsOn(newcomer.phone.db, hidden)).toEqual([]);
  await admin.sync();
  expect((await statusOf(admin)).badge).toBe('synced');
});

test('a restore to the moment between a push and its reply is noticed', async () => {
  const { host, translator, passageId, disaster } = await backedUp('peerReview');
  const submissionId = (await translator.view(passageId)).standing.draft.id;
  await translator.run('withdrawSubmission', { passageId, submissionId });
  const { db } = host;
  const pushing = db.transaction();
  vi.spyOn(db, 'transaction').mockReturnValueOnce({ execute: (work) => pushing.execute(work).finally(disaster) });
  await syncInTurn(2, translator);
  expect((await translator.view(passageId)).passage.status).toBe('recording');
});
