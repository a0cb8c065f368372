import type { Op } from './op';

export const ROLES = ['translator', 'reviewer', 'coordinator', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const STATUSES = [
  'notStarted',
  'recording',
  'submitted',
  'inPeerReview',
  'backTranslation',
  'communityCheck',
  'consultantCheck',
  'readyForApproval',
  'approved',
] as const;
export type Status = (typeof STATUSES)[number];

/** The checks that a project can put between submission and final approval. */
export const STEPS = ['peer', 'backTranslation', 'community', 'consultant'] as const;
export type Step = (typeof STEPS)[number];
export const DEFAULT_STEPS: Step[] = ['peer', 'backTranslation', 'community'];

export type NextStep =
  | 'record'
  | 'peerReview'
  | 'recordBackTranslation'
  | 'checkBackTranslation'
  | 'communityCheck'
  | 'consultantCheck'
  | 'finalApproval'
  | 'done';

export type Flag = 'lateReturn' | 'lateSubmission' | 'sourceChanged';

export interface Organization {
  id: string;
  name: string;
  createdAt: number;
}

export interface Member {
  id: string;
  displayName: string;
  /** How many joined before them. It gives each member a colour and picture of their own. */
  look: number;
  roles: Role[];
  /** Work sent under a role that was since taken away is held for an admin, not refused. */
  formerRoles: Role[];
  active: boolean;
}

/** A member's email address, apart from the member because only admins may see it. */
export interface Contact {
  id: string;
  email: string;
}

export interface Invite {
  id: string;
  tokenHash: string;
  role: Role;
  expiresAt: number;
  maxUses: number;
  uses: number;
  revoked: boolean;
  createdBy: string;
}

export interface Language {
  id: string;
  name: string;
  code: string;
}

export interface Project {
  id: string;
  languageId: string;
  name: string;
  steps: Step[];
  /** Its templates. A step that has none asks the app's default questions. */
  questions: Partial<Record<Step, Question[]>>;
  archived: boolean;
  /** Who made its source text and helps, and under what licence. */
  credits: string;
  /** Its own id, or that of the project it was copied from, whose study audio it shares. */
  studyId: string;
}

export interface Passage {
  id: string;
  projectId: string;
  reference: string;
  title: string;
  /** A USFM book code, or null for a reference that names no book. */
  book: string | null;
  chapter: number | null;
  /** Sorts passages in Bible order. */
  order: number;
  archived: boolean;
  /** Archived because it was split or merged. A take that arrives late brings it back. */
  replaced?: boolean;
  /** `status`, `next` and `returned` are the workflow's result, stored so that lists need only this row. */
  status: Status;
  next: NextStep;
  returned: boolean;
  /** When the server learnt that this step had become the next, or that the passage was approved. */
  since: number;
  /** Of the submitted draft, or zero. */
  durationMs: number;
  flags: Flag[];
  assigneeId: string | null;
  backTranslatorId: string | null;
  reviewerId: string | null;
  keptTakeId: string | null;
  keptBackTakeId: string | null;
  submissionId: string | null;
  backSubmissionId: string | null;
  recordedBy: string[];
  backTranslatedBy: string[];
  /** Counts the changes to this passage. Its rows take their `position` from it, since clocks order nothing. */
  changes: number;
  updatedAt: number;
}

export interface KeyTerm {
  term: string;
  gloss: string;
  /** The word that this is a form of. */
  headword?: string;
  /** In place of `gloss`, for a long one. */
  glossId?: string;
}

/** A long gloss is stored once, in a scope of its own named by its hash, however many passages have its term. */
export interface Gloss {
  id: string;
  text: string;
}

/** What a passage gives to study. It has the passage's id. */
export interface PassageText {
  id: string;
  sourceText: string;
  guide: string;
  terms: KeyTerm[];
  /** Asked in its community and consultant checks. */
  questions: Question[];
  /** The op that last changed anything here, and the one that last changed the source text. */
  editId: string;
  sourceEditId: string;
}

/** What everything in a passage's story has. */
export interface Entry {
  id: string;
  authorId: string;
  position: number;
  createdAt: number;
}

export type TranslationKind = 'draft' | 'backTranslation';
export type TakeKind = TranslationKind | 'note' | 'study';

export const SOUND_FAULTS = ['silent', 'quiet', 'distorted', 'cutOff', 'unplayable'] as const;
export type SoundFault = (typeof SOUND_FAULTS)[number];

export interface Audio {
  size: number;
  sha256: string;
  /** `aac` is a recording that could not be parsed, kept whole. `mp3` is an attached file. */
  format: 'm4a' | 'aac' | 'mp3';
  durationMs: number;
}

export interface Range {
  fromMs: number;
  toMs: number;
}

export interface TakePart extends Range {
  takeId: string;
}

/** What a note is about, if not the passage as a whole. */
export interface About {
  /** A moment in a submitted take. */
  pin?: { takeId: string; atMs: number };
  /** It answers this question, for the nth listener of a community check. */
  questionId?: string;
  listener?: number;
  /** It is the words of the nth part of a back translation. */
  transcriptOf?: number;
  /** The check, or the pinned note, that it replies to. */
  replyTo?: string;
}

export interface Take extends Entry {
  kind: TakeKind;
  audio: Audio;
  /** What it was made from: the source text's `sourceEditId` for a draft, the submission for a back translation. */
  basisId?: string;
  /** For audio of a source text, guide or chapter, its project's `studyId`. */
  studyId?: string;
  /** The hands-free sitting that it came from. */
  sittingId?: string;
  /** The ranges that a join, a trim or a mend made it from. */
  parts?: TakePart[];
  /** For one part of a back translation, the range of the draft that it says back. */
  covers?: Range;
  /** For a back translation joined from such parts, where each lies in the draft and in this take. */
  alignment?: { draft: Range; back: Range }[];
  /** For a voice note, kept here from the moment it is spoken until a response takes it over. */
  about?: About;
  fault?: SoundFault;
  /** Far quieter than the speaker's voice, so probably not speech: kept, but put away. */
  faint?: boolean;
  /** Submitted or sent as a note, and so heard by the whole team from then on. */
  shared: boolean;
  /** Set by the server once it holds the audio. */
  uploaded: boolean;
  deletedAt: number | null;
  /** The trash was emptied of it. A phone that still has the audio can bring it back. */
  purged?: boolean;
}

export interface Submission extends Entry {
  kind: TranslationKind;
  takeId: string;
  /** The take's original ranges, for those who may not see the takes that it was made from. */
  sources: TakePart[];
  recordedBy: string[];
  /** For a back translation, the draft submission that it translates. */
  draftId: string | null;
  /** A reviewer has opened it. */
  opened: boolean;
  withdrawn: boolean;
  /** Another submission, or the keeping of another take, reached the server first. */
  late: boolean;
}

export interface VerseMark {
  /** Chapter times 1,000, plus verse. */
  verse: number;
  atMs: number;
}

/** Where verses start in a take, whose id it has. */
export interface Marking {
  id: string;
  position: number;
  /** The take's original ranges, through which the marks follow a join or a mend. */
  sources: TakePart[];
  marks: VerseMark[];
}

export interface Question {
  id: string;
  text: string;
  type: 'yesno' | 'text';
  /** What a listener who understood would say. */
  expected?: string;
  /** The verse that it asks about, such as 1:4. */
  verse?: string;
}

export type Answers = Record<string, boolean | string>;

export interface Check extends Entry {
  step: Step | 'final';
  submissionId: string | null;
  backSubmissionId: string | null;
  /** `redoBackTranslation` returns the back translation alone; `returned` and `reopened` return the translation. */
  outcome: 'approved' | 'returned' | 'redoBackTranslation' | 'reopened';
  /** `late` lost a race with another decision; `noted` is an in-person check outside the current step. */
  effect: 'counts' | 'late' | 'noted';
  questions: Question[];
  answers: Answers;
  /** Those of the second listener and on, when the phone was handed around. */
  moreAnswers?: Answers[];
  inPerson: { heldOn: string; place: string; participants: number; ledBy: string } | null;
}

export interface Response extends Entry {
  checkId: string;
  /** Orders the responses that were sent together. */
  index: number;
  text: string | null;
  audioTakeId: string | null;
  about?: About;
  /** A translator has ticked it off. */
  done?: boolean;
}

/** An op that can't simply be let in, waiting for an admin. It has the op's id. */
export interface HeldOp {
  id: string;
  op: Op;
  heldAt: number;
  /** `rescued` is a take that the server forgot, given back by someone other than its author. */
  why: 'rightLost' | 'neverArrived' | 'rescued';
}

/** A session that an admin has ended, by its id. It is a record so that it outlives a restore. */
export interface Revocation {
  id: string;
}

/** The public keys with which a member's phone signs carry files and has them encrypted for it. */
export interface PhoneKey {
  id: string;
  memberId: string;
  deviceId: string;
  signKey: string;
  boxKey: string;
  /** The server's signature, so that a phone can believe a key that came by file. */
  seal: string;
}

export interface Tables {
  organization: Organization;
  member: Member;
  contact: Contact;
  invite: Invite;
  language: Language;
  project: Project;
  passage: Passage;
  text: PassageText;
  gloss: Gloss;
  take: Take;
  submission: Submission;
  marking: Marking;
  check: Check;
  response: Response;
  heldOp: HeldOp;
  revocation: Revocation;
  phoneKey: PhoneKey;
}

export type Table = keyof Tables;
