import { randomBytes } from 'node:crypto';
import { startProxy } from '../proxy';
import { VOICE } from '../sample';
import { expect, goOffline, goOnline, lastPlayed, openTab, press, record, shown, snap, test } from './harness';

test('Keep offline shows its size and then plays without a connection, and Free up space lets it go', async ({
  openDevice,
  team,
}) => {
  await team.advance('recordBackTranslation');
  const page = await openDevice({ as: team.coordinator });
  await press(page, /^Jonah, Test language/);
  const keepOffline = page.getByRole('checkbox', { name: 'Keep offline' });
  await keepOffline.click();
  await expect(shown(page, '1 recording, 0.1 MB')).toBeVisible();
  await snap(page, 'keep-offline');
  await press(page, 'Keep it on this phone');
  await keepOffline.click();
  await expect(shown(page, 'All of its audio is on this phone.')).toBeVisible();
  await press(page, 'Stop keeping it');

  await goOffline(page);
  await press(page, /^Jonah 1:1-3/);
  await openTab(page, 'Checks');
  expect(await lastPlayed(page, () => press(page, 'Play Translation'))).toEqual(Buffer.from(VOICE.bytes));
  await press(page, /^Sync: /);
  await press(page, 'Free up space, 1 recording, 0.1 MB');
  await press(page, 'Remove 0.1 MB');
  await expect(shown(page, 'Nothing can be removed')).toBeVisible();
});

test('Sync details lists what waits, and says so when the app is too old', async ({ openDevice, team }) => {
  const page = await openDevice({ as: team.translator });
  await page.goto(`/passage/${team.passageId}?tab=record`);
  await goOffline(page);
  await record(page);
  await press(page, /^Sync: /);
  await expect(shown(page, '1 change')).toBeVisible();
  await expect(shown(page, '1 recording, 0.1 MB')).toBeVisible();
  await snap(page, 'sync-waiting');

  await page
    .context()
    .route('**/sync/*', (route) => route.continue({ headers: { ...route.request().headers(), 'obt-protocol': '0' } }));
  await goOnline(page);
  await expect(page.getByRole('alert')).toContainText('This app is too old for your server');
  await expect(shown(page, '1 change')).toBeVisible();
  await page.context().unrouteAll();
  await press(page, 'Sync now');
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
});

test('over a link that keeps resetting, a long take arrives whole, with its progress shown', async ({
  openDevice,
  server,
  team,
}) => {
  const link = { bytesPerMs: 1e6, roundTripMs: 20, nextResetBytes: () => Infinity };
  const proxy = await startProxy(server.port, link);
  const page = await openDevice({ as: team.reviewer, baseURL: proxy.url });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const bytes = new Uint8Array([...VOICE.bytes, ...randomBytes(600_000)]);
  await team.translator.submit(team.passageId, { ...VOICE, bytes });
  await team.translator.sync();

  Object.assign(link, { bytesPerMs: 150, nextResetBytes: () => 60_000 });
  proxy.countToReset();
  await press(page, /^Sync: /);
  const moved = await proxy.measure(async () => {
    await press(page, 'Sync now');
    await expect(page.getByRole('progressbar', { name: /^Moving audio/ })).toBeVisible();
    await snap(page, 'sync-moving');
    await expect(shown(page, 'Audio to fetch')).toBeHidden({ timeout: 60_000 });
  });
  expect(proxy.resets).toBeGreaterThan(5);
  expect(moved.bytes).toBeLessThan(1.5 * bytes.length);
  await goOffline(page);
  await page.goto(`/passage/${team.passageId}/review`);
  expect((await lastPlayed(page, () => press(page, 'Play Translation'))).equals(bytes)).toBe(true);
  proxy.close();
});
