/** In English, for the command line and for the app's catalog alike. */

/** Why a file stops the whole import. */
export const REFUSALS = {
  notUtf8:
    'This file is not UTF-8 text. In your spreadsheet, choose Save As and then "CSV UTF-8"; in an editor, the encoding UTF-8.',
  oldWorkbook: 'This is an old or password-protected Excel file. Choose Save As and then .xlsx or "CSV UTF-8".',
  noWorkbooks: 'A phone can\'t read .xlsx files. Save it as "CSV UTF-8", or import it in the browser.',
  brokenArchive: "This .xlsx or .zip file can't be opened. Save or download it again.",
  tooLarge: 'This file is over 50 MB, packed or unpacked. Split it into smaller files.',
  tooMuch: 'These files are over 200 MB together. Import them a few at a time.',
  tooManyRows: 'This file has over 50,000 rows. Split it into smaller files.',
  noHeader:
    'This is not USFM or a study help, and no column is headed "reference". Put the names of the columns in the first row.',
  noPassages: 'This file has no rows under its headings.',
  repeatedColumn: 'Two columns in row {{row}} mean the same thing. Remove or rename one.',
  brokenQuote: 'A quotation mark in row {{row}} is not closed. Inside quoted text, write each " twice.',
  emptyHelp: 'This study help has no row with a chapter and verse and a Note, Question or TWLink.',
  noBook: "It isn't clear which book this is about. Put the book's code in the file's name, as in tn_MRK.tsv.",
  noBookId: 'This USFM file has no \\id line with the code of its book.',
  repeatedBook: 'Two of these files hold {{value}}. Import one of them.',
  needsPassages: 'Key terms and word links need passages with source text. Add a USFM file or a sheet to the import.',
  nothingToRead: 'None of these files is a sheet, USFM or a study help.',
};

/** What keeps one row out. */
export const SKIPS = {
  noReference: 'Skipped: it has no reference.',
  dateOrTime:
    'Skipped: "{{value}}" looks like a date or time that the spreadsheet made of a reference. Format the column as text, and type it again.',
  repeated: 'Skipped: "{{value}}" is already in an earlier row.',
  extraCells: 'Skipped: it has more cells than there are columns. Put quotes around text that has commas.',
  tooLong: 'Skipped: "{{value}}" holds too much. The limits are in the manual, under Importing.',
  badVerse: 'Skipped: "{{value}}" is not a chapter and verse.',
};

export const WARNINGS = {
  impossibleRange: '"{{value}}" runs backwards, or lies beyond its chapter or book. It will be imported as typed.',
  unreadReference: '"{{value}}" is not understood as a book, chapter and verses. It will be imported as typed.',
  ignoredColumns: 'These columns are not used: {{value}}',
  ignoredFile: 'This file is not used.',
  noVerses: 'This file has no verses, and is not used.',
  repeatedVerse: 'Verse {{value}} is there twice, or out of order. Its text is joined to the verse before.',
  missingVerses: 'The USFM has no text for "{{value}}", or only for part of it.',
  unplaced: '{{value}} of its rows are about verses that are in no passage, and are not used.',
  termsLeftOut: '"{{value}}" has over 200 key terms, and the last are left out.',
  noTerms: "None of these key terms is in the source text. They must be in the text's language.",
};

export interface Problem<Code extends string = keyof typeof SKIPS | keyof typeof WARNINGS> {
  code: Code;
  file?: string;
  row?: number;
  value?: string;
}

export type Refusal = Problem<keyof typeof REFUSALS>;

export const isSkip = ({ code }: Problem) => code in SKIPS;

export function describe({ code, file, row, value }: Problem | Refusal): string {
  const text = { ...REFUSALS, ...SKIPS, ...WARNINGS }[code];
  const place = [file, row && !text.includes('{{row}}') && `row ${row}`].filter(Boolean).join(', ');
  return (place && `${place}: `) + text.replace(/{{(row|value)}}/g, (_, name) => String(name === 'row' ? row : value));
}
