import { readFile } from 'node:fs/promises';

import { expect, type Locator } from '@playwright/test';
import { PNG } from 'pngjs';

import { getButton, openAnalysis } from './support/navigation';
import { openApp } from './support/open-app';
import { measureColumnHeights, type Rectangle } from './support/pixels';
import { test } from './support/test';

/** The area of `image` that shows `part`, a descendant of the captured `card`. */
async function locateInImage(image: PNG, card: Locator, part: Locator): Promise<Rectangle> {
  // Both boxes are read in one frame, because the sheet may still be moving.
  const [cardBox, partBox] = await card.evaluate(
    (cardElement, partElement) =>
      [cardElement, partElement!].map((element) => element.getBoundingClientRect().toJSON()),
    await part.elementHandle(),
  );
  const scale = image.width / cardBox.width;
  return {
    x: (partBox.x - cardBox.x) * scale,
    y: (partBox.y - cardBox.y) * scale,
    width: partBox.width * scale,
    height: partBox.height * scale,
  };
}

test('acceptance 12: Share card shares a PNG with the curve and the disclaimer line', async ({
  page,
}) => {
  await openApp(page);
  await openAnalysis(page, 'CORN');

  // In the preview, a download stands in for the share sheet.
  const download = page.waitForEvent('download');
  await getButton(page, 'Share card').click();
  const image = PNG.sync.read(await readFile(await (await download).path()));

  expect(image.width).toBeGreaterThanOrEqual(1080);

  const card = page.getByTestId('share-card');
  const curve = measureColumnHeights(
    image,
    await locateInImage(image, card, card.locator('canvas')),
  );
  const getCurveHeight = (fraction: number) => curve[Math.round(fraction * curve.length)];
  expect(getCurveHeight(0.5), 'the peak').toBeGreaterThan(0.85);
  for (const fraction of [0.35, 0.65]) {
    expect(getCurveHeight(fraction), 'a shoulder').toBeGreaterThan(0.4);
    expect(getCurveHeight(fraction), 'a shoulder').toBeLessThan(0.75);
  }
  for (const fraction of [0.05, 0.95]) expect(getCurveHeight(fraction), 'a tail').toBeLessThan(0.1);

  const disclaimer = page.getByTestId('share-card-disclaimer');
  await expect(disclaimer).toContainText('Educational, not advice');
  const line = measureColumnHeights(image, await locateInImage(image, card, disclaimer));
  // Each run of filled columns is one letter, or a few that touch.
  const glyphCount = line.filter((height, index) => height > 0 && line[index - 1] === 0).length;
  expect(glyphCount, 'glyphs of the disclaimer line').toBeGreaterThan(30);
});
