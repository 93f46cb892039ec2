import { countDaysBetween } from '../calendar/dates';
import { getExpirationDate } from '../calendar/expiration';
import type { Distribution } from '../probability/distribution';

export interface ContractTerms {
  expirationDate: string;
  daysToExpiration: number;
  /** The distribution on expirationDate. Every figure about a contract is computed from it. */
  expirationDistribution: Distribution;
}

/** The contract that matches a distribution whose `days` is the horizon. */
export function getContractTerms(distribution: Distribution, today: string): ContractTerms {
  const expirationDate = getExpirationDate(today, distribution.days);
  const daysToExpiration = countDaysBetween(today, expirationDate);
  return {
    expirationDate,
    daysToExpiration,
    expirationDistribution: { ...distribution, days: daysToExpiration },
  };
}
