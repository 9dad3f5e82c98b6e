import NativePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@/types/platform';

import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './picker-value';

export function IosDateTimePicker({
  mode,
  value,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parsePickerValue(mode, value)}
      timeZoneName={PICKER_TIME_ZONE}
      // The locale also selects the 24-hour clock and Monday as the first weekday.
      locale="nl-NL"
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
