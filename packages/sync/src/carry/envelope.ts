import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { concatBytes } from '@obt/audio';
import { MAX_AUDIO_BYTES } from '@obt/rules';
import { strToU8 } from 'fflate';
import type { Device } from '../device';
import { ownKeys } from './keys';

/**
 * A carry file's outside: a mark, a version, and frames that each begin with their length. The first frame is a
 * one-time X25519 key and the file's key wrapped for each reader. Every other is sealed with the file's key.
 */

const MARK = strToU8('RSTONES');
const VERSION = 1;
const KEY_BYTES = 32;
const SEAL_BYTES = 28;
const LENGTH_BYTES = 4;
export const FRAME_BYTES = LENGTH_BYTES + SEAL_BYTES;
export const WRAPPED_BYTES = KEY_BYTES + SEAL_BYTES;

export class CarryRefused extends Error {
  constructor(readonly why: 'notCarry' | 'tooNew' | 'notForMe' | 'damaged' | 'unknownSender' | 'noKey') {
    super(why);
  }
}

export type Sink = (bytes: Uint8Array) => unknown;

export interface Source {
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
}

const wrappingKey = (shared: Uint8Array, oneTimeKey: Uint8Array, boxKey: string) =>
  hkdf(sha256, shared, concatBytes([oneTimeKey, hexToBytes(boxKey)]), strToU8('carry file key 1'), KEY_BYTES);

async function writeFrame(write: Sink, bytes: Uint8Array): Promise<void> {
  const length = new DataView(new ArrayBuffer(LENGTH_BYTES));
  length.setUint32(0, bytes.length);
  await write(new Uint8Array(length.buffer));
  await write(bytes);
}

/** Begins a file that only these phones can open, and gives the function that adds a frame. */
export async function startEnvelope({ aes, randomBytes }: Device, boxKeys: string[], write: Sink) {
  const [fileKey, oneTimeSecret] = [randomBytes(KEY_BYTES), randomBytes(KEY_BYTES)];
  const oneTimeKey = x25519.getPublicKey(oneTimeSecret);
  const wrapped: Uint8Array[] = [];
  for (const boxKey of boxKeys) {
    const shared = sharedWith(oneTimeSecret, hexToBytes(boxKey));
    if (shared) wrapped.push(await aes.seal(wrappingKey(shared, oneTimeKey, boxKey), fileKey));
  }
  await write(concatBytes([MARK, Uint8Array.of(VERSION)]));
  await writeFrame(write, concatBytes([oneTimeKey, ...wrapped]));
  return async (plain: Uint8Array) => writeFrame(write, await aes.seal(fileKey, plain));
}

/** Undefined for a key that is no use, such as all zeros. */
function sharedWith(secret: Uint8Array, publicKey: Uint8Array): Uint8Array | undefined {
  try {
    return x25519.getSharedSecret(secret, publicKey);
  } catch {
    return undefined;
  }
}

/** Gives undefined if the frame is damaged or cut off. */
export type NextFrame = (plainLength?: number) => Promise<Uint8Array | undefined>;

export async function openEnvelope(device: Device, source: Source): Promise<NextFrame> {
  let at = MARK.length + 1;
  const start = await source.read(0, Math.min(at, source.size));
  if (!MARK.every((byte, index) => start[index] === byte)) throw new CarryRefused('notCarry');
  if ((start[MARK.length] ?? 0) > VERSION) throw new CarryRefused('tooNew');

  /** With a known length, damage to one frame's own length loses no other frame. */
  async function readFrame(knownLength?: number): Promise<Uint8Array | undefined> {
    if (at + LENGTH_BYTES > source.size) return undefined;
    const length =
      knownLength ?? new DataView(Uint8Array.from(await source.read(at, LENGTH_BYTES)).buffer).getUint32(0);
    at += LENGTH_BYTES + length;
    return at <= source.size && length <= MAX_AUDIO_BYTES + SEAL_BYTES ? source.read(at - length, length) : undefined;
  }

  const keys = await readFrame();
  const { boxing, boxKey } = await ownKeys(device);
  const shared = keys && sharedWith(boxing, keys.slice(0, KEY_BYTES));
  if (!keys || !shared) throw new CarryRefused('damaged');
  const unwrapping = wrappingKey(shared, keys.slice(0, KEY_BYTES), boxKey);
  for (let from = KEY_BYTES; from < keys.length; from += WRAPPED_BYTES) {
    const fileKey = await device.aes.open(unwrapping, keys.slice(from, from + WRAPPED_BYTES));
    if (!fileKey) continue;
    return async (plainLength) => {
      const sealed = await readFrame(plainLength === undefined ? undefined : plainLength + SEAL_BYTES);
      return sealed && device.aes.open(fileKey, sealed);
    };
  }
  throw new CarryRefused('notForMe');
}
