import type { Media } from '../db/tables';
import { allMedia, announce, inspect, type Library } from './library';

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
    const found = await inspect(store, media);
    if ((found === 'sound') !== Boolean(media.stored)) await announce(library, media);

    if (found === 'sound') verified.sound += 1;
    else if (found === 'damaged' || media.stored) verified.lost.push({ media, problem: found });
    else verified.absent += 1;
    onProgress(verified.sound + verified.lost.length + verified.absent);
  }
  return verified;
}
