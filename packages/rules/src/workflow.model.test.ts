import { expect, test } from 'vitest';
import { commands, DEFAULT_STEPS, statusesOf } from './index';
import { CONTENT, PROJECT, team } from './team.fixture';

/** A second statement of the workflow, as a plain state machine that shares no code with the real one. */

const ROLES_OF = {
  translator: ['translator'],
  secondTranslator: ['translator'],
  doubler: ['translator', 'reviewer'],
  reviewer: ['reviewer'],
  coordinator: ['coordinator'],
  admin: ['admin'],
};
const [DRAFTER, BACK_TRANSLATOR] = ['doubler', 'secondTranslator'];
const TRANSLATORS = ['translator'];
const REVIEWERS = ['reviewer'];
const LEADERS = ['coordinator', 'admin'];
const EVERYONE = [...TRANSLATORS, ...REVIEWERS, ...LEADERS];

const AT_START = { recorded: false, returned: false, submitted: false, opened: false, passed: 0, back: 'none' };
const sentBack = (returned) => ({ ...AT_START, recorded: true, returned });

function shown({ recorded, returned, submitted, opened, passed, back }, steps) {
  if (!submitted) return { status: recorded ? 'recording' : 'notStarted', next: 'record', returned };
  const [status, next] = {
    peer: [opened ? 'inPeerReview' : 'submitted', 'peerReview'],
    backTranslation: ['backTranslation', back === 'submitted' ? 'checkBackTranslation' : 'recordBackTranslation'],
    community: ['communityCheck', 'communityCheck'],
    consultant: ['consultantCheck', 'consultantCheck'],
    final: ['readyForApproval', 'finalApproval'],
    done: ['approved', 'done'],
  }[[...steps, 'final', 'done'][passed]];
  return { status, next, returned: next === 'recordBackTranslation' && back === 'returned' };
}

const NOWHERE = 'not-here-yet';
const draftId = (made) => made.standing().draft?.id ?? NOWHERE;
const backId = (made) => made.standing().back?.id ?? NOWHERE;
const firstOf = (made, table) => made.scope.all(table)[0]?.id ?? NOWHERE;
const staysPut = (command, roles, argsOf) => ({
  command,
  roles,
  act: (person, made) => person.act(command, argsOf(made, person)),
  then: () => ['unmoved'],
});

const decided = (state, outcome) =>
  ({
    approved: { ...state, passed: state.passed + 1, checked: true },
    redoBackTranslation: { ...state, back: 'returned', checked: true },
  })[outcome] ?? sentBack(true);

function checksOf(step) {
  const heard = (made) => ({
    step,
    submissionId: draftId(made),
    backSubmissionId: step === 'backTranslation' ? backId(made) : null,
  });
  const isThere = (state) => state.submitted && (step !== 'backTranslation' || state.back === 'submitted');
  const judged = (state, at, outcome) =>
    !isThere(state) ? ['waiting'] : at === step ? ['accepted', decided(state, outcome)] : ['conflict'];
  const outcomes = ['approved', 'returned'];
  return [
    ...[...outcomes, ...(step === 'backTranslation' ? ['redoBackTranslation'] : [])].map((outcome) => ({
      command: 'decideCheck',
      name: `${step} ${outcome}`,
      roles: REVIEWERS,
      by: 'reviewer',
      act: (person, made) => person.decide(outcome, heard(made)),
      then: (state, at, who) => (who === DRAFTER && state.recorded ? ['refused'] : judged(state, at, outcome)),
    })),
    ...outcomes.map((outcome) => ({
      command: 'logInPersonCheck',
      name: `${step} ${outcome}`,
      roles: LEADERS,
      act: (person, made) => person.logInPerson(outcome, heard(made)),
      then: (state, at) => judged(state, at, outcome),
    })),
  ];
}

/** `then` gives the result and the new state, if any. The exploration follows a move that has someone to go `by`. */
const MOVES = [
  {
    command: 'recordTake',
    roles: TRANSLATORS,
    by: DRAFTER,
    act: (person) => person.record(),
    then: (state) => ['accepted', { ...state, recorded: true }],
  },
  {
    command: 'keepTake',
    roles: TRANSLATORS,
    act: (person) => person.act('keepTake', { takeId: person.record() }),
    then: (state) => [state.submitted ? 'conflict' : 'accepted', { ...state, recorded: true }],
  },
  {
    command: 'submitDraft',
    roles: TRANSLATORS,
    by: DRAFTER,
    act: (person) => person.submit(),
    then: (state) => (state.submitted ? ['conflict'] : ['accepted', { ...sentBack(false), submitted: true }]),
  },
  {
    command: 'submitBackTranslation',
    roles: TRANSLATORS,
    by: BACK_TRANSLATOR,
    act: (person, made) => person.submitBack(draftId(made)),
    then: (state) =>
      !state.submitted
        ? ['waiting']
        : state.back === 'submitted'
          ? ['conflict']
          : ['accepted', { ...state, back: 'submitted' }],
  },
  {
    command: 'withdrawSubmission',
    roles: TRANSLATORS,
    by: DRAFTER,
    act: (person, made) => person.act('withdrawSubmission', { submissionId: draftId(made) }),
    then: (state, _, who) =>
      !state.submitted
        ? ['waiting']
        : who !== DRAFTER
          ? ['refused']
          : state.checked
            ? ['conflict']
            : ['accepted', sentBack(false)],
  },
  {
    command: 'deleteTake',
    roles: TRANSLATORS,
    by: DRAFTER,
    act: (person, made) => person.act('deleteTake', { takeId: made.standing().draft?.takeId ?? NOWHERE }),
    then: (state, at, who) =>
      !state.submitted
        ? ['waiting']
        : who !== DRAFTER
          ? ['refused']
          : at === 'done'
            ? ['conflict']
            : ['accepted', sentBack(false)],
  },
  {
    command: 'openReview',
    roles: REVIEWERS,
    by: 'reviewer',
    act: (person, made) => person.act('openReview', { submissionId: draftId(made) }),
    then: (state, at, who) =>
      who === DRAFTER && state.recorded
        ? ['refused']
        : ['accepted', state.submitted && at === 'peer' ? { ...state, opened: true } : state],
  },
  ...['peer', 'backTranslation', 'community', 'consultant'].flatMap(checksOf),
  ...['approved', 'returned', 'reopened'].map((outcome) => ({
    command: 'decideFinal',
    name: outcome,
    roles: LEADERS,
    by: 'coordinator',
    act: (person, made) => person.decideFinal(outcome, { submissionId: draftId(made) }),
    then: (state, at) =>
      !state.submitted
        ? ['waiting']
        : at === (outcome === 'reopened' ? 'done' : 'final')
          ? ['accepted', decided(state, outcome)]
          : ['conflict'],
  })),
  { command: 'recordNote', roles: EVERYONE, act: (person) => person.recordNote(), then: () => ['accepted'] },
  staysPut('deleteNote', EVERYONE, (_, person) => ({ takeId: person.recordNote() })),
  staysPut('restoreTake', EVERYONE, (made) => ({ takeId: firstOf(made, 'take') })),
  staysPut('replyToCheck', EVERYONE, (made) => ({
    checkId: firstOf(made, 'check'),
    notes: [{ id: made.newId('note'), text: 'Thank you' }],
  })),
  staysPut('tickNote', TRANSLATORS, (made) => ({ responseId: firstOf(made, 'response'), done: true })),
  staysPut('markVerses', TRANSLATORS, (made) => ({ takeId: firstOf(made, 'take'), marks: [] })),
  staysPut('assignPassage', LEADERS, (made) => ({ work: 'review', memberId: made.secondReviewer.id })),
  staysPut('dismissFlag', LEADERS, () => ({ flag: 'lateReturn' })),
  staysPut('countLateReturn', LEADERS, (made) => ({ checkId: firstOf(made, 'check') })),
  staysPut('countLateSubmission', LEADERS, (made) => ({ submissionId: draftId(made) })),
  staysPut('importPassage', ['admin'], () => ({ ...CONTENT, projectId: PROJECT, sourceText: 'Imported again' })),
  staysPut('editPassage', ['admin'], (made) => ({
    ...CONTENT,
    sourceText: 'Edited',
    editedId: made.scope.all('text')[0].editId,
  })),
  staysPut('archivePassage', ['admin'], () => ({ archived: true })),
  staysPut('replacePassage', ['admin'], () => ({})),
];

test('the model has a move for every command on a passage', () => {
  const onPassages = Object.keys(commands).filter(
    (name) => commands[name].args.shape.passageId?.isOptional() === false,
  );
  expect([...new Set(MOVES.map(({ command }) => command))].sort()).toEqual(onPassages.sort());
});

test.each([
  [DEFAULT_STEPS],
  [['community', 'peer', 'backTranslation']],
  [['backTranslation', 'consultant', 'community', 'peer']],
  [[]],
])('with the steps %j, every command by every role in every state does as the model says', (steps) => {
  const keyOf = (state) => JSON.stringify(state, [...Object.keys(AT_START), 'checked']);
  const found = new Map([[keyOf(AT_START), { state: AT_START, path: [] }]]);
  for (const { state, path } of found.values()) {
    for (const move of MOVES) {
      for (const [who, roles] of Object.entries(ROLES_OF)) {
        const made = team(steps);
        for (const earlier of path) earlier.act(made[earlier.by], made);
        move.act(made[who], made);

        const isAllowed = roles.some((role) => move.roles.includes(role));
        const at = [...steps, 'final', 'done'][state.passed];
        const [result, after = state] = isAllowed ? move.then(state, at, who) : ['forbidden'];
        const where = `${who} does ${move.command} ${move.name ?? ''} in ${keyOf(state)}`;
        const { op, result: real } = made.last();
        expect(op.command, where).toBe(move.command);
        expect(real.reason, where).not.toBe(move.command === 'countLateReturn' ? '' : 'badArguments');
        expect(real.reason === 'forbidden', where).toBe(result === 'forbidden');
        if (isAllowed && result !== 'unmoved') expect(real.status, where).toBe(result);
        expect(made.passage(), where).toMatchObject(shown(after, steps));
        if (who === move.by && !found.has(keyOf(after)))
          found.set(keyOf(after), { state: after, path: [...path, move] });
      }
    }
  }
  const reached = new Set([...found.values()].map(({ state }) => shown(state, steps).status));
  expect([...reached].sort()).toEqual(statusesOf(steps).sort());
});
