import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect } from '../browser/harness';
import { outsiderEnv, run } from './install';

export const test = base.extend({
  /** Where this project's kind of install lies. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for the fixtures that are needed.
  prefix: ({}, provide, { project }) => provide(join(process.env.PACKAGE_TEST_DIR, project.name)),

  /** The installed command, run in an empty folder. */
  obt: async ({ prefix }, provide) => {
    const program = join(prefix, 'bin/obt');
    const cwd = mkdtempSync(join(process.env.PACKAGE_TEST_DIR, 'run-'));
    const children = [];
    async function serve(...args) {
      const child = spawn(program, ['serve', '--port', '0', ...args], { cwd, env: outsiderEnv() });
      children.push(child);
      const exited = once(child, 'exit');
      let output = '';
      for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
      async function printed(pattern) {
        await expect.poll(() => output).toMatch(pattern);
        return pattern.exec(output)[1];
      }
      return { url: await printed(/Serving on (\S+)\n/), printed, stop: () => (child.kill('SIGTERM'), exited) };
    }
    await provide({ cwd, serve, run: (args, env) => run(program, args, cwd, env) });
    for (const child of children) child.kill('SIGKILL');
  },

  server: async ({ obt }, provide) => provide(await obt.serve()),
});
