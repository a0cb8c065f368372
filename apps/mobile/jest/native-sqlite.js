import { Buffer } from 'node:buffer';
import Sqlite from 'better-sqlite3';
import { Platform } from 'react-native';

/** expo-sqlite's native half, over real SQLite. Databases last, by path, until a test clears them. */
export const databases = new Map();

export const opened = [];

class NativeDatabase {
  constructor(path, { useNewConnection }) {
    if (!databases.has(path)) databases.set(path, new Sqlite(':memory:'));
    const sqlite = databases.get(path);
    const earlier = useNewConnection ? undefined : opened.find(({ connection }) => connection.sqlite === sqlite);
    this.connection = earlier?.connection ?? { sqlite };
    opened.push(this);
  }
  get sqlite() {
    if (!this.connection.sqlite) throw new Error('java.lang.NullPointerException');
    return this.connection.sqlite;
  }
  /** What collecting it as garbage does. NativeDatabase.kt frees the connection, whoever else has it. */
  release() {
    if (Platform.OS === 'android') this.connection.sqlite = undefined;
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
