import { expect, test } from '@playwright/test';

import { captureScreenshot } from '../support/capture-screenshot';
import { getButton, goBack } from '../support/navigation';
import { openApp } from '../support/open-app';
import { captureAllPages } from './support';

test('first launch', async ({ page }) => {
  await openApp(page, { disclaimer: 'pending' });
  await expect(getButton(page, 'I understand')).toBeVisible();
  await captureAllPages(page, 'disclaimer');
  await getButton(page, 'I understand').click();
  await expect(getButton(page, /^Copper expected move ±/)).toBeAttached();
  await captureAllPages(page, 'home');
  await page.getByTestId('tile-NVDA').click();
  await expect(getButton(page, /^Buy Pro/)).toBeVisible();
  await captureAllPages(page, 'paywall');
  await getButton(page, 'Restore purchases').click();
  await captureScreenshot(page, 'paywall-nothing-to-restore');
});

for (const purchase of ['pending', 'cancelled', 'failed'] as const) {
  test(`paywall after a ${purchase} purchase`, async ({ page }) => {
    await openApp(page, { purchase });
    await getButton(page, /^Ask a question/).click();
    await getButton(page, /^Buy Pro/).click();
    await captureScreenshot(page, `paywall-${purchase}`);
  });
}

test('paywall without the store', async ({ page }) => {
  await openApp(page, { store: 'unreachable' });
  await page.getByTestId('tile-SPY').click();
  await captureScreenshot(page, 'paywall-unreachable');
});

test('settings', async ({ page }) => {
  await openApp(page, { pro: true });
  await getButton(page, 'Settings').click();
  await captureAllPages(page, 'settings');
  await page.getByRole('textbox', { name: 'Risk-free rate' }).fill('45');
  await captureScreenshot(page, 'settings-invalid-rate');
  for (const name of ['Risk disclaimer', 'Privacy', 'Terms']) {
    await getButton(page, name).click();
    await captureScreenshot(page, `settings-${name.toLowerCase().replace(' ', '-')}`);
    await goBack(page);
  }
  await getButton(page, 'Corridor Pro').click();
  await captureScreenshot(page, 'paywall-already-pro');
});
