import { speak, toTake } from '../../demo/speech';
import { compare } from '../listening';
import { THREE_SENTENCES, VOICE, withPauses } from '../sample';
import {
  badge,
  button,
  choose,
  downloaded,
  expect,
  field,
  group,
  lastPlayed,
  openTab,
  press,
  record,
  shown,
  snap,
  status,
  syncNow,
  test,
} from './harness';

const PASSAGE = 'Jonah 1:1-3';
const DRAFT = withPauses(THREE_SENTENCES);
const MEND = speak('Then Jonah ran off, far away, towards the sea.');

async function open(page, step) {
  await page.goto('/');
  await syncNow(page);
  await press(page, `${step}: ${PASSAGE}`);
}

/** Taps the waveform at a share of its length, and speaks a note there. */
async function pin(page, label, share) {
  await expect(button(page, `Play ${label}`)).toBeVisible();
  const waveform = button(page, `Move within ${label}`);
  await waveform.click({ position: { x: share * (await waveform.boundingBox()).width, y: 20 } });
  await expect(button(page, `Pause ${label}`)).toBeVisible();
  await record(page, 1, `Say a note here: ${label}`);
  await expect(page.getByText(/^Note at/)).toBeVisible();
}

async function answerAloud(page) {
  const place = page.getByRole('progressbar', { name: /^(Question|Your response)/ });
  for (let name; (name = await place.getAttribute('aria-label')) !== 'Your response';) {
    if (await page.getByRole('radio', { name: 'Yes' }).isVisible()) await choose(page, 'Yes');
    else await record(page, 1, 'Say the answer');
    await press(page, 'Next');
    await expect(place).not.toHaveAttribute('aria-label', name);
  }
}

async function finish(page, ...presses) {
  for (const name of presses) await press(page, name);
  await expect(status(page)).toBeVisible();
  await expect(badge(page)).toHaveText('synced');
}

test('a passage is returned at each step with a pinned voice note, mended in one part and approved, with no typing', async ({
  team,
  openDevice,
}) => {
  test.setTimeout(600_000);
  const { passageId } = team;
  await team.translator.submit(passageId, toTake(DRAFT));
  await team.translator.sync();
  const translator = await openDevice({ as: team.translator, speech: MEND });
  const backTranslator = await openDevice({ as: team.backTranslator });
  const reviewer = await openDevice({ as: team.reviewer });
  const coordinator = await openDevice({ as: team.coordinator });

  async function mend() {
    await open(translator, 'Record');
    await expect(shown(translator, '0 of 1 done')).toBeVisible();
    await snap(translator, 'returned');
    await record(translator, 3, 'Say this part again');
    await expect(shown(translator, '1 of 1 done')).toBeVisible();
    await press(translator, 'Submit for review');
    await expect(button(translator, 'Withdraw')).toBeVisible();
    await expect(badge(translator)).toHaveText('synced');
  }

  async function sayBack(openParts) {
    await open(backTranslator, 'Record back translation');
    await expect(backTranslator.getByRole('tab', { name: /^Part \d/ })).toHaveCount(3);
    await expect(backTranslator.getByRole('tab', { name: /^Part \d$/ })).toHaveText(openParts);
    for (const part of openParts) {
      if (part !== openParts[0]) await press(backTranslator, 'Next');
      await record(backTranslator, 1);
      await expect(backTranslator.getByRole('tab', { name: `Part ${part}, done` })).toBeVisible();
    }
    await snap(backTranslator, 'part-by-part');
    await press(backTranslator, 'Submit for review');
    await expect(button(backTranslator, 'Withdraw')).toBeVisible();
    await expect(badge(backTranslator)).toHaveText('synced');
  }

  /** The steps that the journey has already shown on the screens are passed without them. */
  async function passQuickly() {
    await team.reviewer.sync();
    await team.reviewer.decide(passageId, 'approved');
    await team.reviewer.sync();
  }

  await test.step('peer review', async () => {
    await open(reviewer, 'Peer review');
    await pin(reviewer, 'Translation', 0.5);
    await snap(reviewer, 'pinned');
    await reviewer.reload();
    await answerAloud(reviewer);
    await finish(reviewer, 'Return with notes');

    await open(translator, 'Record');
    await press(translator, 'Reply');
    await record(translator, 1, 'Record a voice note');
    await press(translator, 'Send');
    await expect(button(translator, 'Play voice note by Test Translator')).toBeVisible();
    await mend();

    await open(reviewer, 'Peer review');
    await expect(button(reviewer, 'One part changed')).toBeVisible();
    await snap(reviewer, 'changed');
    const mended = await lastPlayed(reviewer, () => press(reviewer, 'Play After'));
    expect(compare(mended, DRAFT, { toMs: 2_000 }).likeness).toBeGreaterThan(0.95);
    expect(compare(mended, MEND, { fromMs: 3_300, toMs: 5_300 }).likeness).toBeGreaterThan(0.9);
    expect(compare(await lastPlayed(reviewer, () => press(reviewer, 'Play Before')), DRAFT).likeness).toBeGreaterThan(
      0.95,
    );
    await answerAloud(reviewer);
    await finish(reviewer, 'Approve');
  });

  await test.step('back translation', async () => {
    await sayBack(['1', '2', '3']);
    await open(reviewer, 'Check back translation');
    await press(reviewer, 'Part 3', 'tab');
    await pin(reviewer, 'Back translation', 0.5);
    await snap(reviewer, 'side-by-side');
    await answerAloud(reviewer);
    await finish(reviewer, 'Return with notes', 'The back translation');
    await sayBack(['3']);
    await passQuickly();
  });

  await test.step('community check, handing the phone around', async () => {
    await open(reviewer, 'Community check');
    await pin(reviewer, 'Translation', 0.1);
    await snap(reviewer, 'community');
    await answerAloud(reviewer);
    await press(reviewer, 'Hand the phone to the next listener');
    await expect(reviewer.getByText(/^Listener 2/)).toBeVisible();
    await answerAloud(reviewer);
    await finish(reviewer, 'Return with notes');
    await mend();
    await passQuickly();
    await sayBack(['1']);
    await passQuickly();
    await passQuickly();
  });

  await test.step('final approval', async () => {
    await open(coordinator, 'Final approval');
    await pin(coordinator, 'Translation', 0.8);
    await finish(coordinator, 'Return with notes');
    await mend();
    await passQuickly();
    await sayBack(['3']);
    await passQuickly();
    await passQuickly();
    await open(coordinator, 'Final approval');
    await finish(coordinator, 'Approve');
    await expect(status(coordinator)).toContainText('Approved');
    await expect(shown(coordinator, 'Translation submitted')).toHaveCount(4);
    await coordinator.setViewportSize({ width: 390, height: 5_000 });
    await snap(coordinator, 'timeline');
  });

  await team.admin.sync();
  const { responses } = await team.admin.view(passageId);
  expect(responses.filter(({ about }) => about?.pin)).toHaveLength(4);
  expect(responses.filter(({ audioTakeId }) => !audioTakeId)).toEqual([]);
});

test('an admin changes the steps and the questions, and a passage under way follows', async ({ team, openDevice }) => {
  await team.advance('recordBackTranslation');
  const admin = await openDevice({ as: team.admin });
  await admin.goto(`/setup/${team.projectId}`);
  await press(admin, 'Steps and questions');
  await press(admin, 'Drop Back translation check');
  await press(admin, 'Add Consultant check');
  await press(admin, 'Move Consultant check earlier');
  await snap(admin, 'steps');
  await press(group(admin, 'Consultant check'), 'Questions');
  await press(admin, 'Delete Question 1');
  await press(admin, 'Add a question');
  await field(admin, 'Question').fill('Is the name of the city clear?');
  await press(admin, 'Save');
  await press(admin, 'Move Question 2 earlier');
  await expect(group(admin, 'Question 1')).toContainText('Is the name of the city clear?');
  await snap(admin, 'questions');
  await press(admin, 'Back');
  await press(admin, 'Save');
  await expect(button(admin, 'Steps and questions')).toBeVisible();
  await admin.goto('/');
  await syncNow(admin);

  const reviewer = await openDevice({ as: team.reviewer });
  await press(reviewer, `Consultant check: ${PASSAGE}`);
  await expect(shown(reviewer, 'Is the name of the city clear?')).toBeVisible();
  await expect(shown(reviewer, 'Question 1 of 2')).toBeVisible();
});

test('a coordinator assigns a book, sees who is waited on, downloads it and listens through', async ({
  team,
  openDevice,
}) => {
  const { admin, translator, passageIds } = team;
  await admin.run('renameMember', { memberId: team.reviewer.seat.memberId, displayName: '=Test Reviewer' });
  await team.advance('done');
  await translator.submit(passageIds[1], toTake(MEND));
  await team.syncAll();
  const page = await openDevice({ as: team.coordinator });
  await press(page, /^Jonah, /);
  await press(page, 'Assign');
  await choose(page, 'Reviewer');
  await snap(page, 'assign');
  await press(page, '=Test Reviewer');
  await expect(shown(page, '4 passages assigned')).toBeVisible();
  await snap(page, 'project');

  await press(page, 'Listen to Jonah 1');
  expect(await lastPlayed(page, () => press(page, 'Play'))).toEqual(Buffer.from(VOICE.bytes));
  expect(compare(await lastPlayed(page, () => {}), MEND).likeness).toBeGreaterThan(0.95);
  await snap(page, 'listen');

  await page.goto('/progress');
  await expect(page.getByText('Test Translator', { exact: true })).toBeVisible();
  await page.setViewportSize({ width: 390, height: 1_500 });
  await snap(page, 'progress');
  await press(page, 'Map and details');
  await expect(button(page, /^Jonah 1:4-6/)).toContainText('Peer review: =Test Reviewer');
  await snap(page, 'map');
  const rows = (await downloaded(page, 'Download as CSV')).bytes.toString().trim().split('\r\n');
  expect(rows).toHaveLength(5);
  expect(rows[2]).toMatch(/^Jonah,Jonah 1:4-6,Submitted,Peer review,\d{4}-\d\d-\d\d,,,"'=Test Reviewer",0\.0\d,$/);
  await press(page, 'Jonah 2: Not started');
  await expect(button(page, /^Jonah \d:\d/)).toHaveText([/Jonah 2:1-2/]);
});

test("a checker's typed transcript and typed pin reach the timeline", async ({ team, openDevice }) => {
  await team.advance('checkBackTranslation');
  const page = await openDevice({ as: team.reviewer, viewport: { width: 1_100, height: 800 } });
  await press(page, `Check back translation: ${PASSAGE}`);
  await press(page, 'Add a transcript');
  await field(page, 'Transcript').fill('Walk to the big town.');
  await press(page, 'Play Translation');
  await press(page, 'Type a note here: Translation');
  await field(page, 'Your note').fill('A city, not a town');
  await press(page, 'Save');
  await snap(page, 'laptop-check');
  await answerAloud(page);
  await finish(page, 'Return with notes', 'The translation itself');
  await openTab(page, 'Checks');
  await expect(page.getByText('A city, not a town')).toBeVisible();
  await expect(page.getByText(/Walk to the big town/)).toBeVisible();
});
