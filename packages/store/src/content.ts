import type { Gloss, KeyTerm, Passage, PassageText } from '@obt/rules';
import { sql } from 'kysely';
import { anyOf, type Store, type StoreTables } from './records';

async function readKind<Tables extends StoreTables, Data>(
  db: Store<Tables>,
  orgId: string,
  kind: string,
  scopeIds: Iterable<string>,
) {
  const { rows } = await sql<{ scope: string; data: string }>`
    select scope, data from records where org_id = ${orgId} and scope in ${anyOf(scopeIds)} and kind = ${kind} and data is not null
  `.execute(db);
  return new Map(rows.map(({ scope, data }) => [scope, JSON.parse(data) as Data]));
}

/** Puts each long gloss back into its term. One that has not arrived yet is left empty, and keeps its id. */
export async function withGlosses<Tables extends StoreTables>(
  db: Store<Tables>,
  orgId: string,
  texts: PassageText[],
): Promise<PassageText[]> {
  const glossIds = new Set(texts.flatMap(({ terms }) => terms.flatMap(({ glossId }) => glossId ?? [])));
  if (glossIds.size === 0) return texts;
  const glosses = await readKind<Tables, Gloss>(db, orgId, 'gloss', glossIds);
  function filled({ glossId, ...term }: KeyTerm): KeyTerm {
    const gloss = glossId && glosses.get(glossId);
    return gloss ? { ...term, gloss: gloss.text } : { ...term, ...(glossId && { glossId }) };
  }
  return texts.map((text) => ({ ...text, terms: text.terms.map(filled) }));
}

/** Archived ones too, in order. */
export async function readPassages<Tables extends StoreTables>(db: Store<Tables>, orgId: string, projectId: string) {
  const { rows } = await sql<{ data: string }>`
    select data from records where org_id = ${orgId} and kind = 'passage' and data ->> 'projectId' = ${projectId}
  `.execute(db);
  return rows.map(({ data }) => JSON.parse(data) as Passage).sort((a, b) => a.order - b.order);
}

/** Every passage of a project with its texts. */
export async function readContent<Tables extends StoreTables>(db: Store<Tables>, orgId: string, projectId: string) {
  const passages = new Map((await readPassages(db, orgId, projectId)).map((passage) => [passage.id, passage]));
  const texts = await readKind<Tables, PassageText>(db, orgId, 'text', passages.keys());
  return (await withGlosses(db, orgId, [...texts.values()]))
    .map((text) => ({ ...(passages.get(text.id) as Passage), ...text }))
    .sort((a, b) => a.order - b.order);
}
