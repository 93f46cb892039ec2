import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculatePriceAtSigma } from '../probability/distribution';
import {
  createCall,
  createDoubleArbitrary,
  createPut,
  DISTRIBUTION,
  distributionArbitrary,
  PROPERTY_OPTIONS,
} from '../test-support';
import {
  analyzeScenario,
  type Scenario,
  type ScenarioAnalysis,
  type ScenarioInput,
} from './scenario';

// Expected values are from SciPy.

const ABOVE: Scenario = { type: 'aboveResistance', level: 105 };
const BELOW: Scenario = { type: 'belowSupport', level: 95 };
const IN_RANGE: Scenario = { type: 'inRange', range: { low: 95, high: 105 } };

function runScenario(scenario: Scenario, overrides: Partial<ScenarioInput> = {}): ScenarioAnalysis {
  return analyzeScenario({
    scenario,
    distribution: DISTRIBUTION,
    today: '2027-01-13',
    width: 5,
    contracts: 1,
    strikeIncrementRule: 'auto',
    ...overrides,
  });
}

describe('analyzeScenario', () => {
  it.each([
    [ABOVE, 0.207513],
    [BELOW, 0.176079],
    [IN_RANGE, 0.616408],
  ])('gives the probability of %j', (scenario, expected) => {
    expect(runScenario(scenario).probability).toBeCloseTo(expected, 5);
  });

  it('buys the call and the put at the strike nearest to spot', () => {
    const distribution = { ...DISTRIBUTION, spot: 100.6 };
    expect(runScenario(ABOVE, { distribution, contracts: 2 })).toMatchObject({
      call: { legs: [createCall(101, 2)] },
      put: { legs: [createPut(101, 2)] },
    });
  });

  it.each<[string, Scenario, unknown]>([
    ['a bull call', { ...ABOVE, level: 105.8 }, [createCall(105, -1), createCall(100, 1)]],
    ['a bear put', { ...BELOW, level: 94.2 }, [createPut(95, -1), createPut(100, 1)]],
    [
      'an iron condor',
      { type: 'inRange', range: { low: 95.8, high: 104.2 } },
      [createPut(95, -1), createPut(90, 1), createCall(105, -1), createCall(110, 1)],
    ],
  ])('builds %s with its short strikes on the grid', (_, scenario, legs) => {
    expect(runScenario(scenario).spread).toMatchObject({ legs });
  });

  it('gives the profit of each position at the level', () => {
    expect(runScenario(ABOVE)).toMatchObject({
      call: { profitAtLevel: 253 },
      put: { profitAtLevel: -210 },
      spread: { profitAtLevel: 325 },
    });
  });

  it('uses the midpoint as the level of a range', () => {
    expect(runScenario(IN_RANGE).level).toBe(100);
  });

  it('gives the probability at the horizon and prices at the expiration', () => {
    const overrides = { distribution: { ...DISTRIBUTION, days: 1 }, today: '2027-01-11' };
    expect(runScenario({ ...ABOVE, level: 101 }, overrides)).toMatchObject({
      probability: expect.closeTo(0.172595, 6),
      call: { cost: 86 },
    });
  });

  it('has no spread when a strike would be 0', () => {
    const distribution = { ...DISTRIBUTION, spot: 5 };
    expect(runScenario({ ...ABOVE, level: 5.2 }, { distribution }).spread).toBeNull();
  });

  it('builds a spread that pays in full at the level', () => {
    const typeArbitrary = fc.constantFrom('aboveResistance', 'belowSupport');
    fc.assert(
      fc.property(
        distributionArbitrary,
        typeArbitrary,
        createDoubleArbitrary(-4, 4),
        (distribution, type, sigmaCount) => {
          const level = calculatePriceAtSigma(distribution, sigmaCount);
          const { spread } = runScenario({ type, level }, { distribution });
          fc.pre(spread !== null);
          expect(spread.profitAtLevel).toBeCloseTo(500 - spread.cost, 6);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
