import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { Field } from '../../components/controls/Field';
import { NumberField } from '../../components/controls/NumberField';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { Divider } from '../../components/layout/Divider';
import { useLongHistory } from '../../features/coverage/use-long-history';
import { useModel } from '../../features/model/model-context';
import { formatNamedVolatility } from '../../format/labels';
import {
  parseImpliedVolatility,
  volatilityChoiceFamily,
} from '../../state/model/volatility-choice';

const SOURCE_OPTIONS = [
  { value: 'hv30', label: 'HV30' },
  { value: 'oneYear', label: 'One year' },
  { value: 'implied', label: 'Your IV' },
] as const;

/** Selects the volatility of the curve. An incomplete choice leaves the model on HV30. */
export function VolatilityChoice(): ReactElement {
  const { symbol, volatilityAtom } = useModel();
  const volatility = useAtomValue(volatilityAtom);
  const [{ source, impliedText }, setChoice] = useAtom(volatilityChoiceFamily(symbol));
  const { history, failure } = useLongHistory(symbol);
  const implied = parseImpliedVolatility(impliedText);
  const isHistoryLoading = !history && !failure;
  const isOneYearUnavailable =
    source === 'oneYear' && volatility.source !== source && !isHistoryLoading;

  return (
    <>
      <Divider />
      <Field
        label="Volatility for the curve"
        errorMessage={isOneYearUnavailable ? 'A year of closes is not available.' : null}
      >
        <SegmentedControl
          label="Volatility for the curve"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={(nextSource) => setChoice({ source: nextSource, impliedText })}
        />
      </Field>
      {source === 'implied' && (
        <NumberField
          label="Implied volatility from your broker"
          suffix="%"
          value={impliedText}
          onChangeText={(text) => setChoice({ source, impliedText: text })}
          errorMessage={impliedText !== '' && !implied.isValid ? implied.message : null}
        />
      )}
      <Text variant="caption" color="muted">
        The curve, odds and prices use {formatNamedVolatility(volatility.source, volatility.value)}.
        The track record, risk status, briefing and advisor always use HV30.
      </Text>
    </>
  );
}
