import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { formatCount } from '../../format/numbers';
import type { RecordLoadState } from '../../state/records';

interface RecordLoadBannerProps {
  loadState: RecordLoadState;
  onRetry: () => void;
}

/** Says when storage, or some of its records, could not be read. */
export function RecordLoadBanner({
  loadState,
  onRetry,
}: RecordLoadBannerProps): ReactElement | null {
  if (loadState.status === 'failed') {
    return (
      <Banner
        icon={CircleAlert}
        tone="loss"
        message="Your records could not be read from this phone."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  if (loadState.status === 'loading' || loadState.unreadableCount === 0) return null;
  return (
    <Banner
      icon={CircleAlert}
      tone="warning"
      message={`${formatCount(loadState.unreadableCount, 'record')} could not be read. The rest are intact.`}
    />
  );
}
