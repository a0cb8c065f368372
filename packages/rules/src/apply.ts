import { accept, hold, refuse, wait, type Command, type Outcome } from './command';
import { commands } from './commands';
import { recordingOf } from './commands/takes';
import { OP_FORMAT, type Op, type OpResult } from './op';
import { can, rolesAllow } from './permissions';
import { row, type Row, type Scope } from './scope';
import { standingOf } from './workflow';

/** How an op is run. Only the server sets more than `now`. */
export interface Terms {
  now: number;
  /** Its author had the right when the server first ran it, so their roles no longer matter. */
  replayed?: boolean;
  /** It has waited long enough. If what it names is still missing, it goes to an admin. */
  overdue?: boolean;
}

interface Place extends Terms {
  team: Scope;
  scope: Scope;
}

/** Runs an op, on a phone or on the server: changes `scope`, and returns the rows that it wrote. */
export function applyOp(op: Op, place: Place): { result: OpResult; rows: Row[] } {
  const outcome = decide(op, place, []);
  const givesUp = place.overdue && outcome.result.status === 'waiting' && outcome.result.reason === 'notArrived';
  const { result, writes } = givesUp ? hold(op, place.now, 'neverArrived') : outcome;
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
  if (restorers.length === 0 && !place.replayed && !can(actor, command.needs)) {
    const hadTheRight = rolesAllow([...actor.roles, ...actor.formerRoles], command.needs);
    return hadTheRight ? hold(op, place.now, 'rightLost') : refuse('forbidden');
  }

  const runAsAuthor = (other: Op) => decide(other, place, [...restorers, op.id]);
  const outcome = command.run({ ...place, op, actor, runAsAuthor }, args.data);
  if (!overwrites(outcome, place.scope)) return outcome;
  return wasRescued(op, place.scope) ? accept() : refuse('idTaken');
}

/** A teammate's copy of this very recording got here first, and an admin let it in. */
function wasRescued(op: Op, scope: Scope): boolean {
  const told = recordingOf(op);
  const take = scope.get('take', told?.takeId);
  return (
    take?.authorId === op.memberId && take.audio.sha256 === told?.audio.sha256 && take.audio.size === told.audio.size
  );
}

function overwrites({ writes }: Outcome, scope: Scope): boolean {
  const created = writes.filter(({ isNew }) => isNew);
  const distinct = new Set(created.map(({ table, id }) => `${table} ${id}`));
  return distinct.size < created.length || created.some(({ table, id }) => scope.get(table, id));
}

/**
 * No command sets a status: after each one, the workflow works it out again. With `changes` of 0 it is for a project's
 * steps having changed, and gives a row only if the passage now stands elsewhere.
 */
export function restate({ team, scope, now }: Place, changes = 1): Row[] {
  const passage = scope.get('passage', scope.id);
  const project = team.get('project', passage?.projectId);
  if (!passage || !project) return [];
  const { status, next, returned, draft } = standingOf(project.steps, passage, scope);
  if (changes === 0 && status === passage.status && next === passage.next) return [];
  const since = next === passage.next && passage.status !== 'notStarted' ? passage.since : now;
  const durationMs = scope.get('take', draft?.takeId)?.audio.durationMs ?? 0;
  const standing = { status, next, returned, since, durationMs };
  const rows = [row('passage', { ...passage, ...standing, changes: passage.changes + changes, updatedAt: now })];
  scope.write(rows);
  return rows;
}
