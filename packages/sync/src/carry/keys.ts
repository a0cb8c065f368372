import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { phoneKeyId, TEAM_SCOPE, type PhoneKey } from '@obt/rules';
import { sql } from 'kysely';
import { z } from 'zod';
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

/** Tells the server this phone's keys wherever it lacks them, as after joining or a restore. True if it did. */
export async function publishKeys({ device, deviceId, api }: Parts, userId: string): Promise<boolean> {
  const seats = await device.db
    .selectFrom('seats')
    .selectAll()
    .where('user_id', '=', userId)
    .where('removed', '=', 0)
    .execute();
  const { signKey, boxKey } = await ownKeys(device);
  let told = false;
  for (const { org_id, member_id: memberId } of seats) {
    const key = { org_id, scope: TEAM_SCOPE, kind: 'phoneKey', id: phoneKeyId({ memberId, deviceId }) } as const;
    const known = await device.db
      .selectFrom('records')
      .select(sql<PhoneKey['signKey'] | null>`data ->> 'signKey'`.as('signKey'))
      .where((eb) => eb.and(key))
      .where('version', '>', 0)
      .executeTakeFirst();
    if (known?.signKey === signKey) continue;
    await api.as(
      userId,
      { method: 'POST', path: `/orgs/${org_id}/phone-key`, json: { signKey, boxKey } },
      z.object({}),
    );
    told = true;
  }
  return told;
}
