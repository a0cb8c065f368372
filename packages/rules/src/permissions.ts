import type { Member, NextStep, Role } from './model';

/** The one table that both hides a button and refuses a request. */
export const PERMISSIONS = {
  reply: ['translator', 'reviewer', 'coordinator', 'admin'],
  hearDrafts: ['translator', 'coordinator', 'admin'],
  record: ['translator'],
  review: ['reviewer'],
  coordinate: ['coordinator', 'admin'],
  manage: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;

export function rolesAllow(roles: readonly Role[], permission: Permission): boolean {
  return PERMISSIONS[permission].some((role) => roles.includes(role));
}

export function can(member: Member, permission: Permission): boolean {
  return member.active && rolesAllow(member.roles, permission);
}

const STEP_OWNERS: Record<NextStep, Permission[]> = {
  record: ['record'],
  peerReview: ['review'],
  recordBackTranslation: ['record'],
  checkBackTranslation: ['review'],
  communityCheck: ['review', 'coordinate'],
  consultantCheck: ['review', 'coordinate'],
  finalApproval: ['coordinate'],
  done: [],
};

/** The next steps that belong to this member's roles. */
export function stepsOwnedBy(member: Member): NextStep[] {
  return (Object.keys(STEP_OWNERS) as NextStep[]).filter((next) =>
    STEP_OWNERS[next].some((permission) => can(member, permission)),
  );
}
