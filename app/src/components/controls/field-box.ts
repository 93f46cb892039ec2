import type { ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';

const BORDER_WIDTH = 1;

/** The outline of a text field, and of a button that looks like one. */
export const FIELD_BOX_STYLE: ViewStyle = {
  minHeight: MIN_TOUCH_SIZE + 2 * BORDER_WIDTH,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingHorizontal: spacing.md,
  borderRadius: radii.control,
  borderWidth: BORDER_WIDTH,
};
