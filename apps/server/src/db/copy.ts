import type { Db, ServerTables } from './tables';

const TABLES = Object.keys({
  codes: 0,
  ended_sessions: 0,
  history: 0,
  jobs: 0,
  joins: 0,
  limits: 0,
  links: 0,
  media: 0,
  ops: 0,
  orgs: 0,
  records: 0,
  seats: 0,
  secrets: 0,
  sessions: 0,
  turns: 0,
  users: 0,
} satisfies Record<keyof ServerTables, 0>) as (keyof ServerTables)[];

const ROWS_AT_ONCE = 500;

/** Puts one moment of a database in place of all that another holds, whichever kinds they are. */
export function copyTables(from: Db, to: Db, onProgress: (rows: number) => void = () => {}): Promise<void> {
  let copied = 0;
  return from
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((source) =>
      to.transaction().execute(async (target) => {
        // The counters first, which makes any server that is running wait.
        await target.updateTable('orgs').set({ mark: '' }).execute();
        for (const table of TABLES) {
          await target.deleteFrom(table).execute();
          const rows: ServerTables[typeof table][] = [];
          async function flush() {
            onProgress((copied += rows.length));
            if (rows.length > 0) await target.insertInto(table).values(rows.splice(0)).execute();
          }
          for await (const row of source.selectFrom(table).selectAll().stream(ROWS_AT_ONCE)) {
            if (rows.push(row) === ROWS_AT_ONCE) await flush();
          }
          await flush();
        }
      }),
    );
}
