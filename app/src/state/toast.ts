import { atom } from 'jotai';

export interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const toastAtom = atom<ToastMessage | null>(null);

export const WRITE_FAILURE_MESSAGE =
  'Could not save. Free some storage on this phone and try again.';
