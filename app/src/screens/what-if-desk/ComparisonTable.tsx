import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontScaleLimitContext, Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import type { ScenarioAnalysis, ScenarioPosition } from '../../engine/options/scenario';
import { formatShortDate } from '../../format/dates';
import { getSignTone } from '../../theme/tones';
import { useCompactLayout } from '../../theme/use-compact-layout';
import { formatDollars, formatProbability, formatSigned } from '../../format/numbers';
import type { TextColor } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import {
  formatCost,
  formatMaxLoss,
  STRUCTURE_OPTIONS,
  type StructureKind,
} from './scenario-display';

interface TableRow {
  label: string;
  formatCell: (position: ScenarioPosition) => string;
  getColor?: (position: ScenarioPosition) => TextColor;
}

interface ComparisonTableProps {
  analysis: Omit<ScenarioAnalysis, 'probability'>;
  selectedKind: StructureKind;
}

export function ComparisonTable({ analysis, selectedKind }: ComparisonTableProps): ReactElement {
  const labelStyle = useCompactLayout() ? styles.stackedLabel : styles.label;
  const rows: TableRow[] = [
    { label: 'Cost', formatCell: formatCost },
    { label: 'Max loss', formatCell: ({ maxLoss }) => formatMaxLoss(maxLoss) },
    {
      label: `P/L at ${formatDollars(analysis.level)}`,
      formatCell: ({ profitAtLevel }) => formatSigned(profitAtLevel, formatDollars),
      getColor: ({ profitAtLevel }) => getSignTone(profitAtLevel),
    },
    {
      label: 'Chance of profit',
      formatCell: (position) => formatProbability(position.probabilityOfProfit),
    },
  ];

  return (
    <Card>
      <Row isSpread isWrapping align="baseline">
        <Text role="heading" variant="heading">
          Side by side
        </Text>
        <Text variant="caption" color="muted">
          1 contract, held to {formatShortDate(analysis.expirationDate)}
        </Text>
      </Row>
      <FontScaleLimitContext value={1.3}>
        <Row aria-hidden isWrapping>
          <View style={labelStyle} />
          {STRUCTURE_OPTIONS.map(({ value, label }) => (
            <Text
              key={value}
              variant="segment"
              color={value === selectedKind ? 'accent' : 'muted'}
              align="right"
              style={styles.cell}
            >
              {label}
            </Text>
          ))}
        </Row>
        {rows.map(({ label, formatCell, getColor }) => {
          const cells = STRUCTURE_OPTIONS.map((option) => {
            const position = analysis[option.value];
            return {
              column: option.label,
              text: position ? formatCell(position) : '–',
              color: position ? getColor?.(position) : undefined,
            };
          });
          const summary = cells.map(({ column, text }) => `${column} ${text}`).join(', ');
          return (
            <View key={label} accessible aria-label={`${label}: ${summary}`} style={styles.row}>
              <Divider />
              <Row isWrapping>
                <Text variant="caption" color="muted" style={labelStyle}>
                  {label}
                </Text>
                {cells.map(({ column, text, color }) => (
                  <Text
                    key={column}
                    variant="figureSmall"
                    color={color}
                    align="right"
                    style={styles.cell}
                  >
                    {text}
                  </Text>
                ))}
              </Row>
            </View>
          );
        })}
      </FontScaleLimitContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  label: { flex: 1.35 },
  stackedLabel: { width: '100%' },
  cell: { flex: 1.1 },
});
