import { useAtomValue, useSetAtom } from 'jotai';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, type ReactElement } from 'react';

import type { CurveHighlight } from '../../components/charts/BandCurve';
import { ScrubCurve } from '../../components/charts/ScrubCurve';
import { Button } from '../../components/controls/Button';
import { FigureRow } from '../../components/display/FigureRow';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { BOUNDARY_SIGMA_COUNT, calculateBand } from '../../engine/probability/distribution';
import { TermRow } from '../../features/glossary/TermRow';
import { BandRows } from '../../features/model/BandRows';
import { createTargetHighlight } from '../../features/model/target-display';
import { TargetOdds } from '../../features/model/TargetOdds';
import { StackHeader } from '../../features/navigation/StackHeader';
import {
  describeStructure,
  getSetupDistribution,
  getSetupTarget,
} from '../../features/setups/setup-display';
import { SetupStatusPill } from '../../features/setups/SetupStatusPill';
import { StalePriceBanner } from '../../features/setups/StalePriceBanner';
import { formatFullDate } from '../../format/dates';
import { formatNamedVolatility } from '../../format/labels';
import {
  formatCount,
  formatDollars,
  formatPercent,
  formatPrice,
  formatPriceRange,
  formatVolatility,
} from '../../format/numbers';
import type { ScreenProps } from '../../routes';
import { setups } from '../../state/setups/setups';
import type { Setup } from '../../storage/setups';
import { OutcomeCard } from './OutcomeCard';
import { PositionCard } from './PositionCard';

function createSetupHighlight(setup: Setup): CurveHighlight | undefined {
  const target = getSetupTarget(setup);
  if (target) return createTargetHighlight(target);
  if (setup.shortStrike === null) return undefined;
  const label = `Short ${formatDollars(setup.shortStrike)}`;
  return { markers: [{ price: setup.shortStrike, label, tone: 'accent' }], regions: [] };
}

/** Every figure comes from the snapshot, never from settings, the network or the entitlement. */
export function SavedSetupScreen({ route, navigation }: ScreenProps<'SavedSetup'>): ReactElement {
  const openedSetup = route.params.setup;
  // The stored record can gain its outcome while this screen is open.
  const setup =
    useAtomValue(setups.listAtom).find(({ id }) => id === openedSetup.id) ?? openedSetup;
  const deleteSetup = useSetAtom(setups.deleteAtom);
  const distribution = useMemo(() => getSetupDistribution(setup), [setup]);
  const highlight = useMemo(() => createSetupHighlight(setup), [setup]);
  const target = getSetupTarget(setup);

  async function deleteOpenedSetup(): Promise<void> {
    if ((await deleteSetup(setup)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader
        title={setup.symbol}
        subtitle={describeStructure(setup)}
        accessory={<SetupStatusPill setup={setup} />}
      />
      <ScreenContent hasBottomInset>
        <StalePriceBanner setup={setup} />
        <OutcomeCard setup={setup} />
        {setup.note !== '' && (
          <Card>
            <Text selectable>{setup.note}</Text>
          </Card>
        )}
        <SectionTitle title={`As saved on ${formatFullDate(setup.savedOn)}`} />
        <PositionCard setup={setup} />
        <Card>
          {target && <TargetOdds target={target} distribution={distribution} />}
          <ScrubCurve distribution={distribution} highlight={highlight} spotCaption="Saved" />
        </Card>
        <Card isList>
          <FigureRow label="Price" value={formatPrice(setup.spot)} />
          <FigureRow label="Horizon" value={formatCount(setup.horizonDays, 'day')} />
          <FigureRow label="Expiration" value={formatFullDate(setup.expirationDate)} />
          <BandRows distribution={distribution} />
          <TermRow
            term="boundaries"
            value={formatPriceRange(calculateBand(distribution, BOUNDARY_SIGMA_COUNT))}
          />
          <TermRow term="hv30" value={formatVolatility(setup.hv30)} />
          {setup.volatilitySource !== 'hv30' && (
            <FigureRow
              label="Volatility used"
              value={formatNamedVolatility(setup.volatilitySource, setup.volatility)}
            />
          )}
          <FigureRow label="Risk-free rate" value={formatPercent(setup.riskFreeRate, 2)} />
        </Card>
        <Button
          variant="destructive"
          icon={Trash2}
          label="Delete setup"
          onPress={deleteOpenedSetup}
        />
      </ScreenContent>
    </Screen>
  );
}
