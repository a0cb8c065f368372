import { row } from '@obt/rules';
import { sessionsIn } from '../auth/seats';
import { SESSION_LAPSE_MS } from '../auth/sessions';
import { DAY_MS } from '../context';
import { changeScope } from '../db/counter';
import type { Media } from '../db/tables';
import { keyOf, setStored, type Library } from '../media/library';
import { emptiedAt } from './schedule';

/** Removes a deleted take's audio. Gives the time to look again, if it is too soon. */
export async function emptyTrash({ db, media: store, clock }: Library, media: Media): Promise<number | undefined> {
  const { org_id, passage_id, take_id } = media;
  let againAt: number | undefined;
  await db.transaction().execute((trx) =>
    changeScope(trx, org_id, passage_id, async (scope) => {
      const take = scope.get('take', take_id);
      const due = take && emptiedAt(take);
      if (!take || due === undefined) return undefined;
      // A phone that has been away may hold an op that uses the take.
      const phones = await sessionsIn(trx, org_id)
        .select('synced_at')
        .where('member_id', '=', take.authorId)
        .where('seen_at', '>=', clock() - SESSION_LAPSE_MS)
        .execute();
      if (clock() < due || phones.some(({ synced_at }) => (synced_at ?? 0) < due)) {
        againAt = Math.max(due, clock() + DAY_MS);
        return undefined;
      }
      await setStored(trx, media, false);
      return [row('take', { ...take, uploaded: false, purged: true })];
    }),
  );
  if (againAt) return againAt;
  // The file goes only once the records say so, and under their lock, so that the take can't come back meanwhile.
  await db.transaction().execute((trx) =>
    changeScope(trx, org_id, passage_id, async (scope) => {
      const take = scope.get('take', take_id);
      if (take?.purged && !take.uploaded) await store.remove(keyOf(media));
      return undefined;
    }),
  );
}
