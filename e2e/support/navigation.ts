import { expect, type Locator, type Page } from '@playwright/test';

/** A visible button. A string must match the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: 'Home' | 'Saved' | 'Case Studies'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
}

export async function closeSheet(page: Page): Promise<void> {
  await getButton(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Submits the search on Home. */
export async function searchSymbol(page: Page, symbol: string): Promise<void> {
  const search = page.getByRole('textbox', { name: 'Search a symbol' });
  await search.fill(symbol);
  await search.press('Enter');
}

/** Opens Analysis from Home and waits for its curve. */
export async function openAnalysis(page: Page, symbol: string): Promise<void> {
  await searchSymbol(page, symbol);
  await expect(page.getByTestId('readout-strike')).toHaveValue(/^\$/);
}

/** Opens a desk from Analysis and waits for it. */
export async function openDesk(page: Page, name: 'Strategy Desk' | 'What-If Desk'): Promise<void> {
  await getButton(page, name).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Submits a prompt on Home. */
export async function submitPrompt(page: Page, text: string): Promise<void> {
  await getButton(page, 'Ask a question').click();
  await page.getByRole('textbox', { name: 'Your question' }).fill(text);
  await getButton(page, 'Ask').click();
}

/** Presses the "Save setup" button in `scope` and confirms its sheet. */
export async function saveSetup(
  page: Page,
  scope: Page | Locator = page,
  note = '',
): Promise<void> {
  await getButton(scope, 'Save setup').click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill(note);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the broker's price on a spread's card and types the credit per share. */
export async function enterBrokerCredit(spread: Locator, credit: string): Promise<void> {
  await getButton(spread, /broker’s price/).click();
  await spread.getByRole('textbox', { name: 'Credit per share' }).fill(credit);
}
