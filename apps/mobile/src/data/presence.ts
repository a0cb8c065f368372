import { can, type Permission } from '@obt/rules';
import { readPresence, type Membership, type Person } from '@obt/sync';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { usePhone } from './services';

/** The people on this phone, and who is using it. Undefined while it loads. */
export function usePresence() {
  const { db } = usePhone();
  return useQuery({ queryKey: ['people'], queryFn: () => readPresence(db) }).data;
}

export const MembershipContext = createContext<(Membership & { person: Person }) | null>(null);

/** Who is at work, and where. It is also their `Seat`. Only for screens inside an organization. */
export function useMe() {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('This screen must be rendered inside an organization');
  return membership;
}

export function useCan(permission: Permission): boolean {
  return can(useMe().member, permission);
}
