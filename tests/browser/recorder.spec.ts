import { execFileSync } from 'node:child_process';
import { convert, decode, SAMPLE_RATE, speak, toTake, withSizes } from '../../demo/speech';
import { compare } from '../listening';
import {
  button,
  choose,
  expect,
  group,
  lastPlayed,
  openTab,
  press,
  record,
  shown,
  speakFor,
  SPEECH,
  test,
} from './harness';

const FIRST = speak('Arise and go to the great city of Nineveh and tell all of its people what I have seen there.');
const SECOND = speak('But Jonah ran the other way and went down into a ship that was sailing far off to the west.');

/** Sounds and pauses, in seconds, one after another, with the voice's own silent end cut off. */
function inSequence(...parts) {
  const trimmed = (samples) =>
    samples.subarray(
      0,
      samples.findLastIndex((sample) => Math.abs(sample) > 0.001),
    );
  const pieces = parts.map((part) =>
    typeof part === 'number' ? new Float32Array(part * SAMPLE_RATE) : trimmed(decode(part)),
  );
  const input = Buffer.concat(
    pieces.map(({ buffer, byteOffset, byteLength }) => Buffer.from(buffer, byteOffset, byteLength)),
  );
  return withSizes(
    execFileSync(
      'ffmpeg',
      ['-v', 'error', '-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-i', '-', '-bitexact', '-f', 'wav', '-'],
      { input, maxBuffer: Infinity },
    ),
  );
}

const played = (page, take) => lastPlayed(page, () => press(page, `Play ${take}`));

test('acceptance 4: hands-free makes two takes of speech, a 2 s pause and speech', async ({ openDevice, team }) => {
  const page = await openDevice({ as: team.translator, speech: inSequence(3, FIRST, 2, SECOND, 3) });
  await page.goto(`/passage/${team.passageId}?tab=record`);
  await press(page, 'Hands-free', 'switch');
  await press(page, 'Record');
  await expect(page.getByRole('meter', { name: 'Sound level' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('2 takes', { timeout: 60_000 });
  await press(page, 'Stop');
  await expect(group(page, /^Take /)).toHaveCount(2);

  // Each sentence is found whole inside its own take.
  expect(compare(FIRST, await played(page, 'Take 1')).likeness).toBeGreaterThan(0.95);
  expect(compare(SECOND, await played(page, 'Take 2')).likeness).toBeGreaterThan(0.95);

  await press(page, 'Join these 2 takes');
  await expect(button(page, 'Parts of other takes (2)')).toBeVisible();
  const joined = await played(page, 'Take 3');
  const [first, second] = [compare(FIRST, joined), compare(SECOND, joined)];
  expect(Math.min(first.likeness, second.likeness)).toBeGreaterThan(0.95);
  expect(second.startMs).toBeGreaterThan(first.startMs + first.durationMs);
});

test('acceptance 11: with the microphone denied, Record explains it and says how to allow it', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ as: team.translator, microphone: 'deny' });
  await press(page, 'Record: Jonah 1:1-3');
  await openTab(page, 'Record');
  await expect(page.getByText('The app needs the microphone to record your voice.')).toBeVisible();
  await press(page, 'Record');
  await page.getByRole('link', { name: 'How to allow it' }).click();
  await expect(page.getByText(/Under site settings, set Microphone to Allow/)).toBeVisible();
  await expect(shown(page, 'Record your first take')).toBeVisible();
});

test('a browser killed in mid-sentence has the take on restart, short by under a second', async ({
  openDevice,
  team,
}, testInfo) => {
  const profile = testInfo.outputPath('profile');
  const page = await openDevice({ as: team.translator, profile });
  await page.goto(`/passage/${team.passageId}?tab=record`);
  const session = await page.context().browser().newBrowserCDPSession();
  await press(page, 'Record');
  await speakFor(page, 3);
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  // The timer rounds, so it turns to 0:05 at 4.5 s.
  await page.waitForFunction(() => document.querySelector('[role=timer]').textContent === '0:05');
  const closed = page.context().waitForEvent('close');
  for (const { id } of processInfo) process.kill(id, 'SIGKILL');
  await closed;

  const restarted = await openDevice({ profile });
  await restarted.goto(`/passage/${team.passageId}?tab=record`);
  await expect(restarted.getByRole('alert')).toHaveText('A recording that was interrupted has been saved.');
  const { likeness, durationMs } = compare(await played(restarted, 'Take 1'), SPEECH);
  console.log(`Lost to the kill: ${4_500 - durationMs} ms`);
  expect(likeness).toBeGreaterThan(0.9);
  expect(durationMs).toBeGreaterThan(3_500);
  await restarted.reload();
  await expect(group(restarted, /^Take /)).toHaveCount(1);
});

test("the browser's Back keeps what was being said", async ({ openDevice, team }) => {
  const page = await openDevice({ as: team.translator });
  await press(page, 'Record: Jonah 1:1-3');
  await openTab(page, 'Record');
  await press(page, 'Record');
  await expect(page.getByRole('link', { name: 'Nineveh' })).toBeVisible();
  await speakFor(page, 2);
  await page.goBack();
  await expect(page.getByRole('timer')).toBeHidden();
  await page.goto(`/passage/${team.passageId}?tab=record`);
  await expect(group(page, 'Take 1')).toBeVisible();
});

test('takes are joined in a chosen order, trimmed and mended, and the originals stay', async ({ openDevice, team }) => {
  for (const speech of [FIRST, SECOND]) await team.translator.record(team.passageId, toTake(speech));
  await team.syncAll();
  const page = await openDevice({ as: team.translator });
  await page.goto(`/passage/${team.passageId}?tab=record`);
  await press(page, 'Join takes');
  for (const name of ['Take 1', 'Take 2']) await page.getByRole('checkbox', { name }).click();
  await press(page, 'Move Take 2 earlier');
  await press(page, 'Join 2 takes');
  const joined = await played(page, 'Take 3');
  expect(compare(SECOND, joined).startMs).toBeLessThan(100);
  expect(compare(FIRST, joined).likeness).toBeGreaterThan(0.95);

  async function markSecondHalf(take) {
    await press(page, `Trim or mend ${take}`);
    await button(page, `Move within ${take}`).click();
    await press(page, `Pause ${take}`);
    await press(page, 'Start');
  }

  await markSecondHalf('Take 3');
  await press(page, 'Keep only this part');
  const trimmed = compare(await played(page, 'Take 4'), joined);
  expect(trimmed.likeness).toBeGreaterThan(0.95);
  expect(trimmed.startMs).toBeGreaterThan(2_500);

  await markSecondHalf('Take 4');
  await record(page, 3, 'Say this part again');
  const mended = await played(page, 'Take 6');
  expect(compare(mended, joined, { toMs: 1_000 }).startMs).toBeCloseTo(trimmed.startMs, -2);
  expect(compare(mended, SPEECH, { fromMs: -2_000 }).likeness).toBeGreaterThan(0.9);
  await press(page, 'Parts of other takes (5)');
  await expect(group(page, /^Take /)).toHaveCount(6);
});

test('a silent take is marked at once, and a deleted one comes back by Undo or from the trash', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({
    as: team.translator,
    speech: withSizes(convert(SPEECH, '-af', 'volume=0', '-bitexact', '-f', 'wav')),
  });
  await page.goto(`/passage/${team.passageId}?tab=record`);
  await record(page);
  await expect(group(page, 'Take 1')).toContainText('Silent');
  await press(page, 'Keep');
  await expect(button(page, 'Kept')).toBeVisible();
  await press(page, 'Delete Take 1');
  await press(page, 'Undo');
  await expect(button(page, 'Kept')).toBeVisible();
  await press(page, 'Delete Take 1');
  await press(page, 'Trash (1)');
  await press(page, 'Bring back');
  await expect(button(page, 'Keep')).toBeVisible();
});

test('the player seeks, slows down, and plays one take at a time', async ({ openDevice, team }) => {
  for (const speech of [SPEECH, SPEECH]) await team.translator.record(team.passageId, toTake(speech));
  await team.syncAll();
  const page = await openDevice({ as: team.translator });
  await page.goto(`/passage/${team.passageId}?tab=record`);
  await press(page, 'Move within Take 1');
  await page.getByRole('switch', { name: 'Slower' }).click();
  await press(page, 'Pause Take 1');
  await expect(group(page, 'Take 1')).toContainText(/0:0[7-9]/);
  await press(page, 'Back 5 s');
  await expect(group(page, 'Take 1')).toContainText(/0:0[2-4]/);
  await press(page, 'Play Take 2');
  await expect(button(page, 'Pause Take 2')).toBeVisible();
  await expect(button(page, 'Play Take 1')).toBeVisible();
});

test('Settings has a manual threshold, and a microphone check to share', async ({ openDevice, team }) => {
  const page = await openDevice({ as: team.translator });
  await press(page, 'Settings');
  await press(page, 'Microphone and silence threshold');
  await choose(page, 'By hand');
  await press(page, 'Raise the threshold');
  await expect(shown(page, '-33 dB')).toBeVisible();
  await press(page, 'Show the live meter');
  await expect
    .poll(async () => Number(await page.getByRole('meter').getAttribute('aria-valuenow')), { intervals: [50] })
    .toBeGreaterThan(50);
  await press(page, 'Start the ten-second check');
  await press(page, 'Share');
  await expect(page.getByRole('alert')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Format: AAC, 48000 Hz, 1 ch, \d\d kbit\/s[^]*Room level: -\d+ dB\nVoice level: -\d+ dB/,
  );
});
