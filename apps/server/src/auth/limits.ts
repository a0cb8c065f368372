import type { Context } from '../context';
import { Refusal } from '../errors';

/** Counts a try, and refuses it past `most` in the window. Kept in the database, so a restart forgives nothing. */
export async function spendTry({ db, clock }: Context, key: string, most: number, windowMs: number): Promise<void> {
  const now = clock();
  await db.deleteFrom('limits').where('resets_at', '<=', now).execute();
  const { count } = await db
    .insertInto('limits')
    .values({ key, count: 1, resets_at: now + windowMs })
    .onConflict((conflict) => conflict.column('key').doUpdateSet((eb) => ({ count: eb('limits.count', '+', 1) })))
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > most) throw new Refusal('tooManyTries');
}
