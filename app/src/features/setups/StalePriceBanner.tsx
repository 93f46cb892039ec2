import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { formatShortDate } from '../../format/dates';
import type { Setup } from '../../storage/setups';

export function StalePriceBanner({ setup }: { setup: Setup }): ReactElement | null {
  if (!setup.stalePriceDate) return null;
  return (
    <Banner
      icon={Clock}
      tone="warning"
      message={`This setup uses the price from ${formatShortDate(setup.stalePriceDate)}, so it is left out of your totals.`}
    />
  );
}
