import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createProgram } from '@obt/server';
import { Phone, readPassage } from '@obt/sync';
import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { headlessDevice } from '../../demo/headless-device';
import { openOn } from '../carrying';
import { hear, scratchFolder, server, statusOf } from '../team/harness';

describe.each(readdirSync(import.meta.dirname).filter((name) => name.endsWith('.zip')))('what %s holds', (sample) => {
  const entries = unzipSync(readFileSync(join(import.meta.dirname, sample)));
  const { savedAt, approvedId, waitingId, people } = JSON.parse(Buffer.from(entries['about.json']));
  const under = (folder) =>
    Object.entries(entries).flatMap(([path, bytes]) =>
      path.startsWith(folder) ? [[path.slice(folder.length), bytes]] : [],
    );

  function unpack(name) {
    const folder = scratchFolder();
    for (const [path, bytes] of under(`${name}/`)) {
      mkdirSync(dirname(join(folder, path)), { recursive: true });
      writeFileSync(join(folder, path), bytes);
    }
    return folder;
  }

  async function phoneOf(name, surroundings = headlessDevice()) {
    const device = { ...surroundings, db: headlessDevice(new Sqlite(Buffer.from(entries[`${name}/phone.sqlite`]))).db };
    for (const [fileId, bytes] of under(`${name}/audio/`)) await device.files.write(fileId, bytes);
    for (const [key, value] of Object.entries(people[name].secrets)) await device.secrets.set(key, value);
    return { phone: await Phone.open(device), seat: people[name].seat };
  }

  async function expectWhole(person, passageId, status, takeCount) {
    const { passage, takes } = await readPassage(person.phone.db, person.seat, passageId);
    expect([passage.status, takes.length]).toEqual([status, takeCount]);
    for (const take of takes) expect(new Uint8Array(await hear(person, passageId, take))).toEqual(entries['take.m4a']);
  }

  test.each(['data', 'backup'])("a server opens its %s, and takes in a phone's waiting work", async (name) => {
    const env = { OBT_DATA_DIR: name === 'data' ? unpack(name) : scratchFolder() };
    if (name === 'backup') await createProgram(env, () => {}).parseAsync(['restore', unpack(name)], { from: 'user' });
    const host = Object.assign(await server({ env }), { now: savedAt });
    const [translator, reviewer] = [
      await phoneOf('translator', host.device()),
      await phoneOf('reviewer', host.device()),
    ];
    expect(await statusOf(translator)).toMatchObject({ unsentOps: 3, unsentTakes: 1 });
    for (const { phone } of [translator, reviewer]) await phone.sync.now();
    expect(await statusOf(translator)).toMatchObject({ badge: 'synced' });
    await reviewer.phone.freeUpSpace();
    await expectWhole(reviewer, approvedId, 'approved', 2);
    await expectWhole(reviewer, waitingId, 'submitted', 1);
  });

  test('a phone opens its carry file', async () => {
    const reviewer = await phoneOf('reviewer');
    await openOn(reviewer, Buffer.from(entries['work.stones']));
    await expectWhole(reviewer, waitingId, 'submitted', 1);
  });
});
