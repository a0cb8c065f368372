import { anyOf } from '@obt/store';
import { rebuild } from './overlay';
import { readPreference, THIS_PHONE, writePreference } from './preferences';
import type { PhoneDb } from './tables';

/** When a server's database is put back from an older copy, its phones tell it again what it has forgotten. */

const restoringKey = (serverKey: string) => `restoring ${serverKey}`;

/** What a request tells the server of the past that this phone knows. */
export interface Standpoint {
  userId: string;
  serverKey: string;
  since: string | undefined;
  saw: string[];
}

/** The rest go with the next request. */
const WITNESSES_AT_ONCE = 40;

export async function readStandpoint(db: PhoneDb, userId: string, serverKey: string): Promise<Standpoint> {
  const person = await db.selectFrom('people').select('cursor').where('user_id', '=', userId).executeTakeFirst();
  const others = db.selectFrom('witnesses').select('witness').where('server_key', '=', serverKey);
  const saw = await others
    .where('witness', '!=', person?.cursor ?? '')
    .limit(WITNESSES_AT_ONCE)
    .execute();
  return { userId, serverKey, since: person?.cursor ?? undefined, saw: saw.map(({ witness }) => witness) };
}

export async function addWitness(trx: PhoneDb, server_key: string, witness: string): Promise<void> {
  if (witness) await trx.replaceInto('witnesses').values({ server_key, witness }).execute();
}

/** A new cursor vouches for all that its request named. It stays a witness even if its person leaves the phone. */
export async function replaceWitnesses(trx: PhoneDb, { serverKey, since = '', saw }: Standpoint, cursor: string) {
  await trx
    .deleteFrom('witnesses')
    .where('server_key', '=', serverKey)
    .where('witness', 'in', anyOf([since, ...saw]))
    .execute();
  await addWitness(trx, serverKey, cursor);
}

/** Unconfirms every row, op and file of that server. The rows stay on show until `finishRestore`. */
export async function beginRestore(trx: PhoneDb, serverKey: string): Promise<void> {
  const seats = await trx
    .selectFrom('seats')
    .innerJoin('people', 'people.user_id', 'seats.user_id')
    .select('org_id')
    .distinct()
    .where('server_key', '=', serverKey)
    .execute();
  const orgIds = seats.map(({ org_id }) => org_id);
  const orgs = anyOf(orgIds);
  await trx.updateTable('records').set({ version: 0 }).where('org_id', 'in', orgs).execute();
  await trx.updateTable('shadows').set({ version: 0 }).where('org_id', 'in', orgs).execute();
  await trx.updateTable('audio').set({ on_server: 0 }).where('org_id', 'in', orgs).where('unusable', '=', 0).execute();
  await trx
    .updateTable('ops')
    .set({ confirmed: 0 })
    .where('org_id', 'in', orgs)
    .where('status', 'is not', 'refused')
    .execute();
  await trx.updateTable('people').set({ cursor: null, must_rejoin: 1 }).where('server_key', '=', serverKey).execute();
  await trx.deleteFrom('witnesses').where('server_key', '=', serverKey).execute();
  await writePreference(trx, THIS_PHONE, restoringKey(serverKey), orgIds);
}

/** Once everyone on this phone has caught up, drops the rows that the server did not send again. */
export async function finishRestore(db: PhoneDb, serverKey: string): Promise<string[]> {
  const orgIds = await readPreference<string[]>(db, THIS_PHONE, restoringKey(serverKey));
  if (!orgIds) return [];
  await db.transaction().execute(async (trx) => {
    for (const orgId of orgIds) {
      await rebuild(trx, orgId, 'all', async () => {
        await trx.deleteFrom('records').where('org_id', '=', orgId).where('version', '=', 0).execute();
      });
    }
    await writePreference(trx, THIS_PHONE, restoringKey(serverKey), undefined);
  });
  return orgIds;
}
