import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Text } from '../display/Text';
import { FieldError } from './FieldError';

interface FieldProps {
  /** A visual label. The control carries its own accessibility label. */
  label?: string;
  errorMessage?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control between its label and its error message. */
export function Field({ label, errorMessage, style, children }: FieldProps): ReactElement {
  return (
    <View style={[{ gap: spacing.xs }, style]}>
      {label && (
        <Text variant="caption" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {errorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}
