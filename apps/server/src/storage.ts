import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Settings } from './cli/settings';
import { openDatabase } from './db/open';
import type { Db } from './db/tables';
import { UsageError } from './errors';
import { diskMediaStore } from './media/disk';
import type { Library } from './media/library';
import type { MediaStore } from './media/store';

/** Where the settings say that the records and the audio are. */

export const databaseIn = (folder: string) => join(folder, 'obt.sqlite');
export const mediaIn = (folder: string) => diskMediaStore(join(folder, 'media'));
export const convertedIn = (folder: string) => join(folder, 'converted');

export async function openSqlite(file: string): Promise<Db> {
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  // SQLite would make it readable by everyone.
  await writeFile(file, '', { flag: 'a', mode: 0o600 });
  return openDatabase(file);
}

export async function openMedia(settings: Settings): Promise<MediaStore> {
  const {
    S3_BUCKET: name,
    S3_ENDPOINT: endpoint,
    S3_REGION: region,
    S3_ACCESS_KEY_ID = '',
    S3_SECRET_ACCESS_KEY = '',
  } = settings;
  if (!name) return mediaIn(settings.OBT_DATA_DIR);
  const { s3MediaStore } = await import('./media/s3');
  return s3MediaStore({ name, endpoint, region, accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY });
}

export async function openStorage(settings: Settings): Promise<Library> {
  const { DATABASE_URL, OBT_DATA_DIR } = settings;
  const media = await openMedia(settings);
  const db = DATABASE_URL
    ? await (await import('./db/postgres')).openPostgres(DATABASE_URL)
    : await openSqlite(databaseIn(OBT_DATA_DIR)).catch((error: NodeJS.ErrnoException) =>
        Promise.reject(
          error.code ? new UsageError(`OBT_DATA_DIR: Can't use ${resolve(OBT_DATA_DIR)}: ${error.message}`) : error,
        ),
      );
  return { db, media, clock: Date.now };
}

export async function withStorage<Result>(
  settings: Settings,
  work: (library: Library) => Promise<Result>,
): Promise<Result> {
  const library = await openStorage(settings);
  return work(library).finally(() => library.db.destroy());
}

/** For commands that would otherwise make an empty database, and report that all is well. */
export function existing(settings: Settings): Settings {
  if (settings.DATABASE_URL || existsSync(databaseIn(settings.OBT_DATA_DIR))) return settings;
  throw new UsageError(`There is no database in ${resolve(settings.OBT_DATA_DIR)}. Set OBT_DATA_DIR.`);
}
