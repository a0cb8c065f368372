import { audiencesOf, SCOPE_PREFIX } from '@obt/rules';
import { topicsOf } from '@obt/scripture';
import { anyOf } from '@obt/store';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Seat } from '../device';
import { readPreference } from '../local/preferences';
import type { PhoneDb } from '../local/tables';
import { awaiting, listNextSteps } from './passages';
import { promptScopes, readHelpLanguage } from './prompts';
import { memberAt, membersAt, readPassage, readTeam } from './scopes';

/** The audio that a member should have on this phone. */

/** A member's preference: the ids of the projects whose audio they keep on this phone. */
export const KEEP_OFFLINE_KEY = 'keepOffline';

export const inProjects = (db: PhoneDb, { orgId }: Seat, projectIds: string[]) =>
  db
    .selectFrom('passage_list')
    .select('id')
    .where('org_id', '=', orgId)
    .where('project_id', 'in', anyOf(projectIds))
    .where('archived', '=', 0);

/** The passages that wait for a member, which are urgent, and those that they keep offline. */
export async function passagesToHear(
  db: PhoneDb,
  seat: Seat,
): Promise<[urgent: boolean, ReturnType<typeof inProjects>][]> {
  const member = await memberAt(db, seat);
  if (!member?.active) return [];
  const kept = await keptBy(db, seat);
  const waiting = awaiting(db, seat, member, await membersAt(db, seat))
    .where('status', '!=', 'notStarted')
    .select('id');
  return [
    [true, waiting],
    [false, inProjects(db, seat, kept)],
  ];
}

/** What was submitted or sent in these passages, and the member's own takes, that the server has and this phone lacks. */
export async function listLacking(db: PhoneDb, seat: Seat, where: Expression<SqlBool>) {
  const member = await memberAt(db, seat);
  const takes = await db
    .selectFrom('records')
    .select(['scope as passageId', 'id as takeId'])
    .select([sql<number>`data ->> '$.audio.size'`.as('size'), sql<string>`data ->> '$.audio.sha256'`.as('sha256')])
    .where('org_id', '=', seat.orgId)
    .where(where)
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

/** Of all of a member's next steps, only the first have their study audio fetched ahead: a whole Bible's is gigabytes. */
const STUDIED_AHEAD = 5;

export const IS_STUDY = sql<boolean>`scope > ${SCOPE_PREFIX.study} and scope < ${`${SCOPE_PREFIX.study}~`}`;

/** The projects' own study audio, and that of terms, glosses and questions, which belongs to none. */
export async function studyOf(db: PhoneDb, seat: Seat, projectIds: string[]) {
  const studyIds = (await readTeam(db, seat)).projects.flatMap(({ id, studyId }) =>
    projectIds.includes(id) ? studyId : [],
  );
  return sql<boolean>`coalesce(data ->> 'studyId', '') in ${anyOf(studyIds.length > 0 ? ['', ...studyIds] : [])}`;
}

export async function topicsAhead(db: PhoneDb, seat: Seat): Promise<string[]> {
  const scopeIds = promptScopes(await readHelpLanguage(db, seat));
  for (const { id } of await listNextSteps(db, seat, STUDIED_AHEAD)) {
    const view = await readPassage(db, seat, id);
    if (view?.text) scopeIds.push(...topicsOf(view.project, view.passage, view.text).map(({ scopeId }) => scopeId));
  }
  return scopeIds;
}

export const keptBy = async (db: PhoneDb, { memberId }: Seat) =>
  (await readPreference<string[]>(db, memberId, KEEP_OFFLINE_KEY)) ?? [];

export async function listLackingStudy(db: PhoneDb, seat: Seat) {
  const lacking = await listLacking(db, seat, IS_STUDY);
  if (lacking.length === 0) return [];
  const ahead = new Set(await topicsAhead(db, seat));
  const kept = await listLacking(db, seat, sql`${IS_STUDY} and ${await studyOf(db, seat, await keptBy(db, seat))}`);
  const urgent = lacking
    .filter(({ passageId }) => ahead.has(passageId) || passageId.startsWith(SCOPE_PREFIX.forAll))
    .sort((a, b) => a.size - b.size);
  return [...urgent.map((take) => ({ ...take, urgent: true })), ...kept.map((take) => ({ ...take, urgent: false }))];
}
