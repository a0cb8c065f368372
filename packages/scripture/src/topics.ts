import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { SCOPE_PREFIX, type KeyTerm, type Passage, type PassageText, type Project } from '@obt/rules';
import { chaptersOf } from './spans';
import { foldTerm } from './terms';

/** 80 bits of hash, so that two people who name the same thing offline give it the same id. */
export function hashId(...parts: (string | number)[]): string {
  const seed = JSON.stringify(parts);
  const units = new Uint8Array(2 * seed.length);
  for (let at = 0; at < units.length; at++) units[at] = seed.charCodeAt(at >> 1) >> (at % 2 ? 0 : 8);
  return bytesToHex(sha256(units)).slice(0, 20);
}

/** Something that can carry audio. */
export interface Topic {
  scopeId: string;
  studyId?: string;
}

type Studied = Pick<Project, 'studyId'>;

const ofProject = ({ studyId }: Studied, ...name: (string | number)[]): Topic => ({
  scopeId: SCOPE_PREFIX.study + hashId(studyId, ...name),
  studyId,
});

/** The spoken help that a team can record: that of the screens inside an organization. */
export const PROMPTS = [
  'home',
  'study',
  'record',
  'mend',
  'backTranslate',
  'question',
  'decide',
  'timeline',
  'project',
  'listen',
  'edit',
  'joinTakes',
  'verses',
  'sync',
  'carry',
  'settings',
  'inPerson',
  'progress',
  'members',
  'setup',
  'export',
  'microphone',
  'general',
] as const;
export type Prompt = (typeof PROMPTS)[number];

export const topic = {
  prompt: (languageId: string, prompt: string): Topic => ({
    scopeId: SCOPE_PREFIX.study + hashId(languageId, prompt),
    studyId: languageId,
  }),
  /** By its verses and not its id, so that a copy of the project finds it too. */
  passage: (project: Studied, { book, order, reference }: Passage, part: 'source' | 'guide') =>
    ofProject(project, part, book ? order : reference),
  chapter: (project: Studied, book: string, chapter: number) => ofProject(project, book, chapter),
  /** By their words, since audio of other words would be wrong. */
  gloss: ({ term, headword = term, gloss }: KeyTerm): Topic => ({
    scopeId: SCOPE_PREFIX.study + hashId(foldTerm(headword), gloss),
  }),
  /** Every phone fetches these, since any passage may ask them. */
  templateQuestion: (text: string): Topic => ({ scopeId: SCOPE_PREFIX.forAll + hashId(text) }),
  question: (text: string): Topic => ({ scopeId: SCOPE_PREFIX.study + hashId(text) }),
  term: (languageId: string, { term, headword = term }: KeyTerm): Topic => ({
    scopeId: SCOPE_PREFIX.term + hashId(languageId, foldTerm(headword)),
  }),
};

export const chapterTopics = (project: Studied, passage: Passage) =>
  chaptersOf(passage).map((chapter) => ({ chapter, ...topic.chapter(project, passage.book ?? '', chapter) }));

/** All that someone who studies or checks this passage could listen to. */
export const topicsOf = (project: Project, passage: Passage, { terms, questions }: PassageText): Topic[] => [
  topic.passage(project, passage, 'source'),
  topic.passage(project, passage, 'guide'),
  ...chapterTopics(project, passage),
  ...terms.flatMap((term) => [topic.gloss(term), topic.term(project.languageId, term)]),
  ...questions.map(({ text }) => topic.question(text)),
];
