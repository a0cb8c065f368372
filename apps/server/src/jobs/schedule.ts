import type { Take } from '@obt/rules';
import { DAY_MS } from '../context';
import type { Db, ServerTables } from '../db/tables';

export type Job = Pick<ServerTables['jobs'], 'kind' | 'org_id' | 'take_id'>;

const TRASH_MS = 30 * DAY_MS;
/** Three of a team's monthly visits to town. */
export const ABANDONED_MS = 90 * DAY_MS;

/** Call it in the transaction that needs the job. Scheduling it again only moves it. */
export async function schedule(trx: Db, job: Job, run_at: number): Promise<void> {
  await trx
    .insertInto('jobs')
    .values({ ...job, run_at, failures: 0 })
    .onConflict((conflict) => conflict.columns(['kind', 'org_id', 'take_id']).doUpdateSet({ run_at, failures: 0 }))
    .execute();
}

/** When the take may leave the trash. Never, if it was submitted or sent. */
export const emptiedAt = ({ deletedAt, shared }: Take) =>
  deletedAt === null || shared ? undefined : deletedAt + TRASH_MS;

export async function scheduleEmptying(trx: Db, org_id: string, take: Take): Promise<void> {
  const due = emptiedAt(take);
  if (due !== undefined) await schedule(trx, { kind: 'emptyTrash', org_id, take_id: take.id }, due);
}
