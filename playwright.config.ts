import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/node/chromium';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // Browser tests mostly wait in real time, so a third worker runs render tests beside them.
  workers: 3,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  projects: [
    {
      name: 'browser',
      testDir: 'e2e/browser',
      workers: 2,
      use: {
        launchOptions: getChromiumLaunchOptions(),
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
      },
    },
    { name: 'render', testDir: 'e2e/render' },
    // The output of WebKitGTK's codecs varies between runs.
    { name: 'webkit', testDir: 'e2e/render', grep: /@webkit/, workers: 1, retries: 1 },
    {
      name: 'android',
      testDir: 'e2e/render',
      testMatch: /(preview|joins|output-file|source-formats)\.test/,
      grep: /@webkit/,
    },
  ],
});
