import { MAX_PUSH_BYTES, pullQuery, pushBody } from '@obt/rules';
import { callerOf, noteSynced, signedIn } from '../auth/sessions';
import type { App, Context } from '../context';
import { parseStandpoint } from './cursor';
import { pull } from './pull';
import { push } from './push';

export function syncRoutes(app: App, context: Context): void {
  const guard = signedIn(context);

  app.get('/sync/pull', { ...guard, schema: { querystring: pullQuery } }, async (request, reply) => {
    const caller = callerOf(request);
    const page = await pull(context.db, caller.userId, parseStandpoint(request.query), request.query.size);
    // A phone pulls only once it has nothing more to push.
    if (page.isLast) await noteSynced(context, caller);
    return reply.type('application/json').send(`{${page.json}}`);
  });

  app.post(
    '/sync/push',
    { ...guard, bodyLimit: MAX_PUSH_BYTES, schema: { body: pushBody } },
    async (request, reply) => {
      const { userId } = callerOf(request);
      const standpoint = parseStandpoint(request.body);
      const results = await push(context, userId, standpoint, request.body.ops);
      const page = await pull(context.db, userId, standpoint, request.body.size);
      return reply.type('application/json').send(`{"results":${JSON.stringify(results)},${page.json}}`);
    },
  );
}
