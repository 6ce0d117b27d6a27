import { expect, type Page } from '@playwright/test';

type RecordingWindow = Window & { noticeTexts?: string[] };

/** Records the text of each toast from the next navigation on, because a toast expires. */
export async function recordNotices(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const texts: string[] = ((window as RecordingWindow).noticeTexts = []);
    new MutationObserver(() => {
      const text = document.querySelector('[data-testid="notice"]')?.textContent;
      if (text && text !== texts.at(-1)) texts.push(text);
    }).observe(document, { childList: true, characterData: true, subtree: true });
  });
}

export function readLastNotice(page: Page): Promise<string | undefined> {
  return page.evaluate(() => (window as RecordingWindow).noticeTexts?.at(-1));
}

/** Waits until the latest toast equals or matches `expected`. Requires `recordNotices`. */
export function expectLastNotice(page: Page, expected: string | RegExp): Promise<void> {
  return expect
    .poll(() => readLastNotice(page))
    .toEqual(typeof expected === 'string' ? expected : expect.stringMatching(expected));
}
