import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './DatePicker';

const onChange = jest.fn();
const onClose = jest.fn();

const getPicker = (): typeof screen.root => screen.UNSAFE_getByType(DateTimePicker);

beforeEach(() => {
  render(
    <DeviceDatePicker
      date="2026-10-15"
      minDate="2017-01-05"
      maxDate="2026-11-14"
      onChange={onChange}
      onClose={onClose}
    />,
  );
});

it("shows the same calendar dates in the device's time zone", () => {
  const { value, minimumDate, maximumDate } = getPicker().props;

  expect(value.toDateString()).toBe('Thu Oct 15 2026');
  expect(minimumDate.toDateString()).toBe('Thu Jan 05 2017');
  expect(maximumDate.toDateString()).toBe('Sat Nov 14 2026');
});

it.each(['00:00', '23:59'])('reports the local date of a selection at %s', (time) => {
  fireEvent(getPicker(), 'valueChange', {}, new Date(`2026-09-02T${time}`));

  expect(onChange).toHaveBeenCalledWith('2026-09-02');
});

it('is an inline calendar on iOS and a dialog on Android', () => {
  expect(getPicker().props.display).toBe(Platform.OS === 'ios' ? 'inline' : 'default');
});

it('closes after a selection only on Android', () => {
  fireEvent(getPicker(), 'valueChange', {}, new Date('2026-09-02T12:00'));

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('closes without a change when it is dismissed', () => {
  fireEvent(getPicker(), 'dismiss');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});
