import { acceptLinkBody, acceptLinkReply, fields, linkReply, signInLinkReply } from '@obt/rules';
import { z } from 'zod';
import { authenticate, callerOf, requireMember, signedIn } from '../auth/sessions';
import type { App, Context } from '../context';
import { loadTeam } from '../db/counter';
import { Refusal } from '../errors';
import { acceptLink } from './accept';
import { createSignInLink, openLink } from './links';

export function inviteRoutes(app: App, context: Context): void {
  const { db, clock } = context;
  const params = z.object({ token: z.string() });

  // Parsing keeps only the fields that a stranger may see.
  app.get('/invites/:token', { schema: { params, response: { 200: linkReply } } }, async (request) =>
    linkReply.parse(await openLink(db, clock(), request.params.token)),
  );

  app.post(
    '/invites/:token/accept',
    { schema: { params, body: acceptLinkBody, response: { 200: acceptLinkReply } } },
    async (request) => {
      const caller = request.headers.authorization ? await authenticate(context, request) : undefined;
      return acceptLink(context, request.params.token, request.body, caller);
    },
  );

  app.post(
    '/orgs/:orgId/members/:memberId/sign-in-link',
    {
      ...signedIn(context),
      schema: { params: z.object({ orgId: fields.id, memberId: fields.id }), response: { 200: signInLinkReply } },
    },
    async (request) => {
      const { orgId, memberId } = request.params;
      const admin = await requireMember(db, callerOf(request), orgId, 'manage');
      if (!(await loadTeam(db, orgId)).get('member', memberId)?.active) throw new Refusal('notFound');
      return createSignInLink(db, clock(), orgId, memberId, admin.id);
    },
  );
}
