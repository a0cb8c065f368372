import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { openDatabase } from './db/open';
import type { Db } from './db/tables';
import { UsageError } from './errors';
import { diskMediaStore } from './media/disk';

export const databaseIn = (folder: string) => join(folder, 'obt.sqlite');
export const mediaIn = (folder: string) => diskMediaStore(join(folder, 'media'));
export const convertedIn = (folder: string) => join(folder, 'converted');

/** For commands that would otherwise make an empty database, and report that all is well. */
export function requireData(folder: string): void {
  if (!existsSync(databaseIn(folder)))
    throw new UsageError(`There is no database in ${resolve(folder)}. Set OBT_DATA_DIR.`);
}

export async function openData(folder: string): Promise<Db> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // SQLite would make it readable by everyone.
  await writeFile(databaseIn(folder), '', { flag: 'a', mode: 0o600 });
  return openDatabase(databaseIn(folder));
}
