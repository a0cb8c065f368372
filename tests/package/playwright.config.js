import config from '../../playwright.config.js';

export default {
  ...config,
  testDir: '.',
  outputDir: '../../test-results/package',
  globalSetup: './install.ts',
  projects: [{ name: 'tarball' }, { name: 'git' }],
};
