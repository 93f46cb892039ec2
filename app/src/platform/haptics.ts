import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  threshold: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function triggerHaptic(intent: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a haptic engine rejects the call, which must not fail the action.
  HAPTIC_EFFECTS[intent]().catch(() => undefined);
}
