import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { getExpirationDate } from '../../engine/calendar/expiration';
import {
  buildCreditSpread,
  type CreditSpreadResult,
  type CreditSpreadStrategy,
} from '../../engine/options/credit-spread';
import { roundToCent } from '../../engine/options/money';
import { useModel } from '../../features/model/model-context';
import { formatPrice } from '../../format/numbers';
import { parseNumber } from '../../format/parse-number';
import { todayAtom } from '../../state/device';
import { strikeIncrementRuleAtom } from '../../state/settings/settings';

const MIN_CREDIT = 0.01;

export interface CreditSpreadSelection {
  strategy: CreditSpreadStrategy;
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

export interface CreditSpreadEditor {
  result: CreditSpreadResult;
  spot: number;
  /** The short strike without an adjustment. */
  boundaryStrike: number;
  isAdjusted: boolean;
  isBrokerCredit: boolean;
  creditText: string;
  creditErrorMessage: string | null;
  setCreditText: (text: string) => void;
  setShortStrike: (strike: number) => void;
  resetAdjustment: () => void;
}

/** The spread at the 90% boundary, or with the user's short strike and the broker's credit. */
export function useCreditSpread(selection: CreditSpreadSelection): CreditSpreadEditor {
  const { width } = selection;
  const distribution = useAtomValue(useModel().distributionAtom);
  const today = useAtomValue(todayAtom);
  const strikeIncrementRule = useAtomValue(strikeIncrementRuleAtom);
  const [lastAdjustment, setAdjustment] = useState<Adjustment | null>(null);

  const expirationDate = getExpirationDate(today, distribution.days);
  const adjustment = lastAdjustment?.expirationDate === expirationDate ? lastAdjustment : null;
  const creditText = adjustment?.width === width ? adjustment.creditText : '';
  const maxCredit = roundToCent(width - MIN_CREDIT);
  const credit = parseNumber(creditText, {
    min: MIN_CREDIT,
    max: maxCredit,
    message: `Enter a credit per share from ${formatPrice(MIN_CREDIT)} to ${formatPrice(maxCredit)}, below the width.`,
  });

  const input = { ...selection, distribution, today, strikeIncrementRule };
  const boundaryResult = buildCreditSpread(input);
  const result = adjustment
    ? buildCreditSpread({
        ...input,
        shortStrike: adjustment.shortStrike,
        brokerCredit: credit.isValid ? credit.value : null,
      })
    : boundaryResult;

  return {
    result,
    spot: distribution.spot,
    boundaryStrike: boundaryResult.shortStrike,
    isAdjusted: adjustment !== null,
    isBrokerCredit: credit.isValid,
    creditText,
    creditErrorMessage: credit.isValid || creditText.trim() === '' ? null : credit.message,
    // Typing a credit pins the short strike, so a later quote cannot move the spread under it.
    setCreditText: (text) =>
      setAdjustment({ expirationDate, width, shortStrike: result.shortStrike, creditText: text }),
    setShortStrike: (shortStrike) =>
      setAdjustment({ expirationDate, width, shortStrike, creditText: '' }),
    resetAdjustment: () => setAdjustment(null),
  };
}
