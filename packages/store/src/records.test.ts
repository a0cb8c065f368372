import { expect, test } from 'vitest';
import { recordsDatabase } from './database.fixture';
import { loadScopes, writeRows } from './index';

const stored = (table, data, scope = 'passage-1') => ({ scope, table, id: data.id, data, version: 1 });
const load = async (db, orgId, audiences) => (await loadScopes(db, orgId, ['passage-1'], audiences))('passage-1');

test.each(['ﷲ‏ عربي', 'e\u0301 😀', `"'); drop table records; --\\`, 'line\r\nbreak\0', '\ud83d', '{"a": 1.0}'])(
  'the text %j comes back as it went in',
  async (text) => {
    const db = await recordsDatabase();
    const response = { id: '00000012', text, createdAt: 8e15, audioTakeId: null };
    await writeRows(db, 'org-1', [stored('response', response)]);
    expect((await load(db, 'org-1')).get('response', '00000012')).toEqual(response);
  },
);

test('organizations and scopes are kept apart, even with the same ids', async () => {
  const db = await recordsDatabase();
  const said = (text, scope) => stored('response', { id: 'response-1', text }, scope);
  await writeRows(db, 'org-1', [said('ours'), said('elsewhere', 'passage-2')]);
  await writeRows(db, 'org-2', [said('theirs')]);
  expect((await load(db, 'org-1')).all('response')).toMatchObject([{ text: 'ours' }]);
  expect((await load(db, 'org-3')).all('response')).toEqual([]);
});

test('a row is loaded only for its audience, which follows its data', async () => {
  const db = await recordsDatabase();
  const take = { id: 'take-1', kind: 'draft', shared: false };
  const takesFor = async (audiences) => (await load(db, 'org-1', audiences)).all('take');
  await writeRows(db, 'org-1', [stored('take', take)]);
  expect(await takesFor(['#all'])).toEqual([]);
  expect(await takesFor(['#all', '#hearDrafts'])).toEqual([take]);
  await writeRows(db, 'org-1', [stored('take', { ...take, shared: true })]);
  expect(await takesFor(['#all'])).toHaveLength(1);
  expect(await takesFor([])).toEqual([]);
});

test('a deleted row leaves a tombstone with its new version', async () => {
  const db = await recordsDatabase();
  const held = stored('heldOp', { id: 'op-1' });
  await writeRows(db, 'org-1', [held]);
  await writeRows(db, 'org-1', [{ ...held, data: null, version: 2 }]);
  expect((await load(db, 'org-1')).all('heldOp')).toEqual([]);
  expect(await db.selectFrom('records').selectAll().execute()).toMatchObject([{ id: 'op-1', version: 2, data: null }]);
});

test('more rows and scopes than SQLite has parameters go in one call', async () => {
  const db = await recordsDatabase();
  const ids = Array.from({ length: 33_000 }, (_, n) => `passage-${n}`);
  const rows = ids.map((id) => stored('passage', { id }, id));
  await writeRows(db, 'org-1', rows);
  const scopeNamed = await loadScopes(db, 'org-1', ids);
  expect(ids.filter((id) => !scopeNamed(id).get('passage', id))).toEqual([]);
});
