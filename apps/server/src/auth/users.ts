import { row, TEAM_SCOPE } from '@obt/rules';
import { changeScope } from '../db/counter';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { randomId } from '../secrets';
import { seatsOf } from './seats';

/** The user with this address, made if need be. With null, always a new one. */
export async function userFor(trx: Db, email: string | null): Promise<string> {
  const { id } = await trx
    .insertInto('users')
    .values({ id: randomId(), email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Lets a user open a membership, and shows their address to its admins. */
export async function seat(trx: Db, userId: string, orgId: string, memberId: string): Promise<void> {
  await trx
    .insertInto('seats')
    .values({ user_id: userId, org_id: orgId, member_id: memberId })
    .onConflict((conflict) => conflict.columns(['user_id', 'org_id']).doUpdateSet({ member_id: memberId }))
    .execute();
  const { email } = await trx.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirstOrThrow();
  if (email) await changeScope(trx, orgId, TEAM_SCOPE, () => [row('contact', { id: memberId, email })]);
}

/** Gives one user the memberships of another, and nothing in return. */
export async function shareSeats(trx: Db, fromUserId: string, toUserId: string): Promise<void> {
  const theirs = await seatsOf(trx, toUserId);
  for (const { orgId, member } of await seatsOf(trx, fromUserId)) {
    const other = theirs.find((held) => held.orgId === orgId)?.member;
    if (!member.active) continue;
    if (other?.active && other.id !== member.id) throw new Refusal('alreadyMember');
    await seat(trx, toUserId, orgId, member.id);
  }
}
