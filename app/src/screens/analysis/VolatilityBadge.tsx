import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Pill } from '../../components/display/Pill';
import { Sheet } from '../../components/layout/Sheet';
import { getRiskStatus } from '../../engine/probability/volatility';
import { useModel } from '../../features/model/model-context';
import { formatNamedVolatility } from '../../format/labels';
import { RISK_STATUS_STYLES } from '../../theme/tones';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { VolatilityChoice } from './VolatilityChoice';
import { VolatilityHistory } from './VolatilityHistory';

/** HV30 and its risk status, and the volatility in use if that differs. */
export function VolatilityBadge(): ReactElement {
  const { hv30Atom, volatilityAtom } = useModel();
  const hv30 = useAtomValue(hv30Atom);
  const { source, value } = useAtomValue(volatilityAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const risk = RISK_STATUS_STYLES[getRiskStatus(hv30)];
  const hv30Label = `${formatNamedVolatility('hv30', hv30)} · ${risk.label}`;
  const overrideLabel = source !== 'hv30' && `${formatNamedVolatility(source, value)} in use`;

  return (
    <>
      <Touchable
        label={overrideLabel ? `${hv30Label}. ${overrideLabel}` : hv30Label}
        hint="Opens volatility details"
        onPress={() => setIsSheetVisible(true)}
        style={styles.badge}
      >
        <Pill label={hv30Label} tone={risk.tone} />
        {overrideLabel && <Pill label={overrideLabel} tone="muted" />}
      </Touchable>
      <Sheet title="Volatility" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <VolatilityHistory />
        <VolatilityChoice />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '60%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
