import {
  ASSIGNMENTS,
  can,
  stepsOwnedBy,
  TEAM_SCOPE,
  type Member,
  type Passage,
  type Permission,
  type Status,
} from '@obt/rules';
import { anyOf, readContent } from '@obt/store';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Seat } from '../device';
import { IS_SINGLED_OUT, type PhoneDb, type PhoneTables } from '../local/tables';
import { membersAt } from './scopes';

type List = SelectQueryBuilder<PhoneTables, 'passage_list', object>;

const listOf = (db: PhoneDb, { orgId }: Seat): List => db.selectFrom('passage_list').where('org_id', '=', orgId);

/** Parses only the rows that the list query has let through. */
export async function passagesIn(db: PhoneDb, { orgId }: Seat, list: List): Promise<Passage[]> {
  const ids = (await list.select('id').execute()).map(({ id }) => id);
  const records = await db
    .selectFrom('records')
    .select(['id', 'data'])
    .where('org_id', '=', orgId)
    .where('scope', 'in', anyOf(ids))
    .where('kind', '=', 'passage')
    .execute();
  const byId = new Map(records.map(({ id, data }) => [id, data]));
  return ids.flatMap((id) => (JSON.parse(byId.get(id) ?? 'null') as Passage | null) ?? []);
}

export interface PassageFilter {
  projectId: string;
  /** Null is the passages that name no book. */
  book?: string | null;
  chapter?: number;
  status?: Status;
  assignedToMe?: boolean;
  archived?: boolean;
}

function filtered(
  db: PhoneDb,
  seat: Seat,
  { projectId, book, chapter, status, assignedToMe, archived }: PassageFilter,
): List {
  let list = listOf(db, seat)
    .where('project_id', '=', projectId)
    .where('archived', '=', archived ? 1 : 0);
  if (book !== undefined) list = list.where('book', 'is', book);
  // The span is in the order's last twelve digits.
  if (chapter)
    list = list.where(sql<boolean>`${chapter} between sort_order / 1000000000 % 1000 and sort_order / 1000 % 1000`);
  if (status) list = list.where('status', '=', status);
  if (assignedToMe) list = list.where(sql<boolean>`${seat.memberId} in (assignee_id, back_translator_id, reviewer_id)`);
  return list;
}

/** The first `limit` passages, in Bible order. */
export function listPassages(db: PhoneDb, seat: Seat, filter: PassageFilter, limit: number): Promise<Passage[]> {
  return passagesIn(db, seat, filtered(db, seat, filter).orderBy('sort_order').limit(limit));
}

export const listPassageIds = async (db: PhoneDb, seat: Seat, filter: PassageFilter) =>
  (await filtered(db, seat, filter).select('id').orderBy('sort_order').execute()).map(({ id }) => id);

export function listBooks(db: PhoneDb, seat: Seat, filter: PassageFilter) {
  return filtered(db, seat, filter)
    .select(({ fn }) => [
      'book',
      fn.countAll<number>().as('passages'),
      sql<0 | 1>`max(status != 'notStarted')`.as('begun'),
    ])
    .groupBy('book')
    .orderBy(sql`min(sort_order)`)
    .execute();
}

export const listContent = (db: PhoneDb, { orgId }: Seat, projectId: string) => readContent(db, orgId, projectId);

export interface Tally {
  projectId: string;
  status: Status;
  passages: number;
  durationMs: number;
  updatedAt: number;
}

export function tallyPassages(db: PhoneDb, seat: Seat): Promise<Tally[]> {
  const updatedAt = sql<number>`(
    select max(updated_at) from passage_list
    where (org_id, archived, project_id, status) = (tallies.org_id, 0, tallies.project_id, tallies.status))`;
  return db
    .selectFrom('tallies')
    .select(['project_id as projectId', 'status', 'passages', 'duration_ms as durationMs', updatedAt.as('updatedAt')])
    .where('org_id', '=', seat.orgId)
    .where('passages', '>', 0)
    .execute();
}

const VOICES = sql`recorded_by || case next when 'checkBackTranslation' then back_translated_by else '' end`;

/** Who a passage's next step is assigned to. Someone who can't do it counts as nobody, or it would be on no one's Home. */
function assignee(members: Member[]) {
  const able = (permission: Permission) =>
    anyOf(members.filter((member) => can(member, permission)).map(({ id }) => id));
  return sql<string | null>`case
    when next = 'record' and assignee_id in ${able('record')} then assignee_id
    when next = 'recordBackTranslation' and back_translator_id in ${able('record')} then back_translator_id
    when next in ${anyOf(ASSIGNMENTS.review.steps)} and reviewer_id in ${able('review')} and not instr(${VOICES}, reviewer_id)
      then reviewer_id
  end`;
}

export function inWork(db: PhoneDb, seat: Seat): List {
  const archivedProjects = sql<string>`(
    select id from records
    where org_id = ${seat.orgId} and scope = ${TEAM_SCOPE} and kind = 'project' and data ->> 'archived')`;
  return listOf(db, seat).where('archived', '=', 0).where('project_id', 'not in', archivedProjects);
}

/** The member's roles own the step, it is not assigned to another, and it is no review of their own voice. */
export function awaiting(db: PhoneDb, seat: Seat, member: Member, members: Member[], next = sql`next`): List {
  const inPerson = anyOf(can(member, 'coordinate') ? ['communityCheck', 'consultantCheck'] : []);
  const isOwnReview = sql`next in ${anyOf(ASSIGNMENTS.review.steps)} and instr(${VOICES}, ${JSON.stringify(member.id)})`;
  return inWork(db, seat)
    .where(next, 'in', anyOf(stepsOwnedBy(member)))
    .where(
      sql<boolean>`(next in ${inPerson} or (coalesce(${assignee(members)}, ${member.id}) = ${member.id} and not (${isOwnReview})))`,
    );
}

/** Returned work, then what is assigned to the member, then work under way, then new passages. */
export async function listNextSteps(db: PhoneDb, seat: Seat, limit: number): Promise<Passage[]> {
  const members = await membersAt(db, seat);
  const member = members.find(({ id }) => id === seat.memberId);
  if (!member) return [];
  const begunFirst = (list: List) =>
    list
      .orderBy(sql`status = 'notStarted'`)
      .orderBy('sort_order')
      .limit(limit);
  const ranked = (list: List) =>
    begunFirst(list.orderBy('returned', 'desc').orderBy(sql`${assignee(members)} is not ${member.id}`));
  // Ranking a whole Bible is slow. The best are among two short lists that indexes give; `+` keeps SQLite off another index.
  const indexed = sql<string>`(
    select id from passage_list indexed by singled_out_passages where org_id = ${seat.orgId} and ${sql.raw(IS_SINGLED_OUT)})`;
  const singledOut = ranked(awaiting(db, seat, member, members, sql`+next`).where('id', 'in', indexed));
  const earliest = begunFirst(awaiting(db, seat, member, members, sql`+next`));
  const best = sql<string>`(select id from ${singledOut.select('id')} union select id from ${earliest.select('id')})`;
  return passagesIn(db, seat, ranked(listOf(db, seat).where('id', 'in', best)));
}

export function listFlagged(db: PhoneDb, seat: Seat, limit: number, projectIds?: string[]): Promise<Passage[]> {
  const list = inWork(db, seat).$if(!!projectIds, (query) => query.where('project_id', 'in', anyOf(projectIds ?? [])));
  return passagesIn(
    db,
    seat,
    list
      .where(sql<boolean>`flagged`)
      .orderBy('sort_order')
      .limit(limit),
  );
}
