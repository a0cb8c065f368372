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
  const { result, writes } = decide(op, place, []);
  const rows = writes.map(({ table, id, data }) => ({ table, id, data }) as Row);
  place.scope.write(rows);
  return { result, rows: rows.length > 0 && result.status !== 'held' ? [...rows, ...restate(place)] : rows };
}

/** `restorers` are the ids of the ops that are letting this one in. With any, its author's roles no longer matter. */
function decide(op: Op, place: Place, restorers: string[]): Outcome {
  if (restorers.includes(op.id)) return refuse('badArguments');
  if (op.format > OP_FORMAT || !Object.hasOwn(commands, op.command)) return wait('tooNew');
  const command: Command = commands[op.command as keyof typeof commands];
  const args = command.args.safeParse(op.args);
  if (!args.success) return refuse('badArguments');

  const actor = place.team.get('member', op.memberId);
  if (!actor) return wait();
  if (restorers.length === 0 && !can(actor, command.needs)) {
    if (!rolesAllow([...actor.roles, ...actor.formerRoles], command.needs)) return refuse('forbidden');
    const held = row('heldOp', { id: op.id, op, heldAt: place.now });
    return { result: { status: 'held', reason: 'rightLost' }, writes: [held] };
  }

  const runAsAuthor = (other: Op) => decide(other, place, [...restorers, op.id]);
  const outcome = command.run({ ...place, op, actor, runAsAuthor }, args.data);
  return overwrites(outcome, place.scope) ? refuse('idTaken') : outcome;
}

function overwrites({ writes }: Outcome, scope: Scope): boolean {
  const created = writes.filter(({ isNew }) => isNew);
  const distinct = new Set(created.map(({ table, id }) => `${table} ${id}`));
  return distinct.size < created.length || created.some(({ table, id }) => scope.get(table, id));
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
