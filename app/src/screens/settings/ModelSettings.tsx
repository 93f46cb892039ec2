import { useAtomValue, useSetAtom } from 'jotai';
import { useState, type ReactElement } from 'react';

import { Field } from '../../components/controls/Field';
import { NumberField } from '../../components/controls/NumberField';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { STRIKE_INCREMENT_RULES } from '../../engine/options/strikes';
import { formatDollars, formatInputNumber } from '../../format/numbers';
import { parseNumber } from '../../format/parse-number';
import {
  riskFreeRateAtom,
  strikeIncrementRuleAtom,
  updateSettingsAtom,
} from '../../state/settings/settings';
import { MAX_RISK_FREE_RATE } from '../../storage/settings';

const MAX_RATE_PERCENT = MAX_RISK_FREE_RATE * 100;
const RATE_LIMITS = {
  min: 0,
  max: MAX_RATE_PERCENT,
  message: `Enter a rate from 0 to ${MAX_RATE_PERCENT}%.`,
};

const INCREMENT_OPTIONS = STRIKE_INCREMENT_RULES.map((value) => ({
  value,
  label: value === 'auto' ? 'Auto' : formatDollars(value),
}));

export function ModelSettings(): ReactElement {
  const riskFreeRate = useAtomValue(riskFreeRateAtom);
  const strikeIncrementRule = useAtomValue(strikeIncrementRuleAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const [initialRate] = useState(riskFreeRate);
  const [rateText, setRateText] = useState(formatInputNumber(riskFreeRate * 100));
  const parsedRate = parseNumber(rateText, RATE_LIMITS);

  function changeRate(text: string): void {
    const result = parseNumber(text, RATE_LIMITS);
    setRateText(text);
    // Typing "45" passes through the valid "4", which must not remain in effect.
    void updateSettings({ riskFreeRate: result.isValid ? result.value / 100 : initialRate });
  }

  return (
    <Card>
      <NumberField
        label="Risk-free rate"
        suffix="%"
        value={rateText}
        onChangeText={changeRate}
        errorMessage={
          parsedRate.isValid
            ? null
            : `${parsedRate.message} ${formatInputNumber(riskFreeRate * 100)}% is still in use.`
        }
      />
      <Field label="Strike increment">
        <SegmentedControl
          label="Strike increment"
          options={INCREMENT_OPTIONS}
          value={strikeIncrementRule}
          onChange={(rule) => updateSettings({ strikeIncrementRule: rule })}
        />
      </Field>
      <Text variant="caption" color="muted">
        Auto uses {formatDollars(0.5)} for prices under $25, $1 up to $200 and $5 above.
      </Text>
    </Card>
  );
}
