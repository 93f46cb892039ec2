import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { RefreshControl, type ScrollView } from 'react-native';

import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { FreshnessBanner } from '../../features/market-data/FreshnessBanner';
import { MarketPoller } from '../../features/market-data/MarketPoller';
import { useReload } from '../../features/market-data/use-reload';
import { TabHeader } from '../../features/navigation/TabHeader';
import { COMMODITY_PRESETS, PRESETS, PRO_PRESETS } from '../../state/market-data/presets';
import { useColors } from '../../theme/theme-context';
import { ExpectedMoveCard } from './ExpectedMoveCard';
import { PresetGrid } from './PresetGrid';
import { PromptBar } from './PromptBar';
import { QuoteFootnote } from './QuoteFootnote';
import { SymbolSearch } from './SymbolSearch';
import { UpdateStatus } from './UpdateStatus';

const HOME_QUERY = {
  quoteSymbols: PRESETS.map((preset) => preset.symbol),
  historySymbols: COMMODITY_PRESETS.map((preset) => preset.symbol),
};

export function HomeScreen(): ReactElement {
  const colors = useColors();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const { isReloading, reloadMarketData } = useReload(HOME_QUERY);

  return (
    <Screen>
      <MarketPoller query={HOME_QUERY} />
      <TabHeader title="Corridor" accessory={<UpdateStatus />} />
      <ScreenContent
        ref={scrollView}
        refreshControl={
          <RefreshControl
            refreshing={isReloading}
            onRefresh={reloadMarketData}
            tintColor={colors.muted}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        }
      >
        <FreshnessBanner query={HOME_QUERY} />
        <SymbolSearch />
        <PromptBar />
        <SectionTitle title="Commodities" />
        <PresetGrid presets={COMMODITY_PRESETS} columnCount={2} />
        <ExpectedMoveCard />
        <SectionTitle title="Stocks and ETFs" />
        <PresetGrid presets={PRO_PRESETS} columnCount={3} />
        <QuoteFootnote />
      </ScreenContent>
    </Screen>
  );
}
