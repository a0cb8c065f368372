import { describe, expect, test } from 'vitest';
import { takesLeft } from '../index';
import { ACCEPTED, AUDIO, conflict, refused, team, teamAt, WAITING } from '../team.fixture';

test('saved audio never changes', () => {
  const { translator, scope } = team();
  const takeId = translator.record();
  const audio = { ...AUDIO, size: 1 };
  expect(translator.act('recordTake', { takeId, kind: 'draft', audio })).toEqual(refused('idTaken'));
  expect(translator.act('recordNote', { takeId, audio })).toEqual(refused('idTaken'));
  expect(scope.get('take', takeId).audio).toEqual(AUDIO);
});

test('a voice note cannot be kept, and affects neither status nor limits', () => {
  const { translator, scope, passage } = team();
  expect(translator.act('keepTake', { takeId: translator.recordNote() })).toEqual(refused('badArguments'));
  expect(passage().status).toBe('notStarted');
  expect(takesLeft(scope.all('take'), 'draft')).toBe(50);
});

test.each(['keepTake', 'deleteTake', 'restoreTake', 'submitDraft'])("%s is for one's own takes", (command) => {
  const { translator, secondTranslator } = team();
  const attempt = (takeId) => secondTranslator.act(command, { takeId, submissionId: 'submission-1' });
  expect(attempt(translator.record())).toEqual(refused('notYours'));
  expect(attempt('not-here-yet')).toEqual(WAITING);
});

test('a passage keeps one draft, which holds while it is submitted', () => {
  const { translator, passage } = team();
  const [first, second] = [translator.record(), translator.record()];
  translator.act('keepTake', { takeId: first });
  translator.submit(second);
  expect(translator.act('keepTake', { takeId: first })).toEqual(conflict('alreadySubmitted'));
  expect(passage().keptTakeId).toBe(second);
});

describe('the limits', () => {
  test('never refuse audio that exists', () => {
    const { translator, scope } = team();
    for (let n = 0; n < 51; n++) translator.record({ audio: { ...AUDIO, durationMs: 11 * 60_000 } });
    expect(scope.all('take')).toHaveLength(51);
    expect(takesLeft(scope.all('take'), 'draft')).toBe(0);
    expect(takesLeft(scope.all('take'), 'backTranslation')).toBe(50);
  });

  test('leave out takes that are deleted, faint, or folded into a join that stands', () => {
    const { translator, scope } = team();
    translator.record({ faint: true });
    const parts = [translator.record(), translator.record()].map((takeId) => ({ takeId, fromMs: 0, toMs: 500 }));
    const joined = translator.record({ parts });
    expect(scope.get('take', joined).parts).toEqual(parts);
    expect(takesLeft(scope.all('take'), 'draft')).toBe(49);
    translator.act('deleteTake', { takeId: joined });
    expect(takesLeft(scope.all('take'), 'draft')).toBe(48);
  });
});

describe('deleting', () => {
  test.each(['peerReview', 'checkBackTranslation', 'communityCheck', 'finalApproval'])(
    'the kept take at %s withdraws its submission and returns to recording',
    (next) => {
      const { translator, scope, passage } = teamAt(next);
      const { keptTakeId, submissionId } = passage();
      expect(translator.act('deleteTake', { takeId: keptTakeId })).toEqual(ACCEPTED);
      expect(passage()).toMatchObject({ status: 'recording', keptTakeId: null, submissionId: null });
      expect(scope.get('submission', submissionId).withdrawn).toBe(true);
    },
  );

  test('the kept back translation undoes that step alone', () => {
    const { secondTranslator, passage } = teamAt('communityCheck');
    secondTranslator.act('deleteTake', { takeId: passage().keptBackTakeId });
    expect(passage()).toMatchObject({ next: 'recordBackTranslation', keptBackTakeId: null });
  });

  test('cannot touch what was finally approved', () => {
    const { translator, secondTranslator, passage } = teamAt('done');
    expect(translator.act('deleteTake', { takeId: passage().keptTakeId })).toEqual(conflict('approved'));
    expect(secondTranslator.act('deleteTake', { takeId: passage().keptBackTakeId })).toEqual(conflict('approved'));
  });

  test('another take leaves the submission in force', () => {
    const { translator, passage } = teamAt('peerReview');
    expect(translator.act('deleteTake', { takeId: translator.record() })).toEqual(ACCEPTED);
    expect(passage().status).toBe('submitted');
  });

  test("dates the trash by the runner's clock, once", () => {
    const { translator, scope, last } = team();
    const takeId = translator.record();
    translator.act('deleteTake', { takeId });
    const { now } = last();
    translator.act('deleteTake', { takeId });
    expect(scope.get('take', takeId).deletedAt).toBe(now);
  });

  test('a voice note works until it is sent, and sending revives it', () => {
    const { reviewer, scope } = teamAt('peerReview');
    const takeId = reviewer.recordNote();
    expect(reviewer.act('deleteNote', { takeId })).toEqual(ACCEPTED);
    reviewer.decide('returned', { notes: [{ id: 'response-1', takeId }] });
    expect(reviewer.act('deleteNote', { takeId })).toEqual(conflict('alreadySubmitted'));
    expect(scope.get('take', takeId).deletedAt).toBeNull();
  });
});

test.each(['keepTake', 'restoreTake', 'submitDraft'])('%s brings back a take that was put away', (command) => {
  const { translator, scope } = team();
  const takeId = translator.record({ faint: true });
  translator.act('deleteTake', { takeId });
  translator.act(command, { takeId, submissionId: 'submission-1' });
  expect(scope.get('take', takeId)).toMatchObject({ deletedAt: null, faint: false });
});
