import { can, type Member, type Permission, type SessionReply } from '@obt/rules';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Context } from '../context';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { followKey, hashOf, randomId } from '../secrets';
import { identityOf } from './identity';
import { signPass } from './pass';
import { seatsOf } from './seats';

const ACCESS_LIFE_MS = HOUR_MS;
export const SESSION_LAPSE_MS = 365 * DAY_MS;
const TOKENS_REMEMBERED = 50_000;
export const SYNC_NOTED_EVERY_MS = 5 * MINUTE_MS;
const REFRESH_TOKEN_LENGTH = 43;

export interface Caller {
  userId: string;
  sessionId: string;
  syncedAt?: number | null;
}

function signAccess({ key, clock }: Context, { userId, sessionId }: Caller): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(clock() + ACCESS_LIFE_MS))
    .sign(key);
}

/** Starts a session or, given its id and token again, repeats the answer that may never have arrived. */
export async function issueSession(
  context: Context,
  trx: Db,
  userId: string,
  deviceId: string,
  { sessionId = randomId(), refreshToken = randomId(REFRESH_TOKEN_LENGTH) } = {},
) {
  const now = context.clock();
  const device = { user_id: userId, device_id: deviceId };
  const earlier = trx
    .selectFrom('sessions')
    .select('id')
    .where((eb) => eb.and(device));
  await trx.deleteFrom('sessions').where('id', '=', sessionId).execute();
  await endSessions(trx, await earlier.execute());
  await trx
    .insertInto('sessions')
    .values({ id: sessionId, ...device, token_hash: hashOf(refreshToken), created_at: now, seen_at: now })
    .execute();
  const { email } = await trx.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirstOrThrow();
  const accessToken = await signAccess(context, { userId, sessionId });
  const pass = await signPass(context, trx, sessionId);
  const { serverKey } = identityOf(context.key);
  return { sessionId, reply: { accessToken, refreshToken, userId, email, pass, serverKey } satisfies SessionReply };
}

export async function endSessions(trx: Db, sessions: { id: string }[]): Promise<void> {
  for (const { id } of sessions) {
    await trx.deleteFrom('sessions').where('id', '=', id).execute();
    await trx
      .insertInto('ended_sessions')
      .values({ id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function resume({ db, clock }: Context, by: { id: string } | { token_hash: string }): Promise<Caller> {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
  const now = clock();
  if (!session || now - session.seen_at > SESSION_LAPSE_MS) throw new Refusal('unauthorized');
  if (now - session.seen_at > DAY_MS) {
    await db.updateTable('sessions').set({ seen_at: now }).where('id', '=', session.id).execute();
  }
  return { userId: session.user_id, sessionId: session.id, syncedAt: session.synced_at };
}

/** To within five minutes, so that an idle poll seldom writes. */
export async function noteSynced({ db, clock }: Context, { sessionId, syncedAt }: Caller): Promise<void> {
  if (clock() - (syncedAt ?? 0) < SYNC_NOTED_EVERY_MS) return;
  await db.updateTable('sessions').set({ synced_at: clock() }).where('id', '=', sessionId).execute();
}

export async function refreshAccess(context: Context, refreshToken: string): Promise<string> {
  return signAccess(context, await resume(context, { token_hash: hashOf(refreshToken) }));
}

/** The session that a request's access token names. A token is verified once, and remembered until it expires. */
export async function sessionIdOf(context: Context, request: FastifyRequest): Promise<string> {
  const { clock, verified } = context;
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  let claims = verified.get(token);
  if (!claims) {
    await followKey(context);
    // The same key signs passes, which have neither claim.
    const options = { algorithms: ['HS256'], requiredClaims: ['sid', 'exp'], currentDate: new Date(clock()) };
    claims = (await jwtVerify<{ sid: string; exp: number }>(token, context.key, options).catch(() => undefined))
      ?.payload;
    if (verified.size >= TOKENS_REMEMBERED) verified.clear();
    if (claims) verified.set(token, claims);
  }
  if (!claims || 1000 * claims.exp <= clock()) throw new Refusal('unauthorized');
  return claims.sid;
}

/** Looks the session up each time, so that revoking it takes effect at once. */
export const authenticate = async (context: Context, request: FastifyRequest): Promise<Caller> =>
  resume(context, { id: await sessionIdOf(context, request) });

/** Route options that turn strangers away before their body is read, and leave the caller for `callerOf`. */
export const signedIn = (context: Context) => ({
  config: { isSignedIn: true },
  async onRequest(request: FastifyRequest) {
    request.setDecorator('caller', await authenticate(context, request));
  },
});

export const callerOf = (request: FastifyRequest) => request.getDecorator<Caller>('caller');

export async function requireMember(
  db: Db,
  { userId }: Caller,
  orgId: string,
  permission: Permission,
): Promise<Member> {
  const member = (await seatsOf(db, userId)).find((seat) => seat.orgId === orgId)?.member;
  if (!member || !can(member, permission)) throw new Refusal('forbidden');
  return member;
}
