import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 10;

/** Scrolls `locator` into view and returns its bounding box. */
export async function getBoundingBox(locator: Locator) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** Puts a finger down at `start` and keeps it there. Playwright's own touchscreen only taps. */
export async function startTouch(page: Page, start: Point) {
  // Chromium otherwise treats a drag to the right as its own back gesture and leaves the app.
  await page.addStyleTag({ content: 'html, body { overscroll-behavior: none }' });
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  let position = start;

  return {
    async moveTo(end: Point, moveCount = MOVE_COUNT): Promise<void> {
      for (let index = 1; index <= moveCount; index++) {
        const point = {
          x: position.x + ((end.x - position.x) * index) / moveCount,
          y: position.y + ((end.y - position.y) * index) / moveCount,
        };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
      position = end;
    },

    async release(): Promise<void> {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

/** Drags one finger from `start` to `end`, in viewport coordinates, and lifts it. */
export async function dragTouch(page: Page, start: Point, end: Point): Promise<void> {
  const touch = await startTouch(page, start);
  await touch.moveTo(end);
  await touch.release();
}

/** Drags from the right edge of `locator` to the left by `distance` pixels. */
export async function swipeLeft(locator: Locator, distance: number): Promise<void> {
  const box = await getBoundingBox(locator);
  const start = { x: box.x + box.width - 20, y: box.y + box.height / 2 };
  await dragTouch(locator.page(), start, { ...start, x: start.x - distance });
}
