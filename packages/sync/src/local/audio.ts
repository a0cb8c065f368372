import type { PhoneDb } from './tables';

/** The name of a take's file on this phone, which the player also takes. */
export const audioFileId = (orgId: string, takeId: string) => `${orgId}_${takeId}`;

export async function hasAudio(db: PhoneDb, orgId: string, takeId: string): Promise<boolean> {
  const query = db.selectFrom('audio').select('size').where('org_id', '=', orgId).where('take_id', '=', takeId);
  return (await query.executeTakeFirst()) !== undefined;
}

/** Audio that is on this phone and that the server has not confirmed. The audio of a refused op stays here. */
export const unsentAudio = (db: PhoneDb) =>
  db
    .selectFrom('audio')
    .leftJoin('ops', 'ops.id', 'audio.op_id')
    .where('on_server', '=', 0)
    .where('ops.status', 'is not', 'refused');
