import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, chownSync, mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import pg from 'pg';
import { findPostgres, findSeaweed } from '../../scripts/tools.mjs';

process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

const KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
const NOBODY = 65_534;

async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function query(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty schema and an empty bucket on the services that `startServices` began, as the server's settings. */
export async function freshStorage({ TEST_POSTGRES, TEST_S3 } = process.env) {
  const name = `test${randomUUID().replaceAll('-', '')}`;
  await query(TEST_POSTGRES, `create schema ${name}`);
  const client = new S3Client({ endpoint: TEST_S3, region: 'us-east-1', credentials: KEYS, forcePathStyle: true });
  await client.send(new CreateBucketCommand({ Bucket: name })).finally(() => client.destroy());
  return {
    DATABASE_URL: `${TEST_POSTGRES}?options=${encodeURIComponent(`-c search_path=${name}`)}`,
    S3_BUCKET: name,
    S3_ENDPOINT: TEST_S3,
    S3_ACCESS_KEY_ID: KEYS.accessKeyId,
    S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
  };
}

/** Real PostgreSQL and SeaweedFS, on loopback, in a scratch folder. */
export async function startServices(scratch) {
  const [postgresPort, ...ports] = await freePorts(9);
  // PostgreSQL refuses to run as root.
  const user = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  const [data, objects, identities] = ['postgres', 'objects', 'identities.json'].map((name) => join(scratch, name));
  for (const folder of [data, objects]) mkdirSync(folder);
  chmodSync(scratch, 0o711);
  if (user.uid) chownSync(data, NOBODY, NOBODY);
  execFileSync(
    findPostgres('initdb'),
    ['-D', data, '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'],
    { ...user, cwd: data },
  );
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  writeFileSync(identities, JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }));

  const listening = ['s3', 'master', 'volume', 'filer'].flatMap((part, index) => [
    `-${part}.port=${ports[index]}`,
    `-${part}.port.grpc=${ports[index + 4]}`,
  ]);
  const privately = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-s3.ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-s3.port.iceberg=0',
  ];
  const roomy = ['-volume.max=5000', '-master.volumeSizeLimitMB=16'];
  const children = [
    spawn(findPostgres('postgres'), ['-D', data, '-h', '127.0.0.1', '-p', postgresPort, '-k', '', '-N', '200'], {
      ...user,
      cwd: data,
      stdio: 'ignore',
    }),
    spawn(
      findSeaweed(),
      ['server', '-s3', `-dir=${objects}`, `-s3.config=${identities}`, ...listening, ...privately, ...roomy],
      { cwd: objects, stdio: 'ignore' },
    ),
  ];
  const exits = children.map((child) => once(child, 'exit'));
  const stop = () => (children[0].kill('SIGQUIT'), children[1].kill('SIGKILL'), Promise.all(exits));
  process.once('exit', stop);

  const env = {
    TEST_POSTGRES: `postgres://test@127.0.0.1:${postgresPort}/postgres`,
    TEST_S3: `http://127.0.0.1:${ports[0]}`,
  };
  for (let tries = 0; ; tries++) {
    const failure = await freshStorage(env).then(
      () => undefined,
      (error) => error,
    );
    if (!failure) return { env, stop };
    if (tries === 120) throw failure;
    await setTimeout(500);
  }
}
