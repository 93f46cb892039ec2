import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { PurchaseStatus } from '../../platform/billing';
import type { RestoreStatus } from '../../state/entitlement/entitlement';
import type { Tone } from '../../theme/colors';

export type StoreStatus = PurchaseStatus | RestoreStatus | 'unreachable';

export const STORE_MESSAGES: Record<
  StoreStatus,
  { icon: LucideIcon; tone: Tone; message: string }
> = {
  purchased: { icon: CircleCheck, tone: 'gain', message: 'Corridor Pro is active.' },
  restored: { icon: CircleCheck, tone: 'gain', message: 'Corridor Pro is restored.' },
  pending: {
    icon: Clock,
    tone: 'warning',
    message: 'Your purchase is waiting for approval. Pro unlocks as soon as the store confirms it.',
  },
  cancelled: { icon: Info, tone: 'muted', message: 'Purchase cancelled. You were not charged.' },
  failed: {
    icon: CircleAlert,
    tone: 'loss',
    message: 'The purchase did not go through. Check your payment method and try again.',
  },
  nothingToRestore: {
    icon: Info,
    tone: 'muted',
    message: 'Nothing to restore. This store account has no active subscription.',
  },
  unreachable: {
    icon: WifiOff,
    tone: 'warning',
    message: 'The store cannot be reached. Check your connection and try again.',
  },
};
