import { commands } from '@obt/rules';
import { MAX_SHEET_BYTES, planImport, readSheet, type Planned, type RowProblem, type Sheet } from '@obt/scripture';
import { listContent, type Phone, type Seat } from '@obt/sync';

export interface Plan {
  refused?: undefined;
  planned: Planned[];
  skipped: RowProblem[];
  warnings: RowProblem[];
  ignoredColumns: string[];
}

export type Preview = Plan | Extract<Sheet, { refused: string }>;

/** Works out what importing a file would do, and changes nothing. */
export async function previewImport(
  phone: Phone,
  seat: Seat,
  projectId: string,
  file: { size: number; bytes(): Promise<Uint8Array> },
): Promise<Preview> {
  if (file.size > MAX_SHEET_BYTES) return { refused: 'tooLarge' };
  const text = await file
    .bytes()
    .then(phone.device.decodeText)
    .catch(() => undefined);
  const sheet = text === undefined ? ({ refused: 'notUtf8' } as const) : readSheet(text);
  if (sheet.refused) return sheet;

  const planned: Planned[] = [];
  const skipped = [...sheet.skipped];
  for (const one of planImport(projectId, await listContent(phone.db, seat, projectId), sheet.passages)) {
    if (commands.importPassage.args.safeParse({ projectId, ...one.passage }).success) planned.push(one);
    else skipped.push({ row: one.row, problem: 'tooLong', reference: one.passage.reference });
  }
  return { ...sheet, planned, skipped };
}
