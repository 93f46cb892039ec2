import { expect, type Page } from '@playwright/test';

import { closeSheet, getButton } from './support/navigation';
import { openApp } from './support/open-app';
import { test } from './support/test';

async function toggleSwitch(page: Page, name: string): Promise<void> {
  await getButton(page, 'Dev menu').click();
  await page.getByRole('switch', { name, exact: true }).click();
  await closeSheet(page);
}

test('the Pro switch removes the locks', async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId('tile-NVDA')).toHaveAccessibleName(/needs Pro/);

  await toggleSwitch(page, 'Pro');

  await expect(page.getByTestId('tile-NVDA')).not.toHaveAccessibleName(/needs Pro/);
});

test('the offline switch makes the app offline', async ({ page }) => {
  await openApp(page);

  await toggleSwitch(page, 'Offline');

  await expect(page.getByText(/You're offline/)).toBeVisible();
});

test('a reset returns to the disclaimer', async ({ page }) => {
  await openApp(page, { disclaimer: 'pending' });
  await getButton(page, 'I understand').click();

  await getButton(page, 'Dev menu').click();
  await getButton(page, 'Reset the app').click();

  await expect(getButton(page, 'I understand')).toBeVisible();
});
