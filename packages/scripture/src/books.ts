/** USFM code, English name, the most chapters that any tradition gives it, and other names and short forms. */
const TABLE: [code: string, name: string, chapters: number, otherNames: string][] = [
  ['GEN', 'Genesis', 50, 'gn ge Genèse Gênesis'],
  ['EXO', 'Exodus', 40, 'ex exod Exode Éxodo'],
  ['LEV', 'Leviticus', 27, 'lv Lévitique Levítico'],
  ['NUM', 'Numbers', 36, 'nm nb Nombres Números'],
  ['DEU', 'Deuteronomy', 34, 'dt Deutéronome Deuteronomio'],
  ['JOS', 'Joshua', 24, 'Josué'],
  ['JDG', 'Judges', 21, 'jg Juges Jueces Juízes jz'],
  ['RUT', 'Ruth', 4, 'rt ru'],
  ['1SA', '1 Samuel', 31, '1s 1sm'],
  ['2SA', '2 Samuel', 24, '2s 2sm'],
  ['1KI', '1 Kings', 22, '1kgs 1Rois 1Reyes 1Reis 1r 1rs'],
  ['2KI', '2 Kings', 25, '2kgs 2Rois 2Reyes 2Reis 2r 2rs'],
  ['1CH', '1 Chronicles', 29, '1Chroniques 1Crónicas'],
  ['2CH', '2 Chronicles', 36, '2Chroniques 2Crónicas'],
  ['EZR', 'Ezra', 10, 'Esdras'],
  ['NEH', 'Nehemiah', 13, 'ne Néhémie Nehemías Neemias'],
  ['EST', 'Esther', 10, 'Ester'],
  ['JOB', 'Job', 42, 'jb'],
  ['PSA', 'Psalms', 150, 'ps pss Psaumes Salmos sl'],
  ['PRO', 'Proverbs', 31, 'pr pv Proverbes Proverbios'],
  ['ECC', 'Ecclesiastes', 12, 'ec qo Ecclésiaste Eclesiastés'],
  ['SNG', 'Song of Songs', 8, 'ct SongOfSolomon CantiqueDesCantiques Cantares Cânticos'],
  ['ISA', 'Isaiah', 66, 'is Ésaïe Isaías'],
  ['JER', 'Jeremiah', 52, 'jr Jérémie Jeremías'],
  ['LAM', 'Lamentations', 5, 'lm Lamentaciones Lamentações'],
  ['EZK', 'Ezekiel', 48, 'ez Ézéchiel Ezequiel'],
  ['DAN', 'Daniel', 14, 'dn'],
  ['HOS', 'Hosea', 14, 'os Osée Oseas Oséias'],
  ['JOL', 'Joel', 4, 'jl'],
  ['AMO', 'Amos', 9, 'am'],
  ['OBA', 'Obadiah', 1, 'ob Abdias Obadias'],
  ['JON', 'Jonah', 4, 'Jonas'],
  ['MIC', 'Micah', 7, 'mi mq Michée Miqueas Miquéias'],
  ['NAM', 'Nahum', 3, 'na Naum'],
  ['HAB', 'Habakkuk', 3, 'Habacuc Habacuque'],
  ['ZEP', 'Zephaniah', 3, 'Sophonie Sofonías'],
  ['HAG', 'Haggai', 2, 'Aggée Hageo Ageu'],
  ['ZEC', 'Zechariah', 14, 'zc Zacharie Zacarías'],
  ['MAL', 'Malachi', 4, 'ml Malachie Malaquías'],
  ['MAT', 'Matthew', 28, 'mt Matthieu Mateo Mateus'],
  ['MRK', 'Mark', 16, 'mk mc mr Marc Marcos'],
  ['LUK', 'Luke', 24, 'lk lc Luc Lucas'],
  ['JHN', 'John', 21, 'jn Jean Juan João'],
  ['ACT', 'Acts', 28, 'ac Actes Hechos hch Atos'],
  ['ROM', 'Romans', 16, 'rm ro Romains Romanos'],
  ['1CO', '1 Corinthians', 16, '1Corinthiens 1Corintios'],
  ['2CO', '2 Corinthians', 13, '2Corinthiens 2Corintios'],
  ['GAL', 'Galatians', 6, 'ga gl Galates Gálatas'],
  ['EPH', 'Ephesians', 6, 'ep ef Éphésiens Efesios'],
  ['PHP', 'Philippians', 4, 'phil Philippiens Filipenses'],
  ['COL', 'Colossians', 4, 'Colossiens Colosenses Colossenses'],
  ['1TH', '1 Thessalonians', 5, '1ts 1Thessaloniciens 1Tesalonicenses 1Tessalonicenses'],
  ['2TH', '2 Thessalonians', 3, '2ts 2Thessaloniciens 2Tesalonicenses 2Tessalonicenses'],
  ['1TI', '1 Timothy', 6, '1tm 1Timothée 1Timoteo'],
  ['2TI', '2 Timothy', 4, '2tm 2Timothée 2Timoteo'],
  ['TIT', 'Titus', 3, 'tt Tite Tito'],
  ['PHM', 'Philemon', 1, 'phlm Filemón Filemom'],
  ['HEB', 'Hebrews', 13, 'Hébreux Hebreos Hebreus'],
  ['JAS', 'James', 5, 'Jacques Santiago stg Tiago tg'],
  ['1PE', '1 Peter', 5, '1p 1pt 1Pierre 1Pedro'],
  ['2PE', '2 Peter', 3, '2p 2pt 2Pierre 2Pedro'],
  ['1JN', '1 John', 5, '1Jean 1Juan 1João'],
  ['2JN', '2 John', 1, '2Jean 2Juan 2João'],
  ['3JN', '3 John', 1, '3Jean 3Juan 3João'],
  ['JUD', 'Jude', 1, 'Judas'],
  ['REV', 'Revelation', 22, 'ap Apocalypse Apocalipsis Apocalipse'],
];

const fold = (name: string) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/^i{1,3}(?=\s)/, (roman) => String(roman.length))
    .replace(/[\u0300-\u036f\s.]/g, '');

const BOOKS = TABLE.map(([code, name, chapters, otherNames], index) => ({
  code,
  name,
  chapters,
  index,
  spellings: [code, name, ...otherNames.split(' ')].map(fold),
}));

export type Book = (typeof BOOKS)[number];
export const BOOK_COUNT = BOOKS.length;

const BY_SPELLING = new Map(BOOKS.flatMap((book) => book.spellings.map((spelling) => [spelling, book] as const)));

export const englishBookName = (code: string) => BY_SPELLING.get(code.toLowerCase())?.name ?? code;

/** By any of its names, or by a beginning of three letters or more that no other book shares. */
export function findBook(name: string): Book | undefined {
  const typed = fold(name);
  const exact = BY_SPELLING.get(typed);
  if (exact || typed.length < 3) return exact;
  const fitting = BOOKS.filter(({ spellings }) => spellings.some((spelling) => spelling.startsWith(typed)));
  return fitting.length === 1 ? fitting[0] : undefined;
}
