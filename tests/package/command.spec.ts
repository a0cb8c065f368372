import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect } from '../browser/harness';
import { run } from './install';
import { test } from './installed';

test('the install holds SQLite, and no toolchain', ({ prefix }) => {
  const packages = readdirSync(prefix, { recursive: true }).flatMap(
    (path) => /node_modules\/((@[^/]+\/)?[^/]+)\/package\.json$/.exec(path)?.[1] ?? [],
  );
  expect(packages).toContain('better-sqlite3');
  expect(packages.filter((name) => /^@?(expo|react|metro|babel|esbuild|typescript|tsx|obt)/.test(name))).toEqual([]);
});

test('the help lists the commands, and each setting by flag and by variable', async ({ obt }) => {
  const { stdout } = await obt.run(['--help']);
  for (const words of [/^ {2}serve/m, /^ {2}backup/m, /--data-dir <value>\s+OBT_DATA_DIR/])
    expect(stdout).toMatch(words);
  expect((await obt.run(['serve', '--help'])).stdout).toContain('--data-dir');
});

test('a wrong setting stops it with one line that names the setting', async ({ obt }) => {
  const failure = (line) => ({ code: 1, stderr: expect.stringMatching(new RegExp(`^${line}.*\n$`)) });
  await expect(obt.run(['serve'], { PORT: 'eighty' })).rejects.toMatchObject(failure('--port or PORT: '));
  await expect(obt.run(['serve', '--public-url', 'nowhere'])).rejects.toMatchObject(failure('--public-url or '));
  expect(readdirSync(obt.cwd)).toEqual([]);
});

test('the clients for PostgreSQL and S3, which load only when asked for, are in the package', async ({ obt }) => {
  const neither = createServer((_, response) => response.writeHead(404).end()).listen(0, '127.0.0.1');
  await once(neither.unref(), 'listening');
  const address = `127.0.0.1:${neither.address().port}`;
  const bucket = { S3_BUCKET: 'audio', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };
  await expect(obt.run(['serve'], { ...bucket, S3_ENDPOINT: `http://${address}` })).rejects.toThrow('no such bucket');
  await expect(obt.run(['serve'], { DATABASE_URL: `postgres://test:test@${address}/test` })).rejects.toThrow(
    "DATABASE_URL: Can't connect",
  );
});

test('SIGTERM closes the database and exits with 0', async ({ obt, server }) => {
  const log = join(obt.cwd, 'data/obt.sqlite-wal');
  await server.printed(/(\/join\/)/);
  expect(existsSync(log)).toBe(true);
  expect(await server.stop()).toEqual([0, null]);
  expect(existsSync(log)).toBe(false);
});

test("it serves HTTPS from a certificate, and refuses another certificate's key", async ({ obt }) => {
  for (const name of ['own', 'other']) {
    const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout ${name}.key -out ${name}.pem`;
    await run('openssl', [...request.split(' '), '-addext', 'subjectAltName=DNS:localhost'], obt.cwd);
  }
  const { url } = await obt.serve('--tls-cert', 'own.pem', '--tls-key', 'own.key');
  const [response] = await once(get(`${url}/health`, { ca: readFileSync(join(obt.cwd, 'own.pem')) }), 'response');
  expect(await json(response)).toEqual({ status: 'ok' });
  await expect(obt.run(['serve', '--tls-cert', 'own.pem', '--tls-key', 'other.key'])).rejects.toThrow(
    'are not a certificate and its key',
  );
});
