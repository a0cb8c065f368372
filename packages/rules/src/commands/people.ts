import { z } from 'zod';
import { accept, command, conflict, create, refuse, teamCommand, wait, type Outcome } from '../command';
import { id, name, sha256 } from '../fields';
import { ROLES, type Member } from '../model';
import { can } from '../permissions';
import { row, tombstone, type Scope } from '../scope';
import { recordingOf } from './takes';

const DAY_MS = 86_400_000;

export function isLastAdmin(team: Scope, member: Member): boolean {
  return can(member, 'manage') && !team.all('member').some((other) => other.id !== member.id && can(other, 'manage'));
}

function changeMember(team: Scope, memberId: string, fields: Partial<Member>): Outcome {
  const member = team.get('member', memberId);
  if (!member) return wait();
  if (!member.active) return fields.active === false ? accept() : conflict('memberRemoved');
  const changed = { ...member, ...fields };
  if (isLastAdmin(team, member) && !can(changed, 'manage')) return conflict('lastAdmin');
  const everHeld = [...member.formerRoles, ...member.roles];
  const formerRoles = ROLES.filter((role) => everHeld.includes(role) && !changed.roles.includes(role));
  return accept(row('member', { ...changed, formerRoles }));
}

export const setRoles = teamCommand({
  args: z.object({ memberId: id, roles: z.array(z.enum(ROLES)).min(1).max(ROLES.length) }),
  needs: 'manage',
  run: ({ team }, { memberId, roles }) =>
    changeMember(team, memberId, { roles: ROLES.filter((role) => roles.includes(role)) }),
});

export const renameMember = teamCommand({
  args: z.object({ memberId: id, displayName: name }),
  needs: 'manage',
  run: ({ team }, { memberId, displayName }) => changeMember(team, memberId, { displayName }),
});

export const removeMember = teamCommand({
  args: z.object({ memberId: id }),
  needs: 'manage',
  run: ({ team }, { memberId }) => changeMember(team, memberId, { active: false, roles: [] }),
});

/** Its life is a length and not a date, so that the server's clock alone decides when it ends. */
export const createInvite = teamCommand({
  args: z.object({
    inviteId: id,
    tokenHash: sha256,
    role: z.enum(ROLES),
    validDays: z.int().min(1).max(365),
    maxUses: z.int().min(1).max(1_000),
  }),
  needs: 'manage',
  run({ actor, now, replayed = false }, { inviteId, validDays, ...fields }) {
    const expiresAt = now + validDays * DAY_MS;
    // A restored server can't know how often the invite was used, so it stays shut.
    return accept(
      create('invite', { id: inviteId, ...fields, expiresAt, uses: 0, revoked: replayed, createdBy: actor.id }),
    );
  },
});

export const revokeInvite = teamCommand({
  args: z.object({ inviteId: id }),
  needs: 'manage',
  run({ team }, { inviteId }) {
    const invite = team.get('invite', inviteId);
    return invite ? accept(row('invite', { ...invite, revoked: true })) : wait();
  },
});

export const revokePhone = teamCommand({
  args: z.object({ sessionId: id }),
  needs: 'manage',
  run: (_, { sessionId }) => accept(row('revocation', { id: sessionId })),
});

/** Lets held work in, under its author's name. `scopeId` is the held op's, unless that is the team's. */
export const restoreHeld = command({
  args: z.object({ scopeId: id.optional(), opId: id }),
  needs: 'manage',
  run({ scope, runAsAuthor }, { opId }) {
    const held = scope.get('heldOp', opId);
    if (!held) return conflict('alreadyDecided');
    const { result, writes } = runAsAuthor(held.op);
    if (result.status === 'waiting') return conflict('needsEarlierWork');
    // Its author's phone has delivered it since.
    if (scope.get('take', recordingOf(held.op)?.takeId)) return accept(tombstone('heldOp', opId));
    return {
      result,
      writes: writes.length > 0 || result.status === 'accepted' ? [...writes, tombstone('heldOp', opId)] : [],
    };
  },
});

/** Takes held work off the admins' list. Audio can only be restored, so that nobody's voice is thrown away unheard. */
export const dismissHeld = command({
  args: restoreHeld.args,
  needs: 'manage',
  run({ scope }, { opId }) {
    const held = scope.get('heldOp', opId);
    if (!held) return conflict('alreadyDecided');
    return recordingOf(held.op) ? refuse('forbidden') : accept(tombstone('heldOp', opId));
  },
});
