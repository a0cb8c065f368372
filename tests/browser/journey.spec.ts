import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createFirstStartLink } from '@obt/server';
import { speak } from '../../demo/speech';
import { compare } from '../listening';
import { CSV } from '../sample';
import {
  answerQuestions,
  badge,
  button,
  choose,
  expect,
  field,
  goOffline,
  goOnline,
  group,
  importCsv,
  lastPlayed,
  press,
  record,
  shown,
  SPEECH,
  status,
  syncNow,
  test,
} from './harness';

test('a team takes a passage from an empty server to approval, partly offline', async ({ server, openDevice }) => {
  test.slow();
  const admin = await openDevice();
  await admin.goto(`/join/${await createFirstStartLink(server.db)}`);
  await field(admin, 'Organization name').fill('Test Organization');
  await field(admin, 'Your name').fill('Test Admin');
  await press(admin, 'Create organization');
  await expect(shown(admin, 'No projects yet, create one')).toBeVisible();

  async function invite(role, name) {
    await admin.goto('/');
    await press(admin, 'Members');
    await press(admin, 'Invite someone');
    await choose(admin, role);
    await press(admin, 'Create invite');
    await expect(shown(admin, 'Ready')).toBeVisible();
    const page = await openDevice();
    await page.goto(await admin.getByText(/\/join\//).innerText());
    await expect(shown(page, role)).toBeVisible();
    await field(page, 'Your name').fill(name);
    await press(page, 'Join');
    await expect(badge(page)).toHaveText('synced');
    return page;
  }

  const translator = await invite('Translator', 'Test Translator');
  await expect(shown(translator, 'Waiting for your admin')).toBeVisible();

  await admin.goto('/');
  await press(admin, 'New project');
  await field(admin, 'Project name').fill('Jonah');
  await field(admin, 'Language name').fill('Test language');
  await press(admin, 'Create project');
  await importCsv(admin, CSV);
  await press(admin, 'Import 3 passages');
  await expect(button(admin, /^Jonah 1:1-3/)).toBeVisible();
  const reviewer = await invite('Reviewer', 'Test Reviewer');
  const coordinator = await invite('Coordinator', 'Test Coordinator');

  await test.step('the translator records and submits offline, across a reload', async () => {
    await syncNow(translator);
    await goOffline(translator);
    await translator.reload();
    await press(translator, 'Record: Jonah 1:1-3');
    await press(translator, 'Record');
    await expect(shown(translator, 'Record your first take')).toBeVisible();
    await record(translator, 5);
    await translator.reload();
    await press(group(translator, 'Take 1'), 'Keep');
    await expect(button(translator, 'Kept')).toBeVisible();
    await press(translator, 'Submit for review');
    await expect(badge(translator)).toHaveText('pending 3');
    await goOnline(translator);
    await expect(badge(translator)).toHaveText('synced');
  });

  async function review(step, hears) {
    await reviewer.goto('/');
    await syncNow(reviewer);
    await press(reviewer, `${step}: Jonah 1:1-3`);
    const heard = await lastPlayed(reviewer, () => press(reviewer, `Play ${hears}`));
    await goOffline(reviewer);
    await answerQuestions(reviewer);
    await press(reviewer, 'Approve');
    await expect(badge(reviewer)).toHaveText(/pending/);
    await goOnline(reviewer);
    await expect(badge(reviewer)).toHaveText('synced');
    return heard;
  }

  await test.step('the reviewer hears what was spoken', async () => {
    const heard = await review('Peer review', 'Translation');
    const match = compare(heard, SPEECH);
    expect(match.durationMs).toBeGreaterThan(4_400);
    expect(match.likeness).toBeGreaterThan(0.9);
    expect(
      compare(heard, speak('Quite other words, about a farmer who went out one day to sow his seed in a stony field.'))
        .likeness,
    ).toBeLessThan(0.7);
  });

  await test.step('back translation and its check', async () => {
    await translator.goto('/');
    await syncNow(translator);
    await press(translator, 'Record back translation: Jonah 1:1-3');
    await expect(translator.getByText(/not independent/)).toBeVisible();
    await expect(translator.getByText(/Nineveh/)).toHaveCount(0);
    await record(translator);
    await press(translator, 'Keep');
    await expect(button(translator, 'Kept')).toBeVisible();
    await press(translator, 'Submit for review');
    await expect(button(translator, 'Withdraw')).toBeVisible();
    await expect(badge(translator)).toHaveText('synced');
    await review('Check back translation', 'Back translation');
    await review('Community check', 'Translation');
  });

  await test.step('final approval moves the progress bar', async () => {
    await syncNow(coordinator);
    await press(coordinator, 'Final approval: Jonah 1:1-3');
    await press(coordinator, 'Approve');
    await expect(status(coordinator)).toContainText('Approved');
    await press(coordinator, 'Back');
    await press(coordinator, 'Progress');
    await expect(coordinator.getByRole('progressbar', { name: 'Test language' })).toHaveAttribute(
      'aria-valuenow',
      '33',
    );
  });

  const media = join(server.dataDir, 'media');
  const takes = readdirSync(media, { recursive: true }).filter((path) => /^org.\w+.passage.\w+.\w+\.m4a$/.test(path));
  expect(takes).toHaveLength(2);
  for (const take of takes) {
    const probe = [
      '-v',
      'warning',
      '-show_entries',
      'stream=codec_name,profile,sample_rate,channels',
      '-of',
      'csv=p=0',
    ];
    expect(execFileSync('ffprobe', [...probe, join(media, take)], { encoding: 'utf8' }).trim()).toBe('aac,LC,48000,1');
  }
});
