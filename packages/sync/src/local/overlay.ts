import { TEAM_SCOPE, type Op, type ScopedRow } from '@obt/rules';
import { anyOf, changesSteps, runnerFor, writeRows } from '@obt/store';
import { sql, type RawBuilder } from 'kysely';
import type { PhoneDb } from './tables';

/** What a phone shows is its confirmed rows, then newer ones from carry files, then its unconfirmed ops. This file keeps that true. */

export async function runOnPhone(trx: PhoneDb, orgId: string, ops: Op[]) {
  const runner = await runnerFor(trx, orgId, ops);
  return { results: ops.map((op) => runner.run(op, { now: op.at })), rows: runner.rows() };
}

/** Shows rows that unconfirmed ops wrote, and puts aside the confirmed rows that they cover. */
export async function cover(trx: PhoneDb, orgId: string, rows: ScopedRow[]): Promise<void> {
  if (rows.length === 0) return;
  const keys = JSON.stringify(rows.map(({ scope, table, id }) => [scope, table, id]));
  await sql`
    insert or ignore into shadows
    select ${orgId}, value ->> 0, value ->> 1, value ->> 2, coalesce(version, 0), coalesce(audience, ''), data
    from json_each(${keys}) left join records
      on org_id = ${orgId} and scope = value ->> 0 and kind = value ->> 1 and records.id = value ->> 2
  `.execute(trx);
  await writeRows(
    trx,
    orgId,
    rows.map((row) => ({ ...row, version: 0 })),
  );
}

/**
 * Takes the unconfirmed ops off these scopes, lets `changeConfirmed` change rows and ops, and runs again the ops that
 * are still unconfirmed. Returns the scopes that may look different.
 */
export async function rebuild(
  trx: PhoneDb,
  orgId: string,
  touched: ReadonlySet<string> | 'all',
  changeConfirmed: () => Promise<void>,
): Promise<ReadonlySet<string> | 'all'> {
  if (touched !== 'all' && (await waitsToChangeSteps(trx, orgId))) return rebuild(trx, orgId, 'all', changeConfirmed);
  const readsTeam = touched !== 'all' && touched.has(TEAM_SCOPE);
  const before = readsTeam && (await whatCommandsRead(trx, orgId));
  await replay(trx, orgId, touched, changeConfirmed);
  // Every command reads the members and projects, so a change to those reaches every op.
  if (!readsTeam || before === (await whatCommandsRead(trx, orgId))) return touched;
  await replay(trx, orgId, 'all', async () => {});
  return 'all';
}

/** Such an op covers passages outside its own scope. */
async function waitsToChangeSteps(trx: PhoneDb, orgId: string): Promise<boolean> {
  const waiting = trx.selectFrom('ops').select('op').where('confirmed', '=', 0).where('org_id', '=', orgId);
  const ofTeam = await waiting.where('scope', '=', TEAM_SCOPE).execute();
  return ofTeam.some(({ op }) => changesSteps(JSON.parse(op) as Op));
}

async function whatCommandsRead(trx: PhoneDb, orgId: string): Promise<string> {
  const team = trx.selectFrom('records').select('data').where('org_id', '=', orgId).where('scope', '=', TEAM_SCOPE);
  return JSON.stringify(await team.where('kind', 'in', ['member', 'project']).orderBy('id').execute());
}

async function coverWithCarried(trx: PhoneDb, inScopes: RawBuilder<boolean>): Promise<void> {
  if (!(await trx.selectFrom('carried').select('id').where(inScopes).limit(1).executeTakeFirst())) return;
  await sql`
    delete from carried where ${inScopes} and version <= (
      select version from records
      where (org_id, scope, kind, id) = (carried.org_id, carried.scope, carried.kind, carried.id))
  `.execute(trx);
  await sql`
    insert into shadows
    select org_id, scope, kind, id, coalesce(records.version, 0), coalesce(records.audience, ''), records.data
    from carried left join records using (org_id, scope, kind, id) where ${inScopes}
  `.execute(trx);
  await sql`
    insert into records select org_id, scope, kind, id, 0, audience, data from carried where ${inScopes}
    on conflict do update set version = 0, audience = excluded.audience, data = excluded.data
  `.execute(trx);
}

/** Lets go of all that files told. Call it while the ops are taken off. */
export async function forgetCarriedRows(trx: PhoneDb, orgId: string): Promise<void> {
  await trx.deleteFrom('carried').where('org_id', '=', orgId).execute();
  await trx.updateTable('ops').set({ delivered: 0 }).where('org_id', '=', orgId).where('delivered', '=', 1).execute();
}

async function replay(
  trx: PhoneDb,
  orgId: string,
  scopes: ReadonlySet<string> | 'all',
  changeConfirmed: () => Promise<void>,
) {
  const inScopes = sql<boolean>`org_id = ${orgId} ${scopes === 'all' ? sql`` : sql`and scope in ${anyOf(scopes)}`}`;

  await sql`
    insert into records select * from shadows where ${inScopes}
    on conflict do update set version = excluded.version, audience = excluded.audience, data = excluded.data
  `.execute(trx);
  await trx.deleteFrom('shadows').where(inScopes).execute();

  await changeConfirmed();
  await coverWithCarried(trx, inScopes);

  const unconfirmed = await trx
    .selectFrom('ops')
    .select('op')
    .where('confirmed', '=', 0)
    .where('delivered', '=', 0)
    .where(inScopes)
    .orderBy('seq')
    .execute();
  if (unconfirmed.length > 0) {
    const ops = unconfirmed.map(({ op }) => JSON.parse(op) as Op);
    await cover(trx, orgId, (await runOnPhone(trx, orgId, ops)).rows);
  }
}
