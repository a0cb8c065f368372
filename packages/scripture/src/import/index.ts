/** Apart from the rest of the package, since it is large and only an admin needs it. */
export { chapterNamedBy } from './file-names';
export { mergePassages, splitPassage, splitPoints } from './divide';
export { toCsv, writeSheet, TEMPLATE } from './write-sheet';
export { ImportRefused, MAX_FILE_BYTES, type Content, type Existing, type Given, type InputFile } from './parts';
export { callsFor, planPassages, type Planned } from './plan';
export { planImport, type Plan } from './import';
export { inBibleOrder, parseReference } from './references';
export { usualVersesIn } from './book-names';
export { versesOf } from './verse-list';
export type { Readers } from './files';
