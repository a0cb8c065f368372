import {
  acceptLinkReply,
  devicesReply,
  emptyReply,
  exportReply,
  isLoopback,
  isOnLan,
  LINK_TOKEN_LENGTH,
  linkReply,
  sessionReply,
  signInLinkReply,
  type ExportRequest,
  type Link,
  type SessionReply,
} from '@obt/rules';
import { publishKeys } from './carry/keys';
import { hashAscii, type Seat } from './device';
import { forgetSeats } from './local/forget';
import { pinOpens, storePin } from './local/pin';
import { readPreference, THIS_PHONE, writePreference } from './local/preferences';
import type { Parts } from './parts';
import { refreshTokenKey, type Call } from './remote/api';
import { noteSignOut } from './remote/sign-outs';
import type { Syncer } from './remote/syncer';
import { CURRENT_KEY, listPeople, type Current } from './views/people';

export interface Joining {
  serverUrl: string;
  token: string;
  /** The person on this phone who is joining. Without one, the link makes a new person. */
  userId?: string;
  displayName?: string;
  orgName?: string;
}

/** The people on this phone, and all that needs the server at once. Its methods throw `ServerError`. */
export class Accounts {
  constructor(
    private readonly parts: Parts,
    private readonly syncer: Syncer,
  ) {}

  async requestCode(serverUrl: string, email: string, language?: string): Promise<void> {
    await this.parts.api.anonymously(serverUrl, post('/auth/request-code', { email, language }), emptyReply);
  }

  async signIn(serverUrl: string, email: string, code: string): Promise<void> {
    const { api, deviceId } = this.parts;
    const call = post('/auth/verify-code', { email, code, deviceId });
    await this.admit(serverUrl, await api.anonymously(serverUrl, call, sessionReply));
  }

  /** The person carries on under the account of that email address, with their memberships. */
  async addEmail(serverUrl: string, { userId, orgId }: Seat, email: string, code: string): Promise<void> {
    const { api, deviceId } = this.parts;
    const session = await api.as(userId, post('/auth/add-email', { email, code, deviceId }), sessionReply);
    await this.admit(serverUrl, session, orgId);
  }

  /** If a laptop that people here have joined now has this address, they follow it there. True if so. */
  async findServerAt(serverUrl: string): Promise<boolean> {
    const { api, changes, device } = this.parts;
    const known = await device.db.selectFrom('people').select(['server_url', 'server_key']).distinct().execute();
    if (!isOnLan(serverUrl) || !known.some(({ server_url }) => isOnLan(server_url))) return false;
    const { serverKey } = await api.identify(serverUrl);
    const own = known.filter(({ server_url, server_key }) => server_key === serverKey && isOnLan(server_url));
    if (own.length === 0) return false;
    await device.db
      .updateTable('people')
      .set({ server_url: serverUrl })
      .where('server_key', '=', serverKey)
      .where(
        'server_url',
        'in',
        own.map(({ server_url }) => server_url),
      )
      .execute();
    changes.emit({ type: 'people' });
    this.syncer.afterWrite();
    return true;
  }

  /** The address for links. The laptop's own browser knows its server as localhost, which no phone can reach. */
  async addressForOthers(serverUrl: string): Promise<string> {
    const told = isLoopback(serverUrl) ? await this.parts.api.identify(serverUrl).catch(() => undefined) : undefined;
    return told?.url ?? serverUrl;
  }

  describeLink(serverUrl: string, token: string): Promise<Link> {
    return this.parts.api.anonymously(serverUrl, { method: 'GET', path: linkPath(token) }, linkReply);
  }

  /** Finishes a join whose reply was lost, and which has spent the link. False if this phone made none. */
  async resumeLink(serverUrl: string, token: string): Promise<boolean> {
    const { db, secrets } = this.parts.device;
    if (!(await secrets.get(await this.attemptKey(token)))) return false;
    const tried = await readPreference<{ userId?: string }>(db, THIS_PHONE, await this.attemptKey(token));
    await this.acceptLink({ serverUrl, token, userId: tried?.userId });
    return true;
  }

  async acceptLink({ serverUrl, token, userId, ...names }: Joining): Promise<void> {
    const { api, device, deviceId } = this.parts;
    const attemptKey = await this.attemptKey(token);
    const attempt = (await device.secrets.get(attemptKey)) ?? device.randomId(LINK_TOKEN_LENGTH);
    await device.secrets.set(attemptKey, attempt);
    await writePreference(device.db, THIS_PHONE, attemptKey, { userId });

    const call = post(`${linkPath(token)}/accept`, { deviceId, attempt, ...names });
    const { orgId, session, pass } = await (userId
      ? api.as(userId, call, acceptLinkReply)
      : api.anonymously(serverUrl, call, acceptLinkReply));
    if (session) await this.admit(serverUrl, session, orgId);
    else if (userId) {
      await device.db.updateTable('people').set({ pass }).where('user_id', '=', userId).execute();
      await this.enter({ userId, orgId });
    }
    await device.secrets.remove(attemptKey);
    await writePreference(device.db, THIS_PHONE, attemptKey, undefined);
  }

  /** Works offline, and never touches the outbox. Null shows the list of people. */
  async switchTo(current: Current | null): Promise<void> {
    await writePreference(this.parts.device.db, THIS_PHONE, CURRENT_KEY, current ?? undefined);
    this.parts.changes.emit({ type: 'people' });
  }

  /** Switches to a person, if they have no PIN or this is it. */
  async unlock(current: Current, pin?: string): Promise<boolean> {
    if (!(await pinOpens(this.parts.device, current.userId, pin))) return false;
    await this.switchTo(current);
    return true;
  }

  async setPin(userId: string, pin: string | null): Promise<void> {
    await storePin(this.parts.device, userId, pin);
    this.parts.changes.emit({ type: 'people' });
  }

  /** Takes a person and their data off this phone. False, with nothing changed, while their work is unsent. */
  async signOut(userId: string): Promise<boolean> {
    const { api, changes, device } = this.parts;
    const seats = await this.seatsOf(userId);
    const tokenHash = await hashAscii(device, (await device.secrets.get(refreshTokenKey(userId))) ?? '');
    const forgotten = await forgetSeats(device, seats, async (trx) => {
      const leaving = trx.deleteFrom('people').where('user_id', '=', userId).returning(['server_url', 'server_key']);
      for (const server of await leaving.execute()) await noteSignOut(trx, { ...server, tokenHash });
      const current = await readPreference<Current>(trx, THIS_PHONE, CURRENT_KEY);
      if (current?.userId === userId) await writePreference(trx, THIS_PHONE, CURRENT_KEY, undefined);
    });
    if (!forgotten) return false;
    await api.forgetTokens(userId);
    this.syncer.afterSignOut();
    changes.emit(...seats.map(({ orgId }) => ({ type: 'rows', orgId, scopes: 'all' }) as const), { type: 'people' });
    return true;
  }

  /** A token for an invite link, and the hash that is all the server will know of it. */
  async newInviteToken(): Promise<{ token: string; tokenHash: string }> {
    const token = this.parts.device.randomId(LINK_TOKEN_LENGTH);
    return { token, tokenHash: await hashAscii(this.parts.device, token) };
  }

  createSignInLink({ userId, orgId }: Seat, memberId: string) {
    return this.parts.api.as(userId, post(`/orgs/${orgId}/members/${memberId}/sign-in-link`, {}), signInLinkReply);
  }

  async devices({ userId, orgId }: Seat) {
    return (await this.parts.api.as(userId, { method: 'GET', path: `/orgs/${orgId}/devices` }, devicesReply)).devices;
  }

  /** Starts an export, or tells how far it is. The server answers when it is done, or after half a second. */
  async export({ userId, orgId }: Seat, request: ExportRequest) {
    const { api } = this.parts;
    const { file, ...progress } = await api.as(userId, post(`/orgs/${orgId}/exports`, request), exportReply);
    return { ...progress, file: file && { ...file, url: (await api.serverUrlOf(userId)) + file.path } };
  }

  private async admit(serverUrl: string, session: SessionReply, orgId?: string): Promise<void> {
    const { api, device } = this.parts;
    const { userId, email, pass, serverKey } = session;
    await device.secrets.set(refreshTokenKey(userId), session.refreshToken);
    api.rememberAccess(userId, session.accessToken);
    const signedIn = {
      server_url: serverUrl,
      server_key: serverKey,
      email,
      expired: 0,
      pin_hash: null,
      pass,
      must_rejoin: 0,
    } as const;
    await device.db
      .insertInto('people')
      .values({ user_id: userId, ...signedIn })
      .onConflict((conflict) => conflict.doUpdateSet(signedIn))
      .execute();
    await this.enter({ userId, orgId });
  }

  /** Shows the person their organization as soon as its first page is here, while the rest follows. */
  private async enter(current: Current): Promise<void> {
    const { changes, device } = this.parts;
    await writePreference(device.db, THIS_PHONE, CURRENT_KEY, current);
    // The first page then brings them back sealed, so files can be sent even if no other page comes. Sync tries again.
    await publishKeys(this.parts, current.userId).catch(() => {});
    let unsubscribe = () => {};
    const firstPage = new Promise<void>((resolve) => {
      unsubscribe = changes.subscribe(async ({ type }) => {
        const seats = type !== 'sync' ? await this.seatsOf(current.userId) : [];
        if (seats.some(({ orgId }) => orgId === (current.orgId ?? orgId))) resolve();
      });
    });
    await Promise.race([this.syncer.catchUp(), firstPage]);
    unsubscribe();
    await this.forgetReplacedBy(current.userId);
    changes.emit({ type: 'people' });
  }

  /** Someone who signs in again another way appears once, and their outbox goes on under the new session. */
  private async forgetReplacedBy(userId: string): Promise<void> {
    const memberIds = (await this.seatsOf(userId)).map(({ memberId }) => memberId);
    for (const other of await listPeople(this.parts.device.db)) {
      const seats = other.userId === userId ? [] : await this.seatsOf(other.userId);
      if (seats.length > 0 && seats.every(({ memberId }) => memberIds.includes(memberId)))
        await this.signOut(other.userId);
    }
  }

  private seatsOf(userId: string): Promise<Seat[]> {
    return this.parts.device.db
      .selectFrom('seats')
      .select(['user_id as userId', 'org_id as orgId', 'member_id as memberId'])
      .where('user_id', '=', userId)
      .execute();
  }

  private async attemptKey(token: string): Promise<string> {
    return `attempt.${await hashAscii(this.parts.device, token)}`;
  }
}

const post = (path: string, json: object): Call => ({ method: 'POST', path, json });
const linkPath = (token: string) => `/invites/${encodeURIComponent(token)}`;
