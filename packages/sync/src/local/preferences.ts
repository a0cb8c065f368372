import type { PhoneDb } from './tables';

/** The owner of the preferences that belong to the phone itself. */
export const THIS_PHONE = '';

export async function readPreference<T>(db: PhoneDb, owner: string, key: string): Promise<T | undefined> {
  const found = await db
    .selectFrom('preferences')
    .select('value')
    .where('owner', '=', owner)
    .where('key', '=', key)
    .executeTakeFirst();
  return found && (JSON.parse(found.value) as T);
}

/** `undefined` removes it. */
export async function writePreference(db: PhoneDb, owner: string, key: string, value: unknown): Promise<void> {
  const query =
    value === undefined
      ? db.deleteFrom('preferences').where('owner', '=', owner).where('key', '=', key)
      : db.replaceInto('preferences').values({ owner, key, value: JSON.stringify(value) });
  await query.execute();
}
