/** `npx tsx tests/stored/save.ts VERSION` keeps a sample of all that this version stores, for later versions to open. */
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { createProgram } from '@obt/server';
import Sqlite from 'better-sqlite3';
import { zipSync } from 'fflate';
import { advance } from '../../demo/actor';
import { headlessDevice } from '../../demo/headless-device';
import { fileFrom } from '../carrying';
import { createTeam, VOICE } from '../sample';
import { startServer } from '../server-process';

const [version] = process.argv.slice(2);
if (!version) throw new Error('Name the version');

function watchedDevice() {
  const database = new Sqlite(':memory:');
  const device = { ...headlessDevice(database), database, kept: { files: {}, secrets: {} } };
  const { write } = device.files;
  const { set } = device.secrets;
  device.files.write = (name, bytes) => write(name, (device.kept.files[name] = bytes));
  device.secrets.set = (name, value) => set(name, (device.kept.secrets[name] = value));
  return device;
}

const folder = mkdtempSync(join(tmpdir(), 'obt-stored-'));
const server = await startServer(join(folder, 'data'));
const team = await createTeam(server.url, await server.firstToken(), watchedDevice);
const [approvedId, waitingId] = team.passageIds;
await advance(team, approvedId, 'done', () => VOICE);
await team.syncAll();
await server.stop();
await createProgram({ OBT_DATA_DIR: join(folder, 'data') }, console.log).parseAsync(
  ['backup', join(folder, 'backup')],
  { from: 'user' },
);
await team.translator.submit(waitingId, VOICE);

const entries = { 'work.stones': await fileFrom(team.translator) };
for (const file of readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile())) {
  const path = join(file.parentPath, file.name);
  entries[relative(folder, path)] = readFileSync(path);
}
const people = {};
for (const name of ['translator', 'reviewer']) {
  const { phone, seat } = team[name];
  people[name] = { seat, secrets: phone.device.kept.secrets };
  entries[`${name}/phone.sqlite`] = phone.device.database.serialize();
  for (const [fileId, bytes] of Object.entries(phone.device.kept.files)) entries[`${name}/audio/${fileId}`] = bytes;
}
entries['take.m4a'] = VOICE.bytes;
entries['about.json'] = Buffer.from(JSON.stringify({ savedAt: Date.now(), approvedId, waitingId, people }));
writeFileSync(join(import.meta.dirname, `${version}.zip`), zipSync(entries, { level: 9 }), { flag: 'wx' });
rmSync(folder, { recursive: true });
