import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServices } from './services';

const scratch = mkdtempSync(join(tmpdir(), 'obt-scale-'));
const { env, stop } = await startServices(scratch);
const vitest = [
  'node_modules/vitest/vitest.mjs',
  'run',
  '--config',
  'tests/scale/vitest.config.js',
  ...process.argv.slice(2),
];
[process.exitCode] = await once(
  spawn(process.execPath, vitest, { env: { ...process.env, ...env }, stdio: 'inherit' }),
  'exit',
);
await stop();
rmSync(scratch, { recursive: true, force: true });
