import type { Position } from '../../engine/options/position';
import type { Scenario } from '../../engine/options/scenario';
import { formatDollars, formatSigned } from '../../format/numbers';

/** "above $150" or "in $140 – $150" */
export function describeScenario(scenario: Scenario): string {
  if (scenario.type === 'inRange') {
    return `in ${formatDollars(scenario.range.low)} – ${formatDollars(scenario.range.high)}`;
  }
  return `${scenario.type === 'aboveResistance' ? 'above' : 'below'} ${formatDollars(scenario.level)}`;
}

/** "$145", or "$80 credit" for a position that collects money. */
export function formatCost({ cost }: Position): string {
  return cost < 0 ? `${formatDollars(cost)} credit` : formatDollars(cost);
}

export function formatMaxLoss(maxLoss: number | null): string {
  return maxLoss === null ? 'Unlimited' : formatSigned(-maxLoss, formatDollars);
}

export const STRUCTURE_OPTIONS = [
  { value: 'call', label: 'Call' },
  { value: 'put', label: 'Put' },
  { value: 'spread', label: 'Spread' },
] as const;

export type StructureKind = (typeof STRUCTURE_OPTIONS)[number]['value'];
