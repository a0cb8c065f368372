import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyOp, canSee, row, Scope, standingOf, STATUSES, STEPS } from './index';
import { CONTENT, PASSAGE, PROJECT, team } from './team.fixture';

const TABLES = ['passage', 'text', 'take', 'submission', 'check', 'response', 'heldOp'];
const rowsOf = (scope) => TABLES.flatMap((table) => scope.all(table).map((data) => row(table, data)));

/** Moves act on any row of the past, as a phone that has been offline would. */
function movesOf(made, choices) {
  const { scope, admin, coordinator, translator, secondTranslator, reviewer, secondReviewer, doubler } = made;
  let turn = 0;
  const any = (list) => list[choices[turn++ % choices.length] % list.length];
  const anyRow = (table, wanted = () => true) => any(scope.all(table).filter(wanted));
  const anyId = (table, wanted) => anyRow(table, wanted)?.id ?? 'not-here-yet';
  const anyDraft = () => anyId('submission', ({ kind }) => kind === 'draft');
  const recorder = () => any([translator, secondTranslator, doubler]);
  const judge = () => any([reviewer, secondReviewer, doubler]);
  const outcome = () => any(['approved', 'approved', 'approved', 'returned', 'redoBackTranslation']);
  const asAuthor = (table, command, argsFor) => {
    const { id, authorId } = anyRow(table) ?? {};
    if (id) made.person(authorId).act(command, argsFor(id));
  };
  const stale = () => {
    const { id, draftId } = anyRow('submission') ?? { id: 'not-here-yet' };
    if (draftId) return { step: 'backTranslation', submissionId: draftId, backSubmissionId: id };
    return { step: any(['peer', 'community', 'consultant']), submissionId: id, backSubmissionId: null };
  };
  const onward = () => {
    const { next } = made.passage();
    if (next === 'record') recorder().submit();
    else if (next === 'recordBackTranslation') recorder().submitBack();
    else if (next === 'finalApproval') coordinator.decideFinal('approved');
    else judge().decide('approved');
  };
  const onTake = (command) => () =>
    asAuthor('take', command, (takeId) => ({ takeId, submissionId: made.newId('submission') }));
  return [
    ...Array(6).fill(onward),
    ...['keepTake', 'deleteTake', 'restoreTake', 'deleteNote', 'submitDraft', 'submitBackTranslation'].map(onTake),
    () => recorder().record(),
    () => recorder().submit(),
    () => recorder().submitBack(anyDraft()),
    () => asAuthor('submission', 'withdrawSubmission', (submissionId) => ({ submissionId })),
    () => judge().open(),
    () => judge().recordNote(),
    () => judge().decide(outcome()),
    () => judge().decide(outcome(), stale()),
    () => coordinator.logInPerson(outcome(), { ...stale(), meantToCount: any([true, false]) }),
    () => coordinator.decideFinal(any(['approved', 'returned', 'reopened']), { submissionId: anyDraft() }),
    () => coordinator.act('countLateReturn', { checkId: anyId('check', ({ effect }) => effect === 'late') }),
    () => coordinator.act('countLateSubmission', { submissionId: anyId('submission', ({ late }) => late) }),
    () => admin.act('importPassage', { ...CONTENT, projectId: PROJECT, sourceText: any(['One', 'Two']) }),
    () => admin.run('setRoles', { memberId: doubler.id, roles: any([['translator'], ['reviewer']]) }),
    () => admin.act('restoreHeld', { opId: anyId('heldOp') }),
  ];
}

function expectSoundState({ scope, passage, standing, reviewer }, steps) {
  const { status, next, returned, draft, back } = standing();
  expect(passage()).toMatchObject({ status, next, returned });
  const visible = rowsOf(scope).filter((one) => canSee(reviewer.member(), one));
  const seen = new Scope(PASSAGE, visible);
  expect(standingOf(steps, seen.get('passage', PASSAGE), seen)).toEqual(standing());
  for (const submission of [draft, back].filter(Boolean)) {
    expect(submission).toMatchObject({ late: false, withdrawn: false });
    expect(seen.get('take', submission.takeId).deletedAt).toBeNull();
    expect(passage()[submission === draft ? 'keptTakeId' : 'keptBackTakeId']).toBe(submission.takeId);
  }
}

const bookkeeping = { flags: 0, changes: 0, updatedAt: 0 };

/** Besides a late or held row, such an op may only add the late row's notes, share its audio and flag the passage. */
function expectOnlyLateOrHeld({ op, result, rows }, before) {
  if (result.status === 'held') return expect(rows).toMatchObject([{ table: 'heldOp', id: op.id }]);
  const isLate = ({ table, id, data }) => !before.get(table, id) && (data.late || data.effect === 'late');
  if (result.status !== 'conflict' || !rows.some(isLate)) return expect(rows).toEqual([]);
  for (const { table, id, data } of rows.filter((one) => !isLate(one))) {
    expect(['passage', 'take', 'response', 'heldOp']).toContain(table);
    if (table === 'passage') expect({ ...data, ...bookkeeping }).toEqual({ ...before.get(table, id), ...bookkeeping });
  }
}

/** Replays on rows loaded in another order, as the other side's database may give them. */
function expectSameReplay({ op, now, result, rows }, before, records) {
  const scope = new Scope(PASSAGE, rowsOf(before).reverse());
  expect(applyOp(op, { team: records, scope, now })).toEqual({ result, rows });
}

test('any sequence of commands keeps the status true and loses nothing', () => {
  const choices = fc.array(fc.noBias(fc.nat(9_999)), { minLength: 5, maxLength: 5 });
  const reached = new Set();
  const property = fc.property(
    fc.shuffledSubarray([...STEPS]),
    fc.array(choices, { maxLength: 50, size: 'max' }),
    (steps, turns) => {
      const made = team(steps);
      const before = new Scope(PASSAGE, rowsOf(made.scope));
      for (const [move, ...rest] of turns) {
        const done = made.log.length;
        const moves = movesOf(made, rest);
        moves[move % moves.length]();
        for (const ran of made.log.slice(done).filter(({ op }) => op.args.passageId)) {
          if (ran.result.status !== 'accepted') expectOnlyLateOrHeld(ran, before);
          expectSameReplay(ran, before, made.records);
          for (const { table, id, data } of ran.rows.filter(({ table }) => table !== 'heldOp')) {
            expect(data).not.toBeNull();
            if (table === 'take') expect(data.audio).toEqual((before.get(table, id) ?? data).audio);
          }
          before.write(ran.rows);
          reached.add(ran.result.status);
        }
        expect(rowsOf(made.scope)).toEqual(rowsOf(before));
        expectSoundState(made, steps);
        reached.add(made.passage().status);
      }
    },
  );
  fc.assert(property, { seed: 7, numRuns: 200 });
  expect([...reached].sort()).toEqual([...STATUSES, 'accepted', 'conflict', 'held', 'refused', 'waiting'].sort());
});
