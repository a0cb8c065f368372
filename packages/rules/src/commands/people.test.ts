import { describe, expect, test } from 'vitest';
import { isUsable, withRole } from '../index';
import { ACCEPTED, conflict, HELD, refused, team, teamAt } from '../team.fixture';

describe('the last admin', () => {
  test("can't be removed or demoted", () => {
    const { admin } = team();
    expect(admin.run('removeMember', { memberId: admin.id })).toEqual(conflict('lastAdmin'));
    expect(admin.run('setRoles', { memberId: admin.id, roles: ['coordinator'] })).toEqual(conflict('lastAdmin'));
    expect(admin.run('setRoles', { memberId: admin.id, roles: ['admin', 'translator'] })).toEqual(ACCEPTED);
  });

  test('remains when two admins remove each other', () => {
    const { admin, coordinator, records, last } = team();
    admin.run('setRoles', { memberId: coordinator.id, roles: ['admin'] });
    expect(coordinator.run('removeMember', { memberId: admin.id })).toEqual(ACCEPTED);
    expect(admin.run('removeMember', { memberId: coordinator.id })).toEqual(HELD);
    expect(coordinator.run('restoreHeld', { opId: last().op.id })).toEqual(conflict('lastAdmin'));
    expect(records.get('member', coordinator.id).active).toBe(true);
  });
});

test('a removed member comes back only by an invite, with its role alone', () => {
  const { admin, doubler } = team();
  admin.run('removeMember', { memberId: doubler.id });
  expect(admin.run('removeMember', { memberId: doubler.id })).toEqual(ACCEPTED);
  expect(admin.run('setRoles', { memberId: doubler.id, roles: ['admin'] })).toEqual(conflict('memberRemoved'));
  const returned = withRole(doubler.member(), 'reviewer');
  expect(returned).toMatchObject({ active: true, roles: ['reviewer'], formerRoles: ['translator'] });
});

describe('held work', () => {
  test.each([
    ['removeMember', {}],
    ['setRoles', { roles: ['reviewer'] }],
  ])('after %s changes nothing until an admin lets it in under its author', (command, args) => {
    const { admin, translator, scope, passage, last } = team();
    admin.run(command, { memberId: translator.id, ...args });
    const takeId = translator.record();
    const { op, result, rows } = last();
    expect(result).toEqual(HELD);
    expect(rows).toMatchObject([{ table: 'heldOp', data: { op } }]);

    expect(admin.act('restoreHeld', { opId: op.id })).toEqual(ACCEPTED);
    expect(scope.get('take', takeId).authorId).toBe(translator.id);
    expect(passage()).toMatchObject({ status: 'recording', recordedBy: [translator.id] });
    expect(admin.act('restoreHeld', { opId: op.id })).toEqual(conflict('alreadyDecided'));
  });

  test('is only for a right that its author once had', () => {
    const { admin, translator } = teamAt('peerReview');
    admin.run('removeMember', { memberId: translator.id });
    expect(translator.decide('approved')).toEqual(refused('forbidden'));
  });

  test('stays held until the work before it is let in', () => {
    const { admin, translator, scope, passage } = team();
    admin.run('removeMember', { memberId: translator.id });
    translator.submit();
    const held = scope.all('heldOp');
    expect(admin.act('restoreHeld', { opId: held.at(-1).id })).toEqual(conflict('needsEarlierWork'));
    for (const { id } of held) admin.act('restoreHeld', { opId: id });
    expect(passage().status).toBe('submitted');
    expect(scope.all('heldOp')).toEqual([]);
  });

  test('lands as late when the passage has moved on', () => {
    const { admin, reviewer, secondReviewer, scope, passage } = teamAt('peerReview');
    admin.run('removeMember', { memberId: secondReviewer.id });
    secondReviewer.decide('returned');
    reviewer.decide('approved');
    expect(admin.act('restoreHeld', { opId: scope.all('heldOp')[0].id })).toEqual(conflict('lateDecision'));
    expect(passage()).toMatchObject({ status: 'backTranslation', flags: ['lateReturn'] });
    expect(scope.all('heldOp')).toEqual([]);
  });

  test('is still barred from self-review', () => {
    const { admin, doubler, last } = team();
    doubler.submit();
    admin.run('removeMember', { memberId: doubler.id });
    doubler.decide('approved');
    expect(admin.act('restoreHeld', { opId: last().op.id })).toEqual(refused('selfReview'));
  });

  test('that restores itself is refused', () => {
    const { admin, coordinator } = team();
    admin.run('setRoles', { memberId: coordinator.id, roles: ['admin'] });
    admin.run('removeMember', { memberId: coordinator.id });
    expect(coordinator.run('restoreHeld', { opId: 'circular-op' }, { id: 'circular-op' })).toEqual(HELD);
    expect(admin.run('restoreHeld', { opId: 'circular-op' })).toEqual(refused('badArguments'));
  });
});

describe('an invite', () => {
  const inviteId = 'invite-1';
  function invited() {
    const made = team();
    made.admin.run('createInvite', { inviteId, tokenHash: 'b'.repeat(64), role: 'reviewer', validDays: 1, maxUses: 2 });
    const madeAt = made.last().now;
    const usable = (fields, ageMs = 0) =>
      isUsable({ ...made.records.get('invite', inviteId), ...fields }, made.records, madeAt + ageMs);
    return { ...made, usable };
  }

  test("ends by the runner's clock, or at its last use", () => {
    const { usable } = invited();
    expect([usable({}, 86_399_999), usable({}, 86_400_000)]).toEqual([true, false]);
    expect([usable({ uses: 1 }), usable({ uses: 2 })]).toEqual([true, false]);
  });

  test('ends when it is revoked', () => {
    const { admin, usable } = invited();
    admin.run('revokeInvite', { inviteId });
    expect(usable()).toBe(false);
  });

  test("ends with its maker's right to invite", () => {
    const { admin, coordinator, usable } = invited();
    admin.run('setRoles', { memberId: coordinator.id, roles: ['admin'] });
    coordinator.run('setRoles', { memberId: admin.id, roles: ['reviewer'] });
    expect(usable()).toBe(false);
  });
});
