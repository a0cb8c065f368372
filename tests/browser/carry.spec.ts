import { createFirstStartLink } from '@obt/server';
import { compare } from '../listening';
import {
  answerQuestions,
  badge,
  button,
  chooseFiles,
  downloaded,
  expect,
  lastPlayed,
  press,
  record,
  shown,
  snap,
  SPEECH,
  status,
  syncNow,
  test,
} from './harness';

test('with the server stopped, a passage reaches approval by files, and one phone delivers it all', async ({
  server,
  team,
  openDevice,
}) => {
  test.slow();
  const roles = ['translator', 'reviewer', 'coordinator'];
  const pages = [];
  for (const role of roles) pages.push(await openDevice({ as: team[role] }));
  for (const page of pages) {
    await syncNow(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }
  const [translator, reviewer, coordinator] = pages;
  await server.stop();

  async function handOver(from, to) {
    await press(from, 'Send to a teammate');
    await expect(from.getByText(/phones of your team can open it/)).toBeVisible();
    await snap(from, 'carry');
    const { name, bytes } = await downloaded(from, 'Send to a teammate');
    await to.goto('/');
    await press(to, 'Work by file');
    await chooseFiles(to, { [name]: bytes }, 'Open a file');
    await expect(to.getByRole('dialog', { name: /^From Test/ })).toBeVisible();
    await snap(to, 'carry-opened');
    await press(to, 'Go to Home');
    return bytes;
  }
  async function recordAndSubmit() {
    await record(translator, 3);
    await press(translator, 'Keep');
    await expect(button(translator, 'Kept')).toBeVisible();
    await press(translator, 'Submit for review');
  }
  async function approve(step) {
    await press(reviewer, `${step}: Jonah 1:1-3`);
    const heard = await lastPlayed(reviewer, () => press(reviewer, 'Play Translation'));
    expect(compare(heard, SPEECH, { fromMs: 200 }).likeness).toBeGreaterThan(0.9);
    await answerQuestions(reviewer);
    await press(reviewer, 'Approve');
    await expect(status(reviewer)).toBeVisible();
  }

  await translator.goto(`/passage/${team.passageId}?tab=record`);
  await recordAndSubmit();
  await handOver(translator, reviewer);
  await approve('Peer review');
  await handOver(reviewer, translator);
  await press(translator, 'Record back translation: Jonah 1:1-3');
  await recordAndSubmit();
  await handOver(translator, reviewer);
  await approve('Check back translation');
  await reviewer.goto('/');
  await approve('Community check');
  await handOver(reviewer, coordinator);
  await press(coordinator, 'Final approval: Jonah 1:1-3');
  await press(coordinator, 'Approve');
  const last = await handOver(coordinator, translator);
  await expect(shown(translator, '1 of 4 approved')).toBeVisible();

  await press(translator, 'Work by file');
  await chooseFiles(translator, { 'cut.stones': last.subarray(0, 1_000) }, 'Open a file');
  await expect(translator.getByRole('alert')).toContainText('cut off or damaged, and nothing was changed');

  await Promise.all([translator.close(), reviewer.close()]);
  await server.start();
  await coordinator.goto('/');
  await expect(badge(coordinator)).toHaveText('synced');
  await team.admin.sync();
  const { passage, takes, checks } = await team.admin.view(team.passageId);
  const [T, R, C] = roles.map((role) => team[role].seat.memberId);
  expect(passage.status).toBe('approved');
  expect(takes).toMatchObject([
    { authorId: T, uploaded: true },
    { authorId: T, uploaded: true },
  ]);
  expect(checks.map(({ authorId }) => authorId)).toEqual([R, R, R, C]);
});

test('at an address that is not secure, the page says what to do', async ({ server, openDevice }) => {
  const baseURL = `http://laptop.test:${server.port}`;
  const page = await openDevice({
    baseURL,
    microphone: 'deny',
    args: ['--host-resolver-rules=MAP laptop.test 127.0.0.1'],
  });
  await page.goto(`/join/${await createFirstStartLink(server.db)}`);
  await expect(shown(page, 'A browser needs a secure address')).toBeVisible();
});
