import { expect, test } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../../dev/fixtures/symbols';
import { captureScreenshot } from '../support/capture-screenshot';
import { getButton, goBack, openAnalysis, searchSymbol } from '../support/navigation';
import { openApp } from '../support/open-app';

// Reduced motion stops the pulse of skeletons.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const MARKET_DATA_URL = /\/(quotes?|history)\?/;

test('symbols that cannot be analyzed', async ({ page }) => {
  await openApp(page, { pro: true });
  for (const [symbol, title] of [
    [FIXTURE_SYMBOLS.unknown, 'Symbol not found'],
    [FIXTURE_SYMBOLS.shortHistory, 'Not enough history'],
    [FIXTURE_SYMBOLS.flat, 'No price movement'],
    [FIXTURE_SYMBOLS.serverError, 'Prices are unavailable'],
  ] as const) {
    await searchSymbol(page, symbol);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreenshot(page, `state-${symbol}`);
    await goBack(page);
  }
});

test('loading', async ({ page }) => {
  await page.route(MARKET_DATA_URL, () => undefined);
  await openApp(page);
  await expect(page.getByTestId('tile-CORN')).toBeVisible();
  await captureScreenshot(page, 'state-home-loading');
  await page.getByTestId('tile-CORN').click();
  await captureScreenshot(page, 'state-analysis-loading');
});

test('offline with cached data', async ({ page }) => {
  await openApp(page);
  await openAnalysis(page, 'CORN');
  await page.context().setOffline(true);
  await captureScreenshot(page, 'state-analysis-stale');
  await goBack(page);
  await captureScreenshot(page, 'state-home-stale');
});

test('offline without cached data', async ({ page }) => {
  await page.route(MARKET_DATA_URL, (route) => route.abort());
  await openApp(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshot(page, 'state-home-offline');
  await page.getByTestId('tile-CORN').click();
  await captureScreenshot(page, 'state-analysis-offline');
});

test('rate limit', async ({ page }) => {
  await page.clock.setFixedTime(Date.now());
  await page.route(/\/quote\?/, (route) =>
    route.fulfill({ status: 429, headers: { 'access-control-allow-origin': '*' } }),
  );
  await openApp(page, { pro: true });
  await searchSymbol(page, 'MSFT');
  await expect(page.getByText(/Retrying in/).last()).toBeVisible();
  await captureScreenshot(page, 'state-rate-limit');
});
