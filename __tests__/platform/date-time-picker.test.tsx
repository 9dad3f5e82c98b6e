import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '@/platform/AndroidDateTimePicker';
import { formatPickerValue, parsePickerValue } from '@/platform/picker-value';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const props = { mode: 'time', value: '22:00', colorScheme: 'light' } as const;

beforeEach(() => openDialog.mockClear());

test.each([
  ['date', '2026-03-29'],
  ['date', '2026-12-31'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
] as const)('the %s %s survives a round trip', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

test('the Android dialog is not reopened by a render with new callbacks', () => {
  const { rerender } = render(
    <AndroidDateTimePicker {...props} onChange={jest.fn()} onDismiss={jest.fn()} />,
  );

  rerender(<AndroidDateTimePicker {...props} onChange={jest.fn()} onDismiss={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('confirming the Android dialog reports the value and then the dismissal', () => {
  const events: string[] = [];
  render(
    <AndroidDateTimePicker
      {...props}
      onChange={(value) => events.push(value)}
      onDismiss={() => events.push('dismissed')}
    />,
  );

  const date = new Date('2026-03-29T02:30:00Z');
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  openDialog.mock.lastCall?.[0].onValueChange?.(event, date);

  expect(events).toEqual(['02:30', 'dismissed']);
});
