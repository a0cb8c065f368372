import { join } from 'node:path';
import config from '../playwright.config.js';
import { root } from './run.mjs';

process.env.TOUR_PICTURES ??= join(root, 'screenshots');

export default {
  ...config,
  testDir: join(root, config.testDir),
  testMatch: 'tour.spec.ts',
  outputDir: join(root, 'test-results'),
  workers: 3,
};
