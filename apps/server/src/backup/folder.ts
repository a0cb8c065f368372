import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { databaseIn, mediaIn, requireData } from '../data-folder';
import { openDatabase } from '../db/open';
import type { Db } from '../db/tables';
import { UsageError } from '../errors';
import { syncToDisk } from '../media/disk';
import { copyAudio } from './copy-audio';
import { reopen } from './reopen';

/** A backup is a folder with `backup.sqlite` and `media`. Both ways work while the server runs. */

const backupIn = (folder: string) => join(folder, 'backup.sqlite');
const PARTIAL = '.partial';

type OnProgress = (what: string) => (done: number) => void;

/** One moment of a database that others may be using, into a file that others may be using. */
async function copyDatabase(from: string, to: string): Promise<void> {
  await writeFile(to, '', { flag: 'a', mode: 0o600 });
  const source = new Sqlite(from, { fileMustExist: true });
  // All pages in one step: a copy made in several starts again whenever the server writes.
  await source.backup(to, { progress: () => 0x7fffffff }).finally(() => source.close());
  await syncToDisk(to, 'file');
}

async function withDatabase<T>(file: string, work: (db: Db) => Promise<T>): Promise<T> {
  const db = await openDatabase(file);
  return work(db).finally(() => db.destroy());
}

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
export async function backUp(dataDir: string, folder: string, onProgress: OnProgress) {
  requireData(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  if (existsSync(databaseIn(folder)) || (names.length > 0 && !names.some((name) => name.startsWith('backup.sqlite')))) {
    throw new UsageError(`${folder} holds other files. Give an empty folder, or an earlier backup.`);
  }
  const partial = backupIn(folder) + PARTIAL;
  await removeDatabase(partial);
  // The database first: audio never changes, so all that this moment lists can be copied afterwards.
  await copyDatabase(databaseIn(dataDir), partial);
  assertSound(partial);
  const copied = await withDatabase(partial, (db) =>
    copyAudio(db, mediaIn(dataDir), mediaIn(folder), onProgress('Copying takes')),
  );
  await rename(partial, backupIn(folder));
  await syncToDisk(folder, 'folder');
  return copied;
}

/** Removes no audio, and keeps the database that it replaces. */
export async function restore(dataDir: string, folder: string, onProgress: OnProgress) {
  if (!existsSync(backupIn(folder))) throw new UsageError(`${folder} is not a backup: it has no backup.sqlite.`);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const live = databaseIn(dataDir);
  const partial = live + PARTIAL;
  const media = mediaIn(dataDir);
  await removeDatabase(partial);
  try {
    await writeFile(partial, '', { mode: 0o600 });
    await copyFile(backupIn(folder), partial);
    assertSound(partial);
    const verified = await withDatabase(partial, async (db) => {
      await copyAudio(db, mediaIn(folder), media, onProgress('Copying takes'));
      return reopen({ db, media, clock: Date.now }, onProgress('Checking takes'));
    });
    const keptAs = existsSync(live) ? await keep(live) : undefined;
    await copyDatabase(partial, live);
    return { ...verified, keptAs };
  } finally {
    await removeDatabase(partial);
  }
}

async function keep(live: string): Promise<string> {
  const keptAs = live.replace(/sqlite$/, `before-${new Date().toISOString().replace(/[:.]/g, '')}.sqlite`);
  try {
    await copyDatabase(live, keptAs);
  } catch (error) {
    if (!/^SQLITE_(NOTADB|CORRUPT)/.test((error as { code?: string }).code ?? '')) throw error;
    // Too damaged to copy or to write into, so no server is using it.
    for (const end of ['', '-wal', '-shm']) if (existsSync(live + end)) await rename(live + end, keptAs + end);
  }
  return keptAs;
}
