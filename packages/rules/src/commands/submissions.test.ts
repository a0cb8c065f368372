import { describe, expect, test } from 'vitest';
import { ACCEPTED, conflict, refused, team, teamAt, WAITING } from '../team.fixture';

describe('a submission', () => {
  test('is of the kept take, and lists everyone who recorded the passage', () => {
    const { translator, secondTranslator, standing } = team();
    secondTranslator.record();
    const [, takeId] = [translator.record(), translator.record(), translator.record()];
    translator.submit(takeId);
    expect(standing().draft).toMatchObject({ takeId, recordedBy: [secondTranslator.id, translator.id], late: false });
  });

  test('is made once for a take', () => {
    const { translator, passage, scope, last } = teamAt('peerReview');
    translator.submit(passage().keptTakeId);
    expect(last().result).toEqual(conflict('alreadySubmitted'));
    expect(scope.all('submission').map(({ late }) => late)).toEqual([false, true]);
    expect(passage().flags).toEqual([]);
  });

  test('is refused for audio that does not play', () => {
    const { translator, last } = team();
    translator.submit(translator.record({ fault: 'unplayable' }));
    expect(last().result).toEqual(refused('unplayable'));
  });

  test('can be withdrawn by its author, even once opened', () => {
    const { translator, secondTranslator, reviewer, passage } = teamAt('peerReview');
    const { submissionId, keptTakeId } = passage();
    reviewer.open();
    expect(secondTranslator.act('withdrawSubmission', { submissionId })).toEqual(refused('notYours'));
    expect(translator.act('withdrawSubmission', { submissionId })).toEqual(ACCEPTED);
    expect(passage()).toMatchObject({ status: 'recording', returned: false, keptTakeId });
  });

  test('cannot be withdrawn once a check of it is decided', () => {
    const { translator, secondTranslator, passage } = teamAt('communityCheck');
    const withdraw = (person, submissionId) => person.act('withdrawSubmission', { submissionId });
    expect(withdraw(translator, passage().submissionId)).toEqual(conflict('alreadyDecided'));
    expect(withdraw(secondTranslator, passage().backSubmissionId)).toEqual(conflict('alreadyDecided'));
  });

  test('is not locked by the reviewer who opens it', () => {
    const { reviewer, secondReviewer, passage } = teamAt('peerReview');
    reviewer.open();
    expect(secondReviewer.decide('approved')).toEqual(ACCEPTED);
    expect(reviewer.open()).toEqual(ACCEPTED);
    expect(passage().status).toBe('backTranslation');
  });
});

describe('a back translation', () => {
  test("has its own kept take and submission, tied to the draft's", () => {
    const { passage, standing } = teamAt('checkBackTranslation');
    const { draft, back } = standing();
    expect(back.draftId).toBe(draft.id);
    expect(passage()).toMatchObject({ keptTakeId: draft.takeId, keptBackTakeId: back.takeId });
  });

  test('can be withdrawn without undoing the peer review', () => {
    const { secondTranslator, passage } = teamAt('checkBackTranslation');
    secondTranslator.act('withdrawSubmission', { submissionId: passage().backSubmissionId });
    expect(passage()).toMatchObject({ status: 'backTranslation', next: 'recordBackTranslation' });
  });

  test('of an older draft cannot be kept, and is late if submitted', () => {
    const { translator, secondTranslator, reviewer, passage, last } = teamAt('checkBackTranslation');
    const older = passage().submissionId;
    reviewer.decide('returned');
    translator.submit();
    reviewer.decide('approved');
    expect(secondTranslator.act('keepTake', { takeId: secondTranslator.recordBack(older) })).toEqual(
      conflict('olderDraft'),
    );
    secondTranslator.submitBack(older);
    expect(last().result).toEqual(conflict('lateSubmission'));
    expect(passage().next).toBe('recordBackTranslation');
  });

  test('waits for its draft', () => {
    const { secondTranslator, last } = team();
    secondTranslator.submitBack('not-here-yet');
    expect(last().result).toEqual(WAITING);
  });

  test('that names no draft is stored, but neither kept nor left waiting for ever', () => {
    const { translator, scope, passage, last } = team();
    translator.submitBack();
    expect(last().result).toEqual(refused('badArguments'));
    expect(passage().keptBackTakeId).toBeNull();
    expect(scope.all('take')).toHaveLength(1);
  });

  test('has its own assignee, and an assignment locks nobody out', () => {
    const { coordinator, translator, secondTranslator, doubler, reviewer, passage } = teamAt('recordBackTranslation');
    const assign = (work, { id }) => coordinator.act('assignPassage', { work, memberId: id });
    assign('draft', translator);
    assign('backTranslation', secondTranslator);
    expect(assign('draft', reviewer)).toEqual(conflict('notATranslator'));
    doubler.submitBack();
    expect(passage()).toMatchObject({
      assigneeId: translator.id,
      backTranslatorId: secondTranslator.id,
      next: 'checkBackTranslation',
    });
  });
});
