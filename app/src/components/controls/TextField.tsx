import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { fonts } from '../../theme/typography';
import { Icon } from '../display/Icon';
import { MAX_FONT_SCALE, Text } from '../display/Text';
import { Field } from './Field';
import { FIELD_BOX_STYLE } from './field-box';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  /** A control inside the field, after the text. */
  accessory?: ReactNode;
  isMonospaced?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  icon,
  prefix,
  suffix,
  accessory,
  isMonospaced = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.inset;

  return (
    <Field label={isLabelHidden ? undefined : label} errorMessage={errorMessage}>
      <View
        style={[
          styles.field,
          Boolean(accessory) && styles.fieldWithAccessory,
          { backgroundColor: colors.inset, borderColor: isInvalid ? colors.loss : focusColor },
        ]}
      >
        {icon && <Icon icon={icon} size={18} />}
        {prefix && <Affix text={prefix} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.text, fontFamily: isMonospaced ? fonts.mono : fonts.sans },
          ]}
          {...inputProps}
        />
        {suffix && <Affix text={suffix} />}
        {accessory}
      </View>
    </Field>
  );
}

function Affix({ text }: { text: string }): ReactElement {
  return (
    <Text variant="figure" color="muted" aria-hidden style={styles.affix}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: FIELD_BOX_STYLE,
  fieldWithAccessory: { paddingRight: 0 },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: 15 },
  multilineInput: { minHeight: 124, paddingVertical: spacing.md, textAlignVertical: 'top' },
  affix: { flexShrink: 0 },
});
