import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { t } from '@/locales/i18n';
import type { DateTimePickerProps } from '@/types/platform';

import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './picker-value';

const MONDAY = 1;

/** The library's own component resets the open dialog whenever a callback prop changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const handleDismiss = useEffectEvent(onDismiss);
  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(formatPickerValue(mode, date));
    onDismiss();
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
