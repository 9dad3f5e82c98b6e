import { type ReactNode, useState } from 'react';

import { formatDate, formatDateWithWeekday } from '@/domain/dates';
import type { IsoDate } from '@/types/records';

import { DateTimePrompt } from './DateTimePrompt';
import { ValueRow } from './ValueRow';

interface DateRowProps {
  label: string;
  value: IsoDate;
  /** Without it, the row is read-only. */
  onChange?: (date: IsoDate) => void;
  hasWeekday?: boolean;
  error?: string;
}

export function DateRow({
  label,
  value,
  onChange,
  hasWeekday = false,
  error,
}: DateRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ValueRow
        label={label}
        value={hasWeekday ? formatDateWithWeekday(value) : formatDate(value)}
        error={error}
        onPress={onChange && (() => setIsOpen(true))}
      />
      {isOpen && onChange && (
        <DateTimePrompt
          title={label}
          mode="date"
          initialValue={value}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
