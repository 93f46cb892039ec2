import { atom } from 'jotai';

import type { ParsedPrompt } from '../../api/generated/types.gen';
import {
  getDefaultHorizonDays,
  MAX_HORIZON_DAYS,
  MIN_HORIZON_DAYS,
} from '../../engine/calendar/expiration';
import { roundToCent } from '../../engine/options/money';
import { parsePrompt } from '../../engine/prompt/parse-prompt';
import { adaptersAtom } from '../adapters';
import { todayAtom } from '../device';
import {
  createSymbolQuery,
  loadMarketDataAtom,
  marketStatusFamily,
  type MarketProblem,
} from '../market-data/market-status';
import { createModelAtoms } from '../model/model-atoms';
import { getTargetLimits, isTargetWithinLimits, type PriceTarget } from '../model/target';

export const MAX_PROMPT_LENGTH = 500;

/** How a prompt was read. */
export interface PromptInterpretation {
  parser: 'model' | 'local';
  movePct: number | null;
  isHorizonDefault: boolean;
}

export type PromptResolution =
  | {
      status: 'resolved';
      symbol: string;
      horizonDays: number;
      target?: PriceTarget;
      interpretation: PromptInterpretation;
    }
  | { status: 'tooLong' | 'unrecognized' | 'missingSymbol' }
  | { status: 'horizonOutOfRange'; days: number }
  | { status: 'marketProblem'; symbol: string; problem: MarketProblem }
  | { status: 'targetOutOfRange'; message: string };

function createTarget(prompt: ParsedPrompt, spot: number): PriceTarget | undefined {
  const { target, rangeLow, rangeHigh, movePct } = prompt;
  if (rangeLow !== null && rangeHigh !== null && rangeLow < rangeHigh) {
    return { type: 'range', range: { low: rangeLow, high: rangeHigh } };
  }
  const moveLevel = movePct === null ? null : roundToCent(spot * (1 + movePct / 100));
  const level = target ?? moveLevel ?? rangeLow ?? rangeHigh;
  return level === null ? undefined : { type: 'level', level };
}

/** The AI model reads the text first, and the local parser reads it after any failure. */
export const resolvePromptAtom = atom(
  null,
  async (get, set, text: string, signal: AbortSignal): Promise<PromptResolution> => {
    if (text === '') return { status: 'unrecognized' };
    if (text.length > MAX_PROMPT_LENGTH) return { status: 'tooLong' };

    const today = get(todayAtom);
    const modelPrompt = await get(adaptersAtom)
      .api.parsePrompt(text, signal)
      .catch(() => null);
    const prompt = modelPrompt ?? parsePrompt(text, today);
    const { symbol, days, movePct } = prompt;
    if (symbol === null) {
      const isEmpty = Object.values(prompt).every((value) => value === null);
      return { status: isEmpty ? 'unrecognized' : 'missingSymbol' };
    }
    if (days !== null && (days < MIN_HORIZON_DAYS || days > MAX_HORIZON_DAYS)) {
      return { status: 'horizonOutOfRange', days };
    }

    await set(loadMarketDataAtom, createSymbolQuery(symbol));
    const marketStatus = get(marketStatusFamily(symbol));
    if (marketStatus !== 'ready') {
      const problem = marketStatus === 'loading' ? 'serverError' : marketStatus;
      return { status: 'marketProblem', symbol, problem };
    }

    const horizonDays = days ?? getDefaultHorizonDays(today);
    const distribution = get(createModelAtoms(symbol, horizonDays).distributionAtom);
    const target = createTarget(prompt, distribution.spot);
    const limits = getTargetLimits(symbol, distribution);
    if (target && !isTargetWithinLimits(target, limits)) {
      return { status: 'targetOutOfRange', message: limits.message };
    }

    const parser = modelPrompt ? 'model' : 'local';
    const interpretation = { parser, movePct, isHorizonDefault: days === null } as const;
    return { status: 'resolved', symbol, horizonDays, target, interpretation };
  },
);
