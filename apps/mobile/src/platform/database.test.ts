import { sql } from 'kysely';
import { opened } from '../../jest/native-sqlite';
import { openDatabase } from './database';
import { storage } from './storage';

test('a statement runs afresh each time, also after it has failed', async () => {
  const db = await openDatabase('pragma journal_mode = wal');
  await sql`create table names (name text primary key)`.execute(db);
  const add = (name) => db.insertInto('names').values({ name }).execute();
  const list = () => db.selectFrom('names').selectAll().execute();
  await add('a');
  expect(await list()).toEqual([{ name: 'a' }]);
  await expect(add('a')).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_PRIMARYKEY' });
  await add('b');
  expect(await list()).toEqual([{ name: 'a' }, { name: 'b' }]);
});

test('a write made while another transaction is open outlives its rollback', async () => {
  const db = await openDatabase('pragma journal_mode = wal');
  await sql`create table notes (bytes blob)`.execute(db);
  const insert = (on, byte) =>
    on
      .insertInto('notes')
      .values({ bytes: Uint8Array.of(byte) })
      .execute();
  let meanwhile;
  const failing = db.transaction().execute(async (trx) => {
    meanwhile = insert(db, 2);
    await insert(trx, 1);
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  await meanwhile;
  expect(await db.selectFrom('notes').selectAll().execute()).toEqual([{ bytes: Uint8Array.of(2) }]);
});

test('a database opened again after a failed start outlives the first one', async () => {
  await storage.openDatabase();
  const db = await storage.openDatabase();
  opened.at(-2).release();
  expect((await sql`select 1 as one`.execute(db)).rows).toEqual([{ one: 1 }]);
});
