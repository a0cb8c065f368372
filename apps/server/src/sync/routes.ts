import { cursorField, MAX_PUSH_BYTES, pushBody } from '@obt/rules';
import { z } from 'zod';
import { callerOf, signedIn } from '../auth/sessions';
import type { App, Context } from '../context';
import { parseCursor } from './cursor';
import { pull } from './pull';
import { push } from './push';

export function syncRoutes(app: App, context: Context): void {
  const guard = signedIn(context);

  app.get(
    '/sync/pull',
    { ...guard, schema: { querystring: z.object({ since: cursorField }) } },
    async (request, reply) => {
      const page = await pull(context.db, callerOf(request).userId, parseCursor(request.query.since));
      return reply.type('application/json').send(`{${page}}`);
    },
  );

  app.post(
    '/sync/push',
    { ...guard, bodyLimit: MAX_PUSH_BYTES, schema: { body: pushBody } },
    async (request, reply) => {
      const { userId } = callerOf(request);
      const since = parseCursor(request.body.since);
      const results = await push(context, userId, since, request.body.ops);
      const page = await pull(context.db, userId, since);
      return reply.type('application/json').send(`{"results":${JSON.stringify(results)},${page}}`);
    },
  );
}
