import type { Member, NextStep, Passage, Role } from './model';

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

export const ASSIGNMENTS = {
  draft: { field: 'assigneeId', needs: 'record', steps: ['record'] },
  backTranslation: { field: 'backTranslatorId', needs: 'record', steps: ['recordBackTranslation'] },
  review: {
    field: 'reviewerId',
    needs: 'review',
    steps: ['peerReview', 'checkBackTranslation', 'communityCheck', 'consultantCheck'],
  },
} as const satisfies Record<string, { field: keyof Passage; needs: Permission; steps: NextStep[] }>;

export type Assignment = keyof typeof ASSIGNMENTS;

/** Who is assigned the passage's next step, if anyone. */
export function assigneeOf(passage: Passage): string | null {
  const assignment = Object.values(ASSIGNMENTS).find(({ steps }) => steps.some((step) => step === passage.next));
  return assignment ? passage[assignment.field] : null;
}
