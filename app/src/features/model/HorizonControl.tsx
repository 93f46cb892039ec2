import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { DaysSlider } from '../../components/controls/DaysSlider';
import { Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import { addDays } from '../../engine/calendar/dates';
import { getExpirationDate, getMatchingHorizonDays } from '../../engine/calendar/expiration';
import { formatWeekdayDate } from '../../format/dates';
import { todayAtom } from '../../state/device';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useModel } from './model-context';

/** The horizon slider. It shows both dates when the horizon ends before or after the contract. */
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
      {/* The row is always present, so the content below does not jump during a drag. */}
      <Row isSpread isWrapping style={styles.mismatch}>
        <Text variant="caption" color="muted">
          {horizonDate === expirationDate
            ? 'The curve ends at expiration'
            : `Curve ends ${formatWeekdayDate(horizonDate)}`}
        </Text>
        {matchingDays !== null && (
          <Button variant="text" label="Match expiration" onPress={() => setDays(matchingDays)} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -spacing.sm },
  mismatch: { minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.sm },
});
