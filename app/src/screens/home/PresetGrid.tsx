import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PresetSymbol } from '../../state/market-data/presets';
import { spacing } from '../../theme/metrics';
import { PresetTile } from './PresetTile';

const GAP = 10;
const MIN_TILE_WIDTH = 104;

interface PresetGridProps {
  presets: readonly PresetSymbol[];
  /** The maximum. A narrow phone or a large font scale uses fewer. */
  columnCount: number;
}

export function PresetGrid({ presets, columnCount }: PresetGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * spacing.base + GAP;
  const fittingCount = Math.floor(availableWidth / (MIN_TILE_WIDTH * fontScale + GAP));
  const tileWidth =
    Math.floor(availableWidth / Math.max(1, Math.min(columnCount, fittingCount))) - GAP;

  return (
    <View style={styles.grid}>
      {presets.map((preset) => (
        <PresetTile key={preset.symbol} preset={preset} width={tileWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
