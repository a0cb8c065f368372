import type { Media } from '../db/tables';
import { allMedia, announce, keyOf, type Library } from './library';
import { sha256Of } from './store';

export interface Verified {
  sound: number;
  /** The server had these, and now asks the phones for them. */
  lost: { media: Media; problem: 'missing' | 'damaged' }[];
  /** Takes whose audio the server doesn't have, other than those above: still on a phone, or emptied from the trash. */
  absent: number;
}

/** Checks every take's file against its hash, and makes the records agree with what it finds. */
export async function verify(library: Library, onProgress: (checked: number) => void = () => {}): Promise<Verified> {
  const { db, media: store } = library;
  const verified: Verified = { sound: 0, lost: [], absent: 0 };
  for await (const media of allMedia(db)) {
    const key = keyOf(media);
    const exists = await store.isStored(key);
    const isSound = exists && (await sha256Of(store.read(key)).catch(() => '')) === media.sha256;
    if (exists && !isSound) await store.setAside(key);
    if (isSound !== Boolean(media.stored)) await announce(library, media);

    if (isSound) verified.sound += 1;
    else if (exists || media.stored) verified.lost.push({ media, problem: exists ? 'damaged' : 'missing' });
    else verified.absent += 1;
    onProgress(verified.sound + verified.lost.length + verified.absent);
  }
  return verified;
}
