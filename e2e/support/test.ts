import { setTimeout } from 'node:timers/promises';

import { test as baseTest, expect } from '@playwright/test';

import { getNewYorkDate } from './dates';

interface Fixtures {
  /** The date in New York, which does not change during the test. */
  today: string;
  pageErrorCheck: void;
}

export const test = baseTest.extend<Fixtures>({
  today: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide, { timeout }) => {
      // The fake upstream redates its closes at midnight, so a test must not span it.
      const today = getNewYorkDate(Date.now() + timeout);
      while (getNewYorkDate(Date.now()) < today) await setTimeout(1000);
      await provide(today);
    },
    { auto: true, timeout: 0 },
  ],

  pageErrorCheck: [
    async ({ page }, provide) => {
      const errorMessages: string[] = [];
      page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
      // React logs the errors that a boundary catches. Chromium logs every failed request.
      page.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
          errorMessages.push(message.text());
        }
      });
      await provide();
      // A route handler that is still running would otherwise fail when the page closes.
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      expect(errorMessages, 'page errors').toEqual([]);
    },
    { auto: true },
  ],
});
