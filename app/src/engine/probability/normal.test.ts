import { describe, expect, it } from 'vitest';

import { calculateNormalCdf, calculateNormalDensity } from './normal';

// Expected values are from mpmath at 30 digits.
describe('calculateNormalCdf', () => {
  it.each([
    [-8, 6.220960574271784e-16],
    [-5, 2.866515718791939e-7],
    [-3, 0.0013498980316300946],
    [-1.28155, 0.10000027475074158],
    [-0.5, 0.3085375387259869],
    [0, 0.5],
    [0.1, 0.539827837277029],
    [1, 0.8413447460685429],
    [2, 0.9772498680518208],
    [4.5, 0.9999966023268753],
    [7, 0.9999999999987201],
  ])('is accurate to 1e-12 at %f', (x, expected) => {
    expect(calculateNormalCdf(x)).toBeCloseTo(expected, 12);
  });

  it.each([
    [-Infinity, 0],
    [-1e100, 0],
    [1e100, 1],
    [Infinity, 1],
  ])('reaches its limit at %s', (x, expected) => {
    expect(calculateNormalCdf(x)).toBe(expected);
  });
});

describe('calculateNormalDensity', () => {
  it.each([
    [0, 0.3989422804014327],
    [-1.5, 0.12951759566589174],
  ])('is accurate to 1e-12 at %f', (x, expected) => {
    expect(calculateNormalDensity(x)).toBeCloseTo(expected, 12);
  });
});
