import { expect } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../dev/fixtures/symbols';
import { recordApiRequests } from './support/api';
import { getText } from './support/figures';
import { searchSymbol } from './support/navigation';
import { openApp } from './support/open-app';
import { test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page, { pro: true });
  await expect(page.getByTestId('tile-CORN')).toContainText('$18.72');
  await searchSymbol(page, FIXTURE_SYMBOLS.rateLimited);
});

test('a rate limit counts down from a minute', async ({ page }) => {
  await expect(getText(page, /Retrying in 0:5\d/)).toBeVisible();

  await page.clock.fastForward(30_000);

  await expect(getText(page, /Retrying in 0:2\d/)).toBeVisible();
});

test('a rate-limited quote is retried only when the countdown ends', async ({ page }) => {
  await expect(getText(page, /Retrying in 0:5\d/)).toBeVisible();
  const requests = recordApiRequests(page);
  await page.clock.fastForward(30_000);
  await expect(getText(page, /Retrying in 0:2\d/)).toBeVisible();
  expect(requests).toEqual([]);

  await page.clock.fastForward(30_000);

  await expect.poll(() => requests).toContain(`/quote?symbol=${FIXTURE_SYMBOLS.rateLimited}`);
});
