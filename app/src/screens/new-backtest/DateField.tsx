import { useAtomValue } from 'jotai';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field } from '../../components/controls/Field';
import { FIELD_BOX_STYLE } from '../../components/controls/field-box';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { formatFullDate } from '../../format/dates';
import type { DatePickerProps } from '../../platform/DatePicker';
import { adaptersAtom } from '../../state/adapters';
import { useColors } from '../../theme/theme-context';

interface DateFieldProps extends Omit<DatePickerProps, 'onClose'> {
  label: string;
  errorMessage: string | null;
}

export function DateField({ label, errorMessage, ...pickerProps }: DateFieldProps): ReactElement {
  const colors = useColors();
  const { DatePicker } = useAtomValue(adaptersAtom);
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatFullDate(pickerProps.date);

  return (
    <Field label={label} errorMessage={errorMessage}>
      <Touchable
        label={`${label}: ${dateText}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        style={[
          styles.field,
          { backgroundColor: colors.inset, borderColor: errorMessage ? colors.loss : colors.inset },
        ]}
      >
        <Text>{dateText}</Text>
        <Icon icon={Calendar} color="accent" size={18} />
      </Touchable>
      {isOpen && <DatePicker {...pickerProps} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { ...FIELD_BOX_STYLE, justifyContent: 'space-between' },
});
