import type { Page } from '@playwright/test';

import { transformReplies, type DailyClose } from './api';
import { addDays, isWeekday } from './dates';

interface Settlement {
  /** The later date to which the device's clock moves. */
  date: string;
  /** Per symbol, every close between the server's last and `date`, before any split. */
  prices: Record<string, number>;
  /** A split during that period divides the whole history by this ratio. */
  splitRatio?: number;
}

/** Moves the device to a later date and extends the server's histories to it. Relaunch after it. */
export async function stageSettlement(page: Page, settlement: Settlement): Promise<void> {
  const { date: deviceDate, prices, splitRatio = 1 } = settlement;

  function extendCloses(closes: DailyClose[], price: number): DailyClose[] {
    const laterCloses = [];
    for (let date = addDays(closes.at(-1)!.date, 1); date < deviceDate; date = addDays(date, 1)) {
      if (isWeekday(date)) laterCloses.push({ date, close: price });
    }
    return [...closes, ...laterCloses].map((row) => ({ ...row, close: row.close / splitRatio }));
  }

  await transformReplies<{ symbol: string; closes: DailyClose[] }>(page, /\/history\?/, (body) => {
    const price = prices[body.symbol];
    return price === undefined ? body : { ...body, closes: extendCloses(body.closes, price) };
  });
  await page.clock.setSystemTime(`${deviceDate}T17:00:00Z`);
}
