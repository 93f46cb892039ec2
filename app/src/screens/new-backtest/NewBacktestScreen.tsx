import { useAtomValue, useSetAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/controls/Button';
import { DaysSlider } from '../../components/controls/DaysSlider';
import { Field } from '../../components/controls/Field';
import { TextField } from '../../components/controls/TextField';
import { Card } from '../../components/layout/Card';
import { Screen, ScreenContent, ScreenFooter } from '../../components/layout/Screen';
import { getLatestStartDate, MIN_START_AGE_DAYS } from '../../engine/backtest/backtest';
import { addDays } from '../../engine/calendar/dates';
import { SymbolChips } from '../../features/gate/SymbolChips';
import { useProGate } from '../../features/gate/use-pro-gate';
import { StackHeader } from '../../features/navigation/StackHeader';
import { formatFullDate } from '../../format/dates';
import { triggerHaptic } from '../../platform/haptics';
import type { ScreenProps } from '../../routes';
import { createBacktestAtom } from '../../state/case-studies/case-studies';
import { todayAtom } from '../../state/device';
import { LONG_HISTORY_DAYS } from '../../state/market-data/history';
import { parseSymbolQuery } from '../../state/market-data/parse-symbol-query';
import { PRESETS } from '../../state/market-data/presets';
import { describeBacktestFailure, type BacktestError } from './backtest-errors';
import { DateField } from './DateField';

const DEFAULT_START_AGE_DAYS = 90;
const PRESET_SYMBOLS = PRESETS.map((preset) => preset.symbol);

export function NewBacktestScreen({ navigation }: ScreenProps<'NewBacktest'>): ReactElement {
  const today = useAtomValue(todayAtom);
  const createBacktest = useSetAtom(createBacktestAtom);
  const runWithAccess = useProGate();
  const [values, setValues] = useState({
    symbolText: 'CORN',
    startDate: addDays(today, -DEFAULT_START_AGE_DAYS),
    horizonDays: 30,
  });
  const [error, setError] = useState<BacktestError | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const { symbolText, startDate, horizonDays } = values;
  const parsedSymbol = parseSymbolQuery(symbolText);
  const getErrorMessage = (field: BacktestError['field']): string | null =>
    error?.field === field ? error.message : null;

  function updateValues(change: Partial<typeof values>): void {
    setValues((current) => ({ ...current, ...change }));
    setError(null);
  }

  async function submitBacktest(symbol: string): Promise<void> {
    setError(null);
    setIsRunning(true);
    const outcome = await createBacktest(symbol, { startDate, horizonDays });
    setIsRunning(false);
    triggerHaptic(outcome.status === 'saved' ? 'success' : 'warning');
    if (outcome.status !== 'saved') setError(describeBacktestFailure(outcome, symbol));
    else if (navigation.isFocused())
      navigation.replace('CaseStudy', { caseStudy: outcome.caseStudy });
  }

  function submitForm(): void {
    Keyboard.dismiss();
    if (!parsedSymbol.isValid) {
      setError({ field: 'symbol', message: parsedSymbol.message });
      return;
    }
    runWithAccess({ symbol: parsedSymbol.value }, () => submitBacktest(parsedSymbol.value));
  }

  return (
    <Screen>
      <StackHeader title="New backtest" subtitle="Run the model from a past date" />
      <ScreenContent>
        <Card>
          <TextField
            label="Symbol"
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
            selectTextOnFocus
            value={symbolText}
            onChangeText={(text) => updateValues({ symbolText: text })}
            errorMessage={getErrorMessage('symbol')}
          />
          <SymbolChips
            symbols={PRESET_SYMBOLS}
            selectedSymbol={parsedSymbol.isValid ? parsedSymbol.value : undefined}
            onSelect={(symbol) => updateValues({ symbolText: symbol })}
          />
        </Card>
        <Card>
          <DateField
            label={`Start date, at least ${MIN_START_AGE_DAYS} days ago`}
            date={startDate}
            minDate={addDays(today, -LONG_HISTORY_DAYS)}
            maxDate={getLatestStartDate(today)}
            onChange={(date) => updateValues({ startDate: date })}
            errorMessage={getErrorMessage('startDate')}
          />
          <DaysSlider
            days={horizonDays}
            onChange={(days) => updateValues({ horizonDays: days })}
            caption={`Ends about ${formatFullDate(addDays(startDate, horizonDays))}`}
          />
        </Card>
      </ScreenContent>
      <ScreenFooter>
        <Field errorMessage={getErrorMessage('form')}>
          <Button label="Run backtest" isLoading={isRunning} onPress={submitForm} />
        </Field>
      </ScreenFooter>
    </Screen>
  );
}
