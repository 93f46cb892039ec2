import type { AccessibilityActionEvent } from 'react-native';

/** The screen-reader actions of an element with the "adjustable" role. */
export const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function getStepDirection({ nativeEvent }: AccessibilityActionEvent): -1 | 1 {
  return nativeEvent.actionName === 'increment' ? 1 : -1;
}
