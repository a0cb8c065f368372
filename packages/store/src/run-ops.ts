import { applyOp, scopeOf, TEAM_SCOPE, type Op, type OpResult, type ScopedRow, type Terms } from '@obt/rules';
import { loadScopes, type Store, type StoreTables } from './records';

export interface Runner {
  run(op: Op, terms: Terms): OpResult;
  /** The last state of each row that changed, for the caller to write in the same transaction. */
  rows(): ScopedRow[];
}

/** Gets ready to run these ops of one organization, with one read however many there are. */
export async function runnerFor<Tables extends StoreTables>(
  db: Store<Tables>,
  orgId: string,
  ops: readonly Op[],
): Promise<Runner> {
  const scopeNamed = await loadScopes(db, orgId, [TEAM_SCOPE, ...ops.map(scopeOf)]);
  const team = scopeNamed(TEAM_SCOPE);
  const changed = new Map<string, ScopedRow>();
  return {
    run(op, terms) {
      const scope = scopeNamed(scopeOf(op));
      const { result, rows } = applyOp(op, { team, scope, ...terms });
      for (const row of rows) changed.set(`${scope.id} ${row.table} ${row.id}`, { ...row, scope: scope.id });
      return result;
    },
    rows: () => [...changed.values()],
  };
}
