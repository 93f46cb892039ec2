import { expect, type Page } from '@playwright/test';

import { FIXTURE_SYMBOLS } from '../dev/fixtures/symbols';
import { REFERENCE_TIME } from './support/dates';
import { getLabelled, getText } from './support/figures';
import { getButton, openAnalysis, openDesk } from './support/navigation';
import { openApp } from './support/open-app';
import { setHorizon } from './support/set-horizon';
import { test } from './support/test';

async function openAnalysisAt(page: Page, time: string): Promise<void> {
  await page.clock.setSystemTime(time);
  await openApp(page, { pro: true });
  await openAnalysis(page, FIXTURE_SYMBOLS.hundred);
}

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a level with a decimal comma is read as a decimal', async ({ page }) => {
    await openAnalysisAt(page, REFERENCE_TIME);
    await openDesk(page, 'What-If Desk');

    await page.getByRole('textbox', { name: 'Resistance' }).fill('104,5');

    // Computed with Python's statistics.NormalDist.
    await expect(getLabelled(page, '23,2% settles above $104,50')).toBeVisible();
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an expiration keeps its calendar date', async ({ page }) => {
    await openAnalysisAt(page, REFERENCE_TIME);
    await setHorizon(page, 37);

    await expect(getText(page, 'Expires Fri, Feb 19')).toBeVisible();
  });
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('days to expiration count from the date in New York', async ({ page }) => {
    // January 14 in Tokyo and in UTC, but January 13 in New York.
    await openAnalysisAt(page, '2027-01-14T01:30:00Z');
    await setHorizon(page, 35);

    await getButton(page, 'Match expiration').click();

    await expect(page.getByTestId('horizon-days')).toHaveText('37 days');
    await expect(getText(page, 'Expires Fri, Feb 19')).toBeVisible();
  });
});

test('an expiration on Good Friday moves to Thursday', async ({ page }) => {
  await openAnalysisAt(page, '2027-02-24T17:00:00Z');
  await setHorizon(page, 30);

  await expect(getText(page, 'Expires Thu, Mar 25')).toBeVisible();
});

test('the horizon date advances when midnight passes in New York', async ({ page }) => {
  await openAnalysisAt(page, '2027-01-13T04:55:00Z');
  await setHorizon(page, 28);
  await expect(getText(page, 'Curve ends Tue, Feb 9')).toBeVisible();

  await page.clock.fastForward('10:00');

  await expect(getText(page, 'Curve ends Wed, Feb 10')).toBeVisible();
});
