import { audiencesOf, TEAM_SCOPE } from '@obt/rules';
import { anyOf, loadScopes } from '@obt/store';
import type { Device, Seat } from '../device';
import { audioFileId, unsentAudio } from './audio';
import { rebuild } from './overlay';
import type { PhoneDb } from './tables';

/** Removes the rows that nobody on this phone may see any more. Call it while the ops are taken off. */
export async function dropUnseenRows(trx: PhoneDb, orgId: string): Promise<void> {
  const seats = await trx.selectFrom('seats').selectAll().where('org_id', '=', orgId).execute();
  const team = (await loadScopes(trx, orgId, [TEAM_SCOPE]))(TEAM_SCOPE);
  // A person's cursor counts on all that they could see at their own last pull, whatever others have learnt since.
  const audiences = seats.flatMap((seat) => {
    const member = team.get('member', seat.member_id);
    return [...(JSON.parse(seat.audiences ?? '[]') as string[]), ...(member ? audiencesOf(member) : [])];
  });
  await trx.deleteFrom('records').where('org_id', '=', orgId).where('audience', 'not in', anyOf(audiences)).execute();
}

/** Removes audio whose take has left this phone, unless it may be the only copy. */
export async function dropUnseenAudio({ db, files }: Device, orgId: string): Promise<void> {
  const unseen = await db
    .selectFrom('audio')
    .select('take_id')
    .where('org_id', '=', orgId)
    .where(({ or, not, exists, eb, selectFrom }) =>
      or([eb('on_server', '=', 1), not(exists(selectFrom('ops').select('id').whereRef('ops.id', '=', 'audio.op_id')))]),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('records')
            .select('id')
            .whereRef('records.org_id', '=', 'audio.org_id')
            .whereRef('scope', '=', 'passage_id')
            .where('kind', '=', 'take')
            .whereRef('id', '=', 'take_id')
            .where('data', 'is not', null),
        ),
      ),
    )
    .execute();
  for (const { take_id } of unseen) {
    await files.remove(audioFileId(orgId, take_id));
    await db.deleteFrom('audio').where('org_id', '=', orgId).where('take_id', '=', take_id).execute();
  }
  await db.deleteFrom('download_parts').where('org_id', '=', orgId).execute();
}

export async function hasUnsentWork(db: PhoneDb, memberId: string): Promise<boolean> {
  const op = db.selectFrom('ops').select('id').where('confirmed', '=', 0).where('member_id', '=', memberId);
  const audio = unsentAudio(db).select('take_id as id').where('ops.member_id', '=', memberId);
  const sitting = db.selectFrom('sittings').select('id').where('member_id', '=', memberId);
  return (await op.unionAll(audio).unionAll(sitting).limit(1).execute()).length > 0;
}

/** Wipes an organization for one person, leaving what others on this phone need. False if work is still unsent. */
export async function forgetSeat(device: Device, { userId, orgId, memberId }: Seat): Promise<boolean> {
  const forgotten = await device.db.transaction().execute(async (trx) => {
    const holders = await trx.selectFrom('seats').select('user_id').where('member_id', '=', memberId).execute();
    const isLastHolder = holders.every(({ user_id }) => user_id === userId);
    if (isLastHolder && (await hasUnsentWork(trx, memberId))) return false;
    await rebuild(trx, orgId, 'all', async () => {
      await trx.deleteFrom('seats').where('user_id', '=', userId).where('org_id', '=', orgId).execute();
      await dropUnseenRows(trx, orgId);
      if (!isLastHolder) return;
      await trx.deleteFrom('ops').where('member_id', '=', memberId).execute();
      await trx.deleteFrom('preferences').where('owner', '=', memberId).execute();
    });
    return true;
  });
  if (forgotten) await dropUnseenAudio(device, orgId);
  return forgotten;
}
