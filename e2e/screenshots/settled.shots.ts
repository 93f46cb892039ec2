import { expect, test } from '@playwright/test';

import { captureScreenshot } from '../support/capture-screenshot';
import { addDays, getNewYorkDate } from '../support/dates';
import {
  getButton,
  goBack,
  openAnalysis,
  openDesk,
  openTab,
  saveSetup,
} from '../support/navigation';
import { openApp } from '../support/open-app';
import { setHorizon } from '../support/set-horizon';
import { stageSettlement } from '../support/settlement';
import { captureAllPages } from './support';

test('held, breached and pending setups', async ({ page }) => {
  await openApp(page, { pro: true });
  await openAnalysis(page, 'SPY');
  await openDesk(page, 'Strategy Desk');
  await saveSetup(page, page.getByTestId('spread-bullPut'), 'Support held on three tests.');

  await openApp(page, { pro: true });
  await openAnalysis(page, 'CORN');
  await setHorizon(page, 14);
  await saveSetup(page);

  await openApp(page, { pro: true });
  await openAnalysis(page, 'WEAT');
  await setHorizon(page, 60);
  await saveSetup(page);

  await stageSettlement(page, {
    date: addDays(getNewYorkDate(Date.now()), 40),
    prices: { SPY: 558.4, CORN: 20.31 },
  });
  await openApp(page, { pro: true });
  await openTab(page, 'Saved');
  await expect(getButton(page, /^SPY, .*Held$/)).toBeVisible();
  await expect(getButton(page, /^CORN, .*Breached$/)).toBeVisible();
  await expect(getButton(page, /^WEAT, .*20 days left$/)).toBeVisible();
  await captureAllPages(page, 'saved-settled');

  await getButton(page, /^SPY, Bull put/).click();
  await captureAllPages(page, 'saved-setup-held');
  await goBack(page);
  await getButton(page, /^CORN, Expected range/).click();
  await captureScreenshot(page, 'saved-setup-breached');
});
