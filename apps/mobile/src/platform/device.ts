import { sendOverHttp, type Device } from '@obt/sync';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { customRandom } from 'nanoid';
import { isOnMobileData } from './network';
import { storage } from './storage';
import { system } from './system';

const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export async function openDevice(onWaiting: () => void): Promise<Device> {
  system.install();
  return {
    db: await storage.openDatabase(onWaiting),
    files: storage.files,
    secrets: storage.secrets,
    send: sendOverHttp,
    isOnMobileData,
    freeBytes: storage.freeBytes,
    clock: {
      now: () => Date.now(),
      after(delayMs, run) {
        const timer = setTimeout(run, delayMs);
        return () => clearTimeout(timer);
      },
    },
    randomId: customRandom(ALPHABET, 21, (count) => getRandomValues(new Uint8Array(count))),
    async sha256(bytes) {
      const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource));
      return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    decodeText: (utf8) => new TextDecoder('utf-8', { fatal: true }).decode(utf8),
  };
}
