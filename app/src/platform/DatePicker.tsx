import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

/** Dates are `YYYY-MM-DD` strings. The picker is open while it is mounted. */
export interface DatePickerProps {
  date: string;
  minDate: string;
  maxDate: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

/** Noon in the device's time zone, where the native picker shows the same calendar date. */
function toLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function toCalendarDate(instant: Date): string {
  const utcTime = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return new Date(utcTime).toISOString().slice(0, 10);
}

/** An inline calendar on iOS and a dialog on Android. */
export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  const isInline = Platform.OS === 'ios';
  return (
    <DateTimePicker
      mode="date"
      display={isInline ? 'inline' : 'default'}
      value={toLocalNoon(props.date)}
      minimumDate={toLocalNoon(props.minDate)}
      maximumDate={toLocalNoon(props.maxDate)}
      onValueChange={(_event, instant) => {
        if (!isInline) props.onClose();
        props.onChange(toCalendarDate(instant));
      }}
      onDismiss={props.onClose}
    />
  );
}
