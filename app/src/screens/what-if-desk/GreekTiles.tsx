import { useSetAtom } from 'jotai';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import type { Greeks } from '../../engine/options/black-scholes';
import { GLOSSARY } from '../../features/glossary/glossary';
import { explainTermAtom } from '../../features/glossary/glossary-atoms';
import { formatPrice, formatSigned } from '../../format/numbers';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';

const TILES = [
  { term: 'delta', unit: 'per $1 move' },
  { term: 'theta', unit: 'per night' },
  { term: 'vega', unit: 'per 1% of volatility' },
  { term: 'gamma', unit: 'delta change per $1' },
] as const;

export function GreekTiles({ greeks }: { greeks: Greeks }): ReactElement {
  const colors = useColors();
  const explainTerm = useSetAtom(explainTermAtom);

  return (
    <View style={styles.grid}>
      {TILES.map(({ term, unit }) => {
        const { title } = GLOSSARY[term];
        const value = formatSigned(greeks[term], formatPrice);
        return (
          <Touchable
            key={term}
            label={`${title}: ${value} ${unit}`}
            hint="Opens an explanation"
            onPress={() => explainTerm(term)}
            style={[styles.tile, { backgroundColor: colors.inset }]}
          >
            <Row isSpread>
              <Text variant="caption" color="muted">
                {title}
              </Text>
              <Icon icon={Info} size={13} />
            </Row>
            <Text variant="figureMedium" maxFontSizeMultiplier={1.4}>
              {value}
            </Text>
            <Text variant="micro" color="muted">
              {unit}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '45%', padding: 10, borderRadius: radii.control },
});
