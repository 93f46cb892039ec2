import { expect, type Locator, type Page } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../dev/fixtures/symbols';
import { getLabelled, getText } from './support/figures';
import { getButton, goBack, openAnalysis, openTab, saveSetup } from './support/navigation';
import { openApp } from './support/open-app';
import { setHorizon } from './support/set-horizon';
import { test } from './support/test';
import { getBoundingBox, startTouch, swipeLeft } from './support/touch';

const EMPTY_STATE = 'No saved setups yet — save one from any analysis.';
const DELETE_DISTANCE = 280;

/** Saves one setup and returns its row on the Saved tab. */
async function createSavedRow(page: Page): Promise<Locator> {
  await openApp(page);
  await openAnalysis(page, 'CORN');
  await saveSetup(page);
  await goBack(page);
  await openTab(page, 'Saved');
  return getButton(page, /^CORN, Expected range/);
}

test('acceptance 8: a saved setup opens offline with the same figures', async ({
  page,
  context,
}) => {
  await openApp(page, { pro: true, rate: 0 });
  await openAnalysis(page, FIXTURE_SYMBOLS.hundred);
  await setHorizon(page, 30);
  await saveSetup(page, page, 'Before earnings');
  // After a relaunch with another rate and without Pro, only the snapshot has these figures.
  await openApp(page, { rate: 9 });
  await expect(page.getByTestId('tile-CORN')).toBeVisible();
  await context.setOffline(true);

  await openTab(page, 'Saved');
  await expect(getText(page, "You're offline. Saved setups")).toBeVisible();
  await getButton(page, /^HUNDRED, Expected range/).click();

  await expect(getLabelled(page, 'Price: $100.00')).toBeVisible();
  await expect(getLabelled(page, 'HV30: 20.00%')).toBeVisible();
  await expect(getLabelled(page, 'Horizon: 30 days')).toBeVisible();
  await expect(getButton(page, /^Expected move/)).toContainText('$94.43 – $105.90');
  await expect(page.getByTestId('readout-above')).toHaveValue('48.9%');
  await expect(getText(page, 'Before earnings')).toBeVisible();
});

test('acceptance 9: a setup deleted by a swipe is still gone after a relaunch', async ({
  page,
}) => {
  await swipeLeft(await createSavedRow(page), DELETE_DISTANCE);
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();

  await openApp(page);
  await openTab(page, 'Saved');

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});

test('Undo restores a deleted setup', async ({ page }) => {
  const row = await createSavedRow(page);
  await swipeLeft(row, DELETE_DISTANCE);
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(row).toBeInViewport({ ratio: 1 });
});

test('a short swipe does not open the row', async ({ page }) => {
  const row = await createSavedRow(page);
  const box = await getBoundingBox(row);
  const getOffset = async () => Math.abs((await row.boundingBox())!.x - box.x);
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  const touch = await startTouch(page, start);
  await touch.moveTo({ ...start, x: start.x - 80 }, 20);
  await expect.poll(getOffset).toBeGreaterThan(40);
  await touch.release();

  await expect.poll(getOffset).toBeLessThan(1);
  await expect(getButton(page, 'Delete setup')).toHaveCount(0);
});

test('a double tap on Save stores one setup', async ({ page }) => {
  await openApp(page);
  await openAnalysis(page, 'CORN');
  await getButton(page, 'Save setup').click();
  await getButton(page, 'Save').dblclick();
  await expect(page.getByText(/^Setup saved/)).toBeVisible();

  await openApp(page);
  await openTab(page, 'Saved');

  await expect(getButton(page, /^CORN, Expected range/)).toHaveCount(1);
});
