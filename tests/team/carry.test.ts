import { gzipSync } from 'node:zlib';
import { topic } from '@obt/scripture';
import { listNextSteps, listNotices, readPresence, readStudyAudio } from '@obt/sync';
import { describe, expect, test } from 'vitest';
import { speak, toTake } from '../../demo/speech';
import { fileFrom, forgedFileFrom, openOn } from '../carrying';
import { VOICE } from '../sample';
import { goOffline, goOnline, hear, revokePhoneOf, rowsOn, statusOf, storedAudio, teamAt } from './harness';

const OTHER_VOICE = toTake(speak('He went down to the sea, and found a ship that was leaving.'));

async function offlineTeam(next) {
  const team = await teamAt(next);
  await team.syncAll();
  for (const name of ['translator', 'backTranslator', 'reviewer', 'coordinator']) goOffline(team[name]);
  return team;
}

const pass = async (from, to, choice) => openOn(to, await fileFrom(from, choice));
const nextOn = async (actor, passageId) => (await actor.view(passageId)).passage.next;
const refusal = (why) => expect.objectContaining({ why });
async function goToTown(actor) {
  goOnline(actor);
  await actor.sync();
  goOffline(actor);
}

test('a passage reaches approval by files, one person delivers it all, and carries the news home', async () => {
  const { host, admin, translator, backTranslator, reviewer, coordinator, passageId, passageIds } = await offlineTeam();
  const takeId = await translator.submit(passageId, VOICE);
  expect(await pass(translator, reviewer, { passageId })).toMatchObject({
    senderName: 'Test Translator',
    ops: 3,
    takes: 1,
  });
  expect(await listNextSteps(reviewer.phone.db, reviewer.seat, 5)).toMatchObject([{ id: passageId }]);
  await reviewer.decide(passageId, 'approved');
  await pass(reviewer, backTranslator, 'new');
  await backTranslator.submit(passageId, OTHER_VOICE);
  await pass(backTranslator, reviewer, 'new');
  await reviewer.decide(passageId, 'approved');
  await reviewer.decide(passageId, 'approved');
  await pass(reviewer, coordinator);
  await coordinator.decide(passageId, 'approved');
  expect(await coordinator.phone.accounts.signOut(coordinator.seat.userId)).toBe(false);

  await admin.run('assignPassage', { passageId: passageIds[1], work: 'draft', memberId: translator.seat.memberId });
  await admin.sync();
  await goToTown(coordinator);
  expect((await statusOf(coordinator)).pending).toBe(0);
  await admin.sync();
  const { passage, takes, checks } = await admin.view(passageId);
  expect(passage.status).toBe('approved');
  const authors = (...actors) => actors.map(({ seat }) => seat.memberId);
  expect([...takes, ...checks].map(({ authorId }) => authorId)).toEqual(
    authors(translator, backTranslator, reviewer, reviewer, reviewer, coordinator),
  );
  expect(await hear(admin, passageId, takes[0])).toEqual(VOICE.bytes);

  await pass(coordinator, translator, 'new');
  expect(await nextOn(translator, passageId)).toBe('done');
  expect((await translator.view(passageIds[1])).passage.assigneeId).toBe(translator.seat.memberId);
  expect(await statusOf(translator)).toMatchObject({ badge: 'pending', unsentOps: 3, deliveredOps: 3 });
  await translator.phone.freeUpSpace();
  expect(await storedAudio(translator, takeId)).toBeDefined();

  const before = await rowsOn(host.db, 'passage');
  for (const actor of [translator, reviewer, backTranslator]) await goToTown(actor);
  expect(await rowsOn(host.db, 'passage')).toEqual(before);
  expect(await statusOf(translator)).toMatchObject({ pending: 0, unreadNotices: 0 });
  expect(await translator.phone.db.selectFrom('carried').selectAll().execute()).toEqual([]);
});

describe('opening a file does no harm', () => {
  test('twice, or out of order', async () => {
    const { translator, reviewer, passageId, passageIds } = await offlineTeam();
    await translator.submit(passageId, VOICE);
    const first = await fileFrom(translator, 'new');
    await translator.submit(passageIds[1], OTHER_VOICE);
    const second = await fileFrom(translator, 'new');
    expect(await openOn(reviewer, second)).toMatchObject({ ops: 6, takes: 1 });
    expect(await openOn(reviewer, first)).toMatchObject({ ops: 0, takes: 1 });
    expect(await openOn(reviewer, second)).toMatchObject({ ops: 0, takes: 0, passages: 0, lacking: 0 });
  });

  test('cut off or changed at any place', async () => {
    const { translator, reviewer, passageId } = await offlineTeam();
    const takeId = await translator.submit(passageId, VOICE);
    const file = await fileFrom(translator);
    const outcomes = new Set();
    for (let at = 0; at < file.length; at += at < 500 ? 7 : 331) {
      const changed = Buffer.from(file);
      changed[at] ^= 0x40;
      for (const bad of [file.subarray(0, at), changed])
        outcomes.add(
          await openOn(reviewer, bad).then(
            ({ lacking }) => `lacking ${lacking}`,
            ({ why }) => why,
          ),
        );
      // A change to another reader's key leaves the file whole for this one.
      expect([undefined, VOICE.bytes]).toContainEqual(await storedAudio(reviewer, takeId));
      await reviewer.phone.db.deleteFrom('audio').execute();
    }
    expect([...outcomes].sort()).toEqual(['damaged', 'lacking 0', 'lacking 1', 'notCarry', 'notForMe', 'tooNew']);
    expect(await openOn(reviewer, file)).toMatchObject({ takes: 1, lacking: 0 });
  });

  test("from another organization, which can't read it", async () => {
    const { host, translator } = await offlineTeam();
    const strangers = await host.newTeam();
    await expect(pass(translator, strangers.admin)).rejects.toEqual(refusal('notForMe'));
  });
});

test('a file shows no words or audio, is little more than its audio, and brings no invite or address', async () => {
  const { host, admin, translator, reviewer, passageId } = await teamAt();
  await admin.phone.accounts.requestCode(admin.serverUrl, 'test@example.org');
  await admin.phone.accounts.addEmail(admin.serverUrl, admin.seat, 'test@example.org', host.mail[0].code);
  const seat = (await readPresence(admin.phone.db)).membership;
  goOffline(admin);
  const { tokenHash } = await admin.phone.accounts.newInviteToken();
  await admin.phone.run(seat, 'createInvite', {
    inviteId: admin.phone.newId(),
    tokenHash,
    role: 'admin',
    validDays: 1,
    maxUses: 1,
  });
  await pass({ phone: admin.phone, seat }, reviewer);
  const onReviewers = await Promise.all(
    ['records', 'carried', 'ops'].map((table) => reviewer.phone.db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(onReviewers)).not.toMatch(new RegExp(`example.org|tokenHash|${tokenHash}`));

  await translator.submit(passageId, OTHER_VOICE);
  const [file, planned] = [await fileFrom(translator), await translator.phone.carrier.describe(translator.seat, 'all')];
  for (const secret of ['Nineveh', translator.seat.orgId, Buffer.from(OTHER_VOICE.bytes.subarray(5_000, 5_016))])
    expect(file.includes(secret)).toBe(false);
  const records = gzipSync(JSON.stringify(await translator.phone.db.selectFrom('records').select('data').execute()));
  expect(file.length).toBeLessThan(1.1 * (OTHER_VOICE.bytes.length + records.length));
  expect(Math.abs(planned.bytes / file.length - 1)).toBeLessThan(0.1);
});

test("a reviewer carries a draft to the server without being shown it, and doesn't keep it", async () => {
  const { admin, translator, reviewer, passageId } = await offlineTeam();
  const takeId = await translator.record(passageId, VOICE);
  await pass(translator, reviewer);
  expect((await reviewer.view(passageId)).takes).toEqual([]);
  await goToTown(reviewer);
  await admin.sync();
  expect((await admin.view(passageId)).takes).toMatchObject([{ id: takeId, uploaded: true }]);
  expect(await storedAudio(reviewer, takeId)).toBeUndefined();
});

describe('a dishonest carrier', () => {
  async function returned() {
    const team = await offlineTeam('peerReview');
    const { reviewer, translator, passageId } = team;
    await reviewer.decide(passageId, 'returned', { notes: [{ id: reviewer.phone.newId(), text: 'Too fast' }] });
    await pass(reviewer, translator);
    return team;
  }
  const approved = (op) => ({ ...op, args: { ...op.args, outcome: 'approved' } });

  test("can't change a decision, for a teammate or for the server", async () => {
    const { host, translator, reviewer, coordinator, passageId } = await returned();
    expect(await openOn(coordinator, await forgedFileFrom(translator, approved))).toMatchObject({ ops: 0, forged: 1 });
    expect(await nextOn(coordinator, passageId)).toBe('peerReview');

    const { op, signature } = await translator.phone.db
      .selectFrom('ops')
      .selectAll()
      .where('is_carried', '=', 1)
      .executeTakeFirst();
    const pushed = await host.call(translator, 'POST', '/sync/push', {
      ops: [{ ...approved(JSON.parse(op)), signature }, JSON.parse(op)],
    });
    expect(pushed.json().results.map(({ reason }) => reason)).toEqual(['badSignature', 'authorUnknown']);
    await goToTown(reviewer);
    expect((await reviewer.view(passageId)).checks).toMatchObject([{ outcome: 'returned', effect: 'counts' }]);
  });

  test("can't make a decision vanish unnoticed by using its op's id first", async () => {
    const { host, translator, reviewer, passageId } = await returned();
    const carried = translator.phone.db.selectFrom('ops').select('op').where('is_carried', '=', 1);
    const args = { passageId, takeId: (await translator.view(passageId)).takes[0].id };
    const own = { memberId: translator.seat.memberId, command: 'keepTake', args };
    const ops = [{ ...JSON.parse((await carried.executeTakeFirst()).op), ...own }];
    await host.call(translator, 'POST', '/sync/push', { ops });
    await goToTown(reviewer);
    expect(await listNotices(reviewer.phone.db, reviewer.seat.memberId, 9)).toMatchObject([
      { result: { status: 'refused', reason: 'idTaken' }, op: { args: { notes: [{ text: 'Too fast' }] } } },
    ]);
  });

  test("can't put other audio under a teammate's take by using its id first", async () => {
    const { admin, translator, reviewer, passageIds } = await offlineTeam();
    const takeId = await translator.record(passageIds[0], VOICE);
    const args = { passageId: passageIds[1], takeId };
    await reviewer.phone.saveRecording(reviewer.seat, { command: 'recordNote', args, ...OTHER_VOICE });
    for (const actor of [reviewer, translator, admin]) await goToTown(actor);
    expect((await admin.view(passageIds[0])).takes).toEqual([]);
    expect(await statusOf(translator)).toMatchObject({ badge: 'error', refused: 1 });
  });

  test("can't make an author's phone let go of a take by using its id first", async () => {
    const { translator, backTranslator, passageId } = await offlineTeam();
    const takeId = await translator.record(passageId, VOICE);
    const args = { passageId, takeId, kind: 'draft' };
    await backTranslator.phone.saveRecording(backTranslator.seat, { command: 'recordTake', args, ...OTHER_VOICE });
    for (const actor of [backTranslator, translator]) await goToTown(actor);
    expect(await translator.phone.accounts.signOut(translator.seat.userId)).toBe(true);
    expect(await storedAudio(translator, takeId)).toEqual(VOICE.bytes);
  });

  test("can't swap a teammate's audio", async () => {
    const { translator, backTranslator, reviewer, passageId } = await offlineTeam();
    const takeId = await translator.submit(passageId, VOICE);
    await pass(translator, backTranslator);
    (await storedAudio(backTranslator, takeId)).reverse();
    expect(await pass(backTranslator, reviewer)).toMatchObject({ ops: 3, takes: 0, lacking: 1 });
  });

  test("misleads about the server's rows only until the next pull", async () => {
    const { translator, coordinator, passageId } = await offlineTeam('peerReview');
    const [row] = (await rowsOn(translator.phone.db, 'passage')).filter(({ id }) => id === passageId);
    const data = JSON.stringify({ ...JSON.parse(row.data), status: 'approved', next: 'done' });
    await translator.phone.db
      .updateTable('records')
      .set({ data, version: 1e6 })
      .where('id', '=', passageId)
      .where('kind', '=', 'passage')
      .execute();
    await pass(translator, coordinator);
    expect(await nextOn(coordinator, passageId)).toBe('done');
    await goToTown(coordinator);
    expect(await nextOn(coordinator, passageId)).toBe('peerReview');
  });
});

test("a removed member's signed work is held for an admin, and later files are shut to them", async () => {
  const { host, admin, translator, reviewer, passageId } = await offlineTeam();
  await translator.record(passageId, VOICE);
  await admin.run('removeMember', { memberId: translator.seat.memberId });
  await admin.sync();
  await goToTown(reviewer);
  await pass(translator, reviewer);
  await goToTown(reviewer);
  expect([await rowsOn(host.db, 'take'), (await rowsOn(host.db, 'heldOp')).length]).toEqual([[], 1]);
  expect(await host.db.selectFrom('media').select('stored').execute()).toEqual([{ stored: 1 }]);
  await expect(pass(reviewer, translator)).rejects.toEqual(refusal('notForMe'));
});

test('a revoked phone is believed by nobody who has heard of it', async () => {
  const { host, admin, translator, reviewer, coordinator, passageId } = await offlineTeam();
  await translator.submit(passageId, VOICE);
  await revokePhoneOf(admin, translator);
  await goToTown(coordinator);
  await expect(pass(translator, coordinator)).rejects.toEqual(refusal('unknownSender'));

  await pass(translator, reviewer);
  await goToTown(reviewer);
  await goToTown(reviewer);
  await goToTown(reviewer);
  expect(await nextOn(reviewer, passageId)).toBe('record');
  expect(JSON.parse((await rowsOn(host.db, 'heldOp'))[0].data).why).toBe('rescued');
});

test('someone who joined since the team was last in town is known by the first file they send', async () => {
  const { host, admin, reviewer, passageId } = await offlineTeam();
  const newcomer = await admin.invite('translator', 'Test Newcomer', host.device());
  goOffline(newcomer);
  await expect(pass(reviewer, newcomer)).rejects.toEqual(refusal('notForMe'));
  await newcomer.submit(passageId, VOICE);
  expect(await pass(newcomer, reviewer, { passageId })).toMatchObject({ senderName: 'Test Newcomer', ops: 3 });
  await reviewer.decide(passageId, 'approved');
  await pass(reviewer, newcomer, { passageId });
  expect(await nextOn(newcomer, passageId)).toBe('recordBackTranslation');
});

test('later files are shut to a revoked phone that someone else had once signed out of', async () => {
  const { admin, translator } = await teamAt();
  const sharer = await admin.invite('reviewer', 'Test Sharer', translator.phone);
  await sharer.phone.accounts.signOut(sharer.seat.userId);
  await translator.sync();
  await revokePhoneOf(admin, translator);
  await expect(pass(admin, translator)).rejects.toEqual(refusal('notForMe'));
});

test('someone whose first sync broke off can still pass their work on', async () => {
  const { host, admin, reviewer, passageId } = await offlineTeam();
  const stories = Array.from({ length: 8 }, (_, n) => `Story ${n},${'word '.repeat(15_000)}`);
  await admin.importProject('Other', 'Stories', ['reference,text', ...stories].join('\n'));
  const device = host.device();
  let isCut = false;
  device.network = ({ url }, deliver) => {
    if (isCut) return Promise.reject(new Error('offline'));
    isCut = url.includes('/sync/pull');
    return deliver();
  };
  const newcomer = await admin.invite('translator', 'Test Newcomer', device);
  expect((await statusOf(newcomer)).syncedAt).toBeNull();
  await newcomer.submit(passageId, VOICE);
  expect(await pass(newcomer, reviewer, { passageId })).toMatchObject({ ops: 3, takes: 1 });
});

test("news from a carrier who may not hear them leaves an author's drafts and unsent notes in view", async () => {
  const { translator, reviewer, passageId } = await offlineTeam();
  const [kept, deleted] = [await translator.record(passageId, VOICE), await translator.record(passageId, VOICE)];
  await translator.run('keepTake', { passageId, takeId: kept });
  await translator.run('deleteTake', { passageId, takeId: deleted });
  const { takeId: note } = await translator.voiceNote(passageId, VOICE);
  await pass(translator, reviewer);
  await goToTown(reviewer);
  await pass(reviewer, translator);
  const { passage, takes } = await translator.view(passageId);
  expect(takes.filter(({ deletedAt }) => deletedAt === null).map(({ id }) => id)).toEqual([kept, note]);
  expect(passage.keptTakeId).toBe(kept);
});

test('many records travel in parts, and a file cut off in them still brings the work', async () => {
  const { admin, translator, reviewer, passageId } = await offlineTeam();
  const rows = Array.from({ length: 30 }, (_, index) => `Psalm ${index + 1},${'Sing a new song. '.repeat(3_000)}`);
  const { planned } = await admin.importFiles((await admin.view(passageId)).project.id, {
    'psalms.csv': ['reference,text', ...rows].join('\n'),
  });
  await admin.sync();
  await goToTown(translator);
  await translator.submit(passageId, VOICE);
  const file = await fileFrom(translator);

  const cut = await openOn(reviewer, file.subarray(0, -10));
  expect(cut).toMatchObject({ isCutOff: true, ops: 3, takes: 1, lacking: 0 });
  const whole = await openOn(reviewer, file);
  expect(whole.isCutOff).toBeUndefined();
  expect([cut.passages, whole.passages]).toEqual([20, 10]);
  for (const psalm of planned)
    expect((await reviewer.view(psalm.passageId)).text.sourceText).toBe(psalm.content.sourceText);
});

test('spoken help and the audio to study a passage by come home in a file', async () => {
  const { coordinator, translator, passageId } = await offlineTeam();
  const { project, passage } = await coordinator.view(passageId);
  const topics = { all: topic.prompt(project.languageId, 'home'), passage: topic.passage(project, passage, 'source') };
  for (const about of Object.values(topics)) {
    const args = { ...about, takeId: coordinator.phone.newId() };
    await coordinator.phone.saveRecording(coordinator.seat, { command: 'recordStudy', args, ...VOICE });
  }
  await goToTown(coordinator);
  for (const [choice, { scopeId }] of [
    ['all', topics.all],
    [{ passageId }, topics.passage],
  ]) {
    expect(await pass(coordinator, translator, choice)).toMatchObject({ takes: 1 });
    const [take] = (await readStudyAudio(translator.phone.db, translator.seat, [scopeId]))[scopeId];
    expect(Buffer.from(await hear(translator, scopeId, take))).toEqual(Buffer.from(VOICE.bytes));
  }
});
