import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { formatMarketTime } from '../../format/dates';
import { todayAtom } from '../../state/device';
import { createFreshnessAtoms } from '../../state/market-data/freshness';
import type { MarketQuery } from '../../state/market-data/market-status';
import { describeMarketProblem, formatMarketProblem } from './market-problems';
import { useReload } from './use-reload';

/** Says when the data of `query` is stale, missing or waiting out a rate limit. */
export function FreshnessBanner({ query }: { query: MarketQuery }): ReactElement {
  const atoms = useMemo(() => createFreshnessAtoms(query), [query]);
  const failureKind = useAtomValue(atoms.failureKindAtom);
  const retryAt = useAtomValue(atoms.retryAtAtom);
  const staleSince = useAtomValue(atoms.staleSinceAtom);
  const today = useAtomValue(todayAtom);
  const { isReloading, reloadMarketData } = useReload(query);

  const retryAction = { label: isReloading ? 'Retrying…' : 'Retry', onPress: reloadMarketData };
  const symbols = query.quoteSymbols.join(', ');
  const offlineNote = failureKind === 'offline' ? "You're offline. " : '';

  return (
    <>
      {staleSince && (
        <Banner
          icon={Clock}
          tone="warning"
          title="Stale"
          message={`${offlineNote}Prices from ${formatMarketTime(staleSince, today)}.`}
          action={retryAt === null ? retryAction : undefined}
        />
      )}
      {retryAt !== null && <RetryCountdown key={retryAt} retryAt={retryAt} />}
      {failureKind && !staleSince && retryAt === null && (
        <Banner
          icon={describeMarketProblem(failureKind, symbols).icon}
          message={formatMarketProblem(failureKind, symbols)}
          action={retryAction}
        />
      )}
    </>
  );
}

function RetryCountdown({ retryAt }: { retryAt: number }): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  const seconds = Math.max(0, Math.ceil((retryAt - now) / 1000));
  const countdown = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return <Banner icon={Timer} message={`Too many requests. Retrying in ${countdown}`} />;
}
