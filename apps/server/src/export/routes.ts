import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { exportBody, exportReply, fields, type ExportReply, type ExportRequest } from '@obt/rules';
import contentDisposition from 'content-disposition';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { callerOf, requireMember, resume, signedIn } from '../auth/sessions';
import { DAY_MS, MINUTE_MS, type App, type Context } from '../context';
import { Refusal } from '../errors';
import { sendRange } from '../media/ranges';
import { mac } from '../secrets';
import { Converter } from './converter';
import type { Export } from './make';

/** Long enough for a download over a weak link to be taken up again. */
const LINK_LIFE_MS = DAY_MS;
const ANSWER_WITHIN_MS = 500;
const FORGOTTEN_MS = MINUTE_MS;

interface Ticket {
  orgId: string;
  sessionId: string;
  request: ExportRequest;
}

async function* between(stream: Readable, { start, end }: { start: number; end: number }) {
  let at = 0;
  for await (const piece of stream as AsyncIterable<Buffer>) {
    if (at + piece.length > start) yield piece.subarray(Math.max(0, start - at), end + 1 - at);
    if ((at += piece.length) > end) return;
  }
}

export function exportRoutes(app: App, context: Context): void {
  const { db, clock, exporting } = context;
  if (!exporting) return;
  const converter = new Converter(context, exporting.folder, exporting.ffmpeg);
  const key = Buffer.from(mac(context.key, 'export links'));
  const running = new Map<string, { done: number; total: number; made: Promise<Export> }>();
  app.addHook('onClose', () => converter.stop());

  // Loaded when first needed, since it brings the tables of books and verses.
  const make = async (orgId: string, request: ExportRequest, onProgress = (_done: number, _total: number) => {}) =>
    (await import('./make')).makeExport(db, converter, orgId, request, onProgress);

  /** Asking again gives the progress. Nothing but the converted audio is kept, so a restart loses only seconds. */
  const schema = { params: z.object({ orgId: fields.id }), body: exportBody, response: { 200: exportReply } };
  app.post('/orgs/:orgId/exports', { ...signedIn(context), schema }, async (request): Promise<ExportReply> => {
    const { orgId } = request.params;
    const { sessionId } = callerOf(request);
    await requireMember(db, callerOf(request), orgId, 'coordinate');
    const ticket: Ticket = { orgId, sessionId, request: request.body };
    const name = JSON.stringify(ticket);
    const job = running.get(name) ?? {
      done: 0,
      total: 0,
      made: make(orgId, request.body, (done, total) => void Object.assign(job, { done, total })),
    };
    const forget = () => running.get(name) === job && running.delete(name);
    if (!running.has(name)) {
      running.set(name, job);
      void job.made
        .catch(() => {})
        .then(() => setTimeout(FORGOTTEN_MS, null, { ref: false }))
        .then(forget);
    }
    const made = await Promise.race([job.made, setTimeout(ANSWER_WITHIN_MS)]).catch(
      (error: unknown) => (forget(), Promise.reject(error)),
    );
    const { done, total } = job;
    if (!made) return { done, total };
    forget();
    const token = await new SignJWT({ ...ticket })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(new Date(clock() + LINK_LIFE_MS))
      .sign(key);
    return {
      done,
      total,
      file: { name: made.name, bytes: made.size, missing: made.missing, path: `/export?ticket=${token}` },
    };
  });

  /** A link, since a browser's download sends no header. It lasts only while its maker is signed in and may export. */
  const querystring = z.object({ ticket: z.string() });
  app.get('/export', { compress: false, schema: { querystring } }, async (request, reply) => {
    const { payload } = await jwtVerify<Ticket>(request.query.ticket, key, { currentDate: new Date(clock()) }).catch(
      () => {
        throw new Refusal('unauthorized', 'This link has lapsed. Export again in the app.');
      },
    );
    await requireMember(db, await resume(context, { id: payload.sessionId }), payload.orgId, 'coordinate');
    const made = await make(payload.orgId, payload.request);
    reply.type(made.type).header('content-disposition', contentDisposition(made.name));
    return sendRange(request, reply, made, (range) =>
      Readable.from(between(made.open(), range), { objectMode: false }),
    );
  });
}
