import type { Page } from '@playwright/test';

import { API_PORT } from './ports';

export interface DailyClose {
  date: string;
  close: number;
}

/** Matches every request from the app to the server. */
export const API_URL_PATTERN = /\/(quotes?\?|history\?|ai\/)/;

/** Ten years of closes from the server, oldest first. */
export async function fetchCloses(page: Page, symbol: string): Promise<DailyClose[]> {
  const response = await page.request.get(`http://127.0.0.1:${API_PORT}/history`, {
    params: { symbol, days: 3660 },
    failOnStatusCode: true,
  });
  return (await response.json()).closes;
}

/** Returns a list that receives the path and query of each later request to the server. */
export function recordApiRequests(page: Page): string[] {
  const paths: string[] = [];
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (API_URL_PATTERN.test(request.url())) paths.push(pathname + search);
  });
  return paths;
}

/** Passes the server's replies to requests that match `urlPattern` through `transformBody`. */
export async function transformReplies<Body>(
  page: Page,
  urlPattern: RegExp,
  transformBody: (body: Body) => Body,
): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });
}

/** Fails every request to the server. Unlike `setOffline`, it still allows a relaunch. */
export async function disconnectServer(page: Page): Promise<void> {
  await page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'));
}
