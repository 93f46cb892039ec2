import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { MIN_WINDOW_COUNT } from '../../engine/backtest/historical-coverage';
import { formatRatio } from '../../format/numbers';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useModel } from '../model/model-context';
import { useCoverage } from './use-coverage';

const SUBJECTS = {
  inside68Count: '68% range',
  aboveLowerCount: 'lower 90% boundary',
  belowUpperCount: 'upper 90% boundary',
};

interface CoverageLineProps {
  countKey: keyof typeof SUBJECTS;
}

/** One sentence of the historical coverage of the screen's symbol and horizon. */
export const CoverageLine = memo(function CoverageLine({
  countKey,
}: CoverageLineProps): ReactElement {
  const navigation = useNavigation();
  const { symbol, horizonDaysAtom, volatilityAtom } = useModel();
  const { coverage, failure, days } = useCoverage(symbol, useAtomValue(horizonDaysAtom));
  const isHv30 = useAtomValue(volatilityAtom).source === 'hv30';

  function describeCoverage(): string {
    if (!coverage)
      return failure ? 'The track record could not be loaded.' : 'Loading the track record…';
    if (coverage.windowCount < MIN_WINDOW_COUNT) {
      return `Too few past ${days}-day windows for a track record.`;
    }
    const subject = `${isHv30 ? 'The' : 'On HV30, the'} ${SUBJECTS[countKey]}`;
    return `${subject} held in ${formatRatio(coverage[countKey], coverage.windowCount)} past ${days}-day windows`;
  }

  const sentence = describeCoverage();
  return (
    <Touchable
      label={sentence}
      hint="Opens the track record"
      onPress={() => navigation.navigate('HistoricalCoverage', { symbol, horizonDays: days })}
      style={styles.line}
    >
      <Icon icon={History} size={16} color="accent" />
      <Text variant="caption" style={styles.sentence}>
        {sentence}
      </Text>
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  sentence: { flex: 1 },
});
