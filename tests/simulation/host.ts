import { createApp, memoryMediaStore, reopen, runJobs, SERVER_MIGRATIONS, verify } from '@obt/server';
import { migrate } from '@obt/store';
import Sqlite from 'better-sqlite3';
import { Life, unlessStruck } from './life';

const MEDIA_WRITES = ['stage', 'store', 'remove', 'setAside', 'discardStaged'];

/** The real server, on a machine that can be killed, filled up, backed up and put back. */
export class Host {
  now = Date.UTC(2030, 0, 1);
  sqlite = new Sqlite(':memory:');
  files = new Map();
  store = memoryMediaStore(this.files);
  canBeRestored = true;
  backups = [];
  /** Errors that no injected fault explains. */
  errors = [];
  restores = 0;
  /** The keys of files that were taken from under it. */
  spoilt = new Set();

  async start() {
    await this.app?.close();
    if (this.sqlite.inTransaction) this.sqlite.exec('rollback');
    this.life = new Life();
    this.options = {
      db: this.life.database(this.sqlite),
      media: this.life.guard(this.store, MEDIA_WRITES),
      clock: () => this.now,
      log: (line) => line.includes('injected') || this.errors.push(line),
    };
    await migrate(this.options.db, SERVER_MIGRATIONS);
    this.app = await createApp({ ...this.options, codeSender: undefined });
  }

  async stop() {
    await this.app.close();
    this.sqlite.close();
  }

  async recover() {
    this.life.heal();
    if (this.life.state === 'dead') await this.start();
  }

  async answer({ url, method, headers, body }) {
    const payload = body instanceof Uint8Array ? Buffer.from(body) : body;
    const response = await this.app.inject({ url, method, headers, payload });
    if (this.life.state === 'dead') {
      await this.start();
      throw new Error('reset');
    }
    return { status: response.statusCode, body: new Uint8Array(response.rawPayload) };
  }

  async runJobs() {
    await unlessStruck(() => runJobs(this.options));
    await this.recover();
  }

  async verify() {
    await this.recover();
    await verify(this.options);
  }

  backUp() {
    // As `obt backup` does, it takes the audio that the database lists.
    const listed = this.all('select take_id from media where stored').map(({ take_id }) => take_id);
    const files = [...this.files].filter(([key]) => listed.some((takeId) => key.includes(takeId)));
    this.backups.push({ database: this.sqlite.serialize(), files: new Map(files) });
  }

  async restore(backup, losesDisk) {
    this.restores += 1;
    this.sqlite = new Sqlite(backup.database);
    this.files = new Map([...(losesDisk ? [] : this.files), ...backup.files]);
    this.store = memoryMediaStore(this.files);
    this.restored = backup;
    await this.start();
    await reopen(this.options);
  }

  all(sql, ...parameters) {
    return this.sqlite.prepare(sql).all(...parameters);
  }
}
