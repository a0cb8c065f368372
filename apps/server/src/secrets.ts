import { createHash, randomBytes } from 'node:crypto';
import { ID_LENGTH } from '@obt/rules';
import { customAlphabet } from 'nanoid';
import type { Db } from './db/tables';

export const randomId = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', ID_LENGTH);

export const hashOf = (secret: string) => createHash('sha256').update(secret).digest('hex');

/** The key that signs tokens and hashes codes. It is made on first start, and travels with the database. */
export async function loadKey(db: Db): Promise<Buffer> {
  await db
    .insertInto('secrets')
    .values({ name: 'key', value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db.selectFrom('secrets').select('value').where('name', '=', 'key').executeTakeFirstOrThrow();
  return Buffer.from(value, 'hex');
}
