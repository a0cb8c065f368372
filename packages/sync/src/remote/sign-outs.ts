import { readPreference, THIS_PHONE, writePreference } from '../local/preferences';
import type { PhoneDb } from '../local/tables';
import type { Parts } from '../parts';
import type { Pinned } from './api';

/** Signing out works offline, so the server is told later. Until then the token's hash is kept, which opens nothing. */
type SignOut = Pinned & { tokenHash: string };

const KEY = 'signOuts';

const readSignOuts = async (db: PhoneDb) => (await readPreference<SignOut[]>(db, THIS_PHONE, KEY)) ?? [];

export async function noteSignOut(trx: PhoneDb, signOut: SignOut): Promise<void> {
  await writePreference(trx, THIS_PHONE, KEY, [...(await readSignOuts(trx)), signOut]);
}

export async function sendSignOuts({ api, device: { db } }: Parts): Promise<void> {
  async function send({ tokenHash, ...server }: SignOut) {
    await api.endSession(server, tokenHash);
    await db.transaction().execute(async (trx) => {
      const others = (await readSignOuts(trx)).filter((other) => other.tokenHash !== tokenHash);
      await writePreference(trx, THIS_PHONE, KEY, others.length > 0 ? others : undefined);
    });
  }
  await Promise.allSettled((await readSignOuts(db)).map(send));
}
