import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { adaptersAtom } from '../../state/adapters';
import { themePreferenceAtom } from '../../state/settings/settings';
import { ColorSchemeContext } from '../../theme/theme-context';

/** Follows the system unless Settings overrides it. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeColorScheme } = useAtomValue(adaptersAtom);
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => setNativeColorScheme(preference), [setNativeColorScheme, preference]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
