import { expect, test } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../../dev/fixtures/symbols';
import { captureScreenshot } from '../support/capture-screenshot';
import { getButton, goBack, openAnalysis, openTab, saveSetup } from '../support/navigation';
import { openApp } from '../support/open-app';
import { getBoundingBox, startTouch } from '../support/touch';
import { captureAllPages } from './support';

const LONGEST_NOTE =
  'Support has held on three tests since autumn and volatility is in the upper half of its year. Take profit at half the credit, and close early if the price ends any session below the short strike here.';

test('saved setups', async ({ page }) => {
  await openApp(page, { pro: true });
  await openTab(page, 'Saved');
  await captureScreenshot(page, 'saved-empty');

  await openTab(page, 'Home');
  await openAnalysis(page, 'CORN');
  await saveSetup(page);
  await goBack(page);
  await openAnalysis(page, 'SPY');
  await getButton(page, 'Strategy Desk').click();
  await getButton(page.getByTestId('spread-bullPut'), 'Save setup').click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill(LONGEST_NOTE);
  await captureScreenshot(page, 'save-setup');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Setup saved/)).toBeVisible();

  await openApp(page, { pro: true });
  await openTab(page, 'Saved');
  await getButton(page, /^SPY, Bull put/).click();
  await captureAllPages(page, 'saved-setup');
  await goBack(page);
  await page.context().setOffline(true);
  await captureScreenshot(page, 'saved-offline');

  const row = await getBoundingBox(getButton(page, /^CORN, Expected range/));
  const start = { x: row.x + row.width - 20, y: row.y + 40 };
  const touch = await startTouch(page, start);
  await touch.moveTo({ ...start, x: start.x - 110 });
  await captureScreenshot(page, 'saved-swipe');
  await touch.moveTo({ ...start, x: 30 });
  await touch.release();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreenshot(page, 'saved-undo');
});

test('case studies', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Case Studies');
  await getButton(page, 'Change symbol and horizon').click();
  await expect(getButton(page, 'Worst miss')).toBeAttached();
  await captureScreenshot(page, 'case-studies-picker');
  await getButton(page, 'Change symbol and horizon').click();
  await getButton(page, 'Worst miss').click();
  await captureScreenshot(page, 'case-study-worst-miss');
  await goBack(page);

  await getButton(page, 'New backtest').click();
  await captureAllPages(page, 'new-backtest');
  await getButton(page, 'Run backtest').click();
  await expect(getButton(page, 'Delete case study')).toBeAttached();
  await captureAllPages(page, 'case-study');
  await goBack(page);
  await captureAllPages(page, 'case-studies');
});

test('backtest of an unknown symbol', async ({ page }) => {
  await openApp(page, { pro: true });
  await openTab(page, 'Case Studies');
  await getButton(page, 'New backtest').click();
  await page.getByRole('textbox', { name: 'Symbol', exact: true }).fill(FIXTURE_SYMBOLS.unknown);
  await getButton(page, 'Run backtest').click();
  await expect(page.getByText(/^Symbol not found/)).toBeVisible();
  await captureScreenshot(page, 'new-backtest-unknown-symbol');
});
