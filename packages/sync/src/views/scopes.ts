import {
  audiencesOf,
  standingOf,
  TEAM_SCOPE,
  type Check,
  type Contact,
  type Entry,
  type HeldOp,
  type Invite,
  type Language,
  type Member,
  type Passage,
  type PassageText,
  type Project,
  type Response,
  type Scope,
  type Standing,
  type Submission,
  type Take,
} from '@obt/rules';
import { anyOf, loadScopes, withGlosses } from '@obt/store';
import { sql } from 'kysely';
import type { Seat } from '../device';
import type { PhoneDb } from '../local/tables';

/** People share a phone's rows, so every view passes through what its own member may see. */
export async function memberAt(db: PhoneDb, { orgId, memberId }: Seat): Promise<Member | undefined> {
  const key = { org_id: orgId, scope: TEAM_SCOPE, kind: 'member', id: memberId } as const;
  const found = await db
    .selectFrom('records')
    .select('data')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return found?.data ? (JSON.parse(found.data) as Member) : undefined;
}

export async function membersAt(db: PhoneDb, { orgId }: Seat): Promise<Member[]> {
  const key = { org_id: orgId, scope: TEAM_SCOPE, kind: 'member' } as const;
  const found = await db
    .selectFrom('records')
    .select('data')
    .where((eb) => eb.and(key))
    .execute();
  return found.flatMap(({ data }) => (data ? (JSON.parse(data) as Member) : []));
}

export async function audiencesAt(db: PhoneDb, seat: Seat): Promise<string[]> {
  const member = await memberAt(db, seat);
  return member ? audiencesOf(member) : [];
}

export interface Team {
  members: Member[];
  contacts: Contact[];
  /** `ready` once the server knows it, and so the link works. */
  invites: (Invite & { ready: boolean })[];
  languages: Language[];
  projects: Project[];
}

export async function readTeam(db: PhoneDb, seat: Seat): Promise<Team> {
  const team = (await loadScopes(db, seat.orgId, [TEAM_SCOPE], await audiencesAt(db, seat)))(TEAM_SCOPE);
  const unconfirmed = await db
    .selectFrom('shadows')
    .select('id')
    .where((eb) => eb.and({ org_id: seat.orgId, scope: TEAM_SCOPE, kind: 'invite', version: 0 }))
    .execute();
  const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);
  return {
    members: team.all('member').sort((a, b) => a.displayName.localeCompare(b.displayName)),
    contacts: team.all('contact'),
    invites: team
      .all('invite')
      .map((invite) => ({ ...invite, ready: !unconfirmed.some(({ id }) => id === invite.id) })),
    languages: team.all('language').sort(byName),
    projects: team.all('project').sort(byName),
  };
}

/** One passage with all that belongs to it, each list in the order that things happened. */
export interface PassageView {
  passage: Passage;
  project: Project;
  /** Null for the moment in a first sync when it has not arrived. */
  text: PassageText | null;
  standing: Standing;
  takes: Take[];
  submissions: Submission[];
  checks: Check[];
  responses: Response[];
  /** For the rules that take one, such as `canWithdraw`. */
  scope: Scope;
}

const inOrder = (a: Entry, b: Entry) => a.position - b.position;

/** The audio of each of these topics of study that has any. */
export async function readStudyAudio(db: PhoneDb, seat: Seat, scopeIds: string[]): Promise<Record<string, Take[]>> {
  const scopeNamed = await loadScopes(db, seat.orgId, scopeIds, await audiencesAt(db, seat));
  const audioOf = (scopeId: string) =>
    scopeNamed(scopeId)
      .all('take')
      .filter(({ deletedAt }) => deletedAt === null)
      .sort(inOrder);
  return Object.fromEntries(
    scopeIds.map((scopeId) => [scopeId, audioOf(scopeId)] as const).filter(([, takes]) => takes.length > 0),
  );
}

export async function readPassage(db: PhoneDb, seat: Seat, passageId: string): Promise<PassageView | null> {
  const scopeNamed = await loadScopes(db, seat.orgId, [TEAM_SCOPE, passageId], await audiencesAt(db, seat));
  const scope = scopeNamed(passageId);
  const passage = scope.get('passage', passageId);
  const project = scopeNamed(TEAM_SCOPE).get('project', passage?.projectId);
  if (!passage || !project) return null;
  const [text = null] = await withGlosses(db, seat.orgId, scope.all('text'));
  return {
    passage,
    project,
    text,
    standing: standingOf(project.steps, passage, scope),
    takes: scope.all('take').sort(inOrder),
    submissions: scope.all('submission').sort(inOrder),
    checks: scope.all('check').sort(inOrder),
    responses: scope.all('response').sort((a, b) => inOrder(a, b) || a.index - b.index),
    scope,
  };
}

/** Work that waits for an admin, in the order in which each phone did it. */
export async function readHeldOps(db: PhoneDb, seat: Seat): Promise<HeldOp[]> {
  const held = await db
    .selectFrom('records')
    .select('data')
    .where('org_id', '=', seat.orgId)
    .where('kind', '=', sql.lit('heldOp'))
    .where('audience', 'in', anyOf(await audiencesAt(db, seat)))
    .execute();
  return held
    .flatMap(({ data }) => (data ? [JSON.parse(data) as HeldOp] : []))
    .sort((a, b) => a.op.deviceId.localeCompare(b.op.deviceId) || a.op.seq - b.op.seq);
}
