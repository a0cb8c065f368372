import { can, canSee, fields, MAX_CHUNK_BYTES, row } from '@obt/rules';
import type { FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';
import { callerOf, seatsOf, signedIn } from '../auth/sessions';
import type { App, Context } from '../context';
import { changeScope, loadScope } from '../db/counter';
import type { Db, ServerTables } from '../db/tables';
import { Refusal } from '../errors';

type Media = ServerTables['media'];

const params = z.object({ takeId: fields.id });
const inOrg = z.object({ org: fields.id.optional() });

const keyOf = ({ org_id, passage_id, take_id, format }: Media) =>
  `org/${org_id}/passage/${passage_id}/${take_id}.${format}`;

/** What the caller may not hear is not found. An author may always send their own, even once removed. */
async function findMedia(
  db: Db,
  request: FastifyRequest,
  takeId: string,
  org: string | undefined,
  use: 'hear' | 'send',
) {
  for (const { orgId, member } of await seatsOf(db, callerOf(request).userId)) {
    if (org && org !== orgId) continue;
    const media = await db
      .selectFrom('media')
      .selectAll()
      .where('org_id', '=', orgId)
      .where('take_id', '=', takeId)
      .executeTakeFirst();
    if (!media) continue;
    if (use === 'send' && media.author_id === member.id) return media;
    const scope = await loadScope(db, orgId, media.passage_id);
    const take = scope.get('take', takeId);
    const isHeld = scope.get('heldOp', media.op_id) !== undefined;
    if ((take && canSee(member, row('take', take))) || (isHeld && can(member, 'manage'))) return media;
  }
  throw new Refusal('notFound');
}

async function receive({ db, media: store }: Context, media: Media, offset: number, chunk: Uint8Array) {
  const key = keyOf(media);
  if (!(await store.isStored(key))) {
    let staged = await store.stagedBytes(key);
    if (offset === staged && chunk.length > 0) {
      if (offset + chunk.length > media.size) throw new Refusal('tooLarge');
      await store.stage(key, offset, chunk);
      staged += chunk.length;
    }
    if (staged < media.size) return { offset: staged, stored: false };
    if (!(await store.store(key, media.sha256))) throw new Refusal('audioDamaged');
  }
  // Also reached when the file is there and the database doesn't know: after a crash, or a restore.
  if (!media.stored) await db.transaction().execute((trx) => announce(trx, media));
  return { offset: media.size, stored: true };
}

function announce(trx: Db, { org_id, take_id, passage_id }: Media): Promise<void> {
  return changeScope(trx, org_id, passage_id, async (scope) => {
    await trx
      .updateTable('media')
      .set({ stored: 1 })
      .where((eb) => eb.and({ org_id, take_id }))
      .execute();
    const take = scope.get('take', take_id);
    return take ? [row('take', { ...take, uploaded: true })] : [];
  });
}

export function mediaRoutes(app: App, context: Context): void {
  const guard = signedIn(context);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  /** The request that each file is busy with. A phone's retry may overtake its own first try. */
  const writing = new Map<string, Promise<unknown>>();
  async function inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
    const turn = (writing.get(key) ?? Promise.resolve()).then(work, work);
    writing.set(key, turn);
    return turn.finally(() => writing.get(key) === turn && writing.delete(key));
  }

  const querystring = inOrg.extend({ offset: z.coerce.number().int().min(0).default(0) });
  app.post(
    '/media/:takeId',
    { ...guard, bodyLimit: MAX_CHUNK_BYTES, schema: { params, querystring } },
    async (request) => {
      const media = await findMedia(context.db, request, request.params.takeId, request.query.org, 'send');
      const chunk = request.body instanceof Uint8Array ? request.body : new Uint8Array();
      return inTurn(keyOf(media), () => receive(context, media, request.query.offset, chunk));
    },
  );

  app.get(
    '/media/:takeId',
    { ...guard, compress: false, schema: { params, querystring: inOrg } },
    async (request, reply) => {
      const media = await findMedia(context.db, request, request.params.takeId, request.query.org, 'hear');
      if (!(await context.media.isStored(keyOf(media)))) throw new Refusal('audioNotUploaded');
      const ranges = request.headers.range ? parseRange(media.size, request.headers.range) : [];
      if (!Array.isArray(ranges)) throw new Refusal('badRequest', 'The range lies outside the audio.');
      const { start, end } = ranges[0] ?? { start: 0, end: media.size - 1 };
      if (ranges[0]) reply.code(206).header('content-range', `bytes ${start}-${end}/${media.size}`);
      return reply
        .headers({ 'accept-ranges': 'bytes', 'content-length': end - start + 1 })
        .type(media.format === 'm4a' ? 'audio/mp4' : 'audio/aac')
        .send(context.media.read(keyOf(media), start, end));
    },
  );
}
