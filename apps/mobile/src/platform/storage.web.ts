import { isMp3 } from '@obt/audio';
import { openDB } from 'idb';
import { openDatabase } from './database';
import type { Storage } from './types';

const STORES = ['takes', 'secrets'] as const;

/** IndexedDB with strict durability survives a kill, which localStorage and an unclosed file don't. */
function store<Value>(name: (typeof STORES)[number]) {
  async function within<Result>(mode: 'readonly' | 'readwrite', request: (objects: Objects) => Promise<Result>) {
    const db = await openDB('obt', 1, { upgrade: (empty) => STORES.forEach((each) => empty.createObjectStore(each)) });
    const transaction = db.transaction(name, mode as 'readwrite', { durability: 'strict' });
    const [result] = await Promise.all([request(transaction.store), transaction.done]).finally(() => db.close());
    return result;
  }
  interface Objects {
    get(key: string): Promise<Value | undefined>;
    put(value: Value, key: string): Promise<unknown>;
    delete(key: string): Promise<void>;
  }
  return {
    get: (key: string) => within('readonly', (objects) => objects.get(key)),
    set: async (key: string, value: Value) => void (await within('readwrite', (objects) => objects.put(value, key))),
    remove: (key: string) => within('readwrite', (objects) => objects.delete(key)),
  };
}

const LOCK = 'obt database';
/** On a reload, the page before holds the lock for a moment. */
const PATIENCE_MS = 700;
let hasLock = false;

/** Held until the page closes. A second tab that tried to open the database would be broken for good. */
async function takeLock(onWaiting: () => void): Promise<void> {
  if (hasLock) return;
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  await new Promise((granted) => void navigator.locks.request(LOCK, () => new Promise(granted)));
  clearTimeout(timer);
  const root = await navigator.storage.getDirectory();
  while (!(await filesAreFree(root))) await new Promise((resolve) => setTimeout(resolve, 50));
  hasLock = true;
}

/** The last page's worker lets go of the database files a little after that page has let go of the lock. */
async function filesAreFree(folder: FileSystemDirectoryHandle): Promise<boolean> {
  for await (const entry of (
    folder as unknown as { values(): AsyncIterable<FileSystemFileHandle | FileSystemDirectoryHandle> }
  ).values()) {
    const isFree =
      entry.kind === 'directory'
        ? await filesAreFree(entry)
        : await entry.createWritable().then(
            (writable) => writable.abort().then(() => true),
            (error: Error) => error.name !== 'NoModificationAllowedError',
          );
    if (!isFree) return false;
  }
  return true;
}

const takes = store<Uint8Array>('takes');

export const storage: Storage = {
  async openDatabase(onWaiting) {
    if (!isSecureContext) throw new Error('A browser runs this app only from localhost or an https:// address.');
    await takeLock(onWaiting);
    void navigator.storage.persist();
    return openDatabase('pragma locking_mode = exclusive; pragma journal_mode = truncate; pragma cache_size = -32000');
  },
  files: { read: takes.get, write: takes.set, remove: takes.remove },
  secrets: store<string>('secrets'),
  async playableUrl(fileId) {
    const bytes = (await takes.get(fileId)) ?? new Uint8Array();
    const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type: isMp3(bytes) ? 'audio/mpeg' : 'audio/mp4' }));
    return { url, release: () => URL.revokeObjectURL(url) };
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
