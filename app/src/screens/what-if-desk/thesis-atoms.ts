import { atom, type Atom, type PrimitiveAtom } from 'jotai';

import { roundToCent } from '../../engine/options/money';
import {
  analyzeScenario,
  type Scenario,
  type ScenarioAnalysis,
} from '../../engine/options/scenario';
import {
  getDefaultWidth,
  getStrikeIncrement,
  roundToNearestStrike,
} from '../../engine/options/strikes';
import {
  calculatePriceAtSigma,
  calculateSigmaAtPrice,
  type Distribution,
} from '../../engine/probability/distribution';
import { formatStrike } from '../../format/numbers';
import { parseNumber } from '../../format/parse-number';
import { todayAtom } from '../../state/device';
import type { ModelAtoms } from '../../state/model/model-atoms';
import { getTargetLimits, type PriceTarget } from '../../state/model/target';
import { strikeIncrementRuleAtom } from '../../state/settings/settings';
import { createStableAtom } from '../../state/stable-atom';

/** Support is also the low of a range, and resistance is its high. */
export type LevelName = 'support' | 'resistance';

export const LEVEL_NAMES: Record<Scenario['type'], LevelName[]> = {
  aboveResistance: ['resistance'],
  belowSupport: ['support'],
  inRange: ['support', 'resistance'],
};

type Thesis =
  | { isValid: true; scenario: Scenario }
  | { isValid: false; invalidLevels: LevelName[]; message: string };

type ThesisAnalysis = ScenarioAnalysis & { scenario: Scenario };

export interface ThesisAtoms {
  typeAtom: PrimitiveAtom<Scenario['type']>;
  textsAtom: PrimitiveAtom<Record<LevelName, string>>;
  thesisAtom: Atom<Thesis>;
  /** Null while the thesis is invalid. */
  analysisAtom: Atom<ThesisAnalysis | null>;
  /** Unchanged by a slider step that keeps the expiration, and so every contract figure. */
  structuresAtom: Atom<Omit<ThesisAnalysis, 'probability'> | null>;
}

/** The strike near `sigmaCount`, or the exact price where strikes are too far apart. */
function getDefaultLevel(distribution: Distribution, sigmaCount: number): number {
  const price = calculatePriceAtSigma(distribution, sigmaCount);
  const strike = roundToNearestStrike(price, getStrikeIncrement(distribution.spot, 'auto'));
  const sigmaError = Math.abs(calculateSigmaAtPrice(distribution, strike) - sigmaCount);
  return sigmaError < 0.5 ? strike : roundToCent(price);
}

function getInitialThesis(
  distribution: Distribution,
  target: PriceTarget | undefined,
): { type: Scenario['type'] } & Record<LevelName, number> {
  const levels = {
    support: getDefaultLevel(distribution, -1),
    resistance: getDefaultLevel(distribution, 1),
  };
  if (!target) return { ...levels, type: 'aboveResistance' };
  if (target.type === 'range') {
    return { type: 'inRange', support: target.range.low, resistance: target.range.high };
  }
  return target.level < distribution.spot
    ? { ...levels, type: 'belowSupport', support: target.level }
    : { ...levels, type: 'aboveResistance', resistance: target.level };
}

export function createThesisAtoms(
  model: ModelAtoms,
  initialDistribution: Distribution,
  target: PriceTarget | undefined,
): ThesisAtoms {
  const initial = getInitialThesis(initialDistribution, target);
  const typeAtom = atom(initial.type);
  const textsAtom = atom({
    support: formatStrike(initial.support),
    resistance: formatStrike(initial.resistance),
  });

  const thesisAtom = atom((get): Thesis => {
    const type = get(typeAtom);
    const limits = getTargetLimits(model.symbol, get(model.distributionAtom));
    const levels = { support: 0, resistance: 0 };
    for (const name of LEVEL_NAMES[type]) {
      const result = parseNumber(get(textsAtom)[name], limits);
      if (!result.isValid) return { ...result, invalidLevels: [name] };
      levels[name] = result.value;
    }

    const { support, resistance } = levels;
    if (type !== 'inRange') {
      const level = type === 'aboveResistance' ? resistance : support;
      return { isValid: true, scenario: { type, level } };
    }
    if (support >= resistance) {
      return {
        isValid: false,
        invalidLevels: LEVEL_NAMES.inRange,
        message: 'The low must be below the high.',
      };
    }
    return { isValid: true, scenario: { type, range: { low: support, high: resistance } } };
  });

  const analysisAtom = atom((get) => {
    const thesis = get(thesisAtom);
    if (!thesis.isValid) return null;
    const distribution = get(model.distributionAtom);
    const analysis = analyzeScenario({
      scenario: thesis.scenario,
      distribution,
      today: get(todayAtom),
      width: getDefaultWidth(distribution.spot),
      contracts: 1,
      strikeIncrementRule: get(strikeIncrementRuleAtom),
    });
    return { ...analysis, scenario: thesis.scenario };
  });

  const structuresAtom = createStableAtom(analysisAtom, (analysis) => ({
    ...analysis,
    probability: null,
  }));

  return { typeAtom, textsAtom, thesisAtom, analysisAtom, structuresAtom };
}

export function listScenarioLevels(scenario: Scenario): number[] {
  return scenario.type === 'inRange' ? [scenario.range.low, scenario.range.high] : [scenario.level];
}
