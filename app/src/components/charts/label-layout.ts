/**
 * Returns the centers of equally sized labels on one axis, as near to `anchors` (ascending) as
 * possible without overlap and within 0..`axisLength`.
 */
export function distributeLabels(
  anchors: readonly number[],
  labelSize: number,
  axisLength: number,
): number[] {
  // Overlapping labels merge into a cluster that is centered on the mean of their anchors.
  const clusters: { start: number; anchorSum: number; count: number }[] = [];
  const createCluster = (anchorSum: number, count: number): (typeof clusters)[number] => {
    const size = count * labelSize;
    const start = Math.max(0, Math.min(anchorSum / count - size / 2, axisLength - size));
    return { start, anchorSum, count };
  };

  for (const anchor of anchors) {
    let cluster = createCluster(anchor, 1);
    let previous = clusters.at(-1);
    while (previous && previous.start + previous.count * labelSize > cluster.start) {
      clusters.pop();
      cluster = createCluster(
        previous.anchorSum + cluster.anchorSum,
        previous.count + cluster.count,
      );
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }

  return clusters.flatMap(({ start, count }) =>
    Array.from({ length: count }, (_, index) => start + (index + 0.5) * labelSize),
  );
}
