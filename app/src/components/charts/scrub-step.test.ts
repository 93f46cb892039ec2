import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Distribution } from '../../engine/probability/distribution';
import { DISTRIBUTION, distributionArbitrary, PROPERTY_OPTIONS } from '../../engine/test-support';
import { createCurveGeometry, type CurveGeometry } from './curve-geometry';
import { getScrubStep, snapPrice } from './scrub-step';

function createGeometry(overrides: Partial<Distribution>): CurveGeometry {
  return createCurveGeometry({ ...DISTRIBUTION, ...overrides }, { width: 360, height: 200 }, []);
}

describe('getScrubStep', () => {
  it.each([
    [20, 0.5],
    [100, 1],
    [550, 5],
  ])('on a wide axis around %d is the strike increment %d', (spot, expected) => {
    expect(getScrubStep(createGeometry({ spot, volatility: 0.8 }))).toBe(expected);
  });

  it('is finer than the strike increment on an axis that spans $8', () => {
    expect(getScrubStep(createGeometry({ days: 1 }))).toBe(0.1);
  });

  it('is never below one cent', () => {
    expect(getScrubStep(createGeometry({ spot: 0.5, days: 1 }))).toBe(0.01);
  });

  it('always divides the strike increment, so every strike is reachable', () => {
    fc.assert(
      fc.property(distributionArbitrary, (distribution) => {
        const { spot } = distribution;
        const incrementCents = spot < 25 ? 50 : spot <= 200 ? 100 : 500;
        const stepCents = Math.round(getScrubStep(createGeometry(distribution)) * 100);
        expect(incrementCents % stepCents).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('snapPrice', () => {
  // The axis runs from 78.41 to 127.54.
  const geometry = createGeometry({ days: 60 });

  it.each([
    [100.4, 1, 100],
    [100.6, 1, 101],
    [100.3, 0.5, 100.5],
    [103, 5, 105],
  ])('rounds %d at step %d to %d', (price, step, expected) => {
    expect(snapPrice(geometry, price, step)).toBe(expected);
  });

  it.each([
    [-50, 78.5],
    [500, 127.5],
  ])('stops %d at the end of the axis, %d', (price, expected) => {
    expect(snapPrice(geometry, price, 0.5)).toBe(expected);
  });

  it('never returns zero, which has no log price', () => {
    expect(snapPrice(createGeometry({ spot: 1, volatility: 3 }), 0, 0.5)).toBe(0.5);
  });
});
