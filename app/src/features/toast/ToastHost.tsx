import { useAtom } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { Toast } from '../../components/feedback/Toast';
import { toastAtom } from '../../state/toast';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 6000;
/** Reaching the action with a screen reader takes longer. */
const SCREEN_READER_DURATION_MS = 30_000;

export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useAtom(toastAtom);
  const [hasScreenReader, setHasScreenReader] = useState(false);

  useEffect(() => {
    if (toast?.action) void AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader);
  }, [toast]);

  useEffect(() => {
    if (!toast) return undefined;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    const actionDurationMs = hasScreenReader ? SCREEN_READER_DURATION_MS : ACTION_DURATION_MS;
    const durationMs = toast.action ? actionDurationMs : MESSAGE_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, setToast, hasScreenReader]);

  if (!toast) return null;
  const { message, action } = toast;

  function runAction(): void {
    setToast(null);
    action?.onPress();
  }

  return <Toast message={message} action={action && { label: action.label, onPress: runAction }} />;
}
