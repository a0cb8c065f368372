import { audiencesOf, type Audio } from '@obt/rules';
import { anyOf } from '@obt/store';
import { sql, type Expression } from 'kysely';
import type { Seat } from '../device';
import { ofItsTake, unsentAudio } from '../local/audio';
import { readPreference } from '../local/preferences';
import type { PhoneDb } from '../local/tables';
import { awaiting } from './passages';
import { listLiveSeats } from './people';
import { memberAt } from './scopes';

/** A preference of the phone's. */
export const WIFI_ONLY_KEY = 'wifiOnly';
/** A member's preference: the ids of the projects whose audio they keep on this phone. */
export const KEEP_OFFLINE_KEY = 'keepOffline';

export interface Transfer extends Pick<Audio, 'size' | 'sha256'> {
  way: 'up' | 'down';
  /** Somebody's next step needs it, so it moves on mobile data too. */
  urgent: boolean;
  seat: Seat;
  passageId: string;
  takeId: string;
}

/** The audio that should move, most needed first: what teammates wait for, what people here wait for, then the rest. */
export async function listTransfers(db: PhoneDb, passageIds: ReadonlySet<string> | 'all'): Promise<Transfer[]> {
  const seats = await listLiveSeats(db);
  const ups = await listUploads(db, seats);
  const downs: Transfer[] = [];
  for (const seat of passageIds === 'all' || passageIds.size > 0 ? seats : []) {
    for (const [urgent, passages] of await passagesToHear(db, seat)) {
      const among = passageIds === 'all' ? passages : passages.where('id', 'in', anyOf(passageIds));
      downs.push(...(await listLacking(db, seat, among)).map((take) => ({ ...take, urgent })));
    }
  }
  const inOrder = [true, false].flatMap((urgent) =>
    [...ups, ...downs].filter((transfer) => transfer.urgent === urgent),
  );
  const seen = new Set<string>();
  return inOrder.filter(({ takeId }) => !seen.has(takeId) && seen.add(takeId));
}

/** Anyone on this phone who is in the organization can send it, once the server knows its op. */
async function listUploads(db: PhoneDb, seats: Seat[]): Promise<Transfer[]> {
  const unsent = await unsentAudio(db)
    .select(['audio.org_id', 'passage_id', 'take_id', 'size', ofItsTake<number>('shared').as('shared')])
    .select(sql<string>`coalesce(origin ->> '$.args.audio.sha256', '')`.as('sha256'))
    .where('ops.confirmed', 'is not', 0)
    .orderBy(sql`audio.rowid`)
    .execute();
  return unsent.flatMap(({ org_id, passage_id, take_id, size, sha256, shared }) => {
    const seat = seats.find(({ orgId }) => orgId === org_id);
    // A take without a row is held, and an admin is waiting to hear it.
    return seat ? { way: 'up', urgent: shared !== 0, seat, passageId: passage_id, takeId: take_id, size, sha256 } : [];
  });
}

const inProjects = (db: PhoneDb, { orgId }: Seat, projectIds: string[]) =>
  db
    .selectFrom('passage_list')
    .select('id')
    .where('org_id', '=', orgId)
    .where('project_id', 'in', anyOf(projectIds))
    .where('archived', '=', 0);

/** The passages that wait for a member, which are urgent, and those that they keep offline. */
async function passagesToHear(db: PhoneDb, seat: Seat): Promise<[urgent: boolean, ReturnType<typeof inProjects>][]> {
  const member = await memberAt(db, seat);
  if (!member?.active) return [];
  const kept = (await readPreference<string[]>(db, seat.memberId, KEEP_OFFLINE_KEY)) ?? [];
  const waiting = awaiting(db, seat, member).where('status', '!=', 'notStarted').select('id');
  return [
    [true, waiting],
    [false, inProjects(db, seat, kept)],
  ];
}

/** What was submitted or sent in these passages, and the member's own takes, that the server has and this phone lacks. */
async function listLacking(db: PhoneDb, seat: Seat, passages: Expression<{ id: string }>) {
  const member = await memberAt(db, seat);
  const takes = await db
    .selectFrom('records')
    .select(['scope as passageId', 'id as takeId'])
    .select([sql<number>`data ->> '$.audio.size'`.as('size'), sql<string>`data ->> '$.audio.sha256'`.as('sha256')])
    .where('org_id', '=', seat.orgId)
    .where(sql<boolean>`scope in ${passages}`)
    .where('kind', '=', 'take')
    .where('audience', 'in', anyOf(member ? audiencesOf(member) : []))
    .where(
      sql<boolean>`not exists (select 1 from audio where audio.org_id = records.org_id and take_id = records.id and not unusable)`,
    )
    .where(sql<boolean>`data ->> 'uploaded' and data ->> 'deletedAt' is null`)
    .where(sql<boolean>`(data ->> 'shared' or data ->> 'authorId' = ${seat.memberId})`)
    .orderBy(sql`data ->> 'shared'`, 'desc')
    .orderBy('version', 'desc')
    .execute();
  return takes.map((take) => ({ ...take, way: 'down' as const, seat }));
}

export interface Amount {
  takes: number;
  bytes: number;
}

export const amountOf = (takes: { size: number }[]): Amount => ({
  takes: takes.length,
  bytes: takes.reduce((sum, { size }) => sum + size, 0),
});

/** What "Keep offline" would have to fetch. */
export async function readLackingAmount(db: PhoneDb, seat: Seat, projectId: string): Promise<Amount> {
  return amountOf(await listLacking(db, seat, inProjects(db, seat, [projectId])));
}

/** The audio that the server has confirmed, outside the passages that someone here is working on or keeps offline. */
export async function spareAudio(db: PhoneDb) {
  const conditions = [
    sql`on_server and not unusable and ${ofItsTake('uploaded')}`,
    sql`passage_id not in (select scope from ops where not confirmed)`,
  ];
  for (const seat of await listLiveSeats(db, { expiredToo: true })) {
    for (const [, passages] of await passagesToHear(db, seat)) conditions.push(sql`passage_id not in ${passages}`);
  }
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}

export async function readSpareAmount(db: PhoneDb): Promise<Amount> {
  return amountOf(
    await db
      .selectFrom('audio')
      .select('size')
      .where(await spareAudio(db))
      .execute(),
  );
}
