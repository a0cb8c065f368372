import compress from '@fastify/compress';
import { PROTOCOL } from '@obt/rules';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { keyRoutes } from './auth/key-routes';
import { authRoutes } from './auth/routes';
import { MINUTE_MS, type App, type AppOptions } from './context';
import { answerError, Refusal } from './errors';
import { exportRoutes } from './export/routes';
import { inviteRoutes } from './invites/routes';
import { mediaRoutes } from './media/routes';
import { addOperations } from './operations';
import { followKey, loadKey } from './secrets';
import { syncRoutes } from './sync/routes';
import { webRoutes } from './web/routes';

const SMALL_BODY_BYTES = 10_000;

export async function createApp(options: AppOptions): Promise<App> {
  const context = { ...options, key: await loadKey(options.db), verified: new Map() };
  const app = Fastify({
    bodyLimit: SMALL_BODY_BYTES,
    // Long, because a request may be crossing a 2G link.
    requestTimeout: 10 * MINUTE_MS,
    forceCloseConnections: true,
    // Fastify's types would make every route depend on which of the two it is.
    ...(options.tls && ({ https: options.tls } as object)),
    trustProxy: (_, hop) => options.behindProxy === true && hop === 0,
  }).withTypeProvider<ZodTypeProvider>();
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  // Replies are checked by the phone. Their schemas are here for the OpenAPI document.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(answerError(options.log));
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound');
  });

  await addOperations(app, context);
  await app.register(async (api: App) => {
    await api.register(compress, {
      encodings: ['br', 'gzip'],
      requestEncodings: ['gzip'],
      customTypes: /^application\/json/,
    });
    api.addHook('onRequest', ({ headers }, reply, done) => {
      reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
      const version = Number(headers[PROTOCOL.header] ?? PROTOCOL.version);
      if (version < PROTOCOL.oldestServed) throw new Refusal('appTooOld');
      if (version > PROTOCOL.version) throw new Refusal('serverTooOld');
      done();
    });
    await api.register(async (accounts: App) => {
      accounts.addHook('onRequest', () => followKey(context));
      authRoutes(accounts, context);
      keyRoutes(accounts, context);
      inviteRoutes(accounts, context);
    });
    syncRoutes(api, context);
    exportRoutes(api, context);
    await api.register(async (media: App) => mediaRoutes(media, context));
  });
  const { webDir } = options;
  if (webDir) await app.register((web) => webRoutes(web, webDir));
  return app;
}
