const SQRT_TWO_PI = Math.sqrt(2 * Math.PI);

export function calculateNormalDensity(x: number): number {
  'worklet';
  return Math.exp(-0.5 * x * x) / SQRT_TWO_PI;
}

/**
 * The upper tail probability divided by the density, for finite x >= 0. The rational function is
 * approximation 5666 of Hart, Computer Approximations (1968).
 */
export function calculateMillsRatio(x: number): number {
  'worklet';
  let numerator = 0.0352624965998911 * x + 0.700383064443688;
  numerator = (numerator * x + 6.37396220353165) * x + 33.912866078383;
  numerator = (numerator * x + 112.079291497871) * x + 221.213596169931;
  numerator = numerator * x + 220.206867912376;
  let denominator = (0.0883883476483184 * x + 1.75566716318264) * x + 16.064177579207;
  denominator = (denominator * x + 86.7807322029461) * x + 296.564248779674;
  denominator = (denominator * x + 637.333633378831) * x + 793.826512519948;
  denominator = denominator * x + 440.413735824752;
  return (SQRT_TWO_PI * numerator) / denominator;
}

/** The standard normal CDF at x, for a caller that already has the density at x. */
export function calculateCdfFromDensity(x: number, density: number): number {
  'worklet';
  // Far from the mean the density underflows, and the Mills ratio's polynomials can overflow.
  if (density === 0) return x > 0 ? 1 : 0;
  return x > 0 ? 1 - density * calculateMillsRatio(x) : density * calculateMillsRatio(-x);
}

/** The standard normal CDF, with an absolute error below 1e-12. */
export function calculateNormalCdf(x: number): number {
  'worklet';
  return calculateCdfFromDensity(x, calculateNormalDensity(x));
}
