import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts', 'tests/**/*.test.ts'],
    exclude: ['tests/scale/**', '**/node_modules/**'],
    testTimeout: 60_000,
  },
});
