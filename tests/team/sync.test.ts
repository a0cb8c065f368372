import { randomBytes } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listNextSteps, listNotices, listPassages, Phone, readTeam } from '@obt/sync';
import { expect, onTestFinished, test } from 'vitest';
import { Actor } from '../../demo/actor';
import { VOICE } from '../sample';
import { goOffline, goOnline, hear, rowsOn, setNetwork, statusOf, teamAt } from './harness';

const LONG_TAKE = { bytes: new Uint8Array(randomBytes(900_000)), format: 'm4a', durationMs: 150_000 };
const answer = (status, text) => ({ status, body: new TextEncoder().encode(text) });

test('offline work shows at once, outlives a restart, and reaches a teammate', async () => {
  const { translator, reviewer, passageId } = await teamAt();
  goOffline(translator);
  await translator.submit(passageId, VOICE);
  await translator.sync();
  expect((await translator.view(passageId)).passage.status).toBe('submitted');
  expect(await statusOf(translator)).toMatchObject({ badge: 'pending', pending: 3, unsentBytes: VOICE.bytes.length });

  const restarted = await Phone.open(translator.phone.device);
  goOnline(translator);
  await restarted.sync.now();
  expect(await restarted.syncStatus(translator.seat.userId)).toMatchObject({ badge: 'synced', pending: 0 });

  await reviewer.sync();
  goOffline(reviewer);
  await reviewer.sync();
  expect((await statusOf(reviewer)).badge).toBe('offline');
  expect(await hear(reviewer, passageId, (await reviewer.view(passageId)).takes[0])).toEqual(VOICE.bytes);
});

test('the badge is not synced until the server has the audio too', async () => {
  const { translator, backTranslator, passageId } = await teamAt();
  setNetwork(translator, ({ url }, deliver) => (url.includes('/media/') ? Promise.reject(new Error()) : deliver()));
  await translator.record(passageId, VOICE);
  await translator.sync();
  expect(await statusOf(translator)).toMatchObject({ badge: 'pending', pending: 1 });
  await backTranslator.sync();
  const [take] = (await backTranslator.view(passageId)).takes;
  await expect(hear(backTranslator, passageId, take)).rejects.toThrow('audioNotUploaded');
});

test('retries wait 5 s, 30 s, 2 min and then 10 min, and polling is every 20 s', async () => {
  const { translator } = await teamAt();
  const { timers } = translator.phone.device;
  goOffline(translator);
  translator.phone.sync.start();
  const waits = [];
  for (let round = 0; round < 6; round++) {
    await expect.poll(() => timers.size).toBe(1);
    const [timer] = timers;
    waits.push(timer.delayMs / 1000);
    if (round === 4) goOnline(translator);
    timers.clear();
    timer.run();
  }
  await translator.phone.sync.stop();
  expect(waits).toEqual([5, 30, 120, 600, 600, 20]);
});

test.each([
  ['a captive portal', answer(200, '<html>Buy a voucher</html>'), 'pending'],
  ["a proxy's 401", answer(401, 'Unauthorized'), 'pending'],
  ['a server that stays busy', answer(503, '{"error":"busy","message":""}'), 'error'],
])('%s costs no work', async (_, reply, badge) => {
  const { translator, passageId } = await teamAt();
  setNetwork(translator, async () => reply);
  await translator.record(passageId, VOICE);
  for (let round = 0; round < 3; round++) await translator.sync();
  expect(await statusOf(translator)).toMatchObject({ badge, pending: 1, expired: false });
  goOnline(translator);
  await translator.sync();
  expect((await statusOf(translator)).badge).toBe('synced');
});

test('ops whose reply was lost are applied once', async () => {
  const { host, translator, passageId } = await teamAt();
  await translator.submit(passageId, VOICE);
  setNetwork(translator, (_, deliver) => deliver().then(() => Promise.reject(new Error())));
  await translator.sync();
  const once = await rowsOn(host.db, 'passage');
  goOnline(translator);
  await translator.sync();
  expect(await rowsOn(host.db, 'passage')).toEqual(once);
  expect(await statusOf(translator)).toMatchObject({ badge: 'synced', unreadNotices: 0 });
});

test('a return that arrives late is kept, flags the passage and gives its author a notice', async () => {
  const { host, admin, reviewer, coordinator, passageId, syncAll } = await teamAt('peerReview');
  const second = await admin.invite('reviewer', 'Test Second Reviewer', host.device());
  await second.decide(passageId, 'returned', { notes: [await second.voiceNote(passageId, VOICE)] });
  expect((await second.view(passageId)).passage.status).toBe('recording');
  await reviewer.decide(passageId, 'approved');
  await reviewer.sync();
  await second.sync();
  await syncAll();

  for (const actor of [second, coordinator]) {
    const { passage, checks } = await actor.view(passageId);
    expect(passage).toMatchObject({ status: 'backTranslation', flags: ['lateReturn'] });
    expect(checks.map(({ effect }) => effect)).toEqual(['counts', 'late']);
  }
  expect(await listNotices(second.phone.db, second.seat.memberId, 9)).toMatchObject([
    { unread: true, result: { reason: 'lateDecision' } },
  ]);
});

test("an edit that loses is rolled back to the winner's text, and its words stay in the notice", async () => {
  const { host, admin, passageId } = await teamAt();
  const other = await admin.invite('admin', 'Test Second Admin', host.device());
  for (const [actor, guide] of [
    [admin, 'First'],
    [other, 'Second'],
  ]) {
    const { passage, text } = await actor.view(passageId);
    await actor.run('editPassage', {
      ...text,
      passageId,
      reference: passage.reference,
      place: passage,
      guide,
      editedId: text.editId,
    });
  }
  await admin.sync();
  await other.sync();
  expect((await other.view(passageId)).text.guide).toBe('First');
  expect((await listNotices(other.phone.db, other.seat.memberId, 9))[0].op.args.guide).toBe('Second');
});

test('a refusal shows as an error until it is read, and blocks nothing behind it', async () => {
  const { host, admin, reviewer, passageIds, advance } = await teamAt('peerReview');
  const [own, another] = passageIds;
  await advance('peerReview', another);
  await admin.run('setRoles', { memberId: reviewer.seat.memberId, roles: ['translator', 'reviewer'] });
  await admin.sync();
  const { token } = await admin.phone.accounts.createSignInLink(admin.seat, reviewer.seat.memberId);
  const secondPhone = await Actor.join(host.device(), admin.serverUrl, token, 'Test Reviewer');
  await secondPhone.record(own, VOICE);
  await secondPhone.sync();

  await reviewer.decide(own, 'approved');
  await reviewer.decide(another, 'approved');
  await reviewer.sync();
  expect((await reviewer.view(own)).passage.status).toBe('submitted');
  expect((await reviewer.view(another)).passage.status).toBe('backTranslation');
  expect(await statusOf(reviewer)).toMatchObject({ badge: 'error', pending: 0 });
  const [{ op, result }] = await listNotices(reviewer.phone.db, reviewer.seat.memberId, 9);
  expect(result).toEqual({ status: 'refused', reason: 'selfReview' });
  await reviewer.phone.markNoticesRead([op.id]);
  expect((await statusOf(reviewer)).badge).toBe('synced');
});

test('audio goes up and comes down in chunks that resume over a link that keeps dropping', async () => {
  const { translator, backTranslator, passageId } = await teamAt();
  const moved = { up: 0, down: 0 };
  const dropping = () => {
    let requests = 0;
    return async ({ url, body }, deliver) => {
      const reply = await deliver();
      if (!url.includes('/media/')) return reply;
      moved[body ? 'up' : 'down'] += (body ?? reply.body).length;
      return ++requests % 3 === 0 ? Promise.reject(new Error('reset')) : reply;
    };
  };
  setNetwork(translator, dropping());
  await translator.record(passageId, LONG_TAKE);
  for (let round = 0; round < 20; round++) await translator.sync();
  expect((await statusOf(translator)).badge).toBe('synced');
  expect(moved.up).toBe(LONG_TAKE.bytes.length);

  await backTranslator.sync();
  setNetwork(backTranslator, dropping());
  const [take] = (await backTranslator.view(passageId)).takes;
  await expect(hear(backTranslator, passageId, take)).rejects.toThrow('unreachable');
  expect(Buffer.compare(await hear(backTranslator, passageId, take), LONG_TAKE.bytes)).toBe(0);
  expect(moved.down).toBeLessThan(2 * LONG_TAKE.bytes.length);
});

test('a submitted take goes up before older drafts', async () => {
  const { translator, passageId } = await teamAt();
  const draft = await translator.record(passageId, VOICE);
  const submitted = await translator.submit(passageId, VOICE);
  const order = [];
  setNetwork(translator, ({ url }, deliver) => (order.push(/media\/(\w+)/.exec(url)?.[1]), deliver()));
  await translator.sync();
  expect(order.filter(Boolean)).toEqual([submitted, draft]);
});

test('a large project arrives page by page, and a first sync that breaks goes on where it was', async () => {
  const { host, admin, translator } = await teamAt();
  const rows = Array.from({ length: 2_500 }, (_, index) => `Story ${index},Text ${index}`);
  const { projectId } = await admin.importProject(
    'Other language',
    'Stories',
    ['reference,source text', ...rows].join('\n'),
  );
  await admin.sync();
  let pulls = 0;
  setNetwork(translator, (_, deliver) => (++pulls === 2 ? Promise.reject(new Error()) : deliver()));
  await translator.sync();
  await translator.sync();
  expect(pulls).toBe(4);
  const passages = await listPassages(translator.phone.db, translator.seat, { projectId }, 9_000);
  expect(passages.map(({ reference }) => reference)).toEqual(rows.map((row) => row.split(',')[0]));
  expect(await rowsOn(translator.phone.db, 'text')).toHaveLength((await rowsOn(host.db, 'text')).length);
});

test('Home lists returned work, then assigned work, and leaves out what is assigned to others or archived', async () => {
  const { admin, translator, backTranslator, reviewer, passageIds, advance, syncAll } = await teamAt();
  const [archived, theirs, mine, returned] = passageIds;
  await advance('peerReview', returned);
  await reviewer.decide(returned, 'returned', { notes: [{ id: reviewer.phone.newId(), text: 'Slower, please' }] });
  await reviewer.sync();
  await admin.run('archivePassage', { passageId: archived, archived: true });
  await admin.run('assignPassage', { passageId: theirs, work: 'draft', memberId: backTranslator.seat.memberId });
  await admin.run('assignPassage', { passageId: mine, work: 'draft', memberId: translator.seat.memberId });
  await syncAll();
  expect((await listNextSteps(translator.phone.db, translator.seat, 9)).map(({ id }) => id)).toEqual([returned, mine]);
});

test('an invite made offline is not ready until it has synced', async () => {
  const { admin } = await teamAt();
  const unready = async () => (await readTeam(admin.phone.db, admin.seat)).invites.filter(({ ready }) => !ready);
  goOffline(admin);
  await admin.createInvite('translator');
  expect(await unready()).toHaveLength(1);
  goOnline(admin);
  await admin.sync();
  expect(await unready()).toHaveLength(0);
});

test('phones give a server that was put back from an older copy all that it has forgotten', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'obt-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [file, backup] = [join(folder, 'live'), join(folder, 'backup')];
  const team = await teamAt('record', { file });
  const { host, admin, translator, reviewer, coordinator, passageId, passageIds } = team;
  async function swap(from, to) {
    await host.stop();
    copyFileSync(from, to);
    await host.start();
  }
  await swap(file, backup);
  await team.advance('communityCheck');
  await reviewer.decide(passageId, 'approved');
  await swap(backup, file);

  // Enough new writes to carry the counter past where the phones had got to.
  await admin.importProject(
    'Other language',
    'Stories',
    `reference\n${Array.from({ length: 40 }, (_, n) => `Story ${n}`).join('\n')}`,
  );
  await translator.record(passageIds[1], VOICE);
  await admin.sync();
  await reviewer.sync();
  for (let round = 0; round < 3; round++) await team.syncAll();

  const { passage, takes, checks } = await coordinator.view(passageId);
  expect(passage).toMatchObject({ status: 'readyForApproval', flags: [] });
  expect(checks).toHaveLength(3);
  expect(takes.map(({ uploaded }) => uploaded)).toEqual([true, true]);
  expect(await rowsOn(admin.phone.db, 'passage')).toEqual(expect.arrayContaining(await rowsOn(host.db, 'passage')));
  for (const actor of [admin, translator, reviewer])
    expect(await statusOf(actor)).toMatchObject({ badge: 'synced', unreadNotices: 0 });
});
