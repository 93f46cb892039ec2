import { expect } from '@playwright/test';

import { getButton, goBack, searchSymbol } from './support/navigation';
import { openApp } from './support/open-app';
import { test } from './support/test';

test('acceptance 6: tapping NVDA on the free tier opens the Paywall', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('tile-NVDA').click();

  await expect(getButton(page, /^Buy Pro/)).toBeVisible();
  await expect(page.getByTestId('quote-price')).toHaveCount(0);
});

test('acceptance 7: buying Pro removes the locks without a restart', async ({ page }) => {
  const lockedControls = getButton(page, /needs Pro$/);
  await openApp(page);
  // Five presets and the prompt bar.
  await expect(lockedControls).toHaveCount(6);

  await page.getByTestId('tile-NVDA').click();
  await getButton(page, /^Buy Pro/).click();
  await expect(page.getByTestId('quote-price')).toHaveText('$184.92');
  await goBack(page);

  await expect(page.getByTestId('tile-NVDA')).toBeVisible();
  await expect(lockedControls).toHaveCount(0);
});

test('searching for a stock on the free tier opens the Paywall', async ({ page }) => {
  await openApp(page);
  await searchSymbol(page, 'MSFT');

  await expect(getButton(page, /^Buy Pro/)).toBeVisible();
});
