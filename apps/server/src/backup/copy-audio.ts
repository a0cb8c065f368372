import { buffer } from 'node:stream/consumers';
import type { Db, Media } from '../db/tables';
import { allMedia, inspect, keyOf } from '../media/library';
import type { MediaStore } from '../media/store';

/** Copies the audio that `db` lists and `to` lacks, checking each file's hash. Gives the takes that could not be copied. */
export async function copyAudio(db: Db, from: MediaStore, to: MediaStore, onProgress: (done: number) => void) {
  const copied = { takes: 0, bytes: 0, failed: [] as Media[] };
  for await (const media of allMedia(db)) {
    if (!media.stored) continue;
    if (await ensureCopy(media, from, to)) {
      copied.takes += 1;
      copied.bytes += media.size;
    } else {
      copied.failed.push(media);
    }
    onProgress(copied.takes + copied.failed.length);
  }
  return copied;
}

async function ensureCopy(media: Media, from: MediaStore, to: MediaStore): Promise<boolean> {
  const key = keyOf(media);
  if ((await inspect(to, media)) === 'sound') return true;
  if (!(await from.isStored(key))) return false;
  await to.discardStaged(key);
  await to.stage(key, 0, await buffer(from.read(key)));
  return to.store(key, media.sha256);
}
