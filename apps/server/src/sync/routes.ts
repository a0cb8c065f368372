import { MAX_PUSH_BYTES, pullQuery, pushBody } from '@obt/rules';
import { callerOf, noteSynced, signedIn } from '../auth/sessions';
import type { App, Context } from '../context';
import { parseStandpoint } from './cursor';
import { pull } from './pull';
import { push } from './push';

export function syncRoutes(app: App, context: Context): void {
  const guard = signedIn(context);

  app.get('/sync/pull', { ...guard, schema: { querystring: pullQuery } }, async (request) => {
    const caller = callerOf(request);
    const page = await pull(context.db, caller.userId, parseStandpoint(request.query), request.query.size);
    // A phone pulls only once it has nothing more to push.
    if (page.left === 0 && !page.restored) await noteSynced(context, caller);
    return page;
  });

  app.post('/sync/push', { ...guard, bodyLimit: MAX_PUSH_BYTES, schema: { body: pushBody } }, async (request) => {
    const { userId } = callerOf(request);
    const standpoint = parseStandpoint(request.body);
    const { results, earlier } = await push(context, userId, standpoint, request.body.ops);
    return { results, ...(await pull(context.db, userId, standpoint, request.body.size, earlier)) };
  });
}
