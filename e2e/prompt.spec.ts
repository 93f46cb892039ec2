import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { CANNED_PROMPTS, MODEL_FAILURE_WORDS } from '../dev/fixtures/prompts';
import { transformReplies } from './support/api';
import { countDaysLeftInMonth } from './support/dates';
import { getLabelled, getText } from './support/figures';
import { submitPrompt } from './support/navigation';
import { openApp } from './support/open-app';
import { getColorDistance, getPixel, measureColumnHeights } from './support/pixels';
import { test } from './support/test';

/** The fake model fails on any text but its canned prompts. */
const LOCAL_RANGE_PROMPT = `${CANNED_PROMPTS.range}?`;

/** 11 PM in New York, when the date in UTC is already in the next month. */
const MONTH_END_TIME = '2027-04-01T03:00:00Z';

/** The color difference across the rightmost marker line, just above the axis. */
async function measureShadingContrast(page: Page): Promise<number> {
  const canvas = page.getByRole('slider', { name: 'Bell curve' }).locator('canvas');
  const image = PNG.sync.read(await canvas.screenshot());
  const { width, height } = image;
  // Only marker lines reach the top of the chart.
  const markerX = measureColumnHeights(image, { x: 2, y: 2, width: width - 4, height: 2 })
    .map((columnHeight) => columnHeight > 0)
    .lastIndexOf(true);
  return getColorDistance(
    getPixel(image, markerX - 4, height - 6),
    getPixel(image, markerX + 6, height - 6),
  );
}

async function expectSpyRange(page: Page, horizonDays: number): Promise<void> {
  await expect(page.getByRole('heading', { name: 'SPY' })).toBeVisible();
  await expect(getLabelled(page, /% settles between \$540 and \$560$/)).toBeVisible();
  await expect(page.getByTestId('horizon-days')).toHaveText(new RegExp(`^${horizonDays} days?$`));
  await expect.poll(() => measureShadingContrast(page)).toBeGreaterThan(30);
}

test('acceptance 10: the model reads a SPY range for this month', async ({ page, today }) => {
  await openApp(page, { pro: true });
  await submitPrompt(page, CANNED_PROMPTS.range);

  await expect(getText(page, 'Read by the AI model')).toBeVisible();
  await expectSpyRange(page, Math.max(1, countDaysLeftInMonth(today)));
});

test('acceptance 10: the local parser reads it when the model fails', async ({ page, today }) => {
  await openApp(page, { pro: true });
  await submitPrompt(page, LOCAL_RANGE_PROMPT);

  await expect(getText(page, 'Read on this phone')).toBeVisible();
  await expectSpyRange(page, Math.max(1, countDaysLeftInMonth(today)));
});

test.describe('on the last day of a month', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime(MONTH_END_TIME);
    await openApp(page, { pro: true });
  });

  test('acceptance 10: the model’s one-day horizon opens', async ({ page }) => {
    // The server's clock is not the page's, so the reply gets the horizon for the page's date.
    await transformReplies<object>(page, /\/ai\/parse/, (prompt) => ({ ...prompt, days: 1 }));
    await submitPrompt(page, CANNED_PROMPTS.range);

    await expect(getText(page, 'Read by the AI model')).toBeVisible();
    await expectSpyRange(page, 1);
  });

  test('acceptance 10: the local parser reads this month as one day', async ({ page }) => {
    await submitPrompt(page, LOCAL_RANGE_PROMPT);

    await expect(getText(page, 'Read on this phone')).toBeVisible();
    await expectSpyRange(page, 1);
  });
});

test('a percent move from the model is resolved against spot', async ({ page }) => {
  await openApp(page, { pro: true });
  await submitPrompt(page, CANNED_PROMPTS.modelOnly);

  // AAPL is at 241.56, and the move is 10%.
  await expect(getLabelled(page, /% settles above \$265\.72$/)).toBeVisible();
});

test('the local parser takes over when the model refuses', async ({ page }) => {
  await openApp(page, { pro: true });
  await submitPrompt(page, `SPY above 560 in 10 days ${MODEL_FAILURE_WORDS.refusal}`);

  await expect(getText(page, 'Read on this phone as SPY · $560 · 10 days')).toBeVisible();
});

test('a horizon over 60 days is refused and the text is kept', async ({ page }) => {
  await openApp(page, { pro: true });
  await submitPrompt(page, 'SPY above 560 in 90 days');

  await expect(getText(page, '1 to 60 days')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your question' })).toHaveValue(
    'SPY above 560 in 90 days',
  );
});
