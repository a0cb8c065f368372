import { heldRecording, OP_FORMAT, SCOPE_PREFIX, type Op, type Scope } from '@obt/rules';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Device } from '../device';
import type { PhoneDb } from './tables';

export interface AudioKey {
  org_id: string;
  take_id: string;
}

/** The name of a take's file on this phone, which the player also takes. */
export const audioFileId = (orgId: string, takeId: string) => `${orgId}_${takeId}`;

export const isAudio = ({ org_id, take_id }: AudioKey) => sql<boolean>`org_id = ${org_id} and take_id = ${take_id}`;

export const readAudio = (db: PhoneDb, key: AudioKey) =>
  db.selectFrom('audio').selectAll().where(isAudio(key)).where('unusable', '=', 0).executeTakeFirst();

/** Audio that is on this phone and that the server has not confirmed. The audio of a refused op stays here. */
export const unsentAudio = (db: PhoneDb) =>
  db
    .selectFrom('audio')
    .leftJoin('ops', 'ops.id', 'audio.op_id')
    .where('on_server', '=', 0)
    .where('unusable', '=', 0)
    .where('ops.status', 'is not', 'refused');

/** A field of the take that a row of `audio` belongs to, or null if this phone has no such take. */
export const ofItsTake = <T>(path: string) => sql<T | null>`(
  select data ->> ${sql.lit(path)} from records
  where records.org_id = audio.org_id and scope = audio.passage_id and kind = 'take' and records.id = audio.take_id)`;

/** Marks the audio first, so that a kill halfway leaves no row that promises a file. The next call finishes the job. */
export async function removeAudio({ db, files }: Device, which: Expression<SqlBool>): Promise<void> {
  // What the server has under the id of such a take is someone else's audio.
  const isOnlyHere = sql<boolean>`exists (select 1 from ops where ops.id = audio.op_id and reason = 'idTaken')`;
  await db
    .updateTable('audio')
    .set({ unusable: 1, on_server: 1 })
    .where(sql<boolean>`(${which}) and not ${isOnlyHere}`)
    .execute();
  const doomed = db
    .selectFrom('audio')
    .select(['org_id', 'take_id'])
    .where('unusable', '=', 1)
    .where('on_server', '=', 1);
  for (const key of await doomed.execute()) {
    await files.remove(audioFileId(key.org_id, key.take_id));
    await db.deleteFrom('audio').where(isAudio(key)).where('unusable', '=', 1).execute();
  }
}

/** The op that a teammate's take came from, as far as its row tells. */
export function originOf(orgId: string, scope: Scope, takeId: string): Op | undefined {
  const take = scope.get('take', takeId);
  if (!take) {
    const held = heldRecording(scope, takeId)?.op;
    return held?.command === 'rescueTake' ? (held.args.op as Op) : held;
  }
  const { id, authorId, position, createdAt, shared, uploaded, deletedAt, purged, ...told } = take;
  const study = scope.id.startsWith(SCOPE_PREFIX.term) ? 'recordTerm' : 'recordStudy';
  const command = { draft: 'recordTake', backTranslation: 'recordTake', note: 'recordNote', study }[take.kind];
  const place = take.kind === 'study' ? { scopeId: scope.id } : { passageId: scope.id };
  const sender = { orgId, memberId: authorId, deviceId: authorId, seq: position + 1 };
  return { id, ...sender, command, format: OP_FORMAT, at: createdAt, args: { ...told, ...place, takeId } };
}
