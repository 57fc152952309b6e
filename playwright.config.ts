import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { findChromium } from './e2e/support/chromium';
import { selectTimeZone } from './e2e/support/timeZone';

// Each worker runs a browser, an API server and a Celery worker.
const MAX_WORKER_COUNT = 4;

// The seeder and the workers, which load this file again, inherit the first value.
process.env.DEMO_TIME_ZONE ??= selectTimeZone();

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: Math.min(Math.ceil(availableParallelism() / 2), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: process.env.DEMO_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testDir: './e2e/flows' },
    { name: 'screenshots', testDir: './e2e/screenshots' },
  ],
});
