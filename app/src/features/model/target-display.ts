import type { CurveHighlight } from '../../components/charts/BandCurve';
import {
  calculateProbabilityAbove,
  calculateProbabilityBetween,
  type Distribution,
} from '../../engine/probability/distribution';
import { formatComplement, formatDollars, formatProbability } from '../../format/numbers';
import { listTargetPrices, type PriceTarget } from '../../state/model/target';

export const HIGHLIGHT_OPACITY = 0.5;

/** A line at a level, or a shaded range. */
export function createTargetHighlight(target: PriceTarget): CurveHighlight {
  const prefix = target.type === 'level' ? 'Target ' : '';
  return {
    markers: listTargetPrices(target).map((price) => ({
      price,
      label: prefix + formatDollars(price),
      tone: 'accent',
    })),
    regions:
      target.type === 'range'
        ? [{ ...target.range, tone: 'accent', opacity: HIGHLIGHT_OPACITY }]
        : [],
  };
}

interface TargetOdds {
  probability: string;
  description: string;
}

/** The odds of settling in a range or beyond a level, then the complement. They sum to 100%. */
export function describeTargetOdds(
  target: PriceTarget,
  distribution: Distribution,
): [TargetOdds, TargetOdds] {
  if (target.type === 'range') {
    const probability = calculateProbabilityBetween(distribution, target.range);
    const range = listTargetPrices(target).map(formatDollars).join(' and ');
    return [
      { probability: formatProbability(probability), description: `settles between ${range}` },
      { probability: formatComplement(probability), description: 'settles outside' },
    ];
  }
  const probability = calculateProbabilityAbove(distribution, target.level);
  const above = { probability: formatProbability(probability), description: 'settles above' };
  const below = { probability: formatComplement(probability), description: 'settles below' };
  const [beyond, within] = target.level < distribution.spot ? [below, above] : [above, below];
  return [
    { ...beyond, description: `${beyond.description} ${formatDollars(target.level)}` },
    within,
  ];
}
