import { describe, expect, test } from 'vitest';
import { canReview } from '../index';
import { ACCEPTED, conflict, IN_PERSON, refused, team, teamAt, WAITING } from '../team.fixture';

describe('a check in the app', () => {
  test('stores its step, the submission heard, the questions and the answers', () => {
    const { reviewer, passage, lastCheck } = teamAt('peerReview');
    const asked = { questions: [{ id: 'question-1', text: 'Clear?', type: 'yesno' }], answers: { 'question-1': true } };
    reviewer.decide('approved', asked);
    const { submissionId } = passage();
    expect(lastCheck()).toMatchObject({ ...asked, step: 'peer', submissionId, authorId: reviewer.id, inPerson: null });
  });

  test('waits for a submission or a voice note that has not arrived', () => {
    const { reviewer } = teamAt('peerReview');
    expect(reviewer.decide('approved', { submissionId: 'not-here-yet' })).toEqual(WAITING);
    expect(reviewer.decide('returned', { notes: [{ id: 'response-1', takeId: 'not-here-yet' }] })).toEqual(WAITING);
  });

  test('needs a note to return', () => {
    const { reviewer } = teamAt('checkBackTranslation');
    expect(reviewer.decide('returned', { notes: [] })).toEqual(refused('noteNeeded'));
    expect(reviewer.decide('redoBackTranslation', { notes: [] })).toEqual(refused('noteNeeded'));
    expect(reviewer.decide('returned', { notes: [{ id: 'response-1', text: ' ' }] })).toEqual(refused('badArguments'));
  });

  test('returns with voice and text notes, in the order given', () => {
    const { reviewer, scope, passage, lastCheck } = teamAt('peerReview');
    const takeId = reviewer.recordNote();
    const notes = [
      { id: 'response-2', takeId },
      { id: 'response-1', text: 'Too fast' },
    ];
    reviewer.decide('returned', { notes });
    expect(passage().status).toBe('recording');
    expect(scope.all('response')).toMatchObject([
      { checkId: lastCheck().id, index: 0, audioTakeId: takeId, text: null },
      { checkId: lastCheck().id, index: 1, audioTakeId: null, text: 'Too fast' },
    ]);
  });

  test("cannot send someone else's voice note", () => {
    const { reviewer, secondReviewer } = teamAt('peerReview');
    const notes = [{ id: 'response-1', takeId: secondReviewer.recordNote() }];
    expect(reviewer.decide('returned', { notes })).toEqual(refused('notYours'));
  });

  test('names a back translation at that step and at no other', () => {
    const { reviewer, passage } = teamAt('checkBackTranslation');
    const { backSubmissionId } = passage();
    expect(reviewer.decide('approved', { backSubmissionId: null })).toEqual(refused('badArguments'));
    expect(reviewer.decide('approved', { step: 'peer', backSubmissionId })).toEqual(refused('badArguments'));
    expect(reviewer.decide('redoBackTranslation', { step: 'peer' })).toEqual(refused('badArguments'));
  });

  test('takes replies, which leave the status alone', () => {
    const { translator, scope, passage, lastCheck } = teamAt('recordBackTranslation');
    const notes = [{ id: 'response-1', text: 'Thank you' }];
    expect(translator.act('replyToCheck', { checkId: 'not-here-yet', notes })).toEqual(WAITING);
    expect(translator.act('replyToCheck', { checkId: lastCheck().id, notes })).toEqual(ACCEPTED);
    expect(scope.all('response')).toMatchObject([{ authorId: translator.id, text: 'Thank you' }]);
    expect(passage().next).toBe('recordBackTranslation');
  });
});

describe('self-review', () => {
  test('is refused to anyone who recorded the passage, even a take that was not submitted', () => {
    const { translator, doubler, reviewer, passage } = team();
    doubler.record();
    translator.submit();
    expect([doubler, reviewer].map((person) => canReview(person.member(), passage()))).toEqual([false, true]);
    expect(doubler.open()).toEqual(refused('selfReview'));
    expect(doubler.decide('approved')).toEqual(refused('selfReview'));
  });

  test('bars a back translator from that check alone', () => {
    const { doubler, reviewer } = teamAt('recordBackTranslation');
    doubler.submitBack();
    expect(doubler.decide('approved')).toEqual(refused('selfReview'));
    reviewer.decide('approved');
    expect(doubler.decide('approved')).toEqual(ACCEPTED);
  });

  test('does not cover in-person checks or final approval', () => {
    const { admin, translator, passage } = teamAt('communityCheck');
    admin.run('setRoles', { memberId: translator.id, roles: ['translator', 'coordinator'] });
    translator.logInPerson('approved');
    translator.decideFinal('approved');
    expect(passage().status).toBe('approved');
  });
});

describe('an in-person check', () => {
  test.each([
    ['peerReview', 'approved', 'backTranslation'],
    ['recordBackTranslation', 'approved', 'communityCheck'],
    ['checkBackTranslation', 'approved', 'communityCheck'],
    ['communityCheck', 'approved', 'readyForApproval'],
    ['communityCheck', 'returned', 'recording'],
  ])('at %s, %s, leads to %s', (next, outcome, status) => {
    const { coordinator, passage, lastCheck } = teamAt(next);
    expect(coordinator.logInPerson(outcome)).toEqual(ACCEPTED);
    expect(lastCheck()).toMatchObject({ effect: 'counts', inPerson: IN_PERSON });
    expect(passage().status).toBe(status);
  });

  test('of another step is noted, and does not count when that step comes', () => {
    const { coordinator, passage, lastCheck, advance } = teamAt('peerReview', ['peer', 'community']);
    expect(coordinator.logInPerson('approved', { step: 'community', meantToCount: false })).toEqual(ACCEPTED);
    expect(lastCheck().effect).toBe('noted');
    advance();
    expect(passage().status).toBe('communityCheck');
  });

  test('is noted before anything is submitted', () => {
    const { coordinator, passage } = team();
    expect(coordinator.logInPerson('returned', { step: 'peer', meantToCount: false })).toEqual(ACCEPTED);
    expect(passage()).toMatchObject({ status: 'notStarted', flags: [] });
  });

  test('of an older submission is late when it was meant to count', () => {
    const { coordinator, translator, reviewer, passage } = teamAt('communityCheck', ['community']);
    const { submissionId } = passage();
    reviewer.decide('returned');
    translator.submit();
    expect(coordinator.logInPerson('approved', { submissionId })).toEqual(conflict('lateDecision'));
    expect(passage().status).toBe('communityCheck');
  });
});

describe('final approval', () => {
  test('is recorded with who gave it and for which submission', () => {
    const { coordinator, passage, lastCheck } = teamAt('done');
    const { submissionId } = passage();
    expect(lastCheck()).toMatchObject({ step: 'final', outcome: 'approved', authorId: coordinator.id, submissionId });
  });

  test('cannot skip a check', () => {
    const { coordinator, passage, advance } = teamAt('communityCheck');
    expect(coordinator.decideFinal('approved')).toEqual(conflict('lateDecision'));
    advance();
    expect(passage().status).toBe('readyForApproval');
  });

  test.each([
    ['finalApproval', 'returned'],
    ['done', 'reopened'],
  ])('at %s can be %s, with a reason', (next, outcome) => {
    const { coordinator, passage } = teamAt(next);
    expect(coordinator.decideFinal(outcome, { notes: [] })).toEqual(refused('noteNeeded'));
    expect(coordinator.decideFinal(outcome)).toEqual(ACCEPTED);
    expect(passage()).toMatchObject({ status: 'recording', returned: true });
  });
});
