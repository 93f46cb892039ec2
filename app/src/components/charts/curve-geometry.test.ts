import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createDoubleArbitrary,
  DISTRIBUTION,
  distributionArbitrary,
  PROPERTY_OPTIONS,
} from '../../engine/test-support';
import {
  createCurveGeometry,
  createCurvePath,
  getCurveY,
  getPriceAtX,
  getXAtPrice,
  type CurveGeometry,
} from './curve-geometry';

const SIZE = { width: 360, height: 200 };
const GEOMETRY = createCurveGeometry(DISTRIBUTION, SIZE, []);
const HORIZON_VOLATILITY = 0.2 * Math.sqrt(30 / 365);

const geometryArbitrary = distributionArbitrary.map((distribution) =>
  createCurveGeometry(distribution, SIZE, []),
);
const xArbitrary = createDoubleArbitrary(0, SIZE.width);

function listPathPoints(geometry: CurveGeometry): { x: number; y: number }[] {
  const matches = createCurvePath(geometry).matchAll(/[ML]([^ ]+) ([^L]+)/g);
  return [...matches].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

describe('the price axis', () => {
  it('centers spot', () => {
    expect(getXAtPrice(GEOMETRY, 100)).toBe(180);
  });

  it('gives equal price ratios equal distances', () => {
    expect(getXAtPrice(GEOMETRY, 110) - 180).toBeCloseTo(180 - getXAtPrice(GEOMETRY, 100 / 1.1));
  });

  it('spans ±3σ at 60 days', () => {
    const geometry = createCurveGeometry({ ...DISTRIBUTION, days: 60 }, SIZE, []);
    expect(getPriceAtX(geometry, 0)).toBeCloseTo(78.4063, 3);
    expect(getPriceAtX(geometry, 360)).toBeCloseTo(127.5407, 3);
  });

  it('draws the 1σ band narrower at a shorter horizon', () => {
    const oneDayGeometry = createCurveGeometry({ ...DISTRIBUTION, days: 1 }, SIZE, []);
    expect(getXAtPrice(oneDayGeometry, 100 * Math.exp(0.2 * Math.sqrt(1 / 365)))).toBeLessThan(
      getXAtPrice(GEOMETRY, 100 * Math.exp(HORIZON_VOLATILITY)),
    );
  });

  it('maps a price outside the axis to the nearest edge', () => {
    expect([getXAtPrice(GEOMETRY, 1), getXAtPrice(GEOMETRY, 1000)]).toEqual([0, 360]);
  });

  it('maps the price at any x back to that x', () => {
    fc.assert(
      fc.property(geometryArbitrary, xArbitrary, (geometry, x) => {
        expect(getXAtPrice(geometry, getPriceAtX(geometry, x))).toBeCloseTo(x, 5);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('markers', () => {
  it.each([-4, 4])('keeps a marker at %dσ clear of the edge', (sigmaCount) => {
    const price = 100 * Math.exp(sigmaCount * HORIZON_VOLATILITY);
    const x = getXAtPrice(createCurveGeometry(DISTRIBUTION, SIZE, [price]), price);
    expect(Math.min(x, SIZE.width - x)).toBeGreaterThan(8);
  });

  it('keeps the axis for markers near spot', () => {
    expect(createCurveGeometry(DISTRIBUTION, SIZE, [95, 105])).toEqual(GEOMETRY);
  });

  it('does not extend the axis to a marker far beyond 4σ', () => {
    expect(createCurveGeometry(DISTRIBUTION, SIZE, [1000]).sigmaExtent).toBeLessThan(5);
  });
});

describe('the curve', () => {
  // With rate = volatility² / 2 the log price has no drift.
  const centeredGeometry = createCurveGeometry({ ...DISTRIBUTION, rate: 0.02 }, SIZE, []);

  it('has the height of a normal density at 1σ', () => {
    const baselineY = getCurveY(centeredGeometry, -SIZE.width);
    const x = getXAtPrice(centeredGeometry, 100 * Math.exp(HORIZON_VOLATILITY));
    const height = baselineY - getCurveY(centeredGeometry, x);
    const peakHeight = baselineY - getCurveY(centeredGeometry, 180);
    expect(height / peakHeight).toBeCloseTo(Math.exp(-0.5), 6);
  });

  it('peaks below spot at a high volatility', () => {
    const geometry = createCurveGeometry({ ...DISTRIBUTION, volatility: 2 }, SIZE, []);
    const [peak] = listPathPoints(geometry).sort((first, second) => first.y - second.y);
    expect(peak?.x).toBeLessThan(180);
  });

  it('runs from the left edge to the right edge', () => {
    const points = listPathPoints(GEOMETRY);
    expect([points.at(0)?.x, points.at(-1)?.x]).toEqual([0, 360]);
  });

  it('stays inside the canvas', () => {
    fc.assert(
      fc.property(geometryArbitrary, (geometry) => {
        const yValues = listPathPoints(geometry).map(({ y }) => y);
        expect(Math.min(...yValues)).toBeGreaterThan(0);
        expect(Math.max(...yValues)).toBeLessThan(SIZE.height);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
