import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import {
  badge,
  button,
  choose,
  downloaded,
  expect,
  field,
  group,
  importCsv,
  press,
  record,
  shown,
  syncNow,
} from '../browser/harness';
import { compare } from '../listening';
import { CSV } from '../sample';
import { test } from './installed';

test('the installed server takes a new organization from its first link to an MP3 file', async ({
  obt,
  server,
  openDevice,
}) => {
  const admin = await openDevice();
  await admin.goto(await server.printed(/(http\S+\/join\/\w+)\n/));
  await field(admin, 'Organization name').fill('Test Organization');
  await field(admin, 'Your name').fill('Test Admin');
  await press(admin, 'Create organization');

  await press(admin, 'New project');
  await field(admin, 'Project name').fill('Jonah');
  await field(admin, 'Language name').fill('Test language');
  await press(admin, 'Create project');
  await importCsv(admin, CSV);
  await press(admin, 'Import 3 passages');
  await expect(button(admin, /^Jonah 1:1-3/)).toBeVisible();

  await admin.goto('/');
  await press(admin, 'Members');
  await press(admin, 'Invite someone');
  await choose(admin, 'Translator');
  await press(admin, 'Create invite');
  await expect(shown(admin, 'Ready')).toBeVisible();
  const translator = await openDevice();
  await translator.goto(await admin.getByText(/\/join\//).innerText());
  await field(translator, 'Your name').fill('Test Translator');
  await press(translator, 'Join');
  await press(translator, 'Record: Jonah 1:1-3');
  await press(translator, 'Record');
  await expect(shown(translator, 'Record your first take')).toBeVisible();
  await record(translator, 4);
  await press(group(translator, 'Take 1'), 'Keep');
  await expect(button(translator, 'Kept')).toBeVisible();
  await press(translator, 'Submit for review');
  await expect(button(translator, 'Withdraw')).toBeVisible();
  await expect(badge(translator)).toHaveText('synced');

  await admin.goto('/');
  await syncNow(admin);
  await press(admin, 'Export');
  await press(admin, 'Add drafts', 'switch');
  await press(admin, /^Memory cards, by passage/);
  const files = Object.entries(unzipSync((await downloaded(admin, /^Download/)).bytes));
  const tracks = files.filter(([name]) => name.endsWith('.mp3'));
  expect(tracks).toHaveLength(1);
  const take = readdirSync(obt.cwd, { recursive: true }).find((path) => path.endsWith('.m4a'));
  const match = compare(readFileSync(join(obt.cwd, take)), tracks[0][1]);
  expect(match.durationMs).toBeGreaterThan(3_000);
  expect(match.likeness).toBeGreaterThan(0.9);

  expect((await obt.run(['backup', 'copy'])).stdout).toContain('the database and 1 takes');
  expect((await obt.run(['restore', 'copy', '--data-dir', 'again'])).stdout).toContain('Takes: 1 sound');
});
