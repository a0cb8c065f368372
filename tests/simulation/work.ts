import { can, canReview, ROLES, scopeOf, stepToReview, TEAM_SCOPE } from '@obt/rules';
import { KEEP_OFFLINE_KEY, readHeldOps, readPassage, readTeam, ServerError, writePreference } from '@obt/sync';

/** One piece of real work by one member, on what their phone shows. Each gives up if it doesn't apply. */
const WORK = {
  record: [8, (at) => can(at.member, 'record') && record(at)],
  keep: [2, (at) => onOwnTake(at, 'keepTake')],
  delete: [3, (at) => onOwnTake(at, 'deleteTake')],
  bringBack: [2, (at) => onOwnTake(at, 'restoreTake')],
  submit: [
    2,
    async (at) => {
      const { next } = at.view.passage;
      if (!can(at.member, 'record') || !next.startsWith('record')) return;
      const takeId = await record(at);
      await at.run('keepTake', { takeId });
      await at.run(next === 'record' ? 'submitDraft' : 'submitBackTranslation', { takeId, submissionId: at.dice.id() });
    },
  ],
  withdraw: [
    1,
    ({ view, run }) => view.standing.draft && run('withdrawSubmission', { submissionId: view.standing.draft.id }),
  ],
  review: [
    2,
    async (at) => {
      const { view, member, dice, run } = at;
      if (!canReview(member, view.passage)) return;
      const step = stepToReview(view.passage);
      const submissionId = view.standing.draft.id;
      await run('openReview', { submissionId });
      const backSubmissionId = step === 'backTranslation' ? view.standing.back.id : null;
      const outcome = dice.chance(0.8) ? 'approved' : 'returned';
      const check = { checkId: dice.id(), submissionId, backSubmissionId, step, questions: [], answers: {} };
      await run('decideCheck', { ...check, outcome, notes: await notes(at) });
    },
  ],
  decide: [
    4,
    async (at) => {
      const { status, draft } = at.view.standing;
      const outcome = { readyForApproval: 'approved', approved: 'reopened' }[status];
      if (!outcome || !can(at.member, 'coordinate')) return;
      await at.run('decideFinal', { checkId: at.dice.id(), submissionId: draft.id, outcome, notes: await notes(at) });
    },
  ],
  reply: [
    2,
    async (at) => {
      const check = at.dice.pick(at.view.checks);
      if (check) await at.run('replyToCheck', { checkId: check.id, notes: await notes(at) });
    },
  ],
  countLate: [
    2,
    ({ view, dice, run }) => {
      const late = dice.pick(view.submissions.filter((submission) => submission.late));
      return late && run('countLateSubmission', { submissionId: late.id });
    },
  ],
  edit: [
    2,
    ({ view: { passage, text }, run, words }) =>
      text &&
      run('editPassage', {
        ...text,
        reference: passage.reference,
        place: passage,
        guide: words(),
        editedId: text.editId,
      }),
  ],
  assign: [1, async (at) => at.run('assignPassage', { work: 'draft', memberId: (await someoneElse(at))?.id ?? null })],
  changeSteps: [
    2,
    ({ view, dice, run }) => {
      const steps = dice.pick([['peer'], ['community', 'peer'], ['backTranslation', 'consultant'], []]);
      return run('setSteps', { passageId: undefined, projectId: view.project.id, steps });
    },
  ],
  changeRoles: [
    4,
    async (at) => {
      const member = await someoneElse(at);
      const roles = [at.dice.pick(ROLES), at.dice.pick(['translator', 'reviewer'])];
      if (member) await at.run('setRoles', { passageId: undefined, memberId: member.id, roles });
    },
  ],
  remove: [
    1,
    async (at) => {
      const member = await someoneElse(at);
      if (member) await at.run('removeMember', { passageId: undefined, memberId: member.id });
    },
  ],
  restoreHeld: [
    3,
    async ({ phone, seat, run }) => {
      const [held] = await readHeldOps(phone.db, seat);
      if (held)
        await run('restoreHeld', {
          passageId: undefined,
          scopeId: scopeOf(held.op) === TEAM_SCOPE ? undefined : scopeOf(held.op),
          opId: held.id,
        });
    },
  ],
  listen: [
    4,
    async ({ phone, seat, view, dice }) => {
      const take = dice.pick(view.takes);
      await (take && phone.fetchAudio(seat, view.passage.id, take).catch(unlessOfTheServer));
    },
  ],
  keepOffline: [
    1,
    async ({ phone, seat, view }) => {
      await writePreference(phone.db, seat.memberId, KEEP_OFFLINE_KEY, [view.project.id]);
      phone.transfers.reconsider('all');
    },
  ],
  freeUpSpace: [3, ({ phone }) => phone.freeUpSpace()],
};

export function unlessOfTheServer(error) {
  if (!(error instanceof ServerError)) throw error;
}

async function speak({ world, phone, seat, view, dice }, command, fields) {
  const takeId = dice.id();
  const size = dice.chance(0.15) ? dice.between(60_000, 200_000) : dice.between(1, 3_000);
  const bytes = new Uint8Array(Buffer.alloc(size, dice.id(61)));
  const args = { passageId: view.passage.id, takeId, ...fields };
  const take = { orgId: seat.orgId, takeId, bytes, isSaved: false };
  world.takes.set(takeId, take);
  await phone.saveRecording(seat, { command, args, bytes, format: 'm4a', durationMs: 1_000 });
  take.isSaved = true;
  return takeId;
}

function record(at) {
  const { standing, text } = at.view;
  const isBack = standing.step === 'backTranslation';
  return speak(at, 'recordTake', {
    kind: isBack ? 'backTranslation' : 'draft',
    basisId: isBack ? standing.draft.id : text?.sourceEditId,
  });
}

const notes = async (at) => [
  { id: at.dice.id(), text: at.words() },
  ...(at.dice.chance(0.5) ? [{ id: at.dice.id(), takeId: await speak(at, 'recordNote') }] : []),
];

function onOwnTake({ view, member, dice, run }, command) {
  const take = dice.pick(view.takes.filter(({ authorId, purged }) => authorId === member.id && !purged));
  return take && run(command, { takeId: take.id });
}

/** Never the founder, so that the team stays able to work. */
const someoneElse = async ({ phone, seat, dice }) =>
  dice.pick(
    (await readTeam(phone.db, seat)).members.filter(
      ({ displayName, active }) => active && !displayName.includes('founder'),
    ),
  );

const NEXT_WORK = { record: 'submit', recordBackTranslation: 'submit', finalApproval: 'decide', done: 'decide' };
const WEIGHTS = Object.fromEntries(Object.entries(WORK).map(([name, [weight]]) => [name, weight]));

/** Work done inside one of the phone's own requests can't listen, since it might wait for that very request. */
export async function doWork(world, handset, mayListen = true) {
  const { dice } = world;
  const { phone } = handset;
  const seat = dice.pick(await handset.memberships());
  const org = world.orgs.find(({ orgId }) => orgId === seat?.orgId);
  const view = org && (await readPassage(phone.db, seat, dice.pick(org.passageIds)));
  // Between two pages, a passage can be ahead of its submissions.
  if (!view || view.standing.next !== view.passage.next) return;
  const run = async (command, args) => {
    const { status } = await phone.run(seat, command, { passageId: view.passage.id, ...args });
    if (status !== 'accepted') return;
    world.count(command);
    if (args.notes) world.said.push(args.checkId, ...args.notes.map(({ id }) => id));
  };
  const words = () => `${org.marker} ${dice.id(6)}`;
  // Half the time they do the passage's next step, if it is theirs.
  const name = dice.chance(0.5) ? (NEXT_WORK[view.passage.next] ?? 'review') : dice.weighted(WEIGHTS);
  if (name === 'listen' && !mayListen) return;
  await WORK[name][1]({ world, dice, phone, seat, member: seat.member, view, run, words });
}
