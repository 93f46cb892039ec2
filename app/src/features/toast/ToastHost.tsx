import { useAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';

import { Toast } from '../../components/feedback/Toast';
import { toastAtom } from '../../state/toast';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 6000;

export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  if (!toast) return null;
  const { message, action } = toast;

  function runAction(): void {
    setToast(null);
    action?.onPress();
  }

  return <Toast message={message} action={action && { label: action.label, onPress: runAction }} />;
}
