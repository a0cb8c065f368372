/** Draws the app's icons: three stepping stones, which say nothing of what the app is for. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { root } from './run.mjs';
import { findChromium } from './tools.mjs';

const [WATER, RIPPLE, RIVER, CORAL] = ['#D5EBE8', '#A9D6D2', '#0B4F57', '#FF9470'];
const STONES = [
  [39, 68, 13, RIVER],
  [63, 52, 12, RIVER],
  [44, 33, 11, CORAL],
];
const PEBBLE = 'M.06-.94C.58-.94.96-.58.96-.02C.96.58.54.94-.06.94C-.6.94-.96.6-.96.08C-.96-.52-.52-.94.06-.94Z';

function drawing({ ground, scale = 1, ink }) {
  const stones = STONES.map(
    ([x, y, r, fill]) =>
      (ink ? '' : `<ellipse cx="${x}" cy="${y + r / 3}" rx="${1.4 * r}" ry="${0.75 * r}" fill="${RIPPLE}"/>`) +
      `<path d="${PEBBLE}" transform="translate(${x} ${y}) scale(${r} ${0.72 * r})" fill="${ink ?? fill}"/>`,
  );
  const stage = `<g transform="translate(50 50) scale(${scale}) translate(-50 -52)">${stones.join('')}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground ?? ''}${stage}</svg>`;
}

const square = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${WATER}"/>`;
const PICTURES = {
  'assets/icon.png': [1024, { ground: square(0), scale: 1.2 }],
  'assets/foreground.png': [432, { scale: 0.85 }],
  'assets/monochrome.png': [432, { scale: 0.85, ink: '#000' }],
  'assets/splash.png': [512, { ground: square(50), scale: 1.1 }],
  'public/icon-192.png': [192, { ground: square(0), scale: 1.2 }],
  'public/icon-512.png': [512, { ground: square(0), scale: 1.1 }],
};

const app = join(root, 'apps/mobile');
mkdirSync(join(app, 'assets'), { recursive: true });
writeFileSync(join(app, 'public/favicon.svg'), drawing({ ground: square(22), scale: 1.45 }));
const browser = await chromium.launch({ executablePath: findChromium() });
for (const [file, [side, look]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`<body style="margin:0">${drawing(look)}`);
  await page.screenshot({ path: join(app, file), omitBackground: true });
}
await browser.close();
