import type { z } from 'zod';
import { decideCheck, decideFinal, logInPersonCheck, replyToCheck, tickNote } from './checks';
import { addGloss, archivePassage, editPassage, importPassage, replacePassage } from './content';
import { assignPassage, countLateReturn, countLateSubmission, dismissFlag } from './coordination';
import {
  createInvite,
  dismissHeld,
  removeMember,
  renameMember,
  restoreHeld,
  revokeInvite,
  revokePhone,
  setRoles,
} from './people';
import { createProject, editProject, saveLanguage, setQuestions, setSteps } from './projects';
import { recordStudy, recordTerm, trashStudy } from './study';
import { openReview, submitBackTranslation, submitDraft, withdrawSubmission } from './submissions';
import { deleteNote, deleteTake, keepTake, recordNote, recordTake, rescueTake, restoreTake } from './takes';
import { markVerses } from './verse-marks';

/** These names and their arguments are stored in waiting ops, so they are part of the op format. */
export const commands = {
  addGloss,
  archivePassage,
  assignPassage,
  countLateReturn,
  countLateSubmission,
  createInvite,
  createProject,
  decideCheck,
  decideFinal,
  deleteNote,
  deleteTake,
  dismissFlag,
  dismissHeld,
  editPassage,
  editProject,
  importPassage,
  keepTake,
  logInPersonCheck,
  markVerses,
  openReview,
  recordNote,
  recordStudy,
  recordTake,
  recordTerm,
  removeMember,
  renameMember,
  replacePassage,
  replyToCheck,
  rescueTake,
  restoreHeld,
  restoreTake,
  revokeInvite,
  revokePhone,
  saveLanguage,
  setQuestions,
  setRoles,
  setSteps,
  submitBackTranslation,
  submitDraft,
  tickNote,
  trashStudy,
  withdrawSubmission,
};

export type CommandName = keyof typeof commands;
export type ArgsOf<Name extends CommandName> = z.input<(typeof commands)[Name]['args']>;
export type CommandCall = { [Name in CommandName]: { command: Name; args: ArgsOf<Name> } }[CommandName];
