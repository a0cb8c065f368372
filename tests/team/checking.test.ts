import {
  audioFileId,
  backParts,
  listLongestWaiting,
  listNextSteps,
  rangeToMend,
  readTakeLevels,
  spliceTakes,
  tallyPassages,
  whole,
} from '@obt/sync';
import { describe, expect, test } from 'vitest';
import { toTake } from '../../demo/speech';
import { THREE_SENTENCES, VOICE, withPauses } from '../sample';
import { setNetwork, DAY_MS, goOffline, goOnline, teamAt } from './harness';

const DRAFT = toTake(withPauses(THREE_SENTENCES));

async function teamWithDraft() {
  const team = await teamAt();
  const { passageId, translator, backTranslator, reviewer, syncAll } = team;
  const takeOf = async (actor, takeId) => (await actor.view(passageId)).scope.get('take', takeId);
  async function levelsOf(actor, take) {
    await actor.phone.fetchAudio(actor.seat, passageId, take);
    return readTakeLevels(actor.phone, audioFileId(actor.seat.orgId, take.id));
  }
  async function submit(actor, command, takeId) {
    await actor.run('keepTake', { passageId, takeId });
    await actor.run(command, { passageId, takeId, submissionId: actor.phone.newId() });
    await syncAll();
    await syncAll();
    return takeId;
  }
  async function decide(outcome, pin) {
    const notes = pin ? [{ id: reviewer.phone.newId(), text: 'Here', about: { pin } }] : [];
    await reviewer.decide(passageId, outcome, { notes });
    await reviewer.sync();
    await syncAll();
  }
  async function mend(takeId, pin) {
    const take = await takeOf(translator, takeId);
    const range = rangeToMend(await translator.view(passageId), pin, take, await levelsOf(translator, take));
    const spoken = await takeOf(translator, await translator.record(passageId, VOICE));
    const parts = [{ ...whole(take), toMs: range.fromMs }, whole(spoken), { ...whole(take), fromMs: range.toMs }];
    return { range, takeId: await spliceTakes(translator.phone, translator.seat, passageId, parts) };
  }
  async function parts() {
    const view = await backTranslator.view(passageId);
    const { draft } = view.standing;
    const levels = await levelsOf(backTranslator, view.scope.get('take', draft.takeId));
    return backParts(view, draft, levels, backTranslator.seat.memberId);
  }
  async function sayBack() {
    const { phone, seat } = backTranslator;
    const basisId = (await backTranslator.view(passageId)).standing.draft.id;
    for (const { range } of (await parts()).filter(({ said }) => !said)) {
      const args = { passageId, takeId: phone.newId(), kind: 'backTranslation', basisId, covers: range };
      await phone.saveRecording(seat, { command: 'recordTake', args, ...VOICE });
    }
    const all = await parts();
    const covered = { draftId: basisId, ranges: all.map(({ range }) => range) };
    const said = all.map((part) => part.said);
    return submit(backTranslator, 'submitBackTranslation', await spliceTakes(phone, seat, passageId, said, covered));
  }
  const draftId = await submit(translator, 'submitDraft', await translator.record(passageId, DRAFT));
  return { ...team, draftId, submit, decide, mend, parts, sayBack };
}

const doneOf = (parts) => parts.map(({ said }) => !!said);
const lengthOf = ({ fromMs, toMs }) => toMs - fromMs;

describe('mending', () => {
  test('a second note finds its sentence after the first mend has moved it', async () => {
    const { draftId, decide, mend } = await teamWithDraft();
    const [early, late] = [1_000, Math.round(DRAFT.durationMs) - 2_000].map((atMs) => ({ takeId: draftId, atMs }));
    await decide('returned', early);
    const alone = await mend(draftId, late);
    const first = await mend(draftId, early);
    const second = await mend(first.takeId, late);
    expect(first.range.fromMs).toBe(0);
    expect(lengthOf(first.range)).toBeLessThan(DRAFT.durationMs / 2);
    const movedMs = VOICE.durationMs - lengthOf(first.range);
    expect(Math.abs(second.range.fromMs - alone.range.fromMs - movedMs)).toBeLessThan(100);
  });

  test('after a mend, only the changed part is said back again', async () => {
    const { translator, draftId, submit, decide, mend, parts, sayBack } = await teamWithDraft();
    await decide('approved');
    expect(doneOf(await parts())).toEqual([false, false, false]);
    await sayBack();
    const pin = { takeId: draftId, atMs: Math.round(DRAFT.durationMs / 2) };
    await decide('returned', pin);
    await submit(translator, 'submitDraft', (await mend(draftId, pin)).takeId);
    await decide('approved');
    expect(doneOf(await parts())).toEqual([true, false, true]);
  });
});

describe("a project's steps", () => {
  test('changed offline, move the passages that others worked on meanwhile, and undo no approval', async () => {
    const { admin, coordinator, projectId, passageIds, advance, syncAll } = await teamAt('done');
    await advance('recordBackTranslation', passageIds[1]);
    goOffline(admin);
    await admin.run('setSteps', { projectId, steps: ['peer', 'consultant'] });
    await advance('communityCheck', passageIds[2]);
    goOnline(admin);
    await syncAll();
    for (const actor of [admin, coordinator]) {
      const nexts = await Promise.all(passageIds.map(async (id) => (await actor.view(id)).passage.next));
      expect(nexts).toEqual(['done', 'consultantCheck', 'consultantCheck', 'record']);
    }
    await advance('done', passageIds[1]);
    expect((await admin.view(passageIds[1])).passage.status).toBe('approved');
  });

  test('a change that still waits keeps showing on a passage that the server sends meanwhile', async () => {
    const { admin, coordinator, reviewer, projectId, passageId } = await teamAt('recordBackTranslation');
    await admin.invite('reviewer', 'Test Sharer', admin.phone);
    await coordinator.run('assignPassage', { passageId, work: 'review', memberId: reviewer.seat.memberId });
    await coordinator.sync();
    setNetwork(admin, async ({ url }, deliver) =>
      url.includes('/sync/push')
        ? { status: 400, body: Buffer.from('{"error":"badRequest","message":""}') }
        : deliver(),
    );
    await admin.run('setSteps', { projectId, steps: ['peer', 'consultant'] });
    await admin.sync();
    expect((await admin.view(passageId)).passage).toMatchObject({
      reviewerId: reviewer.seat.memberId,
      next: 'consultantCheck',
    });
  });
});

describe('Home', () => {
  test('shows returned work, then mine, then what is free, and not what another was given', async () => {
    const { translator, backTranslator, reviewer, coordinator, passageIds, advance, syncAll } = await teamAt();
    const [free, anothers, mine, returned] = passageIds;
    await advance('peerReview', returned);
    await reviewer.decide(returned, 'returned', { notes: [await reviewer.voiceNote(returned, VOICE)] });
    await coordinator.run('assignPassage', { passageId: mine, work: 'draft', memberId: translator.seat.memberId });
    const memberId = backTranslator.seat.memberId;
    await coordinator.run('assignPassage', { passageId: anothers, work: 'draft', memberId });
    await syncAll();
    await syncAll();
    const listed = await listNextSteps(translator.phone.db, translator.seat, 10);
    expect(listed.map(({ id }) => id)).toEqual([returned, mine, free]);
    await translator.submit(anothers, VOICE);
  });
});

test('a wait is counted from when its step became the next, whatever else touches the passage', async () => {
  const { host, coordinator, reviewer, projectId, passageIds, advance, syncAll } = await teamAt();
  const began = host.now;
  await advance('peerReview', passageIds[2]);
  host.now += DAY_MS;
  await advance('peerReview', passageIds[0]);
  host.now += DAY_MS;
  await coordinator.run('assignPassage', {
    passageId: passageIds[2],
    work: 'review',
    memberId: reviewer.seat.memberId,
  });
  await syncAll();
  expect(await listLongestWaiting(coordinator.phone.db, coordinator.seat, [projectId], 5)).toMatchObject([
    { id: passageIds[2], since: began },
    { id: passageIds[0], since: began + DAY_MS },
  ]);
});

test('the counts follow passages as they move, are archived and leave the phone', async () => {
  const { admin, coordinator, projectId, passageIds } = await teamAt('peerReview');
  const counts = async () =>
    Object.fromEntries(
      (await tallyPassages(admin.phone.db, admin.seat)).map((row) => [row.status, [row.passages, row.durationMs]]),
    );
  const submitted = [1, Math.round(VOICE.durationMs)];
  expect(await counts()).toEqual({ notStarted: [3, 0], submitted });
  await admin.importFiles(projectId, { 'more.csv': 'reference\nJonah 4:1' });
  expect(await counts()).toEqual({ notStarted: [4, 0], submitted });
  await admin.run('archivePassage', { passageId: passageIds[0], archived: true });
  await admin.sync();
  expect(await counts()).toEqual({ notStarted: [4, 0] });
  await coordinator.phone.accounts.signOut(coordinator.seat.userId);
  expect(await tallyPassages(coordinator.phone.db, coordinator.seat)).toEqual([]);
});
