import {
  emptyReply,
  errorReply,
  isOnLan,
  isSafeAddress,
  LINK_TOKEN_LENGTH,
  PROTOCOL,
  refreshReply,
  serverReply,
  statement,
  type ErrorCode,
} from '@obt/rules';
import { gzipSync, strToU8 } from 'fflate';
import type { z } from 'zod';
import type { Changes } from '../changes';
import type { Device, Request } from '../device';
import type { PhoneTables } from '../local/tables';
import { isSignedBy } from '../signatures';

/** `unreachable` also stands for an answer that is not our server's, such as a captive portal's page. */
export class ServerError extends Error {
  constructor(readonly code: ErrorCode | 'unreachable' | 'otherServer' | 'insecure') {
    super(code);
  }
}

export const failedWith = (error: unknown, ...codes: ServerError['code'][]): error is ServerError =>
  error instanceof ServerError && codes.includes(error.code);

export interface Call {
  method: Request['method'];
  path: string;
  json?: unknown;
  bytes?: Uint8Array;
  headers?: Record<string, string>;
  onReceived?: Request['onReceived'];
}

/** Long enough for a 2G link to get a request across. */
const STALL_MS = 60_000;
/** Nothing reports how a request's body is getting on, so it is given the time that 5 kbit/s would need. */
const SLOWEST_MS_PER_BYTE = 1.6;
const LONGEST_SENDING_MS = 120_000;
const COMPRESS_FROM_CHARACTERS = 1_000;

export const refreshTokenKey = (userId: string) => `refresh.${userId}`;

type Signed = Pick<PhoneTables['people'], 'user_id' | 'server_url' | 'server_key' | 'pass'>;
export type Pinned = Pick<Signed, 'server_url' | 'server_key'>;

/** Another laptop can't take an address this quickly without a request failing first. */
const PROOF_LASTS_MS = 10_000;

/** Speaks to the team's server, as nobody or as a person on this phone. */
export class Api {
  private readonly accessTokens = new Map<string, string>();
  private readonly proofs = new Map<string, { serverKey: string; at: number }>();

  constructor(
    private readonly device: Device,
    private readonly changes: Changes,
  ) {}

  rememberAccess(userId: string, accessToken: string): void {
    this.accessTokens.set(userId, accessToken);
  }

  async anonymously<Reply>(serverUrl: string, call: Call, reply: z.ZodType<Reply>): Promise<Reply> {
    return this.parse(await this.send(serverUrl, call), reply);
  }

  async as<Reply>(userId: string, call: Call, reply: z.ZodType<Reply>): Promise<Reply> {
    return this.parse(await this.bytesAs(userId, call), reply);
  }

  async bytesAs(userId: string, call: Call): Promise<Uint8Array> {
    const { db } = this.device;
    const person = await db.selectFrom('people').selectAll().where('user_id', '=', userId).executeTakeFirst();
    if (!person || person.expired) throw new ServerError('unauthorized');
    await this.requireOwnServer(person);
    const withToken = (token: string) =>
      this.send(person.server_url, { ...call, headers: { ...call.headers, authorization: `Bearer ${token}` } });

    const accessToken = this.accessTokens.get(userId);
    try {
      if (accessToken) return await withToken(accessToken);
    } catch (error) {
      if (!failedWith(error, 'unauthorized')) throw error;
    }
    return withToken(await this.refresh(person));
  }

  /** The key that the server at this address proves to have, and the address that it gives others. */
  async identify(serverUrl: string) {
    const challenge = this.device.randomId(LINK_TOKEN_LENGTH);
    const { serverKey, proof, url } = await this.anonymously(
      serverUrl,
      { method: 'GET', path: `/server?challenge=${challenge}` },
      serverReply,
    );
    if (!isSignedBy(serverKey, statement.server(challenge), proof)) throw new ServerError('otherServer');
    this.proofs.set(serverUrl, { serverKey, at: this.device.clock.now() });
    return { serverKey, url };
  }

  /** Without HTTPS, only this tells a team's laptop from another that has been given its address. */
  private async requireOwnServer({ server_url, server_key }: Pinned): Promise<void> {
    if (!isOnLan(server_url)) return;
    const proof = this.proofs.get(server_url);
    const isFresh = proof && Math.abs(this.device.clock.now() - proof.at) < PROOF_LASTS_MS;
    if ((isFresh ? proof : await this.identify(server_url)).serverKey !== server_key)
      throw new ServerError('otherServer');
  }

  async serverUrlOf(userId: string): Promise<string> {
    const person = this.device.db.selectFrom('people').select('server_url').where('user_id', '=', userId);
    return (await person.executeTakeFirstOrThrow()).server_url;
  }

  async forgetTokens(userId: string): Promise<void> {
    this.accessTokens.delete(userId);
    await this.device.secrets.remove(refreshTokenKey(userId));
  }

  async endSession(server: Pinned, tokenHash: string): Promise<void> {
    await this.requireOwnServer(server);
    await this.anonymously(
      server.server_url,
      { method: 'POST', path: '/auth/sign-out', json: { tokenHash } },
      emptyReply,
    );
  }

  /** Has a restored server learn this person's session and memberships again. */
  async rejoin(person: Signed): Promise<void> {
    await this.requireOwnServer(person);
    await this.refresh(person, true);
    await this.device.db.updateTable('people').set({ must_rejoin: 0 }).where('user_id', '=', person.user_id).execute();
  }

  private async refresh({ user_id: userId, server_url, server_key, pass }: Signed, showsPass = false): Promise<string> {
    const { db, secrets } = this.device;
    const refreshToken = await secrets.get(refreshTokenKey(userId));
    const post = (path: string, json: object) =>
      this.anonymously(server_url, { method: 'POST', path, json }, refreshReply);
    const withPass = () => post('/auth/rejoin', { refreshToken, pass });
    try {
      if (!refreshToken) throw new ServerError('unauthorized');
      const { accessToken } = await (showsPass
        ? withPass()
        : post('/auth/refresh', { refreshToken }).catch((error: unknown) =>
            failedWith(error, 'unauthorized') ? withPass() : Promise.reject(error),
          ));
      this.rememberAccess(userId, accessToken);
      return accessToken;
    } catch (error) {
      if (!failedWith(error, 'unauthorized')) throw error;
      // A new installation knows nobody until its backup is put in, and that must sign nobody out.
      if ((await this.identify(server_url)).serverKey !== server_key) throw new ServerError('otherServer');
      // The person may have signed in again while this request was out.
      if (refreshToken === (await secrets.get(refreshTokenKey(userId)))) {
        await db.updateTable('people').set({ expired: 1 }).where('user_id', '=', userId).execute();
        this.changes.emit({ type: 'people' }, { type: 'sync' });
      }
      throw error;
    }
  }

  private async send(serverUrl: string, call: Call): Promise<Uint8Array> {
    if (!isSafeAddress(serverUrl)) throw new ServerError('insecure');
    const { body, headers } = encode(call);
    const request = {
      url: serverUrl + call.path,
      method: call.method,
      headers: { ...headers, ...call.headers, [PROTOCOL.header]: String(PROTOCOL.version) },
      body,
      timeoutMs: STALL_MS + Math.min(LONGEST_SENDING_MS, (body?.length ?? 0) * SLOWEST_MS_PER_BYTE),
      onReceived: call.onReceived,
    };
    const answer = await this.device.send(request).catch(() => {
      this.proofs.delete(serverUrl);
      throw new ServerError('unreachable');
    });
    // Only its status tells audio from a captive portal's page.
    if (answer.status === (call.headers?.range ? 206 : 200)) return answer.body;
    const code = errorReply.safeParse(this.json(answer.body)).data?.error;
    throw new ServerError(code ?? (answer.status >= 500 ? 'serverError' : 'unreachable'));
  }

  private parse<Reply>(body: Uint8Array, reply: z.ZodType<Reply>): Reply {
    const parsed = reply.safeParse(this.json(body));
    if (!parsed.success) throw new ServerError('unreachable');
    return parsed.data;
  }

  private json(body: Uint8Array): unknown {
    try {
      return JSON.parse(this.device.decodeText(body));
    } catch {
      return undefined;
    }
  }
}

function encode({ json, bytes }: Call): Pick<Request, 'body' | 'headers'> {
  if (bytes) return { body: bytes, headers: { 'content-type': 'application/octet-stream' } };
  if (json === undefined) return { headers: {} };
  const text = JSON.stringify(json);
  const headers = { 'content-type': 'application/json' };
  if (text.length < COMPRESS_FROM_CHARACTERS) return { body: text, headers };
  return { body: gzipSync(strToU8(text), { mtime: 0 }), headers: { ...headers, 'content-encoding': 'gzip' } };
}
