import { applyOp, scopeOf, TEAM_SCOPE, type Op, type OpResult, type ScopedRow } from '@obt/rules';
import { loadScopes, type Store, type StoreTables } from './records';

export interface Ran {
  results: OpResult[];
  /** The last state of each row that changed, for the caller to write in the same transaction. */
  rows: ScopedRow[];
}

/** Runs one organization's ops in order, with one read however many there are. */
export async function runOps<Tables extends StoreTables>(
  db: Store<Tables>,
  orgId: string,
  ops: readonly Op[],
  nowFor: (op: Op) => number,
): Promise<Ran> {
  const scopeNamed = await loadScopes(db, orgId, [TEAM_SCOPE, ...ops.map(scopeOf)]);
  const team = scopeNamed(TEAM_SCOPE);
  const changed = new Map<string, ScopedRow>();
  const results = ops.map((op) => {
    const scope = scopeNamed(scopeOf(op));
    const { result, rows } = applyOp(op, { team, scope, now: nowFor(op) });
    for (const row of rows) changed.set(`${scope.id} ${row.table} ${row.id}`, { ...row, scope: scope.id });
    return result;
  });
  return { results, rows: [...changed.values()] };
}
