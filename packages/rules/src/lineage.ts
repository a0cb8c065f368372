import type { Range, Take, TakePart } from './model';
import type { Scope } from './scope';

/** Every take is ranges of original recordings, end to end. Two takes are compared, and moments followed, through those. */

/** Cuts fall on frames of 21 ms, so ranges drift a little. Nothing this short is speech. */
const SLACK_MS = 150;
const MOST_SOURCES = 1_000;

const lengthOf = ({ fromMs, toMs }: Range) => toMs - fromMs;

/** Each source with where it starts in the whole. */
function placed(sources: readonly TakePart[]) {
  let atMs = 0;
  return sources.map((source) => ({ ...source, atMs: (atMs += lengthOf(source)) - lengthOf(source) }));
}

export function sourcesOf(scope: Scope, take: Take, known = new Map<string, TakePart[]>()): TakePart[] {
  const found = known.get(take.id);
  if (found) return found;
  const whole = [{ takeId: take.id, fromMs: 0, toMs: take.audio.durationMs }];
  const sources = (take.parts ?? []).flatMap((part) => {
    const parent = scope.get('take', part.takeId);
    // Only an earlier take can be a part, which also rules out a loop.
    if (!parent?.parts || parent.position >= take.position) return part;
    return placed(sourcesOf(scope, parent, known)).flatMap(({ takeId, fromMs, toMs, atMs }) => {
      const cut = {
        fromMs: Math.max(fromMs, fromMs + part.fromMs - atMs),
        toMs: Math.min(toMs, fromMs + part.toMs - atMs),
      };
      return lengthOf(cut) > 0 ? { takeId, ...cut } : [];
    });
  });
  const flat = sources.length > 0 && sources.length <= MOST_SOURCES ? sources : whole;
  known.set(take.id, flat);
  return flat;
}

/** The same sound, as it lies in each of two takes. */
export interface Pair {
  before: Range;
  after: Range;
}

/** What two takes share, in the later one's order. */
export function sameStretches(before: readonly TakePart[], after: readonly TakePart[]): Pair[] {
  const olds = placed(before);
  const pairs = placed(after).flatMap((now) =>
    olds.flatMap((old) => {
      const [fromMs, toMs] = [Math.max(old.fromMs, now.fromMs), Math.min(old.toMs, now.toMs)];
      const within = ({ atMs, fromMs: start }: typeof now) => ({
        fromMs: atMs + fromMs - start,
        toMs: atMs + toMs - start,
      });
      return old.takeId === now.takeId && toMs > fromMs ? { before: within(old), after: within(now) } : [];
    }),
  );
  const joined: Pair[] = [];
  for (const pair of pairs.sort((a, b) => a.after.fromMs - b.after.fromMs)) {
    const last = joined.at(-1);
    if (last?.before.toMs === pair.before.fromMs && last.after.toMs === pair.after.fromMs) {
      [last.before.toMs, last.after.toMs] = [pair.before.toMs, pair.after.toMs];
    } else joined.push(pair);
  }
  return joined;
}

/** What was replaced, added or cut. One side of a change may be empty. */
export function changesBetween(before: readonly TakePart[], after: readonly TakePart[]): Pair[] {
  const endOf = (sources: readonly TakePart[]) => sources.reduce((sum, source) => sum + lengthOf(source), 0);
  const end = { before: { fromMs: endOf(before), toMs: 0 }, after: { fromMs: endOf(after), toMs: 0 } };
  const changes: Pair[] = [];
  let done = { before: 0, after: 0 };
  for (const same of [...sameStretches(before, after), end]) {
    // A stretch that was moved earlier counts as changed.
    if (same.before.fromMs < done.before || same.after.fromMs < done.after) continue;
    const gap = {
      before: { fromMs: done.before, toMs: same.before.fromMs },
      after: { fromMs: done.after, toMs: same.after.fromMs },
    };
    if (Math.max(lengthOf(gap.before), lengthOf(gap.after)) > SLACK_MS) changes.push(gap);
    done = { before: same.before.toMs, after: same.after.toMs };
  }
  return changes;
}

/** Where a range of the earlier take lies in the later, if all of it is still there. */
export function follow(same: readonly Pair[], { fromMs, toMs }: Range): Range | undefined {
  const slackMs = toMs > fromMs ? SLACK_MS : 0;
  const pair = same.find(({ before }) => before.fromMs <= fromMs + slackMs && toMs - slackMs <= before.toMs);
  const shift = pair && pair.after.fromMs - pair.before.fromMs;
  return (
    pair && {
      fromMs: Math.max(pair.after.fromMs, fromMs + (shift ?? 0)),
      toMs: Math.min(pair.after.toMs, toMs + (shift ?? 0)),
    }
  );
}
