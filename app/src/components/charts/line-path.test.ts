import { describe, expect, it } from 'vitest';

import { createLinearScale, createLinePath } from './line-path';

describe('createLinePath', () => {
  it('moves to the first point and draws a line to each later one', () => {
    expect(
      createLinePath([
        [0, 10],
        [5, -2.5],
        [10, 0],
      ]),
    ).toBe('M0.00 10.00L5.00 -2.50L10.00 0.00');
  });

  it('writes a tiny coordinate without an exponent', () => {
    expect(createLinePath([[1e-9, 1 / 3]])).toBe('M0.00 0.33');
  });

  it('is empty without points', () => {
    expect(createLinePath([])).toBe('');
  });
});

describe('createLinearScale', () => {
  it('maps the extent of unordered values onto the pixel range', () => {
    expect([10, 15, 30].map(createLinearScale([15, 30, 10], 100, 200))).toEqual([100, 125, 200]);
  });

  it('inverts the axis when start exceeds end', () => {
    expect([-10, 0, 30].map(createLinearScale([-10, 30], 80, 0))).toEqual([80, 60, 0]);
  });

  it('maps equal values to the middle', () => {
    expect(createLinearScale([20, 20], 10, 50)(20)).toBe(30);
  });
});
