import type { Settings } from '../cli/settings';
import { copyTables } from '../db/copy';
import { UsageError } from '../errors';
import { existing, withStorage } from '../storage';
import { copyAudio } from './copy-audio';
import type { OnProgress } from './folder';

/** Copies an installation from its data folder to PostgreSQL, a bucket or both. The folder stays as it is. */
export function move(settings: Settings, onProgress: OnProgress) {
  const { DATABASE_URL, S3_BUCKET } = settings;
  if (!DATABASE_URL && !S3_BUCKET)
    throw new UsageError('Set DATABASE_URL, S3_BUCKET or both, to say where it is to go.');
  return withStorage(existing({ ...settings, DATABASE_URL: undefined, S3_BUCKET: undefined }), (from) =>
    withStorage(settings, async (to) => {
      if (DATABASE_URL && (await to.db.selectFrom('orgs').select('id').executeTakeFirst()))
        throw new UsageError('DATABASE_URL: That database already has an organization, so nothing was changed.');
      // The audio first, so that a move which is cut short can simply be run again.
      const copied = await copyAudio(from.db, from.media, to.media, onProgress('Copying takes'));
      if (copied.failed.length > 0)
        throw new UsageError('Some audio is missing or damaged here. Run "obt verify", then move again.');
      if (DATABASE_URL) await copyTables(from.db, to.db, onProgress('Copying rows'));
      return copied;
    }),
  );
}
