import { Sheet } from '@corridor/app/src/components/layout/Sheet';
import { PALETTES } from '@corridor/app/src/theme/colors';
import { ColorSchemeContext } from '@corridor/app/src/theme/theme-context';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DevServices } from './dev-services';
import { DevMenu } from './DevMenu';

const IS_DEMO_DATA = process.env.EXPO_PUBLIC_IS_DEMO_DATA === 'true';

export function DevBar({ services }: { services: DevServices }): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = PALETTES[colorScheme];
  const insets = useSafeAreaInsets();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <ColorSchemeContext value={colorScheme}>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsMenuVisible(true)}
        style={{ paddingTop: insets.top, backgroundColor: colors.inset }}
      >
        <Text allowFontScaling={false} style={[styles.label, { color: colors.muted }]}>
          {IS_DEMO_DATA ? 'Demo data · Dev menu' : 'Dev menu'}
        </Text>
      </Pressable>
      <Sheet title="Dev menu" isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)}>
        <DevMenu services={services} />
      </Sheet>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14, padding: 5, textAlign: 'center' },
});
