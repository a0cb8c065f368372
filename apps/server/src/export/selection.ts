import { setImmediate } from 'node:timers/promises';
import type { ExportRequest, Passage, Project, Scope } from '@obt/rules';
import { englishBookName } from '@obt/scripture';
import { inBibleOrder } from '@obt/scripture/import';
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
  /** A passage's place in its book, whichever of the others are exported. */
  numberOf(passage: Passage): number;
  passages(): AsyncGenerator<{ passage: Passage; scope: Scope }>;
}

/** Between these, the server answers other requests. */
const READ_AT_ONCE = 50;

export async function select(db: Db, orgId: string, { projectId, book, passageId }: ExportRequest): Promise<Selection> {
  const team = await loadTeam(db, orgId);
  const project = team.get('project', projectId);
  const language = team.get('language', project?.languageId);
  if (!project || !language) throw new Refusal('notFound');
  const all = (await readPassages(db, orgId, projectId))
    .filter(({ id, archived }) => !archived || id === passageId)
    .sort(inBibleOrder);
  const passages = all.filter((passage) =>
    passageId ? passage.id === passageId : book === undefined || passage.book === book,
  );
  const part = passageId ? passages[0]?.reference : book && englishBookName(book);
  return {
    team,
    project,
    language,
    title: `${language.name} ${part ?? project.name}`,
    changedAt: new Date(passages.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), 0)),
    numberOf: ({ id, book }) =>
      all.findIndex((each) => each.id === id) - all.findIndex((each) => each.book === book) + 1,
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
