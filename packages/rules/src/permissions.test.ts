import { expect, test } from 'vitest';
import { can, commands, newMember, ROLES, stepsOwnedBy } from './index';
import { AUDIO, CONTENT, IN_PERSON, PASSAGE, team } from './team.fixture';

const EVERYONE = ['translator', 'reviewer', 'coordinator', 'admin'];

const ALLOWED = {
  replyToCheck: EVERYONE,
  recordNote: EVERYONE,
  deleteNote: EVERYONE,
  restoreTake: EVERYONE,
  rescueTake: EVERYONE,
  trashStudy: EVERYONE,
  recordTerm: ['translator'],
  recordStudy: ['coordinator', 'admin'],
  setSteps: ['admin'],
  setQuestions: ['admin'],
  markVerses: ['translator'],
  tickNote: ['translator'],
  addGloss: ['admin'],
  replacePassage: ['admin'],
  recordTake: ['translator'],
  keepTake: ['translator'],
  deleteTake: ['translator'],
  submitDraft: ['translator'],
  submitBackTranslation: ['translator'],
  withdrawSubmission: ['translator'],
  openReview: ['reviewer'],
  decideCheck: ['reviewer'],
  assignPassage: ['coordinator', 'admin'],
  logInPersonCheck: ['coordinator', 'admin'],
  decideFinal: ['coordinator', 'admin'],
  dismissFlag: ['coordinator', 'admin'],
  countLateReturn: ['coordinator', 'admin'],
  countLateSubmission: ['coordinator', 'admin'],
  setRoles: ['admin'],
  renameMember: ['admin'],
  removeMember: ['admin'],
  createInvite: ['admin'],
  revokeInvite: ['admin'],
  revokePhone: ['admin'],
  restoreHeld: ['admin'],
  dismissHeld: ['admin'],
  saveLanguage: ['admin'],
  createProject: ['admin'],
  editProject: ['admin'],
  importPassage: ['admin'],
  editPassage: ['admin'],
  archivePassage: ['admin'],
};

/** Well formed for every command, since arguments are checked before roles. */
const IDS = 'take submission check member invite op language project edited session response'.split(' ');
const ARGS = {
  ...Object.fromEntries(IDS.map((name) => [`${name}Id`, 'any-test-id'])),
  ...CONTENT,
  ...{ passageId: PASSAGE, audio: AUDIO, kind: 'draft', work: 'draft', flag: 'lateReturn', archived: true },
  ...{ step: 'peer', outcome: 'approved', backSubmissionId: null, questions: [], answers: {} },
  ...{ notes: [{ id: 'response-1', text: 'Good' }], inPerson: IN_PERSON, meantToCount: false },
  ...{ name: 'Test', displayName: 'Test', code: 'qaa', steps: [], roles: ['reviewer'], role: 'reviewer' },
  op: {
    ...Object.fromEntries(['id', 'orgId', 'memberId', 'deviceId'].map((name) => [name, 'any-test-id'])),
    seq: 1,
    command: '',
    format: 1,
    at: 0,
    args: {},
  },
  ...{ text: '', trashed: true, done: true, marks: [] },
  ...{ tokenHash: AUDIO.sha256, validDays: 1, maxUses: 1 },
};

test('the table below covers every command', () => {
  expect(Object.keys(ALLOWED).sort()).toEqual(Object.keys(commands).sort());
});

test.each(Object.entries(ALLOWED))('%s is for %j', (command, roles) => {
  const scopeId = command === 'addGloss' ? 'gloss_test' : 'study_term_test';
  const mayRun = (role) =>
    team().people[role].run(command, { ...ARGS, scopeId, ...(command === 'createProject' && { questions: {} }) })
      .reason !== 'forbidden';
  expect(ROLES.filter(mayRun)).toEqual(roles);
});

test('takes that were never submitted are for translators, coordinators and admins', () => {
  const hears = (role) => can(newMember('member-1', 'Test', role), 'hearDrafts');
  expect(ROLES.filter(hears)).toEqual(['translator', 'coordinator', 'admin']);
});

test.each([
  ['translator', ['record', 'recordBackTranslation']],
  ['reviewer', ['peerReview', 'checkBackTranslation', 'communityCheck', 'consultantCheck']],
  ['coordinator', ['communityCheck', 'consultantCheck', 'finalApproval']],
  ['admin', ['communityCheck', 'consultantCheck', 'finalApproval']],
])("a %s's next steps are %j", (role, steps) => {
  const member = newMember('member-1', 'Test', role);
  expect(stepsOwnedBy(member)).toEqual(steps);
  expect(stepsOwnedBy({ ...member, active: false })).toEqual([]);
});
