import { setStringAsync } from 'expo-clipboard';
import { useSetAtom } from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import type { CreditSpread } from '../../engine/options/credit-spread';
import { useModel } from '../../features/model/model-context';
import { formatOrderTicket } from '../../format/order-ticket';
import { triggerHaptic } from '../../platform/haptics';
import { toastAtom } from '../../state/toast';

interface CopyTicketButtonProps {
  spread: CreditSpread;
  isBrokerCredit: boolean;
  isDisabled: boolean;
}

export function CopyTicketButton({
  spread,
  isBrokerCredit,
  isDisabled,
}: CopyTicketButtonProps): ReactElement {
  const { symbol } = useModel();
  const showToast = useSetAtom(toastAtom);

  async function copyTicket(): Promise<void> {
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
