import { can, isUsable, LINK_TOKEN_LENGTH, type Invite, type Link, type Member } from '@obt/rules';
import { DAY_MS } from '../context';
import { loadTeam } from '../db/counter';
import type { Db, ServerTables } from '../db/tables';
import { Refusal } from '../errors';
import { hashOf, randomId } from '../secrets';

type LinkRow = ServerTables['links'];

async function createLink(db: Db, link: Pick<LinkRow, 'kind' | 'expires_at'> & Partial<LinkRow>): Promise<string> {
  const token = randomId(LINK_TOKEN_LENGTH);
  await db
    .insertInto('links')
    .values({ ...link, token_hash: hashOf(token) })
    .execute();
  return token;
}

export const hasOrganization = async (db: Db) =>
  (await db.selectFrom('orgs').select('id').limit(1).execute()).length > 0;

/** Undefined once there is an organization. */
export async function createFirstStartLink(db: Db): Promise<string | undefined> {
  return (await hasOrganization(db)) ? undefined : createLink(db, { kind: 'firstOrganization', expires_at: null });
}

export function createOrganizationLink(db: Db, now: number, orgName: string): Promise<string> {
  return createLink(db, { kind: 'newOrganization', target: orgName, expires_at: now + 7 * DAY_MS });
}

/** Signs one member in on one more phone. Without `makerId` it is the operator's. */
export async function createSignInLink(db: Db, now: number, orgId: string, memberId: string, makerId?: string) {
  const expiresAt = now + DAY_MS;
  const link = { kind: 'signIn', org_id: orgId, target: memberId, maker_id: makerId, expires_at: expiresAt } as const;
  return { token: await createLink(db, link), expiresAt };
}

export type OpenLink =
  | (Link & { kind: 'newOrganization' })
  | (Link & { kind: 'invite'; orgId: string; invite: Invite })
  | (Link & { kind: 'signIn'; orgId: string; member: Member });

/** What a token offers now. Every kind of dead link gets the same refusal. */
export async function openLink(db: Db, now: number, token: string): Promise<OpenLink> {
  const link = await db.selectFrom('links').selectAll().where('token_hash', '=', hashOf(token)).executeTakeFirst();
  const open = link && now < (link.expires_at ?? Infinity) && (await offerOf(db, now, link));
  if (!open) throw new Refusal('linkInvalid');
  return open;
}

async function offerOf(
  db: Db,
  now: number,
  { kind, org_id: orgId, target, maker_id }: LinkRow,
): Promise<OpenLink | false> {
  if (!orgId) {
    const isOpen = kind === 'newOrganization' || !(await hasOrganization(db));
    return isOpen && { kind: 'newOrganization', orgName: target };
  }
  const team = await loadTeam(db, orgId);
  const orgName = team.get('organization', orgId)?.name ?? '';
  if (kind === 'invite') {
    const invite = team.get('invite', target);
    return !!invite && isUsable(invite, team, now) && { kind, orgName, role: invite.role, orgId, invite };
  }
  const member = team.get('member', target);
  const maker = team.get('member', maker_id);
  if (!member?.active || (maker && !can(maker, 'manage'))) return false;
  return { kind: 'signIn', orgName, displayName: member.displayName, orgId, member };
}
