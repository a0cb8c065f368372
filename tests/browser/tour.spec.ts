import { mkdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, wordsIn } from './harness';
import { teamForTour, tourOf } from './tour';

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  laptop: { width: 1_280, height: 800 },
};

/** `npm test` goes through the first, and `npm run screenshots` through all. Each one's first size is checked with axe. */
const LOOKS = {
  english: { sizes: ['phone', 'small', 'laptop'], language: 'en' },
  arabic: { sizes: ['small', 'phone', 'laptop'], language: 'ar' },
  'dark-200': {
    sizes: ['small', 'phone', 'laptop'],
    language: 'en',
    colorScheme: 'dark',
    args: ['--blink-settings=defaultFontSize=32'],
  },
};
const TOUR_PICTURES = process.env.TOUR_PICTURES;

/** Text and controls that reach past the window's sides, or out of the control that holds them. */
function findClipped() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], [role="button"], [role="radio"], [role="tab"], input')]
    .filter((element) => {
      const box = element.getBoundingClientRect();
      const holder = element.parentElement
        .closest('[role="button"], [role="radio"], [role="tab"]')
        ?.getBoundingClientRect();
      const { left, right } = holder ?? { left: 0, right: innerWidth };
      const spills = box.left < left - 1 || box.right > right + 1 || (holder && box.bottom > holder.bottom + 1);
      return box.width > 0 && spills && (holder || !scrollsSideways(element));
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** The screen as someone sees it who doesn't read. */
async function drawUnreadable(page, name) {
  await page.evaluate(async () => {
    document.adoptedStyleSheets = [await new CSSStyleSheet().replace('[dir="auto"] { filter: blur(5px) }')];
  });
  await page.screenshot({ path: `${TOUR_PICTURES}/blurred/${name}.png` });
  await page.evaluate(() => void (document.adoptedStyleSheets = []));
}

for (const [look, { sizes, language, ...options }] of Object.entries(LOOKS).slice(0, TOUR_PICTURES ? undefined : 1)) {
  test(`every screen fits, has its help button and passes axe: ${look}`, async ({ server, openDevice }) => {
    test.setTimeout(900_000);
    const t = await wordsIn(language);
    const team = await teamForTour(server);
    const faults = [];
    for (const [role, stops] of Object.entries(tourOf(team, t))) {
      const page = await openDevice({ as: team[role], locale: language, viewport: SIZES[sizes[0]], ...options });
      for (const [name, address, ...actions] of stops) {
        await page.setViewportSize(SIZES[sizes[0]]);
        if (address) await page.goto(address);
        for (const act of actions) await act(page);
        if (name !== 'recording') await expect(page.getByLabel(t('help.button'), { exact: true }).last()).toBeVisible();
        await expect(
          page.locator('[aria-busy="true"]').or(page.getByLabel(t('common.loading'), { exact: true })),
        ).toHaveCount(0);

        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        for (const { id, nodes } of violations.filter(({ impact }) => impact === 'serious' || impact === 'critical'))
          faults.push(`${name}: ${id}: ${nodes[0].html.slice(0, 200)}`);
        for (const size of TOUR_PICTURES ? sizes : sizes.slice(0, 2)) {
          await page.setViewportSize(SIZES[size]);
          if (TOUR_PICTURES) {
            await expect(page.getByRole('navigation', { includeHidden: true })).toHaveCount(
              size === 'laptop' && hasPane(name, role) ? 1 : 0,
            );
            // A pane that has just appeared is still reading its list.
            await page.waitForTimeout(size === 'laptop' ? 400 : 0);
            mkdirSync(`${TOUR_PICTURES}/${look}-${size}`, { recursive: true });
            await page.screenshot({ path: `${TOUR_PICTURES}/${look}-${size}/${name}.png` });
            if (look === 'english' && size === 'phone') await drawUnreadable(page, name);
          }
          faults.push(...(await page.evaluate(findClipped)).map((what) => `${name}, ${size}: clipped: ${what}`));
        }
      }
      await page.close();
    }
    expect(faults).toEqual([]);
  });
}

const hasPane = (name, role) => role !== 'Nobody' && name !== 'organizations' && name !== 'people';
