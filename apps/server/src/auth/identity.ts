import { createHmac, createPrivateKey, createPublicKey, sign, verify } from 'node:crypto';

/** The server's Ed25519 key. It comes from the secret in the database, so it is the same after a restore or a move. */

const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

function derive(key: Buffer) {
  const seed = createHmac('sha256', key).update('identity').digest();
  const privateKey = createPrivateKey({ key: Buffer.concat([PKCS8_PREFIX, seed]), format: 'der', type: 'pkcs8' });
  return {
    serverKey: Buffer.from(privateKey.export({ format: 'jwk' }).x ?? '', 'base64url').toString('hex'),
    sign: (statement: string) => sign(null, Buffer.from(statement), privateKey).toString('hex'),
  };
}

/** Deriving takes longer than all the rest of a sign-in. */
const derived = new WeakMap<Buffer, ReturnType<typeof derive>>();

export function identityOf(key: Buffer) {
  const identity = derived.get(key) ?? derive(key);
  derived.set(key, identity);
  return identity;
}

export function isSignedBy(publicKey: string, statement: string, signature: string): boolean {
  const x = Buffer.from(publicKey, 'hex').toString('base64url');
  const key = createPublicKey({ key: { kty: 'OKP', crv: 'Ed25519', x }, format: 'jwk' });
  return verify(null, Buffer.from(statement), key, Buffer.from(signature, 'hex'));
}
