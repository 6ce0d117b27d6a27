import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/node/chromium';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  projects: [
    { name: 'render', testDir: 'e2e/render' },
    { name: 'webkit', testDir: 'e2e/render', grep: /@webkit/, workers: 1 },
    {
      name: 'android',
      testDir: 'e2e/render',
      testMatch: /(preview|joins|output-file|source-formats)\.test/,
      grep: /@webkit/,
    },
    {
      name: 'browser',
      testDir: 'e2e/browser',
      use: {
        launchOptions: getChromiumLaunchOptions(),
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
      },
    },
  ],
});
