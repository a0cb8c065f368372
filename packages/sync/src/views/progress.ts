import type { Passage, Status, Take } from '@obt/rules';
import { anyOf, loadScopes } from '@obt/store';
import type { Seat } from '../device';
import type { PhoneDb } from '../local/tables';
import { inWork, listPassages, passagesIn, type PassageFilter } from './passages';
import { audiencesAt } from './scopes';

const among = (db: PhoneDb, seat: Seat, projectIds: string[]) =>
  inWork(db, seat).where('project_id', 'in', anyOf(projectIds));

export interface Spot {
  projectId: string;
  book: string | null;
  order: number;
  status: Status;
  since: number;
}

/** Just enough of every passage to draw a map and a chart. */
export function listSpots(db: PhoneDb, seat: Seat, projectIds: string[]): Promise<Spot[]> {
  return among(db, seat, projectIds)
    .select(['project_id as projectId', 'book', 'sort_order as order', 'status', 'since'])
    .orderBy('sort_order')
    .execute();
}

export function listLongestWaiting(db: PhoneDb, seat: Seat, projectIds: string[], limit: number): Promise<Passage[]> {
  const begun = among(db, seat, projectIds).where('status', 'not in', ['notStarted', 'approved']);
  return passagesIn(db, seat, begun.orderBy('since').orderBy('sort_order').limit(limit));
}

/** Passages in order, each with its kept take if there is one that this member may hear. */
export async function listKeptTakes(
  db: PhoneDb,
  seat: Seat,
  filter: PassageFilter,
): Promise<{ passage: Passage; take?: Take }[]> {
  const passages = await listPassages(db, seat, filter, Number.MAX_SAFE_INTEGER);
  const kept = passages.filter(({ keptTakeId }) => keptTakeId).map(({ id }) => id);
  const scopeNamed = await loadScopes(db, seat.orgId, kept, await audiencesAt(db, seat), ['take']);
  return passages.map((passage) => ({ passage, take: scopeNamed(passage.id).get('take', passage.keptTakeId) }));
}
