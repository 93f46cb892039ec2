import { atom, useAtomValue } from 'jotai';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, type ReactElement } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { getContractTerms } from '../../engine/options/contract-terms';
import { useModel } from '../../features/model/model-context';
import { formatCount } from '../../format/numbers';
import { todayAtom } from '../../state/device';

/** A contract this much longer than the horizon turns a 90% level into one of about 88%. */
const MIN_DURATION_RATIO = 1.2;

/** Warns when the contract outlasts the horizon that its strikes and track record describe. */
export function ExpirationGapBanner(): ReactElement | null {
  const { distributionAtom } = useModel();
  const messageAtom = useMemo(
    () =>
      atom((get) => {
        const distribution = get(distributionAtom);
        const { daysToExpiration } = getContractTerms(distribution, get(todayAtom));
        if (daysToExpiration / distribution.days < MIN_DURATION_RATIO) return null;
        return `The 90% levels and their track record are for ${formatCount(distribution.days, 'day')}. These contracts run ${daysToExpiration} days, so the levels hold less often by then.`;
      }),
    [distributionAtom],
  );
  const message = useAtomValue(messageAtom);
  return message === null ? null : <Banner icon={CalendarClock} tone="warning" message={message} />;
}
