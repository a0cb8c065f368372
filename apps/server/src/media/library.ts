import { row } from '@obt/rules';
import type { AppOptions } from '../context';
import { changeScope } from '../db/counter';
import type { Db, Media } from '../db/tables';
import { ABANDONED_MS, schedule, scheduleEmptying } from '../jobs/schedule';
import { sha256Of, type MediaStore } from './store';

/** The audio files together with the database that lists them. */
export type Library = Pick<AppOptions, 'db' | 'media' | 'clock'>;

export const keyOf = ({ org_id, passage_id, take_id, format }: Media) =>
  `org/${org_id}/passage/${passage_id}/${take_id}.${format}`;

export const findMedia = (db: Db, orgId: string, takeId: string) =>
  db.selectFrom('media').selectAll().where('org_id', '=', orgId).where('take_id', '=', takeId).executeTakeFirst();

/** Every take that the server has been told of, a page at a time. */
export async function* allMedia(db: Db): AsyncGenerator<Media> {
  for (let last: Media | undefined; ;) {
    const { org_id = '', take_id = '' } = last ?? {};
    const page: Media[] = await db
      .selectFrom('media')
      .selectAll()
      .where(({ eb, refTuple, tuple }) => eb(refTuple('org_id', 'take_id'), '>', tuple(org_id, take_id)))
      .orderBy('org_id')
      .orderBy('take_id')
      .limit(1_000)
      .execute();
    yield* page;
    if (!(last = page.at(-1))) return;
  }
}

/** Sets a file aside if it doesn't match its hash. */
export async function inspect(store: MediaStore, media: Media): Promise<'sound' | 'damaged' | 'missing'> {
  const key = keyOf(media);
  if (!(await store.isStored(key))) return 'missing';
  if ((await sha256Of(store.read(key))) === media.sha256) return 'sound';
  await store.setAside(key);
  return 'damaged';
}

/** True if that is news. */
export async function setStored(trx: Db, { org_id, take_id }: Media, isStored: boolean): Promise<boolean> {
  const stored = isStored ? 1 : 0;
  const changed = await trx
    .updateTable('media')
    .set({ stored })
    .where((eb) => eb.and({ org_id, take_id }))
    .where('stored', '!=', stored)
    .returning('take_id')
    .executeTakeFirst();
  return changed !== undefined;
}

/** Makes the records say whether the file is there. Phones that hold a take which is not `uploaded` send it. */
export function announce({ db, media: store, clock }: Library, media: Media): Promise<void> {
  return db.transaction().execute((trx) =>
    changeScope(trx, media.org_id, media.passage_id, async (scope) => {
      const uploaded = await store.isStored(keyOf(media));
      if (!(await setStored(trx, media, uploaded))) return undefined;
      const take = scope.get('take', media.take_id);
      const { org_id, take_id } = media;
      // A phone sends an emptied take again because a waiting op uses it, and would do so after every emptying.
      if (take?.purged) await schedule(trx, { kind: 'emptyTrash', org_id, take_id }, clock() + ABANDONED_MS);
      else if (take) await scheduleEmptying(trx, org_id, take);
      return take ? [row('take', { ...take, uploaded })] : [];
    }),
  );
}
