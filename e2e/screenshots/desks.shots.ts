import { expect, test } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../../dev/fixtures/symbols';
import { captureScreenshot } from '../support/capture-screenshot';
import { closeSheet, getButton, goBack, openAnalysis } from '../support/navigation';
import { openApp } from '../support/open-app';
import { setHorizon } from '../support/set-horizon';
import { captureAllPages } from './support';

test.beforeEach(({ page }) => openApp(page, { pro: true }));

test('strategy desk', async ({ page }) => {
  await openAnalysis(page, 'SPY');
  await getButton(page, 'Strategy Desk').click();
  await getButton(page, 'Increase contracts').click();
  await captureAllPages(page, 'strategy');

  const spread = page.getByTestId('spread-bullPut');
  const credit = spread.getByRole('textbox', { name: 'Credit per share' });
  await getButton(spread, /broker’s price/).click();
  await credit.fill('0.55');
  await getButton(spread, 'Save setup').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'strategy-broker-credit');
  await credit.fill('55');
  await captureScreenshot(page, 'strategy-invalid-credit');
});

test('what-if desk', async ({ page }) => {
  await openAnalysis(page, 'NVDA');
  await getButton(page, 'What-If Desk').click();
  await captureAllPages(page, 'what-if');
  await getButton(page, 'Ask advisor').click();
  await expect(page.getByText(/^For NVDA/)).toBeVisible();
  await captureScreenshot(page, 'advisor');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'In range' }).click();
  await captureAllPages(page, 'what-if-range');
  await page.getByRole('textbox', { name: 'Low' }).fill('5');
  await captureScreenshot(page, 'what-if-invalid');
});

test('advisor fallback', async ({ page }) => {
  await openAnalysis(page, FIXTURE_SYMBOLS.adviceError);
  await getButton(page, 'What-If Desk').click();
  await getButton(page, 'Ask advisor').click();
  await expect(page.getByText('The advisor is unavailable.')).toBeVisible();
  await captureScreenshot(page, 'advisor-local');
});

for (const [symbol, days] of [
  [FIXTURE_SYMBOLS.lowPrice, 1],
  [FIXTURE_SYMBOLS.highPrice, 60],
] as const) {
  test(`both desks for ${symbol}`, async ({ page }) => {
    await openAnalysis(page, symbol);
    await setHorizon(page, days);
    await getButton(page, 'Strategy Desk').click();
    await page.getByRole('textbox', { name: 'Contracts' }).fill('100');
    await captureAllPages(page, `strategy-${symbol}`);
    await goBack(page);
    await getButton(page, 'What-If Desk').click();
    await page.getByRole('radio', { name: 'In range' }).click();
    await captureAllPages(page, `what-if-${symbol}`);
  });
}
