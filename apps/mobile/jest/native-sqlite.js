import { Buffer } from 'node:buffer';
import Sqlite from 'better-sqlite3';

/** expo-sqlite's native half, over real SQLite. Databases last, by path, until a test clears them. */
export const databases = new Map();

class NativeDatabase {
  constructor(path) {
    if (!databases.has(path)) databases.set(path, new Sqlite(':memory:'));
    this.sqlite = databases.get(path);
  }
  async initAsync() {}
  async closeAsync() {}
  isInTransactionAsync = async () => this.sqlite.inTransaction;
  execAsync = async (source) => void this.sqlite.exec(source);
  prepareAsync = async (native, source) => void (native.statement = this.sqlite.prepare(source));
}

class NativeStatement {
  async runAsync(_, values, blobs) {
    const bound = Object.assign([], values);
    for (const [index, blob] of Object.entries(blobs)) bound[index] = Buffer.from(blob);
    const rows = this.statement.reader ? this.statement.raw().all(bound) : (this.statement.run(bound), []);
    const [first = [], ...rest] = rows.map((row) =>
      row.map((value) => (Buffer.isBuffer(value) ? new Uint8Array(value) : value)),
    );
    this.rest = rest;
    return { lastInsertRowId: 0, changes: 0, firstRowValues: first };
  }
  getAllAsync = async () => this.rest;
  getColumnNamesAsync = async () => (this.statement.reader ? this.statement.columns().map(({ name }) => name) : []);
  async finalizeAsync() {}
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  async ensureDatabasePathExistsAsync() {},
};
