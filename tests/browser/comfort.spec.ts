import { appendFileSync, cpSync, rmSync } from 'node:fs';
import { toTake } from '../../demo/speech';
import { compare } from '../listening';
import { CSV } from '../sample';
import {
  answerQuestions,
  badge,
  BUILT_APP,
  button,
  choose,
  expect,
  goOffline,
  lastPlayed,
  press,
  record,
  shown,
  SPEECH,
  syncNow,
  test,
  wordsIn,
} from './harness';

test("a coordinator's spoken help reaches a translator, and plays offline", async ({ team, openDevice }) => {
  const coordinator = await openDevice({ as: team.coordinator });
  await press(coordinator, 'Settings');
  await press(coordinator, 'Record the spoken help');
  await record(coordinator, 3, 'Record: Help 1');
  await expect(shown(coordinator, '1 of 23 recorded')).toBeVisible();
  await expect(badge(coordinator)).toHaveText('synced');

  const page = await openDevice({ as: team.translator });
  await press(page, /^Sync: /);
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
  await expect(page.getByText('Audio to fetch')).toBeHidden();
  await goOffline(page);
  await page.goto('/');
  expect(
    compare(await lastPlayed(page, () => press(page, 'Spoken help')), SPEECH, { fromMs: 200 }).likeness,
  ).toBeGreaterThan(0.9);

  // With no recording, and no voice in this browser, the words are shown.
  await press(page, 'Settings');
  await page.evaluate(() => (speechSynthesis.getVoices = () => []));
  await press(page, 'Spoken help');
  await expect(page.getByRole('alert')).toContainText('Here you can let another person use this phone');
});

test('a language is chosen before sign-in and lasts, and Arabic runs from the right', async ({ openDevice }) => {
  const [french, arabic] = await Promise.all(['fr', 'ar'].map(wordsIn));
  const page = await openDevice();
  await page.goto('/');
  await choose(page, 'Français');
  await expect(button(page, french('account.sendCode'))).toBeVisible();
  await goOffline(page);
  await page.reload();
  await press(page, `${french('common.language')}, Français`);
  await choose(page, 'العربية');
  await expect(button(page, arabic('account.sendCode'))).toBeVisible();
  expect((await button(page, arabic('help.button')).boundingBox()).x).toBeLessThan(20);
});

test('the lock hides the app when it starts and when it comes back', async ({ team, openDevice }) => {
  const page = await openDevice({ as: team.translator });
  const typePin = (pin) => page.getByLabel('PIN (four digits)').fill(pin);
  await press(page, 'Settings');
  await press(page, 'Set a PIN');
  await typePin('1234');
  await expect(shown(page, 'Type the PIN again')).toBeVisible();
  await typePin('1234');
  await press(page, 'Lock the app', 'switch');
  await expect(page.getByRole('switch', { checked: true })).toHaveAttribute('aria-busy', 'false');
  await press(page, /^Language/);
  const leave = () => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  for (const goAway of [() => page.evaluate(leave), () => page.reload()]) {
    await goAway();
    await expect(shown(page, 'Type your PIN')).toBeVisible();
    expect(await page.locator('body').innerText()).not.toMatch(/Test Translator|English/);
    await typePin('4321');
    await expect(page.getByText(/That PIN was not taken/)).toBeVisible();
    await typePin('1234');
    await expect(shown(page, 'Test Translator')).toBeVisible();
  }
});

test('a laptop has two panes, keys for play, seek and pin, and takes dropped files', async ({ team, openDevice }) => {
  await team.admin.run('setRoles', { memberId: team.admin.seat.memberId, roles: ['admin', 'reviewer'] });
  await team.translator.submit(team.passageId, toTake(SPEECH));
  await team.translator.sync();
  await team.admin.sync();
  const page = await openDevice({ as: team.admin, viewport: { width: 1_280, height: 800 } });
  await page.goto(`/passage/${team.passageId}/review`);
  await expect(button(page.getByRole('navigation'), /^Jonah 1:4-6/)).toBeVisible();
  await expect(button(page, 'Play Translation')).toBeVisible();
  await page.keyboard.press('Space');
  await shown(page, '0:01').waitFor();
  await page.keyboard.press('ArrowRight');
  await shown(page, '0:06').waitFor({ timeout: 3_000 });
  await page.keyboard.press('p');
  await expect(page.getByRole('timer')).toHaveText('0:01');
  await page.keyboard.press('Escape');
  await expect(page.getByText(/^Note at 0:0[6-8]/)).toBeVisible();
  await press(page.getByRole('navigation'), /^Jonah 1:4-6/);
  await expect(page.getByText('Why are the sailors afraid?')).toBeVisible();

  await page.goto(`/setup/${team.projectId}`);
  await expect(shown(page, 'You can also drop files on this page.')).toBeVisible();
  const dataTransfer = await page.evaluateHandle((text) => {
    const dropped = new DataTransfer();
    dropped.items.add(new File([text], 'more.csv'));
    return dropped;
  }, `${CSV}Jonah 4:1,Jonah was angry.,,`);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(button(page, 'Import 1 passage')).toBeVisible();
});

test.describe(() => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    webDir: async ({}, provide, testInfo) => {
      cpSync(BUILT_APP, testInfo.outputPath('web'), { recursive: true });
      await provide(testInfo.outputPath('web'));
    },
  });

  test('the app can be installed, and an update waits on Home until someone asks for it', async ({
    team,
    openDevice,
    webDir,
  }) => {
    const page = await openDevice({ as: team.translator });
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    const devtools = await page.context().newCDPSession(page);
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

    await page.goto(`/passage/${team.passageId}?tab=record`);
    await press(page, 'Record');
    appendFileSync(`${webDir}/sw.js`, '// A new version');
    rmSync(`${webDir}/sw.js.br`);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
      .toBe(true);
    await press(page, 'Stop');
    await expect(button(page, 'Keep')).toBeVisible();
    await press(page, 'Back');
    await expect(badge(page)).toHaveText('synced');
    await Promise.all([page.waitForEvent('load'), press(page, 'Update now')]);
    await expect(badge(page)).toHaveText('synced');
    await expect(button(page, 'Update now')).toBeHidden();
  });
});

test('coral alone leads from Home to a submitted take, and from a pinned fault to a return', async ({
  team,
  openDevice,
}) => {
  const coralOn = (page) =>
    page
      .getByRole('button')
      .evaluateAll((buttons) =>
        buttons
          .filter(
            (each) => each.style.backgroundColor === 'rgb(255, 148, 112)' || each.querySelector('[fill="#FF9470"]'),
          )
          .map(({ ariaLabel }) => ariaLabel),
      );
  async function follow(page, name, act = () => press(page, name)) {
    await expect.poll(() => coralOn(page)).toEqual([name]);
    await act();
  }

  const translator = await openDevice({ as: team.translator });
  await follow(translator, 'Record: Jonah 1:1-3');
  await follow(translator, 'Record');
  await expect(shown(translator, 'Record your first take')).toBeVisible();
  await follow(translator, 'Record', () => record(translator, 4));
  for (const name of ['Keep', 'Submit for review', 'Go to Home']) await follow(translator, name);
  await syncNow(translator);

  const reviewer = await openDevice({ as: team.reviewer });
  await follow(reviewer, 'Peer review: Jonah 1:1-3');
  await answerQuestions(reviewer);
  await follow(reviewer, 'Approve', () => press(reviewer, 'Play Translation'));
  await press(reviewer, 'Pause Translation');
  await record(reviewer, 1, 'Say a note here: Translation');
  await follow(reviewer, 'Return with notes');
  await follow(reviewer, 'Go to Home');
});
