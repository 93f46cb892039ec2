import { assertInteger, assertPositive } from '../preconditions';
import {
  calculateProbabilityAbove,
  calculateProbabilityBetween,
  type Distribution,
  type PriceRange,
} from '../probability/distribution';
import type { OptionType } from './black-scholes';
import { type ContractTerms, getContractTerms } from './contract-terms';
import { roundToCent } from './money';
import {
  analyzePosition,
  calculateProfitAtExpiration,
  createVerticalLegs,
  type Leg,
  type PositionAnalysis,
} from './position';
import {
  getStrikeIncrement,
  roundDownToStrike,
  roundToNearestStrike,
  roundUpToStrike,
  type StrikeIncrementRule,
} from './strikes';

export type Scenario =
  | { type: 'aboveResistance'; level: number }
  | { type: 'belowSupport'; level: number }
  | { type: 'inRange'; range: PriceRange };

export interface ScenarioInput {
  scenario: Scenario;
  /** `days` is the horizon. */
  distribution: Distribution;
  today: string;
  /** The width of the vertical spread, or of each wing of the iron condor. */
  width: number;
  contracts: number;
  strikeIncrementRule: StrikeIncrementRule;
}

export interface ScenarioPosition extends PositionAnalysis {
  /** Profit or loss in dollars if the underlying settles at ScenarioAnalysis.level. */
  profitAtLevel: number;
}

export interface ScenarioAnalysis extends ContractTerms {
  /** The probability that the scenario is true at the horizon. */
  probability: number;
  /** The scenario's level, or the midpoint of its range. */
  level: number;
  call: ScenarioPosition;
  put: ScenarioPosition;
  /** A bull call, a bear put or an iron condor. Null if a strike would not be positive. */
  spread: ScenarioPosition | null;
}

export function calculateScenarioProbability(
  distribution: Distribution,
  scenario: Scenario,
): number {
  switch (scenario.type) {
    case 'aboveResistance':
      return calculateProbabilityAbove(distribution, scenario.level);
    case 'belowSupport':
      return 1 - calculateProbabilityAbove(distribution, scenario.level);
    case 'inRange':
      return calculateProbabilityBetween(distribution, scenario.range);
  }
}

/** Short strikes round outward from the scenario's prices, so all of those prices pay in full. */
function createSpreadLegs({ scenario, width, contracts }: ScenarioInput, increment: number): Leg[] {
  function createLowerVertical(optionType: OptionType, level: number): Leg[] {
    const shortStrike = roundDownToStrike(level, increment);
    return createVerticalLegs({
      optionType,
      shortStrike,
      longStrike: shortStrike - width,
      contracts,
    });
  }
  function createUpperVertical(optionType: OptionType, level: number): Leg[] {
    const shortStrike = roundUpToStrike(level, increment);
    return createVerticalLegs({
      optionType,
      shortStrike,
      longStrike: shortStrike + width,
      contracts,
    });
  }

  switch (scenario.type) {
    case 'aboveResistance':
      return createLowerVertical('call', scenario.level);
    case 'belowSupport':
      return createUpperVertical('put', scenario.level);
    case 'inRange':
      return [
        ...createLowerVertical('put', scenario.range.low),
        ...createUpperVertical('call', scenario.range.high),
      ];
  }
}

export function analyzeScenario(input: ScenarioInput): ScenarioAnalysis {
  const { scenario, distribution, today, width, contracts } = input;
  assertPositive('width', width);
  assertInteger('contracts', contracts, 1);
  const probability = calculateScenarioProbability(distribution, scenario);
  const contractTerms = getContractTerms(distribution, today);
  const level =
    scenario.type === 'inRange'
      ? roundToCent((scenario.range.low + scenario.range.high) / 2)
      : scenario.level;

  function analyzeLegs(legs: readonly Leg[]): ScenarioPosition {
    const analysis = analyzePosition(contractTerms.expirationDistribution, legs);
    return { ...analysis, profitAtLevel: calculateProfitAtExpiration(analysis, level) };
  }

  const increment = getStrikeIncrement(distribution.spot, input.strikeIncrementRule);
  const strike = roundToNearestStrike(distribution.spot, increment);
  const spreadLegs = createSpreadLegs(input, increment);
  return {
    ...contractTerms,
    probability,
    level,
    call: analyzeLegs([{ optionType: 'call', strike, quantity: contracts }]),
    put: analyzeLegs([{ optionType: 'put', strike, quantity: contracts }]),
    spread: spreadLegs.every((leg) => leg.strike > 0) ? analyzeLegs(spreadLegs) : null,
  };
}
