import { newMember, row, TEAM_SCOPE, withRole, type acceptLinkBody, type acceptLinkReply } from '@obt/rules';
import type { z } from 'zod';
import { signPass } from '../auth/pass';
import { seatsOf } from '../auth/seats';
import { issueSession, type Caller } from '../auth/sessions';
import { seat, userFor } from '../auth/users';
import type { Context } from '../context';
import { changeAccounts, changeScope } from '../db/counter';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { hashOf, mac, randomId } from '../secrets';
import { openLink, type OpenLink } from './links';

type Body = z.output<typeof acceptLinkBody>;

export function acceptLink(context: Context, token: string, body: Body, caller: Caller | undefined) {
  return changeAccounts(context.db, async (trx): Promise<z.output<typeof acceptLinkReply>> => {
    const attempt_hash = hashOf(`${token} ${body.attempt} ${caller?.userId}`);
    const earlier = await trx
      .selectFrom('joins')
      .innerJoin('sessions', 'sessions.id', 'session_id')
      .select(['org_id', 'session_id', 'user_id'])
      .where('attempt_hash', '=', attempt_hash)
      .executeTakeFirst();
    async function sessionFor(userId: string, earlierId?: string) {
      if (userId === caller?.userId) {
        const { sessionId } = caller;
        return { sessionId, reply: { session: null, pass: await signPass(context, trx, sessionId) } };
      }
      // The same for each try, since a first try that was held up on the way can arrive after the second.
      const refreshToken = mac(context.key, `refresh ${token} ${body.attempt}`);
      const isTaken =
        !earlierId &&
        (await trx
          .selectFrom('sessions')
          .select('id')
          .where('token_hash', '=', hashOf(refreshToken))
          .executeTakeFirst());
      // A restore has forgotten the try, and the phone that made it is already back in.
      if (isTaken) throw new Refusal('linkInvalid');
      const { sessionId, reply } = await issueSession(context, trx, userId, body.deviceId, {
        sessionId: earlierId,
        refreshToken,
      });
      return { sessionId, reply: { session: reply, pass: reply.pass } };
    }
    if (earlier) return { orgId: earlier.org_id, ...(await sessionFor(earlier.user_id, earlier.session_id)).reply };

    const link = await openLink(trx, context.clock(), token);
    // A sign-in link must not put its member into an account that opens other things, nor the other way round.
    const userId = caller && link.kind !== 'signIn' ? caller.userId : await userFor(trx, null);
    const { orgId, memberId } = await admit(context, trx, token, link, userId, body);
    await seat(trx, userId, orgId, memberId);
    if (link.kind !== 'invite') await trx.deleteFrom('links').where('token_hash', '=', hashOf(token)).execute();

    const { sessionId, reply } = await sessionFor(userId);
    const join = { org_id: orgId, session_id: sessionId };
    await trx
      .insertInto('joins')
      .values({ attempt_hash, ...join })
      .onConflict((conflict) => conflict.column('attempt_hash').doUpdateSet(join))
      .execute();
    return { orgId, ...reply };
  });
}

function required(value: string | null | undefined, field: string): string {
  if (!value) throw new Refusal('badRequest', `${field} is needed.`);
  return value;
}

async function admit({ clock }: Context, trx: Db, token: string, link: OpenLink, userId: string, body: Body) {
  if (link.kind === 'signIn') return { orgId: link.orgId, memberId: link.member.id };

  if (link.kind === 'newOrganization') {
    const organization = {
      id: randomId(),
      name: required(body.orgName ?? link.orgName, 'orgName'),
      createdAt: clock(),
    };
    const admin = newMember(randomId(), required(body.displayName, 'displayName'), 'admin');
    await changeScope(trx, organization.id, TEAM_SCOPE, () => [
      row('organization', organization),
      row('member', admin),
    ]);
    return { orgId: organization.id, memberId: admin.id };
  }

  const { orgId, role } = link;
  const known = (await seatsOf(trx, userId)).find((held) => held.orgId === orgId)?.member;
  const memberId = known?.id ?? randomId();
  if (!known?.active || !known.roles.includes(role)) {
    await changeScope(trx, orgId, TEAM_SCOPE, async (team) => {
      // Read again under the counter's lock, so that two people can't both take the last use.
      const { invite } = (await openLink(trx, clock(), token)) as typeof link;
      const member = known
        ? withRole(known, role)
        : newMember(memberId, required(body.displayName, 'displayName'), role, team.all('member').length);
      return [row('invite', { ...invite, uses: invite.uses + 1 }), row('member', member)];
    });
  }
  return { orgId, memberId };
}
