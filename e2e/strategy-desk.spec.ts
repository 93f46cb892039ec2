// Expected figures for spot 100, HV30 20% and a 4.5% rate were computed with Python's
// statistics.NormalDist.

import { expect, type Locator, type Page } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../dev/fixtures/symbols';
import { REFERENCE_TIME } from './support/dates';
import { getLabelled, getText, readDollars } from './support/figures';
import { enterBrokerCredit, getButton, openAnalysis, openDesk } from './support/navigation';
import { openApp } from './support/open-app';
import { setHorizon } from './support/set-horizon';
import { test } from './support/test';

/** Opens the desk at 30 days and returns the bull put's card. */
async function openBullPut(page: Page, symbol: string = FIXTURE_SYMBOLS.hundred): Promise<Locator> {
  await openApp(page, { pro: true });
  await openAnalysis(page, symbol);
  await setHorizon(page, 30);
  await openDesk(page, 'Strategy Desk');
  return page.getByTestId('spread-bullPut');
}

test('acceptance 5: the bull put sells 92 and buys 87 below the boundary of 92.92', async ({
  page,
}) => {
  const spread = await openBullPut(page);

  await expect(getText(page, '92.92')).toBeVisible();
  await expect(getLabelled(spread, /^Sell 1 × .* \$92 put/)).toBeVisible();
  await expect(getLabelled(spread, /^Buy 1 × .* \$87 put/)).toBeVisible();
  // The credit depends on the days to expiration, and so on today's date.
  const credit = await readDollars(spread, 'Est. credit');
  expect(credit).toBeGreaterThan(0);
  expect(await readDollars(spread, 'Max loss')).toBe(5 * 100 - credit);
});

test.describe('30 days before a Friday', () => {
  test.beforeEach(({ page }) => page.clock.setSystemTime(REFERENCE_TIME));

  test('both spreads collect their Black-Scholes credit', async ({ page }) => {
    const bullPut = await openBullPut(page);

    await expect(getLabelled(bullPut, 'Est. credit: +$14')).toBeVisible();
    await expect(
      getLabelled(page.getByTestId('spread-bearCall'), 'Est. credit: +$24'),
    ).toBeVisible();
  });

  test('the expected value at the theoretical credit is zero', async ({ page }) => {
    const spread = await openBullPut(page);
    await getButton(spread, /broker’s price/).click();

    await expect(getLabelled(spread, 'Expected value: $0')).toBeVisible();
  });

  test('the figures follow a typed broker credit', async ({ page }) => {
    const spread = await openBullPut(page);
    await enterBrokerCredit(spread, '0.50');

    await expect(getLabelled(spread, 'Max loss: −$450')).toBeVisible();
    await expect(getLabelled(spread, 'Breakeven: $91.50')).toBeVisible();
    await expect(getLabelled(spread, 'Chance of profit: 94.4%')).toBeVisible();
    await expect(getLabelled(spread, 'Return on risk: 11.1%')).toBeVisible();
    await expect(getLabelled(spread, 'Expected value: +$36')).toBeVisible();
  });

  test('Copy ticket puts the order on the clipboard', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const spread = await openBullPut(page);
    await page.getByRole('textbox', { name: 'Contracts' }).fill('3');

    await getButton(spread, 'Copy ticket').click();

    await expect(page.getByText('Ticket copied')).toBeVisible();
    expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
      'HUNDRED bull put spread',
      'Sell to open 3 HUNDRED Feb 12, 2027 $92 put',
      'Buy to open 3 HUNDRED Feb 12, 2027 $87 put',
      'Net credit $0.14 per share (theoretical)',
      'Max loss $1,458, breakeven $91.86',
    ]);
  });
});

test('a credit equal to the width is refused with the valid range', async ({ page }) => {
  const spread = await openBullPut(page);
  await enterBrokerCredit(spread, '5');

  await expect(spread.getByText('from $0.01 to $4.99')).toBeVisible();
  await expect(getButton(spread, 'Save setup')).toBeDisabled();
});

test('a width that needs a negative strike has no viable credit', async ({ page }) => {
  const spread = await openBullPut(page, FIXTURE_SYMBOLS.lowPrice);
  await page.getByRole('radio', { name: '$5', exact: true }).click();

  await expect(spread.getByText('No viable credit at this width')).toBeVisible();
});
