import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '..');

/** Runs a program, and exits if it fails. Its output goes to standard error, to keep standard output for results. */
export function run(program, args, { cwd = root, env } = {}) {
  const shell = process.platform === 'win32' && program === 'npm';
  const { status, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 2, 2],
    shell,
  });
  if (status === 0) return;
  console.error(`"${program} ${args.join(' ')}" failed. ${error?.message ?? ''}`);
  process.exit(status ?? 1);
}
