import { CENTS_PER_DOLLAR } from './money';

interface WeightedPremium {
  /** Signed contracts of the leg in one unit of the position. */
  ratio: number;
  /** Dollars per share, unrounded. */
  premium: number;
}

/**
 * Rounds each premium up or down to a cent so that the legs sum to the rounded net premium (the
 * largest remainder method). Rounding each leg alone can miss the net premium by a cent.
 */
export function roundPremiums(legs: readonly WeightedPremium[]): number[] {
  const roundedLegs = legs.map(({ ratio, premium }) => {
    const exactCents = Math.max(0, premium * CENTS_PER_DOLLAR);
    const cents = Math.round(exactCents);
    return { ratio, cents, remainder: ratio * (exactCents - cents) };
  });

  const missingCents = Math.round(roundedLegs.reduce((sum, leg) => sum + leg.remainder, 0));
  const direction = Math.sign(missingCents);
  const candidates = roundedLegs
    .filter((leg) => leg.remainder * direction > 0)
    .sort((first, second) => Math.abs(second.remainder) - Math.abs(first.remainder));

  let unassignedCents = Math.abs(missingCents);
  for (const leg of candidates) {
    if (Math.abs(leg.ratio) <= unassignedCents) {
      leg.cents += direction * Math.sign(leg.ratio);
      unassignedCents -= Math.abs(leg.ratio);
    }
  }
  return roundedLegs.map(({ cents }) => cents / CENTS_PER_DOLLAR);
}
