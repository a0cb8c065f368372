import { constants, createReadStream, statSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sha256Of, type MediaStore } from './store';

/** Forces a file or a folder to disk. Windows can't do that for a folder, nor needs to. */
export async function syncToDisk(path: string, kind: 'file' | 'folder'): Promise<void> {
  if (kind === 'folder' && process.platform === 'win32') return;
  const file = await open(path, kind === 'file' ? constants.O_RDWR : constants.O_RDONLY);
  await file.sync().finally(() => file.close());
}

/** Synchronous, since a transaction asks: in the thread pool it would hold SQLite while other uploads reach the disk. */
const sizeOf = (path: string) => statSync(path, { throwIfNoEntry: false })?.size;

export function diskMediaStore(folder: string): MediaStore {
  const root = resolve(folder);
  const storedPath = (key: string) => join(root, key);
  const flatPath = (folder: string, key: string) => join(root, folder, key.replaceAll('/', '.'));
  const stagedPath = (key: string) => flatPath('staging', key);
  const makeFolderFor = (path: string) => mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const discardStaged = (key: string) => rm(stagedPath(key), { force: true });

  /** A new name is safe only once each folder above it is on disk too. */
  async function moveDurably(from: string, to: string): Promise<void> {
    await makeFolderFor(to);
    await rename(from, to);
    for (let path = to; path !== root; path = dirname(path)) await syncToDisk(dirname(path), 'folder');
  }

  return {
    isStored: async (key) => sizeOf(storedPath(key)) !== undefined,
    stagedBytes: async (key) => sizeOf(stagedPath(key)) ?? 0,
    async stage(key, offset, piece) {
      await makeFolderFor(stagedPath(key));
      const file = await open(stagedPath(key), constants.O_WRONLY | constants.O_CREAT, 0o600);
      await pipeline([piece], file.createWriteStream({ start: offset }));
    },
    discardStaged,
    async store(key, sha256) {
      if ((await sha256Of(createReadStream(stagedPath(key)))) !== sha256) {
        await discardStaged(key);
        return false;
      }
      await syncToDisk(stagedPath(key), 'file');
      await moveDurably(stagedPath(key), storedPath(key));
      return true;
    },
    read: (key, range) => createReadStream(storedPath(key), range),
    setAside: (key) => moveDurably(storedPath(key), flatPath('damaged', key)),
    async remove(key) {
      await discardStaged(key);
      await rm(storedPath(key), { force: true });
    },
  };
}
