import { row, TEAM_SCOPE } from '@obt/rules';
import { expect, test } from 'vitest';
import { PASSAGE, teamAt } from '../../rules/src/team.fixture';
import { recordsDatabase } from './database.fixture';
import { loadScopes, runnerFor, writeRows } from './index';

const ORG = 'test-org';
const versioned = (rows) => rows.map((one) => ({ ...one, version: 1 }));

async function runOps(db, orgId, ops, nowFor) {
  const runner = await runnerFor(db, orgId, ops);
  return { results: ops.map((op) => runner.run(op, { now: nowFor(op) })), rows: runner.rows() };
}

/** A whole passage's ops, with a late return among them, and a database that holds only their authors. */
async function story() {
  const made = teamAt('done');
  made.secondReviewer.decide('returned', { step: 'peer' });
  const db = await recordsDatabase();
  const members = made.records.all('member').map((member) => ({ ...row('member', member), scope: TEAM_SCOPE }));
  await writeRows(db, ORG, versioned(members));
  const nowFor = (op) => made.log.find((ran) => ran.op === op).now;
  return { ...made, db, ops: made.log.map(({ op }) => op), nowFor };
}

test.each([1, 4, 100])('ops run %i at a time give the results and rows that they give in memory', async (size) => {
  const { db, ops, nowFor, log, scope, passage } = await story();
  const results = [];
  for (let from = 0; from < ops.length; from += size) {
    const ran = await runOps(db, ORG, ops.slice(from, from + size), nowFor);
    await writeRows(db, ORG, versioned(ran.rows));
    results.push(...ran.results);
  }
  expect(results).toEqual(log.map(({ result }) => result));
  const stored = (await loadScopes(db, ORG, [PASSAGE]))(PASSAGE);
  expect(stored.get('passage', PASSAGE)).toEqual({ ...passage(), status: 'approved', flags: ['lateReturn'] });
  for (const table of ['text', 'take', 'submission', 'check', 'response']) {
    expect(new Set(stored.all(table))).toEqual(new Set(scope.all(table)));
  }
});

test('a changed row is given once, in its last state, and left for the caller to write', async () => {
  const { db, ops, nowFor, passage } = await story();
  const { rows } = await runOps(db, ORG, ops, nowFor);
  expect(rows.filter(({ table }) => table === 'passage')).toEqual([{ ...row('passage', passage()), scope: PASSAGE }]);
  expect(await db.selectFrom('records').select('kind').distinct().execute()).toEqual([{ kind: 'member' }]);
});

test('an op that waits or is refused blocks none behind it', async () => {
  const { db, ops } = await story();
  const [language] = ops;
  const { results } = await runOps(db, ORG, [ops.at(-1), { ...language, args: {} }, language], () => 1);
  expect(results.map(({ status }) => status)).toEqual(['waiting', 'refused', 'accepted']);
});

test("one organization's members have no standing in another", async () => {
  const { db, ops, nowFor } = await story();
  expect((await runOps(db, 'other-org', ops, nowFor)).rows).toEqual([]);
});
