import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useSetAtom, useStore } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoundaryCurve } from '../../components/charts/BoundaryCurve';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { FeatureList } from '../../components/display/FeatureList';
import { Pill } from '../../components/display/Pill';
import { Text } from '../../components/display/Text';
import { Banner } from '../../components/feedback/Banner';
import { Row } from '../../components/layout/Row';
import { Screen, ScreenContent, ScreenFooter } from '../../components/layout/Screen';
import type { ScreenProps } from '../../routes';
import { isProAtom } from '../../state/entitlement/entitlement';
import { interruptedActionAtom } from '../../state/entitlement/gate';
import { toastAtom } from '../../state/toast';
import { spacing } from '../../theme/metrics';
import { getHeadline, PRO_FEATURES } from './paywall-copy';
import { PurchaseControls } from './PurchaseControls';

/** The inputs of the illustration. */
const EXAMPLE_DISTRIBUTION = { spot: 100, volatility: 0.2, rate: 0, days: 60 };

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { request } = route.params;
  const store = useStore();
  const isPro = useAtomValue(isProAtom);
  const showToast = useSetAtom(toastAtom);

  // Access can also arrive from the store, such as when a pending purchase is approved.
  useFocusEffect(
    useCallback(() => {
      if (!isPro || !request) return;
      const action = store.get(interruptedActionAtom);
      navigation.goBack();
      showToast({ message: 'Corridor Pro is active.' });
      action?.run();
    }, [isPro, request, store, navigation, showToast]),
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => store.set(interruptedActionAtom, null)),
    [navigation, store],
  );

  return (
    <Screen>
      <Row isSpread style={styles.header}>
        <Pill label="CORRIDOR PRO" tone="pro" />
        <IconButton icon={X} label="Close" onPress={navigation.goBack} />
      </Row>
      <ScreenContent contentContainerStyle={styles.content}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          {getHeadline(request)}
        </Text>
        <BoundaryCurve distribution={EXAMPLE_DISTRIBUTION} spotCaption="Example" />
        <FeatureList items={PRO_FEATURES} />
        <Text variant="caption" color="muted">
          Commodity curves, their track records and your saved records stay free without Pro.
        </Text>
      </ScreenContent>
      <ScreenFooter>
        {isPro ? (
          <View style={styles.confirmation}>
            <Banner icon={CircleCheck} tone="gain" message="You have Corridor Pro." />
            <Button label="Done" onPress={navigation.goBack} />
          </View>
        ) : (
          <PurchaseControls />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.xs },
  content: { gap: 20, paddingHorizontal: spacing.lg, paddingTop: 0 },
  confirmation: { gap: spacing.sm },
});
