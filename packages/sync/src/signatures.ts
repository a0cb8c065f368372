import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

export const sign = (secret: Uint8Array, statement: string) => bytesToHex(ed25519.sign(strToU8(statement), secret));

export const isSignedBy = (publicKey: string, statement: string, signature: string) =>
  ed25519.verify(hexToBytes(signature), strToU8(statement), hexToBytes(publicKey), { zip215: false });
