import { TEAM_SCOPE, type Member, type Organization } from '@obt/rules';
import { loadScopes } from '@obt/store';
import type { Seat } from '../device';
import { readPreference, THIS_PHONE } from '../local/preferences';
import type { PhoneDb } from '../local/tables';

export const CURRENT_KEY = 'current';

export interface Current {
  userId: string;
  orgId?: string;
}

export interface Membership extends Seat {
  organization: Organization;
  member: Member;
}

export interface Person {
  userId: string;
  serverUrl: string;
  email: string | null;
  /** They work on, but must sign in again before anything can sync. */
  expired: boolean;
  /** Until the first sync ends, having no memberships says nothing. */
  hasSynced: boolean;
  hasPin: boolean;
  memberships: Membership[];
}

export async function listPeople(db: PhoneDb): Promise<Person[]> {
  const people = await db.selectFrom('people').selectAll().execute();
  const memberships: Membership[] = [];
  for (const seat of await db.selectFrom('seats').selectAll().where('removed', '=', 0).execute()) {
    const team = (await loadScopes(db, seat.org_id, [TEAM_SCOPE], ['#all']))(TEAM_SCOPE);
    const [organization] = team.all('organization');
    const member = team.get('member', seat.member_id);
    if (!organization || !member?.active) continue;
    memberships.push({ userId: seat.user_id, orgId: seat.org_id, memberId: member.id, organization, member });
  }
  return people.map((person) => ({
    userId: person.user_id,
    serverUrl: person.server_url,
    email: person.email,
    expired: person.expired === 1,
    hasSynced: person.synced_at !== null,
    hasPin: person.pin_hash !== null,
    memberships: memberships.filter(({ userId }) => userId === person.user_id),
  }));
}

export interface Presence {
  people: Person[];
  /** Who is using the phone, and in which organization. */
  person: Person | null;
  membership: Membership | null;
}

export async function readPresence(db: PhoneDb): Promise<Presence> {
  const current = await readPreference<Current>(db, THIS_PHONE, CURRENT_KEY);
  const people = await listPeople(db);
  const person = people.find(({ userId }) => userId === current?.userId) ?? null;
  const membership = person?.memberships.find(({ orgId }) => orgId === current?.orgId) ?? null;
  return { people, person, membership };
}

/** The seats whose people can sync. */
export function listLiveSeats(db: PhoneDb, { expiredToo = false } = {}): Promise<(Seat & { removed: number })[]> {
  return db
    .selectFrom('seats')
    .innerJoin('people', 'people.user_id', 'seats.user_id')
    .select(['seats.user_id as userId', 'org_id as orgId', 'member_id as memberId', 'removed'])
    .$if(!expiredToo, (query) => query.where('expired', '=', 0))
    .execute();
}
