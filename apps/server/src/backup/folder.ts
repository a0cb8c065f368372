import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Settings } from '../cli/settings';
import { copyTables } from '../db/copy';
import type { Db } from '../db/tables';
import { UsageError } from '../errors';
import { syncToDisk } from '../media/disk';
import { databaseIn, existing, mediaIn, openMedia, openSqlite, withStorage } from '../storage';
import { copyAudio } from './copy-audio';
import { reopen } from './reopen';

/** A backup is a folder with `backup.sqlite` and `media`. Both ways work while the server runs. */

const backupIn = (folder: string) => join(folder, 'backup.sqlite');
const PARTIAL = '.partial';

export type OnProgress = (what: string) => (done: number) => void;

/** One moment of a database that others may be using, into a file that others may be using. */
async function copyDatabase(from: string, to: string): Promise<void> {
  await writeFile(to, '', { flag: 'a', mode: 0o600 });
  const source = new Sqlite(from, { fileMustExist: true });
  // All pages in one step: a copy made in several starts again whenever the server writes.
  await source.backup(to, { progress: () => 0x7fffffff }).finally(() => source.close());
  await syncToDisk(to, 'file');
}

async function withDatabase<T>(file: string, work: (db: Db) => Promise<T>): Promise<T> {
  const db = await openSqlite(file);
  return work(db).finally(() => db.destroy());
}

/** SQLite is copied page by page, which also works on a database that is too damaged to open. */
const snapshot = (settings: Settings, file: string) =>
  settings.DATABASE_URL
    ? withStorage(settings, ({ db }) => withDatabase(file, (copy) => copyTables(db, copy)))
    : copyDatabase(databaseIn(settings.OBT_DATA_DIR), file);

const putBack = (settings: Settings, file: string) =>
  settings.DATABASE_URL
    ? withStorage(settings, ({ db }) => withDatabase(file, (copy) => copyTables(copy, db)))
    : copyDatabase(file, databaseIn(settings.OBT_DATA_DIR));

const removeDatabase = (file: string) =>
  Promise.all(['', '-wal', '-shm'].map((end) => rm(file + end, { force: true })));

function assertSound(file: string): void {
  let verdict: unknown;
  const database = new Sqlite(file);
  try {
    verdict = database.pragma('integrity_check', { simple: true });
    database.prepare('select 1 from orgs').get();
  } catch (error) {
    verdict = (error as Error).message;
  } finally {
    database.close();
  }
  if (verdict !== 'ok') throw new UsageError(`The database is damaged, so nothing was changed: ${String(verdict)}`);
}

/** Into an earlier backup it copies only the new audio, and the earlier one stays whole until the last step. */
export async function backUp(settings: Settings, folder: string, onProgress: OnProgress) {
  const media = await openMedia(existing(settings));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  if (existsSync(databaseIn(folder)) || (names.length > 0 && !names.some((name) => name.startsWith('backup.sqlite')))) {
    throw new UsageError(`${folder} holds other files. Give an empty folder, or an earlier backup.`);
  }
  const partial = backupIn(folder) + PARTIAL;
  await removeDatabase(partial);
  // The database first: audio never changes, so all that this moment lists can be copied afterwards.
  await snapshot(settings, partial);
  assertSound(partial);
  const copied = await withDatabase(partial, (db) =>
    copyAudio(db, media, mediaIn(folder), onProgress('Copying takes')),
  );
  await rename(partial, backupIn(folder));
  await syncToDisk(folder, 'folder');
  return copied;
}

/** Removes no audio, and keeps the database that it replaces. */
export async function restore(settings: Settings, folder: string, onProgress: OnProgress) {
  const dataDir = settings.OBT_DATA_DIR;
  if (!existsSync(backupIn(folder))) throw new UsageError(`${folder} is not a backup: it has no backup.sqlite.`);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const live = databaseIn(dataDir);
  const partial = live + PARTIAL;
  const media = await openMedia(settings);
  await removeDatabase(partial);
  try {
    await writeFile(partial, '', { mode: 0o600 });
    await copyFile(backupIn(folder), partial);
    assertSound(partial);
    const verified = await withDatabase(partial, async (db) => {
      await copyAudio(db, mediaIn(folder), media, onProgress('Copying takes'));
      return reopen({ db, media, clock: Date.now }, onProgress('Checking takes'));
    });
    const keptAs = settings.DATABASE_URL || existsSync(live) ? await keep(settings, live) : undefined;
    await putBack(settings, partial);
    return { ...verified, keptAs };
  } finally {
    await removeDatabase(partial);
  }
}

async function keep(settings: Settings, live: string): Promise<string> {
  const keptAs = live.replace(/sqlite$/, `before-${new Date().toISOString().replace(/[:.]/g, '')}.sqlite`);
  try {
    await snapshot(settings, keptAs);
  } catch (error) {
    if (!/^SQLITE_(NOTADB|CORRUPT)/.test((error as { code?: string }).code ?? '')) throw error;
    // Too damaged to copy or to write into, so no server is using it.
    for (const end of ['', '-wal', '-shm']) if (existsSync(live + end)) await rename(live + end, keptAs + end);
  }
  return keptAs;
}
