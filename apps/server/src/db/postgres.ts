import { migrate } from '@obt/store';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { UsageError } from '../errors';
import { SERVER_MIGRATIONS, type Db } from './tables';

/** The three JSON forms of SQLite's that the shared queries use, so that no query is written twice. */
const LIKE_SQLITE = String.raw`
  create function json_each(list text) returns table (value text) language sql immutable strict rows 10
    as 'select json_array_elements_text(list::json)';
  create function json_element(list text, place integer) returns text language sql immutable
    as 'select list::json ->> place';
  create function json_field(object text, name text) returns text language sql immutable
    as $$select regexp_replace(object, '\\u(0000|d[89a-f]..)', '\\ufffd', 'gi')::json ->> name$$;
  create operator ->> (leftarg = text, rightarg = integer, function = json_element);
  create operator ->> (leftarg = text, rightarg = text, function = json_field)`;

const MIGRATION_LOCK = 0x6f6274;

export async function openPostgres(connectionString: string): Promise<Db> {
  const types = new pg.TypeOverrides();
  // Counters and times in milliseconds fit a number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 20_000 });
  // A connection that breaks is replaced, and the query that was on it fails by itself.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
  try {
    await sql`select 1`.execute(db).catch((error: Error & { code?: string }) => {
      throw new UsageError(`DATABASE_URL: Can't connect: ${error.message || error.code}`);
    });
    // Several servers may start at once.
    await db.connection().execute(async (connection) => {
      await sql`select pg_advisory_lock(${MIGRATION_LOCK})`.execute(connection);
      const [first = [], ...later] = SERVER_MIGRATIONS;
      await migrate(connection, [[LIKE_SQLITE, ...first], ...later]);
      await sql`select pg_advisory_unlock(${MIGRATION_LOCK})`.execute(connection);
    });
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
