import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, createHash, randomBytes, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';
export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const digest = async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
export const getRandomValues = (bytes) => randomFillSync(bytes);

/** As AesCryptoModule.kt and .swift read: GCM, combined as nonce, ciphertext and tag. */

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const AESEncryptionKey = {
  async import(bytes) {
    if (![16, 24, 32].includes(bytes.length)) throw new Error(`Invalid key length ${bytes.length}`);
    return { cipher: `aes-${8 * bytes.length}-gcm`, bytes: bytes.slice() };
  },
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (bytes.length < NONCE_BYTES + TAG_BYTES) throw new Error('Too short to be sealed data');
    return { combined: async () => new Uint8Array(bytes) };
  },
};

export async function aesEncryptAsync(plain, key) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(key.cipher, key.bytes, nonce);
  return AESSealedData.fromCombined(Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync(sealed, key) {
  const bytes = await sealed.combined();
  const cipher = createDecipheriv(key.cipher, key.bytes, bytes.subarray(0, NONCE_BYTES));
  cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return new Uint8Array(Buffer.concat([cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()]));
}
