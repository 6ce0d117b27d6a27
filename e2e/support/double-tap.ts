import type { Locator } from '@playwright/test';

import { waitForTapGuard } from './app-actions';

const TAP_INTERVAL_MS = 100;

/**
 * Taps the centre of `locator` twice, each time on the topmost element there. The second tap runs
 * from a timer of the page, so it precedes the end of the tap guard under any load.
 */
export async function tapTwice(locator: Locator): Promise<void> {
  await locator.click({ trial: true });
  await locator.evaluate(async (element, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    function dispatchTap(): void {
      const target = document.elementFromPoint(x + width / 2, y + height / 2);
      if (!target) throw new Error(`The element at (${x}, ${y}) is outside the viewport`);
      target.dispatchEvent(new MouseEvent('click', { bubbles: true }));
    }
    const interval = new Promise((resolve) => setTimeout(resolve, intervalMs));
    dispatchTap();
    await interval;
    dispatchTap();
  }, TAP_INTERVAL_MS);
  await waitForTapGuard(locator.page());
}
