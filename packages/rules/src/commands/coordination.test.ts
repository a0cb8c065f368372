import { describe, expect, test } from 'vitest';
import { ACCEPTED, conflict, refused, team, teamAt } from '../team.fixture';

describe('when two decisions cross', () => {
  test('the first stands, and a late approval stays in the timeline without a flag', () => {
    const { reviewer, secondReviewer, passage, lastCheck } = teamAt('peerReview');
    const heard = { step: 'peer', submissionId: passage().submissionId };
    reviewer.decide('returned');
    expect(secondReviewer.decide('approved', heard)).toEqual(conflict('lateDecision'));
    expect(lastCheck()).toMatchObject({ authorId: secondReviewer.id, effect: 'late' });
    expect(passage()).toMatchObject({ status: 'recording', flags: [] });
  });

  test('a late return keeps its note and flags the passage, and a coordinator can make it count', () => {
    const { secondReviewer, coordinator, scope, passage, lastCheck } = teamAt('recordBackTranslation');
    expect(secondReviewer.decide('returned', { step: 'peer' })).toEqual(conflict('lateDecision'));
    expect(scope.all('response')).toMatchObject([{ text: 'Verse 3 is missing' }]);
    expect(passage()).toMatchObject({ status: 'backTranslation', flags: ['lateReturn'] });
    expect(coordinator.act('countLateReturn', { checkId: lastCheck().id })).toEqual(ACCEPTED);
    expect(passage()).toMatchObject({ status: 'recording', returned: true, flags: [] });
  });

  test('a coordinator can dismiss the flag instead', () => {
    const { secondReviewer, coordinator, passage } = teamAt('recordBackTranslation');
    secondReviewer.decide('returned', { step: 'peer' });
    coordinator.act('dismissFlag', { flag: 'lateReturn' });
    expect(passage()).toMatchObject({ status: 'backTranslation', flags: [] });
  });

  test('a late approval cannot be made to count', () => {
    const { secondReviewer, coordinator, lastCheck } = teamAt('recordBackTranslation');
    secondReviewer.decide('approved', { step: 'peer' });
    expect(coordinator.act('countLateReturn', { checkId: lastCheck().id })).toEqual(refused('badArguments'));
  });

  test.each([
    ['returned', 'peerReview'],
    ['redoBackTranslation', 'checkBackTranslation'],
  ])('a late %s cannot count against work that has been redone since', (outcome, next) => {
    const { reviewer, secondReviewer, coordinator, standing, lastCheck, advance } = teamAt(next);
    const { step, draft, back } = standing();
    reviewer.decide(outcome);
    secondReviewer.decide(outcome, { step, submissionId: draft.id, backSubmissionId: back?.id ?? null });
    advance();
    expect(coordinator.act('countLateReturn', { checkId: lastCheck().id })).toEqual(conflict('olderDraft'));
  });
});

describe('when two submissions cross', () => {
  function crossed(next = 'peerReview') {
    const made = teamAt(next);
    const first = made.passage().submissionId;
    const late = made.secondTranslator.submit();
    const count = (submissionId) => made.coordinator.act('countLateSubmission', { submissionId });
    return { ...made, first, late, count };
  }

  test('the first stands, and the other is kept, marked late and flagged', () => {
    const { first, late, scope, passage, last } = crossed();
    expect(last().result).toEqual(conflict('lateSubmission'));
    expect(scope.get('submission', late).late).toBe(true);
    expect(passage()).toMatchObject({ submissionId: first, flags: ['lateSubmission'] });
  });

  test('a coordinator can make the late one count, with its checks and back translation', () => {
    const { first, late, count, translator, reviewer, scope, passage } = crossed();
    reviewer.decide('approved', { submissionId: late });
    const backSubmissionId = translator.submitBack(late);
    reviewer.decide('approved', { step: 'backTranslation', submissionId: late, backSubmissionId });
    expect(count(late)).toEqual(ACCEPTED);
    const keptTakeId = scope.get('submission', late).takeId;
    expect(passage()).toMatchObject({ status: 'communityCheck', keptTakeId, backSubmissionId, flags: [] });
    expect(scope.get('submission', first).late).toBe(true);
  });

  test('of two decisions on the late one, only the first comes to count', () => {
    const { late, count, reviewer, secondReviewer, passage, lastCheck } = crossed();
    reviewer.decide('approved', { submissionId: late });
    secondReviewer.decide('returned', { submissionId: late });
    count(late);
    expect(passage()).toMatchObject({ status: 'backTranslation', flags: ['lateReturn'] });
    expect(lastCheck().effect).toBe('late');
  });

  test('a back translation that was redone comes with the late one', () => {
    const { late, count, translator, reviewer, passage } = crossed();
    const heard = (backSubmissionId) => ({ step: 'backTranslation', submissionId: late, backSubmissionId });
    reviewer.decide('approved', { submissionId: late });
    reviewer.decide('redoBackTranslation', heard(translator.submitBack(late)));
    const redone = translator.submitBack(late);
    reviewer.decide('approved', heard(redone));
    count(late);
    expect(passage()).toMatchObject({ status: 'communityCheck', backSubmissionId: redone, flags: [] });
  });

  test('going back to the first finds it as it was left', () => {
    const { first, late, count, secondReviewer, passage } = crossed('communityCheck');
    const { keptTakeId, keptBackTakeId } = passage();
    secondReviewer.decide('returned', { step: 'peer' });
    count(late);
    expect(passage().status).toBe('submitted');
    count(first);
    expect(passage()).toMatchObject({ status: 'communityCheck', keptTakeId, keptBackTakeId });
  });

  test('takes come out of the trash with the submission that comes to count', () => {
    const { late, count, translator, secondTranslator, scope } = crossed();
    const back = translator.submitBack(late);
    secondTranslator.act('deleteTake', { takeId: scope.get('submission', late).takeId });
    translator.act('deleteTake', { takeId: scope.get('submission', back).takeId });
    count(late);
    expect(scope.all('take').map((take) => take.deletedAt)).toEqual([null, null, null]);
  });

  test('an approved passage must be reopened first', () => {
    const { late, count, coordinator } = crossed('done');
    expect(count(late)).toEqual(conflict('approved'));
    coordinator.decideFinal('reopened');
    expect(count(late)).toEqual(ACCEPTED);
  });

  test('a late back translation can be made to count, and needs its own check', () => {
    const { count, doubler, passage } = crossed('communityCheck');
    const backSubmissionId = doubler.submitBack();
    count(backSubmissionId);
    expect(passage()).toMatchObject({ next: 'checkBackTranslation', backSubmissionId });
  });

  test("a submission that crosses a teammate's keep is stored as late, so that its review can land", () => {
    const { translator, secondTranslator, reviewer, coordinator, passage } = team();
    const [takeId, submissionId] = [translator.record(), 'submission-1'];
    translator.act('keepTake', { takeId });
    secondTranslator.act('keepTake', { takeId: secondTranslator.record() });
    expect(translator.act('submitDraft', { takeId, submissionId })).toEqual(conflict('keptTakeChanged'));
    expect(passage()).toMatchObject({ status: 'recording', flags: ['lateSubmission'] });
    expect(reviewer.decide('approved', { step: 'peer', submissionId })).toEqual(conflict('lateDecision'));
    coordinator.act('countLateSubmission', { submissionId });
    expect(passage()).toMatchObject({ status: 'backTranslation', keptTakeId: takeId });
  });
});
