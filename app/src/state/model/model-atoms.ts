import { atom, type Atom, type PrimitiveAtom } from 'jotai';

import type { Distribution } from '../../engine/probability/distribution';
import { hv30Family } from '../market-data/market-status';
import { quoteFiguresFamily } from '../market-data/quotes';
import { riskFreeRateAtom } from '../settings/settings';
import { volatilityOverrideFamily, type SelectedVolatility } from './volatility-choice';

/**
 * The model inputs of one screen. Components subscribe to the narrowest atom, so a slider step or
 * a quote renders only the figures that it changes. Read them only while the market status is
 * "ready".
 */
export interface ModelAtoms {
  symbol: string;
  horizonDaysAtom: PrimitiveAtom<number>;
  hv30Atom: Atom<number>;
  volatilityAtom: Atom<SelectedVolatility>;
  distributionAtom: Atom<Distribution>;
}

export function createModelAtoms(symbol: string, initialHorizonDays: number): ModelAtoms {
  function requireValue(name: string, value: number | null | undefined): number {
    if (!value)
      throw new Error(`${name} of ${symbol} is ${value}; the market status is not "ready"`);
    return value;
  }

  const horizonDaysAtom = atom(initialHorizonDays);
  const hv30Atom = atom((get) => requireValue('hv30', get(hv30Family(symbol))));
  const volatilityAtom = atom(
    (get): SelectedVolatility =>
      get(volatilityOverrideFamily(symbol)) ?? { source: 'hv30', value: get(hv30Atom) },
  );
  const distributionAtom = atom((get) => ({
    spot: requireValue('price', get(quoteFiguresFamily(symbol))?.price),
    volatility: get(volatilityAtom).value,
    rate: get(riskFreeRateAtom),
    days: get(horizonDaysAtom),
  }));

  return { symbol, horizonDaysAtom, hv30Atom, volatilityAtom, distributionAtom };
}
