import type { Take, TranslationKind } from './model';

/** These stop a recording from starting or going on. They never refuse audio that exists. */
export const MAX_TAKE_MS = 10 * 60_000;
export const MAX_TAKES = 50;
export const LOW_STORAGE_BYTES = 200_000_000;
export const NO_STORAGE_BYTES = 50_000_000;

/** Over nine hours at the app's bit rate, so that no joined take comes near it. */
export const MAX_AUDIO_BYTES = 200_000_000;

/** The takes that were joined, trimmed or mended into another that still stands. */
export function foldedTakeIds(takes: readonly Take[]): Set<string> {
  return new Set(takes.flatMap((take) => (take.deletedAt === null && take.parts?.map((part) => part.takeId)) || []));
}

/** A passage's drafts, or the back translations of one submission. */
export function takesOfKind(takes: readonly Take[], kind: TranslationKind, basisId?: string): Take[] {
  return takes.filter((take) => take.kind === kind && (kind === 'draft' || take.basisId === basisId));
}

export function takesLeft(takes: readonly Take[], kind: TranslationKind, basisId?: string): number {
  const folded = foldedTakeIds(takes);
  const counted = takesOfKind(takes, kind, basisId).filter(
    (t) => t.deletedAt === null && !t.faint && !t.covers && !folded.has(t.id),
  );
  return Math.max(0, MAX_TAKES - counted.length);
}
