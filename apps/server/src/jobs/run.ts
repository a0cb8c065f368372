import { HOUR_MS, MINUTE_MS, type AppOptions } from '../context';
import type { JobKind, Media } from '../db/tables';
import { announce, findMedia, inspect, keyOf, type Library } from '../media/library';
import { schedule } from './schedule';
import { emptyTrash } from './trash';

/** Each may run twice without harm, and may give a time at which to run again. */
const WORK: Record<JobKind, (library: Library, media: Media) => Promise<number | void>> = {
  emptyTrash,
  dropUpload: ({ media: store }, media) => store.discardStaged(keyOf(media)),
  findAudio: (library, media) => inspect(library.media, media).then(() => announce(library, media)),
};

const retryMs = (failures: number) => Math.min(MINUTE_MS * 4 ** failures, 24 * HOUR_MS);

/** Runs the jobs that are due. One that fails, or whose process dies, is tried again later, and ever less often. */
export async function runJobs(options: Library & Pick<AppOptions, 'log'>): Promise<void> {
  const { db, clock, log } = options;
  const due = await db
    .selectFrom('jobs')
    .selectAll()
    .where('run_at', '<=', clock())
    .orderBy('run_at')
    .limit(1_000)
    .execute();
  for (const { run_at, failures, ...job } of due) {
    const retryAt = clock() + retryMs(failures);
    const claimed = await db
      .updateTable('jobs')
      .set({ run_at: retryAt, failures: failures + 1 })
      .where((eb) => eb.and({ ...job, run_at }))
      .returning('kind')
      .executeTakeFirst();
    if (!claimed) continue;
    try {
      const media = await findMedia(db, job.org_id, job.take_id);
      const againAt = media && (await WORK[job.kind](options, media));
      const finished = db.deleteFrom('jobs').where((eb) => eb.and({ ...job, run_at: retryAt }));
      await (againAt ? schedule(db, job, againAt) : finished.execute());
    } catch (error) {
      log(`The job ${job.kind} for take ${job.take_id} failed, and will be tried again: ${String(error)}`, {
        level: 'warn',
      });
    }
  }
}

/** Returns the function that ends it. */
export function keepRunningJobs(options: Library & Pick<AppOptions, 'log'>): () => Promise<void> {
  let running = Promise.resolve();
  const run = () => {
    running = running
      .then(() => runJobs(options))
      .catch((error: unknown) => options.log(`Jobs can't run: ${String(error)}`, { level: 'error' }));
  };
  const timer = setInterval(run, MINUTE_MS).unref();
  run();
  return () => (clearInterval(timer), running);
}
