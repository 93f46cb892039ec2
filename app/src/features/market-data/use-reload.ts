import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { loadMarketDataAtom, type MarketQuery } from '../../state/market-data/market-status';

/** A reload that the user starts, with its pending state. */
export function useReload(query: MarketQuery): {
  isReloading: boolean;
  reloadMarketData: () => Promise<void>;
} {
  const loadMarketData = useSetAtom(loadMarketDataAtom);
  const [isReloading, setIsReloading] = useState(false);
  return {
    isReloading,
    async reloadMarketData() {
      setIsReloading(true);
      await loadMarketData(query);
      setIsReloading(false);
    },
  };
}
