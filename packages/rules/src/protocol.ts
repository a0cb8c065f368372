import { z } from 'zod';
import type { Columns } from './columns';
import { email, id, linkToken, name, publicKey, sha256, signature, signInCode } from './fields';
import { ROLES } from './model';
import { opResultSchema, opSchema } from './op';

/** The HTTP API's bodies. The server checks requests against them, and the phone checks replies. */

/** The app sends its version in this header. It rises only when an older app or server would misread the other. */
export const PROTOCOL = { header: 'obt-protocol', version: 1, oldestServed: 1 };

/** In characters of JSON, before compression. */
export const PAGE_SIZE = { least: 20_000, most: 1_000_000 };
export const MAX_PUSH_OPS = 500;
export const MAX_PUSH_BYTES = 8_000_000;

export const ERROR_CODES = [
  'alreadyMember',
  'appTooOld',
  'audioDamaged',
  'audioNotUploaded',
  'badRequest',
  'busy',
  'codeRefused',
  'forbidden',
  'linkInvalid',
  'mailUnavailable',
  'noMp3',
  'notFound',
  'nothingToExport',
  'serverError',
  'serverTooOld',
  'tooLarge',
  'tooManyTries',
  'unauthorized',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** The body of every answer that is not a success. */
export const errorReply = z.object({ error: z.enum(ERROR_CODES), message: z.string() });
export const emptyReply = z.object({});

export const requestCodeBody = z.object({ email, language: z.string().max(35).optional() });
export const verifyCodeBody = z.object({ email, code: signInCode, deviceId: id });
export const refreshBody = z.object({ refreshToken: z.string().max(100) });
export const signOutBody = z.object({ tokenHash: sha256 });
export const refreshReply = z.object({ accessToken: z.string() });
/** The server's signed word on a session and its memberships, for a restored server that has forgotten them. */
const pass = z.string().max(50_000);
export const rejoinBody = refreshBody.extend({ pass });
export const sessionReply = refreshReply.extend({
  refreshToken: z.string(),
  userId: id,
  email: z.string().nullable(),
  pass,
  /** A phone pins it, to know the same server at another address and another server at the same. */
  serverKey: publicKey,
});
export type SessionReply = z.infer<typeof sessionReply>;

export const serverQuery = z.object({ challenge: linkToken });
/** `url` is where others reach it, if it knows. */
export const serverReply = z.object({ serverKey: publicKey, proof: signature, url: z.string().optional() });
export const phoneKeyBody = z.object({ signKey: publicKey, boxKey: publicKey });

/** Links and QR codes carry the server's address, so a phone needs nothing typed. */
export const joinLink = (serverUrl: string, token: string) => `${serverUrl}/join/${token}`;

/** What such a link offers. */
export const linkReply = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('invite'), orgName: z.string(), role: z.enum(ROLES) }),
  z.object({ kind: z.literal('newOrganization'), orgName: z.string().nullable() }),
  z.object({ kind: z.literal('signIn'), orgName: z.string(), displayName: z.string() }),
]);
export type Link = z.infer<typeof linkReply>;

export const acceptLinkBody = z.object({
  deviceId: id,
  /** A secret that the phone repeats when it tries again, so that a lost reply spends nothing. */
  attempt: linkToken,
  displayName: name.optional(),
  orgName: name.optional(),
});
/** `session` is null when the caller was signed in and stays so. */
export const acceptLinkReply = z.object({ orgId: id, session: sessionReply.nullable(), pass });

export const signInLinkReply = z.object({ token: linkToken, expiresAt: z.number() });
export const devicesReply = z.object({
  devices: z.array(
    z.object({ id, memberId: id, deviceId: id, signedInAt: z.number(), syncedAt: z.number().nullable() }),
  ),
});

export const pullReply = z.object({
  cursor: z.string(),
  /** About how many rows are still to come. Zero on the last page. */
  left: z.int().min(0),
  /** The database was put back from an older copy, and these pages start again from nothing. */
  restored: z.boolean(),
  /** Every membership of the caller. `removed` is the explicit word that wipes an organization from a phone. */
  orgs: z.array(z.object({ orgId: id, memberId: id, removed: z.boolean(), rows: z.custom<Columns[]>(Array.isArray) })),
});
export type PullReply = z.infer<typeof pullReply>;

export const pullQuery = z.object({
  since: z.string().max(20_000).optional(),
  /** Witnesses and other people's cursors, joined by `~`: writes that this phone counts on the server to remember. */
  saw: z.string().max(20_000).optional(),
  size: z.coerce.number().int().min(PAGE_SIZE.least).max(PAGE_SIZE.most).default(PAGE_SIZE.most),
});
/** The server's signed word that it ran an op, and when. A phone sends it back with the op after a restore. */
const receipt = z.string().max(100).optional();
/** A teammate's op has the `signature` of the phone that made it. */
const pushedOp = opSchema.extend({ receipt, signature: signature.optional() });
export const pushBody = pullQuery.extend({ ops: z.array(pushedOp).max(MAX_PUSH_OPS) });
export type PushedOp = z.infer<typeof pushBody>['ops'][number];
const pushResult = opResultSchema.and(z.object({ receipt }));
export type PushResult = z.infer<typeof pushResult>;
/** One result for each op, in order, then what a pull from `since` would give. */
export const pushReply = pullReply.extend({ results: z.array(pushResult) });

/**
 * How much of a take the server has. `stored` means checked, and safe on its disk. The `witness` that comes with it
 * goes into the next pull, so that a restore to the moment before the upload is noticed.
 */
export const uploadReply = z.object({ offset: z.int().min(0), stored: z.boolean(), witness: z.string().optional() });
