import {
  devicesReply,
  fields,
  interfaceLanguageOf,
  refreshBody,
  refreshReply,
  rejoinBody,
  requestCodeBody,
  sessionReply,
  signOutBody,
  verifyCodeBody,
} from '@obt/rules';
import { z } from 'zod';
import type { App, Context } from '../context';
import { changeAccounts } from '../db/counter';
import { sendCode, spendCode } from './codes';
import { rejoin } from './pass';
import { sessionsIn } from './seats';
import {
  callerOf,
  endSessions,
  issueSession,
  refreshAccess,
  requireMember,
  SESSION_LAPSE_MS,
  signedIn,
} from './sessions';
import { shareSeats, userFor } from './users';

const REJOIN_BODY_BYTES = 60_000;

export function authRoutes(app: App, context: Context): void {
  const { db, clock } = context;
  const guard = signedIn(context);

  async function signIn({ email, code, deviceId }: z.output<typeof verifyCodeBody>, bringSeatsOf?: string) {
    await spendCode(context, email, code);
    return changeAccounts(db, async (trx) => {
      const userId = await userFor(trx, email);
      if (bringSeatsOf) await shareSeats(trx, bringSeatsOf, userId);
      return (await issueSession(context, trx, userId, deviceId)).reply;
    });
  }

  app.post('/auth/request-code', { schema: { body: requestCodeBody } }, async ({ body, ip }) => {
    await sendCode(context, body.email, ip, interfaceLanguageOf(body.language) ?? 'en');
    return {};
  });

  app.post('/auth/verify-code', { schema: { body: verifyCodeBody, response: { 200: sessionReply } } }, ({ body }) =>
    signIn(body),
  );

  app.post(
    '/auth/add-email',
    { ...guard, schema: { body: verifyCodeBody, response: { 200: sessionReply } } },
    (request) => signIn(request.body, callerOf(request).userId),
  );

  app.post('/auth/refresh', { schema: { body: refreshBody, response: { 200: refreshReply } } }, async ({ body }) => ({
    accessToken: await refreshAccess(context, body.refreshToken),
  }));

  app.post(
    '/auth/rejoin',
    { bodyLimit: REJOIN_BODY_BYTES, schema: { body: rejoinBody, response: { 200: refreshReply } } },
    async ({ body }) => {
      await rejoin(context, body.refreshToken, body.pass);
      return { accessToken: await refreshAccess(context, body.refreshToken) };
    },
  );

  app.post('/auth/sign-out', { schema: { body: signOutBody } }, async ({ body }) => {
    await changeAccounts(db, async (trx) => {
      const session = trx.selectFrom('sessions').select('id').where('token_hash', '=', body.tokenHash);
      await endSessions(trx, await session.execute());
    });
    return {};
  });

  const params = z.object({ orgId: fields.id });
  app.get(
    '/orgs/:orgId/devices',
    { ...guard, schema: { params, response: { 200: devicesReply } } },
    async (request) => {
      const { orgId } = request.params;
      await requireMember(db, callerOf(request), orgId, 'coordinate');
      const devices = await sessionsIn(db, orgId)
        .select([
          'id',
          'member_id as memberId',
          'device_id as deviceId',
          'created_at as signedInAt',
          'synced_at as syncedAt',
        ])
        .where('seen_at', '>=', clock() - SESSION_LAPSE_MS)
        .orderBy('created_at', 'desc')
        .execute();
      return { devices };
    },
  );
}
