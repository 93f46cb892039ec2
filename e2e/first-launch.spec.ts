import { expect } from '@playwright/test';

import { getButton } from './support/navigation';
import { openApp } from './support/open-app';
import { test } from './support/test';

test('acceptance 1: Home is reachable only after accepting the disclaimer', async ({ page }) => {
  await openApp(page, { disclaimer: 'pending' });
  await expect(page.getByText('Research and education only')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.reload();
  await getButton(page, 'I understand').click();

  await expect(page.getByTestId('tile-CORN')).toBeVisible();
});

test('an accepted disclaimer does not show again after a relaunch', async ({ page }) => {
  await openApp(page, { disclaimer: 'pending' });
  await getButton(page, 'I understand').click();
  await expect(page.getByTestId('tile-CORN')).toBeVisible();

  await page.reload();

  await expect(page.getByTestId('tile-CORN')).toBeVisible();
  await expect(getButton(page, 'I understand')).toBeHidden();
});
