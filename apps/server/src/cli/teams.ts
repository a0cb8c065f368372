import type { Scope } from '@obt/rules';
import { loadTeam } from '../db/counter';
import type { Db } from '../db/tables';
import { UsageError } from '../errors';

export async function listTeams(db: Db) {
  const teams: { id: string; name: string; team: Scope }[] = [];
  for (const { id } of await db.selectFrom('orgs').select('id').execute()) {
    const team = await loadTeam(db, id);
    teams.push({ id, name: team.get('organization', id)?.name ?? '', team });
  }
  return teams;
}

export const listProjects = async (db: Db) =>
  (await listTeams(db)).flatMap(({ id: orgId, name: orgName, team }) =>
    team.all('project').map((project) => ({ ...project, orgId, orgName, team })),
  );

/** The one with this id or name. If there is only one, it needs no naming. */
export function theOne<Found extends { id: string; name: string }>(
  all: Found[],
  wanted: string | undefined,
  what: 'organization' | 'project',
): Found {
  const [found, ...others] = all.filter(({ id, name }) => !wanted || wanted === id || wanted === name);
  const list = `"obt ${what === 'project' ? what : 'org'} list"`;
  if (!found) throw new UsageError(`There is no such ${what}. ${list} shows them.`);
  if (others.length > 0) throw new UsageError(`More than one ${what} fits. Give its id, from ${list}.`);
  return found;
}
