import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { Banner } from '../../components/feedback/Banner';
import { CardList } from '../../components/layout/CardList';
import { Screen } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { TabHeader } from '../../features/navigation/TabHeader';
import { RecordLoadBanner } from '../../features/records/RecordLoadBanner';
import { useRefreshOnFocus } from '../../features/records/use-refresh-on-focus';
import { caseStudies } from '../../state/case-studies/case-studies';
import { refreshCaseStudiesAtom } from '../../state/case-studies/samples';
import { isOnlineAtom } from '../../state/device';
import type { CaseStudy } from '../../storage/case-studies';
import { spacing } from '../../theme/metrics';
import { CaseStudyCard } from './CaseStudyCard';
import { CoveragePicker } from './CoveragePicker';

/** A section title or a record. */
type ListItem = string | CaseStudy;

function createListItems(records: readonly CaseStudy[]): ListItem[] {
  const backtests = records.filter((record) => !record.isSample);
  const samples = records
    .filter((record) => record.isSample)
    .sort((first, second) => first.symbol.localeCompare(second.symbol));
  return [
    ...(backtests.length > 0 ? ['Your backtests', ...backtests] : []),
    ...(samples.length > 0 ? ['Samples', ...samples] : []),
  ];
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return typeof item === 'string' ? (
    <SectionTitle title={item} />
  ) : (
    <CaseStudyCard caseStudy={item} />
  );
}

export function CaseStudiesScreen(): ReactElement {
  const navigation = useNavigation();
  const records = useAtomValue(caseStudies.listAtom);
  const loadState = useAtomValue(caseStudies.loadStateAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const refreshCaseStudies = useSetAtom(refreshCaseStudiesAtom);
  const items = useMemo(() => createListItems(records), [records]);
  useRefreshOnFocus(refreshCaseStudies);

  return (
    <Screen>
      <TabHeader title="Case Studies" />
      <CardList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => (typeof item === 'string' ? 'title' : `sample-${item.isSample}`)}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isOnline && (
              <Banner icon={WifiOff} message="You're offline. Stored case studies still open." />
            )}
            <RecordLoadBanner loadState={loadState} onRetry={refreshCaseStudies} />
            <CoveragePicker />
            <Button
              label="New backtest"
              icon={Plus}
              onPress={() => navigation.navigate('NewBacktest')}
            />
          </View>
        }
        ListFooterComponent={
          <Text variant="caption" color="muted" align="center" style={styles.footer}>
            {items.length === 0
              ? 'A backtest shows what the model forecast on a past date, and where the price settled.'
              : '90% is per side. In the model, both boundaries hold together 80% of the time.'}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
