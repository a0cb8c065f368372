import { createFirstStartLink } from '@obt/server';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { rowsOn, server, teamAt } from './harness';

const EMAIL = 'test@example.org';
const deviceId = 'test-device';
const MINUTE_MS = 60_000;
const DAY_MS = 1_440 * MINUTE_MS;

const ask = (host, email = EMAIL) => host.call(null, 'POST', '/auth/request-code', { email });
const verify = (host, code = host.mail.at(-1).code, email = EMAIL) =>
  host.call(null, 'POST', '/auth/verify-code', { email, code, deviceId });
const signIn = async (host, email = EMAIL) => (await ask(host, email), (await verify(host, undefined, email)).json());
const accept = (host, who, token, attempt = 0) =>
  host.call(who, 'POST', `/invites/${token}/accept`, {
    deviceId,
    attempt: String(attempt).padStart(21, 'a'),
    displayName: 'Test Newcomer',
    orgName: 'Test',
  });
const orgsOf = async (host, who) => (await host.call(who, 'GET', '/sync/pull')).json().orgs.map(({ orgId }) => orgId);

test('a code signs in once, in any letter case, and the token names the user', async () => {
  const host = await server();
  await ask(host, ' Test@Example.ORG ');
  const session = (await verify(host)).json();
  expect(decodeJwt(session.accessToken).sub).toBe(session.userId);
  expect((await verify(host)).json().error).toBe('codeRefused');
  expect((await signIn(host)).userId).toBe(session.userId);
});

test('known and unknown addresses get the same answer', async () => {
  const host = await server();
  await signIn(host);
  const [known, unknown] = [await ask(host), await ask(host, 'other@example.org')];
  expect([known.statusCode, known.body]).toEqual([unknown.statusCode, unknown.body]);
});

test('a code dies after 10 minutes, or after five wrong tries', async () => {
  const host = await server();
  await ask(host);
  host.now += 10 * MINUTE_MS;
  expect((await verify(host)).statusCode).toBe(400);
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 400],
  ]) {
    await ask(host);
    const wrong = host.mail.at(-1).code === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: wrongTries }, () => verify(host, wrong)));
    expect((await verify(host)).statusCode).toBe(status);
  }
});

test("a mailbox can't be flooded, while a team behind one address all get in", async () => {
  const host = await server();
  for (let hour = 0; hour < 4; hour++, host.now += 60 * MINUTE_MS) {
    for (let time = 0; time < 8; time++) await ask(host, `test+${time}@example.org`);
    expect(host.mail).toHaveLength(Math.min(12, 5 * (hour + 1)));
  }
  expect((await ask(host)).statusCode).toBe(429);
  for (let member = 0; member < 40; member++)
    expect((await signIn(host, `member${member}@example.org`)).userId).toBeDefined();
});

test('an address that would add a mail header is refused', async () => {
  const host = await server();
  expect((await ask(host, 'test@example.org\r\nBcc: other@example.org')).statusCode).toBe(400);
  expect(host.mail).toEqual([]);
});

test('an access token lasts an hour, and a refresh token until it has gone a year unused', async () => {
  const host = await server();
  const { accessToken, refreshToken } = await signIn(host);
  const refresh = () => host.call(null, 'POST', '/auth/refresh', { refreshToken });
  host.now += 61 * MINUTE_MS;
  expect((await host.call(accessToken, 'GET', '/sync/pull')).statusCode).toBe(401);
  for (const [days, status] of [
    [364, 200],
    [364, 200],
    [366, 401],
  ]) {
    host.now += days * DAY_MS;
    expect((await refresh()).statusCode).toBe(status);
  }
});

test('the first-start link works once, and none works after the first organization', async () => {
  const host = await server();
  const [first, second] = [await createFirstStartLink(host.db), await createFirstStartLink(host.db)];
  expect((await accept(host, null, first)).statusCode).toBe(200);
  for (const token of [first, second]) expect((await accept(host, null, token, 1)).statusCode).toBe(410);
  expect(await createFirstStartLink(host.db)).toBeUndefined();
});

test('an invite admits no more than its uses, however many ask at once', async () => {
  const { host, admin } = await teamAt();
  const token = await admin.createInvite('reviewer', { validDays: 1, maxUses: 3 });
  expect((await host.call(null, 'GET', `/invites/${token}`)).json()).toEqual({
    kind: 'invite',
    orgName: 'Test Organization',
    role: 'reviewer',
  });
  const answers = await Promise.all(Array.from({ length: 10 }, (_, attempt) => accept(host, null, token, attempt)));
  expect(answers.filter(({ statusCode }) => statusCode === 200)).toHaveLength(3);
  expect(await rowsOn(host.db, 'member')).toHaveLength(8);
});

test('a member who accepts twice spends one use, and gains the role', async () => {
  const { host, admin, translator } = await teamAt();
  const token = await admin.createInvite('reviewer', { validDays: 1, maxUses: 2 });
  for (const attempt of [1, 2]) expect((await accept(host, translator, token, attempt)).json().session).toBeNull();
  const members = (await rowsOn(host.db, 'member')).map(({ data }) => JSON.parse(data));
  expect(members.find(({ id }) => id === translator.seat.memberId).roles).toEqual(['translator', 'reviewer']);
  expect((await accept(host, null, token, 3)).statusCode).toBe(200);
});

test("an invite's life runs on the server's clock, whatever the admin's phone says", async () => {
  const { host, admin } = await teamAt();
  admin.phone.device.clock.now = () => 0;
  const token = await admin.createInvite('reviewer');
  host.now += DAY_MS - 1;
  expect((await host.call(null, 'GET', `/invites/${token}`)).statusCode).toBe(200);
  host.now += 1;
  expect((await accept(host, null, token)).json()).toEqual({ error: 'linkInvalid', message: 'Invite no longer valid' });
});

test("a removed admin's invites and sign-in links die with their right", async () => {
  const { host, admin } = await teamAt();
  const other = await admin.invite('admin', 'Test Second Admin', host.device());
  const tokens = [
    await other.createInvite('admin'),
    (await other.phone.accounts.createSignInLink(other.seat, admin.seat.memberId)).token,
  ];
  await admin.sync();
  await admin.run('removeMember', { memberId: other.seat.memberId });
  await admin.sync();
  for (const token of tokens) expect((await accept(host, null, token)).statusCode).toBe(410);
});

test("a sign-in link works once, and opens one membership and none of the person's others", async () => {
  const { host, admin } = await teamAt();
  const { admin: otherAdmin } = await host.newTeam();
  const { accessToken } = await signIn(host);
  for (const inviter of [admin, otherAdmin]) await accept(host, accessToken, await inviter.createInvite('translator'));
  const { orgs } = (await host.call(accessToken, 'GET', '/sync/pull')).json();
  expect(orgs).toHaveLength(2);

  const { token } = await admin.phone.accounts.createSignInLink(
    admin.seat,
    orgs.find(({ orgId }) => orgId === admin.seat.orgId).memberId,
  );
  const { session } = (await accept(host, null, token)).json();
  expect(await orgsOf(host, session.accessToken)).toEqual([admin.seat.orgId]);
  expect((await accept(host, null, token, 1)).statusCode).toBe(410);

  await ask(host, 'other@example.org');
  const body = { email: 'other@example.org', code: host.mail.at(-1).code, deviceId };
  const added = (await host.call(session.accessToken, 'POST', '/auth/add-email', body)).json();
  expect(await orgsOf(host, added.accessToken)).toEqual([admin.seat.orgId]);
});

test("an address that is already a teammate's can't be added", async () => {
  const { host, translator, reviewer } = await teamAt();
  const add = async (actor) => (
    await ask(host),
    host.call(actor, 'POST', '/auth/add-email', { email: EMAIL, code: host.mail.at(-1).code, deviceId })
  );
  expect((await add(translator)).statusCode).toBe(200);
  expect((await add(reviewer)).json().error).toBe('alreadyMember');
});
