import { expect, test } from '@playwright/test';

import { CANNED_PROMPTS, MODEL_FAILURE_WORDS } from '../../dev/fixtures/prompts';
import { FIXTURE_SYMBOLS } from '../../dev/fixtures/symbols';
import { captureScreenshot } from '../support/capture-screenshot';
import { closeSheet, getButton, goBack, openAnalysis, submitPrompt } from '../support/navigation';
import { openApp } from '../support/open-app';
import { setHorizon } from '../support/set-horizon';
import { getBoundingBox } from '../support/touch';
import { captureAllPages } from './support';

test.beforeEach(({ page }) => openApp(page, { pro: true }));

test('analysis and its sheets', async ({ page }) => {
  await openAnalysis(page, 'SPY');
  await expect(getButton(page, /held in/)).toBeAttached();
  const curve = await getBoundingBox(page.getByRole('slider', { name: 'Bell curve' }));
  await page.touchscreen.tap(curve.x + curve.width * 0.4, curve.y + curve.height / 2);
  await captureAllPages(page, 'analysis');

  await getButton(page, 'Speak briefing').click();
  await captureScreenshot(page, 'briefing');
  await closeSheet(page);

  await getButton(page, 'Share card').click();
  await expect(getButton(page, 'Share again')).toBeVisible();
  await captureScreenshot(page, 'share-card');
  await closeSheet(page);

  await getButton(page, /^Expected move/).click();
  await captureScreenshot(page, 'glossary');
  await closeSheet(page);

  await getButton(page, /held in/).click();
  await captureAllPages(page, 'historical-coverage');
  await goBack(page);

  await getButton(page, /^HV30/).click();
  await captureScreenshot(page, 'volatility');
  await page.getByRole('radio', { name: 'Your IV' }).click();
  await page.getByRole('textbox', { name: /^Implied volatility/ }).fill('27.5');
  await captureScreenshot(page, 'volatility-implied');
  await closeSheet(page);
  await captureScreenshot(page, 'analysis-implied');
});

for (const symbol of [FIXTURE_SYMBOLS.lowPrice, FIXTURE_SYMBOLS.highPrice]) {
  test(`${symbol} at the shortest and longest horizon`, async ({ page }) => {
    await openAnalysis(page, symbol);
    for (const days of [1, 60]) {
      await setHorizon(page, days);
      await captureScreenshot(page, `analysis-${symbol}-${days}d`);
    }
  });
}

test('quiet market', async ({ page }) => {
  await openAnalysis(page, FIXTURE_SYMBOLS.lowVolatility);
  await page.getByText('Unusually quiet.').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'analysis-quiet');
});

test('prompt', async ({ page }) => {
  const question = page.getByRole('textbox', { name: 'Your question' });
  await submitPrompt(page, 'corn above 450 by friday');
  await expect(page.getByText(/too far away/)).toBeVisible();
  await question.blur();
  await captureScreenshot(page, 'prompt-refused');
  await question.fill(`spy 560 ${MODEL_FAILURE_WORDS.timeout}`);
  await getButton(page, 'Ask').click();
  await captureScreenshot(page, 'prompt-pending');
  await question.fill(CANNED_PROMPTS.range);
  await getButton(page, 'Ask').click();
  await expect(page.getByText(/^settles between/)).toBeVisible();
  await captureScreenshot(page, 'prompt-range');
  await getButton(page, 'Share card').click();
  await expect(getButton(page, 'Share again')).toBeVisible();
  await captureScreenshot(page, 'share-card-range');
  await closeSheet(page);
  await goBack(page);

  await submitPrompt(page, CANNED_PROMPTS.percentMove);
  await expect(page.getByText(/^settles below/)).toBeVisible();
  await captureScreenshot(page, 'prompt-target');
  await setHorizon(page, 1);
  await captureScreenshot(page, 'prompt-target-outside');
});
