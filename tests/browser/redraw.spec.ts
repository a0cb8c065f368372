import { VOICE } from '../sample';
import { button, expect, group, openTab, press, record, speakFor, test } from './harness';

/** Runs in the page. React tells its developer tools of each commit, and this notes the elements that it drew again. */
function watchRedraws() {
  window.redrawn = new Set();
  function visit(fiber) {
    const { alternate: before, stateNode, memoizedProps, child } = fiber;
    if (stateNode instanceof Element && before?.memoizedProps !== memoizedProps) window.redrawn.add(stateNode);
    if (before?.child !== child) for (let next = child; next; next = next.sibling) visit(next);
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
}

/** The name, or else the role, of each control in which something was drawn. */
async function redrawnBy(page, act) {
  await page.evaluate(() => window.redrawn.clear());
  await act();
  const names = await page.evaluate(() =>
    [...window.redrawn]
      .flatMap((element) => element.closest('[role]') ?? [])
      .map(({ ariaLabel, role }) => ariaLabel ?? role),
  );
  return [...new Set(names)].sort();
}

test('keeping a take redraws no player, tab or older take, nor Home, and the meter redraws only itself', async ({
  team,
  openDevice,
}) => {
  for (let count = 0; count < 3; count++) await team.translator.record(team.passageId, VOICE);
  await team.translator.sync();
  const page = await openDevice({ as: team.translator });
  await page.addInitScript(watchRedraws);
  await page.reload();
  await press(page, 'Record: Jonah 1:1-3');
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(3);

  await press(page, 'Record');
  await speakFor(page, 1);
  expect(await redrawnBy(page, () => speakFor(page, 3))).toEqual(['Sound level', 'timer']);
  await press(page, 'Stop');
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(4);

  const names = await redrawnBy(page, async () => {
    await press(group(page, 'Take 3'), 'Keep');
    await expect(button(page, 'Kept')).toBeVisible();
  });
  expect(names).toContain('Kept');
  expect(names.filter((name) => /Jonah|Study|Take [12]|(Play|Move within) Take 3/.test(name))).toEqual([]);
});

test('a long list stays short and keeps its place under a passage, and then shows what changed', async ({
  team,
  openDevice,
}) => {
  const psalms = Array.from({ length: 150 }, (_, index) => `Psalm ${index + 1}`);
  await team.admin.importFiles(team.projectId, { 'psalms.csv': ['reference', ...psalms].join('\n') });
  await team.admin.sync();
  const page = await openDevice({ as: team.translator });
  await press(page, /^Jonah, /);
  const row = button(page, /^Psalm 50,/);
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(row).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
  await row.click();
  await openTab(page, 'Record');
  await record(page, 1);
  expect(await page.getByLabel(/^Psalm \d+,/).count()).toBeLessThan(40);
  await press(page, 'Back');
  await expect(row).toBeInViewport();
  await expect(row).toContainText('Recording');
});
