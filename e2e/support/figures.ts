import type { Locator, Page } from '@playwright/test';

/** The visible element with exactly this accessibility label. */
export function getLabelled(scope: Page | Locator, label: string | RegExp): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** The visible text. Screens further back in the stack stay in the document, hidden. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

/** The unsigned dollar amount of the figure that is announced as "`label`: …". */
export async function readDollars(scope: Page | Locator, label: string): Promise<number> {
  const text = await getLabelled(scope, new RegExp(`^${label}: `)).innerText();
  return Number(text.slice(text.indexOf('$') + 1).replaceAll(',', ''));
}
