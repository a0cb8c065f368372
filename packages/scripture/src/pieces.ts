import { verseMarksOf, type Missing, type Passage, type Range, type Scope, type Take } from '@obt/rules';
import { chapterOf, spanOf, verseKey, verseOf, type Span } from './spans';

/** What an export or a share is made of. */

export const PAUSE_BETWEEN_PASSAGES_MS = 1_000;

/** A passage's take, or the part of it that belongs to one chapter. */
export interface Piece extends Range {
  passage: Passage;
  take: Take;
  isDraft: boolean;
  chapter: number;
  /** Its verses, as finely as they were marked, with their times in the take. */
  timings: (Span & Range)[];
}

function timingsOf(scope: Scope, passage: Passage, take: Take): Piece['timings'] {
  const { from, to } = spanOf(passage.order);
  const first = verseKey(Math.max(1, chapterOf(from)), Math.max(1, verseOf(from)));
  const marks = verseMarksOf(scope, take).filter(({ verse, atMs }) => verse > first && verse <= to && atMs > 0);
  return [{ verse: first, atMs: 0 }, ...marks].map(({ verse, atMs }, index) => {
    const next = marks[index];
    return { from: verse, to: next ? next.verse - 1 : to, fromMs: atMs, toMs: next?.atMs ?? take.audio.durationMs };
  });
}

/**
 * A passage's audio, or why it has none to give. By chapter, one that crosses a chapter is cut at its first mark in the
 * next, and without such a mark stays whole in the chapter where it begins.
 */
export function piecesOf(
  passage: Passage,
  scope: Scope,
  { drafts, byChapter }: { drafts: boolean; byChapter: boolean },
): Piece[] | Missing['why'] {
  const isDraft = passage.status !== 'approved';
  const take = scope.get('take', passage.keptTakeId);
  if (!passage.keptTakeId) return 'notRecorded';
  if (!take || (isDraft && !drafts)) return 'notApproved';
  const pieces: Piece[] = [];
  for (const timing of timingsOf(scope, passage, take)) {
    const { fromMs, toMs } = timing;
    const chapter = chapterOf(timing.from);
    const last = pieces.at(-1);
    if (last && (!byChapter || last.chapter === chapter)) Object.assign(last, { toMs }).timings.push(timing);
    else pieces.push({ passage, take, isDraft, chapter, fromMs, toMs, timings: [timing] });
  }
  return pieces;
}
