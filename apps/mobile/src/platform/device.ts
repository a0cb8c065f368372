import { sendOverHttp, type Device } from '@obt/sync';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import { customRandom } from 'nanoid';
import { isOnMobileData } from './network';
import { storage } from './storage';

const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

const randomBytes = (count: number) => getRandomValues(new Uint8Array(count));

export async function openDevice(onWaiting: () => void): Promise<Device> {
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
    randomId: customRandom(ALPHABET, 21, randomBytes),
    randomBytes,
    aes: {
      seal: async (key, plain) => (await aesEncryptAsync(plain, await AESEncryptionKey.import(key))).combined(),
      async open(key, sealed) {
        try {
          return await aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key));
        } catch {
          return undefined;
        }
      },
    },
    async sha256(bytes) {
      const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource));
      return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    decodeText: (utf8) => new TextDecoder('utf-8', { fatal: true }).decode(utf8),
  };
}
