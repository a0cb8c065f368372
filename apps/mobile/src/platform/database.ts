import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteOpenOptions,
  type SQLiteStatement,
} from 'expo-sqlite';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

/** Keeps each statement for its next run, since preparing and finalizing it are each a trip to another thread. */
function connectTo(database: SQLiteDatabase): DatabaseConnection {
  const kept = new Map<string, SQLiteStatement>();
  return {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
      kept.delete(sql);
      try {
        const rows = await (await statement.executeAsync<Row>(parameters as SQLiteBindValue[])).getAllAsync();
        // A statement holds its last values in memory, and audio is too large for that.
        if (!parameters.some((value) => value instanceof Uint8Array)) kept.set(sql, statement);
        return { rows };
      } finally {
        if (!kept.has(sql)) await statement.finalizeAsync();
      }
    },
    streamQuery() {
      throw new Error('expo-sqlite has no streaming');
    },
  };
}

/**
 * One connection, lent to one caller at a time. With expo-sqlite's own transactions, a write made while another is open
 * joins it, and vanishes if that one rolls back.
 */
function driverFor(database: SQLiteDatabase): Driver {
  const connection = connectTo(database);
  const run = (sql: string) => async () => void (await connection.executeQuery(CompiledQuery.raw(sql)));
  let free = Promise.resolve();
  let release = () => {};
  return {
    init: async () => {},
    async acquireConnection() {
      const turn = free;
      let releaseThis = () => {};
      free = new Promise((resolve) => (releaseThis = resolve));
      await turn;
      release = releaseThis;
      return connection;
    },
    releaseConnection: async () => release(),
    beginTransaction: run('begin immediate'),
    commitTransaction: run('commit'),
    // SQLite has already rolled back after some errors, such as a full disk.
    rollbackTransaction: async () => void ((await database.isInTransactionAsync()) && (await run('rollback')())),
    destroy: () => database.closeAsync(),
  };
}

export async function openDatabase<Tables>(pragmas: string, options?: SQLiteOpenOptions): Promise<Kysely<Tables>> {
  const database = await openDatabaseAsync('obt.db', options);
  // A commit must outlive a flat battery, and what is wiped must not linger in free pages.
  await database.execAsync(
    `${pragmas}; pragma synchronous = full; pragma secure_delete = fast; pragma temp_store = memory`,
  );
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => driverFor(database),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
