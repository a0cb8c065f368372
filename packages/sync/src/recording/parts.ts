import { pausesIn, REACTION_MS, splitAtPauses } from '@obt/audio';
import {
  changesBetween,
  follow,
  sameStretches,
  sourcesOf,
  type About,
  type Range,
  type Submission,
  type Take,
} from '@obt/rules';
import type { PassageView } from '../views/scopes';
import { whole, type Part } from './editing';

const holds = ({ fromMs, toMs }: Range, atMs: number) => fromMs <= atMs && atMs < toMs;
const meantBy = ({ atMs }: NonNullable<About['pin']>) => Math.max(0, atMs - REACTION_MS);

/** The part of `take`, between two pauses, that a note on an earlier take is about, however it was mended since. */
export function rangeToMend(
  { scope, submissions }: PassageView,
  pin: NonNullable<About['pin']>,
  take: Take,
  levels: Uint8Array,
): Range {
  const before = submissions.find(({ takeId }) => takeId === pin.takeId)?.sources ?? [];
  const after = sourcesOf(scope, take);
  const all = { fromMs: 0, toMs: take.audio.durationMs };
  const moment = { fromMs: meantBy(pin), toMs: meantBy(pin) };
  const atMs = take.id === pin.takeId ? moment.fromMs : follow(sameStretches(before, after), moment)?.fromMs;
  if (atMs === undefined)
    return changesBetween(before, after).find((change) => holds(change.before, moment.fromMs))?.after ?? all;
  return splitAtPauses(pausesIn(levels), all).find((part) => holds(part, atMs)) ?? all;
}

export interface BackPart {
  /** In the draft. */
  range: Range;
  /** What says it back, if anything yet. */
  said?: Part;
  /** That comes from an earlier back translation, of sound that has not changed. */
  isCarried?: boolean;
}

/** A gap this short between carried parts is what a cut has left of a pause. */
const SHORTEST_GAP_MS = 400;

/** The parts in which a member says a draft back. Those that an earlier back translation did, and that nobody faulted, are done. */
export function backParts(view: PassageView, draft: Submission, levels: Uint8Array, memberId: string): BackPart[] {
  const { scope, submissions, responses, takes } = view;
  const earlier = submissions
    .filter(({ kind, takeId }) => kind === 'backTranslation' && scope.get('take', takeId)?.alignment)
    .at(-1);
  const earlierTake = scope.get('take', earlier?.takeId);
  const same = sameStretches(scope.get('submission', earlier?.draftId)?.sources ?? [], draft.sources);
  const faulted = responses.flatMap(({ about }) =>
    about?.pin && about.pin.takeId === earlierTake?.id ? meantBy(about.pin) : [],
  );
  const carried = (earlierTake?.alignment ?? []).flatMap(({ draft: old, back }): BackPart[] => {
    const range = follow(same, old);
    if (!range || !earlierTake) return [];
    return faulted.some((atMs) => holds(back, atMs))
      ? [{ range }]
      : [{ range, said: { take: earlierTake, ...back }, isCarried: true }];
  });

  const pauses = pausesIn(levels);
  const endMs = scope.get('take', draft.takeId)?.audio.durationMs ?? 0;
  const parts: BackPart[] = [];
  for (const next of [...carried.sort((a, b) => a.range.fromMs - b.range.fromMs), undefined]) {
    const gap = { fromMs: parts.at(-1)?.range.toMs ?? 0, toMs: next?.range.fromMs ?? endMs };
    if (gap.toMs - gap.fromMs >= SHORTEST_GAP_MS || carried.length === 0)
      parts.push(...splitAtPauses(pauses, gap).map((range) => ({ range })));
    if (next) parts.push(next);
  }

  // What was said for a part before that back translation was made is in it already, or was faulted.
  const since = earlier?.draftId === draft.id ? earlier.position : -1;
  const mine = takes.filter(
    (take) =>
      take.basisId === draft.id && take.authorId === memberId && take.deletedAt === null && take.position > since,
  );
  return parts.map((part) => {
    const latest = mine
      .filter(({ covers }) => covers?.fromMs === part.range.fromMs && covers.toMs === part.range.toMs)
      .at(-1);
    return latest ? { range: part.range, said: whole(latest) } : part;
  });
}
