import { MAX_PUSH_BYTES, pullQuery, pullReply, pushBody, pushReply } from '@obt/rules';
import { callerOf, noteSynced, resume, sessionIdOf, signedIn } from '../auth/sessions';
import type { App, Context } from '../context';
import { parseStandpoint } from './cursor';
import { idleAnswerer } from './idle';
import { pagePacer } from './pacing';
import { pull } from './pull';
import { push } from './push';

export function syncRoutes(app: App, context: Context): void {
  const guard = signedIn(context);
  const answerIfIdle = idleAnswerer(context);
  const paced = pagePacer();

  app.get(
    '/sync/pull',
    { config: guard.config, schema: { querystring: pullQuery, response: { 200: pullReply } } },
    async (request) => {
      const id = await sessionIdOf(context, request);
      const standpoint = parseStandpoint(request.query);
      const idle = await answerIfIdle(id, request.query.since ?? '', standpoint);
      if (idle) return idle;
      const caller = await resume(context, { id });
      const page = await paced(standpoint, () => pull(context.db, caller.userId, standpoint, request.query.size));
      // A phone pulls only once it has nothing more to push.
      if (page.left === 0 && !page.restored) await noteSynced(context, caller);
      return page;
    },
  );

  app.post(
    '/sync/push',
    { ...guard, bodyLimit: MAX_PUSH_BYTES, schema: { body: pushBody, response: { 200: pushReply } } },
    async (request) => {
      const { userId } = callerOf(request);
      const standpoint = parseStandpoint(request.body);
      const { results, earlier, wrote } = await push(context, userId, standpoint, request.body.ops);
      const after = { ...standpoint, saw: [...standpoint.saw, ...wrote] };
      const page = await paced(after, () => pull(context.db, userId, after, request.body.size, earlier));
      return { results, ...page };
    },
  );
}
