import { expect, type Locator, type Page } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../dev/fixtures/symbols';
import { disconnectServer } from './support/api';
import { addDays } from './support/dates';
import { getLabelled } from './support/figures';
import {
  enterBrokerCredit,
  getButton,
  openAnalysis,
  openDesk,
  openTab,
  saveSetup,
} from './support/navigation';
import { openApp } from './support/open-app';
import { setHorizon } from './support/set-horizon';
import { stageSettlement } from './support/settlement';
import { test } from './support/test';

const SYMBOL = FIXTURE_SYMBOLS.hundred;

/** A 30-day horizon expires within this many days on any date. */
const ELAPSED_DAYS = 40;

/** Relaunches the app and returns the spread's row on the Saved tab. */
async function openSavedRow(page: Page): Promise<Locator> {
  await openApp(page);
  await openTab(page, 'Saved');
  return getButton(page, /^HUNDRED, Bull put 92 \/ 87/);
}

test.beforeEach('save a 92/87 bull put for a $0.50 credit', async ({ page }) => {
  await openApp(page, { pro: true });
  await openAnalysis(page, SYMBOL);
  await setHorizon(page, 30);
  await openDesk(page, 'Strategy Desk');
  const spread = page.getByTestId('spread-bullPut');
  await enterBrokerCredit(spread, '0.50');
  await saveSetup(page, spread);
});

test('a spread that expires above its short strike keeps the credit', async ({ page, today }) => {
  await stageSettlement(page, { date: addDays(today, ELAPSED_DAYS), prices: { [SYMBOL]: 95 } });

  const row = await openSavedRow(page);

  await expect(row).toHaveAccessibleName(/Held$/);
  await expect(row).toContainText('Settled at $95.00 · P/L +$50');
  await expect(getLabelled(page, 'Held: 1')).toBeVisible();
});

test('a spread that expires between its strikes is breached', async ({ page, today }) => {
  await stageSettlement(page, { date: addDays(today, ELAPSED_DAYS), prices: { [SYMBOL]: 90 } });

  const row = await openSavedRow(page);

  await expect(row).toHaveAccessibleName(/Breached$/);
  await expect(row).toContainText('Settled at $90.00 · P/L −$150');
  await expect(getLabelled(page, 'Held: 0')).toBeVisible();
});

test('a 5:1 split after saving is not a breach', async ({ page, today }) => {
  await stageSettlement(page, {
    date: addDays(today, ELAPSED_DAYS),
    prices: { [SYMBOL]: 95 },
    splitRatio: 5,
  });

  const row = await openSavedRow(page);

  await expect(row).toHaveAccessibleName(/Held$/);
  await expect(row).toContainText('Settled at $95.00 · P/L +$50');
});

test('an outcome still shows after a relaunch without the server', async ({ page, today }) => {
  await stageSettlement(page, { date: addDays(today, ELAPSED_DAYS), prices: { [SYMBOL]: 95 } });
  await expect(await openSavedRow(page)).toHaveAccessibleName(/Held$/);

  await disconnectServer(page);

  await expect(await openSavedRow(page)).toContainText('Settled at $95.00');
});
