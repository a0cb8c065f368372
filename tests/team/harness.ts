import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createApp,
  createOrganizationLink,
  createProgram,
  memoryMediaStore,
  openDatabase,
  openStorage,
  readSettings,
  runJobs,
} from '@obt/server';
import { audioFileId } from '@obt/sync';
import { onTestFinished } from 'vitest';
import { Actor } from '../../demo/actor';
import { headlessDevice } from '../../demo/headless-device';
import { createTeam } from '../sample';
import { freshStorage } from '../scale/services';

export const SERVER_URL = 'http://localhost';

/** Under `npm run test:scale`, two servers on PostgreSQL and S3 take requests in turn. */
const IS_AT_SCALE = 'TEST_POSTGRES' in process.env;

async function storageFor(env) {
  if (env || IS_AT_SCALE) {
    const settings = readSettings(env ?? (await freshStorage()));
    return () => openStorage(settings);
  }
  const media = memoryMediaStore();
  return async () => ({ db: await openDatabase(':memory:'), media });
}

/** The real server, reached without a socket, on a clock that the test moves. Without `env` it keeps nothing on disk. */
export async function server({ env, exporting } = {}) {
  const host = { now: Date.UTC(2030, 0, 1), log: [], mail: [], clock: () => host.now };
  const log = (line, fields) => host.log.push(JSON.stringify([line, fields]));
  const codeSender = { send: async (email, code) => void host.mail.push({ email, code }) };
  const ownStorage = await storageFor(env);
  let apps = [];
  host.runJobs = () => runJobs({ ...host, log });
  host.start = async (open = ownStorage) => {
    const { db, media } = await open();
    const create = () => createApp({ db, media, exporting, codeSender, clock: host.clock, log });
    apps = await Promise.all(IS_AT_SCALE ? [create(), create()] : [create()]);
    Object.assign(host, { db, media });
  };
  host.stop = async () => {
    for (const app of apps) await app.close();
    await host.db.destroy();
  };
  Object.defineProperty(host, 'app', { get: () => apps.reverse()[0] });
  await host.start();
  onTestFinished(host.stop);

  /** A device whose `network` can be replaced, to lose, spoil or count what crosses it. */
  host.device = () => {
    const device = { ...headlessDevice(), network: (_, deliver) => deliver(), timers: new Set() };
    device.send = (request) =>
      device.network(request, async (changes) => {
        const { url, method, headers, body } = { ...request, ...changes };
        const payload = body instanceof Uint8Array ? Buffer.from(body) : body;
        const response = await host.app.inject({ url, method, headers, payload });
        return { status: response.statusCode, body: new Uint8Array(response.rawPayload) };
      });
    device.clock = {
      now: () => host.now,
      after(delayMs, run) {
        const timer = { delayMs, run };
        device.timers.add(timer);
        return () => device.timers.delete(timer);
      },
    };
    return device;
  };

  host.newTeam = async () => ({
    ...(await createTeam(SERVER_URL, await createOrganizationLink(host.db, host.now, 'Test'), host.device)),
    host,
  });

  /** A request as an actor, with a bearer token, or as nobody. */
  host.call = async (who, method, url, payload, headers = {}) => {
    const token = who?.seat ? await accessTokenOf(host, who) : who;
    return host.app.inject({
      method,
      url,
      payload,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
    });
  };
  return host;
}

export const refreshTokenOf = ({ phone, seat }) => phone.device.secrets.get(`refresh.${seat.userId}`);

export async function accessTokenOf(host, actor) {
  const payload = { refreshToken: await refreshTokenOf(actor) };
  return (await host.app.inject({ method: 'POST', url: '/auth/refresh', payload })).json().accessToken;
}

export async function teamAt(next = 'record', options = {}) {
  const team = await (await server(options)).newTeam();
  await team.advance(next);
  return team;
}

export const DAY_MS = 86_400_000;

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'obt-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A team whose server keeps a real data folder, with the command line that goes with it. */
export async function teamOnDisk(next = 'record', { ffmpeg = 'ffmpeg', onSqlite = !IS_AT_SCALE } = {}) {
  const dataDir = scratchFolder();
  const file = join(dataDir, 'obt.sqlite');
  const env = {
    OBT_DATA_DIR: dataDir,
    OBT_FFMPEG: ffmpeg,
    DATABASE_URL: onSqlite ? '' : (await freshStorage()).DATABASE_URL,
  };
  const team = await teamAt(next, { env, exporting: { folder: join(dataDir, 'converted'), ffmpeg } });
  const lines = [];
  const obt = (...args) => createProgram(env, (line) => lines.push(line)).parseAsync(args, { from: 'user' });
  const pathOf = (takeId, passageId = team.passageId) =>
    join(dataDir, 'media/org', team.admin.seat.orgId, 'passage', passageId, `${takeId}.m4a`);
  return { ...team, dataDir, file, obt, lines, pathOf };
}

export const storedAudio = (actor, takeId) => actor.phone.device.files.read(audioFileId(actor.seat.orgId, takeId));

export const setNetwork = (actor, network) => (actor.phone.device.network = network);
export const goOffline = (actor) => setNetwork(actor, () => Promise.reject(new Error('offline')));
export const goOnline = (actor) => setNetwork(actor, (_, deliver) => deliver());
export const statusOf = (actor) => actor.phone.syncStatus(actor.seat.userId);

export const hear = async (actor, passageId, take) =>
  actor.phone.device.files.read(await actor.phone.fetchAudio(actor.seat, passageId, take));

/** The rows that a phone stores, whoever may see them. */
export const rowsOn = (db, kind) =>
  db.selectFrom('records').selectAll().where('kind', '=', kind).where('data', 'is not', null).execute();

export async function revokePhoneOf(admin, { seat }) {
  const { id } = (await admin.phone.accounts.devices(admin.seat)).find(({ memberId }) => memberId === seat.memberId);
  await admin.run('revokePhone', { sessionId: id });
  await admin.sync();
}

export async function signInAgain(admin, { phone, seat }) {
  const { token } = await admin.phone.accounts.createSignInLink(admin.seat, seat.memberId);
  return Actor.join(phone, SERVER_URL, token, 'Test');
}
