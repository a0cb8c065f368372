import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

/** Audio by key. A file is staged chunk by chunk, then stored once and never written again. */
export interface MediaStore {
  isStored(key: string): Promise<boolean>;
  stagedBytes(key: string): Promise<number>;
  /** Writing at an offset makes a repeated chunk harmless. */
  stage(key: string, offset: number, chunk: Uint8Array): Promise<void>;
  /** Stores the staged file durably if it has this hash. Otherwise discards it and gives false. */
  store(key: string, sha256: string): Promise<boolean>;
  /** From `start` to `end`, inclusive. */
  read(key: string, start: number, end: number): Readable;
}

export function memoryMediaStore(): MediaStore {
  const staged = new Map<string, Buffer>();
  const stored = new Map<string, Buffer>();
  const stagedFile = (key: string) => staged.get(key) ?? Buffer.alloc(0);
  return {
    isStored: async (key) => stored.has(key),
    stagedBytes: async (key) => stagedFile(key).length,
    async stage(key, offset, chunk) {
      staged.set(key, Buffer.concat([stagedFile(key).subarray(0, offset), chunk]));
    },
    async store(key, sha256) {
      const file = stagedFile(key);
      staged.delete(key);
      if (createHash('sha256').update(file).digest('hex') !== sha256) return false;
      stored.set(key, file);
      return true;
    },
    read: (key, start, end) => Readable.from([stored.get(key)?.subarray(start, end + 1)]),
  };
}
