import { unzipSync } from 'fflate';
import { readFiaJson, readFiaMarkdown, readWordArticle, unfoldingWordCredit, type Article } from './articles';
import { helpKindOf, readHelp, type Help } from './helps';
import { withoutLinks } from './markdown';
import { ImportRefused, MAX_FILE_BYTES, MAX_IMPORT_BYTES, type Given, type InputFile, type Report } from './parts';
import { readSheet } from './sheet';
import { readTable, tableOf, type Table } from './table';
import { isUsfm, readUsfm, type UsfmBook } from './usfm';

/** What differs from one platform to the next. */
export interface Readers {
  /** Throws unless the bytes are UTF-8. */
  decodeText(utf8: Uint8Array): string;
  /** Gives the rows of each sheet. Phones have none. */
  readWorkbook?(xlsx: ArrayBuffer): Promise<{ sheet: string; data: unknown[][] }[]>;
  /** Awaited between pieces of work, so that a screen can draw. */
  onProgress?(share: number): unknown;
}

/** All that a set of files holds, each told by its content and not its name. */
export class Material {
  readonly passages: Given[] = [];
  readonly books: UsfmBook[] = [];
  readonly helps: Help[] = [];
  readonly articles: Article[] = [];
  readonly credits = new Set<string>();
  /** Even one whose rows were all skipped says which passages are meant. */
  hasSheet = false;
  private bytesLeft = MAX_IMPORT_BYTES;

  private constructor(
    private readonly readers: Readers,
    private readonly report: Report,
  ) {}

  static async read(files: InputFile[], readers: Readers, report: Report): Promise<Material> {
    const material = new Material(readers, report);
    for (const { name, size } of files) material.spend(name, size);
    for (const [index, file] of files.entries()) {
      await material.add(file.name, await file.bytes(), files.length > 1);
      await readers.onProgress?.((index + 1) / files.length);
    }
    return material;
  }

  private spend(file: string, size: number): void {
    if (size > MAX_FILE_BYTES) throw new ImportRefused({ code: 'tooLarge', file });
    if ((this.bytesLeft -= size) < 0) throw new ImportRefused({ code: 'tooMuch' });
  }

  /** Among many, a file that is plainly something else, such as a picture or a README, is passed over. */
  private async add(file: string, bytes: Uint8Array, isAmongMany: boolean): Promise<void> {
    const startsWith = (...magic: number[]) => magic.every((byte, index) => bytes[index] === byte);
    if (isAmongMany && !/\.(csv|tsv|txt|u?sfm|ptx|md|json|xlsx?|zip)$|(^|[\\/])licen[sc]e$/i.test(file)) {
      return this.report({ code: 'ignoredFile', file });
    }
    if (startsWith(0x50, 0x4b, 3, 4)) return this.addArchive(file, bytes);
    if (startsWith(0xd0, 0xcf, 0x11, 0xe0)) throw new ImportRefused({ code: 'oldWorkbook', file });
    if (this.addText(file, this.decode(file, bytes))) return;
    if (!isAmongMany || /\.(csv|tsv|u?sfm)$/i.test(file)) throw new ImportRefused({ code: 'noHeader', file });
    this.report({ code: 'ignoredFile', file });
  }

  private decode(file: string, bytes: Uint8Array): string {
    try {
      const text = this.readers.decodeText(bytes);
      if (!text.includes('\0')) return text.replace(/\ufeff/g, '').replace(/\r\n?/g, '\n');
    } catch {
      // Falls through to the same refusal as UTF-16 without a byte-order mark.
    }
    throw new ImportRefused({ code: 'notUtf8', file });
  }

  /** False if it is nothing that can be imported. */
  private addText(file: string, text: string): boolean {
    if (/(^|[\\/])licen[sc]e[^\\/]*$/i.test(file))
      return !!this.credits.add(withoutLinks(text).replace(/[*#]/g, '').replace(/\s+/g, ' ').trim().slice(0, 3_000));
    if (isUsfm(text)) {
      for (const book of readUsfm(file, text, this.report)) {
        if (this.books.some(({ code }) => code === book.code))
          throw new ImportRefused({ code: 'repeatedBook', file, value: book.name });
        this.books.push(book);
      }
      return true;
    }
    const found =
      readFiaMarkdown(text) ?? readWordArticle(file, text) ?? (/^\s*[[{]/.test(text) ? readFiaJson(text) : undefined);
    if (found) {
      this.articles.push(...found.articles);
      return !!this.credits.add(found.credit);
    }
    const [, number, title, story = ''] = /^\s*# +(\d+)\. *(.+)\n([^]*!\[OBS[^]*)$/.exec(text) ?? [];
    if (number) {
      this.passages.push({
        file,
        reference: `Story ${number}`,
        title: title?.trim(),
        sourceText: withoutLinks(story).replace(/^_(.*)_$/gm, '$1'),
      });
      return !!this.credits.add(unfoldingWordCredit('Open Bible Stories', 'obs'));
    }
    const table = readTable(file, text);
    if (table) this.addTable(table);
    return table !== undefined;
  }

  private addTable(table: Table): void {
    const { file } = table;
    if (table.rows.length === 0) throw new ImportRefused({ code: 'noPassages', file });
    const kind = helpKindOf(table);
    if (!kind && table.has('occurrence')) throw new ImportRefused({ code: 'emptyHelp', file });
    if (!kind) {
      this.hasSheet = true;
      for (const passage of readSheet(table, this.report)) this.passages.push(passage);
      return;
    }
    const help = readHelp(table, kind, this.report);
    if (help.rows.length === 0) throw new ImportRefused({ code: 'emptyHelp', file });
    this.helps.push(help);
    if (kind === 'notes') this.credits.add(unfoldingWordCredit('Translation notes', 'utn'));
    if (kind === 'questions') this.credits.add(unfoldingWordCredit('Translation questions', 'utq'));
  }

  private async addArchive(file: string, bytes: Uint8Array): Promise<void> {
    const broken = (error: unknown) =>
      error instanceof ImportRefused ? error : new ImportRefused({ code: 'brokenArchive', file });
    const names: string[] = [];
    let entries: Record<string, Uint8Array> = {};
    try {
      // The sizes are read before anything is unpacked.
      unzipSync(bytes, { filter: ({ name, originalSize }) => (this.spend(file, originalSize), !names.push(name)) });
      if (!names.includes('[Content_Types].xml'))
        entries = unzipSync(bytes, { filter: ({ name }) => !/\/$|(^|\/)(\.|__MACOSX)|\.zip$/.test(name) });
    } catch (error) {
      throw broken(error);
    }
    for (const name of Object.keys(entries).sort())
      await this.add(`${file}/${name}`, entries[name] as Uint8Array, true);
    if (!names.includes('[Content_Types].xml')) return;

    if (!this.readers.readWorkbook) throw new ImportRefused({ code: 'noWorkbooks', file });
    const sheets = await this.readers
      .readWorkbook(new Uint8Array(bytes).buffer)
      .catch((error: unknown) => Promise.reject(broken(error)));
    const tables = sheets.flatMap(
      ({ sheet, data }) =>
        tableOf(
          sheets.length > 1 ? `${file} (${sheet})` : file,
          data.map((row) => row.map(cellText)),
        ) ?? [],
    );
    if (tables.length === 0) throw new ImportRefused({ code: 'noHeader', file });
    const filled = tables.filter(({ rows }) => rows.length > 0);
    for (const table of filled.length > 0 ? filled : tables) this.addTable(table);
  }
}

/** A date is shown as one, so that it is named and not taken for a reference. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '').replace(/\r\n?/g, '\n');
  const [day = '', time = ''] = cell.toISOString().split(/[T.]/);
  return day < '1901' ? time : day;
}
