import { sql, type Kysely } from 'kysely';

/** One step of a database's format. A released step never changes; add another after it. */
export type Migration = readonly string[];

export const RECORDS_TABLE = `
  create table records (
    org_id text not null,
    scope text not null,
    kind text not null,
    id text not null,
    version bigint not null,
    audience text not null,
    data text,
    primary key (org_id, scope, kind, id)
  )`;

export class DatabaseTooNew extends Error {
  constructor(found: number, known: number) {
    super(`This database has format ${found}, and this version reads formats up to ${known}. Install a newer version.`);
  }
}

/** Brings a database up to date, all or nothing. Kysely's migrator runs outside a transaction on SQLite. */
export async function migrate<Tables>(db: Kysely<Tables>, migrations: readonly Migration[]): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await sql`create table if not exists formats (format integer primary key)`.execute(trx);
    const { rows } = await sql<{ format: number | null }>`select max(format) as format from formats`.execute(trx);
    const found = rows[0]?.format ?? 0;
    if (found > migrations.length) throw new DatabaseTooNew(found, migrations.length);
    if (found === migrations.length) return;
    for (const statement of migrations.slice(found).flat()) await sql.raw(statement).execute(trx);
    await sql`insert into formats (format) values (${migrations.length})`.execute(trx);
  });
}
