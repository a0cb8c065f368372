import config from '../../playwright.config.js';

export default {
  ...config,
  testDir: '.',
  // Not in test-results, which the other browser tests empty when they start.
  outputDir: '../../node_modules/.cache/package-test',
  globalSetup: './install.ts',
  projects: [{ name: 'tarball' }, { name: 'git' }],
};
