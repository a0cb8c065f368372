import { refuse, wait, type Command, type Outcome } from './command';
import { commands } from './commands';
import { OP_FORMAT, type Op, type OpResult } from './op';
import { can, rolesAllow } from './permissions';
import { row, type Row, type Scope } from './scope';
import { standingOf } from './workflow';

interface Place {
  team: Scope;
  scope: Scope;
  now: number;
}

/** Runs an op, on a phone or on the server: changes `scope`, and returns the rows that it wrote. */
export function applyOp(op: Op, place: Place): { result: OpResult; rows: Row[] } {
  const { result, writes } = decide(op, place, { checkRoles: true });
  const rows = writes.map(({ table, id, data }) => ({ table, id, data }) as Row);
  place.scope.write(rows);
  return { result, rows: rows.length > 0 && result.status !== 'held' ? [...rows, ...restate(place)] : rows };
}

function decide(op: Op, place: Place, { checkRoles }: { checkRoles: boolean }): Outcome {
  if (op.format > OP_FORMAT || !Object.hasOwn(commands, op.command)) return wait('tooNew');
  const command: Command = commands[op.command as keyof typeof commands];
  const args = command.args.safeParse(op.args);
  if (!args.success) return refuse('badArguments');

  const actor = place.team.get('member', op.memberId);
  if (!actor) return wait();
  if (checkRoles && !can(actor, command.needs)) {
    if (!rolesAllow([...actor.roles, ...actor.formerRoles], command.needs)) return refuse('forbidden');
    const held = row('heldOp', { id: op.id, op, heldAt: place.now });
    return { result: { status: 'held', reason: 'rightLost' }, writes: [held] };
  }

  const runAsAuthor = (other: Op) => decide(other, place, { checkRoles: false });
  const outcome = command.run({ ...place, op, actor, runAsAuthor }, args.data);
  const overwrites = outcome.writes.some(({ isNew, table, id }) => isNew && place.scope.get(table, id));
  return overwrites ? refuse('idTaken') : outcome;
}

/** No command sets a status: after each one, the workflow works it out again. */
function restate({ team, scope, now }: Place): Row[] {
  const passage = scope.get('passage', scope.id);
  const project = team.get('project', passage?.projectId);
  if (!passage || !project) return [];
  const { status, next, returned } = standingOf(project.steps, passage, scope);
  const rows = [row('passage', { ...passage, status, next, returned, changes: passage.changes + 1, updatedAt: now })];
  scope.write(rows);
  return rows;
}
