import { readSettings, serve } from '@obt/server';

/** One server process of a cluster, on the clock that its parent tells it. */

let now = Number(process.env.NOW);
const log = (line, { level, stack } = {}) => level === 'error' && process.send({ error: stack ?? line });
const { port } = await serve(readSettings(process.env), log, () => now);
process.on('message', (told) => ((now = told), process.send({ now })));
process.on('disconnect', () => process.exit());
process.send({ port });
