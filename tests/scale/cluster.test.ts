import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { createOrganizationLink, createProgram, openStorage, readSettings } from '@obt/server';
import { expect, onTestFinished, test } from 'vitest';
import { headlessDevice } from '../../demo/headless-device';
import { createTeam, VOICE } from '../sample';
import { simulate } from '../simulation/world';
import { hear, scratchFolder, statusOf, teamOnDisk } from '../team/harness';
import { Cluster } from './cluster';
import { freshStorage } from './services';

const SERVER_URL = 'http://localhost';

test.each([1, 2, 3, 4])('the simulation holds on two processes that are killed in turn, with seed %i', async (seed) => {
  const cluster = new Cluster(scratchFolder(), 150);
  await simulate(seed, {}, cluster);
  expect(cluster.kills).toBeGreaterThan(0);
});

async function clusterWithTeam(killEvery) {
  const cluster = new Cluster(scratchFolder(), killEvery);
  await cluster.start();
  onTestFinished(() => cluster.stop());
  const device = () => ({ ...headlessDevice(), send: (request) => cluster.answer(request) });
  const team = await createTeam(
    SERVER_URL,
    await createOrganizationLink(cluster.options.db, cluster.now, 'Test'),
    device,
  );
  return { cluster, device, ...team };
}

test('phones that push, upload and pull all at once, while a process is killed, miss nothing', async () => {
  const { cluster, device, admin, coordinator, passageIds } = await clusterWithTeam(Infinity);
  const translators = [];
  for (let index = 0; index < 6; index++) translators.push(await admin.invite('translator', `Test ${index}`, device()));
  cluster.killEvery = cluster.requests + 100;
  const spoken = new Map();
  let working = translators.length;
  async function work(actor) {
    for (const passageId of [...passageIds, ...passageIds]) {
      const bytes = new Uint8Array(randomBytes(300_000));
      spoken.set(await actor.record(passageId, { ...VOICE, bytes }), bytes);
      await actor.sync();
    }
    while ((await statusOf(actor)).pending > 0) await actor.sync();
    working -= 1;
  }
  const watch = async () => {
    while (working > 0) await coordinator.sync();
  };
  await Promise.all([...translators.map(work), watch()]);
  cluster.killEvery = Infinity;
  await coordinator.sync();
  expect([cluster.kills > 0, cluster.errors]).toEqual([true, []]);
  for (const passageId of passageIds) {
    const { takes } = await coordinator.view(passageId);
    expect(takes.filter(({ uploaded }) => uploaded)).toHaveLength(12);
    for (const take of takes)
      expect(Buffer.compare(await hear(coordinator, passageId, take), spoken.get(take.id))).toBe(0);
  }
});

test('a link that works once does so across processes, and rate limits are shared', async () => {
  const { cluster, admin, translator } = await clusterWithTeam(Infinity);
  const post = async (path, body) => {
    const headers = { 'content-type': 'application/json' };
    return (
      await cluster.answer({
        url: SERVER_URL + path,
        method: 'POST',
        headers,
        body: JSON.stringify(body),
        timeoutMs: 60_000,
      })
    ).status;
  };
  const atOnce = async (ask) =>
    (await Promise.all(Array.from({ length: 8 }, (_, index) => ask(index)))).filter((status) => status === 200).length;
  const { token } = await admin.phone.accounts.createSignInLink(admin.seat, translator.seat.memberId);
  for (const link of [token, await admin.createInvite('reviewer')]) {
    const accept = (index) =>
      post(`/invites/${link}/accept`, {
        deviceId: `test-device-${index}`,
        attempt: String(index).repeat(21),
        displayName: 'Test',
      });
    expect(await atOnce(accept)).toBe(1);
  }
  expect(await atOnce(() => post('/auth/request-code', { email: 'test@example.org' }))).toBe(5);
});

test('text that PostgreSQL dislikes is stored as it was typed', async () => {
  const { admin, translator, projectId, passageId, advance } = await clusterWithTeam(Infinity);
  await advance('peerReview');
  const { passage, text } = await admin.view(passageId);
  const title = 'Half an emoji \ud83d, and \\u0000 \\\\ud83d "quoted"';
  await admin.run('editPassage', {
    passageId,
    reference: passage.reference,
    place: passage,
    title,
    editedId: text.editId,
  });
  await admin.run('setSteps', { projectId, steps: [] });
  await admin.sync();
  await translator.sync();
  expect((await translator.view(passageId)).passage).toMatchObject({ title, next: 'finalApproval' });
});

test('obt move takes an installation from SQLite and disk, and phones go on without noticing', async () => {
  const { host, dataDir, admin, translator, projectId, passageId, passageIds } = await teamOnDisk('done', {
    onSqlite: true,
  });
  await host.stop();
  const env = { ...(await freshStorage()), OBT_DATA_DIR: dataDir };
  const move = () => createProgram(env, () => {}).parseAsync(['move'], { from: 'user' });
  await move();
  await expect(move()).rejects.toThrow('already has an organization');

  await createProgram(env, () => {}).parseAsync(['export', dataDir, '--project', projectId], { from: 'user' });
  expect(statSync(join(dataDir, 'Test language Jonah.zip')).size).toBeGreaterThan(15_000);

  await host.start(() => openStorage(readSettings(env)));
  const pages = [];
  translator.phone.device.network = async (_, deliver) => pages[pages.push(await deliver()) - 1];
  await translator.sync();
  expect(JSON.parse(Buffer.from(pages[0].body))).toMatchObject({ restored: false, orgs: [{ rows: [] }] });
  await translator.submit(passageIds[1], VOICE);
  await translator.sync();
  await admin.sync();
  for (const id of [passageId, passageIds[1]])
    expect(await hear(admin, id, (await admin.view(id)).takes[0])).toEqual(VOICE.bytes);
});
