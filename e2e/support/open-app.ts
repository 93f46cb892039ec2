import type { Page } from '@playwright/test';

/** The dev entry point's query parameters. */
interface AppOptions {
  pro?: boolean;
  /** `pending` shows the disclaimer, as on a fresh install. The default is `accepted`. */
  disclaimer?: 'accepted' | 'pending';
  /** The risk-free rate in percent. */
  rate?: number;
  /** The store's reply to a purchase. */
  purchase?: 'granted' | 'pending' | 'cancelled' | 'failed';
  store?: 'unreachable';
}

/** Launches the app. A second call in one test is a relaunch: stored records remain. */
export async function openApp(page: Page, options: AppOptions = {}): Promise<void> {
  const { pro = false, disclaimer = 'accepted', rate, purchase, store } = options;
  const query = new URLSearchParams();
  if (pro) query.set('pro', 'true');
  if (disclaimer === 'accepted') query.set('disclaimer', disclaimer);
  if (rate !== undefined) query.set('rate', String(rate));
  if (purchase) query.set('purchase', purchase);
  if (store) query.set('store', store);
  await page.goto(`/?${query}`);
}
