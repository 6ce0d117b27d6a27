import { expect, type Page } from '@playwright/test';

type RecordingWindow = Window & { noticeTexts?: string[] };

/** Records the text of each toast from the next navigation on, because a toast expires. */
export async function recordNotices(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const texts: string[] = ((window as RecordingWindow).noticeTexts = []);
    new MutationObserver(() => {
      const notice = document.querySelector('[data-testid="notice"]');
      const text = notice?.checkVisibility() && notice.textContent;
      if (text && text !== texts.at(-1)) texts.push(text);
    }).observe(document, { childList: true, characterData: true, subtree: true });
  });
}

export function listNotices(page: Page): Promise<string[]> {
  return page.evaluate(() => (window as RecordingWindow).noticeTexts ?? []);
}

/** Waits until a toast has equalled or matched `expected`. Requires `recordNotices`. */
export function expectNotice(page: Page, expected: string | RegExp): Promise<void> {
  return expect
    .poll(() => listNotices(page))
    .toContainEqual(typeof expected === 'string' ? expected : expect.stringMatching(expected));
}
