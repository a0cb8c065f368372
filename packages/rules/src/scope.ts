import type { Table, Tables } from './model';

/** Holds the organization, members, invites, languages and projects. Too short to be anyone's id. */
export const TEAM_SCOPE = 'team';

/** How the ids of other scopes than passages begin. Each study topic holds the audio of one text or term. */
export const SCOPE_PREFIX = { gloss: 'gloss_', study: 'study_', term: 'study_term_', forAll: 'study_all_' };

/** A row without data is a tombstone. */
export type Row = { [T in Table]: { table: T; id: string; data: Tables[T] | null } }[Table];
export type ScopedRow = Row & { scope: string };

export function row<T extends Table>(table: T, data: Tables[T]): Row {
  return { table, id: data.id, data } as Row;
}

export function tombstone(table: Table, id: string): Row {
  return { table, id, data: null };
}

/** The rows that change together: those of one passage, or the team's. */
export class Scope {
  private readonly tables = new Map<Table, Map<string, Tables[Table]>>();

  constructor(
    readonly id: string,
    rows: Iterable<Row> = [],
  ) {
    this.write(rows);
  }

  get<T extends Table>(table: T, id: string | null | undefined): Tables[T] | undefined {
    return id ? (this.tables.get(table)?.get(id) as Tables[T] | undefined) : undefined;
  }

  all<T extends Table>(table: T): Tables[T][] {
    return [...(this.tables.get(table)?.values() ?? [])] as Tables[T][];
  }

  write(rows: Iterable<Row>): void {
    for (const { table, id, data } of rows) {
      const rowsById = this.tables.get(table) ?? new Map<string, Tables[Table]>();
      this.tables.set(table, rowsById);
      if (data) rowsById.set(id, data);
      else rowsById.delete(id);
    }
  }
}
