import { overlap, type Span } from '../spans';
import type { Existing, Given, Report } from './parts';
import { parseReference } from './references';

/** A passage that the files may say something about. */
export interface Target {
  given: Given;
  before?: Existing;
  book: string | null;
  spans: Span[];
}

export const sourceOf = ({ given, before }: Target) => given.sourceText ?? before?.sourceText ?? '';
export const covers = ({ book, spans }: Target, code: string | undefined, span: Span) =>
  book === code && spans.some((own) => overlap(own, span));

export function targetOf(given: Given, before?: Existing): Target {
  const { place, spans } = parseReference(given.reference);
  return { given, before, book: place?.book ?? null, spans };
}

/** By the keys of their references. Where two share one, an archived passage gives way. */
export const byReference = (existing: readonly Existing[]) =>
  new Map(
    [...existing]
      .sort((a, b) => Number(b.archived) - Number(a.archived))
      .map((passage) => [parseReference(passage.reference).key, passage]),
  );

/** A sheet says which passages are meant. Without one, they are the project's own. */
export function targetsFor(sheet: Given[] | undefined, existing: Existing[], report: Report): Target[] {
  if (!sheet)
    return existing
      .filter(({ archived }) => !archived)
      .map((before) => targetOf({ reference: before.reference }, before));
  const byKey = byReference(existing);
  const keys = new Set<string>();
  return sheet.flatMap((given) => {
    const { key } = parseReference(given.reference);
    if (keys.has(key))
      return (report({ code: 'repeated', file: given.file, row: given.row, value: given.reference }), []);
    keys.add(key);
    return targetOf(given, byKey.get(key));
  });
}
