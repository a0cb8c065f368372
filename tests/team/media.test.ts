import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { VOICE } from '../sample';
import { goOnline, setNetwork, statusOf, teamOnDisk } from './harness';

const AUDIO = Buffer.from(VOICE.bytes);

/** A server on disk that knows of a take and lacks its audio. */
async function awaitingAudio(options) {
  const team = await teamOnDisk('record', options);
  const { host, translator, passageId } = team;
  setNetwork(translator, ({ url }, deliver) => (url.includes('/media/') ? Promise.reject(new Error()) : deliver()));
  const takeId = await translator.record(passageId, VOICE);
  await translator.sync();
  const post = async (offset, bytes) =>
    (
      await host.call(translator, 'POST', `/media/${takeId}?offset=${offset}`, bytes, {
        'content-type': 'application/octet-stream',
      })
    ).json();
  return { ...team, takeId, post, stored: () => readFileSync(team.pathOf(takeId)) };
}

test('an upload resumes across a restart, ignores chunks out of place, and is written once', async () => {
  const { host, post, stored } = await awaitingAudio();
  const head = AUDIO.subarray(0, 1_000);
  expect(await Promise.all([post(0, head), post(0, head)])).toEqual(Array(2).fill({ offset: 1_000, stored: false }));
  await host.stop();
  await host.start();
  expect(await post(2_000, AUDIO.subarray(2_000))).toEqual({ offset: 1_000, stored: false });
  expect(await post(1_000, AUDIO.subarray(1_000))).toMatchObject({ offset: AUDIO.length, stored: true });
  expect(await post(0, Buffer.alloc(10))).toMatchObject({ offset: AUDIO.length, stored: true });
  expect(stored()).toEqual(AUDIO);
});

test("audio that doesn't match its op is turned away, and the right audio still gets in", async () => {
  const { post, stored } = await awaitingAudio();
  expect((await post(0, Buffer.alloc(AUDIO.length + 1))).error).toBe('tooLarge');
  expect((await post(0, Buffer.alloc(AUDIO.length))).error).toBe('audioDamaged');
  expect(stored).toThrow('ENOENT');
  expect((await post(0, AUDIO)).stored).toBe(true);
});

test('a download serves ranges', async () => {
  const { host, translator, takeId, post } = await awaitingAudio();
  await post(0, AUDIO);
  const get = (range) => host.call(translator, 'GET', `/media/${takeId}`, undefined, range && { range });
  expect((await get()).rawPayload).toEqual(AUDIO);
  expect(await get('bytes=10-19')).toMatchObject({ statusCode: 206, rawPayload: AUDIO.subarray(10, 20) });
  expect((await get(`bytes=${AUDIO.length}-`)).statusCode).toBe(400);
});

test('a busy database answers 503, and the phone keeps its ops and tries again', async () => {
  const { host, file, translator, passageId, takeId } = await awaitingAudio({ onSqlite: true });
  const other = new Sqlite(file);
  other.exec('begin immediate');
  const statuses = [];
  setNetwork(translator, (_, deliver) => deliver().then((reply) => (statuses.push(reply.status), reply)));
  await translator.run('keepTake', { passageId, takeId });
  await translator.sync();
  other.close();
  expect(statuses).toEqual([503]);
  expect(host.log.join()).toContain('database is locked');
  goOnline(translator);
  await translator.sync();
  expect((await statusOf(translator)).badge).toBe('synced');
});
