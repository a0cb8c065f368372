import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { onTestFinished } from 'vitest';
import { migrate, RECORDS_TABLE } from './index';

export function emptyDatabase() {
  const db = new Kysely({ dialect: new SqliteDialect({ database: new Database(':memory:') }) });
  onTestFinished(() => db.destroy());
  return db;
}

export async function recordsDatabase() {
  const db = emptyDatabase();
  await migrate(db, [[RECORDS_TABLE]]);
  return db;
}
