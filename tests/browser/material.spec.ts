import { strToU8, zipSync } from 'fflate';
import { convert, speak } from '../../demo/speech';
import { BAPTIZE, MARK } from '../material';
import {
  button,
  chooseFiles,
  downloaded,
  expect,
  field,
  goOffline,
  lastPlayed,
  press,
  record,
  shown,
  snap,
  syncNow,
  test,
} from './harness';

const CHAPTER = convert(speak('Mark, chapter one.'), '-f', 'mp3');

test('Mark comes in from USFM with notes, questions, terms and audio, and is studied offline on another device', async ({
  openDevice,
  team,
}) => {
  await team.admin.run('editProject', { projectId: team.projectId, archived: true });
  await team.admin.sync();
  const admin = await openDevice({ as: team.admin });
  await press(admin, 'New project');
  await field(admin, 'Project name').fill('Mark');
  await press(admin, 'Create project');
  await expect(button(admin, 'Choose files')).toBeVisible();
  await snap(admin, 'setup');
  await chooseFiles(admin, MARK);
  await expect(shown(admin, ['title', 'text', 'guide', 'terms (3)', 'questions (2)'].join(''))).toBeVisible();
  await snap(admin, 'preview');
  await press(admin, 'Import 3 passages');
  await press(admin, /^Mark 1:1-4/);
  await record(admin, 1, 'Record: The guide aloud');
  await expect(button(admin, 'Play The guide aloud')).toBeVisible();
  await admin.goto('/setup');
  await press(admin, 'Mark');
  await press(admin, 'Source audio by chapter');
  await chooseFiles(
    admin,
    { '41-MRK-001.mp3': CHAPTER, 'Mark 2.mp3': 'not audio', 'Track 9.mp3': CHAPTER },
    'Choose audio files',
  );
  await press(admin, /^Attach 2 recordings/);
  for (const text of ['Attached', 'Its name gives no book and chapter.'])
    await expect(shown(admin, text)).toBeVisible();
  await expect(admin.getByText(/^This is not an MP3/)).toBeVisible();
  await snap(admin, 'chapter-audio');
  await admin.goto('/');
  await syncNow(admin);

  const page = await openDevice({ as: team.translator });
  await press(page, 'Record: Mark 1:1-4');
  await syncNow(page);
  await goOffline(page);
  await expect(shown(page, 'John prepares the way')).toBeVisible();
  await snap(page, 'study');
  expect(await lastPlayed(page, () => press(page, 'Play Chapter 1 aloud'))).toEqual(CHAPTER);
  await expect(shown(page, 'Son of God is a title.')).toBeVisible();
  await expect(page.getByText(/<img src=x onerror=alert\(1\)>/)).toBeVisible();
  await press(page, 'Questions (2)');
  await expect(shown(page, 'Who would be sent?')).toBeVisible();
  await press(page, 'Sources and licences');
  await expect(page.getByText(/World English Bible, public domain/)).toBeVisible();
  await snap(page, 'study-guide');

  await page.getByRole('link', { name: 'baptizing' }).click();
  await expect(shown(page, BAPTIZE)).toBeVisible();
  await record(page, 1, 'Say it in our language');
  const said = await lastPlayed(page, () => press(page, 'Play How we say it'));
  await snap(page, 'gloss');
  await page.goto('/');
  await press(page, /^Mark 1:9-2:1/);
  await page.getByRole('link', { name: 'baptized' }).click();
  expect(await lastPlayed(page, () => press(page, 'Play How we say it'))).toEqual(said);
});

test('passages are split and merged, exported, and copied to another language', async ({ openDevice, team }) => {
  await team.admin.importFiles(team.projectId, MARK);
  await team.admin.sync();
  const page = await openDevice({ as: team.admin });
  // The list reuses its rows, so their order in the page is not the order on the screen.
  const references = async () =>
    (
      await button(page, /^Mark .*Next: /).evaluateAll((rows) =>
        rows.map((row) => /^Mark (\S+),/.exec(row.ariaLabel)[1]),
      )
    ).sort();
  async function edit(reference, ...presses) {
    await page.goto(`/project/${team.projectId}`);
    for (const name of [reference, 'Edit passage', ...presses]) await press(page, name);
  }
  await edit(/^Mark 1:1-4/, 'Split passage', /^Split before 1:4/);
  await expect.poll(references).toEqual(['1:1-3', '1:4', '1:9-2:1', '2:2']);
  await edit(/^Mark 2:2/, 'Merge with a neighbour', /^Mark 1:9-2:1/);
  await expect.poll(references).toEqual(['1:1-3', '1:4', '1:9-2:2']);

  await page.goto(`/setup/${team.projectId}`);
  const exported = await downloaded(page, 'Export as CSV');
  expect(exported.name).toBe('Jonah.csv');
  await chooseFiles(page, { [exported.name]: exported.bytes });
  await expect(shown(page, '7 unchanged')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  await press(page, 'Back');

  await press(page, 'Copy to another language');
  await field(page, 'Language name').fill('Second language');
  await press(page, 'Create project');
  await expect(shown(page, 'Second language')).toBeVisible();
  await press(page, /^Mark 1:4/);
  await page.getByRole('link', { name: 'baptizing' }).click();
  await expect(shown(page, BAPTIZE)).toBeVisible();
});

test('an Excel workbook is read in the browser', async ({ openDevice, team }) => {
  const row = (cells, index) =>
    `<row r="${index + 1}">${cells.map((cell, at) => `<c r="${'AB'[at]}${index + 1}" t="inlineStr"><is><t>${cell}</t></is></c>`).join('')}</row>`;
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    '[Content_Types].xml': '<Types/>',
    'xl/workbook.xml': `<workbook xmlns:r="${relation}"><sheets><sheet name="Plan" sheetId="1" r:id="r1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="r1" Type="${relation}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    // Padded, since a large sheet is unpacked in a worker, which the content security policy must allow.
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${[
      ['Book', 'Breaks'],
      ['Luk', '4:1-13'],
    ]
      .map(row)
      .join('')}${' '.repeat(900_000)}</sheetData></worksheet>`,
  };
  const page = await openDevice({ as: team.admin });
  await page.goto(`/setup/${team.projectId}`);
  await chooseFiles(page, {
    'plan.xlsx': zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  });
  await expect(shown(page, 'Luk 4:1-13')).toBeVisible();
});
