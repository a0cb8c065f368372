import { audiencesOf, TEAM_SCOPE } from '@obt/rules';
import { anyOf, loadScopes } from '@obt/store';
import { sql } from 'kysely';
import type { Device, Seat } from '../device';
import { ofItsTake, removeAudio, unsentAudio } from './audio';
import { forgetCarriedRows, rebuild } from './overlay';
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

const tidied = new WeakSet<Device>();

/** Removes audio that was emptied from the trash, and audio that the server has and nobody here may see any more. */
export async function dropUnseenAudio(device: Device): Promise<void> {
  tidied.delete(device);
  // A held take has no row, but stays with its author like the rest of its notice.
  const isOwnAndHeld = sql`exists (select 1 from ops where ops.id = audio.op_id and status = 'held' and not is_carried)`;
  const isUnseen = sql`on_server and ${ofItsTake('id')} is null and not ${isOwnAndHeld}`;
  await removeAudio(device, sql`${ofItsTake('purged')} or (${isUnseen})`);
  await device.db
    .deleteFrom('download_parts')
    .where(({ selectFrom }) => sql`org_id not in ${selectFrom('seats').select('org_id')}`)
    .execute();
  tidied.add(device);
}

/** Does it again if a kill or a failed write may have cut it short. */
export async function finishDroppingAudio(device: Device): Promise<void> {
  if (!tidied.has(device)) await dropUnseenAudio(device);
}

/** A member's own unsent audio, and any of their teammates' that came in a file or that the server is asking for. */
export const unsentAudioOf = (db: PhoneDb, seats: Pick<Seat, 'orgId' | 'memberId'>[]) =>
  unsentAudio(db)
    .where('audio.org_id', 'in', anyOf(seats.map(({ orgId }) => orgId)))
    .where(({ eb, or }) =>
      or([
        eb('ops.id', 'is', null),
        eb('ops.is_carried', '=', 1),
        eb('ops.member_id', 'in', anyOf(seats.map(({ memberId }) => memberId))),
      ]),
    );

/** The ops that these members must see to the server: their own, and those that came in files. */
export const opsInCareOf = (db: PhoneDb, seats: Pick<Seat, 'orgId' | 'memberId'>[]) =>
  db
    .selectFrom('ops')
    .where('org_id', 'in', anyOf(seats.map(({ orgId }) => orgId)))
    .where(sql<boolean>`(is_carried or member_id in ${anyOf(seats.map(({ memberId }) => memberId))})`);

async function hasUnsentWork(db: PhoneDb, seat: Seat): Promise<boolean> {
  const op = opsInCareOf(db, [seat]).select('id').where('confirmed', '=', 0);
  const audio = unsentAudioOf(db, [seat]).select('take_id as id');
  const sitting = db.selectFrom('sittings').select('id').where('member_id', '=', seat.memberId);
  return (await op.unionAll(audio).unionAll(sitting).limit(1).execute()).length > 0;
}

/**
 * Wipes organizations for one person, leaving what others on this phone need. False, with nothing changed, if work is
 * still unsent. `alongside` runs in the same transaction.
 */
export async function forgetSeats(
  device: Device,
  seats: Seat[],
  alongside?: (trx: PhoneDb) => Promise<unknown>,
): Promise<boolean> {
  const forgotten = await device.db.transaction().execute(async (trx) => {
    const lastHeld: Seat[] = [];
    for (const seat of seats) {
      const others = trx.selectFrom('seats').select('user_id').where('member_id', '=', seat.memberId);
      if (await others.where('user_id', '!=', seat.userId).executeTakeFirst()) continue;
      if (await hasUnsentWork(trx, seat)) return false;
      lastHeld.push(seat);
    }
    for (const seat of seats) {
      const { userId, orgId, memberId } = seat;
      await rebuild(trx, orgId, 'all', async () => {
        await trx.deleteFrom('seats').where('user_id', '=', userId).where('org_id', '=', orgId).execute();
        await dropUnseenRows(trx, orgId);
        if (!(await trx.selectFrom('seats').select('user_id').where('org_id', '=', orgId).executeTakeFirst())) {
          await forgetCarriedRows(trx, orgId);
          await trx.deleteFrom('ops').where('org_id', '=', orgId).where('is_carried', '=', 1).execute();
        }
        if (!lastHeld.includes(seat)) return;
        // What was refused exists nowhere else. It shows again when its author signs back in.
        await trx.deleteFrom('ops').where('member_id', '=', memberId).where('status', '!=', 'refused').execute();
        await trx.deleteFrom('preferences').where('owner', '=', memberId).execute();
      });
    }
    await alongside?.(trx);
    return true;
  });
  if (forgotten) await dropUnseenAudio(device);
  return forgotten;
}
