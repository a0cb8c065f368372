import { Kysely, SqliteDialect } from 'kysely';

export class Injected extends Error {}

/** One run of a process, which can be killed, or find its disk full, at any write. */
export class Life {
  state = 'well';
  doom = undefined;
  onStruck = () => {};

  /** `fate` is `dead` or `full`. */
  strikeAfter(writes, fate) {
    this.doom = { writes, fate };
  }

  heal() {
    this.doom = undefined;
    if (this.state === 'full') this.state = 'well';
  }

  check(isWrite) {
    if (isWrite && this.state === 'well' && this.doom && this.doom.writes-- === 0)
      this.onStruck((this.state = this.doom.fate));
    if (this.state === 'dead') throw new Injected('injected kill');
    if (this.state === 'full' && isWrite)
      throw Object.assign(new Injected('injected full disk'), { code: 'SQLITE_FULL' });
  }

  /** The same methods, mortal. Those named in `writes` count as writes. */
  guard(methods, writes) {
    const mortal = ([name, method]) => [
      name,
      (...args) => {
        this.check(writes.includes(name));
        return method(...args);
      },
    ];
    return Object.fromEntries(Object.entries(methods).map(mortal));
  }

  /** The SQLite database outlives it, without the transaction that was open. */
  database(sqlite) {
    const statements = new Map();
    const prepare = (sql) => {
      if (!statements.has(sql)) statements.set(sql, sqlite.prepare(sql));
      const statement = statements.get(sql);
      const call = (method) => (parameters) => {
        const wasDead = this.state === 'dead';
        try {
          this.check(!statement.readonly || sql === 'commit');
        } catch (error) {
          if (!wasDead && this.state === 'dead' && sqlite.inTransaction) sqlite.exec('rollback');
          throw error;
        }
        return statement[method](parameters);
      };
      return { reader: statement.reader, all: call('all'), run: call('run') };
    };
    return new Kysely({ dialect: new SqliteDialect({ database: { prepare, close() {} } }) });
  }
}

/** Runs work that an injected fault may cut short. Any other error is a finding. */
export const unlessStruck = (work) =>
  work().catch((error) => {
    if (!(error instanceof Injected)) throw error;
  });
