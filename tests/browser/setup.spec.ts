import { CSV } from '../sample';
import { button, expect, field, importCsv, press, shown, status, test } from './harness';

test('acceptance 12: a 3-row CSV gives three passages with their terms and guides', async ({ openDevice, team }) => {
  const page = await openDevice({ as: team.admin });
  await press(page, 'Project setup');
  await press(page, 'New project');
  await field(page, 'Project name').fill('Second project');
  await press(page, 'Create project');
  await importCsv(page, CSV);
  await press(page, 'Import 3 passages');
  await expect(button(page, /^Jonah \d.*Next: Record/)).toHaveText([
    /Jonah 1:1-3.*Not started/,
    /Jonah 1:4-6.*Not started/,
    /Jonah 2:1-2.*Not started/,
  ]);

  for (const [reference, term, gloss, guide] of [
    ['Jonah 1:1-3', 'Nineveh', 'A large city of Assyria', 'Who speaks? Where does Jonah go?'],
    ['Jonah 1:4-6', 'storm', 'Strong wind and rain', 'Why are the sailors afraid?'],
    ['Jonah 2:1-2', 'prayed', 'Spoke to God', 'This is a poem.'],
  ]) {
    await press(page, `${reference}, Next: Record`);
    await expect(shown(page, guide)).toBeVisible();
    await page.getByRole('link', { name: term }).click();
    await expect(shown(page, gloss)).toBeVisible();
    await press(page, 'Close');
    await press(page, 'Back');
  }
});

test('a bad file is explained, and importing again changes only what differs', async ({ openDevice, team }) => {
  await team.advance('peerReview');
  const page = await openDevice({ as: team.admin });
  await page.goto(`/setup/${team.projectId}`);
  await importCsv(page, Buffer.from('reference,guide\nJonas 1,Fuite à Tarsis\n', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('not UTF-8');

  await importCsv(
    page,
    'Reference;Guide\r\nJON 1:1–3;A new guide\r\nJonah 1:4-6;Why are the sailors afraid?\r\n01:10:00;x\r\n',
  );
  for (const text of ['1 changed', '1 unchanged', '1 skipped', 'passages.csv · Row 4'])
    await expect(shown(page, text)).toBeVisible();
  await press(page, 'Import 1 passage');
  await expect(button(page, /Next: /)).toHaveCount(4);
  await press(page, /^JON 1:1–3/);
  await expect(shown(page, 'A new guide')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Nineveh' })).toBeVisible();
  await expect(status(page)).toContainText('Submitted');
});

test('a passage is added, edited and archived one at a time', async ({ openDevice, team }) => {
  const page = await openDevice({ as: team.admin });
  await page.goto(`/setup/${team.projectId}`);
  await press(page, 'Add one passage');
  await field(page, 'Reference').fill('JON 3:1');
  await field(page, 'Source text').fill('Typed before going back');
  await press(page, 'Save');
  await expect(shown(page, 'This project already has that passage.')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Add one passage');
  await expect(field(page, 'Source text')).toHaveValue('Typed before going back');
  await field(page, 'Reference').fill('Story 3');
  await press(page, 'Save');

  await press(page, /^See the passages/);
  await expect(page.getByRole('heading', { name: 'Other' })).toBeVisible();
  await press(page, /^Story 3/);
  await press(page, 'Edit passage');
  await field(page, 'Key terms').fill('going back=Returning');
  await press(page, 'Save');
  await expect(page.getByRole('link', { name: 'going back' })).toBeVisible();
  await press(page, 'Edit passage');
  await press(page, 'Archive passage');
  await expect(shown(page, 'This passage is archived.')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /Next: /)).toHaveCount(4);
});
