import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Logo } from '../../components/display/Logo';
import { Text } from '../../components/display/Text';
import { Screen, ScreenContent, ScreenFooter } from '../../components/layout/Screen';
import { updateSettingsAtom } from '../../state/settings/settings';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { DisclaimerPoints } from './DisclaimerPoints';

/** The disclaimer on first launch. Until it is accepted, the navigator has no other screen. */
export function WelcomeScreen(): ReactElement {
  const colors = useColors();
  const updateSettings = useSetAtom(updateSettingsAtom);

  return (
    <Screen>
      <ScreenContent contentContainerStyle={styles.content}>
        <View style={[styles.mark, { backgroundColor: colors.primaryFill }]}>
          <Logo size={44} color="onFill" />
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="display">
            Corridor shows odds, not&nbsp;outcomes
          </Text>
          <Text color="muted">Please read this before you start.</Text>
        </View>
        <DisclaimerPoints />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label="I understand"
          onPress={() => updateSettings({ disclaimerAcceptedAt: new Date().toISOString() })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  mark: { width: 64, height: 64, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  titles: { gap: spacing.sm },
});
