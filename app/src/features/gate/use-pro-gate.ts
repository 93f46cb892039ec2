import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { Keyboard } from 'react-native';

import {
  hasAccessAtom,
  interruptedActionAtom,
  type AccessRequest,
} from '../../state/entitlement/gate';

/** Returns a function that runs `action` now if the user has access, or else after a purchase. */
export function useProGate(): (request: AccessRequest, action: () => void) => void {
  const navigation = useNavigation();
  const store = useStore();
  return (request, action) => {
    if (store.get(hasAccessAtom)(request)) {
      action();
      return;
    }
    Keyboard.dismiss();
    store.set(interruptedActionAtom, { run: action });
    navigation.navigate('Paywall', { request });
  };
}
