import { expect, test } from 'vitest';
import { canSee, row } from './index';
import { team, teamAt } from './team.fixture';

const ROLES = ['translator', 'reviewer', 'coordinator', 'admin'];
const whoSees = ({ people }, seen) => ROLES.filter((role) => canSee(people[role].member(), seen));
const whoHears = (made, takeId) => whoSees(made, row('take', made.scope.get('take', takeId)));

test('a reviewer hears a take only once it is submitted, and still after a return', () => {
  const made = team();
  const takeId = made.secondTranslator.record();
  made.secondTranslator.act('keepTake', { takeId });
  expect(whoHears(made, takeId)).toEqual(['translator', 'coordinator', 'admin']);
  made.secondTranslator.submit(takeId);
  made.reviewer.decide('returned');
  expect(whoHears(made, takeId)).toEqual(ROLES);
});

test("a voice note is its author's alone until it is sent", () => {
  const made = teamAt('peerReview');
  const takeId = made.reviewer.recordNote();
  expect(whoHears(made, takeId)).toEqual(['reviewer']);
  made.reviewer.decide('returned', { notes: [{ id: 'response-1', takeId }] });
  expect(whoHears(made, takeId)).toEqual(ROLES);
});

test.each(['contact', 'invite', 'heldOp'])('only admins see a %s, or that one was deleted', (table) => {
  expect(whoSees(team(), { table, id: 'any-test-id', data: {} })).toEqual(['admin']);
  expect(whoSees(team(), { table, id: 'any-test-id', data: null })).toEqual(['admin']);
});

test.each(['organization', 'member', 'language', 'project', 'passage', 'text', 'submission', 'check', 'response'])(
  'every member sees a %s',
  (table) => expect(whoSees(team(), { table, id: 'any-test-id', data: {} })).toEqual(ROLES),
);

test('a removed member sees nothing, not even their own note', () => {
  const made = team();
  const takeId = made.reviewer.recordNote();
  made.admin.run('removeMember', { memberId: made.reviewer.id });
  expect(whoHears(made, takeId)).toEqual([]);
  expect(whoSees(made, row('passage', made.passage()))).toEqual(['translator', 'coordinator', 'admin']);
});
