import { type CSSProperties, type ReactNode, useState } from 'react';

import { formatDate } from '@/domain/dates';
import { PALETTES } from '@/theme/palette';
import type { DateTimePickerProps } from '@/types/platform';

const TRANSPARENT_OVERLAY: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** An input formats its value in the browser's language, so it lies hidden over a Dutch label. */
export function InputDateTimePicker({
  mode,
  value,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = PALETTES[colorScheme];
  const [shownValue, setShownValue] = useState(value);

  function handleChange(nextValue: string): void {
    if (nextValue === '') return;
    setShownValue(nextValue);
    onChange(nextValue);
  }

  return (
    <div
      style={{
        position: 'relative',
        alignSelf: 'center',
        margin: 16,
        padding: '16px 32px',
        borderRadius: 12,
        background: colors.surfaceVariant,
        color: colors.text,
        colorScheme,
        font: '22px Inter_500Medium',
      }}
    >
      {mode === 'date' ? formatDate(shownValue) : shownValue}
      <input
        type={mode}
        data-testid="date-time-picker"
        defaultValue={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => handleChange(target.value)}
        style={TRANSPARENT_OVERLAY}
      />
    </div>
  );
}
