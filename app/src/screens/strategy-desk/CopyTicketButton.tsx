import { setStringAsync } from 'expo-clipboard';
import { useSetAtom, useStore } from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { useModel } from '../../features/model/model-context';
import { formatOrderTicket } from '../../format/order-ticket';
import { triggerHaptic } from '../../platform/haptics';
import { toastAtom } from '../../state/toast';
import type { CreditSpreadAtoms } from './credit-spread-atoms';

interface CopyTicketButtonProps {
  atoms: CreditSpreadAtoms;
  isDisabled: boolean;
}

export function CopyTicketButton({ atoms, isDisabled }: CopyTicketButtonProps): ReactElement {
  const { symbol } = useModel();
  const store = useStore();
  const showToast = useSetAtom(toastAtom);

  async function copyTicket(): Promise<void> {
    const { spread, isBrokerCredit } = store.get(atoms.viableSpreadAtom);
    const ticket = formatOrderTicket(symbol, spread, isBrokerCredit);
    const isCopied = await setStringAsync(ticket).catch(() => false);
    triggerHaptic(isCopied ? 'success' : 'warning');
    showToast({ message: isCopied ? 'Ticket copied' : 'The ticket could not be copied.' });
  }

  return (
    <Button
      label="Copy ticket"
      icon={Copy}
      variant="secondary"
      isFlexible
      isDisabled={isDisabled}
      onPress={copyTicket}
    />
  );
}
