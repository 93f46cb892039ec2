const SQRT_TWO_PI = Math.sqrt(2 * Math.PI);

export function calculateNormalDensity(x: number): number {
  'worklet';
  return Math.exp(-0.5 * x * x) / SQRT_TWO_PI;
}

/**
 * The standard normal CDF at x, for a caller that already has the density at x.
 *
 * The tail is the density times the Mills ratio. The continued fraction is a minimax rational fit
 * of degree (5, 6) to that ratio on [0, 7.5], weighted by the density: the absolute error of the
 * CDF is below 1e-14.
 */
export function calculateCdfFromDensity(x: number, density: number): number {
  'worklet';
  const isUpper = x > 0;
  const distance = isUpper ? x : -x;
  let fraction = 267.1788010478124 / (distance + 17.453164344015477);
  fraction = -1.212520549579567 / (distance - 14.137639987917206 + fraction);
  fraction = 31.601072566079098 / (distance + 2.0027406366672178 + fraction);
  fraction = -17.128416532446163 / (distance + 8.647115263450972 + fraction);
  fraction = 1.125023800062935 / (distance + 1.815641336534709 + fraction);
  const tail = (density * 0.9998952958834733) / (distance - 0.00511431501134932 + fraction);
  return isUpper ? 1 - tail : tail;
}

/** The standard normal CDF. */
export function calculateNormalCdf(x: number): number {
  'worklet';
  return calculateCdfFromDensity(x, calculateNormalDensity(x));
}

/** The upper tail probability divided by the density, for x >= 0. */
export function calculateMillsRatio(x: number): number {
  return calculateCdfFromDensity(-x, 1);
}
