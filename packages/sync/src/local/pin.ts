import { hashAscii, type Device } from '../device';
import { readPreference, THIS_PHONE, writePreference } from './preferences';

/** A PIN keeps teammates on a shared phone from working under each other's names. It encrypts nothing. */

const FREE_TRIES = 5;
const WAIT_MS = 60_000;

export async function storePin(device: Device, userId: string, pin: string | null): Promise<void> {
  const pin_hash = pin === null ? null : await hashAscii(device, `${userId} ${pin}`);
  await device.db.updateTable('people').set({ pin_hash }).where('user_id', '=', userId).execute();
}

export async function pinOpens(device: Device, userId: string, pin = ''): Promise<boolean> {
  const { db, clock } = device;
  const person = await db.selectFrom('people').select('pin_hash').where('user_id', '=', userId).executeTakeFirst();
  if (!person?.pin_hash) return person !== undefined;

  const key = `wrongPins ${userId}`;
  const wrong = (await readPreference<{ count: number; at: number }>(db, THIS_PHONE, key)) ?? { count: 0, at: 0 };
  // The distance either way, since a clock that jumps back must not lock anyone out for years.
  if (wrong.count >= FREE_TRIES && Math.abs(clock.now() - wrong.at) < WAIT_MS) return false;
  const opens = person.pin_hash === (await hashAscii(device, `${userId} ${pin}`));
  await writePreference(db, THIS_PHONE, key, opens ? undefined : { count: wrong.count + 1, at: clock.now() });
  return opens;
}
