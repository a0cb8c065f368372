import type { Table } from './model';

/** Rows cross the wire as columns: like values then lie together, and compress to three quarters of what rows would. */

export interface WireRow {
  table: Table;
  scope: string;
  version: number;
  /** A tombstone has only its id. */
  data: { id: string };
  gone?: true;
  /** `data` holds only the fields that differ from this earlier version of the row. */
  base?: number;
}

/** A list of values, or, for objects that all have the same fields, a column for each field. */
type Column = unknown[] | { [field: string]: Column };

/** Rows of one table that have the same fields. */
export type Columns = Record<keyof WireRow, Column> & { version: number[] };

type Fields = Record<string, unknown>;

const shapeOf = (value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value) ? JSON.stringify(Object.keys(value)) : undefined;

function pack(values: unknown[]): Column {
  const shape = shapeOf(values[0]);
  if (shape === undefined || values.some((value) => shapeOf(value) !== shape)) return values;
  const columnOf = (field: string) => pack(values.map((value) => (value as Fields)[field]));
  return Object.fromEntries(Object.keys(values[0] as Fields).map((field) => [field, columnOf(field)]));
}

function unpack(column: Column, length: number): unknown[] {
  if (Array.isArray(column)) return column;
  const fields = Object.entries(column).map(([field, inner]) => [field, unpack(inner, length)] as const);
  // Copying it defines the fields, so that one called `__proto__` is assigned like any other.
  const blank = Object.fromEntries(fields.map(([field]) => [field, null]));
  return Array.from({ length }, (_, index) => {
    const value: Fields = { ...blank };
    for (const [field, values] of fields) value[field] = values[index];
    return value;
  });
}

export function toColumns(rows: readonly WireRow[]): Columns[] {
  const groups = new Map<string, WireRow[]>();
  for (const row of rows) {
    const key = `${row.table} ${shapeOf(row)} ${shapeOf(row.data)}`;
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    group.push(row);
  }
  return [...groups.values()].map(pack) as Columns[];
}

export const fromColumns = (groups: readonly Columns[]): WireRow[] =>
  groups.flatMap((group) => unpack(group, group.version.length) as WireRow[]);
