import { can, TEAM_SCOPE, type Member, type Permission, type SessionReply } from '@obt/rules';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Context } from '../context';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { hashOf, randomId } from '../secrets';

const ACCESS_LIFE_MS = HOUR_MS;
export const SESSION_LAPSE_MS = 365 * DAY_MS;
const REFRESH_TOKEN_LENGTH = 43;

export interface Caller {
  userId: string;
  sessionId: string;
}

export interface ServerSeat {
  orgId: string;
  member: Member;
}

function signAccess({ key, clock }: Context, { userId, sessionId }: Caller): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(clock() + ACCESS_LIFE_MS))
    .sign(key);
}

/** Starts a session or, given the id of one whose tokens never arrived, issues it anew. */
export async function issueSession(
  context: Context,
  trx: Db,
  userId: string,
  deviceId: string,
  sessionId = randomId(),
) {
  const refreshToken = randomId(REFRESH_TOKEN_LENGTH);
  const now = context.clock();
  const device = { user_id: userId, device_id: deviceId };
  await trx
    .deleteFrom('sessions')
    .where((eb) => eb.or([eb.and(device), eb('id', '=', sessionId)]))
    .execute();
  await trx
    .insertInto('sessions')
    .values({ id: sessionId, ...device, token_hash: hashOf(refreshToken), created_at: now, seen_at: now })
    .execute();
  const { email } = await trx.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirstOrThrow();
  const accessToken = await signAccess(context, { userId, sessionId });
  return { sessionId, reply: { accessToken, refreshToken, userId, email } satisfies SessionReply };
}

async function resume({ db, clock }: Context, by: { id: string } | { token_hash: string }): Promise<Caller> {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
  const now = clock();
  if (!session || now - session.seen_at > SESSION_LAPSE_MS) throw new Refusal('unauthorized');
  if (now - session.seen_at > 5 * MINUTE_MS) {
    await db.updateTable('sessions').set({ seen_at: now }).where('id', '=', session.id).execute();
  }
  return { userId: session.user_id, sessionId: session.id };
}

export async function refreshAccess(context: Context, refreshToken: string): Promise<string> {
  return signAccess(context, await resume(context, { token_hash: hashOf(refreshToken) }));
}

/** Looks the session up each time, so that revoking it takes effect at once. */
export async function authenticate(context: Context, request: FastifyRequest): Promise<Caller> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const options = { algorithms: ['HS256'], currentDate: new Date(context.clock()) };
  const verified = await jwtVerify<{ sid: string }>(token, context.key, options).catch(() => undefined);
  if (!verified) throw new Refusal('unauthorized');
  return resume(context, { id: verified.payload.sid });
}

/** Route options that turn strangers away before their body is read, and leave the caller for `callerOf`. */
export const signedIn = (context: Context) => ({
  async onRequest(request: FastifyRequest) {
    request.setDecorator('caller', await authenticate(context, request));
  },
});

export const callerOf = (request: FastifyRequest) => request.getDecorator<Caller>('caller');

/** Includes memberships that were removed. */
export async function seatsOf(db: Db, userId: string): Promise<ServerSeat[]> {
  const seats = await db
    .selectFrom('seats')
    .innerJoin('records', (join) =>
      join
        .onRef('records.org_id', '=', 'seats.org_id')
        .on('scope', '=', TEAM_SCOPE)
        .on('kind', '=', 'member')
        .onRef('records.id', '=', 'member_id'),
    )
    .select(['seats.org_id', 'data'])
    .where('user_id', '=', userId)
    .orderBy('seats.org_id')
    .execute();
  return seats.map(({ org_id, data }) => ({ orgId: org_id, member: JSON.parse(data as string) as Member }));
}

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
