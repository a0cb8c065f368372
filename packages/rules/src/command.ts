import type { z } from 'zod';
import type { Entry, Member, Passage, Step, Table, Tables } from './model';
import type { Op, OpResult, Reason } from './op';
import type { Permission } from './permissions';
import { row, TEAM_SCOPE, type Row, type Scope } from './scope';
import { standingOf, type Standing } from './workflow';

/** A row to write. A new one may not take the place of a row that exists. */
export type Write = Row & { isNew?: boolean };

export interface Outcome {
  result: OpResult;
  writes: Write[];
}

export interface Context {
  op: Op;
  actor: Member;
  /** The clock of whoever runs the op. The server's run is the one that stands. */
  now: number;
  team: Scope;
  /** The server ran this op once, before it was put back from an older copy. */
  replayed?: boolean;
  /** The scope that the op writes to. */
  scope: Scope;
  /** Runs another op of this scope as its author, whatever their roles are now. */
  runAsAuthor(op: Op): Outcome;
}

export interface Command<Schema extends z.ZodType = z.ZodType> {
  args: Schema;
  needs: Permission;
  run(context: Context, args: z.output<Schema>): Outcome;
}

export const create = <T extends Table>(table: T, data: Tables[T]): Write => ({ ...row(table, data), isNew: true });

export const accept = (...writes: Write[]): Outcome => ({ result: { status: 'accepted' }, writes });
/** A conflict may still write: a late decision stays in the timeline. */
export const conflict = (reason: Reason, ...writes: Write[]): Outcome => ({
  result: { status: 'conflict', reason },
  writes,
});
export const refuse = (reason: Reason): Outcome => ({ result: { status: 'refused', reason }, writes: [] });
export const wait = (reason: Reason = 'notArrived'): Outcome => ({ result: { status: 'waiting', reason }, writes: [] });

export const hold = (op: Op, heldAt: number, why: 'rightLost' | 'neverArrived'): Outcome => ({
  result: { status: 'held', reason: why },
  writes: [row('heldOp', { id: op.id, op, heldAt, why })],
});

export const command = <Schema extends z.ZodType>(definition: Command<Schema>): Command<Schema> => definition;

/** A command on the team's records. */
export function teamCommand<Schema extends z.ZodType>(definition: Command<Schema>): Command<Schema> {
  return {
    ...definition,
    run: (context, args) => (context.scope.id === TEAM_SCOPE ? definition.run(context, args) : refuse('badArguments')),
  };
}

export interface PassageContext extends Context {
  passage: Passage;
  steps: readonly Step[];
  standing: Standing;
  /** The author, place and time of a row that this op adds to the passage's story. */
  entry(id: string): Entry;
  /** The write that changes these fields of the passage. */
  change(fields: Partial<Passage>): Write;
}

/** A command on a passage that exists. */
export function passageCommand<Schema extends z.ZodType<{ passageId: string }>>(definition: {
  args: Schema;
  needs: Permission;
  run(context: PassageContext, args: z.output<Schema>): Outcome;
}): Command<Schema> {
  return {
    ...definition,
    run(context, args) {
      const passage = context.scope.get('passage', args.passageId);
      const project = context.team.get('project', passage?.projectId);
      if (!passage || !project) return wait();
      const { actor, op, scope } = context;
      const passageContext: PassageContext = {
        ...context,
        passage,
        steps: project.steps,
        standing: standingOf(project.steps, passage, scope),
        entry: (id) => ({ id, authorId: actor.id, position: passage.changes, createdAt: op.at }),
        change: (fields) => row('passage', { ...passage, ...fields }),
      };
      return definition.run(passageContext, args);
    },
  };
}

export const including = <T>(list: readonly T[], item: T): T[] => (list.includes(item) ? [...list] : [...list, item]);
export const without = <T>(list: readonly T[], item: T): T[] => list.filter((other) => other !== item);

/** A field that an op leaves out stays as it is. */
export const given = <Fields extends object>(fields: Fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as {
    [Field in keyof Fields]?: Exclude<Fields[Field], undefined>;
  };
