import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Stepper } from '../../components/controls/Stepper';
import { MAX_CONTRACTS, MIN_CONTRACTS } from '../../engine/options/credit-spread';
import { parseNumber, type ParseResult } from '../../format/parse-number';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { fonts } from '../../theme/typography';

export function parseContracts(text: string): ParseResult<number> {
  return parseNumber(text, {
    min: MIN_CONTRACTS,
    max: MAX_CONTRACTS,
    isInteger: true,
    message: `Enter ${MIN_CONTRACTS} to ${MAX_CONTRACTS} whole contracts.`,
  });
}

interface ContractsStepperProps {
  text: string;
  /** The last valid count, from which the buttons step. */
  contracts: number;
  onChangeText: (text: string) => void;
}

export function ContractsStepper({
  text,
  contracts,
  onChangeText,
}: ContractsStepperProps): ReactElement {
  const colors = useColors();
  return (
    <Stepper
      label="contracts"
      canDecrease={contracts > MIN_CONTRACTS}
      canIncrease={contracts < MAX_CONTRACTS}
      onStep={(direction) => onChangeText(String(contracts + direction))}
    >
      <TextInput
        aria-label="Contracts"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, { color: parseContracts(text).isValid ? colors.text : colors.loss }]}
      />
    </Stepper>
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fonts.monoMedium,
    fontSize: 15,
    textAlign: 'center',
  },
});
