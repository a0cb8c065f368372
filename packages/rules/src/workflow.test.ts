import { describe, expect, test } from 'vitest';
import { DEFAULT_STEPS, isIndependent, statusesOf, stepToReview } from './index';
import { ACCEPTED, team, teamAt } from './team.fixture';

function pathThrough(steps) {
  const { passage, advance } = team(steps);
  const path = [];
  while (passage().next !== 'done') {
    advance();
    path.push(`${passage().status}/${passage().next}`);
  }
  return path;
}

test('a passage goes through every status from its first take to final approval', () => {
  const { translator, secondTranslator, reviewer, coordinator, passage } = team();
  const isAt = (status, next) => expect(passage()).toMatchObject({ status, next, returned: false, flags: [] });
  isAt('notStarted', 'record');
  const takeId = translator.record();
  isAt('recording', 'record');
  translator.act('keepTake', { takeId });
  isAt('recording', 'record');
  translator.submit(takeId);
  isAt('submitted', 'peerReview');
  reviewer.open();
  isAt('inPeerReview', 'peerReview');
  reviewer.decide('approved');
  isAt('backTranslation', 'recordBackTranslation');
  secondTranslator.submitBack();
  isAt('backTranslation', 'checkBackTranslation');
  reviewer.decide('approved');
  isAt('communityCheck', 'communityCheck');
  reviewer.decide('approved');
  isAt('readyForApproval', 'finalApproval');
  coordinator.decideFinal('approved');
  isAt('approved', 'done');
});

describe('steps', () => {
  test('can be reordered', () => {
    expect(pathThrough(['community', 'backTranslation', 'peer'])).toEqual([
      'communityCheck/communityCheck',
      'backTranslation/recordBackTranslation',
      'backTranslation/checkBackTranslation',
      'submitted/peerReview',
      'readyForApproval/finalApproval',
      'approved/done',
    ]);
  });

  test('can all be dropped, leaving final approval', () => {
    expect(pathThrough([])).toEqual(['readyForApproval/finalApproval', 'approved/done']);
  });

  test('can include a consultant check, with its own status', () => {
    expect(pathThrough(['peer', 'consultant'])).toEqual([
      'submitted/peerReview',
      'consultantCheck/consultantCheck',
      'readyForApproval/finalApproval',
      'approved/done',
    ]);
  });

  test('give the statuses of a project in order', () => {
    const between = (steps) => statusesOf(steps).slice(2, -2);
    expect(statusesOf([])).toEqual(['notStarted', 'recording', 'readyForApproval', 'approved']);
    expect(between(DEFAULT_STEPS)).toEqual(['submitted', 'inPeerReview', 'backTranslation', 'communityCheck']);
    expect(between(['consultant', 'peer'])).toEqual(['consultantCheck', 'submitted', 'inPeerReview']);
  });

  test.each([
    ['record', undefined],
    ['peerReview', 'peer'],
    ['recordBackTranslation', undefined],
    ['checkBackTranslation', 'backTranslation'],
    ['communityCheck', 'community'],
    ['consultantCheck', 'consultant'],
    ['finalApproval', undefined],
    ['done', undefined],
  ])('at %s, the check to review is %s', (next, step) => {
    expect(stepToReview({ next })).toBe(step);
  });
});

describe('a return', () => {
  const steps = [...DEFAULT_STEPS, 'consultant'];

  test.each(['peerReview', 'checkBackTranslation', 'communityCheck', 'consultantCheck'])(
    'at %s goes to recording, and a new submission repeats the checks',
    (next) => {
      const { translator, reviewer, passage, advance } = teamAt(next, steps);
      expect(reviewer.decide('returned')).toEqual(ACCEPTED);
      expect(passage()).toMatchObject({ status: 'recording', next: 'record', returned: true });
      translator.submit();
      expect(passage()).toMatchObject({ status: 'submitted', returned: false });
      advance();
      expect(passage()).toMatchObject({ next: 'recordBackTranslation', keptBackTakeId: null });
    },
  );

  test('of the back translation alone keeps the status and the peer review', () => {
    const { secondTranslator, reviewer, passage } = teamAt('checkBackTranslation');
    reviewer.decide('redoBackTranslation');
    expect(passage()).toMatchObject({ status: 'backTranslation', next: 'recordBackTranslation', returned: true });
    secondTranslator.submitBack();
    expect(passage()).toMatchObject({ next: 'checkBackTranslation', returned: false });
    reviewer.decide('approved');
    expect(passage().status).toBe('communityCheck');
  });
});

test.each([
  ['secondTranslator', true],
  ['translator', false],
])('a back translation by the %s has independence %s', (name, independent) => {
  const { people, standing } = teamAt('recordBackTranslation');
  people[name].submitBack();
  expect(isIndependent(standing().back, standing().draft)).toBe(independent);
});
