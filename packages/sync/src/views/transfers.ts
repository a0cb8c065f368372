import { SCOPE_PREFIX, type Audio } from '@obt/rules';
import { anyOf } from '@obt/store';
import { sql } from 'kysely';
import type { Seat } from '../device';
import { ofItsTake, unsentAudio } from '../local/audio';
import type { PhoneDb } from '../local/tables';
import { listLiveSeats } from './people';
import {
  inProjects,
  IS_STUDY,
  keptBy,
  listLacking,
  listLackingStudy,
  passagesToHear,
  studyOf,
  topicsAhead,
} from './wanted';

/** A preference of the phone's. */
export const WIFI_ONLY_KEY = 'wifiOnly';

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
      downs.push(...(await listLacking(db, seat, sql`scope in ${among}`)).map((take) => ({ ...take, urgent })));
    }
    downs.push(...(await listLackingStudy(db, seat)));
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
  const takes = await listLacking(db, seat, sql`scope in ${inProjects(db, seat, [projectId])}`);
  return amountOf([
    ...takes,
    ...(await listLacking(db, seat, sql`${IS_STUDY} and ${await studyOf(db, seat, [projectId])}`)),
  ]);
}

/** The audio that the server has confirmed, outside the passages that someone here is working on or keeps offline. */
export async function spareAudio(db: PhoneDb) {
  const conditions = [
    sql`on_server and not unusable and ${ofItsTake('uploaded')}`,
    sql`passage_id not in (select scope from ops where not confirmed) and instr(passage_id, ${SCOPE_PREFIX.forAll}) != 1`,
  ];
  for (const seat of await listLiveSeats(db, { expiredToo: true })) {
    for (const [, passages] of await passagesToHear(db, seat)) conditions.push(sql`passage_id not in ${passages}`);
    const kept = db
      .selectFrom('records')
      .select('scope')
      .where('org_id', '=', seat.orgId)
      .where(IS_STUDY)
      .where(await studyOf(db, seat, await keptBy(db, seat)));
    conditions.push(sql`passage_id not in ${kept} and passage_id not in ${anyOf(await topicsAhead(db, seat))}`);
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
