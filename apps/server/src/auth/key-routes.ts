import { fields, phoneKeyBody, phoneKeyId, row, serverQuery, serverReply, statement, TEAM_SCOPE } from '@obt/rules';
import { z } from 'zod';
import type { App, Context } from '../context';
import { changeScope } from '../db/counter';
import { identityOf } from './identity';
import { callerOf, requireMember, signedIn } from './sessions';

export function keyRoutes(app: App, context: Context): void {
  app.get('/server', { schema: { querystring: serverQuery, response: { 200: serverReply } } }, async ({ query }) => {
    const { serverKey, sign } = identityOf(context.key);
    return { serverKey, proof: sign(statement.server(query.challenge)), url: context.publicUrl?.() };
  });

  const schema = { params: z.object({ orgId: fields.id }), body: phoneKeyBody };
  app.post('/orgs/:orgId/phone-key', { ...signedIn(context), schema }, async (request) => {
    const { orgId } = request.params;
    const caller = callerOf(request);
    await context.db.transaction().execute((trx) =>
      changeScope(trx, orgId, TEAM_SCOPE, async (team) => {
        // Under the lock, so that a phone which is revoked at this moment gets no key.
        const session = trx.selectFrom('sessions').select('device_id').where('id', '=', caller.sessionId);
        const deviceId = (await session.executeTakeFirst())?.device_id;
        const memberId = (await requireMember(trx, caller, orgId, 'reply')).id;
        if (!deviceId) return undefined;
        const key = { id: phoneKeyId({ memberId, deviceId }), memberId, deviceId, ...request.body };
        const seal = identityOf(context.key).sign(statement.phoneKey(orgId, key));
        return team.get('phoneKey', key.id)?.seal === seal ? undefined : [row('phoneKey', { ...key, seal })];
      }),
    );
    return {};
  });
}
