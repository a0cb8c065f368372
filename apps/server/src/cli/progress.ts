import { clearLine, cursorTo } from 'node:readline';

const REDRAW_MS = 200;

/** A count that redraws itself on a terminal. In a log or a pipe it writes nothing. */
export function progress(what: string): (done: number, total?: number) => void {
  let drawnAt = 0;
  return (done, total) => {
    if (!process.stderr.isTTY || Date.now() - drawnAt < REDRAW_MS) return;
    drawnAt = Date.now();
    clearLine(process.stderr, 0);
    process.stderr.write(`${what}: ${done}${total === undefined ? '' : ` of ${total}`}`);
    cursorTo(process.stderr, 0);
  };
}
