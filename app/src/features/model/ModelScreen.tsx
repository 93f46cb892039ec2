import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { MessageCard } from '../../components/feedback/MessageCard';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { getDefaultHorizonDays } from '../../engine/calendar/expiration';
import { todayAtom } from '../../state/device';
import { hasAccessAtom, type ProFeature } from '../../state/entitlement/gate';
import {
  createSymbolQuery,
  marketStatusFamily,
  type MarketProblem,
} from '../../state/market-data/market-status';
import { getSymbolName } from '../../state/market-data/presets';
import { createModelAtoms } from '../../state/model/model-atoms';
import { AccessGuard } from '../gate/AccessGuard';
import { FreshnessBanner } from '../market-data/FreshnessBanner';
import { describeMarketProblem } from '../market-data/market-problems';
import { MarketPoller } from '../market-data/MarketPoller';
import { useReload } from '../market-data/use-reload';
import { StackHeader } from '../navigation/StackHeader';
import { ModelContext, useModel } from './model-context';
import { ModelSkeleton } from './ModelSkeleton';

interface ModelScreenProps {
  symbol: string;
  initialHorizonDays?: number;
  /** Omitted when access depends only on the symbol. */
  feature?: ProFeature;
  title: string;
  /** `subtitle`, `headerAccessory` and `children` mount only when the model is ready. */
  subtitle?: ReactNode;
  headerAccessory?: ReactNode;
  children: ReactNode;
}

/** A screen that analyzes one symbol. It owns access, polling and every state but the ready one. */
export function ModelScreen(props: ModelScreenProps): ReactElement {
  const { symbol, initialHorizonDays, feature } = props;
  const store = useStore();
  const model = useMemo(
    () =>
      createModelAtoms(symbol, initialHorizonDays ?? getDefaultHorizonDays(store.get(todayAtom))),
    [symbol, initialHorizonDays, store],
  );
  const query = useMemo(() => createSymbolQuery(symbol), [symbol]);
  const status = useAtomValue(marketStatusFamily(symbol));
  const request = feature ? { feature } : { symbol };
  const isReady = useAtomValue(hasAccessAtom)(request) && status === 'ready';

  return (
    <ModelContext key={symbol} value={model}>
      <Screen>
        <StackHeader
          title={props.title}
          subtitle={(isReady && props.subtitle) || getSymbolName(symbol)}
          accessory={isReady && props.headerAccessory}
        />
        <AccessGuard request={request}>
          <MarketPoller query={query} />
          {status === 'ready' ? (
            props.children
          ) : (
            <ScreenContent>
              {status === 'rateLimited' && <FreshnessBanner query={query} />}
              {status === 'loading' || status === 'rateLimited' ? (
                <ModelSkeleton />
              ) : (
                <ProblemCard problem={status} />
              )}
            </ScreenContent>
          )}
        </AccessGuard>
      </Screen>
    </ModelContext>
  );
}

/** The freshness banner of the screen's symbol. */
export function ModelBanner(): ReactElement {
  const { symbol } = useModel();
  const query = useMemo(() => createSymbolQuery(symbol), [symbol]);
  return <FreshnessBanner query={query} />;
}

function ProblemCard({ problem }: { problem: MarketProblem }): ReactElement {
  const { symbol } = useModel();
  const navigation = useNavigation();
  const { isReloading, reloadMarketData } = useReload(createSymbolQuery(symbol));

  if (isReloading) return <ModelSkeleton />;
  const isTransient = problem === 'offline' || problem === 'timeout' || problem === 'serverError';
  const action = isTransient
    ? { label: 'Retry', onPress: reloadMarketData }
    : { label: 'Choose another symbol', onPress: navigation.goBack };
  return <MessageCard {...describeMarketProblem(problem, symbol)} action={action} />;
}
