import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CurveHighlight } from '../../components/charts/BandCurve';
import { StaticCurve } from '../../components/charts/StaticCurve';
import { Odds } from '../../components/display/Odds';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import type { Scenario } from '../../engine/options/scenario';
import { calculateTouchProbability } from '../../engine/probability/distribution';
import { HorizonControl } from '../../features/model/HorizonControl';
import { useModel } from '../../features/model/model-context';
import { createTargetHighlight, HIGHLIGHT_OPACITY } from '../../features/model/target-display';
import { formatDollars, formatProbability } from '../../format/numbers';
import { spacing } from '../../theme/metrics';
import { describeScenario } from './scenario-display';
import { listScenarioLevels, type ThesisAtoms } from './thesis-atoms';

const CURVE_HEIGHT = 84;

function createScenarioHighlight(scenario: Scenario): CurveHighlight {
  if (scenario.type === 'inRange')
    return createTargetHighlight({ type: 'range', range: scenario.range });
  const { level } = scenario;
  const isAbove = scenario.type === 'aboveResistance';
  return {
    markers: [
      {
        price: level,
        label: `${isAbove ? 'Resistance' : 'Support'} ${formatDollars(level)}`,
        tone: 'accent',
      },
    ],
    regions: [
      {
        ...(isAbove ? { low: level } : { high: level }),
        tone: 'accent',
        opacity: HIGHLIGHT_OPACITY,
      },
    ],
  };
}

export function ScenarioCard({ atoms }: { atoms: ThesisAtoms }): ReactElement {
  return (
    <Card>
      <ScenarioOdds atoms={atoms} />
      <Divider />
      <HorizonControl />
    </Card>
  );
}

function ScenarioOdds({ atoms }: { atoms: ThesisAtoms }): ReactElement {
  const distribution = useAtomValue(useModel().distributionAtom);
  const analysis = useAtomValue(atoms.analysisAtom);
  const isRange = analysis?.scenario.type === 'inRange';

  return (
    <>
      {analysis ? (
        <Row isSpread isWrapping align="flex-end" gap="base" style={styles.odds}>
          <Odds
            isLeading
            probability={formatProbability(analysis.probability)}
            description={`settles ${describeScenario(analysis.scenario)}`}
          />
          <Row isSpread style={isRange && styles.edges}>
            {listScenarioLevels(analysis.scenario).map((level, index) => (
              <Odds
                key={level}
                align={isRange && index === 0 ? 'left' : 'right'}
                probability={formatProbability(calculateTouchProbability(distribution, level))}
                description={`touches ${formatDollars(level)}`}
              />
            ))}
          </Row>
        </Row>
      ) : (
        <View style={styles.placeholder}>
          <Text variant="detail" color="muted">
            Enter a valid price to see the odds.
          </Text>
        </View>
      )}
      <StaticCurve
        distribution={distribution}
        height={CURVE_HEIGHT}
        highlight={analysis ? createScenarioHighlight(analysis.scenario) : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  odds: { rowGap: spacing.sm },
  edges: { width: '100%' },
  placeholder: { minHeight: 77, justifyContent: 'center' },
});
