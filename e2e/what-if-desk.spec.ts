// Expected figures for spot 100, HV30 20%, a 4.5% rate and 30 days were computed with Python's
// statistics.NormalDist.

import { expect, type Page } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../dev/fixtures/symbols';
import { REFERENCE_TIME } from './support/dates';
import { getLabelled, getText } from './support/figures';
import { getButton, openAnalysis, openDesk } from './support/navigation';
import { openApp } from './support/open-app';
import { test } from './support/test';

async function openWhatIfDesk(page: Page, symbol: string = FIXTURE_SYMBOLS.hundred): Promise<void> {
  await page.clock.setSystemTime(REFERENCE_TIME);
  await openApp(page, { pro: true });
  await openAnalysis(page, symbol);
  await openDesk(page, 'What-If Desk');
}

test('a resistance shows the odds of settling above it and of touching it', async ({ page }) => {
  await openWhatIfDesk(page);
  await page.getByRole('textbox', { name: 'Resistance' }).fill('105');

  await expect(getLabelled(page, '20.8% settles above $105')).toBeVisible();
  await expect(getLabelled(page, '40.7% touches $105')).toBeVisible();
});

test('a range shows the odds of settling inside it', async ({ page }) => {
  await openWhatIfDesk(page);
  await page.getByRole('radio', { name: 'In range' }).click();
  await page.getByRole('textbox', { name: 'Low' }).fill('95');
  await page.getByRole('textbox', { name: 'High' }).fill('105');

  await expect(getLabelled(page, '61.6% settles in $95 – $105')).toBeVisible();
});

test('the call shows its Greeks in dollars', async ({ page }) => {
  await openWhatIfDesk(page);
  await page.getByRole('radio', { name: 'Call' }).click();

  await expect(getButton(page, /^Delta/)).toContainText('+$53.71');
  await expect(getButton(page, /^Theta/)).toContainText('−$4.43');
  await expect(getButton(page, /^Vega/)).toContainText('+$11.39');
  await expect(getButton(page, /^Gamma/)).toContainText('+$6.93');
});

test('a level beyond 4σ is refused with the valid prices', async ({ page }) => {
  await openWhatIfDesk(page);
  await page.getByRole('textbox', { name: 'Resistance' }).fill('150');

  await expect(getText(page, 'from $79.51 to $125.77')).toBeVisible();
  await expect(getButton(page, 'Ask advisor')).toBeDisabled();
});

test('the advisor’s structures are priced by the app, under the disclaimer', async ({ page }) => {
  await openWhatIfDesk(page);
  await page.getByRole('textbox', { name: 'Resistance' }).fill('105');

  await getButton(page, 'Ask advisor').click();

  const advice = page.getByRole('dialog');
  await expect(advice.getByRole('heading', { name: 'Long call' })).toBeVisible();
  await expect(getLabelled(advice, 'Cost: $247')).toBeVisible();
  await expect(advice.getByText('Educational, not advice')).toBeVisible();
});

test('the local spreads replace the advisor when the model fails', async ({ page }) => {
  await openWhatIfDesk(page, FIXTURE_SYMBOLS.adviceError);

  await getButton(page, 'Ask advisor').click();

  const advice = page.getByRole('dialog');
  await expect(advice.getByText('local Strategy Desk result')).toBeVisible();
  await expect(advice.getByRole('heading', { name: /spread$/ })).toHaveText([
    'Bull put spread',
    'Bear call spread',
  ]);
});
