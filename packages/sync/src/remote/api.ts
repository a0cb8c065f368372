import { errorReply, refreshReply, type ErrorCode } from '@obt/rules';
import type { z } from 'zod';
import type { Changes } from '../changes';
import type { Device, Request } from '../device';

/** `unreachable` also stands for an answer that is not our server's, such as a captive portal's page. */
export class ServerError extends Error {
  constructor(readonly code: ErrorCode | 'unreachable') {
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
}

/** Long enough for a 2G link to get a request across. */
const STALL_MS = 90_000;

export const refreshTokenKey = (userId: string) => `refresh.${userId}`;

/** Speaks to the team's server, as nobody or as a person on this phone. */
export class Api {
  private readonly accessTokens = new Map<string, string>();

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
    const withToken = (token: string) =>
      this.send(person.server_url, { ...call, headers: { ...call.headers, authorization: `Bearer ${token}` } });

    const accessToken = this.accessTokens.get(userId);
    try {
      if (accessToken) return await withToken(accessToken);
    } catch (error) {
      if (!failedWith(error, 'unauthorized')) throw error;
    }
    return withToken(await this.refresh(userId, person.server_url));
  }

  /** Forgets a person's session at once, and tells the server if it can be reached. */
  async endSession(userId: string): Promise<void> {
    const { db, secrets } = this.device;
    const accessToken = this.accessTokens.get(userId);
    const person = await db.deleteFrom('people').where('user_id', '=', userId).returningAll().executeTakeFirst();
    await secrets.remove(refreshTokenKey(userId));
    this.accessTokens.delete(userId);
    if (!person || !accessToken) return;
    const headers = { authorization: `Bearer ${accessToken}` };
    this.send(person.server_url, { method: 'POST', path: '/auth/sign-out', json: {}, headers }).catch(() => {});
  }

  private async refresh(userId: string, serverUrl: string): Promise<string> {
    const { db, secrets } = this.device;
    const refreshToken = await secrets.get(refreshTokenKey(userId));
    try {
      if (!refreshToken) throw new ServerError('unauthorized');
      const call: Call = { method: 'POST', path: '/auth/refresh', json: { refreshToken } };
      const { accessToken } = await this.anonymously(serverUrl, call, refreshReply);
      this.rememberAccess(userId, accessToken);
      return accessToken;
    } catch (error) {
      // The person may have signed in again while this request was out.
      if (failedWith(error, 'unauthorized') && refreshToken === (await secrets.get(refreshTokenKey(userId)))) {
        await db.updateTable('people').set({ expired: 1 }).where('user_id', '=', userId).execute();
        this.changes.emit({ type: 'people' }, { type: 'sync' });
      }
      throw error;
    }
  }

  private async send(serverUrl: string, { method, path, json, bytes, headers }: Call): Promise<Uint8Array> {
    const body = bytes ?? (json === undefined ? undefined : JSON.stringify(json));
    const contentType = body !== undefined && {
      'content-type': bytes ? 'application/octet-stream' : 'application/json',
    };
    const request = {
      url: serverUrl + path,
      method,
      headers: { ...contentType, ...headers },
      body,
      timeoutMs: STALL_MS,
    };
    const answer = await this.device.send(request).catch(() => {
      throw new ServerError('unreachable');
    });
    if (answer.status >= 200 && answer.status < 300) return answer.body;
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
