import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurveIllustration } from '../../components/charts/CurveIllustration';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { CardList } from '../../components/layout/CardList';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../features/navigation/TabHeader';
import { RecordLoadBanner } from '../../features/records/RecordLoadBanner';
import { useRefreshOnFocus } from '../../features/records/use-refresh-on-focus';
import { isOnlineAtom } from '../../state/device';
import { refreshSetupsAtom, setups } from '../../state/setups/setups';
import type { Setup } from '../../storage/setups';
import { spacing } from '../../theme/metrics';
import { SetupCard } from './SetupCard';
import { SetupSummary } from './SetupSummary';

function renderSetup({ item }: { item: Setup }): ReactElement {
  return <SetupCard setup={item} />;
}

export function SavedScreen(): ReactElement {
  const records = useAtomValue(setups.listAtom);
  const loadState = useAtomValue(setups.loadStateAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const refreshSetups = useSetAtom(refreshSetupsAtom);
  useRefreshOnFocus(refreshSetups);

  return (
    <Screen>
      <TabHeader title="Saved" />
      <CardList
        data={records}
        keyExtractor={(setup) => setup.id}
        renderItem={renderSetup}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isOnline && (
              <Banner icon={WifiOff} message="You're offline. Saved setups still open." />
            )}
            <RecordLoadBanner loadState={loadState} onRetry={refreshSetups} />
            <SetupSummary />
            {/* An empty last child adds the gap below any of the above. */}
            <View />
          </View>
        }
        ListEmptyComponent={
          <>
            {loadState.status === 'loaded' && <EmptyState />}
            {loadState.status === 'loading' && (
              <Skeleton>
                <SkeletonBlock height={116} />
              </Skeleton>
            )}
          </>
        }
      />
    </Screen>
  );
}

function EmptyState(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.empty}>
      <CurveIllustration />
      <Text align="center">No saved setups yet — save one from any analysis.</Text>
      <Button
        variant="secondary"
        label="Browse symbols"
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  empty: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl, paddingTop: 96 },
});
