import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DaysSlider } from '../../components/controls/DaysSlider';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/display/Text';
import { addDays } from '../../engine/calendar/dates';
import { getExpirationDate, getMatchingHorizonDays } from '../../engine/calendar/expiration';
import { formatWeekdayDate } from '../../format/dates';
import { todayAtom } from '../../state/device';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useModel } from './model-context';

/**
 * The horizon slider. It shows both dates when the horizon and the contract end on different days.
 * Its height is constant, so nothing moves during a drag.
 */
export function HorizonControl(): ReactElement {
  const [days, setDays] = useAtom(useModel().horizonDaysAtom);
  const today = useAtomValue(todayAtom);
  const horizonDate = addDays(today, days);
  const expirationDate = getExpirationDate(today, days);
  const matchingDays = getMatchingHorizonDays(today, days);

  return (
    <View style={styles.container}>
      <DaysSlider
        days={days}
        onChange={setDays}
        caption={`Expires ${formatWeekdayDate(expirationDate)}`}
      />
      <View style={styles.footer}>
        <Text variant="caption" color="muted">
          {horizonDate === expirationDate
            ? 'Curve ends at expiration'
            : `Curve ends ${formatWeekdayDate(horizonDate)}`}
        </Text>
        {matchingDays !== null && (
          <Touchable
            label="Match expiration"
            onPress={() => setDays(matchingDays)}
            style={styles.match}
          >
            <Text variant="segment" color="accent" align="right">
              Match expiration
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the padding of the card that ends with this control.
  container: { marginBottom: -spacing.base },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  match: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
});
