import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { simulate } from './world';

const HANG_MS = 120_000;

const number = (fallback) => ({ type: 'string', default: String(fallback) });
const options = { seeds: number(200), from: number(1), jobs: number(availableParallelism()) };
const { seeds, from, jobs } = Object.fromEntries(
  Object.entries(parseArgs({ options }).values).map(([name, value]) => {
    if (!/^[1-9]\d*$/.test(value)) throw new Error(`--${name} must be a whole number from 1`);
    return [name, Number(value)];
  }),
);

if (process.send) {
  process.on('disconnect', () => process.exit());
  process.on('message', async (seed) => {
    const counts = {};
    const hang = setTimeout(HANG_MS, 'It hangs', { ref: false });
    const error = await Promise.race([simulate(seed, counts).catch((failure) => failure.stack), hang]);
    process.send({ counts, error });
  });
} else {
  const totals = {};
  const failed = [];
  let next = from;
  let done = 0;
  async function work() {
    const worker = fork(import.meta.filename);
    worker.on('exit', (code) => code && process.exit(code));
    for (let seed; (seed = next++) < from + seeds;) {
      worker.send(seed);
      const [{ counts, error }] = await once(worker, 'message');
      for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
      if (error) {
        failed.push(seed);
        console.error(`Seed ${seed}: ${error.slice(0, 2_000)}\n`);
      }
      if (++done % 100 === 0) console.error(`${done} of ${seeds} seeds`);
    }
    worker.disconnect();
  }
  await Promise.all(Array.from({ length: Math.min(jobs, seeds) }, work));
  console.log(JSON.stringify({ seeds, failed, happened: Object.fromEntries(Object.entries(totals).sort()) }));
  process.exitCode = failed.length > 0 ? 1 : 0;
}
