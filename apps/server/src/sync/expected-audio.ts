import { recordingOf, type Op } from '@obt/rules';
import { anyOf } from '@obt/store';
import type { Db, Media } from '../db/tables';

function mediaOf(op: Op): Media | undefined {
  const recording = recordingOf(op);
  if (!recording) return undefined;
  const { size, sha256, format } = recording.audio;
  return {
    org_id: op.orgId,
    take_id: recording.takeId,
    passage_id: recording.scopeId,
    size,
    sha256,
    format,
    stored: 0,
  };
}

const NAMES_A_FILE = ['passage_id', 'size', 'sha256', 'format'] as const;

/** The audio that these ops tell of. A take's id names one file in the organization, though a command sees one scope. */
export async function expectedAudio(trx: Db, orgId: string, ops: Op[]) {
  const told = new Map(ops.map((op) => [op, mediaOf(op)]));
  const takeIds = [...told.values()].flatMap((media) => media?.take_id ?? []);
  const listed = trx.selectFrom('media').selectAll().where('org_id', '=', orgId).where('take_id', 'in', anyOf(takeIds));
  const known = new Map((takeIds.length > 0 ? await listed.execute() : []).map((media) => [media.take_id, media]));
  const added: Media[] = [];
  return {
    isOfAnotherFile(op: Op): boolean {
      const media = told.get(op);
      const first = media && known.get(media.take_id);
      return !!media && !!first && NAMES_A_FILE.some((field) => first[field] !== media[field]);
    },
    expect(op: Op): void {
      const media = told.get(op);
      if (!media || known.has(media.take_id)) return;
      known.set(media.take_id, media);
      added.push(media);
    },
    async store(): Promise<void> {
      if (added.length > 0) await trx.insertInto('media').values(added).execute();
    },
  };
}
