import { phoneKeyBody, phoneKeyId, row, serverQuery, serverReply, statement, TEAM_SCOPE } from '@obt/rules';
import type { App, Context } from '../context';
import { changeScope } from '../db/counter';
import { identityOf } from './identity';
import { seatsOf } from './seats';
import { callerOf, signedIn } from './sessions';

export function keyRoutes(app: App, context: Context): void {
  app.get('/server', { schema: { querystring: serverQuery, response: { 200: serverReply } } }, async ({ query }) => {
    const { serverKey, sign } = identityOf(context.key);
    return { serverKey, proof: sign(statement.server(query.challenge)), url: context.publicUrl?.() };
  });

  // It names no organization, so that a phone can send it before its first page.
  app.post('/phone-key', { ...signedIn(context), schema: { body: phoneKeyBody } }, async (request) => {
    const { userId, sessionId } = callerOf(request);
    await context.db.transaction().execute(async (trx) => {
      for (const { orgId, member } of await seatsOf(trx, userId)) {
        await changeScope(trx, orgId, TEAM_SCOPE, async (team) => {
          // Under the lock, so that a phone which is revoked at this moment gets no key.
          const session = trx.selectFrom('sessions').select('device_id').where('id', '=', sessionId);
          const deviceId = (await session.executeTakeFirst())?.device_id;
          const memberId = member.id;
          if (!deviceId || !team.get('member', memberId)?.active) return undefined;
          const key = { id: phoneKeyId({ memberId, deviceId }), memberId, deviceId, ...request.body };
          const seal = identityOf(context.key).sign(statement.phoneKey(orgId, key));
          return team.get('phoneKey', key.id)?.seal === seal ? undefined : [row('phoneKey', { ...key, seal })];
        });
      }
    });
    return {};
  });
}
