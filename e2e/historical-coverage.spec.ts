import { expect } from '@playwright/test';

import { fetchCloses } from './support/api';
import { getLabelled, getText } from './support/figures';
import { getButton, openAnalysis, openTab } from './support/navigation';
import { openApp } from './support/open-app';
import { countCoverage } from './support/reference-model';
import { setHorizon } from './support/set-horizon';
import { test } from './support/test';

test('the track record counts the windows of the server’s closes', async ({ page, today }) => {
  const expected = countCoverage(await fetchCloses(page, 'CORN'), 30, today);
  await openApp(page);
  await openTab(page, 'Case Studies');

  for (const [label, heldCount] of [
    ['Inside 68%', expected.inside68Count],
    ['Above lower 90%', expected.aboveLowerCount],
    ['Below upper 90%', expected.belowUpperCount],
    ['Inside both', expected.insideBothCount],
  ]) {
    await expect(getLabelled(page, new RegExp(`^${label}: `))).toContainText(
      `${heldCount} of ${expected.windowCount}`,
    );
  }
});

test('the track record on Analysis follows the horizon', async ({ page, today }) => {
  const { inside68Count, windowCount } = countCoverage(await fetchCloses(page, 'WEAT'), 14, today);
  await openApp(page);
  await openAnalysis(page, 'WEAT');

  await setHorizon(page, 14);

  await expect(getButton(page, /held in/)).toContainText(
    `held in ${inside68Count} of ${windowCount} past 14-day windows`,
  );
});

test('the worst miss opens as a case study that missed its boundaries', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Case Studies');

  await getButton(page, 'Worst miss').click();

  await expect(getLabelled(page, /^90% boundaries: .*, Missed$/)).toBeVisible();
});

test('the curve works when ten years of closes cannot be loaded', async ({ page }) => {
  await page.route(/\/history\?.*days=3660/, (route) => route.abort());
  await openApp(page);

  await openAnalysis(page, 'CORN');

  await expect(getText(page, 'The track record could not be loaded.')).toBeVisible();
  await expect(page.getByTestId('readout-above')).toHaveValue(/%$/);
});
