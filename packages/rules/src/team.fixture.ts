import { applyOp, DEFAULT_STEPS, newMember, OP_FORMAT, row, Scope, scopeOf, standingOf, TEAM_SCOPE } from './index';

export const PASSAGE = 'passage-1';
export const PROJECT = 'project-1';
export const AUDIO = { size: 6_000, sha256: 'a'.repeat(64), format: 'm4a', durationMs: 1_000 };
export const CONTENT = {
  reference: 'Ruth 1:1',
  place: { book: 'RUT', chapter: 1, order: 1 },
  sourceText: 'Test source',
  guide: 'Test guide',
  terms: [],
};
export const IN_PERSON = { heldOn: '2026-05-01', place: 'Test Village', participants: 12, ledBy: 'Test Leader' };
export const ACCEPTED = { status: 'accepted' };
export const conflict = (reason) => ({ status: 'conflict', reason });
export const refused = (reason) => ({ status: 'refused', reason });
export const WAITING = { status: 'waiting', reason: 'notArrived' };
export const HELD = { status: 'held', reason: 'rightLost' };

const PEOPLE = {
  translator: ['translator'],
  secondTranslator: ['translator'],
  reviewer: ['reviewer'],
  secondReviewer: ['reviewer'],
  doubler: ['translator', 'reviewer'],
  coordinator: ['coordinator'],
  admin: ['admin'],
};

/** A team with one passage, in memory. Each act defaults to what the passage awaits, as a phone in sync would. */
export function team(steps = DEFAULT_STEPS) {
  const records = new Scope(TEAM_SCOPE);
  const scope = new Scope(PASSAGE);
  const log = [];
  let count = 0;
  const newId = (kind) => `${kind}-${String(++count).padStart(6, '0')}`;
  const passage = () => scope.get('passage', PASSAGE);
  const standing = () => standingOf(steps, passage(), scope);
  const notesFor = (outcome) => (outcome === 'approved' ? [] : [{ id: newId('note'), text: 'Verse 3 is missing' }]);

  function person(memberId) {
    function run(command, args, fields = {}) {
      const sender = { orgId: 'test-org', memberId, deviceId: 'test-phone' };
      const op = { id: newId('op'), ...sender, seq: count, command, format: OP_FORMAT, at: 1, args, ...fields };
      const place = { team: records, scope: scopeOf(op) === PASSAGE ? scope : records, now: 1_000 + count };
      log.push({ op, now: place.now, ...applyOp(op, place) });
      return log.at(-1).result;
    }
    const act = (command, args = {}) => run(command, { passageId: PASSAGE, ...args });
    function judge(command, outcome, args) {
      const { step, draft, back } = standing();
      const backSubmissionId = (args?.step ?? step) === 'backTranslation' ? (back?.id ?? null) : null;
      const heard = { step, submissionId: draft?.id ?? null, backSubmissionId, questions: [], answers: {} };
      return act(command, { checkId: newId('check'), ...heard, outcome, notes: notesFor(outcome), ...args });
    }
    function newTake(command, args) {
      const takeId = newId('take');
      act(command, { takeId, audio: AUDIO, ...args });
      return takeId;
    }
    const record = (args) =>
      newTake('recordTake', { kind: 'draft', basisId: scope.get('text', PASSAGE).sourceEditId, ...args });
    const recordBack = (basisId = standing().draft?.id) => record({ kind: 'backTranslation', basisId });
    function keepAndSubmit(command, takeId) {
      const submissionId = newId('submission');
      act('keepTake', { takeId });
      act(command, { takeId, submissionId });
      return submissionId;
    }
    return {
      id: memberId,
      member: () => records.get('member', memberId),
      run,
      act,
      record,
      recordBack,
      recordNote: () => newTake('recordNote', {}),
      submit: (takeId = record()) => keepAndSubmit('submitDraft', takeId),
      submitBack: (draftId) => keepAndSubmit('submitBackTranslation', recordBack(draftId)),
      open: () => act('openReview', { submissionId: passage().submissionId }),
      decide: (outcome, args) => judge('decideCheck', outcome, args),
      decideFinal: (outcome, args) => judge('decideFinal', outcome, args),
      logInPerson: (outcome, args) =>
        judge('logInPersonCheck', outcome, { inPerson: IN_PERSON, meantToCount: true, ...args }),
    };
  }

  const people = {};
  for (const [name, roles] of Object.entries(PEOPLE)) {
    people[name] = person(`member-${name}`);
    records.write([row('member', { ...newMember(people[name].id, `Test ${name}`, roles[0]), roles })]);
  }
  people.admin.run('saveLanguage', { languageId: 'language-1', name: 'Test Language', code: 'qaa' });
  people.admin.run('createProject', { projectId: PROJECT, languageId: 'language-1', name: 'Test Project', steps });
  people.admin.act('importPassage', { projectId: PROJECT, ...CONTENT });

  /** Does the next step, approving where it is a check. */
  function advance() {
    const { next } = passage();
    if (next === 'record') people.translator.submit();
    else if (next === 'recordBackTranslation') people.secondTranslator.submitBack();
    else if (next === 'finalApproval') people.coordinator.decideFinal('approved');
    else people.reviewer.decide('approved');
    if (log.at(-1).result.status !== 'accepted') throw new Error(`Could not get past ${next}`);
  }
  const last = () => log.at(-1);
  const lastCheck = () => scope.all('check').at(-1);
  return { ...people, people, person, records, scope, log, last, lastCheck, newId, passage, standing, advance };
}

/** A team whose passage has come, by approvals, to this next step. */
export function teamAt(next, steps = DEFAULT_STEPS) {
  const made = team(steps);
  while (made.passage().next !== next) made.advance();
  return made;
}
