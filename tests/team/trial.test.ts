import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { FrameScanner } from '@obt/audio';
import { DEFAULT_STEPS } from '@obt/rules';
import { createOrganizationLink } from '@obt/server';
import { Phone, readHeldOps, readPresence, Recorder, spliceTakes, whole } from '@obt/sync';
import { unzipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { Actor } from '../../demo/actor';
import { headlessDevice } from '../../demo/headless-device';
import { speak, toAdts, toTake } from '../../demo/speech';
import { fileFrom, openOn } from '../carrying';
import { compare } from '../listening';
import { scriptedMicrophone } from '../microphone';
import { startProxy } from '../proxy';
import { diceFor } from '../simulation/dice';
import { accessTokenOf, DAY_MS, rowsOn, scratchFolder, server, statusOf } from './harness';

const VERSES_IN_MARK = [45, 28, 35, 41, 43, 56, 37, 38, 50, 52, 33, 44, 37, 72, 47, 20];
const verse = (chapter, number) =>
  `${number % 8 === 1 ? `\\s1 Section at ${chapter}:${number}\n\\p ` : ''}\\v ${number} Test words of verse ${number} in chapter ${chapter}.`;
const MARK = [
  '\\id MRK',
  ...VERSES_IN_MARK.flatMap((count, index) => [
    `\\c ${index + 1}`,
    ...Array.from({ length: count }, (_, at) => verse(index + 1, at + 1)),
  ]),
].join('\n');

/** Each passage's three parts. Its first draft has a mistake in place of the middle one. */
const SCRIPTS = [
  ['A voice is calling, far out in the desert.', 'Make the road straight, he says.', 'And everybody went down to him.'],
  ['In those days a man came from Nazareth.', 'The sky was torn open above them.', 'You are my son, whom I love.'],
  [
    'Come, follow me, he told the fishermen.',
    'At once, leaving their nets, they went.',
    'Their father stayed in the boat.',
  ],
].map((sentences) => sentences.map((sentence) => speak(sentence)));
const MISTAKE = speak('No, wait, that is not it, let me think again.');
const NOTE = toTake(speak('Mend the middle.'));
const BACK = toTake(speak('This is what it says.'));

/** A 2G link's 50 kbit/s and 600 ms, run this many times faster. */
const SPEED = 20;

async function openTown() {
  const dataDir = scratchFolder();
  const exporting = { folder: join(dataDir, 'converted'), ffmpeg: 'ffmpeg' };
  const host = await server({ env: { OBT_DATA_DIR: dataDir }, exporting });
  const { port } = new URL(await host.app.listen({ host: '127.0.0.1', port: 0 }));
  const dice = diceFor(1);
  const nextResetBytes = () => dice.between(40_000, 120_000);
  const link = await startProxy(port, { bytesPerMs: (SPEED * 50) / 8, roundTripMs: 600 / SPEED, nextResetBytes });
  onTestFinished(link.close);
  const town = { host, link, isReachable: true };
  town.device = (clockErrorMs) => {
    const device = headlessDevice();
    return {
      ...device,
      clock: { ...device.clock, now: () => host.now + clockErrorMs },
      send: (request) => (town.isReachable ? device.send(request) : Promise.reject(new Error('No signal'))),
    };
  };
  return town;
}

/** What a person does when the line drops: the same again. */
const insist = (work) => work().catch((error) => (error.code === 'unreachable' ? insist(work) : Promise.reject(error)));

async function syncUntilSent(...actors) {
  for (const actor of [...actors, ...actors]) {
    for (let status; status?.connection !== 'online' || status.pending > 0; status = await statusOf(actor))
      await actor.sync();
  }
}

test('six people on four devices translate from Mark, and reach the server twice', { timeout: 300_000 }, async () => {
  const town = await openTown();
  const { host, link } = town;

  // The first visit: everyone joins, and the admin brings in the book.
  const [laptop, shared, second, third] = await Promise.all(
    [0, -9 * 365 * DAY_MS, 400 * DAY_MS, -3 * DAY_MS].map((errorMs) => Phone.open(town.device(errorMs))),
  );
  const token = await createOrganizationLink(host.db, host.now, 'Test');
  const admin = await Actor.join(laptop, link.url, token, 'Test Admin', 'Test Organization');
  const people = {
    admin,
    coordinator: await admin.invite('coordinator', 'Test Coordinator', laptop),
    translator: await admin.invite('translator', 'Test Translator', shared),
    leaver: await admin.invite('translator', 'Test Leaver', shared),
    backTranslator: await admin.invite('translator', 'Test Back Translator', second),
    reviewer: await admin.invite('reviewer', 'Test Reviewer', third),
  };
  for (const name of ['admin', 'coordinator', 'reviewer']) {
    const { phone, seat } = people[name];
    await phone.accounts.requestCode(link.url, `${name}@example.org`);
    await phone.accounts.addEmail(link.url, seat, `${name}@example.org`, host.mail.at(-1).code);
    seat.userId = (await readPresence(phone.db)).membership.userId;
  }
  const [languageId, projectId] = [laptop.newId(), laptop.newId()];
  await admin.run('saveLanguage', { languageId, name: 'Test language', code: '' });
  await admin.run('createProject', { projectId, languageId, name: 'Mark', steps: DEFAULT_STEPS });
  const { planned } = await admin.importFiles(projectId, { 'MRK.usfm': MARK });
  const passageIds = planned.slice(0, 3).map(({ passageId }) => passageId);
  await syncUntilSent(...Object.values(people));
  town.isReachable = false;

  const recorded = new Map();
  async function remember(actor, passageId, takeId) {
    const take = (await actor.view(passageId)).scope.get('take', takeId);
    recorded.set(takeId, { authorId: actor.seat.memberId, sha256: take.audio.sha256 });
    return take;
  }
  const say = async (actor, passageId, wav) => remember(actor, passageId, await actor.record(passageId, toTake(wav)));

  /** The shared phone dies before Stop is pressed, and is started again. */
  async function sayAndDie(passageId, wav) {
    const microphone = scriptedMicrophone(new FrameScanner().push(toAdts(wav)));
    const equipment = { microphone, isPlaying: () => false };
    const recorder = new Recorder(shared, equipment);
    void recorder.record({ seat: people.translator.seat, passageId, kind: 'draft' });
    await expect.poll(() => recorder.state.get().is).not.toBe('opening');
    await microphone.give(toTake(wav).durationMs);
    const restarted = await Phone.open(shared.device);
    for (const name of ['translator', 'leaver']) people[name].phone = restarted;
    expect(await new Recorder(restarted, equipment).recover()).toBe(1);
    return remember(people.translator, passageId, (await people.translator.view(passageId)).takes.at(-1).id);
  }

  const { translator, leaver, backTranslator, reviewer, coordinator } = people;
  const parts = new Map();
  for (const [index, passageId] of passageIds.entries()) {
    const [start, , end] = SCRIPTS[index];
    const first = await (index === 1 ? sayAndDie(passageId, start) : say(translator, passageId, start));
    parts.set(passageId, [first, await say(translator, passageId, MISTAKE), await say(translator, passageId, end)]);
  }

  const WORK = {
    record: [
      translator,
      async (passageId, isMend) => {
        const middle = SCRIPTS[passageIds.indexOf(passageId)][1];
        if (isMend) parts.get(passageId)[1] = await say(translator, passageId, middle);
        const takeId = await spliceTakes(translator.phone, translator.seat, passageId, parts.get(passageId).map(whole));
        await remember(translator, passageId, takeId);
        await translator.run('keepTake', { passageId, takeId });
        await translator.run('submitDraft', { passageId, takeId, submissionId: translator.phone.newId() });
      },
    ],
    recordBackTranslation: [
      backTranslator,
      async (passageId) => remember(backTranslator, passageId, await backTranslator.submit(passageId, BACK)),
    ],
  };
  const returnedAt = new Set();
  const decide = (actor, step) => async (passageId) => {
    const { takeId } = (await actor.view(passageId)).standing.draft;
    await actor.phone.fetchAudio(actor.seat, passageId, (await actor.view(passageId)).scope.get('take', takeId));
    if (returnedAt.has(`${passageId} ${step}`)) return actor.decide(passageId, 'approved');
    returnedAt.add(`${passageId} ${step}`);
    const note = await actor.voiceNote(passageId, NOTE);
    await remember(actor, passageId, note.takeId);
    await actor.decide(passageId, 'returned', { notes: [note] });
  };

  // The work goes from hand to hand in files, and comes back once from every check.
  let holder = translator;
  for (let next; (next = (await holder.view(passageIds[0])).passage.next) !== 'done';) {
    const checker = next === 'finalApproval' ? coordinator : reviewer;
    const [actor, work] = WORK[next] ?? [checker, decide(checker, next)];
    if (actor !== holder) await openOn(actor, await fileFrom(holder));
    holder = actor;
    host.now += DAY_MS;
    for (const passageId of passageIds) await work(passageId, returnedAt.size > 0);
  }
  expect(returnedAt.size).toBe(3 * 4);

  const unsent = await say(leaver, planned[3].passageId, MISTAKE);
  await admin.run('removeMember', { memberId: leaver.seat.memberId });

  // The second visit.
  town.isReachable = true;
  await syncUntilSent(admin);
  while ((await statusOf(leaver)).pending > 0) await leaver.sync();
  await syncUntilSent(admin, translator, backTranslator, reviewer, coordinator);
  expect(link.resets).toBeGreaterThan(10);
  const held = await readHeldOps(laptop.db, admin.seat);
  expect(held.map(({ op }) => op.args.takeId)).toEqual([unsent.id]);
  await admin.run('restoreHeld', { scopeId: planned[3].passageId, opId: held[0].id });
  await syncUntilSent(admin);

  const takes = (await rowsOn(host.db, 'take')).map(({ data }) => JSON.parse(data));
  expect(takes.map(({ id }) => id).sort()).toEqual([...recorded.keys()].sort());
  expect(takes.filter(({ uploaded }) => !uploaded)).toEqual([]);
  const bearer = await accessTokenOf(host, admin);
  for (const { id, authorId } of takes) {
    const { rawPayload } = await host.call(bearer, 'GET', `/media/${id}?org=${admin.seat.orgId}`);
    expect({ authorId, sha256: createHash('sha256').update(rawPayload).digest('hex') }).toEqual({
      authorId: recorded.get(id).authorId,
      sha256: recorded.get(id).sha256,
    });
  }
  for (const actor of [admin, coordinator, translator, backTranslator, reviewer]) {
    expect(await statusOf(actor)).toMatchObject({ badge: 'synced', unreadNotices: 0 });
    for (const passageId of passageIds) expect((await actor.view(passageId)).passage.status).toBe('approved');
  }

  let file;
  while (!file)
    ({ file } = await insist(() => laptop.accounts.export(coordinator.seat, { projectId, format: 'chapters' })));
  expect(file.missing).toHaveLength(planned.length - 3);
  const chapter = unzipSync((await host.call(null, 'GET', file.path)).rawPayload)['41 Mark/41-001 Mark 1.mp3'];
  const found = SCRIPTS.flat().map((words) => compare(words, chapter));
  expect(found.filter(({ likeness }) => likeness < 0.9)).toEqual([]);
  expect(found).toEqual([...found].sort((a, b) => a.startMs - b.startMs));
  expect(compare(MISTAKE, chapter).likeness).toBeLessThan(0.9);
});
