import { availableParallelism } from 'node:os';
import { safeName, type ExportRequest, type Missing } from '@obt/rules';
import { piecesOf, type Piece, type Span } from '@obt/scripture';
import { versesOf } from '@obt/scripture/import';
import pLimit from 'p-limit';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { aboutText } from './about';
import { forAppBuilder } from './app-builder';
import { forBurrito } from './burrito';
import type { Converter } from './converter';
import { inMemory, zipOf, type Contents, type Stored } from './files';
import { forPlayers } from './players';
import { recordCsv } from './record-csv';
import { recordPage } from './record-page';
import { select, type Selection } from './selection';
import { DRAFT, mp3Of, tracksOf, type Converted, type Track } from './tracks';

export interface Export extends Stored {
  name: string;
  type: string;
  missing: Missing[];
}

export type OnProgress = (done: number, total: number) => void;

interface Layout {
  suffix: string;
  byChapter: boolean;
  needsBook?: boolean;
  lay(selection: Selection, tracks: Track[]): Contents | Promise<Contents>;
}

const asMp3 = (selection: Selection, tracks: Track[]) => forPlayers(tracks, 'mp3', (track) => mp3Of(selection, track));

const LAYOUTS = {
  chapters: { suffix: '', byChapter: true, lay: asMp3 },
  passages: { suffix: '', byChapter: false, lay: asMp3 },
  m4a: {
    suffix: '',
    byChapter: false,
    lay: (_, tracks) => forPlayers(tracks, 'm4a', ({ pieces: [only] }) => (only as Converted).file),
  },
  burrito: { suffix: ' burrito', byChapter: true, needsBook: true, lay: forBurrito },
  'app-builder': { suffix: ' app builder', byChapter: true, needsBook: true, lay: forAppBuilder },
} satisfies Record<string, Layout>;

interface Wanted {
  reference: string;
  verses: Span[];
  pieces: Piece[] | Missing['why'];
}

/** A passage is there whole, or listed as missing. */
async function convertAll(
  wanted: Wanted[],
  convert: (piece: Piece) => Promise<Stored | Missing['why']>,
  onProgress: OnProgress,
) {
  // No more at once than there are cores, so that a small export isn't queued behind all of a large one.
  const inTurn = pLimit(availableParallelism());
  const total = wanted.filter(({ pieces }) => Array.isArray(pieces)).length;
  let done = 0;
  onProgress(done, total);
  async function convertOne({ reference, verses, pieces }: Wanted): Promise<Converted[] | Missing> {
    if (!Array.isArray(pieces)) return { reference, why: pieces };
    const converted: Converted[] = [];
    for (const piece of pieces) {
      const file = await convert(piece);
      if (typeof file === 'string') return (onProgress(++done, total), { reference, why: file });
      converted.push({ ...piece, verses, file });
    }
    return (onProgress(++done, total), converted);
  }
  const results = await inTurn.map(wanted, convertOne).finally(() => inTurn.clearQueue());
  return {
    pieces: results.flatMap((result) => (Array.isArray(result) ? result : [])),
    missing: results.flatMap((result) => (Array.isArray(result) ? [] : result)),
  };
}

/** Converts what an export needs. The file itself is made as it is read. */
export async function makeExport(
  db: Db,
  converter: Converter,
  orgId: string,
  request: ExportRequest,
  onProgress: OnProgress,
): Promise<Export> {
  const { format, drafts } = request;
  const selection = await select(db, orgId, request);
  const name = safeName(selection.title);
  if (format === 'record' || format === 'record-csv') {
    const [extension, write] = format === 'record' ? (['html', recordPage] as const) : (['csv', recordCsv] as const);
    const type = `text/${extension}; charset=utf-8`;
    return { ...inMemory(await write(selection)), name: `${name} checking record.${extension}`, type, missing: [] };
  }

  const { suffix, byChapter, needsBook, lay }: Layout = LAYOUTS[format];
  if (format !== 'm4a' && !(await converter.isAble())) throw new Refusal('noMp3');
  const wanted: Wanted[] = [];
  for await (const { passage, scope } of selection.passages()) {
    const pieces = needsBook && !passage.book ? 'noBook' : piecesOf(passage, scope, { drafts, byChapter });
    const verses = Array.isArray(pieces) ? versesOf(passage, scope.get('text', passage.id)?.sourceText ?? '') : [];
    wanted.push({ reference: passage.reference, verses, pieces });
  }
  await converter.tidy();
  const convert = (piece: Piece) => converter[format === 'm4a' ? 'original' : 'mp3'](orgId, piece);
  const { pieces, missing } = await convertAll(wanted, convert, onProgress);
  if (pieces.length === 0) throw new Refusal('nothingToExport');

  const tracks = tracksOf(selection, pieces, byChapter);
  const contents = (await lay(selection, tracks)).set(
    'about.txt',
    inMemory(aboutText(selection, tracks, missing, byChapter)),
  );
  const mark = tracks.some(({ isDraft }) => isDraft) ? ` ${DRAFT}` : '';
  return {
    ...(await zipOf(contents, selection.changedAt)),
    name: `${name}${suffix}${mark}.zip`,
    type: 'application/zip',
    missing,
  };
}
