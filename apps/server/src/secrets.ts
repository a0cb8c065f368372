import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { ID_LENGTH } from '@obt/rules';
import { customAlphabet } from 'nanoid';
import type { Context } from './context';
import type { Db } from './db/tables';

export const randomId = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', ID_LENGTH);

export const hashOf = (secret: string) => createHash('sha256').update(secret).digest('hex');

export const mac = (key: Buffer, text: string) => createHmac('sha256', key).update(text).digest('base64url');

/** 72 bits: one goes over the air with every op, and only this server can test a guess. */
export const seal = (key: Buffer, text: string) => mac(key, text).slice(0, 12);

export function isSealed(key: Buffer, text: string, given: string): boolean {
  const [expected, found] = [Buffer.from(seal(key, text)), Buffer.from(given)];
  return expected.length === found.length && timingSafeEqual(expected, found);
}

/** The key that signs tokens and hashes codes. It is made on first start, and travels with the database. */
export async function loadKey(db: Db): Promise<Buffer> {
  await db
    .insertInto('secrets')
    .values({ name: 'key', value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readKey(db);
}

async function readKey(db: Db): Promise<Buffer> {
  const { value } = await db.selectFrom('secrets').select('value').where('name', '=', 'key').executeTakeFirstOrThrow();
  return Buffer.from(value, 'hex');
}

/** A backup that is put into a new installation brings its own key, while the server runs. */
export async function followKey(context: Context): Promise<void> {
  const key = await readKey(context.db);
  if (key.equals(context.key)) return;
  context.key = key;
  context.verified.clear();
}
