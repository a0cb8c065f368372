import { fields, refreshBody, requestCodeBody, verifyCodeBody } from '@obt/rules';
import { z } from 'zod';
import type { App, Context } from '../context';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { sendCode, spendCode } from './codes';
import { callerOf, issueSession, refreshAccess, requireMember, SESSION_LAPSE_MS, signedIn } from './sessions';
import { shareSeats, userFor } from './users';

const sessionsIn = (db: Db, orgId: string) =>
  db.selectFrom('sessions').innerJoin('seats', 'seats.user_id', 'sessions.user_id').where('org_id', '=', orgId);

export function authRoutes(app: App, context: Context): void {
  const { db, clock } = context;
  const guard = signedIn(context);

  async function signIn({ email, code, deviceId }: z.output<typeof verifyCodeBody>, bringSeatsOf?: string) {
    await spendCode(context, email, code);
    return db.transaction().execute(async (trx) => {
      const userId = await userFor(trx, email);
      if (bringSeatsOf) await shareSeats(trx, bringSeatsOf, userId);
      return (await issueSession(context, trx, userId, deviceId)).reply;
    });
  }

  app.post('/auth/request-code', { schema: { body: requestCodeBody } }, async ({ body, ip }) => {
    await sendCode(context, body.email, ip);
    return {};
  });

  app.post('/auth/verify-code', { schema: { body: verifyCodeBody } }, ({ body }) => signIn(body));

  app.post('/auth/add-email', { ...guard, schema: { body: verifyCodeBody } }, (request) =>
    signIn(request.body, callerOf(request).userId),
  );

  app.post('/auth/refresh', { schema: { body: refreshBody } }, async ({ body }) => ({
    accessToken: await refreshAccess(context, body.refreshToken),
  }));

  app.post('/auth/sign-out', guard, async (request) => {
    await db.deleteFrom('sessions').where('id', '=', callerOf(request).sessionId).execute();
    return {};
  });

  const inOrg = z.object({ orgId: fields.id });

  app.get('/orgs/:orgId/devices', { ...guard, schema: { params: inOrg } }, async (request) => {
    const { orgId } = request.params;
    await requireMember(db, callerOf(request), orgId, 'manage');
    const devices = await sessionsIn(db, orgId)
      .select([
        'id',
        'member_id as memberId',
        'device_id as deviceId',
        'created_at as signedInAt',
        'seen_at as lastSeenAt',
      ])
      .where('seen_at', '>=', clock() - SESSION_LAPSE_MS)
      .orderBy('seen_at', 'desc')
      .execute();
    return { devices };
  });

  app.delete(
    '/orgs/:orgId/devices/:id',
    { ...guard, schema: { params: inOrg.extend({ id: fields.id }) } },
    async (request) => {
      const { orgId, id } = request.params;
      await requireMember(db, callerOf(request), orgId, 'manage');
      const revoked = await db
        .deleteFrom('sessions')
        .where('id', 'in', sessionsIn(db, orgId).select('id').where('id', '=', id))
        .returning('id')
        .executeTakeFirst();
      if (!revoked) throw new Refusal('notFound');
      return {};
    },
  );
}
