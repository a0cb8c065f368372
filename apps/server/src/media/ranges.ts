import type { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { Refusal } from '../errors';

/** Sends a file, or the part that was asked for if the file is still the one that the caller began. */
export function sendRange(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  { id, size }: { id: string; size: number },
  read: (range: { start: number; end: number }) => Readable,
) {
  const etag = `"${id.slice(0, 16)}"`;
  const ranges = headers.range && (headers['if-range'] ?? etag) === etag ? parseRange(size, headers.range) : [];
  if (!Array.isArray(ranges)) throw new Refusal('badRequest', 'The range lies outside the file.');
  const { start, end } = ranges[0] ?? { start: 0, end: size - 1 };
  if (ranges[0]) reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
  return reply
    .headers({ etag, 'accept-ranges': 'bytes', 'content-length': end - start + 1 })
    .send(read({ start, end }));
}
