import { expect, test } from 'vitest';
import { verseMarksOf } from '../index';
import { AUDIO, refused, team, teamAt } from '../team.fixture';

const mark = (verse, atMs) => ({ verse: 1_000 + verse, atMs });
const part = (takeId, fromMs, toMs) => ({ takeId, fromMs, toMs });

function translating() {
  const { translator, scope } = team();
  const record = (durationMs, parts) => translator.record({ audio: { ...AUDIO, durationMs }, parts });
  return {
    record,
    splice: (...parts) =>
      record(
        parts.reduce((sum, { fromMs, toMs }) => sum + toMs - fromMs, 0),
        parts,
      ),
    markOn: (takeId, ...marks) => translator.act('markVerses', { takeId, marks }),
    marksOf: (takeId) => verseMarksOf(scope, scope.get('take', takeId)),
  };
}

test('marks follow a join, from each of its parts', () => {
  const { record, splice, markOn, marksOf } = translating();
  const [a, b] = [record(10_000), record(8_000)];
  markOn(a, mark(2, 4_000));
  markOn(b, mark(4, 3_000));
  expect(marksOf(splice(part(a, 0, 10_000), part(b, 0, 8_000)))).toEqual([mark(2, 4_000), mark(4, 13_000)]);
});

test('marks at the two ends of a mend stay, and one inside it goes', () => {
  const { record, splice, markOn, marksOf } = translating();
  const a = record(20_000);
  markOn(a, mark(2, 4_100), mark(3, 7_000), mark(4, 9_900), mark(5, 15_000));
  const mended = splice(part(a, 0, 4_000), part(record(9_000), 0, 9_000), part(a, 10_000, 20_000));
  expect(marksOf(mended)).toEqual([mark(2, 4_000), mark(4, 13_000), mark(5, 18_000)]);
});

test('a mark that was removed from a later take does not come back from the earlier', () => {
  const { record, splice, markOn, marksOf } = translating();
  const a = record(20_000);
  markOn(a, mark(2, 4_000), mark(3, 9_000));
  const trimmed = splice(part(a, 1_000, 20_000));
  markOn(trimmed, mark(3, 8_500));
  expect(marksOf(trimmed)).toEqual([mark(3, 8_500)]);
});

test('a new recording has no marks, and parts joined backwards give none out of order', () => {
  const { record, splice, markOn, marksOf } = translating();
  const a = record(20_000);
  markOn(a, mark(2, 4_000), mark(3, 15_000));
  expect(marksOf(record(20_000))).toEqual([]);
  expect(marksOf(splice(part(a, 10_000, 20_000), part(a, 0, 10_000)))).toEqual([mark(2, 14_000)]);
});

test('an approved passage can be marked, but not past its end', () => {
  const { secondTranslator, passage } = teamAt('done');
  const markAt = (atMs) => secondTranslator.act('markVerses', { takeId: passage().keptTakeId, marks: [mark(2, atMs)] });
  expect([markAt(500).status, passage().status]).toEqual(['accepted', 'approved']);
  expect(markAt(1_001)).toEqual(refused('badArguments'));
});
