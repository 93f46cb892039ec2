import type { Page } from '@playwright/test';

import { captureScreenshot } from '../support/capture-screenshot';

/** Scrolls the frontmost scroll view. Returns false if it is already at that end. */
function scrollByPages(page: Page, pageCount: number): Promise<boolean> {
  return page.evaluate((count) => {
    const scrollView = [...document.querySelectorAll('div')].findLast(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"]'),
    );
    if (!scrollView) return false;
    const { scrollTop } = scrollView;
    scrollView.scrollTop += count * scrollView.clientHeight * 0.92;
    return Math.abs(scrollView.scrollTop - scrollTop) > 24;
  }, pageCount);
}

/** Captures a screen from top to bottom as `name`, `name-2` and so on. */
export async function captureAllPages(page: Page, name: string): Promise<void> {
  await scrollByPages(page, -100);
  await captureScreenshot(page, name);
  for (let pageNumber = 2; await scrollByPages(page, 1); pageNumber++) {
    await captureScreenshot(page, `${name}-${pageNumber}`);
  }
  await scrollByPages(page, -100);
}
