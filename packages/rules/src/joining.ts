import { including, without } from './command';
import type { Invite, Member, Role } from './model';
import { can } from './permissions';
import type { Scope } from './scope';

/** An invite dies with its maker's right to invite, or a removed admin could walk back in. */
export function isUsable(invite: Invite, team: Scope, now: number): boolean {
  const maker = team.get('member', invite.createdBy);
  const unspent = !invite.revoked && invite.uses < invite.maxUses && now < invite.expiresAt;
  return unspent && maker !== undefined && can(maker, 'manage');
}

export function newMember(id: string, displayName: string, role: Role, look = 0): Member {
  return { id, displayName, look, roles: [role], formerRoles: [], active: true };
}

/** Someone who is or was a member accepts an invite. */
export function withRole(member: Member, role: Role): Member {
  return {
    ...member,
    roles: including(member.roles, role),
    formerRoles: without(member.formerRoles, role),
    active: true,
  };
}
