// Expected figures for spot 100 and HV30 20% were computed with Python's statistics.NormalDist.

import { expect } from '@playwright/test';

import { SOYB_HV30 } from '../dev/fixtures/soyb';
import { FIXTURE_SYMBOLS } from '../dev/fixtures/symbols';
import { recordApiRequests } from './support/api';
import { getLabelled, getText } from './support/figures';
import { getButton, openAnalysis } from './support/navigation';
import { openApp } from './support/open-app';
import { setHorizon } from './support/set-horizon';
import { test } from './support/test';
import { dragTouch, getBoundingBox, startTouch } from './support/touch';

test('acceptance 2: HV30 of SOYB matches its fixture to four decimals', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('tile-SOYB').click();

  await expect(getText(page, `HV30 ${(SOYB_HV30 * 100).toFixed(2)}%`)).toBeVisible();
});

test('acceptance 3: the 30-day 1σ band at spot 100 and HV30 20% is 94.43–105.90', async ({
  page,
}) => {
  await openApp(page, { pro: true });
  await openAnalysis(page, FIXTURE_SYMBOLS.hundred);
  await setHorizon(page, 30);

  await expect(page.getByRole('slider', { name: 'Bell curve' })).toContainText(/94\.43.*105\.90/);
  await expect(getButton(page, /^Expected move/)).toContainText('$94.43 – $105.90');
});

test('acceptance 4: scrubbing to 100 at a zero rate shows 48.9% above and 51.1% below', async ({
  page,
}) => {
  await openApp(page, { pro: true, rate: 0 });
  await openAnalysis(page, FIXTURE_SYMBOLS.hundred);
  await setHorizon(page, 30);
  const curve = await getBoundingBox(page.getByRole('slider', { name: 'Bell curve' }));
  const center = { x: curve.x + curve.width / 2, y: curve.y + curve.height / 2 };

  // The cursor starts at spot, so it first moves away.
  const touch = await startTouch(page, center);
  await touch.moveTo({ ...center, x: center.x - 80 });
  await expect(page.getByTestId('readout-strike')).toHaveValue(/^\$9\d\./);
  await touch.moveTo(center);
  await touch.release();

  await expect(page.getByTestId('readout-strike')).toHaveValue('$100.00');
  await expect(page.getByTestId('readout-above')).toHaveValue('48.9%');
  await expect(page.getByTestId('readout-below')).toHaveValue('51.1%');
});

test('the slider redraws the bands without a request', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { pro: true });
  await openAnalysis(page, FIXTURE_SYMBOLS.hundred);
  await expect(getButton(page, /held in/)).toBeAttached();
  // The clock stops right after a quote poll, so the next poll cannot fall within the test.
  const poll = page.waitForResponse(/\/quote\?/);
  await page.clock.pauseAt(Date.now() + 60_000);
  await poll;
  const requests = recordApiRequests(page);

  await setHorizon(page, 60);
  await page.clock.runFor(1000);

  await expect(getButton(page, /^Expected move/)).toContainText('$92.21 – $108.45');
  await expect(getButton(page, /past 60-day windows/)).toBeAttached();
  expect(requests).toEqual([]);
});

test('a vertical drag on the curve scrolls the screen and leaves the cursor', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { pro: true });
  await openAnalysis(page, FIXTURE_SYMBOLS.hundred);
  const curve = page.getByRole('slider', { name: 'Bell curve' });
  const box = await getBoundingBox(curve);
  const start = { x: box.x + box.width / 4, y: box.y + box.height / 2 };

  await dragTouch(page, start, { ...start, y: start.y - 150 });

  await expect.poll(async () => (await curve.boundingBox())?.y).toBeLessThan(box.y - 100);
  await expect(page.getByTestId('readout-strike')).toHaveValue('$100.00');
});

for (const text of ['brk.b', 'BRK-B', '$brk/b']) {
  test(`a search for ${text} opens the class share BRK.B`, async ({ page }) => {
    await openApp(page, { pro: true });
    await openAnalysis(page, text);

    await expect(page.getByRole('heading', { name: 'BRK.B' })).toBeVisible();
    await expect(page.getByTestId('quote-price')).toHaveText('$472.45');
  });
}

test('a typed implied volatility replaces HV30 in the bands', async ({ page }) => {
  await openApp(page, { pro: true });
  await openAnalysis(page, FIXTURE_SYMBOLS.hundred);
  await setHorizon(page, 30);

  await getButton(page, /^HV30/).click();
  await page.getByRole('radio', { name: 'Your IV' }).click();
  await page.getByRole('textbox', { name: /^Implied volatility/ }).fill('40');

  await expect(getLabelled(page, /^Expected move/)).toContainText('$89.17 – $112.15');
});

test('a briefing shows its transcript for a muted phone', async ({ page }) => {
  await openApp(page, { pro: true });
  await openAnalysis(page, FIXTURE_SYMBOLS.hundred);
  await setHorizon(page, 30);

  await getButton(page, 'Speak briefing').click();

  await expect(page.getByRole('dialog')).toContainText(/94\.43.*105\.90.*92\.92.*107\.62/);
});
