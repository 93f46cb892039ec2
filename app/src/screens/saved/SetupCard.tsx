import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { memo, type ReactElement } from 'react';

import { SettlementBar } from '../../components/charts/SettlementBar';
import { DeletableCard } from '../../components/controls/DeletableCard';
import { RecordHeading } from '../../components/display/RecordHeading';
import { Text } from '../../components/display/Text';
import { BOUNDARY_SIGMA_COUNT, calculateBand } from '../../engine/probability/distribution';
import {
  describeSetupStatus,
  describeStructure,
  getSetupDistribution,
} from '../../features/setups/setup-display';
import { SetupStatusPill } from '../../features/setups/SetupStatusPill';
import { formatFullDate } from '../../format/dates';
import { formatCount, formatDollars, formatPrice, formatSigned } from '../../format/numbers';
import { todayAtom } from '../../state/device';
import { setups } from '../../state/setups/setups';
import type { Setup } from '../../storage/setups';

export const SetupCard = memo(function SetupCard({ setup }: { setup: Setup }): ReactElement {
  const navigation = useNavigation();
  const deleteSetup = useSetAtom(setups.deleteAtom);
  const today = useAtomValue(todayAtom);
  const { id, symbol, outcome } = setup;
  const distribution = getSetupDistribution(setup);
  const structure = describeStructure(setup);
  const caption = `${formatFullDate(setup.savedOn)} · ${formatCount(setup.horizonDays, 'day')}`;

  return (
    <DeletableCard
      recordId={id}
      label={`${symbol}, ${structure}, ${caption}, ${describeSetupStatus(setup, today)}`}
      onPress={() => navigation.navigate('SavedSetup', { setup })}
      onDelete={() => deleteSetup(setup)}
    >
      <RecordHeading
        symbol={symbol}
        description={structure}
        caption={caption}
        accessory={<SetupStatusPill setup={setup} />}
      />
      <SettlementBar
        innerBand={calculateBand(distribution, 1)}
        outerBand={calculateBand(distribution, BOUNDARY_SIGMA_COUNT)}
        startPrice={setup.spot}
        settlement={outcome && { price: outcome.settlePrice, isHeld: outcome.held }}
      />
      {outcome && (
        <Text variant="caption">
          Settled at {formatPrice(outcome.settlePrice)}
          {outcome.profit !== null && ` · P/L ${formatSigned(outcome.profit, formatDollars)}`}
        </Text>
      )}
      {setup.note !== '' && (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {setup.note}
        </Text>
      )}
    </DeletableCard>
  );
});
