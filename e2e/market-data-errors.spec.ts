import { expect, type Page, type Route } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../dev/fixtures/symbols';
import { API_URL_PATTERN, disconnectServer } from './support/api';
import { getText } from './support/figures';
import { getButton, goBack, openAnalysis, searchSymbol } from './support/navigation';
import { openApp } from './support/open-app';
import { test } from './support/test';

/** Resolves to the next matching request, which stays pending until the test handles it. */
function holdNextRequest(page: Page, urlPattern: RegExp): Promise<Route> {
  return new Promise((resolve) => void page.route(urlPattern, resolve, { times: 1 }));
}

for (const [condition, symbol, title] of [
  ['an unknown symbol', FIXTURE_SYMBOLS.unknown, 'Symbol not found'],
  ['a history of 30 closes', FIXTURE_SYMBOLS.shortHistory, 'Not enough history'],
  ['zero volatility', FIXTURE_SYMBOLS.flat, 'No price movement'],
  ['a provider error', FIXTURE_SYMBOLS.serverError, 'Prices are unavailable'],
  ['a provider timeout', FIXTURE_SYMBOLS.slow, 'Prices are unavailable'],
] as const) {
  test(`${condition} shows "${title}" and no curve`, async ({ page }) => {
    await openApp(page, { pro: true });
    await searchSymbol(page, symbol);

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByRole('slider', { name: 'Bell curve' })).toHaveCount(0);
  });
}

test('an unreachable server shows the cached curve as stale', async ({ page }) => {
  await openApp(page);
  await openAnalysis(page, 'CORN');
  await disconnectServer(page);

  await openApp(page);
  await openAnalysis(page, 'CORN');

  await expect(getText(page, /^Stale.*You're offline/)).toBeVisible();
  await expect(page.getByTestId('quote-price')).toHaveText('$18.72');
});

test('a server that never answers shows the cached curve as stale', async ({ page }) => {
  await openApp(page);
  await openAnalysis(page, 'CORN');
  await page.route(API_URL_PATTERN, () => undefined);

  await openApp(page);
  await openAnalysis(page, 'CORN');

  await expect(getText(page, /^Stale.*Prices from/)).toBeVisible();
  await expect(page.getByTestId('quote-price')).toHaveText('$18.72');
});

test('the curve loads by itself after the network drops mid-request and returns', async ({
  page,
  context,
}) => {
  const pendingRoute = holdNextRequest(page, /\/history\?symbol=QQQ/);
  await openApp(page, { pro: true });
  await searchSymbol(page, 'QQQ');
  const route = await pendingRoute;

  await context.setOffline(true);
  await route.abort('internetdisconnected');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByTestId('quote-price')).toHaveText('$486.37');
});

test('a truncated reply is an error that Retry recovers from', async ({ page }) => {
  await page.route(/\/history\?symbol=QQQ/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).slice(0, 2000) });
  });
  await openApp(page, { pro: true });
  await searchSymbol(page, 'QQQ');
  await expect(page.getByRole('heading', { name: 'Prices are unavailable' })).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(page.getByTestId('quote-price')).toHaveText('$486.37');
});

test('a late reply for one symbol does not show under another', async ({ page }) => {
  const pendingRoute = holdNextRequest(page, /\/quote\?symbol=MSFT/);
  await openApp(page, { pro: true });
  await searchSymbol(page, 'MSFT');
  await goBack(page);
  await openAnalysis(page, 'CORN');

  const lateResponse = page.waitForResponse(/\/quote\?symbol=MSFT/);
  await (await pendingRoute).continue();
  await (await lateResponse).finished();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));

  await expect(page.getByTestId('quote-price')).toHaveText('$18.72');
});
