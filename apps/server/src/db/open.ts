import { migrate } from '@obt/store';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { SERVER_MIGRATIONS, type Db } from './tables';

/** Opens a file, or `:memory:`, and brings it up to date. */
export async function openDatabase(file: string): Promise<Db> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // WAL's default of NORMAL can lose a write that a phone was told is safe.
  database.pragma('synchronous = FULL');
  const db: Db = new Kysely({ dialect: new SqliteDialect({ database }) });
  await migrate(db, SERVER_MIGRATIONS);
  return db;
}

/** A locked database or a full disk: nothing is wrong with the request. */
export const isBusy = ({ code = '' }: { code?: string }) =>
  /^(SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN)|ENOSPC|EDQUOT)/.test(code);
