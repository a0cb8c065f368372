import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { root, run } from './run.mjs';

const app = join(root, 'apps/mobile');

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

function hashSources() {
  const packages = readdirSync(join(root, 'packages')).map((name) => join(root, 'packages', name, 'src'));
  const folders = [join(app, 'src'), join(app, 'public'), ...packages.filter(existsSync)];
  const settings = [
    join(root, 'package-lock.json'),
    join(app, 'app.json'),
    join(app, 'babel.config.js'),
    join(app, 'metro.config.js'),
    join(app, 'sqlite-copying-blobs.js'),
    import.meta.filename,
  ];
  const hash = createHash('sha256');
  for (const file of [...folders.flatMap(filesIn), ...settings].sort()) {
    if (!/\.(test|fixture)\./.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the browser app, unless it is up to date, and gives its folder. */
export async function buildWeb() {
  const target = resolve(process.env.OBT_WEB_DIR || join(app, 'dist'));
  const stamp = join(target, '.sources');
  const sources = hashSources();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return target;
  if (existsSync(target) && !existsSync(stamp))
    throw new Error(`${target} was not built here. Move it, and try again.`);

  console.error('Building the browser app.');
  const draft = `${target}.new`;
  const expo = join(root, 'node_modules/expo/bin/cli');
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  run(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', draft], { cwd: app, env });

  // A new version waits until someone asks for it or every tab is closed, so it never interrupts a recording.
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: draft,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(export\?|health|openapi\.json)/],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
    swDest: join(draft, 'sw.js'),
  });
  const large = filesIn(draft).filter((name) => /\.(js|wasm|ttf)$/.test(name));
  await Promise.all(
    large.map(async (file) => writeFileSync(`${file}.br`, await promisify(brotliCompress)(readFileSync(file)))),
  );
  writeFileSync(join(draft, '.sources'), sources);
  rmSync(target, { recursive: true, force: true });
  renameSync(draft, target);
  return target;
}
