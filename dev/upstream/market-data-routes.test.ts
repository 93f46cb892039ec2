import { afterEach, describe, expect, it, vi } from 'vitest';

import { FIXTURE_SYMBOLS } from '../fixtures/symbols';
import { createMarketDataRoutes } from './market-data-routes';
import { getSyntheticCloses } from './synthetic-closes';

const routes = createMarketDataRoutes(getSyntheticCloses);
const headers = { 'APCA-API-KEY-ID': 'id', 'APCA-API-SECRET-KEY': 'secret' };

async function getJson(url) {
  return (await routes.request(url, { headers })).json();
}

afterEach(() => vi.useRealTimers());

describe('snapshots', () => {
  it('quotes the last close against the one before it', async () => {
    expect(await getJson('/snapshots?symbols=SOYB')).toMatchObject({
      SOYB: { latestTrade: { p: 21.34 }, prevDailyBar: { c: 21.22 } },
    });
  });

  it('gives null for an unknown symbol', async () => {
    expect(await getJson('/snapshots?symbols=NOSUCH')).toEqual({ NOSUCH: null });
  });

  it.each([
    [FIXTURE_SYMBOLS.rateLimited, 429],
    [FIXTURE_SYMBOLS.serverError, 500],
    ['BRK-B', 400],
  ])('replies to %s with status %i', async (symbol, status) => {
    expect((await routes.request(`/snapshots?symbols=${symbol}`, { headers })).status).toBe(status);
  });

  it('refuses a request without keys', async () => {
    expect((await routes.request('/snapshots?symbols=SPY')).status).toBe(403);
  });
});

describe('bars', () => {
  it.each([
    ['includes', 'during the session', '2027-01-13T17:00:00Z', '2027-01-13T05:00:00Z'],
    ['omits', 'after the close', '2027-07-14T20:30:00Z', '2027-07-13T04:00:00Z'],
  ])("%s today's bar %s", async (_verb, _period, now, expectedTimestamp) => {
    vi.setSystemTime(now);

    const { bars } = await getJson('/bars?symbols=SPY&start=2027-01-04');

    expect(bars.SPY.at(-1).t).toBe(expectedTimestamp);
  });

  it('continues from next_page_token to a last page without one', async () => {
    vi.setSystemTime('2027-01-09T17:00:00Z');
    const url = '/bars?symbols=SPY&start=2027-01-04&limit=3';

    const firstPage = await getJson(url);
    const lastPage = await getJson(`${url}&page_token=${firstPage.next_page_token}`);

    expect(lastPage).toMatchObject({
      bars: { SPY: [{ t: '2027-01-07T05:00:00Z' }, { t: '2027-01-08T05:00:00Z' }] },
      next_page_token: null,
    });
  });
});
