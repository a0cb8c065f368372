import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/team/*.test.ts', 'tests/scale/*.test.ts'],
    // The first looks inside SQLite's file. The others are slow, and about audio and not where it is kept.
    exclude: ['tests/team/{kill,recorder,checking,export*,trial}.test.ts'],
    testTimeout: 300_000,
  },
});
