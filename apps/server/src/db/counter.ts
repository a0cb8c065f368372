import { TEAM_SCOPE, type Row, type Scope, type ScopedRow } from '@obt/rules';
import { loadScopes, writeRows } from '@obt/store';
import { randomId } from '../secrets';
import type { Db } from './tables';

const MARK_LENGTH = 8;

/**
 * The only way that records change. It locks the organization's counter before `work` reads anything, and gives each
 * row that `work` returns its own next version. An empty list still moves the counter, for a write that phones must
 * miss after a restore; undefined moves nothing.
 */
export async function changeRecords(
  trx: Db,
  orgId: string,
  work: () => Promise<ScopedRow[] | undefined>,
): Promise<void> {
  const org = await trx
    .insertInto('orgs')
    .values({ id: orgId, counter: 0, mark: '' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: orgId }))
    .returning('counter')
    .executeTakeFirstOrThrow();
  const rows = await work();
  if (!rows) return;
  const versioned = rows.map((row, index) => ({ ...row, version: org.counter + index + 1 }));
  await writeRows(trx, orgId, versioned);
  const head = { counter: org.counter + Math.max(1, rows.length), mark: randomId(MARK_LENGTH) };
  await trx.updateTable('orgs').set(head).where('id', '=', orgId).execute();
  await trx
    .insertInto('history')
    .values({ org_id: orgId, ...head })
    .execute();
}

export const loadScope = async (db: Db, orgId: string, scopeId: string): Promise<Scope> =>
  (await loadScopes(db, orgId, [scopeId]))(scopeId);

export const loadTeam = (db: Db, orgId: string) => loadScope(db, orgId, TEAM_SCOPE);

export function changeScope(
  trx: Db,
  orgId: string,
  scopeId: string,
  work: (scope: Scope) => Row[] | undefined | Promise<Row[] | undefined>,
) {
  return changeRecords(trx, orgId, async () =>
    (await work(await loadScope(trx, orgId, scopeId)))?.map((row) => ({ ...row, scope: scopeId })),
  );
}

export const headOf = (db: Db, orgId: string) =>
  db.selectFrom('orgs').select(['counter', 'mark']).where('id', '=', orgId).executeTakeFirstOrThrow();

/** For signing in and joining, which read and then write several tables. SQLite would run them in turn anyway. */
export function changeAccounts<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('secrets').set({ name: 'key' }).where('name', '=', 'key').execute();
    return work(trx);
  });
}
