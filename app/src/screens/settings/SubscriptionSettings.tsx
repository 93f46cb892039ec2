import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/layout/ListRow';
import { STORE_MESSAGES, type StoreStatus } from '../../features/billing/store-messages';
import { adaptersAtom } from '../../state/adapters';
import { isProAtom, restorePurchasesAtom } from '../../state/entitlement/entitlement';
import { toastAtom } from '../../state/toast';

export function SubscriptionSettings(): ReactElement {
  const navigation = useNavigation();
  const { billing } = useAtomValue(adaptersAtom);
  const isPro = useAtomValue(isProAtom);
  const restorePurchases = useSetAtom(restorePurchasesAtom);
  const showToast = useSetAtom(toastAtom);
  const [isRestoring, setIsRestoring] = useState(false);
  const showStatus = (status: StoreStatus): void =>
    showToast({ message: STORE_MESSAGES[status].message });

  async function startRestore(): Promise<void> {
    setIsRestoring(true);
    showStatus(await restorePurchases());
    setIsRestoring(false);
  }

  return (
    <Card isList>
      <ListRow
        icon={BadgeCheck}
        title="Corridor Pro"
        description="Stocks, ETFs, both desks and voice"
        badge={isPro ? { label: 'Active', tone: 'gain' } : undefined}
        onPress={() => navigation.navigate('Paywall', {})}
      />
      <Divider />
      <ListRow
        icon={RotateCcw}
        title="Restore purchases"
        isLoading={isRestoring}
        onPress={startRestore}
      />
      <Divider />
      <ListRow
        icon={CreditCard}
        title="Manage subscription"
        onPress={() => billing.openSubscriptionManagement().catch(() => showStatus('unreachable'))}
      />
    </Card>
  );
}
