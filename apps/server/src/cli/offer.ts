import { can, LINK_TOKEN_LENGTH, type Role } from '@obt/rules';
import type { Db } from '../db/tables';
import { hasOrganization } from '../invites/links';
import { hashOf, randomId } from '../secrets';
import { runAs } from '../sync/run-as';
import { listTeams, theOne } from './teams';

/** What the laptop's QR code opens. Without a token it is only the server's address. */
export interface Offer {
  token?: string;
  caption: string;
}

export interface InviteOptions {
  invite?: Role;
  org?: string;
}

const INVITE = { validDays: 1, maxUses: 30 };

/** In the name of the first admin, who can revoke it in Members. */
async function createInvite(db: Db, role: Role, org: string | undefined): Promise<string> {
  const { id: orgId, team } = theOne(await listTeams(db), org, 'organization');
  const admin = team.all('member').find((member) => can(member, 'manage'));
  const token = randomId(LINK_TOKEN_LENGTH);
  const args = { inviteId: randomId(), tokenHash: hashOf(token), role, ...INVITE };
  await runAs(db, orgId, admin?.id ?? '', [{ command: 'createInvite', args }], () => {});
  return token;
}

/** The link that creates the first organization until it is spent, then the invite or the bare address. */
export function offerer(db: Db, first: string | undefined, { invite, org }: InviteOptions): () => Promise<Offer> {
  let token: string | undefined;
  return async () => {
    if (first && !(await hasOrganization(db))) return { token: first, caption: 'Or scan this in the phone app.' };
    if (!invite) {
      return {
        caption:
          'Phones that have joined scan this, in Sync details, to find this server. For new ones, add --invite ROLE.',
      };
    }
    token ??= await createInvite(db, invite, org);
    return { token, caption: `Scan this in the phone app to join as ${invite}, or to find this server again.` };
  };
}
