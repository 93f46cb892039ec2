import { useStore } from 'jotai';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { Sheet } from '../../components/layout/Sheet';
import { getNewYorkDate } from '../../engine/calendar/dates';
import { useModel } from '../../features/model/model-context';
import { todayAtom } from '../../state/device';
import { quoteFamily } from '../../state/market-data/quotes';
import type { PriceTarget } from '../../state/model/target';
import type { ShareCardData } from './ShareCard';
import { SharePreview } from './SharePreview';

export function ShareButton({ target }: { target?: PriceTarget }): ReactElement {
  const store = useStore();
  const { symbol, distributionAtom, hv30Atom, volatilityAtom } = useModel();
  const [cardData, setCardData] = useState<ShareCardData | null>(null);

  function openPreview(): void {
    const today = store.get(todayAtom);
    const tradedAt = store.get(quoteFamily(symbol))?.tradedAt;
    setCardData({
      symbol,
      target,
      today,
      priceDate: tradedAt ? getNewYorkDate(new Date(tradedAt)) : today,
      distribution: store.get(distributionAtom),
      hv30: store.get(hv30Atom),
      volatilitySource: store.get(volatilityAtom).source,
    });
  }

  return (
    <>
      <Button
        label="Share"
        accessibilityLabel="Share card"
        icon={Share}
        variant="secondary"
        isFlexible
        onPress={openPreview}
      />
      {cardData && (
        <Sheet title="Share card" isVisible onClose={() => setCardData(null)}>
          <SharePreview cardData={cardData} />
        </Sheet>
      )}
    </>
  );
}
