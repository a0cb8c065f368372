import { can, stepsOwnedBy, TEAM_SCOPE, type Member, type Passage, type Status } from '@obt/rules';
import { anyOf, readContent } from '@obt/store';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Seat } from '../device';
import type { PhoneDb, PhoneTables } from '../local/tables';
import { memberAt } from './scopes';

type List = SelectQueryBuilder<PhoneTables, 'passage_list', object>;

const listOf = (db: PhoneDb, { orgId }: Seat): List => db.selectFrom('passage_list').where('org_id', '=', orgId);

/** Parses only the rows that the list query has let through. */
async function passagesIn(db: PhoneDb, { orgId }: Seat, list: List): Promise<Passage[]> {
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
  status?: Status;
  assignedToMe?: boolean;
  archived?: boolean;
}

function filtered(db: PhoneDb, seat: Seat, { projectId, book, status, assignedToMe, archived }: PassageFilter): List {
  let list = listOf(db, seat)
    .where('project_id', '=', projectId)
    .where('archived', '=', archived ? 1 : 0);
  if (book !== undefined) list = list.where('book', 'is', book);
  if (status) list = list.where('status', '=', status);
  if (assignedToMe) list = list.where(sql<boolean>`${seat.memberId} in (assignee_id, back_translator_id)`);
  return list;
}

/** The first `limit` passages, in Bible order. */
export function listPassages(db: PhoneDb, seat: Seat, filter: PassageFilter, limit: number): Promise<Passage[]> {
  return passagesIn(db, seat, filtered(db, seat, filter).orderBy('sort_order').limit(limit));
}

export function listBooks(db: PhoneDb, seat: Seat, filter: PassageFilter) {
  return filtered(db, seat, filter)
    .select(({ fn }) => ['book', fn.countAll<number>().as('passages')])
    .groupBy('book')
    .orderBy(sql`min(sort_order)`)
    .execute();
}

export const listContent = (db: PhoneDb, { orgId }: Seat, projectId: string) => readContent(db, orgId, projectId);

export interface Tally {
  projectId: string;
  status: Status;
  passages: number;
  updatedAt: number;
}

export function tallyPassages(db: PhoneDb, seat: Seat): Promise<Tally[]> {
  return listOf(db, seat)
    .select(({ fn }) => [
      'project_id as projectId',
      'status',
      fn.countAll<number>().as('passages'),
      fn.max('updated_at').as('updatedAt'),
    ])
    .where('archived', '=', 0)
    .groupBy(['project_id', 'status'])
    .execute();
}

const assignee = sql`case next when 'record' then assignee_id when 'recordBackTranslation' then back_translator_id end`;

function inWork(db: PhoneDb, seat: Seat): List {
  const archivedProjects = sql<string>`(
    select id from records
    where org_id = ${seat.orgId} and scope = ${TEAM_SCOPE} and kind = 'project' and data ->> 'archived')`;
  return listOf(db, seat).where('archived', '=', 0).where('project_id', 'not in', archivedProjects);
}

/** The member's roles own the step, it is not assigned to another, and it is no review of their own voice. */
export function awaiting(db: PhoneDb, seat: Seat, member: Member): List {
  const inPersonToo = can(member, 'coordinate') ? ['communityCheck', 'consultantCheck'] : [];
  const reviews = ['peerReview', 'checkBackTranslation', 'communityCheck', 'consultantCheck'];
  const voices = sql`recorded_by || case next when 'checkBackTranslation' then back_translated_by else '' end`;
  const onlyInApp = anyOf(reviews.filter((next) => !inPersonToo.includes(next)));
  return inWork(db, seat)
    .where('next', 'in', anyOf(stepsOwnedBy(member)))
    .where(sql<boolean>`coalesce(${assignee}, ${member.id}) = ${member.id}`)
    .where(sql<boolean>`not (next in ${onlyInApp} and instr(${voices}, ${JSON.stringify(member.id)}))`);
}

/** Returned work, then what is assigned to the member, then work under way, then new passages. */
export async function listNextSteps(db: PhoneDb, seat: Seat, limit: number): Promise<Passage[]> {
  const member = await memberAt(db, seat);
  if (!member) return [];
  const list = awaiting(db, seat, member)
    .orderBy('returned', 'desc')
    .orderBy(sql`${assignee} is null`)
    .orderBy(sql`status = 'notStarted'`)
    .orderBy('sort_order');
  return passagesIn(db, seat, list.limit(limit));
}

export function listFlagged(db: PhoneDb, seat: Seat, limit: number): Promise<Passage[]> {
  return passagesIn(db, seat, inWork(db, seat).where('flagged', '=', 1).orderBy('sort_order').limit(limit));
}
