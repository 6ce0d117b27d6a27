import { existsSync } from 'node:fs';

import { chromium, type LaunchOptions, type Page } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
    MACOS_EXECUTABLE_PATHS.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic'] };
}

export interface ChromiumSession {
  page: Page;
  close(): Promise<void>;
}

/** Opens `url` in headless Chromium. `initScript` runs first in every frame. */
export async function openInChromium(
  url: string,
  initScript?: string,
  extraArgs: readonly string[] = [],
): Promise<ChromiumSession> {
  const { executablePath, args = [] } = getChromiumLaunchOptions();
  const browser = await chromium.launch({
    executablePath,
    args: [...args, '--autoplay-policy=no-user-gesture-required', ...extraArgs],
  });
  const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
  if (initScript) await page.addInitScript(initScript);
  await page.goto(url);
  return { page, close: () => browser.close() };
}
