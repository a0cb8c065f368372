import type { Status } from '@obt/rules';
import type { Tally } from '@obt/sync';

/** Adds up the tallies of some projects. */
export function sumTallies(tallies: Tally[], projectIds: string[]) {
  const chosen = tallies.filter(({ projectId }) => projectIds.includes(projectId));
  const count = (status?: Status) =>
    chosen.reduce((sum, tally) => sum + (!status || tally.status === status ? tally.passages : 0), 0);
  const total = count();
  const approved = count('approved');
  return {
    count,
    total,
    approved,
    // Rounded down, so that 100% means finished.
    percent: total && Math.floor((100 * approved) / total),
    approvedMs: chosen.reduce((sum, { status, durationMs }) => sum + (status === 'approved' ? durationMs : 0), 0),
    updatedAt: Math.max(0, ...chosen.map(({ updatedAt }) => updatedAt)),
  };
}
