export const CENTS_PER_DOLLAR = 100;
export const SHARES_PER_CONTRACT = 100;

export function roundToCent(dollars: number): number {
  // Adding 0 turns -0 into 0, which would otherwise be formatted with a minus sign.
  return Math.round(dollars * CENTS_PER_DOLLAR) / CENTS_PER_DOLLAR + 0;
}
