import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Standpoint } from './cursor';

/** On a server that is never idle, a first sync must still move. */
const LONGEST_WAIT_MS = 250;

const isCatchingUp = ({ since }: Standpoint) =>
  since.length === 0 || since.some(({ version, counter }) => version < counter);

/** One turn of the event loop is not enough, since Node accepts only one new connection in each. */
async function untilIdle(): Promise<void> {
  const { idleTime } = performance.nodeTiming;
  const deadline = performance.now() + LONGEST_WAIT_MS;
  while (performance.nodeTiming.idleTime === idleTime && performance.now() < deadline) await setTimeout(1);
}

/**
 * A full page keeps the process busy for tens of milliseconds, and a new team asks for many at once. Those are read
 * one at a time, each once everyone else has been served.
 */
export function pagePacer() {
  const inTurn = pLimit(1);
  return <Page>(standpoint: Standpoint, read: () => Promise<Page>): Promise<Page> =>
    isCatchingUp(standpoint) ? inTurn(() => untilIdle().then(read)) : read();
}
