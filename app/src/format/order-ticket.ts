import type { CreditSpread } from '../engine/options/credit-spread';
import { formatFullDate } from './dates';
import { formatDollars, formatPrice } from './numbers';

export const CREDIT_SPREAD_NAMES = { bullPut: 'Bull put spread', bearCall: 'Bear call spread' };

/** The order as text, one leg per line. */
export function formatOrderTicket(
  symbol: string,
  spread: CreditSpread,
  isBrokerCredit: boolean,
): string {
  const expiration = formatFullDate(spread.expirationDate);
  const legLines = spread.legs.map(({ quantity, strike, optionType }) => {
    const side = quantity < 0 ? 'Sell' : 'Buy';
    return `${side} to open ${Math.abs(quantity)} ${symbol} ${expiration} ${formatDollars(strike)} ${optionType}`;
  });
  return [
    `${symbol} ${CREDIT_SPREAD_NAMES[spread.strategy].toLowerCase()}`,
    ...legLines,
    `Net credit ${formatPrice(spread.credit)} per share (${isBrokerCredit ? 'broker quote' : 'theoretical'})`,
    `Max loss ${formatDollars(spread.maxLoss)}, breakeven ${formatPrice(spread.breakeven)}`,
  ].join('\n');
}
