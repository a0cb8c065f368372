import { applyOp, row, TEAM_SCOPE, type Member, type Organization } from '@obt/rules';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';
import { changeAccounts, changeScope, loadTeam } from '../db/counter';
import type { Db, ServerTables } from '../db/tables';
import { Refusal } from '../errors';
import { hashOf } from '../secrets';
import { readOpsAbout } from '../sync/op-log';
import { seatsOf } from './seats';

/** Joining and signing in are no ops, so a phone keeps a pass with which a restored server can learn them again. */

interface Claims {
  session: ServerTables['sessions'];
  email: string | null;
  seats: { organization: Organization; member: Member }[];
}

const AUDIENCE = 'rejoin';

export async function signPass({ key }: Context, trx: Db, sessionId: string): Promise<string> {
  const session = await trx.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirstOrThrow();
  const user = trx.selectFrom('users').select('email').where('id', '=', session.user_id);
  const claims: Claims = { session, ...(await user.executeTakeFirstOrThrow()), seats: [] };
  for (const { orgId, member } of await seatsOf(trx, session.user_id)) {
    const organization = (await loadTeam(trx, orgId)).get('organization', orgId);
    if (organization) claims.seats.push({ organization, member });
  }
  return new SignJWT({ ...claims }).setProtectedHeader({ alg: 'HS256' }).setAudience(AUDIENCE).sign(key);
}

/**
 * A pass tells what a member was when they signed in. An admin's later changes wait for the member to be known again,
 * and then for that admin's next sync, which may be a month away. They must hold from the first moment.
 */
async function asChangedSince(trx: Db, orgId: string, member: Member, now: number): Promise<Member> {
  const team = await loadTeam(trx, orgId);
  team.write([row('member', member)]);
  for (const op of await readOpsAbout(trx, orgId, member.id)) applyOp(op, { team, scope: team, now });
  return team.get('member', member.id) ?? member;
}

/** Adds what the pass tells of and the database lacks. It changes nothing that is there, so it undoes no removal. */
export async function rejoin({ db, key, clock }: Context, refreshToken: string, pass: string): Promise<void> {
  const verified = await jwtVerify<Claims>(pass, key, { algorithms: ['HS256'], audience: AUDIENCE }).catch(() => null);
  if (verified?.payload.session.token_hash !== hashOf(refreshToken)) throw new Refusal('unauthorized');
  const { session, email, seats } = verified.payload;

  await changeAccounts(db, async (trx) => {
    const ended = await trx.selectFrom('ended_sessions').select('id').where('id', '=', session.id).execute();
    if (ended.length > 0) throw new Refusal('unauthorized');
    // The address may have signed in anew since the restore, as another user.
    const users = [email, null].map((address) => ({ id: session.user_id, email: address }));
    await trx
      .insertInto('users')
      .values(users)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto('sessions')
      .values({ ...session, seen_at: clock() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    for (const { organization, member } of seats) {
      await changeScope(trx, organization.id, TEAM_SCOPE, async (team) => {
        if (team.get('revocation', session.id)) throw new Refusal('unauthorized');
        const seated = await trx
          .insertInto('seats')
          .values({ user_id: session.user_id, org_id: organization.id, member_id: member.id })
          .onConflict((conflict) => conflict.doNothing())
          .returning('org_id')
          .executeTakeFirst();
        if (!seated) return undefined;
        const current = team.get('member', member.id) ?? (await asChangedSince(trx, organization.id, member, clock()));
        const told = [row('organization', organization), row('member', current)];
        if (email) told.push(row('contact', { id: member.id, email }));
        return told.filter(({ table, id }) => !team.get(table, id));
      });
    }
  });
}
