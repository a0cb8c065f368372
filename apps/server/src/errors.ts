import type { ErrorCode } from '@obt/rules';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Log } from './context';

const ANSWERS: Record<ErrorCode, [status: number, message: string]> = {
  alreadyMember: [409, 'That email address belongs to another member of the organization.'],
  appTooOld: [426, 'This app is too old for the server. Update the app; its unsent work is kept.'],
  audioDamaged: [422, "The audio doesn't match the size and SHA-256 in its op. Send it again from the start."],
  audioNotUploaded: [409, "This take's audio hasn't reached the server yet."],
  badRequest: [400, "The request couldn't be read."],
  busy: [503, 'The database is busy, or the disk is full. Try again.'],
  codeRefused: [400, 'The code is wrong, used or expired.'],
  forbidden: [403, "Your role doesn't allow this."],
  linkInvalid: [410, 'Invite no longer valid'],
  mailUnavailable: [503, "This server can't send email."],
  noMp3: [501, 'MP3 needs ffmpeg, with LAME, on the server. Install it, or export as .m4a.'],
  nothingToExport: [404, 'No passage here has audio that may be exported.'],
  notFound: [404, 'Not found.'],
  serverError: [500, 'The server has a problem.'],
  serverTooOld: [426, 'This server is too old for the app. Update the server; unsent work is kept.'],
  tooLarge: [413, 'The body is larger than this route allows.'],
  tooManyTries: [429, 'Too many tries. Wait, then try again.'],
  unauthorized: [401, 'Sign in first.'],
};

/** A mistake of the operator's, shown without a stack trace. */
export class UsageError extends Error {}

export class Refusal extends Error {
  constructor(
    readonly reason: ErrorCode,
    message = ANSWERS[reason][1],
  ) {
    super(message);
  }
}

/** A locked or absent database, a deadlock or a full disk: nothing is wrong with the request. */
const isBusy = ({ code = '' }: { code?: string }) =>
  /^(SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN)|ENOSPC|EDQUOT|ECONNREFUSED|(08|40|53|57)\w{3}$)/.test(code);

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isBusy(error)) return new Refusal('busy');
  if (error.statusCode === 413) return new Refusal('tooLarge');
  if (error.validation) return new Refusal('badRequest', error.message);
  return new Refusal(error.statusCode && error.statusCode < 500 ? 'badRequest' : 'serverError');
}

export function answerError(log: Log) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const { reason, message } = asRefusal(error);
    // The route's pattern and not its URL, which may hold a token.
    if (reason === 'serverError' || reason === 'busy')
      log(error.message, {
        level: 'error',
        method: request.method,
        route: request.routeOptions.url,
        stack: error.stack,
      });
    return reply.code(ANSWERS[reason][0]).type('application/json').send({ error: reason, message });
  };
}
