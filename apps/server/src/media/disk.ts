import { createHash } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, stat, type FileHandle } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaStore } from './store';

async function withFile(path: string, flags: number, work: (file: FileHandle) => Promise<unknown>): Promise<void> {
  const file = await open(path, flags, 0o600);
  await work(file).finally(() => file.close());
}

const sizeOf = (path: string) =>
  stat(path).then(
    ({ size }) => size,
    (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? undefined : Promise.reject(error)),
  );

export function diskMediaStore(folder: string): MediaStore {
  const root = resolve(folder);
  const storedPath = (key: string) => join(root, key);
  const stagedPath = (key: string) => join(root, 'staging', key.replaceAll('/', '.'));
  const makeFolderFor = (path: string) => mkdir(dirname(path), { recursive: true, mode: 0o700 });

  /** A new name is safe only once each folder above it is on disk too. Windows can't sync a folder, nor needs to. */
  async function syncFolders(path: string): Promise<void> {
    if (process.platform === 'win32' || path === root) return;
    await withFile(dirname(path), constants.O_RDONLY, (file) => file.sync());
    await syncFolders(dirname(path));
  }

  return {
    isStored: async (key) => (await sizeOf(storedPath(key))) !== undefined,
    stagedBytes: async (key) => (await sizeOf(stagedPath(key))) ?? 0,
    async stage(key, offset, chunk) {
      await makeFolderFor(stagedPath(key));
      await withFile(stagedPath(key), constants.O_WRONLY | constants.O_CREAT, (file) =>
        file.write(chunk, 0, chunk.length, offset),
      );
    },
    async store(key, sha256) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(stagedPath(key)), hash);
      if (hash.digest('hex') !== sha256) {
        await rm(stagedPath(key));
        return false;
      }
      await withFile(stagedPath(key), constants.O_RDWR, (file) => file.sync());
      await makeFolderFor(storedPath(key));
      await rename(stagedPath(key), storedPath(key));
      await syncFolders(storedPath(key));
      return true;
    },
    read: (key, start, end) => createReadStream(storedPath(key), { start, end }),
  };
}
