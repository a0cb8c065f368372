import { commands, SCOPE_PREFIX, type CommandCall, type KeyTerm } from '@obt/rules';
import { formatQuestions, formatTerms } from '../cells';
import { OTHER_ORDER } from '../spans';
import { hashId } from '../topics';
import type { Content, Existing, Given, Report } from './parts';
import { parseReference, type Place } from './references';
import { byReference } from './targets';

const FIELDS = ['reference', 'title', 'sourceText', 'guide', 'terms', 'questions'] as const;

export interface Planned extends Pick<Given, 'file' | 'row'> {
  change: 'added' | 'changed' | 'unchanged';
  passageId: string;
  place: Place;
  /** As it will be. */
  content: Content;
  changed: (keyof Content)[];
}

const BLANK: Content = { reference: '', title: '', sourceText: '', guide: '', terms: [], questions: [] };

/** The passage that had this reference may since have been given another. */
const derivedId = (projectId: string, key: string, taken: ReadonlySet<string>): string =>
  taken.has(hashId(projectId, key)) ? derivedId(projectId, `${key}+`, taken) : hashId(projectId, key);

const printed = ({ terms, questions, ...rest }: Content, field: keyof Content) =>
  field === 'terms' ? formatTerms(terms) : field === 'questions' ? formatQuestions(questions) : rest[field];

/** Matches passages to a project's by reference. A field that is not given stays as it is. */
export function planPassages(
  projectId: string,
  existing: readonly Existing[],
  passages: readonly Given[],
  report: Report,
): Planned[] {
  const byKey = byReference(existing);
  const taken = new Set(existing.map(({ id }) => id));
  let lastOther = existing.reduce((last, { order }) => Math.max(last, order), OTHER_ORDER);

  return passages.flatMap(({ file, row, ...given }) => {
    const parsed = parseReference(given.reference);
    const before = byKey.get(parsed.key);
    const passageId = before?.id ?? derivedId(projectId, parsed.key, taken);
    const place = parsed.place ?? {
      book: null,
      chapter: null,
      order: before && before.order > OTHER_ORDER ? before.order : ++lastOther,
    };
    const content = Object.fromEntries(
      FIELDS.map((field) => [field, given[field] ?? (before ?? BLANK)[field]]),
    ) as Content;
    if (!commands.importPassage.args.safeParse({ projectId, passageId, place, ...content }).success) {
      report({ code: 'tooLong', file, row, value: given.reference.slice(0, 60) });
      return [];
    }
    const changed = FIELDS.filter(
      (field) =>
        given[field] !== undefined &&
        (before ? printed(before, field) !== printed(content, field) : content[field].length > 0),
    );
    const change = !before ? 'added' : changed.length > 0 ? 'changed' : 'unchanged';
    return { file, row, change, passageId, place, content, changed };
  });
}

/** A gloss this long is an article's, which many passages will share. */
const SHARED_FROM_CHARACTERS = 200;

/**
 * One small op for each passage, with only the fields that differ, so that an admin who imports the text offline does not
 * wipe the guides that another has added. Glosses come first.
 */
export function callsFor(
  projectId: string,
  planned: readonly Planned[],
  more: { isDivision?: true } = {},
): CommandCall[] {
  const glossIds = new Map<string, string>();
  function stored({ gloss, ...term }: KeyTerm): KeyTerm {
    if (gloss.length < SHARED_FROM_CHARACTERS) return { ...term, gloss };
    const glossId = glossIds.get(gloss) ?? SCOPE_PREFIX.gloss + hashId(gloss);
    glossIds.set(gloss, glossId);
    return { ...term, gloss: '', glossId };
  }
  const imports = planned
    .filter(({ change }) => more.isDivision || change !== 'unchanged')
    .map(({ passageId, place, content, changed }): CommandCall => {
      const fields = Object.fromEntries(
        changed.map((field) => [field, field === 'terms' ? content.terms.map(stored) : content[field]]),
      );
      return {
        command: 'importPassage',
        args: { projectId, passageId, place, reference: content.reference, ...fields, ...more },
      };
    });
  return [
    ...[...glossIds].map(([text, scopeId]): CommandCall => ({ command: 'addGloss', args: { scopeId, text } })),
    ...imports,
  ];
}
