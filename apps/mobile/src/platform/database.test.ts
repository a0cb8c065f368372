import { sql } from 'kysely';
import { openDatabase } from './database';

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
