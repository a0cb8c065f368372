import type { Kysely } from 'kysely';
import type { PhoneTables } from './local/tables';

export interface Request {
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string | Uint8Array;
  /** How long nothing may arrive. */
  timeoutMs: number;
  onReceived?(bytes: number): void;
}

/** All that a phone needs from the world, so that a test can hold six of them. */
export interface Device {
  db: Kysely<PhoneTables>;
  files: {
    /** Where a write can't be forced to disk: how long the system may take to put it there. */
    settleMs?: number;
    /** Writes the file whole or not at all. */
    write(fileId: string, bytes: Uint8Array): Promise<void>;
    read(fileId: string): Promise<Uint8Array | undefined>;
    remove(fileId: string): Promise<void>;
  };
  secrets: {
    get(key: string): Promise<string | undefined>;
    set(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
  };
  /** Rejects when no answer comes. An answer that is cut off gives as much of its body as arrived. */
  send(request: Request): Promise<{ status: number; body: Uint8Array }>;
  isOnMobileData(): Promise<boolean>;
  freeBytes(): Promise<number>;
  clock: {
    now(): number;
    /** Returns the function that cancels it. */
    after(delayMs: number, run: () => void): () => void;
  };
  randomId(length: number): string;
  randomBytes(count: number): Uint8Array;
  /** AES-256-GCM with a random nonce, as nonce, ciphertext and tag. `open` gives undefined unless it is authentic. */
  aes: {
    seal(key: Uint8Array, plain: Uint8Array): Promise<Uint8Array>;
    open(key: Uint8Array, sealed: Uint8Array): Promise<Uint8Array | undefined>;
  };
  sha256(bytes: Uint8Array): Promise<string>;
  decodeText(utf8: Uint8Array): string;
}

/** One person's place in one organization. */
export interface Seat {
  userId: string;
  orgId: string;
  memberId: string;
}

export const hashAscii = (device: Device, text: string): Promise<string> =>
  device.sha256(Uint8Array.from(text, (character) => character.charCodeAt(0)));
