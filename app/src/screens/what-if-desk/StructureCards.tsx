import { useAtomValue } from 'jotai';
import { memo, useState, type ReactElement } from 'react';

import { PayoffChart } from '../../components/charts/PayoffChart';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { LegList } from '../../components/display/LegList';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { SaveSetupButton } from '../../features/setups/SaveSetupButton';
import { formatDollars } from '../../format/numbers';
import { createOptionStructure, createTargetStructure } from '../../state/setups/create-setup';
import { ComparisonTable } from './ComparisonTable';
import { GreekTiles } from './GreekTiles';
import { STRUCTURE_OPTIONS, type StructureKind } from './scenario-display';
import type { ThesisAtoms } from './thesis-atoms';

const SPREAD_NAMES = {
  aboveResistance: 'Bull call spread',
  belowSupport: 'Bear put spread',
  inRange: 'Iron condor',
};

export function StructureCards({ atoms }: { atoms: ThesisAtoms }): ReactElement | null {
  const analysis = useAtomValue(atoms.structuresAtom);
  const [kind, setKind] = useState<StructureKind>('spread');
  if (!analysis) return null;

  const { scenario, expirationDate, expirationDistribution } = analysis;
  const position = analysis[kind];

  const target = createTargetStructure(
    scenario.type === 'inRange'
      ? { type: 'range', range: scenario.range }
      : { type: 'level', level: scenario.level },
  );

  return (
    <>
      <Card testID="structure-card">
        <StructureSwitcher kind={kind} onChange={setKind} />
        {position ? (
          <>
            <Row isSpread isWrapping align="baseline">
              <Text role="heading" variant="heading">
                {kind === 'spread' ? SPREAD_NAMES[scenario.type] : `Long ${kind}`}
              </Text>
              <Text variant="caption" color="muted">
                {position.cost < 0 ? 'Collects' : 'Costs'} {formatDollars(position.cost)} ·
                theoretical
              </Text>
            </Row>
            <LegList legs={position.legs} expirationDate={expirationDate} />
            <PayoffChart position={position} distribution={expirationDistribution} />
            <GreekTiles greeks={position.greeks} />
            {kind !== 'spread' && (
              <Row>
                <SaveSetupButton
                  variant="secondary"
                  getStructure={() => ({ ...target, ...createOptionStructure(position) })}
                />
              </Row>
            )}
          </>
        ) : (
          <Text variant="detail" color="muted">
            No spread fits this level, because a strike would be at or below $0.
          </Text>
        )}
      </Card>
      <ComparisonTable analysis={analysis} selectedKind={kind} />
    </>
  );
}

interface StructureSwitcherProps {
  kind: StructureKind;
  onChange: (kind: StructureKind) => void;
}

const StructureSwitcher = memo(function StructureSwitcher({
  kind,
  onChange,
}: StructureSwitcherProps): ReactElement {
  return (
    <SegmentedControl
      label="Structure"
      options={STRUCTURE_OPTIONS}
      value={kind}
      onChange={onChange}
    />
  );
});
