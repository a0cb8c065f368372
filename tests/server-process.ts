import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** `obt serve` as a process of its own. */
export async function startServer(dataDir, port = 0) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts', 'serve'], {
    cwd: join(import.meta.dirname, '..'),
    env: { ...process.env, PORT: String(port), OBT_DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = () => child.kill();
  process.on('exit', kill);
  const exited = once(child, 'exit').then(() => process.off('exit', kill));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  async function printed(pattern) {
    while (!pattern.test(output)) {
      await Promise.race([once(child.stdout, 'data'), exited.then(() => Promise.reject(new Error(output)))]);
    }
    return pattern.exec(output)[1];
  }
  const boundPort = Number(await printed(/Serving on .*:(\d+)\n/));
  return {
    pid: child.pid,
    port: boundPort,
    url: `http://127.0.0.1:${boundPort}`,
    firstToken: () => printed(/\/join\/(\w+)\n/),
    stop: (signal = 'SIGTERM') => (child.kill(signal), exited),
  };
}
