import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { otherPlace, parseReference, type Place } from './references';
import type { SheetPassage } from './sheet';
import { formatTerms, type Term } from './terms';

export interface Content {
  reference: string;
  sourceText: string;
  guide: string;
  terms: Term[];
}

export interface Existing extends Content {
  id: string;
  order: number;
}

export interface Planned {
  row: number;
  change: 'added' | 'changed' | 'unchanged';
  passage: Content & { passageId: string; place: Place };
}

/** 80 bits of hash, so that two admins who import the same reference offline make the same passage. */
function derivedId(projectId: string, key: string, taken: ReadonlySet<string>): string {
  const seed = JSON.stringify([projectId, key]);
  const units = Uint8Array.from({ length: 2 * seed.length }, (_, at) => seed.charCodeAt(at >> 1) >> (at % 2 ? 0 : 8));
  const id = bytesToHex(sha256(units)).slice(0, 20);
  // The passage that had this reference may since have been given another.
  return taken.has(id) ? derivedId(projectId, `${key}+`, taken) : id;
}

/** Matches rows to a project's passages by reference. A column that the sheet lacks leaves its field as it is. */
export function planImport(projectId: string, existing: readonly Existing[], rows: readonly SheetPassage[]): Planned[] {
  const byKey = new Map(existing.map((passage) => [parseReference(passage.reference).key, passage]));
  const taken = new Set(existing.map(({ id }) => id));
  const print = ({ reference, sourceText, guide, terms }: Content) =>
    [reference, sourceText, guide, formatTerms(terms)].join('\0');
  const lastOther = existing.reduce((last, { order }) => Math.max(last, order - otherPlace(0).order), 0);

  return rows.map(({ row, reference, ...given }) => {
    const { key, place } = parseReference(reference);
    const before = byKey.get(key);
    const passage = {
      passageId: before?.id ?? derivedId(projectId, key, taken),
      reference,
      place: place ?? (before ? { ...otherPlace(0), order: before.order } : otherPlace(lastOther + row)),
      sourceText: given.sourceText ?? before?.sourceText ?? '',
      guide: given.guide ?? before?.guide ?? '',
      terms: given.terms ?? before?.terms ?? [],
    };
    if (!before) return { row, change: 'added', passage };
    return { row, change: print(before) === print(passage) ? 'unchanged' : 'changed', passage };
  });
}
