import type { ReactNode } from 'react';

import { PALETTES } from '@/theme/palette';
import type { DateTimePickerProps } from '@/types/platform';

export function InputDateTimePicker({
  mode,
  value,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = PALETTES[colorScheme];
  return (
    <input
      type={mode}
      data-testid="date-time-picker"
      defaultValue={value}
      onChange={({ target }) => {
        if (target.value !== '') onChange(target.value);
      }}
      max={mode === 'date' ? '9999-12-31' : undefined}
      style={{
        alignSelf: 'center',
        margin: 16,
        padding: 16,
        borderRadius: 12,
        background: colors.surfaceVariant,
        color: colors.text,
        colorScheme,
        font: '22px Inter_500Medium',
      }}
    />
  );
}
