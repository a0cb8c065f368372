import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { sendOverHttp, type Device } from '@obt/sync';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { customAlphabet } from 'nanoid';

const [NONCE_BYTES, TAG_BYTES] = [12, 16];

/** A phone's surroundings in Node, all in memory: for filling the demo, and for tests. */
export function headlessDevice(database = new Sqlite(':memory:')): Device {
  const files = new Map<string, Uint8Array>();
  const secrets = new Map<string, string>();
  return {
    db: new Kysely({ dialect: new SqliteDialect({ database }) }),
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
    send: sendOverHttp,
    isOnMobileData: async () => false,
    freeBytes: async () => Infinity,
    clock: {
      now: Date.now,
      after(delayMs, run) {
        const timer = setTimeout(run, delayMs);
        return () => clearTimeout(timer);
      },
    },
    randomId: customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz'),
    randomBytes,
    aes: {
      async seal(key, plain) {
        const nonce = randomBytes(NONCE_BYTES);
        const cipher = createCipheriv('aes-256-gcm', key, nonce);
        return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
      },
      async open(key, sealed) {
        try {
          const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES)).setAuthTag(
            sealed.subarray(-TAG_BYTES),
          );
          return new Uint8Array(
            Buffer.concat([cipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()]),
          );
        } catch {
          return undefined;
        }
      },
    },
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    decodeText: (utf8) => new TextDecoder('utf-8', { fatal: true }).decode(utf8),
  };
}
