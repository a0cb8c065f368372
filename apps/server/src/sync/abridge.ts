import { scopeOf, type Op, type WireRow } from '@obt/rules';
import { anyOf, type RecordColumns } from '@obt/store';
import type { Db } from '../db/tables';

/** A push changes a field or two of rows that the phone has, so its reply sends only those fields. */

export type Earlier = Map<string, RecordColumns>;

const keyOf = (...parts: string[]) => parts.join(' ');

export async function readEarlier(trx: Db, orgId: string, ops: Op[], into: Earlier): Promise<void> {
  const scopes = anyOf(new Set(ops.map(scopeOf)));
  for (const record of await trx
    .selectFrom('records')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('scope', 'in', scopes)
    .execute()) {
    into.set(keyOf(orgId, record.scope, record.kind, record.id), record);
  }
}

/** `had` is what the phone had read before. */
export function abridge(
  row: WireRow,
  earlier: Earlier,
  had: { orgId: string; version: number; audiences: string[] },
): WireRow {
  const base = earlier.get(keyOf(had.orgId, row.scope, row.table, row.data.id));
  if (!base?.data || row.gone || base.version > had.version || !had.audiences.includes(base.audience)) return row;
  const before = JSON.parse(base.data) as Record<string, unknown>;
  if (Object.keys(before).some((field) => !(field in row.data))) return row;
  const changed = Object.entries(row.data).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
  );
  return { ...row, data: { id: row.data.id, ...Object.fromEntries(changed) }, base: base.version };
}
