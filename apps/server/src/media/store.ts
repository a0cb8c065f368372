import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

/** Audio by key. A file is staged piece by piece, then stored once and never written again. */
export interface MediaStore {
  isStored(key: string): Promise<boolean>;
  stagedBytes(key: string): Promise<number>;
  /** At a place no later than the end of what is staged. Two processes may write the same piece. */
  stage(key: string, offset: number, piece: Uint8Array): Promise<void>;
  discardStaged(key: string): Promise<void>;
  /** Stores the staged file durably if it has this hash. Otherwise discards it and gives false. */
  store(key: string, sha256: string): Promise<boolean>;
  /** The range includes its end. */
  read(key: string, range?: { start: number; end: number }): Readable;
  /** Frees the key, and keeps the damaged file in case no better copy turns up. */
  setAside(key: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export async function sha256Of(stream: AsyncIterable<Uint8Array>): Promise<string> {
  const hash = createHash('sha256');
  for await (const piece of stream) hash.update(piece);
  return hash.digest('hex');
}

export function memoryMediaStore(stored = new Map<string, Buffer>()): MediaStore {
  const staged = new Map<string, Buffer>();
  const stagedFile = (key: string) => staged.get(key) ?? Buffer.alloc(0);
  return {
    isStored: async (key) => stored.has(key),
    stagedBytes: async (key) => stagedFile(key).length,
    stage: async (key, offset, piece) =>
      void staged.set(key, Buffer.concat([stagedFile(key).subarray(0, offset), piece])),
    discardStaged: async (key) => void staged.delete(key),
    async store(key, sha256) {
      const file = stagedFile(key);
      staged.delete(key);
      if ((await sha256Of(Readable.from([file]))) !== sha256) return false;
      stored.set(key, file);
      return true;
    },
    read: (key, range) => Readable.from([stored.get(key)?.subarray(range?.start, range && range.end + 1)]),
    async setAside(key) {
      stored.set(`damaged/${key}`, stored.get(key) ?? Buffer.alloc(0));
      stored.delete(key);
    },
    remove: async (key) => void stored.delete(key),
  };
}
