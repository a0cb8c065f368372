import { ImportRefused, type Report } from './parts';
import { tableOf, type Table } from './table';

export interface Worksheet {
  sheet: string;
  data: unknown[][];
}

/** A date is shown as one, so that it is named and not taken for a reference. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '').replace(/\r\n?/g, '\n');
  const [day = '', time = ''] = cell.toISOString().split(/[T.]/);
  return day < '1901' ? time : day;
}

export function tablesIn(workbook: string, sheets: Worksheet[], report: Report): Table[] {
  const tables = sheets.flatMap(({ sheet, data }) => {
    const file = sheets.length > 1 ? `${workbook} (${sheet})` : workbook;
    const grid = data.map((row) => row.map(cellText));
    const table = tableOf(file, grid);
    if (!table && data.length > 0) report({ code: 'ignoredFile', file });
    return table ?? [];
  });
  if (tables.length === 0) throw new ImportRefused({ code: 'noHeader', file: workbook });
  const filled = tables.filter(({ rows }) => rows.length > 0);
  return filled.length > 0 ? filled : tables;
}
