import { expect, test } from 'vitest';
import { changesBetween, follow, sameStretches, sourcesOf } from './index';
import { AUDIO, team } from './team.fixture';

const range = (fromMs, toMs) => ({ fromMs, toMs });
const part = (takeId, fromMs, toMs) => ({ takeId, fromMs, toMs });

const FIRST = [part('a', 0, 9_000)];
/** Seconds 3 to 5 were said again, in three. */
const MENDED = [part('a', 0, 3_000), part('b', 0, 3_000), part('a', 5_000, 9_000)];

test('a trim of a join is traced to the original recordings', () => {
  const { translator, scope } = team();
  const record = (durationMs, parts) => translator.record({ audio: { ...AUDIO, durationMs }, parts });
  const [a, b] = [record(4_000), record(6_000)];
  const joined = record(10_000, [part(a, 0, 4_000), part(b, 0, 6_000)]);
  const trimmed = record(5_000, [part(joined, 1_000, 6_000)]);
  expect(sourcesOf(scope, scope.get('take', trimmed))).toEqual([part(a, 1_000, 4_000), part(b, 0, 2_000)]);
  expect(sourcesOf(scope, scope.get('take', a))).toEqual([part(a, 0, 4_000)]);
});

test('a mend is one change, with its place in both takes', () => {
  expect(changesBetween(FIRST, MENDED)).toEqual([{ before: range(3_000, 5_000), after: range(3_000, 6_000) }]);
});

test('a cut, an addition and a new recording are changes, and the same sound in other pieces is none', () => {
  expect(changesBetween(FIRST, [part('a', 0, 7_000)])).toEqual([
    { before: range(7_000, 9_000), after: range(7_000, 7_000) },
  ]);
  expect(changesBetween(FIRST, [part('b', 0, 1_000), ...FIRST])).toEqual([
    { before: range(0, 0), after: range(0, 1_000) },
  ]);
  expect(changesBetween(FIRST, [part('b', 0, 8_000)])).toEqual([{ before: range(0, 9_000), after: range(0, 8_000) }]);
  expect(changesBetween(FIRST, [part('a', 0, 4_000), part('a', 4_000, 9_000)])).toEqual([]);
});

test('two parts that swap places are a change', () => {
  expect(changesBetween(FIRST, [part('a', 4_000, 9_000), part('a', 0, 4_000)])).not.toEqual([]);
});

test('a range is followed through a mend unless the mend touches it', () => {
  const same = sameStretches(FIRST, MENDED);
  expect(follow(same, range(0, 3_000))).toEqual(range(0, 3_000));
  expect(follow(same, range(5_000, 9_000))).toEqual(range(6_000, 10_000));
  expect(follow(same, range(7_000, 7_000))).toEqual(range(8_000, 8_000));
  expect(follow(same, range(2_000, 4_000))).toBeUndefined();
  expect(follow(same, range(4_000, 4_000))).toBeUndefined();
});
