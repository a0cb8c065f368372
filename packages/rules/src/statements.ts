import type { PhoneKey } from './model';
import type { Op } from './op';

/** The exact texts that get an Ed25519 signature. Each names its purpose, so that none can stand in for another. */
export const statement = {
  op: ({ id, orgId, memberId, deviceId, seq, command, format, at, args }: Op) =>
    JSON.stringify(['op', id, orgId, memberId, deviceId, seq, command, format, at, args]),
  file: (orgId: string, sha256: string) => JSON.stringify(['file', orgId, sha256]),
  phoneKey: (orgId: string, { id, memberId, deviceId, signKey, boxKey }: Omit<PhoneKey, 'seal'>) =>
    JSON.stringify(['phone key', orgId, id, memberId, deviceId, signKey, boxKey]),
  server: (challenge: string) => JSON.stringify(['server', challenge]),
};

export const phoneKeyId = ({ memberId, deviceId }: Pick<Op, 'memberId' | 'deviceId'>) => `${memberId}_${deviceId}`;
