import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createFirstStartLink } from '../invites/links';
import { offerer } from './offer';
import { createProgram } from './program';
import { serve } from './serve';
import { readSettings } from './settings';

async function running(more = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'obt-'));
  const env = { PORT: '0', OBT_DATA_DIR: join(folder, 'data'), OBT_WEB_DIR: join(folder, 'web'), ...more };
  mkdirSync(env.OBT_WEB_DIR);
  writeFileSync(join(env.OBT_WEB_DIR, 'index.html'), '<style>body{}</style>The app');
  const log = [];
  const fields = [];
  const server = await serve(readSettings(env), (line, more) => (log.push(line), fields.push(more)));
  onTestFinished(() => server.close().then(() => rmSync(folder, { recursive: true })));
  const obt = async (...args) => {
    const lines = [];
    await createProgram(env, (line) => lines.push(line)).parseAsync(args, { from: 'user' });
    return lines;
  };
  const url = `http://127.0.0.1:${server.port}`;
  const post = (path, body) =>
    fetch(url + path, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
  const accept = (line) =>
    post(`/invites/${/join\/(\w+)/.exec(line)[1]}/accept`, {
      deviceId: 'test-device',
      attempt: 'a'.repeat(21),
      displayName: 'Test Admin',
    });
  return { server, env, log, fields, url, obt, post, accept };
}

test('an operator creates organizations and signs their admins in, while the server runs', async () => {
  const { obt, accept } = await running();
  await expect(obt('admin-link')).rejects.toThrow('no such organization');
  const { orgId } = await (await accept((await obt('org', 'create', 'First'))[0])).json();
  await accept((await obt('org', 'create', 'Second'))[0]);
  expect(await obt('org', 'list')).toContain(`${orgId}  "First"`);
  await expect(obt('admin-link')).rejects.toThrow('More than one');
  const [link] = await obt('admin-link', 'First');
  expect(link).toContain('"Test Admin"');
  expect(await (await accept(link)).json()).toMatchObject({ orgId });
});

test("the laptop's QR code becomes the invite once the first link is spent", async () => {
  const { server, url, obt, accept, post } = await running();
  const first = await createFirstStartLink(server.db);
  const offerNow = offerer(server.db, first, { invite: 'translator' });
  const opens = async (offer) => (await fetch(`${url}/invites/${(await offer()).token}`)).json();
  expect(await opens(offerNow)).toMatchObject({ kind: 'newOrganization' });
  const body = { deviceId: 'test-device', attempt: 'a'.repeat(21), displayName: 'Test Admin', orgName: 'First' };
  await post(`/invites/${first}/accept`, body);
  expect(await opens(offerNow)).toEqual({ kind: 'invite', orgName: 'First', role: 'translator' });
  expect(await offerNow()).toEqual(await offerNow());

  await accept((await obt('org', 'create', 'Second'))[0]);
  await expect(offerer(server.db, undefined, { invite: 'reviewer' })()).rejects.toThrow('More than one');
  expect(await opens(offerer(server.db, undefined, { invite: 'reviewer', org: 'Second' }))).toMatchObject({
    orgName: 'Second',
  });
});

test('codes are printed only while nobody else can reach the server', async () => {
  const local = await running();
  await local.post('/auth/request-code', { email: 'test@example.org' });
  expect(local.log).toEqual([expect.stringMatching(/^Sign-in code for test@example.org: \d{6}$/)]);

  const open = await running({ OBT_PUBLIC_URL: 'https://translate.example.org' });
  expect(await (await open.post('/auth/request-code', { email: 'test@example.org' })).json()).toMatchObject({
    error: 'mailUnavailable',
  });
  expect(open.log.join()).not.toMatch(/\d{6}/);
});

test('pages have a strict content security policy, and the data is private', async () => {
  const { url, env } = await running();
  const page = await fetch(`${url}/passage/anything`, { headers: { accept: 'text/html' } });
  expect(await page.text()).toContain('The app');
  const policy = page.headers.get('content-security-policy');
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/'unsafe-(inline|eval)'/);
  expect((await fetch(`${url}/..%2Fdata%2Fobt.sqlite`)).ok).toBe(false);
  expect(statSync(join(env.OBT_DATA_DIR, 'obt.sqlite')).mode & 0o077).toBe(0);
});

test('a wrong setting or a taken port is named', async () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT: must be a number');
  expect(() => readSettings({ OBT_PUBLIC_URL: 'example.org/obt' })).toThrow('OBT_PUBLIC_URL');
  expect(() => readSettings({ OBT_SMTP_URL: 'smtp://mail.example.org' })).toThrow('OBT_MAIL_FROM');
  const [OBT_TLS_CERT, OBT_TLS_KEY] = [import.meta.filename, import.meta.filename];
  expect(() => readSettings({ OBT_LAN: 'true', OBT_TLS_CERT, OBT_TLS_KEY })).toThrow('OBT_PUBLIC_URL: is needed');
  const { env, url } = await running();
  await expect(serve(readSettings({ ...env, PORT: new URL(url).port }), () => {})).rejects.toThrow(
    'another program is using it',
  );
});

test('a flag wins over the environment, and a wrong one is named', async () => {
  const { obt, env } = await running();
  const [link] = await obt('org', 'create', 'First', '--public-url', 'https://translate.example.org/');
  expect(link).toMatch(/^https:\/\/translate.example.org\/join\//);
  await expect(obt('--s3-bucket', 'audio', 'verify')).rejects.toThrow(
    '--s3-access-key-id or S3_ACCESS_KEY_ID: is needed',
  );
  await expect(obt('serve', '--tls-cert', 'nowhere.pem')).rejects.toThrow(/--tls-cert or OBT_TLS_CERT: .*nowhere.pem/);
  await expect(obt('org', 'list', '--data-dir', join(env.OBT_WEB_DIR, 'index.html'))).rejects.toThrow(
    "OBT_DATA_DIR: Can't use",
  );
});

test('a database from a newer version is refused', async () => {
  const { server, obt } = await running();
  await server.db.insertInto('formats').values({ format: 99 }).execute();
  await expect(obt('org', 'list')).rejects.toThrow('format 99');
});

test('it tells its health and its API, and logs requests without their tokens', async () => {
  const { url, obt, accept, fields } = await running({ OBT_LOG_REQUESTS: 'true' });
  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  await accept((await obt('org', 'create', 'First'))[0]);
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  const { requestBody, responses, security } = paths['/sync/push'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['ops']);
  expect(responses[200].content['application/json'].schema.required).toContain('results');
  expect([security, paths['/health'].get.security]).toEqual([[{ accessToken: [] }], []]);
  expect(fields[1]).toEqual({ method: 'POST', route: '/invites/:token/accept', status: 200, ms: expect.any(Number) });
});

test('a request that is under way at shutdown is answered', async () => {
  const { server, url } = await running();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const asking = request(`${url}/auth/refresh`, { method: 'POST', headers });
  await once(asking, 'continue');
  const closing = server.close();
  asking.end(JSON.stringify({ refreshToken: 'unknown' }));
  expect((await once(asking, 'response'))[0].resume().statusCode).toBe(401);
  await closing;
});
