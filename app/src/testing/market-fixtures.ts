import type { DailyClose, Quote } from '../api/generated';
import { DAY_MS } from './clock';

interface ClosesOptions {
  firstDate?: string;
  lastDate?: string;
  /** The last close. */
  price?: number;
  hv30?: number;
}

/** A close for each weekday, alternating between two prices so that every window has `hv30`. */
export function createCloses({
  firstDate = '2025-01-02',
  lastDate = '2027-01-12',
  price = 100,
  hv30 = 0.2,
}: ClosesOptions = {}): DailyClose[] {
  const dates: string[] = [];
  for (let time = Date.parse(lastDate); time >= Date.parse(firstDate); time -= DAY_MS) {
    const date = new Date(time);
    if (date.getUTCDay() % 6 !== 0) dates.push(date.toISOString().slice(0, 10));
  }
  // Thirty alternating returns of ±r have a sample variance of r² × 30 / 29.
  const otherPrice = price * Math.exp(hv30 / Math.sqrt((252 * 30) / 29));
  return dates.map((date, index) => ({ date, close: index % 2 ? otherPrice : price })).reverse();
}

/** Multiplies each close on or after `fromDate` by `factor`. */
export function scaleCloses(closes: DailyClose[], factor: number, fromDate = ''): DailyClose[] {
  return closes.map(({ date, close }) => ({
    date,
    close: date >= fromDate ? close * factor : close,
  }));
}

export function createQuote(symbol: string, price: number, timestamp: string): Quote {
  return {
    symbol,
    price,
    change: price * 0.2,
    changePct: 25,
    prevClose: price * 0.8,
    fetchedAt: timestamp,
    tradedAt: timestamp,
    delayMinutes: 0,
    isStale: false,
  };
}
