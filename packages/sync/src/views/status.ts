import type { Op, OpResult } from '@obt/rules';
import { anyOf } from '@obt/store';
import { sql } from 'kysely';
import { ofItsTake } from '../local/audio';
import { opsInCareOf, unsentAudioOf } from '../local/forget';
import type { PhoneDb } from '../local/tables';
import type { Connection } from '../remote/syncer';

export interface SyncStatus {
  badge: 'error' | 'pending' | 'offline' | 'synced';
  /** Changes and recordings that the server lacks. A take counts once. */
  pending: number;
  unsentOps: number;
  /** Those of them that a teammate's file says have reached the server. */
  deliveredOps: number;
  unsentTakes: number;
  unsentBytes: number;
  /** Recordings that the server lacks and whose files on this phone are damaged. */
  damaged: number;
  /** Changes that were turned down, read or not. */
  refused: number;
  unreadNotices: number;
  connection: Connection;
  expired: boolean;
  syncedAt: number | null;
}

/** Covers all of one person's organizations. */
export async function readSyncStatus(db: PhoneDb, userId: string, connection: Connection): Promise<SyncStatus> {
  const seats = await db
    .selectFrom('seats')
    .select(['org_id as orgId', 'member_id as memberId'])
    .where('user_id', '=', userId)
    .execute();
  const ops = db.selectFrom('ops').where('member_id', 'in', anyOf(seats.map(({ memberId }) => memberId)));
  const unsent = opsInCareOf(db, seats).where('confirmed', '=', 0);
  const audio = unsentAudioOf(db, seats);
  const unread = ops.where('status', 'in', NOTICED).where('unread', '=', 1);
  const damaged = db.selectFrom('audio').where('on_server', '=', 0).where('unusable', '=', 1);
  const count = sql<number>`count(*)`.as('count');
  const found = await db
    .selectFrom('people')
    .select([
      'expired',
      'synced_at',
      unsent.select(count).as('ops'),
      unsent.where('delivered', '=', 1).select(count).as('delivered'),
      audio.where('ops.confirmed', 'is not', 0).select(count).as('files'),
      audio.select(count).as('takes'),
      damaged.where(ofItsTake('deletedAt'), 'is', null).select(count).as('damaged'),
      ops.where('status', '=', 'refused').select(count).as('refused'),
      audio.select(sql<number>`total(size)`.as('bytes')).as('bytes'),
      unread.select(count).as('notices'),
      unread.where('status', '=', 'refused').select(count).as('refusals'),
    ])
    .where('user_id', '=', userId)
    .executeTakeFirst();

  const pending = (found?.ops ?? 0) + (found?.files ?? 0);
  const expired = found?.expired === 1;
  const isError = expired || (connection !== 'online' && connection !== 'offline') || Boolean(found?.refusals);
  const calm = connection === 'offline' ? 'offline' : found?.damaged ? 'error' : 'synced';
  return {
    badge: isError ? 'error' : pending > 0 ? 'pending' : calm,
    pending,
    unsentOps: found?.ops ?? 0,
    deliveredOps: found?.delivered ?? 0,
    unsentTakes: found?.takes ?? 0,
    damaged: found?.damaged ?? 0,
    refused: found?.refused ?? 0,
    unsentBytes: found?.bytes ?? 0,
    unreadNotices: found?.notices ?? 0,
    connection,
    expired,
    syncedAt: found?.synced_at ?? null,
  };
}

const NOTICED = ['conflict', 'refused', 'held'] as const;

/** An op that did not simply land, with the words and audio that it still holds. */
export interface Notice {
  op: Op;
  result: Exclude<OpResult, { status: 'accepted' }>;
  unread: boolean;
}

export async function listNotices(db: PhoneDb, memberId: string, limit: number): Promise<Notice[]> {
  const noticed = await db
    .selectFrom('ops')
    .select(['op', 'status', 'reason', 'unread'])
    .where('status', 'in', [...NOTICED, 'waiting'])
    .where('member_id', '=', memberId)
    .orderBy('unread', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  return noticed.map(({ op, status, reason, unread }) => ({
    op: JSON.parse(op) as Op,
    result: { status, reason } as Notice['result'],
    unread: unread === 1,
  }));
}

export async function markRead(db: PhoneDb, opIds: string[]): Promise<void> {
  await db.updateTable('ops').set({ unread: 0 }).where('id', 'in', anyOf(opIds)).execute();
}

/** `onPhone` is safe here and not yet sent; `sent` is here and on the server. */
export type AudioPlace = 'onPhone' | 'sent' | 'elsewhere';

export interface TakeKey {
  orgId: string;
  takeId: string;
}

export async function readAudioPlaces(db: PhoneDb, takes: readonly TakeKey[]): Promise<AudioPlace[]> {
  const here = await db
    .selectFrom('audio')
    .select(['org_id', 'take_id', 'on_server'])
    .where('org_id', 'in', anyOf(takes.map(({ orgId }) => orgId)))
    .where('take_id', 'in', anyOf(takes.map(({ takeId }) => takeId)))
    .where('unusable', '=', 0)
    .execute();
  return takes.map(({ orgId, takeId }) => {
    const found = here.find(({ org_id, take_id }) => org_id === orgId && take_id === takeId);
    if (!found) return 'elsewhere';
    return found.on_server ? 'sent' : 'onPhone';
  });
}
