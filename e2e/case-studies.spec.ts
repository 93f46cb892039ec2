import { expect, type Page } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../dev/fixtures/symbols';
import { disconnectServer, fetchCloses } from './support/api';
import { addDays } from './support/dates';
import { getLabelled, getText } from './support/figures';
import { getButton, openTab } from './support/navigation';
import { openApp } from './support/open-app';
import { calculateBacktest } from './support/reference-model';
import { setHorizon } from './support/set-horizon';
import { test } from './support/test';

function describeBand({ low, high, isHeld }: { low: number; high: number; isHeld: boolean }) {
  return `$${low.toFixed(2)} – $${high.toFixed(2)}, ${isHeld ? 'Held' : 'Missed'}`;
}

async function fillBacktestForm(page: Page, symbol: string, startDate: string): Promise<void> {
  await openTab(page, 'Case Studies');
  await getButton(page, 'New backtest').click();
  await page.getByRole('textbox', { name: 'Symbol', exact: true }).fill(symbol);
  await getButton(page, /^Start date/).click();
  await page.getByLabel('Date picker').fill(startDate);
  await setHorizon(page, 30);
}

test('acceptance 11: a CORN backtest from 90 days ago matches the closes', async ({
  page,
  today,
}) => {
  const startDate = addDays(today, -90);
  const expected = calculateBacktest(await fetchCloses(page, 'CORN'), startDate, 30);
  await openApp(page);
  await fillBacktestForm(page, 'CORN', startDate);

  await getButton(page, 'Run backtest').click();

  await expect(getLabelled(page, `68% band: ${describeBand(expected.band68)}`)).toBeVisible();
  await expect(getLabelled(page, `90% boundaries: ${describeBand(expected.band90)}`)).toBeVisible();
  await expect(getLabelled(page, `Settled: $${expected.settlePrice.toFixed(2)}`)).toBeVisible();
});

test('a backtest opens after a relaunch without the server', async ({ page, today }) => {
  const startDate = addDays(today, -400);
  const expected = calculateBacktest(await fetchCloses(page, 'WEAT'), startDate, 30);
  await openApp(page);
  await fillBacktestForm(page, 'WEAT', startDate);
  await getButton(page, 'Run backtest').click();
  await expect(getButton(page, 'Delete case study')).toBeVisible();

  await disconnectServer(page);
  await openApp(page);
  await openTab(page, 'Case Studies');
  await getButton(page, /^WEAT backtest/).click();

  await expect(getLabelled(page, `68% band: ${describeBand(expected.band68)}`)).toBeVisible();
});

test('a backtest of an unknown symbol is refused and the form is kept', async ({ page, today }) => {
  await openApp(page, { pro: true });
  await fillBacktestForm(page, FIXTURE_SYMBOLS.unknown, addDays(today, -200));

  await getButton(page, 'Run backtest').click();

  await expect(getText(page, /^Symbol not found/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Symbol', exact: true })).toHaveValue(
    FIXTURE_SYMBOLS.unknown,
  );
});
