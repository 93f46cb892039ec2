export type Point = readonly [x: number, y: number];

/** SVG path data of straight segments through `points`. */
export function createLinePath(points: readonly Point[]): string {
  return points
    .map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`)
    .join('');
}

/** Maps the extent of `values` linearly onto `start`..`end`. Equal values map to the middle. */
export function createLinearScale(
  values: readonly number[],
  start: number,
  end: number,
): (value: number) => number {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value) => start + (span === 0 ? 0.5 : (value - min) / span) * (end - start);
}
