import { unzipSync } from 'fflate';
import { speak, toTake } from '../../demo/speech';
import { compare } from '../listening';
import { THREE_SENTENCES, withPauses } from '../sample';
import { badge, button, downloaded, expect, goOffline, press, shown, snap, test } from './harness';

const DRAFT = withPauses(THREE_SENTENCES);

test('a translator marks verses and shares offline, and a coordinator exports the timings', async ({
  team,
  openDevice,
}) => {
  await team.translator.submit(team.passageId, toTake(DRAFT));
  await team.translator.sync();
  const page = await openDevice({ as: team.translator });
  await page.goto(`/passage/${team.passageId}?tab=record`);
  await press(page, 'Mark the verses');
  await press(page, 'Play Translation');
  for (const [verse, time] of [
    [2, '0:04'],
    [3, '0:07'],
  ]) {
    await shown(page, time).waitFor();
    await press(page, `Verse ${verse} starts here`);
  }
  await expect(page.getByTestId('pin')).toHaveCount(2);
  await snap(page, 'verses');
  await press(page, 'Done');
  await expect(badge(page)).toHaveText('synced');

  await goOffline(page);
  await page.goto(`/listen/${team.projectId}?book=JON&chapter=1`);
  await press(page, 'Share Jonah 1');
  await expect(button(page, 'Share the audio')).toBeDisabled();
  await press(page, 'Add drafts', 'switch');
  await expect(shown(page, 'No take is kept: Jonah 1:4-6')).toBeVisible();
  await snap(page, 'share');
  const shared = await downloaded(page, 'Share the audio');
  expect(shared.name).toBe('Jonah 1 DRAFT.m4a');
  expect(compare(shared.bytes, DRAFT).likeness).toBeGreaterThan(0.95);

  await team.advance('done');
  const coordinator = await openDevice({ as: team.coordinator });
  await coordinator.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await snap(coordinator, 'home');
  await press(coordinator, 'Export');
  await snap(coordinator, 'export');
  await press(coordinator, /^Scripture App Builder/);
  await expect(shown(coordinator, '3 passages are missing')).toBeVisible();
  await snap(coordinator, 'export-ready');
  const files = unzipSync((await downloaded(coordinator, /^Download/)).bytes);
  const cues = Buffer.from(files['timings/32-JON-01-timing.txt']).toString().trim().split('\n').slice(3);
  expect(cues).toHaveLength(3);
  for (const [index, cue] of cues.entries()) {
    const [from, to] = cue.split('\t').map((seconds) => 1000 * Number(seconds));
    const { startMs, durationMs } = compare(speak(THREE_SENTENCES[index]), files['audio/32-JON-01.mp3']);
    expect([from < startMs + 50, startMs + durationMs < to]).toEqual([true, true]);
  }

  await press(coordinator, 'Close');
  await press(coordinator, /^Checking record, /);
  await coordinator.setContent(
    (await downloaded(coordinator, /^Download/)).bytes.toString().replace(/<style>[^]*<\/style>/, ''),
  );
  await expect(coordinator.getByRole('article')).toHaveText([
    /Peer review/,
    /Back translation check/,
    /Community check/,
    /Final approval/,
  ]);
});
