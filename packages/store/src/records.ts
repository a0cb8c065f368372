import { audienceOf, Scope, type Row, type ScopedRow, type Table } from '@obt/rules';
import { sql, type Kysely } from 'kysely';

/** Every synced row lies in this one table, on the phone as on the server. */
export interface RecordColumns {
  org_id: string;
  scope: string;
  kind: Table;
  id: string;
  /** From the organization's counter on the server. Zero where the server has not confirmed the row. */
  version: number;
  audience: string;
  /** JSON, or null for a tombstone. */
  data: string | null;
}

export interface StoreTables {
  records: RecordColumns;
}

/** A database or transaction that has at least the `records` table. */
export type Store<Tables extends StoreTables = StoreTables> = Kysely<Tables>;
const narrow = <Tables extends StoreTables>(db: Store<Tables>) => db as unknown as Store;

export type VersionedRow = ScopedRow & { version: number };

/** A list as one parameter, for `in`: it has no length limit, and costs the browser's SQLite one message. */
export const anyOf = <T extends string | number>(values: Iterable<T>) =>
  sql<T>`(select value from json_each(${JSON.stringify([...values])}))`;

export function parseRow({ kind, id, data }: Pick<RecordColumns, 'kind' | 'id' | 'data'>): Row {
  return { table: kind, id, data: data === null ? null : JSON.parse(data) } as Row;
}

/** Gives a function from scope id to its rows. With `audiences`, only the rows that they may see. */
export async function loadScopes<Tables extends StoreTables>(
  db: Store<Tables>,
  orgId: string,
  scopeIds: Iterable<string>,
  audiences?: string[],
  tables?: Table[],
): Promise<(scopeId: string) => Scope> {
  const records = await narrow(db)
    .selectFrom('records')
    .select(['scope', 'kind', 'id', 'data'])
    .where('org_id', '=', orgId)
    .where('scope', 'in', anyOf(new Set(scopeIds)))
    .$if(audiences !== undefined, (query) => query.where('audience', 'in', anyOf(audiences ?? [])))
    .$if(tables !== undefined, (query) => query.where('kind', 'in', anyOf(tables ?? [])))
    .execute();

  const scopes = new Map<string, Scope>();
  const scopeNamed = (scopeId: string) => {
    const scope = scopes.get(scopeId) ?? new Scope(scopeId);
    scopes.set(scopeId, scope);
    return scope;
  };
  for (const record of records) scopeNamed(record.scope).write([parseRow(record)]);
  return scopeNamed;
}

/** Writes any number of rows in one statement. Each row may appear only once. */
export async function writeRows<Tables extends StoreTables>(
  db: Store<Tables>,
  orgId: string,
  rows: readonly VersionedRow[],
): Promise<void> {
  if (rows.length === 0) return;
  // The data goes as a string, since PostgreSQL refuses to look inside JSON that has half of a surrogate pair.
  const values = rows.map((row) => [
    row.scope,
    row.table,
    row.id,
    row.version,
    audienceOf(row),
    row.data && JSON.stringify(row.data),
  ]);
  await sql`
    insert into records (org_id, scope, kind, id, version, audience, data)
    select ${orgId}, value ->> 0, value ->> 1, value ->> 2, cast(value ->> 3 as bigint), value ->> 4, value ->> 5
    from json_each(${JSON.stringify(values)}) where true
    on conflict (org_id, scope, kind, id)
    do update set version = excluded.version, audience = excluded.audience, data = excluded.data
  `.execute(db);
}
