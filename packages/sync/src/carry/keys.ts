import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { emptyReply, phoneKeyId, TEAM_SCOPE, type PhoneKey } from '@obt/rules';
import { sql } from 'kysely';
import type { Device } from '../device';
import type { Parts } from '../parts';

const SECRET_NAME = 'carryKeys';

/** This phone's two key pairs, made when first needed. */
export async function ownKeys({ secrets, randomBytes }: Device) {
  let stored = await secrets.get(SECRET_NAME);
  if (!stored) {
    const [signing, boxing] = [randomBytes(32), randomBytes(32)];
    stored = [signing, boxing, ed25519.getPublicKey(signing), x25519.getPublicKey(boxing)].map(bytesToHex).join(' ');
    await secrets.set(SECRET_NAME, stored);
  }
  const [signing = '', boxing = '', signKey = '', boxKey = ''] = stored.split(' ');
  return { signing: hexToBytes(signing), boxing: hexToBytes(boxing), signKey, boxKey };
}

/** Tells this phone's keys to each of a person's organizations. */
export async function publishKeys({ device, api }: Parts, userId: string): Promise<void> {
  const { signKey, boxKey } = await ownKeys(device);
  await api.as(userId, { method: 'POST', path: '/phone-key', json: { signKey, boxKey } }, emptyReply);
}

/** Does so if one of them lacks the keys, as after a restore. True if it did. */
export async function publishLackingKeys(parts: Parts, userId: string): Promise<boolean> {
  const { device, deviceId } = parts;
  const seats = await device.db
    .selectFrom('seats')
    .selectAll()
    .where('user_id', '=', userId)
    .where('removed', '=', 0)
    .execute();
  const { signKey } = await ownKeys(device);
  for (const { org_id, member_id: memberId } of seats) {
    const key = { org_id, scope: TEAM_SCOPE, kind: 'phoneKey', id: phoneKeyId({ memberId, deviceId }) } as const;
    const known = await device.db
      .selectFrom('records')
      .select(sql<PhoneKey['signKey'] | null>`data ->> 'signKey'`.as('signKey'))
      .where((eb) => eb.and(key))
      .where('version', '>', 0)
      .executeTakeFirst();
    if (known?.signKey === signKey) continue;
    await publishKeys(parts, userId);
    return true;
  }
  return false;
}
