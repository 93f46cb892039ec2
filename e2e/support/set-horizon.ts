import { expect, type Page } from '@playwright/test';

import { MAX_HORIZON_DAYS, MIN_HORIZON_DAYS } from '../../app/src/engine/calendar/expiration';
import { dragTouch, getBoundingBox } from './touch';

// The thumb's center travels the slider's width less this size, which is fixed in the browser.
const THUMB_SIZE = 20;

/** Drags the horizon slider of the screen in front to `days`. */
export async function setHorizon(page: Page, days: number): Promise<void> {
  // Screens further back in the stack stay in the document, before the one in front.
  const slider = page.getByRole('slider', { name: 'Horizon' }).last();
  const label = page.getByTestId('horizon-days').filter({ visible: true }).last();
  const box = await getBoundingBox(slider);

  function getThumbCenter(dayCount: number) {
    const fraction = (dayCount - MIN_HORIZON_DAYS) / (MAX_HORIZON_DAYS - MIN_HORIZON_DAYS);
    return {
      x: box.x + THUMB_SIZE / 2 + fraction * (box.width - THUMB_SIZE),
      y: box.y + box.height / 2,
    };
  }

  const currentDays = Number.parseInt(await label.innerText(), 10);
  await dragTouch(page, getThumbCenter(currentDays), getThumbCenter(days));
  await expect(label).toHaveText(days === 1 ? '1 day' : `${days} days`);
}
