import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';

const SETTLE_INTERVAL_MILLISECONDS = 300;

/** Writes `screenshots/<project>/<name>.png` once two consecutive captures are equal. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  const filePath = path.join(
    ROOT_DIRECTORY,
    'screenshots',
    test.info().project.name,
    `${name}.png`,
  );
  let previousImage = await page.screenshot({ animations: 'disabled' });

  await expect(async () => {
    await page.waitForTimeout(SETTLE_INTERVAL_MILLISECONDS);
    const image = await page.screenshot({ animations: 'disabled', path: filePath });
    const isSettled = image.equals(previousImage);
    previousImage = image;
    expect(isSettled, `${name} is still animating`).toBe(true);
  }).toPass({ intervals: [0], timeout: 15_000 });
}
