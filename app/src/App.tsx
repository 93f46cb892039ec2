import { useFonts } from 'expo-font';
import { Provider } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { GlossarySheet } from './features/glossary/GlossarySheet';
import { ThemeProvider } from './features/theme/ThemeProvider';
import { ToastHost } from './features/toast/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import type { Adapters } from './platform/adapters';
import { createAppStore, subscribeToDevice, type AppStore } from './state/store';
import { FONT_ASSETS } from './theme/font-assets';

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => void createAppStore(adapters).then(setStore), [adapters]);
  useEffect(() => (store ? subscribeToDevice(store) : undefined), [store]);

  if (!store || !(areFontsLoaded || fontError)) return null;
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <RootNavigator />
            <GlossarySheet />
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
