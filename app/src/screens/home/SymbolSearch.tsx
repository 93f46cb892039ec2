import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { TextField } from '../../components/controls/TextField';
import { SymbolChips } from '../../features/gate/SymbolChips';
import { parseSymbolQuery } from '../../state/market-data/parse-symbol-query';
import { PRESETS } from '../../state/market-data/presets';
import { recentSymbolsAtom } from '../../state/settings/settings';
import { spacing } from '../../theme/metrics';
import { useOpenSymbol } from './use-open-symbol';

function listMatchingPresets(text: string): string[] {
  const prefix = text.trim().toLowerCase();
  return PRESETS.filter(({ symbol, label }) =>
    [symbol, label].some((name) => name.toLowerCase().startsWith(prefix)),
  ).map((preset) => preset.symbol);
}

export function SymbolSearch(): ReactElement {
  const store = useStore();
  const openSymbol = useOpenSymbol();
  const recentSymbols = useAtomValue(recentSymbolsAtom);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasText = text.trim() !== '';
  const suggestions = hasText ? listMatchingPresets(text) : recentSymbols;

  // On return, text that opened an analysis is cleared. A misspelled symbol stays for editing.
  useFocusEffect(
    useCallback(() => {
      const [lastSymbol] = store.get(recentSymbolsAtom);
      setText((currentText) => {
        const result = parseSymbolQuery(currentText);
        return result.isValid && result.value === lastSymbol ? '' : currentText;
      });
    }, [store]),
  );

  function selectSymbol(symbol: string): void {
    Keyboard.dismiss();
    openSymbol(symbol);
  }

  function submitSearch(): void {
    const result = parseSymbolQuery(text);
    if (result.isValid) selectSymbol(result.value);
    else setErrorMessage(result.message);
  }

  return (
    <View>
      <TextField
        label="Search a symbol"
        isLabelHidden
        placeholder="Search a symbol"
        icon={Search}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        clearButtonMode="while-editing"
        selectTextOnFocus
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorMessage(null);
        }}
        onSubmitEditing={submitSearch}
        errorMessage={errorMessage}
        accessory={
          hasText && (
            <IconButton
              icon={ArrowRight}
              label="Open symbol"
              color="accent"
              onPress={submitSearch}
            />
          )
        }
      />
      {suggestions.length > 0 && (
        <View style={{ marginTop: spacing.xs, marginBottom: -spacing.sm }}>
          <SymbolChips
            symbols={suggestions}
            onSelect={(symbol) => {
              setText('');
              selectSymbol(symbol);
            }}
          />
        </View>
      )}
    </View>
  );
}
