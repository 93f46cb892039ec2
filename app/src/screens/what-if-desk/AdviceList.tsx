import { useAtomValue } from 'jotai';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { Fragment, type ReactElement } from 'react';

import type { ApiErrorKind } from '../../api/api-error';
import type { Structure } from '../../api/generated/types.gen';
import { LegList } from '../../components/display/LegList';
import { StatRow } from '../../components/display/StatRow';
import { Text } from '../../components/display/Text';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Divider } from '../../components/layout/Divider';
import {
  buildCreditSpread,
  CREDIT_SPREAD_STRATEGIES,
  type CreditSpreadInput,
} from '../../engine/options/credit-spread';
import { analyzePosition, type Leg } from '../../engine/options/position';
import { getDefaultWidth } from '../../engine/options/strikes';
import { useModel } from '../../features/model/model-context';
import { ADVICE_DISCLAIMER } from '../../format/labels';
import { formatCount, formatPrice, formatProbability } from '../../format/numbers';
import { CREDIT_SPREAD_NAMES } from '../../format/order-ticket';
import { todayAtom } from '../../state/device';
import { strikeIncrementRuleAtom } from '../../state/settings/settings';
import { describeScenario, formatCost, formatMaxLoss } from './scenario-display';
import type { ThesisAtoms } from './thesis-atoms';

export type AdviceState =
  | { status: 'pending' }
  | { status: 'received'; structures: Structure[] }
  | { status: 'failed'; kind: ApiErrorKind };

interface Suggestion {
  name: string;
  rationale: string;
  legs: readonly Leg[];
}

function convertStructure({ name, rationale, legs }: Structure): Suggestion {
  return {
    name,
    rationale,
    legs: legs.map(({ side, optionType, strike }) => ({
      optionType,
      strike,
      quantity: side === 'buy' ? 1 : -1,
    })),
  };
}

/** The Strategy Desk's viable spreads. */
function listLocalSuggestions(input: Omit<CreditSpreadInput, 'strategy'>): Suggestion[] {
  return CREDIT_SPREAD_STRATEGIES.flatMap((strategy) => {
    const spread = buildCreditSpread({ ...input, strategy });
    if (spread.status !== 'viable') return [];
    const side = strategy === 'bullPut' ? 'below the lower' : 'above the upper';
    const rationale = `Sells the first strike ${side} 90% boundary of ${formatPrice(spread.boundary)}.`;
    return { name: CREDIT_SPREAD_NAMES[strategy], rationale, legs: spread.legs };
  });
}

/** The model supplies only names, legs and rationales. Every figure comes from the engine. */
export function AdviceList({
  state,
  atoms,
}: {
  state: AdviceState;
  atoms: ThesisAtoms;
}): ReactElement {
  const { symbol, distributionAtom } = useModel();
  const distribution = useAtomValue(distributionAtom);
  const analysis = useAtomValue(atoms.analysisAtom);
  const today = useAtomValue(todayAtom);
  const strikeIncrementRule = useAtomValue(strikeIncrementRuleAtom);

  if (!analysis) return <Text color="muted">Enter a valid price to ask the advisor.</Text>;
  const thesis = `${symbol} ${describeScenario(analysis.scenario)} in ${formatCount(distribution.days, 'day')}`;
  if (state.status === 'pending') {
    return (
      <>
        <Text color="muted">Asking about {thesis}…</Text>
        <Skeleton>
          <SkeletonBlock height={220} />
        </Skeleton>
      </>
    );
  }

  const suggestions =
    state.status === 'received'
      ? state.structures.map(convertStructure)
      : listLocalSuggestions({
          distribution,
          today,
          strikeIncrementRule,
          width: getDefaultWidth(distribution.spot),
          contracts: 1,
        });

  return (
    <>
      {state.status === 'failed' ? (
        <Banner
          icon={CloudAlert}
          tone="warning"
          title={state.kind === 'offline' ? "You're offline." : 'The advisor is unavailable.'}
          message="This is the local Strategy Desk result, computed on this phone. It does not use your forecast."
        />
      ) : (
        <Text color="muted">For {thesis}</Text>
      )}
      <Banner
        icon={GraduationCap}
        title={`${ADVICE_DISCLAIMER}.`}
        message="Figures are theoretical, for one contract."
      />
      {suggestions.length === 0 && (
        <Text>No viable credit at this width. Try a longer horizon.</Text>
      )}
      {suggestions.map(({ name, rationale, legs }, index) => {
        const position = analyzePosition(analysis.expirationDistribution, legs);
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Text role="heading" variant="heading">
              {name}
            </Text>
            <LegList legs={position.legs} expirationDate={analysis.expirationDate} />
            <Text variant="detail" color="muted">
              {rationale}
            </Text>
            <StatRow
              stats={[
                { label: 'Cost', value: formatCost(position) },
                { label: 'Max loss', value: formatMaxLoss(position.maxLoss), color: 'loss' },
                {
                  label: 'Chance of profit',
                  value: formatProbability(position.probabilityOfProfit),
                },
              ]}
            />
          </Fragment>
        );
      })}
    </>
  );
}
