import { VOICE } from '../sample';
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
  lastPlayed,
  openTab,
  press,
  record,
  shown,
  speakFor,
  SPEECH,
  status,
  syncNow,
  test,
} from './harness';
import { compare } from '../listening';

async function recordOffline(openDevice, team) {
  const page = await openDevice({ as: team.translator });
  await goOffline(page);
  await press(page, 'Record: Jonah 1:1-3');
  await expect(status(page)).toContainText('Not started');
  await openTab(page, 'Record');
  await record(page);
  return page;
}

test('acceptance 2: a take recorded in airplane mode is saved, and the badge says pending', async ({
  openDevice,
  team,
}) => {
  const page = await recordOffline(openDevice, team);
  await page.reload();
  await expect(group(page, 'Take 1')).toContainText('Safe on this phone');
  await expect(status(page)).toContainText('Recording');
  await expect(badge(page)).toHaveText('pending 1');
});

test('acceptance 3: on reconnecting, the badge says synced and another device has the take', async ({
  openDevice,
  team,
}) => {
  const other = await openDevice({ as: team.backTranslator });
  await other.goto(`/passage/${team.passageId}?tab=record`);
  const page = await recordOffline(openDevice, team);
  await expect(badge(page)).toHaveText('pending 1');
  await goOnline(page);
  await Promise.all([
    expect(badge(page)).toHaveText('synced', { timeout: 60_000 }),
    expect(group(other, 'Take 1')).toContainText('Test Translator', { timeout: 60_000 }),
  ]);
  expect(compare(await lastPlayed(other, () => press(other, 'Play Take 1')), SPEECH).likeness).toBeGreaterThan(0.9);
});

test('acceptance 5: keeping the second of three takes and submitting leads to peer review', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ as: team.translator });
  await page.goto(`/passage/${team.passageId}?tab=record`);
  for (let take = 0; take < 3; take++) await record(page);
  await press(group(page, 'Take 2'), 'Keep');
  await expect(button(group(page, 'Take 2'), 'Kept')).toBeVisible();
  await press(page, 'Submit for review');
  await expect(status(page)).toContainText('Submitted');
  await expect(status(page)).toContainText('Next: Peer review');

  await expect(badge(page)).toHaveText('synced');
  await team.syncAll();
  const { takes, standing } = await team.coordinator.view(team.passageId);
  expect(takes.map(({ id }) => id === standing.draft.takeId)).toEqual([false, true, false]);
});

test('acceptance 6: a reviewer who also recorded the passage has no review action', async ({ openDevice, team }) => {
  const [own, another] = team.passageIds;
  await team.admin.run('setRoles', { memberId: team.reviewer.seat.memberId, roles: ['translator', 'reviewer'] });
  await team.syncAll();
  await team.reviewer.submit(own, VOICE);
  await team.advance('peerReview', another);
  const page = await openDevice({ as: team.reviewer });
  await expect(button(page, 'Jonah 1:4-6, Peer review')).toBeVisible();
  await expect(button(page, 'Jonah 1:1-3, Peer review')).toBeHidden();

  await page.goto(`/passage/${another}?tab=checks`);
  await expect(button(page, 'Peer review')).toBeVisible();
  await page.goto(`/passage/${own}?tab=checks`);
  await expect(shown(page, 'You recorded this, so someone else must check it.')).toBeVisible();
  await expect(button(page, 'Peer review')).toBeHidden();
  await page.goto(`/passage/${own}/review`);
  await expect(shown(page, 'There is nothing for you to decide here')).toBeVisible();
});

test('acceptance 7: a return with a voice response shows in the timeline', async ({ openDevice, team }) => {
  await team.advance('peerReview');
  const reviewer = await openDevice({ as: team.reviewer });
  await press(reviewer, 'Peer review: Jonah 1:1-3');
  await answerQuestions(reviewer);
  await press(reviewer, 'Return with notes');
  await expect(reviewer.getByRole('alert')).toHaveText('Say or type what should change.');

  await button(reviewer, 'Record a voice note').hover();
  await reviewer.mouse.down();
  await speakFor(reviewer, 2);
  await reviewer.mouse.up();
  await expect(button(reviewer, 'Play voice note')).toBeVisible();
  await reviewer.reload();
  await press(reviewer, 'Return with notes');
  await expect(status(reviewer)).toContainText('Recording');
  await expect(group(reviewer, 'Peer review')).toContainText('Returned');
  await expect(group(reviewer, 'Peer review')).toContainText('Does it sound the way people really speak?Yes');
  await expect(badge(reviewer)).toHaveText('synced');

  const translator = await openDevice({ as: team.translator });
  await press(translator, 'Record: Jonah 1:1-3');
  await expect(shown(translator, 'Returned by Test Reviewer')).toBeVisible();
  await openTab(translator, 'Checks');
  const heard = await lastPlayed(translator, () =>
    press(group(translator, 'Peer review'), 'Play voice note by Test Reviewer'),
  );
  // The fake microphone is already in mid-word when recording starts.
  expect(compare(heard, SPEECH, { fromMs: 200 }).likeness).toBeGreaterThan(0.9);
  await press(translator, 'Reply');
  await field(translator, 'Or type it').fill('<b>Thank you</b> {{count}}');
  await press(translator, 'Send');
  await expect(button(translator, 'Reply')).toBeVisible();
  await expect(shown(translator, '<b>Thank you</b> {{count}}')).toBeVisible();
});

test('acceptance 8: an approved in-person community check makes the passage ready for approval', async ({
  openDevice,
  team,
}) => {
  await team.advance('communityCheck');
  const page = await openDevice({ as: team.coordinator });
  await press(page, 'Community check: Jonah 1:1-3');
  await field(page, 'Place').fill('Test village');
  await press(page, 'Save check');
  await expect(shown(page, 'Type a number from 1 to 10,000.')).toBeVisible();
  await field(page, 'Date').fill('2026-03-25');
  await field(page, 'Number of participants').fill('12');
  await openTab(page, 'Question 2');
  await choose(page.getByRole('radiogroup', { name: 'Did they understand it easily?' }), 'Yes');
  await record(page, 1, 'Record a voice note');
  await choose(page, 'Approved');
  await press(page, 'Save check');
  await expect(status(page)).toContainText('Ready for approval');
  const check = group(page, 'Community check');
  await expect(check).toContainText('25 Mar 2026 at Test village, led by Test Coordinator, with 12 people');
  await expect(button(check, 'Play voice note by Test Coordinator')).toBeVisible();
});

test('acceptance 9: approving a second of four passages shows 50%', async ({ openDevice, team }) => {
  await team.advance('done', team.passageIds[0]);
  await team.advance('finalApproval', team.passageIds[1]);
  const page = await openDevice({ as: team.coordinator });
  await press(page, 'Progress');
  await expect(shown(page, '25%')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Final approval: Jonah 1:4-6');
  await press(page, 'Approve');
  await expect(status(page)).toContainText('Approved');
  await press(page, 'Back');
  await press(page, 'Progress');
  await expect(shown(page, '50%')).toBeVisible();
  await expect(group(page, 'Approved: 2')).toBeVisible();
  await expect(group(page, 'Not started: 2')).toBeVisible();
});

test('a return that arrives late gives a notice, and a coordinator can make it count', async ({ openDevice, team }) => {
  await team.advance('peerReview');
  const reviewer = await openDevice({ as: team.reviewer });
  await press(reviewer, 'Peer review: Jonah 1:1-3');
  await answerQuestions(reviewer);
  await expect(button(reviewer, 'Approve')).toBeEnabled();
  await goOffline(reviewer);
  await field(reviewer, 'Or type it').fill('Verse 3 is missing');
  await press(reviewer, 'Return with notes');
  await expect(status(reviewer)).toContainText('Recording');
  await team.advance('recordBackTranslation');
  await goOnline(reviewer);
  await expect(status(reviewer)).toContainText('Back translation');
  await press(reviewer, 'See why');
  await expect(shown(reviewer, 'Verse 3 is missing')).toBeVisible();
  await press(reviewer, 'Understood');

  const coordinator = await openDevice({ as: team.coordinator });
  await press(coordinator, 'Jonah 1:1-3, A late check returned this passage');
  await press(coordinator, 'Make this the one that counts');
  await expect(status(coordinator)).toContainText('Recording');
});

test('an assigned passage comes first, and the filters find it', async ({ openDevice, team }) => {
  await team.advance('peerReview');
  const translator = await openDevice({ as: team.translator });
  const coordinator = await openDevice({ as: team.coordinator });
  await coordinator.goto(`/passage/${team.passageIds[2]}?tab=checks`);
  await press(coordinator, 'Translator, Anyone');
  await press(coordinator, 'Test Translator');
  await expect(button(coordinator, 'Translator, Test Translator')).toBeVisible();
  await expect(badge(coordinator)).toHaveText('synced');

  await syncNow(translator);
  await expect(button(translator, 'Record: Jonah 2:1-2')).toBeVisible();
  await press(translator, /^Jonah, Test language/);
  const rows = button(translator, /^Jonah \d.*Next/);
  await expect(rows).toHaveCount(4);
  await expect(translator.getByRole('heading', { name: /^Jonah \d$/ })).toHaveText(['Jonah 1', 'Jonah 2', 'Jonah 3']);
  await translator.getByRole('checkbox', { name: 'Assigned to me' }).click();
  await expect(rows).toHaveText([/Jonah 2:1-2/]);
  await translator.getByRole('checkbox', { name: 'Status' }).click();
  await choose(translator, 'Submitted');
  await expect(shown(translator, 'No passage matches')).toBeVisible();
  await translator.getByRole('checkbox', { name: 'Assigned to me' }).click();
  await expect(rows).toHaveText([/Jonah 1:1-3/]);
});

test('a double tap on the last Next does not approve', async ({ openDevice, team }) => {
  await team.advance('peerReview');
  const page = await openDevice({ as: team.reviewer });
  await press(page, 'Peer review: Jonah 1:1-3');
  await answerQuestions(page);
  await press(page, 'Back');
  await expect(button(page, 'Next')).toBeVisible();
  // Both taps come from within the page, so that a slow machine can't draw them apart.
  await button(page, 'Next').evaluate(async (next) => {
    const { x, y, width, height } = next.getBoundingClientRect();
    const at = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true };
    const now = performance.now();
    performance.now = () => now;
    next.dispatchEvent(new MouseEvent('click', at));
    const approve = () => document.querySelector('[aria-label=Approve]:not([aria-disabled=true])');
    while (!approve()) await new Promise(requestAnimationFrame);
    approve().dispatchEvent(new MouseEvent('click', at));
    delete performance.now;
  });
  await field(page, 'Or type it').fill('Not yet');
  await press(page, 'Return with notes');
  await expect(status(page)).toContainText('Recording');
});
