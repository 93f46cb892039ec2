import { useAtom, useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';

import { Field } from '../../components/controls/Field';
import { NumberField } from '../../components/controls/NumberField';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { Divider } from '../../components/layout/Divider';
import { calculateOneYearVolatility } from '../../engine/probability/volatility';
import { useLongHistory } from '../../features/coverage/use-long-history';
import { useModel } from '../../features/model/model-context';
import { formatNamedVolatility, type VolatilitySource } from '../../format/labels';
import { formatInputNumber } from '../../format/numbers';
import { parseNumber } from '../../format/parse-number';
import { volatilityOverrideFamily } from '../../state/model/model-atoms';

const SOURCE_OPTIONS = [
  { value: 'hv30', label: 'HV30' },
  { value: 'oneYear', label: 'One year' },
  { value: 'implied', label: 'Your IV' },
] as const;

const IMPLIED_LIMITS = { min: 1, max: 500, message: 'Enter a volatility from 1 to 500%.' };

/** Selects the volatility of the curve. An incomplete choice leaves the model on HV30. */
export function VolatilityChoice(): ReactElement {
  const { symbol, volatilityAtom } = useModel();
  const volatility = useAtomValue(volatilityAtom);
  const [override, setOverride] = useAtom(volatilityOverrideFamily(symbol));
  const { history } = useLongHistory(symbol);
  const [source, setSource] = useState(volatility.source);
  const [text, setText] = useState(
    override?.source === 'implied' ? formatInputNumber(override.value * 100) : '',
  );
  const implied = parseNumber(text, IMPLIED_LIMITS);

  function applyChoice(nextSource: VolatilitySource, nextText: string): void {
    const nextImplied = parseNumber(nextText, IMPLIED_LIMITS);
    const value = {
      hv30: null,
      oneYear: history && calculateOneYearVolatility(history.closes.map(({ close }) => close)),
      implied: nextImplied.isValid ? nextImplied.value / 100 : null,
    }[nextSource];
    setSource(nextSource);
    setText(nextText);
    setOverride(value ? { source: nextSource, value } : null);
  }

  return (
    <>
      <Divider />
      <Field
        label="Volatility for the curve"
        errorMessage={
          source === 'oneYear' && !override ? 'A year of closes is not available.' : null
        }
      >
        <SegmentedControl
          label="Volatility for the curve"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={(nextSource) => applyChoice(nextSource, text)}
        />
      </Field>
      {source === 'implied' && (
        <NumberField
          label="Implied volatility from your broker"
          suffix="%"
          value={text}
          onChangeText={(nextText) => applyChoice(source, nextText)}
          errorMessage={text !== '' && !implied.isValid ? implied.message : null}
        />
      )}
      <Text variant="caption" color="muted">
        The curve, odds and prices use {formatNamedVolatility(volatility.source, volatility.value)}.
        The track record, risk status, briefing and advisor always use HV30.
      </Text>
    </>
  );
}
