import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { createOrganizationLink, createSignInLink, readSettings, serve } from '@obt/server';
import { test as base, chromium, expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { isolate } from '../../apps/mobile/src/i18n/direction';
import * as english from '../../apps/mobile/src/i18n/en';
import { speak } from '../../demo/speech';
import { findChromium } from '../../scripts/tools.mjs';
import { createTeam } from '../sample';

export { expect };

export const SPEECH = speak(
  'Now the word came to Jonah, saying: arise, go to Nineveh, that great city, and preach against it. But Jonah rose up to flee to Tarshish, and he went down to Joppa, and found a ship.',
);

export const BUILT_APP = readSettings({ OBT_WEB_DIR: process.env.OBT_WEB_DIR ?? '' }).OBT_WEB_DIR;

export const test = base.extend({
  webDir: BUILT_APP,

  /** The real server, on an empty folder. */
  server: async ({ webDir }, provide, testInfo) => {
    const dataDir = testInfo.outputPath('data');
    const log = [];
    const time = { aheadMs: 0 };
    const server = { port: 0, dataDir, log, time };
    server.start = async () => {
      const settings = readSettings({ PORT: String(server.port), OBT_DATA_DIR: dataDir, OBT_WEB_DIR: webDir });
      Object.assign(
        server,
        await serve(
          settings,
          (line) => log.push(line),
          () => Date.now() + time.aheadMs,
        ),
      );
    };
    server.stop = () => server.close();
    await server.start();
    await provide(server);
    await server.stop();
  },

  team: async ({ server }, provide) =>
    provide(await createTeam(server.url, await createOrganizationLink(server.db, Date.now(), 'Test'))),

  /** Opens a device of its own: a browser whose microphone hears `speech`. It fails the test if its page breaks. */
  openDevice: async ({ server }, provide, testInfo) => {
    const contexts = [];
    const faults = [];
    await provide(async ({ speech = SPEECH, microphone = 'allow', args = [], profile, as, ...options } = {}) => {
      const folder = testInfo.outputPath(`device-${contexts.length}`);
      mkdirSync(folder, { recursive: true });
      writeFileSync(`${folder}/speech.wav`, speech);
      const context = await chromium.launchPersistentContext(profile ?? `${folder}/profile`, {
        executablePath: findChromium(),
        baseURL: server.url,
        viewport: { width: 390, height: 844 },
        permissions: microphone === 'allow' ? ['microphone', 'camera', 'clipboard-read', 'clipboard-write'] : [],
        ...options,
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${folder}/speech.wav%noloop`,
          ...(microphone === 'deny' ? ['--use-fake-ui-for-media-stream=deny'] : []),
          ...args,
        ],
      });
      contexts.push(context);
      context.setDefaultTimeout(20_000);
      const [page] = context.pages();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          !/^(Failed to load resource|The Cross-Origin-Opener-Policy header)/.test(message.text()) &&
          faults.push(message.text()),
      );
      context.on(
        'request',
        (request) =>
          /^https?:/.test(request.url()) &&
          !request.url().startsWith(options.baseURL ?? server.url) &&
          faults.push(`Asked ${request.url()}`),
      );
      if (as) await signIn(page, server, as);
      return page;
    });
    for (const [index, context] of contexts.entries()) {
      if (testInfo.status !== 'passed')
        await context
          .pages()[0]
          ?.screenshot({ path: testInfo.outputPath(`device-${index}.png`) })
          .catch(() => {});
      await context.close();
    }
    expect([...new Set(faults)]).toEqual([]);
  },
});

/** The app's words in a language. */
export async function wordsIn(language) {
  const file = new URL(`../../apps/mobile/src/i18n/catalogs/${language}.json`, import.meta.url);
  const translation = language === 'en' ? { ...english } : JSON.parse(readFileSync(file, 'utf8'));
  const escape = (text) => isolate(language, text);
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escape },
  });
}

export async function signIn(page, server, { seat }) {
  const t = await wordsIn(await page.evaluate(() => navigator.language.slice(0, 2)));
  const { token } = await createSignInLink(server.db, Date.now() + server.time.aheadMs, seat.orgId, seat.memberId);
  await page.goto(`/join/${token}`);
  await press(page, new RegExp(`^${t('account.continueAs', { name: '.*' })}`));
  await expect(button(page, t('sync.badgeLabel', { state: t('sync.synced') }))).toHaveText(t('sync.synced'));
}

/** Keeps a picture of the screen, for people to look at, when SCREENSHOTS names a folder. */
export const snap = (page, name) =>
  process.env.SCREENSHOTS && page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });

export const button = (within, name) => within.getByRole('button', { name, exact: true });

const pressedAt = new WeakMap();
const SLOWER_THAN_A_DOUBLE_TAP_MS = 360;

/** Presses as a person does. The app takes two presses in one place, in quick succession, for one. */
export async function press(within, name, role = 'button') {
  const target = within.getByRole(role, { name, exact: true });
  const sinceMs = performance.now() - (pressedAt.get(target.page()) ?? -Infinity);
  await setTimeout(Math.max(0, SLOWER_THAN_A_DOUBLE_TAP_MS - sinceMs));
  await target.click();
  pressedAt.set(target.page(), performance.now());
}

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const choose = (within, name) => within.getByRole('radio', { name, exact: true }).click();
export const group = (page, name) => page.getByRole('group', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const badge = (page) => button(page, /^Sync: /);
export const status = (page) => group(page, 'Status');
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** Waits until the app's own timer has reached this. */
export const speakFor = (page, seconds) =>
  expect
    .poll(async () => Number((await page.getByRole('timer').innerText()).split(':')[1]), { intervals: [100] })
    .toBeGreaterThanOrEqual(seconds);

export async function record(page, seconds = 2, name = 'Record') {
  await press(page, name);
  await speakFor(page, seconds);
  await press(page, 'Stop');
  await expect(button(page, 'Stop')).toBeHidden();
}

/** Does what a person does who won't wait for the next poll. */
export async function syncNow(page) {
  await press(page, /^Sync: /);
  await press(page, 'Sync now');
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  await expect(button(page, 'Sync now')).toHaveAttribute('aria-busy', 'false');
  await press(page, 'Back');
}

/** Waits until the app has stored itself, then cuts the network. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

/** Answers yes to every question of a review, up to the response. */
export async function answerQuestions(page) {
  const place = page.getByRole('progressbar', { name: /^(Question|Your response)/ });
  for (let name; (name = await place.getAttribute('aria-label')) !== 'Your response';) {
    if (await page.getByRole('radio', { name: 'Yes' }).isVisible()) await choose(page, 'Yes');
    else await page.getByRole('textbox').fill('They told the story of a man who ran away.');
    await press(page, 'Next');
    await expect(place).not.toHaveAttribute('aria-label', name);
  }
}

/** Presses a button that asks for files, and gives it these, by name. */
export async function chooseFiles(page, files, name = 'Choose files') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await chooser.setFiles(
    Object.entries(files).map(([file, content]) => ({ name: file, mimeType: '', buffer: Buffer.from(content) })),
  );
}

export const importCsv = (page, content) => chooseFiles(page, { 'passages.csv': content });

export async function downloaded(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** The bytes that the page hands to its player, once the player has really begun to play them. */
export async function lastPlayed(page, startPlaying) {
  await page.evaluate(() => {
    const blobs = new Map();
    const { createObjectURL } = URL;
    const { play } = HTMLMediaElement.prototype;
    URL.createObjectURL = (blob) => [createObjectURL(blob)].find((url) => blobs.set(url, blob));
    window.played = new Promise((resolve) => {
      HTMLMediaElement.prototype.play = function () {
        return play.call(this).then(() => resolve(blobs.get(this.src)));
      };
    });
  });
  await startPlaying();
  return Buffer.from(await page.evaluate(async () => [...new Uint8Array(await (await window.played).arrayBuffer())]));
}
