import { migrate } from '@obt/store';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { SERVER_MIGRATIONS, type Db } from './tables';

/** Longer statements list their rows, and seldom come twice. */
const LONGEST_REMEMBERED = 600;

/** Kysely would prepare every statement anew, which is most of the cost of a small query. */
function rememberingStatements(database: Sqlite.Database) {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void database.close(),
    prepare(sql: string) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      if (sql.length <= LONGEST_REMEMBERED) statements.set(sql, statement);
      return statement;
    },
  };
}

/** Opens a file, or `:memory:`, and brings it up to date. */
export async function openDatabase(file: string): Promise<Db> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // WAL's default of NORMAL can lose a write that a phone was told is safe.
  database.pragma('synchronous = FULL');
  const db: Db = new Kysely({ dialect: new SqliteDialect({ database: rememberingStatements(database) }) });
  await migrate(db, SERVER_MIGRATIONS).catch((error: unknown) => (database.close(), Promise.reject(error)));
  return db;
}
