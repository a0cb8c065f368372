import { createHash, randomBytes } from 'node:crypto';
import type { Device } from '@obt/sync';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';

/** A phone's surroundings in Node, all in memory: for filling the demo, and for tests. */
export function headlessDevice(): Device {
  const files = new Map<string, Uint8Array>();
  const secrets = new Map<string, string>();
  return {
    db: new Kysely({ dialect: new SqliteDialect({ database: new Sqlite(':memory:') }) }),
    files: {
      write: async (fileId, bytes) => void files.set(fileId, bytes),
      read: async (fileId) => files.get(fileId),
      remove: async (fileId) => void files.delete(fileId),
    },
    secrets: {
      get: async (key) => secrets.get(key),
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    async send({ url, method, headers, body }) {
      const response = await fetch(url, { method, headers, body });
      return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
    },
    clock: {
      now: Date.now,
      after(delayMs, run) {
        const timer = setTimeout(run, delayMs);
        return () => clearTimeout(timer);
      },
    },
    randomId: (length) => randomBytes(length).toString('hex').slice(0, length),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    decodeText: (utf8) => new TextDecoder('utf-8', { fatal: true }).decode(utf8),
  };
}
