import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  // Recording runs in real time, and a starved browser drops audio.
  workers: Math.max(1, Math.floor(availableParallelism() / 2)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: true,
});
