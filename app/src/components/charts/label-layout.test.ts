import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDoubleArbitrary, PROPERTY_OPTIONS } from '../../engine/test-support';
import { distributeLabels } from './label-layout';

const TOLERANCE = 1e-9;

/** Labels that fit on the axis, with anchors up to 20% of its length beyond either end. */
const layoutArbitrary = fc
  .record({
    fractions: fc.array(createDoubleArbitrary(-0.2, 1.2), { minLength: 2, maxLength: 8 }),
    labelSize: createDoubleArbitrary(5, 80),
    spareLength: createDoubleArbitrary(0, 300),
  })
  .map(({ fractions, labelSize, spareLength }) => {
    const axisLength = fractions.length * labelSize + spareLength;
    const anchors = fractions.map((fraction) => fraction * axisLength).sort((a, b) => a - b);
    return { anchors, labelSize, axisLength };
  });

describe('distributeLabels', () => {
  it('leaves separate labels on their anchors', () => {
    expect(distributeLabels([50, 150, 250], 40, 300)).toEqual([50, 150, 250]);
  });

  it('moves two overlapping labels apart by equal distances', () => {
    expect(distributeLabels([145, 155], 40, 300)).toEqual([130, 170]);
  });

  it('also moves a label that a displaced neighbor would overlap', () => {
    expect(distributeLabels([110, 155, 155], 40, 300)).toEqual([100, 140, 180]);
  });

  it('moves labels at the ends inward', () => {
    expect(distributeLabels([0, 300], 40, 300)).toEqual([20, 280]);
  });

  it('returns no centers for no anchors', () => {
    expect(distributeLabels([], 40, 300)).toEqual([]);
  });

  it('returns one center per anchor', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ anchors, labelSize, axisLength }) => {
        expect(distributeLabels(anchors, labelSize, axisLength)).toHaveLength(anchors.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never overlaps or reorders labels', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ anchors, labelSize, axisLength }) => {
        const centers = distributeLabels(anchors, labelSize, axisLength);
        const distances = centers.slice(1).map((center, index) => center - centers[index]!);
        expect(Math.min(...distances)).toBeGreaterThan(labelSize - TOLERANCE);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never moves a label off the axis', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({ anchors, labelSize, axisLength }) => {
        const centers = distributeLabels(anchors, labelSize, axisLength);
        expect(Math.min(...centers) - labelSize / 2).toBeGreaterThan(-TOLERANCE);
        expect(Math.max(...centers) + labelSize / 2).toBeLessThan(axisLength + TOLERANCE);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
