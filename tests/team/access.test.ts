import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { commands, DEFAULT_STEPS, fromColumns, OP_FORMAT, PERMISSIONS } from '@obt/rules';
import { expect, test } from 'vitest';
import { VOICE } from '../sample';
import { refreshTokenOf, teamAt } from './harness';

const newId = () => randomBytes(8).toString('hex');
const HASH = 'a'.repeat(64);

/** Well-formed arguments for every command. They name nothing real, so an allowed op changes nobody's rights. */
function argsFor(command) {
  const ids =
    'passageId takeId checkId submissionId memberId inviteId languageId projectId opId editedId sessionId responseId'.split(
      ' ',
    );
  const everything = {
    ...Object.fromEntries(ids.map((name) => [name, newId()])),
    ...{
      name: 'Test',
      displayName: 'Test',
      code: '',
      steps: DEFAULT_STEPS,
      archived: true,
      role: 'reviewer',
      roles: ['reviewer'],
    },
    ...{ tokenHash: HASH, validDays: 1, maxUses: 1, work: 'draft', kind: 'draft', flag: 'lateReturn', step: 'peer' },
    ...{ reference: 'Test', place: { book: null, chapter: null, order: 0 }, sourceText: '', guide: '', terms: [] },
    ...{ backSubmissionId: null, questions: [], answers: {}, outcome: 'approved', meantToCount: false },
    ...{
      scopeId: `${command === 'addGloss' ? 'gloss' : 'study_term'}_${newId()}`,
      text: '',
      trashed: true,
      done: true,
      marks: [],
    },
    notes: [{ id: newId(), text: 'Test' }],
    audio: { size: 1, sha256: HASH, format: 'm4a', durationMs: 1 },
    inPerson: { heldOn: '2030-01-01', place: 'Test', participants: 1, ledBy: 'Test' },
  };
  const told = { ...opBy({ orgId: newId(), memberId: newId() }, 'recordTake', everything), id: everything.takeId };
  return commands[command].args.parse({
    ...everything,
    op: told,
    ...(command === 'createProject' && { questions: {} }),
    ...(command === 'rescueTake' && { scopeId: everything.passageId }),
  });
}

const opBy = ({ orgId, memberId }, command, args = argsFor(command)) => ({
  id: newId(),
  orgId,
  memberId,
  deviceId: newId(),
  seq: 1,
  command,
  format: OP_FORMAT,
  at: 0,
  args,
});

async function everyone() {
  const team = await teamAt('peerReview');
  const { host, admin, translator, reviewer, coordinator, backTranslator: removed } = team;
  await admin.run('removeMember', { memberId: removed.seat.memberId });
  await admin.sync();
  const { admin: outsider } = await host.newTeam();
  return { ...team, removed, outsider, roles: { translator, reviewer, coordinator, admin } };
}

test('the server lets each command through for exactly the roles in the permission table', async () => {
  const { host, admin, roles, removed, outsider } = await everyone();
  const push = async (who, op) => (await host.call(who, 'POST', '/sync/push', { ops: [op] })).json();
  for (const [command, { needs }] of Object.entries(commands)) {
    for (const [role, actor] of Object.entries(roles)) {
      const [{ reason }] = (await push(actor, opBy(actor.seat, command))).results;
      expect(reason === 'forbidden', `${role} ${command}`).toBe(!PERMISSIONS[needs].includes(role));
      expect(['badArguments', 'rightLost', 'authorUnknown']).not.toContain(reason);
    }
    const wasAllowed = PERMISSIONS[needs].includes('translator');
    expect((await push(removed, opBy(removed.seat, command))).results).toEqual([
      wasAllowed ? { status: 'held', reason: 'rightLost' } : { status: 'refused', reason: 'forbidden' },
    ]);
    for (const [sender, seat] of [
      [outsider, admin.seat],
      [outsider, { ...outsider.seat, orgId: admin.seat.orgId }],
      [roles.reviewer, admin.seat],
    ]) {
      expect((await push(sender, opBy(seat, command))).results).toEqual([
        { status: 'refused', reason: 'authorUnknown' },
      ]);
    }
    expect((await push(null, opBy(admin.seat, command))).error).toBe('unauthorized');
  }
});

test('a removed member can leave only so much for an admin, and the rest stays on their phone', async () => {
  const { host, removed, passageId } = await everyone();
  const push = async (ops) =>
    (await host.call(removed, 'POST', '/sync/push', { ops })).json().results.map(({ reason }) => reason);
  const audio = { ...argsFor('recordTake').audio, size: 190e6 };
  const takes = Array.from({ length: 11 }, () =>
    opBy(removed.seat, 'recordTake', { ...argsFor('recordTake'), passageId, audio }),
  );
  for (let repeat = 0; repeat < 2; repeat++)
    expect(await push(takes)).toEqual([...Array(10).fill('rightLost'), 'forbidden']);

  const wordy = (command) => opBy(removed.seat, command, { words: 'x'.repeat(300_000) });
  expect(await push([wordy('keepTake'), wordy('unheardOf'), wordy('keepTake')])).toEqual([
    'badArguments',
    'tooNew',
    'badArguments',
  ]);
  const past = [wordy('keepTake'), wordy('unheardOf')];
  expect(await push(past)).toEqual(['forbidden', 'forbidden']);
  const ids = [...past, takes.at(-1)].map(({ id }) => id);
  expect(await host.db.selectFrom('ops').select('id').where('id', 'in', ids).execute()).toEqual([]);
});

test('every route answers each kind of caller as it should', async () => {
  const { host, admin, translator, reviewer, roles, removed, outsider, passageId, passageIds, syncAll } =
    await everyone();
  const draft = await translator.record(passageIds[1], VOICE);
  const { takeId: note } = await reviewer.voiceNote(passageId, VOICE);
  await syncAll();
  const submitted = (await admin.view(passageId)).standing.draft.takeId;
  const org = `/orgs/${admin.seat.orgId}`;
  const callers = [...Object.values(roles), removed, outsider, null];
  // translator, reviewer, coordinator, admin, removed, another organization's admin, nobody
  const table = [
    ['GET', '/sync/pull', [200, 200, 200, 200, 200, 200, 401]],
    ['GET', `/media/${submitted}`, [200, 200, 200, 200, 404, 404, 401]],
    ['GET', `/media/${draft}`, [200, 404, 200, 200, 404, 404, 401]],
    ['GET', `/media/${draft}?org=${admin.seat.orgId}`, [200, 404, 200, 200, 404, 404, 401]],
    ['GET', `/media/${note}`, [404, 200, 404, 404, 404, 404, 401]],
    ['POST', `/media/${draft}`, [200, 200, 200, 200, 200, 404, 401]],
    ['GET', `${org}/devices`, [403, 403, 200, 200, 403, 403, 401]],
    ['POST', `${org}/members/${translator.seat.memberId}/sign-in-link`, [403, 403, 403, 200, 403, 403, 401]],
    ['POST', `${org}/members/${removed.seat.memberId}/sign-in-link`, [403, 403, 403, 404, 403, 403, 401]],
    ['POST', '/auth/add-email', [400, 400, 400, 400, 400, 400, 401]],
  ];
  for (const [method, url, expected] of table) {
    const statuses = [];
    for (const caller of callers) statuses.push((await host.call(caller, method, url)).statusCode);
    expect(statuses, `${method} ${url}`).toEqual(expected);
  }
});

test("an admin can't revoke a phone of another organization", async () => {
  const { admin, outsider } = await everyone();
  const devices = await admin.phone.accounts.devices(admin.seat);
  await outsider.run('revokePhone', { sessionId: devices[0].id });
  await outsider.sync();
  expect((await admin.phone.accounts.devices(admin.seat)).map(({ id }) => id)).toEqual(devices.map(({ id }) => id));
});

test('pull and media give each role exactly what it may see, before and after a change of role', async () => {
  const { host, admin, translator, reviewer, roles, removed, outsider, passageIds, syncAll } = await everyone();
  await translator.phone.accounts.requestCode(translator.serverUrl, 'test@example.org');
  await host.call(translator, 'POST', '/auth/add-email', {
    email: 'test@example.org',
    code: host.mail[0].code,
    deviceId: newId(),
  });
  await host.call(removed, 'POST', '/sync/push', { ops: [opBy(removed.seat, 'recordTake')] });
  const draft = await translator.record(passageIds[1], VOICE);
  await syncAll();
  async function sees(actor) {
    const rows = (await host.call(actor, 'GET', '/sync/pull'))
      .json()
      .orgs.filter(({ orgId }) => orgId === admin.seat.orgId)
      .flatMap((org) => fromColumns(org.rows));
    const hears = (await host.call(actor, 'GET', `/media/${draft}`)).statusCode === 200;
    return [
      ...new Set(rows.map(({ table, data }) => (data.id === draft ? 'draft' : table))),
      ...(hears ? ['draftAudio'] : []),
    ].sort();
  }
  const common = ['language', 'member', 'organization', 'passage', 'phoneKey', 'project', 'submission', 'take', 'text'];
  const withDrafts = [...common, 'draft', 'draftAudio'].sort();
  const expected = {
    translator: withDrafts,
    reviewer: common,
    coordinator: withDrafts,
    admin: [...withDrafts, 'contact', 'heldOp', 'invite'].sort(),
  };
  for (const [role, actor] of Object.entries(roles)) expect(await sees(actor), role).toEqual(expected[role]);
  for (const actor of [removed, outsider]) expect(await sees(actor)).toEqual([]);
  for (const role of ['admin', 'translator', 'reviewer']) {
    await admin.run('setRoles', { memberId: reviewer.seat.memberId, roles: [role] });
    await admin.sync();
    expect(await sees(reviewer), `now ${role}`).toEqual(expected[role]);
  }
});

test('no token, code or key is stored, logged or sent to a phone', async () => {
  const { host, admin, roles, syncAll } = await everyone();
  const invite = await admin.createInvite('reviewer');
  const { token: signIn } = await admin.phone.accounts.createSignInLink(admin.seat, admin.seat.memberId);
  await admin.phone.accounts.requestCode(admin.serverUrl, 'test@example.org');
  await syncAll();
  const { value: key } = await host.db.selectFrom('secrets').select('value').executeTakeFirst();
  const secrets = [
    invite,
    signIn,
    `"${host.mail[0].code}"`,
    ...(await Promise.all(Object.values(roles).map(refreshTokenOf))),
  ];
  const dump = async (db) =>
    JSON.stringify(
      await Promise.all(
        (await db.introspection.getTables()).map(({ name }) => db.selectFrom(name).selectAll().execute()),
      ),
    );
  const onServer = await dump(host.db);
  const onPhones = (await Promise.all(Object.values(roles).map(({ phone }) => dump(phone.db)))).join();

  await host.db.schema.dropTable('links').execute();
  expect((await host.call(null, 'GET', `/invites/${invite}`)).json()).toEqual({
    error: 'serverError',
    message: 'The server has a problem.',
  });
  expect(host.log.join()).toContain('/invites/:token');
  for (const secret of secrets) expect(onServer + onPhones + host.log.join()).not.toContain(secret);
  expect(onPhones + host.log.join()).not.toContain(key);
});

test('ids that could be paths are refused, and bodies past the limits get a 413', async () => {
  const { host, translator, passageId } = await teamAt();
  const args = { ...argsFor('recordTake'), passageId };
  const ops = [
    { takeId: '../../../outside' },
    { passageId: '../../../outside' },
    { audio: { ...args.audio, format: '/../x' } },
  ].map((bad) => opBy(translator.seat, 'recordTake', { ...args, ...bad }));
  expect((await host.call(translator, 'POST', '/sync/push', { ops })).json().results).toEqual(
    Array(3).fill({ status: 'refused', reason: 'badArguments' }),
  );
  expect(await host.db.selectFrom('media').selectAll().execute()).toEqual([]);
  expect((await host.call(translator, 'GET', '/media/..%2F..%2Fobt.sqlite')).statusCode).toBe(400);
  expect((await host.call(translator, 'GET', '/sync/pull?since=nonsense')).statusCode).toBe(400);

  const tooLarge = (url, bytes, type = 'application/json') =>
    host.call(translator, 'POST', url, Buffer.alloc(bytes), { 'content-type': type });
  for (const response of [
    await tooLarge('/auth/request-code', 10_001),
    await tooLarge('/sync/push', 8_000_001),
    await host.call(translator, 'POST', '/sync/push', gzipSync(Buffer.alloc(9e6, ' ')), {
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    }),
  ]) {
    expect([response.statusCode, response.json().error]).toEqual([413, 'tooLarge']);
  }
});

test('an op from a newer app waits, and an op sent twice in one batch runs once', async () => {
  const { host, translator, passageId } = await teamAt();
  const op = opBy(translator.seat, 'recordTake', { ...argsFor('recordTake'), passageId });
  const { results } = (
    await host.call(translator, 'POST', '/sync/push', { ops: [{ ...op, id: newId(), format: OP_FORMAT + 1 }, op, op] })
  ).json();
  expect(results).toMatchObject([
    { status: 'waiting', reason: 'tooNew' },
    { status: 'accepted' },
    { status: 'accepted' },
  ]);
});
