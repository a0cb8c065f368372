import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\./;

/** Serves the browser app, whose own router handles every page address. */
export async function webRoutes(app: FastifyInstance, webDir: string): Promise<void> {
  const page = await readFile(join(webDir, 'index.html'), 'utf8');
  // React Native for Web starts its style sheet from an empty element.
  const inlineStyles = ['', ...[...page.matchAll(/<style[^>]*>([^]*?)<\/style>/g)].map(([, css]) => css ?? '')];
  const self = ["'self'"];
  const none = ["'none'"];
  await app.register(helmet, {
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: none,
        scriptSrc: [...self, "'wasm-unsafe-eval'"],
        workerSrc: [...self, 'blob:'],
        styleSrc: [
          ...self,
          ...inlineStyles.map((css) => `'sha256-${createHash('sha256').update(css).digest('base64')}'`),
        ],
        connectSrc: self,
        imgSrc: self,
        fontSrc: self,
        manifestSrc: self,
        mediaSrc: ['blob:'],
        baseUri: none,
        formAction: none,
        frameAncestors: none,
      },
    },
  });
  await app.register(serveStatic, {
    root: resolve(webDir),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader('cache-control', HAS_CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
  });
  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    if (/\.\w+$/.test(path)) return reply.sendFile(path);
    if (path !== '' && !request.headers.accept?.includes('text/html')) throw new Refusal('notFound');
    return reply.sendFile('index.html');
  });
}
