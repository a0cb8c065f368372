import { Readable } from 'node:stream';
import { can, canSee, fields, heldRecording, row, uploadReply, type Member } from '@obt/rules';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { seatsOf } from '../auth/seats';
import { callerOf, signedIn } from '../auth/sessions';
import type { App, Context } from '../context';
import { loadScope } from '../db/counter';
import type { Db, Media } from '../db/tables';
import { Refusal } from '../errors';
import { announce, findMedia, keyOf } from './library';
import { sendRange } from './ranges';
import { Uploads } from './upload';

const TYPES = { m4a: 'audio/mp4', aac: 'audio/aac', mp3: 'audio/mpeg' };

const params = z.object({ takeId: fields.id });
const inOrg = z.object({ org: fields.id.optional() });

async function findOwnMedia(db: Db, request: FastifyRequest, takeId: string, org: string | undefined) {
  for (const { orgId, member } of await seatsOf(db, callerOf(request).userId)) {
    const media = (!org || org === orgId) && (await findMedia(db, orgId, takeId));
    if (media) return { media, member };
  }
  throw new Refusal('notFound');
}

async function mayHear(db: Db, member: Member, { org_id, passage_id, take_id }: Media): Promise<boolean> {
  const scope = await loadScope(db, org_id, passage_id);
  const take = scope.get('take', take_id);
  return (take && canSee(member, row('take', take))) || (can(member, 'manage') && !!heldRecording(scope, take_id));
}

export function mediaRoutes(app: App, context: Context): void {
  const guard = signedIn(context);
  const uploads = new Uploads(context);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/octet-stream', (_, body, done) => done(null, body));

  // Anyone who is or was a member may send any take: only the bytes that match its op's hash are stored.
  const querystring = inOrg.extend({ offset: z.coerce.number().int().min(0).default(0) });
  app.post(
    '/media/:takeId',
    { ...guard, decompress: false, schema: { params, querystring, response: { 200: uploadReply } } },
    async (request) => {
      const { media } = await findOwnMedia(context.db, request, request.params.takeId, request.query.org);
      const body = request.body instanceof Readable ? request.body.iterator({ destroyOnReturn: false }) : undefined;
      return uploads.receive(media, request.query.offset, body ?? []);
    },
  );

  app.get(
    '/media/:takeId',
    { ...guard, compress: false, schema: { params, querystring: inOrg } },
    async (request, reply) => {
      const { media, member } = await findOwnMedia(context.db, request, request.params.takeId, request.query.org);
      if (!(await mayHear(context.db, member, media))) throw new Refusal('notFound');
      if (!(await context.media.isStored(keyOf(media)))) {
        if (media.stored) await announce(context, media);
        throw new Refusal('audioNotUploaded');
      }
      const file = { id: media.sha256, size: media.size };
      return sendRange(request, reply.type(TYPES[media.format]), file, (range) =>
        context.media.read(keyOf(media), range),
      );
    },
  );
}
