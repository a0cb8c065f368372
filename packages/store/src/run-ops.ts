import {
  applyOp,
  restate,
  scopeOf,
  TEAM_SCOPE,
  type Op,
  type OpResult,
  type Row,
  type ScopedRow,
  type Terms,
} from '@obt/rules';
import { sql } from 'kysely';
import { anyOf, loadScopes, type Store, type StoreTables } from './records';

export interface Runner {
  run(op: Op, terms: Terms): OpResult;
  /** The last state of each row that changed, for the caller to write in the same transaction. */
  rows(): ScopedRow[];
}

/** The only ops that reach past their own scope. A held one of the team's may be about steps too. */
export const changesSteps = (op: Op) =>
  op.command === 'setSteps' || (op.command === 'restoreHeld' && scopeOf(op) === TEAM_SCOPE);

async function passagesUnderWay<Tables extends StoreTables>(
  db: Store<Tables>,
  orgId: string,
  ops: Op[],
): Promise<string[]> {
  if (ops.length === 0) return [];
  const { rows } = await sql<{ scope: string }>`
    select scope from records where org_id = ${orgId} and kind = 'passage' and data ->> 'status' not in ${anyOf(UNTOUCHED_BY_STEPS)}
  `.execute(db);
  return rows.map(({ scope }) => scope);
}

const UNTOUCHED_BY_STEPS = ['notStarted', 'recording', 'approved'];

/** Gets ready to run these ops of one organization, with one read however many there are. */
export async function runnerFor<Tables extends StoreTables>(
  db: Store<Tables>,
  orgId: string,
  ops: readonly Op[],
): Promise<Runner> {
  const underWay = await passagesUnderWay(db, orgId, ops.filter(changesSteps));
  const scopeIds = new Set([TEAM_SCOPE, ...ops.map(scopeOf), ...underWay]);
  const scopeNamed = await loadScopes(db, orgId, scopeIds);
  const team = scopeNamed(TEAM_SCOPE);
  const changed = new Map<string, ScopedRow>();
  function note(scope: string, rows: Row[]): void {
    for (const row of rows) changed.set(`${scope} ${row.table} ${row.id}`, { ...row, scope });
  }
  return {
    run(op, terms) {
      const { result, rows } = applyOp(op, { team, scope: scopeNamed(scopeOf(op)), ...terms });
      note(scopeOf(op), rows);
      for (const id of changesSteps(op) ? scopeIds : [])
        note(id, restate({ team, scope: scopeNamed(id), ...terms }, 0));
      return result;
    },
    rows: () => [...changed.values()],
  };
}
