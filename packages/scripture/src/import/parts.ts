import type { Passage, PassageText } from '@obt/rules';
import { describe, type Problem, type Refusal } from '../messages';

export const MAX_FILE_BYTES = 50_000_000;
export const MAX_IMPORT_BYTES = 200_000_000;
export const MAX_ROWS = 50_000;

export interface InputFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export type Content = Pick<Passage, 'reference' | 'title'> &
  Pick<PassageText, 'sourceText' | 'guide' | 'terms' | 'questions'>;

export type Existing = Content & Pick<Passage, 'id' | 'order' | 'archived'>;

/** What the files say of one passage, and where. A field is undefined when they don't speak of it. */
export type Given = Partial<Content> & Pick<Content, 'reference'> & Pick<Problem, 'file' | 'row'>;

export type Report = (problem: Problem) => void;

export class ImportRefused extends Error {
  constructor(readonly refusal: Refusal) {
    super(describe(refusal));
  }
}
