import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { copyTables, openStorage, readSettings, runJobs, SERVER_MIGRATIONS, verify } from '@obt/server';
import { migrate } from '@obt/store';
import { sendOverHttp } from '@obt/sync';
import Sqlite from 'better-sqlite3';
import { keyOf } from '../../apps/server/src/media/library';
import { Life } from '../simulation/life';
import { freshStorage } from './services';

/** The simulation's host as two real processes on PostgreSQL and S3. Requests go to each in turn. */
export class Cluster {
  now = Date.UTC(2030, 0, 1);
  canBeRestored = false;
  life = new Life();
  errors = [];
  restores = 0;
  spoilt = new Set();
  requests = 0;
  kills = 0;

  constructor(dataDir, killEvery) {
    Object.assign(this, { dataDir, killEvery });
  }

  async start() {
    this.env = { ...(await freshStorage()), PORT: '0', OBT_DATA_DIR: this.dataDir, OBT_WEB_DIR: this.dataDir };
    this.members = [this.launch(), this.launch()];
    await Promise.all(this.members);
    const log = (line) => this.errors.push(line);
    this.options = { ...(await openStorage(readSettings(this.env))), clock: () => this.now, log };
  }

  async launch() {
    const { now } = this;
    const child = fork(join(import.meta.dirname, 'member.ts'), {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, ...this.env, NOW: String(now) },
    });
    child.on('message', ({ error }) => error && this.errors.push(error));
    const [{ port }] = await once(child, 'message');
    return { child, port, now };
  }

  async answer(request) {
    const index = ++this.requests % 2;
    const member = await this.members[index];
    if (member.now !== this.now) {
      member.child.send(this.now);
      for await (const [{ now }] of on(member.child, 'message')) if ((member.now = now)) break;
    }
    const answering = sendOverHttp({ ...request, url: request.url.replace('localhost', `127.0.0.1:${member.port}`) });
    if (this.requests >= this.killEvery * (this.kills + 1) && request.method === 'POST') {
      this.kills += 1;
      answering.catch(() => {});
      this.members[index] = setTimeout(this.requests % 13).then(() => (member.child.kill('SIGKILL'), this.launch()));
    }
    return answering;
  }

  async recover() {
    this.life.heal();
  }
  backUp() {}
  runJobs = () => runJobs(this.options);
  verify = () => verify(this.options);

  /** The checks read the database and the audio at one moment, as they do a lone server's. */
  async refresh() {
    const { db, media } = this.options;
    this.sqlite = new Sqlite(':memory:');
    const copy = new Life().database(this.sqlite);
    await migrate(copy, SERVER_MIGRATIONS);
    await copyTables(db, copy);
    this.files = new Map();
    for (const key of this.all('select * from media').map(keyOf))
      if (await media.isStored(key)) this.files.set(key, await buffer(media.read(key)));
  }

  all(sql, ...parameters) {
    return this.sqlite.prepare(sql).all(...parameters);
  }

  async stop() {
    for (const { child } of await Promise.all(this.members)) child.kill();
    await this.options.db.destroy();
  }
}
