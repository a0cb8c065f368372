import { expect, test } from 'vitest';
import { emptyDatabase } from './database.fixture';
import { DatabaseTooNew, migrate } from './index';

const FIRST = ['create table notes (body text)', "insert into notes values ('kept')"];
const SECOND = ['alter table notes add column stars integer default 0'];
const THIRD = ['update notes set stars = stars + 1'];
const notes = (db) => db.selectFrom('notes').selectAll().execute();

test.each([0, 1, 2, 3])('a database at format %i gets each later step once, and keeps its rows', async (format) => {
  const db = emptyDatabase();
  const steps = [FIRST, SECOND, THIRD];
  await migrate(db, steps.slice(0, format));
  await migrate(db, steps);
  await migrate(db, steps);
  expect(await notes(db)).toEqual([{ body: 'kept', stars: 1 }]);
});

test('a step that fails undoes the whole upgrade, which can be tried again', async () => {
  const db = emptyDatabase();
  await migrate(db, [FIRST]);
  await expect(migrate(db, [FIRST, SECOND, ['drop table missing']])).rejects.toThrow('no such table');
  expect(await notes(db)).toEqual([{ body: 'kept' }]);
  await migrate(db, [FIRST, SECOND, THIRD]);
  expect(await notes(db)).toEqual([{ body: 'kept', stars: 1 }]);
});

test('a database from a newer version is refused, and left as it is', async () => {
  const db = emptyDatabase();
  await migrate(db, [FIRST, SECOND]);
  await expect(migrate(db, [FIRST])).rejects.toThrow(DatabaseTooNew);
  await expect(migrate(db, [FIRST])).rejects.toThrow('has format 2, and this version reads formats up to 1');
  expect(await notes(db)).toEqual([{ body: 'kept', stars: 0 }]);
});
