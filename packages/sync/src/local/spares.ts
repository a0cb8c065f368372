import type { Device } from '../device';
import { audioFileId, isAudio, readAudio, type AudioKey } from './audio';
import type { PhoneDb } from './tables';

/** A power cut can empty a file that was just written, but not the database. So a new recording is in both for a while. */

function dropOnceSettled({ db, clock, files }: Device, key: AudioKey): void {
  // One that stays is dropped after the next start.
  const drop = () =>
    void db
      .deleteFrom('spares')
      .where(isAudio(key))
      .execute()
      .catch(() => {});
  clock.after(files.settleMs ?? 0, drop);
}

export async function keepSpare(device: Device, trx: PhoneDb, key: AudioKey, bytes: Uint8Array): Promise<void> {
  if (!device.files.settleMs) return;
  await trx
    .insertInto('spares')
    .values({ ...key, bytes })
    .execute();
  dropOnceSettled(device, key);
}

export async function restoreFromSpares(device: Device): Promise<void> {
  const { db, files } = device;
  for (const { bytes, ...key } of await db.selectFrom('spares').selectAll().execute()) {
    const fileId = audioFileId(key.org_id, key.take_id);
    const file = await files.read(fileId);
    const isWhole = file?.length === bytes.length && (await device.sha256(file)) === (await device.sha256(bytes));
    if (!isWhole && (await readAudio(db, key))) await files.write(fileId, bytes);
    dropOnceSettled(device, key);
  }
}
