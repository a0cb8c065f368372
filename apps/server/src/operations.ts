import { setTimeout } from 'node:timers/promises';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../package.json' with { type: 'json' };
import type { App, Context } from './context';
import { Refusal } from './errors';

/** What the person who runs the server needs of it. Call it before any route is added. */

const GRACE_MS = 5_000;

function finishRequestsAtShutdown(app: App): void {
  let underWay = 0;
  const ended = () => void (underWay -= 1);
  app.server.on('request', (_, response) => ((underWay += 1), response.on('close', ended)));
  app.addHook('preClose', async () => {
    for (const began = performance.now(); underWay > 0 && performance.now() - began < GRACE_MS;) await setTimeout(20);
  });
}

export async function addOperations(app: App, { db, log, logsRequests }: Context): Promise<void> {
  finishRequestsAtShutdown(app);
  if (logsRequests) {
    app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
      log('request', { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }),
    );
  }
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'River Stones', version: manifest.version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return {
        url,
        schema: {
          ...schema,
          hide: url === '/*',
          security: route.route.config?.isSignedIn ? [{ accessToken: [] }] : [],
        },
      };
    },
  });
  app.get('/openapi.json', () => app.swagger());
  app.get('/health', { schema: { response: { 200: z.object({ status: z.literal('ok') }) } } }, async () => {
    await db
      .selectFrom('secrets')
      .select('name')
      .execute()
      .catch(() => Promise.reject(new Refusal('busy')));
    return { status: 'ok' } as const;
  });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    isSignedIn?: boolean;
  }
}
