import { setImmediate } from 'node:timers/promises';
import type { ExportRequest, Passage, Project, Scope } from '@obt/rules';
import { englishBookName } from '@obt/scripture';
import { loadScopes, readPassages } from '@obt/store';
import { loadTeam } from '../db/counter';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';

/** The passages that an export is of. */
export interface Selection {
  team: Scope;
  project: Project;
  language: { name: string; code: string };
  /** Such as "Hausa Mark". */
  title: string;
  /** The last change to any of them. Files bear it, so that the same export gives the same bytes. */
  changedAt: Date;
  passages(): AsyncGenerator<{ passage: Passage; scope: Scope }>;
}

/** Between these, the server answers other requests. */
const READ_AT_ONCE = 50;

export async function select(db: Db, orgId: string, { projectId, book, passageId }: ExportRequest): Promise<Selection> {
  const team = await loadTeam(db, orgId);
  const project = team.get('project', projectId);
  const language = team.get('language', project?.languageId);
  if (!project || !language) throw new Refusal('notFound');
  const passages = (await readPassages(db, orgId, projectId)).filter((passage) =>
    passageId ? passage.id === passageId : !passage.archived && (book === undefined || passage.book === book),
  );
  const part = passageId ? passages[0]?.reference : book && englishBookName(book);
  return {
    team,
    project,
    language,
    title: `${language.name} ${part ?? project.name}`,
    changedAt: new Date(passages.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), 0)),
    async *passages() {
      for (let at = 0; at < passages.length; at += READ_AT_ONCE) {
        const ids = passages.slice(at, at + READ_AT_ONCE).map(({ id }) => id);
        const scopeNamed = await loadScopes(db, orgId, ids);
        // The passage is taken from its scope, so that its status and its takes are of one moment.
        for (const scope of ids.map(scopeNamed)) yield { passage: scope.get('passage', scope.id) as Passage, scope };
        await setImmediate();
      }
    },
  };
}
