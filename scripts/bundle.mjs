import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { buildWeb } from './build-web.mjs';
import { root } from './run.mjs';

const dist = join(root, 'dist');
const web = await buildWeb();
rmSync(dist, { recursive: true, force: true });
await build({
  entryPoints: { obt: join(root, 'apps/server/src/packaged.ts') },
  outdir: dist,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: ['better-sqlite3', 'pg-native'],
  legalComments: 'linked',
  logLevel: 'error',
  // Libraries in CommonJS ask for Node's own modules by `require`.
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
cpSync(web, join(dist, 'web'), { recursive: true });
