import { atom, type Atom, type WritableAtom } from 'jotai';

import {
  buildCreditSpread,
  type CreditSpread,
  type CreditSpreadResult,
  type CreditSpreadStrategy,
} from '../../engine/options/credit-spread';
import { roundToCent } from '../../engine/options/money';
import { formatPrice } from '../../format/numbers';
import { parseNumber, type ParseResult } from '../../format/parse-number';
import { todayAtom } from '../../state/device';
import type { ModelAtoms } from '../../state/model/model-atoms';
import { strikeIncrementRuleAtom } from '../../state/settings/settings';
import { createStableAtom } from '../../state/stable-atom';

const MIN_CREDIT = 0.01;

/** The desk's controls, which both spreads share. */
export interface SpreadSize {
  width: number;
  contracts: number;
}

/** What the user entered for one expiration. A broker's credit is valid only for one spread. */
interface Adjustment {
  expirationDate: string;
  shortStrike: number;
  width: number;
  creditText: string;
}

/** The spread at the 90% boundary, or with the user's short strike and the broker's credit. */
interface SpreadDraft {
  result: CreditSpreadResult;
  /** The short strike without an adjustment. */
  boundaryStrike: number;
  isAdjusted: boolean;
  isBrokerCredit: boolean;
  creditText: string;
  creditErrorMessage: string | null;
}

export interface CreditSpreadAtoms {
  draftAtom: Atom<SpreadDraft>;
  isViableAtom: Atom<boolean>;
  hasCreditErrorAtom: Atom<boolean>;
  /** Read it only while the spread is viable. */
  viableSpreadAtom: Atom<{ spread: CreditSpread; isBrokerCredit: boolean }>;
  /** Null returns to the spread at the boundary. */
  adjustAtom: WritableAtom<null, [{ shortStrike: number } | { creditText: string } | null], void>;
}

function parseCredit(text: string, width: number): ParseResult<number> {
  const maxCredit = roundToCent(width - MIN_CREDIT);
  return parseNumber(text, {
    min: MIN_CREDIT,
    max: maxCredit,
    message: `Enter a credit per share from ${formatPrice(MIN_CREDIT)} to ${formatPrice(maxCredit)}, below the width.`,
  });
}

export function createCreditSpreadAtoms(
  model: ModelAtoms,
  sizeAtom: Atom<SpreadSize>,
  strategy: CreditSpreadStrategy,
): CreditSpreadAtoms {
  const lastAdjustmentAtom = atom<Adjustment | null>(null);

  const latestDraftAtom = atom((get): SpreadDraft => {
    const { width, contracts } = get(sizeAtom);
    const distribution = get(model.distributionAtom);
    const today = get(todayAtom);
    const strikeIncrementRule = get(strikeIncrementRuleAtom);
    const input = { strategy, width, contracts, distribution, today, strikeIncrementRule };
    const boundaryResult = buildCreditSpread(input);

    const lastAdjustment = get(lastAdjustmentAtom);
    const adjustment =
      lastAdjustment?.expirationDate === boundaryResult.expirationDate ? lastAdjustment : null;
    const creditText = adjustment?.width === width ? adjustment.creditText : '';
    const credit = parseCredit(creditText, width);
    const brokerCredit = credit.isValid ? credit.value : null;

    return {
      result: adjustment
        ? buildCreditSpread({ ...input, shortStrike: adjustment.shortStrike, brokerCredit })
        : boundaryResult,
      boundaryStrike: boundaryResult.shortStrike,
      isAdjusted: adjustment !== null,
      isBrokerCredit: credit.isValid,
      creditText,
      creditErrorMessage: credit.isValid || creditText.trim() === '' ? null : credit.message,
    };
  });
  // Most slider steps move only the unrounded boundary, which a spread's card does not show.
  const draftAtom = createStableAtom(latestDraftAtom, (draft) => ({
    ...draft,
    result: { ...draft.result, boundary: null },
  }));

  return {
    draftAtom,
    isViableAtom: atom((get) => get(draftAtom).result.status === 'viable'),
    hasCreditErrorAtom: atom((get) => get(draftAtom).creditErrorMessage !== null),
    viableSpreadAtom: atom((get) => {
      const { result, isBrokerCredit } = get(draftAtom);
      if (result.status !== 'viable')
        throw new Error(`status must be "viable", received "${result.status}"`);
      return { spread: result, isBrokerCredit };
    }),
    // Typing a credit pins the short strike, so a later quote cannot change the spread it priced.
    adjustAtom: atom(null, (get, set, change) => {
      const { expirationDate, shortStrike, width } = get(draftAtom).result;
      set(
        lastAdjustmentAtom,
        change && { expirationDate, shortStrike, width, creditText: '', ...change },
      );
    }),
  };
}
