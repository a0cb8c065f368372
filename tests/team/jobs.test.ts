import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { VOICE } from '../sample';
import { DAY_MS, goOffline, goOnline, hear, setNetwork, storedAudio, teamOnDisk } from './harness';

async function withDeletedTake(make = 'record') {
  const team = await teamOnDisk();
  const { host, translator, passageId } = team;
  const takeId = await translator[make](passageId, VOICE);
  await translator.run('deleteTake', { passageId, takeId });
  await translator.sync();
  async function after(days) {
    host.now += days * DAY_MS;
    await translator.sync();
    await host.runJobs();
    return existsSync(team.pathOf(takeId));
  }
  return { ...team, takeId, after };
}

test("a deleted take's file goes after 30 days, from the server and then from the phone", async () => {
  const { host, translator, takeId, after } = await withDeletedTake();
  expect([await after(29), await after(2)]).toEqual([true, false]);
  await translator.sync();
  expect(await storedAudio(translator, takeId)).toBeUndefined();
  expect(await host.db.selectFrom('jobs').selectAll().execute()).toEqual([]);
});

test('a take that was ever submitted is never removed', async () => {
  expect(await (await withDeletedTake('submit')).after(200)).toBe(true);
});

test("the trash waits for its author's phone, which may have brought the take back", async () => {
  const { translator, passageId, takeId, after } = await withDeletedTake();
  goOffline(translator);
  await translator.run('keepTake', { passageId, takeId });
  expect(await after(100)).toBe(true);
  goOnline(translator);
  expect([await after(1), await after(40)]).toEqual([true, true]);
});

test('a take that is brought back just after the trash was emptied goes up again', async () => {
  const { translator, passageId, takeId, after } = await withDeletedTake();
  expect(await after(31)).toBe(false);
  await translator.run('restoreTake', { passageId, takeId });
  expect([await after(0), await after(40)]).toEqual([true, true]);
});

test('a job that fails is logged and tried again', async () => {
  const { host, after } = await withDeletedTake();
  const { remove } = host.media;
  host.media.remove = () => Promise.reject(new Error('disk trouble'));
  expect(await after(31)).toBe(true);
  expect(host.log).toEqual([expect.stringContaining('disk trouble')]);
  host.media.remove = remove;
  expect([await after(0), await after(1)]).toEqual([true, false]);
});

test('half an upload is kept for 90 days, then dropped, and the take still gets in', async () => {
  const { host, dataDir, translator, passageId, pathOf } = await teamOnDisk();
  const takeId = await translator.record(passageId, VOICE);
  setNetwork(translator, ({ url, body }, deliver) =>
    url.includes('/media/')
      ? deliver({ body: body.subarray(0, 100) }).then(() => Promise.reject(new Error()))
      : deliver(),
  );
  await translator.sync();
  for (const [days, files] of [
    [89, 1],
    [2, 0],
  ]) {
    host.now += days * DAY_MS;
    await host.runJobs();
    expect(readdirSync(join(dataDir, 'media/staging'))).toHaveLength(files);
  }
  goOnline(translator);
  await translator.sync();
  expect(readFileSync(pathOf(takeId))).toEqual(Buffer.from(VOICE.bytes));
});

test('obt verify names missing and damaged files, and any phone that holds them sends them again', async () => {
  const { obt, lines, pathOf, translator, reviewer, passageIds, advance } = await teamOnDisk('peerReview');
  await advance('peerReview', passageIds[1]);
  const paths = [];
  for (const passageId of passageIds.slice(0, 2))
    paths.push(pathOf((await translator.view(passageId)).takes[0].id, passageId));
  await obt('verify');
  rmSync(paths[0]);
  writeFileSync(paths[1], Buffer.alloc(VOICE.bytes.length));
  await expect(obt('verify')).rejects.toThrow('missing or damaged');
  expect(lines.join('\n')).toMatch(/2 sound, 0 missing[^]*(missing: org[^]*damaged: org|damaged: org[^]*missing: org)/);

  await reviewer.sync();
  for (const path of paths) expect(readFileSync(path)).toEqual(Buffer.from(VOICE.bytes));
  await obt('verify');
});

test.each([
  ['missing', rmSync, 'audioNotUploaded'],
  ['damaged', (path) => writeFileSync(path, Buffer.alloc(VOICE.bytes.length)), 'audioDamaged'],
])('a file that is found %s when someone plays it is asked for at once', async (_, spoil, error) => {
  const { admin, translator, passageId, pathOf } = await teamOnDisk('peerReview');
  const [take] = (await admin.view(passageId)).takes;
  spoil(pathOf(take.id));
  await expect(hear(admin, passageId, take)).rejects.toThrow(error);
  await translator.sync();
  expect(await hear(admin, passageId, take)).toEqual(VOICE.bytes);
});
