import { execFileSync } from 'node:child_process';
import { createOrganizationLink } from '@obt/server';
import {
  badge,
  button,
  choose,
  expect,
  field,
  goOffline,
  goOnline,
  group,
  lastPlayed,
  press,
  record,
  shown,
  signIn,
  SPEECH,
  syncNow,
  test,
} from './harness';
import { compare } from '../listening';

async function enterCode(page, server, email, finish = 'Sign in') {
  await field(page, 'Email address').fill(email);
  await press(page, 'Send me a code');
  await field(page, 'Code').fill('');
  await field(page, 'Code').fill(server.log.at(-1).slice(-6));
  await press(page, finish);
}

test("acceptance 1: scanning a reviewer's QR invite joins, and Home shows only reviews", async ({
  server,
  openDevice,
  team,
}, testInfo) => {
  await team.advance('peerReview', team.passageIds[0]);
  await team.advance('finalApproval', team.passageIds[1]);
  const admin = await openDevice({ as: team.admin });
  await admin.goto('/members/invite');
  await choose(admin, 'Reviewer');
  await press(admin, 'Create invite');
  await expect(shown(admin, 'Ready')).toBeVisible();
  const video = testInfo.outputPath('invite.y4m');
  execFileSync('ffmpeg', ['-v', 'error', '-i', '-', '-vf', 'pad=640:480:-1:-1:white', '-pix_fmt', 'yuv420p', video], {
    input: await admin.getByRole('img', { name: 'QR code' }).screenshot(),
  });

  const page = await openDevice({ args: [`--use-file-for-fake-video-capture=${video}`] });
  await page.goto('/');
  await choose(page, 'English');
  await enterCode(page, server, 'New.Reviewer@example.org');
  await expect(shown(page, 'You are not in an organization yet')).toBeVisible();
  await press(page, 'Scan an invite');
  await expect(shown(page, 'Test Organization')).toBeVisible();
  await expect(shown(page, 'Reviewer')).toBeVisible();
  await field(page, 'Your name').fill('Test Newcomer');
  await press(page, 'Join');
  await expect(group(page, 'My next steps').getByRole('button')).toHaveText([/Jonah 1:1-3.*Peer review/]);
  await expect(button(page, /^(Progress|Members|Project setup)$/)).toHaveCount(0);
  await page.goto('/members');
  await expect(group(page, 'My next steps')).toBeVisible();
});

test('acceptance 10: an expired invite says so, and makes no member', async ({ server, openDevice, team }) => {
  const token = await team.admin.createInvite('translator');
  const page = await openDevice();
  await page.goto(`/join/${token}`);
  await field(page, 'Your name').fill('Test Latecomer');
  server.time.aheadMs = 25 * 3_600_000;
  await press(page, 'Join');
  await expect(shown(page, 'Invite no longer valid')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Invite no longer valid')).toBeVisible();
  await expect(button(page, 'Join')).toBeHidden();
  const members = await server.db.selectFrom('records').select('id').where('kind', '=', 'member').execute();
  expect(members).toHaveLength(5);
});

test('a link opened while signed out survives the sign-in, and a wrong code is refused', async ({
  server,
  openDevice,
  team,
}) => {
  const page = await openDevice();
  await page.goto(`/join/${await team.admin.createInvite('coordinator')}`);
  await press(page, 'Sign in with email first');
  await field(page, 'Email address').fill('test@example.org');
  await press(page, 'Send me a code');
  await expect(field(page, 'Code')).toBeVisible();
  const code = server.log.at(-1).slice(-6);
  await field(page, 'Code').fill(code === '000000' ? '000001' : '000000');
  await field(page, 'Code').press('Enter');
  await expect(page.getByRole('alert')).toHaveText("Couldn't sign in, try again");
  await field(page, 'Code').fill(code);
  await press(page, 'Sign in');
  await field(page, 'Your name').fill('Test Newcomer');

  await goOffline(page);
  await press(page, 'Join');
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await goOnline(page);
  await page.reload();
  await field(page, 'Your name').fill('Test Newcomer');
  await press(page, 'Join');
  await press(page, 'Settings');
  await expect(shown(page, 'Coordinator · test@example.org')).toBeVisible();
});

test('a member adds an email, joins a second organization, and signs in to both elsewhere', async ({
  server,
  openDevice,
  team,
}) => {
  const page = await openDevice({ as: team.translator });
  await press(page, 'Settings');
  await press(page, /^Add an email address/);
  await enterCode(page, server, 'test@example.org', 'Add an email address');
  await expect(shown(page, 'Translator · test@example.org')).toBeVisible();
  await page.goto(`/join/${await createOrganizationLink(server.db, Date.now(), 'Second Organization')}`);
  await press(page, 'Create organization');
  await expect(shown(page, 'No projects yet, create one')).toBeVisible();
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await choose(page, 'English');
  await enterCode(page, server, 'TEST@example.org');
  await expect(button(page, 'Second Organization, Admin')).toBeVisible();
  await press(page, 'Test Organization, Translator');
  await expect(button(page, 'Record: Jonah 1:1-3')).toBeVisible();
});

test('two people share a phone offline, behind a PIN, and both their work goes up', async ({
  server,
  openDevice,
  team,
}) => {
  const page = await openDevice({ as: team.reviewer });
  await signIn(page, server, team.translator);
  await goOffline(page);
  await press(page, 'Record: Jonah 1:1-3');
  await press(page, 'Record');
  await record(page);
  await press(page, 'Keep');
  await expect(button(page, 'Kept')).toBeVisible();
  await press(page, 'Submit for review');
  await expect(badge(page)).toHaveText('pending 3');
  await press(page, 'Back');
  await press(page, 'Settings');
  await expect(button(page, 'Sign out')).toBeDisabled();
  await press(page, 'Set a PIN');
  await page.getByLabel('PIN (four digits)').fill('2468');
  await expect(shown(page, 'Type the PIN again')).toBeVisible();
  await page.getByLabel('PIN (four digits)').fill('2468');
  await expect(button(page, 'Remove the PIN')).toBeVisible();

  await press(page, 'Switch person');
  await press(page, 'Test Translator, Translator');
  await page.getByLabel('PIN (four digits)').fill('1111');
  await expect(page.getByText(/That PIN was not taken/)).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Test Reviewer, Reviewer');
  await press(page, 'Peer review: Jonah 1:1-3');
  await expect(badge(page)).toHaveText('pending 1');
  await goOnline(page);
  await expect(badge(page)).toHaveText('synced');
  await expect(async () => {
    await team.syncAll();
    const { passage, takes } = await team.coordinator.view(team.passageId);
    expect([passage.status, takes[0].uploaded]).toEqual(['inPeerReview', true]);
  }).toPass();

  await page.goto('/people');
  await press(page, 'Test Translator, Translator');
  await page.getByLabel('PIN (four digits)').fill('2468');
  await expect(button(page, 'Record: Jonah 1:4-6')).toBeVisible();
});

test("an admin hears and restores a removed translator's three unsent takes", async ({ openDevice, team }) => {
  const translator = await openDevice({ as: team.translator });
  await translator.goto(`/passage/${team.passageId}?tab=record`);
  await goOffline(translator);
  for (let take = 0; take < 3; take++) await record(translator);

  const admin = await openDevice({ as: team.admin });
  await press(admin, 'Members');
  await press(admin, 'Test Translator');
  await press(admin, 'Remove member');
  await press(admin.getByRole('dialog'), 'Remove member');
  await expect(button(admin, 'Invite someone')).toBeVisible();
  await expect(badge(admin)).toHaveText('synced');
  await goOnline(translator);
  await expect(shown(translator, 'You are not in an organization yet')).toBeVisible();
  await expect(button(translator, 'Sign out')).toBeEnabled();

  await syncNow(admin);
  await press(admin, 'Held work, 3 changes wait for you');
  for (let left = 3; left > 0; left--) {
    await expect(admin.getByRole('article')).toHaveCount(left);
    const first = admin.getByRole('article').first();
    expect(compare(await lastPlayed(admin, () => press(first, 'Play A take')), SPEECH).likeness).toBeGreaterThan(0.9);
    await press(first, 'Restore');
  }
  await expect(shown(admin, 'Nothing is held')).toBeVisible();
  await admin.goto(`/passage/${team.passageId}?tab=record`);
  await expect(group(admin, /^Take /)).toHaveCount(3);
});

test('an admin changes roles, puts a member on a new phone, revokes it, and revokes an invite', async ({
  openDevice,
  team,
}) => {
  const token = await team.admin.createInvite('reviewer');
  const admin = await openDevice({ as: team.admin });
  await press(admin, 'Members');
  await press(admin, 'Revoke the invite for Reviewer');
  await press(admin, 'Test Admin (you)');
  await admin.getByRole('checkbox', { name: 'Reviewer' }).click();
  await expect(admin.getByRole('checkbox', { name: 'Reviewer' })).toBeChecked();
  await admin.getByRole('checkbox', { name: 'Admin' }).click();
  await expect(admin.getByRole('alert')).toHaveText('An organization needs at least one admin.');
  await press(admin, 'Back');
  await expect(badge(admin)).toHaveText('synced');
  await press(admin, 'Test Translator');
  await press(admin, 'Sign in on a new phone');

  const phone = await openDevice();
  await phone.goto(`/join/${token}`);
  await expect(shown(phone, 'Invite no longer valid')).toBeVisible();
  await phone.goto(await admin.getByText(/\/join\//).innerText());
  await press(phone, 'Continue as Test Translator');
  await expect(badge(phone)).toHaveText('synced');

  await admin.reload();
  await expect(button(admin, 'Revoke this phone')).toHaveCount(2);
  await button(admin, 'Revoke this phone').first().click();
  await press(admin, 'Revoke');
  await expect(button(admin, 'Revoke this phone')).toHaveCount(1);
  await phone.reload();
  await expect(badge(phone)).toHaveText('error');
  await badge(phone).click();
  await expect(shown(phone, 'Sign in again to sync. Your work is safe on this phone.')).toBeVisible();
});

test('a second tab waits for the first, and starts when that one closes', async ({ openDevice, team }) => {
  const first = await openDevice({ as: team.translator });
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(shown(second, 'The app is open in another tab')).toBeVisible();
  await first.close();
  await expect(button(second, 'Record: Jonah 1:1-3')).toBeVisible();
});
