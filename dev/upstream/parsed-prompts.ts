import { CANNED_PROMPTS } from '../fixtures/prompts';

const EMPTY_PROMPT = {
  symbol: null,
  target: null,
  rangeLow: null,
  rangeHigh: null,
  days: null,
  movePct: null,
};

function countDaysToMonthEnd(today: string): number {
  const date = new Date(today);
  const monthEnd = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0));
  return Math.max(1, monthEnd.getUTCDate() - date.getUTCDate());
}

/** The model's reading of a canned prompt, or null for any other text. */
export function getParsedPrompt(text: string, today: string) {
  switch (text) {
    case CANNED_PROMPTS.range: {
      const days = countDaysToMonthEnd(today);
      return { ...EMPTY_PROMPT, symbol: 'SPY', rangeLow: 540, rangeHigh: 560, days };
    }
    case CANNED_PROMPTS.target:
      return { ...EMPTY_PROMPT, symbol: 'NVDA', target: 200, days: 14 };
    case CANNED_PROMPTS.percentMove:
      return { ...EMPTY_PROMPT, symbol: 'CORN', movePct: -5, days: 30 };
    case CANNED_PROMPTS.modelOnly:
      return { ...EMPTY_PROMPT, symbol: 'AAPL', movePct: 10, days: 14 };
    default:
      return null;
  }
}
