import { getNewYorkDate } from '@corridor/app/src/engine/calendar/dates';
import type { DailyClose } from '@corridor/app/src/engine/probability/volatility';
import { Hono, type HonoRequest, type MiddlewareHandler } from 'hono';

import { FIXTURE_SYMBOLS } from '../fixtures/symbols';
import type { ClosesSource } from './closes-source';
import { waitPastTimeouts } from './delay';
import { CLOSING_HOUR, getNewYorkInstant, getUnfinishedSessionDate } from './sessions';

// Less than ten years of bars, so that a client must follow next_page_token.
const MAX_PAGE_SIZE = 1000;
const SYMBOL_PATTERN = /^[A-Z][A-Z0-9.]*$/;

function getSymbols(request: HonoRequest): string[] {
  return (request.query('symbols') ?? '').split(',');
}

function createBar({ date, close }: DailyClose) {
  const t = getNewYorkInstant(date, 0).toISOString().replace('.000Z', 'Z');
  return { t, o: close, h: close, l: close, c: close, v: 41_000, n: 380, vw: close };
}

/** The latest trade is the last close, so a quote does not depend on the date or time of day. */
function createSnapshot(closes: DailyClose[]) {
  const [last, previous] = [closes.at(-1), closes.at(-2)];
  if (!last) return null;
  return {
    latestTrade: { p: last.close, t: getNewYorkInstant(last.date, CLOSING_HOUR).toISOString() },
    dailyBar: createBar(last),
    prevDailyBar: previous ? createBar(previous) : null,
  };
}

function appendUnfinishedSession(closes: DailyClose[], now: Date) {
  const date = getUnfinishedSessionDate(now);
  const last = closes.at(-1);
  return date && last ? [...closes, { date, close: last.close }] : closes;
}

const validateRequest: MiddlewareHandler = async (context, next) => {
  if (!context.req.header('APCA-API-KEY-ID') || !context.req.header('APCA-API-SECRET-KEY')) {
    return context.json({ message: 'forbidden' }, 403);
  }
  const invalidSymbol = getSymbols(context.req).find((symbol) => !SYMBOL_PATTERN.test(symbol));
  if (invalidSymbol !== undefined) {
    return context.json({ message: `invalid symbol: ${invalidSymbol}` }, 400);
  }
  return next();
};

const simulateFailures: MiddlewareHandler = async (context, next) => {
  const symbols = getSymbols(context.req);
  if (symbols.includes(FIXTURE_SYMBOLS.rateLimited)) {
    // The server stops calling for every symbol until the reset, so the reset is kept near.
    return context.json({ message: 'too many requests.' }, 429, {
      'X-RateLimit-Limit': '200',
      'X-RateLimit-Remaining': '0',
      'X-RateLimit-Reset': String(Math.round(Date.now() / 1000) + 1),
    });
  }
  if (symbols.includes(FIXTURE_SYMBOLS.serverError)) {
    return context.json({ message: 'internal server error' }, 500);
  }
  if (symbols.includes(FIXTURE_SYMBOLS.slow)) await waitPastTimeouts();
  return next();
};

/** The snapshot and daily bar routes of Alpaca Market Data v2. */
export function createMarketDataRoutes(getCloses: ClosesSource) {
  return new Hono()
    .use(validateRequest, simulateFailures)
    .get('/snapshots', (context) => {
      const today = getNewYorkDate(new Date());
      const entries = getSymbols(context.req).map((symbol) => [
        symbol,
        createSnapshot(getCloses(symbol, today)),
      ]);
      return context.json(Object.fromEntries(entries));
    })
    .get('/bars', (context) => {
      const now = new Date();
      const today = getNewYorkDate(now);
      const { start = today, end = today, limit, page_token: pageToken } = context.req.query();
      const rows = getSymbols(context.req)
        .flatMap((symbol) =>
          appendUnfinishedSession(getCloses(symbol, today), now).map((row) => ({ symbol, ...row })),
        )
        .filter(({ date }) => date >= start.slice(0, 10) && date <= end.slice(0, 10));

      const startIndex = Number(pageToken ?? 0);
      const endIndex = startIndex + Math.min(Number(limit ?? MAX_PAGE_SIZE), MAX_PAGE_SIZE);
      const bars: Record<string, ReturnType<typeof createBar>[]> = {};
      for (const row of rows.slice(startIndex, endIndex)) {
        (bars[row.symbol] ??= []).push(createBar(row));
      }
      return context.json({
        bars,
        next_page_token: endIndex < rows.length ? String(endIndex) : null,
      });
    });
}
