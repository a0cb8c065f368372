import { unzipSync, type UnzipFileFilter } from 'fflate';
import { readFiaJson, readFiaMarkdown, readWordArticle, unfoldingWordCredit, type Article } from './articles';
import { helpKindOf, readHelps, type Help } from './helps';
import { withoutLinks } from './markdown';
import { ImportRefused, MAX_FILE_BYTES, MAX_IMPORT_BYTES, type Given, type InputFile, type Report } from './parts';
import { readSheet } from './sheet';
import { readTable, type Table } from './table';
import { isUsfm, readUsfm, type UsfmBook } from './usfm';
import { tablesIn, type Worksheet } from './workbook';

const READABLE = /\.(csv|tsv|txt|u?sfm|ptx|md|json|xlsx?|zip)$/i;
const LICENCE = /(^|[\\/])licen[sc]e([-_ ][\w -]*)?(\.md|\.txt)?$/i;

/** What differs from one platform to the next. */
export interface Readers {
  /** Throws unless the bytes are UTF-8. */
  decodeText(utf8: Uint8Array): string;
  /** Gives the rows of each sheet. Phones have none. */
  readWorkbook?(xlsx: ArrayBuffer): Promise<Worksheet[]>;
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
  /** Stories or a sheet say which passages are meant, even a sheet whose rows were all skipped. */
  listsPassages = false;
  private bytesLeft = MAX_IMPORT_BYTES;

  private constructor(
    private readonly readers: Readers,
    private readonly report: Report,
  ) {}

  static async read(files: InputFile[], readers: Readers, report: Report): Promise<Material> {
    const material = new Material(readers, report);
    const wanted = files.filter(({ name, size }) => material.admit(name, size, files.length > 1));
    for (const [index, file] of wanted.entries()) {
      await material.add(file.name, await file.bytes(), files.length > 1);
      await readers.onProgress?.((index + 1) / wanted.length);
    }
    return material;
  }

  private spend(file: string, size: number): void {
    if (size > MAX_FILE_BYTES) throw new ImportRefused({ code: 'tooLarge', file });
    if ((this.bytesLeft -= size) < 0) throw new ImportRefused({ code: 'tooMuch' });
  }

  /** Among many, a file that is plainly something else, such as a picture, is passed over unread. */
  private admit(file: string, size: number, isAmongMany: boolean): boolean {
    const isWanted = !isAmongMany || READABLE.test(file) || LICENCE.test(file);
    if (isWanted) this.spend(file, size);
    else this.report({ code: 'ignoredFile', file });
    return isWanted;
  }

  private async add(file: string, bytes: Uint8Array, isAmongMany: boolean): Promise<void> {
    const startsWith = (...magic: number[]) => magic.every((byte, index) => bytes[index] === byte);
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
    if (LICENCE.test(file))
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
      this.listsPassages = true;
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
      this.listsPassages = true;
      for (const passage of readSheet(table, this.report)) this.passages.push(passage);
      return;
    }
    const helps = readHelps(table, kind, this.report);
    if (helps.length === 0) throw new ImportRefused({ code: 'emptyHelp', file });
    this.helps.push(...helps);
    if (kind === 'notes') this.credits.add(unfoldingWordCredit('Translation notes', 'utn'));
    if (kind === 'questions') this.credits.add(unfoldingWordCredit('Translation questions', 'utq'));
  }

  private async addArchive(file: string, bytes: Uint8Array): Promise<void> {
    const broken = new ImportRefused({ code: 'brokenArchive', file });
    function unzip(filter: UnzipFileFilter) {
      try {
        return unzipSync(bytes, { filter });
      } catch {
        throw broken;
      }
    }
    // The sizes are read before anything is unpacked.
    const sizes = new Map<string, number>();
    unzip(({ name, originalSize }) => !sizes.set(name, originalSize));

    if (sizes.has('[Content_Types].xml')) {
      for (const size of sizes.values()) this.spend(file, size);
      if (!this.readers.readWorkbook) throw new ImportRefused({ code: 'noWorkbooks', file });
      const sheets = await this.readers.readWorkbook(new Uint8Array(bytes).buffer).catch(() => Promise.reject(broken));
      for (const table of tablesIn(file, sheets, this.report)) this.addTable(table);
      return;
    }
    for (const [name, size] of sizes) {
      if (/\/$|(^|\/)(\.|__MACOSX)|\.zip$/.test(name) || !this.admit(`${file}/${name}`, size, true)) sizes.delete(name);
    }
    const entries = unzip(({ name, originalSize }) => sizes.get(name) === originalSize);
    for (const name of Object.keys(entries).sort())
      await this.add(`${file}/${name}`, entries[name] as Uint8Array, true);
  }
}
