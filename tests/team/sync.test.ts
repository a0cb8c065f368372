import { fromColumns, PROTOCOL } from '@obt/rules';
import { migrate } from '@obt/store';
import { listNextSteps, listNotices, listPassages, Phone, PHONE_MIGRATIONS, readTeam } from '@obt/sync';
import { expect, test } from 'vitest';
import { Actor } from '../../demo/actor';
import { VOICE } from '../sample';
import { goOffline, goOnline, hear, rowsOn, setNetwork, statusOf, teamAt } from './harness';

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

test('a change goes up by itself a moment later, or at once if the app leaves the front', async () => {
  const { translator, passageId } = await teamAt();
  const { sync, device } = translator.phone;
  sync.start();
  await sync.now();
  await translator.record(passageId, VOICE);
  [...device.timers].find(({ delayMs }) => delayMs === 500).run();
  await expect.poll(async () => (await statusOf(translator)).badge).toBe('synced');
  await translator.record(passageId, VOICE);
  await sync.stop();
  expect((await statusOf(translator)).badge).toBe('synced');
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

test('a large project arrives page by page, and a first sync that breaks goes on where it was', async () => {
  const { host, admin, translator } = await teamAt();
  const rows = Array.from({ length: 2_500 }, (_, index) => `Story ${index},Text ${index}`);
  const { projectId } = await admin.importProject(
    'Other language',
    'Stories',
    ['reference,source text', ...rows].join('\n'),
  );
  await admin.sync();
  const received = [];
  setNetwork(translator, async (_, deliver) => {
    if (received.length === 1) throw new Error();
    return deliver().then((reply) => (received.push(reply.body.length), reply));
  });
  await translator.sync();
  const arrived = (await rowsOn(translator.phone.db, 'passage')).length;
  expect(arrived).toBeGreaterThan(100);
  let rowsAfter = 0;
  setNetwork(translator, async (_, deliver) => {
    const reply = await deliver();
    rowsAfter += fromColumns(JSON.parse(Buffer.from(reply.body)).orgs[0].rows).filter(
      ({ table }) => table === 'passage',
    ).length;
    return reply;
  });
  await translator.sync();
  expect(arrived + rowsAfter).toBe(2_504);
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

test('a link that resets every 30 kB still gets a large import up and down, in ever smaller requests', async () => {
  const { admin, translator } = await teamAt();
  const rows = Array.from({ length: 300 }, (_, index) => `Story ${index},${admin.phone.device.randomId(300)}`);
  await admin.importProject('Other language', 'Stories', ['reference,source text', ...rows].join('\n'));
  for (const actor of [admin, translator]) {
    setNetwork(actor, async ({ body }, deliver) => {
      const reply = (body?.length ?? 0) < 30_000 ? await deliver() : await Promise.reject(new Error('reset'));
      return { ...reply, body: reply.body.subarray(0, 30_000) };
    });
    for (let round = 0; round < 60; round++) await actor.sync();
    expect(await statusOf(actor)).toMatchObject({ badge: 'synced' });
  }
  expect(await rowsOn(translator.phone.db, 'text')).toHaveLength(304);
});

test.each([
  ['appTooOld', PROTOCOL.oldestServed - 1],
  ['serverTooOld', PROTOCOL.version + 1],
])('%s is said at once, and the outbox goes up after the update', async (connection, version) => {
  const { translator, passageId } = await teamAt();
  await translator.record(passageId, VOICE);
  setNetwork(translator, ({ headers }, deliver) => ((headers[PROTOCOL.header] = String(version)), deliver()));
  await translator.sync();
  expect(await statusOf(translator)).toMatchObject({ badge: 'error', connection, pending: 1, expired: false });
  goOnline(translator);
  await translator.sync();
  expect((await statusOf(translator)).badge).toBe('synced');
});

test("a phone's rows, audio and waiting ops come through an upgrade, and an older app leaves them alone", async () => {
  const { translator, reviewer, passageId } = await teamAt();
  const { device } = translator.phone;
  await translator.submit(passageId, VOICE);
  const upgrade = ['alter table ops add column later text'];
  await expect(migrate(device.db, [...PHONE_MIGRATIONS, [...upgrade, 'not sql']])).rejects.toThrow('syntax');
  await migrate(device.db, [...PHONE_MIGRATIONS, upgrade]);
  await expect(Phone.open(device)).rejects.toThrow('Install a newer version');
  await translator.sync();
  await reviewer.sync();
  expect(await hear(reviewer, passageId, (await reviewer.view(passageId)).takes[0])).toEqual(VOICE.bytes);
});

test('a phone that is offline reads no more of a long outbox than of a short one', async () => {
  const { admin, projectId } = await teamAt();
  goOffline(admin);
  const { device } = admin.phone;
  const { db } = device;
  async function queriesInRound(stories) {
    const rows = Array.from({ length: stories }, (_, index) => `Story ${index}`);
    await admin.importFiles(projectId, { 'more.csv': ['reference', ...rows].join('\n') });
    let queries = 0;
    device.db = db.withPlugin({
      transformQuery: ({ node }) => (queries++, node),
      transformResult: async ({ result }) => result,
    });
    await admin.sync();
    device.db = db;
    return queries;
  }
  const few = await queriesInRound(2);
  expect(await queriesInRound(600)).toBe(few);
});
