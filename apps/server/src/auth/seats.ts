import { TEAM_SCOPE, type Member } from '@obt/rules';
import type { Db } from '../db/tables';

export interface ServerSeat {
  orgId: string;
  member: Member;
}

/** Includes memberships that were removed. */
export async function seatsOf(db: Db, userId: string): Promise<ServerSeat[]> {
  const seats = await db
    .selectFrom('seats')
    .innerJoin('records', (join) =>
      join
        .onRef('records.org_id', '=', 'seats.org_id')
        .on('scope', '=', TEAM_SCOPE)
        .on('kind', '=', 'member')
        .onRef('records.id', '=', 'member_id'),
    )
    .select(['seats.org_id', 'data'])
    .where('user_id', '=', userId)
    .orderBy('seats.org_id')
    .execute();
  return seats.map(({ org_id, data }) => ({ orgId: org_id, member: JSON.parse(data as string) as Member }));
}

export const sessionsIn = (db: Db, orgId: string) =>
  db.selectFrom('sessions').innerJoin('seats', 'seats.user_id', 'sessions.user_id').where('org_id', '=', orgId);
