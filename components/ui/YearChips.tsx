import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface YearChipsProps {
  years: number[];
  selectedYear: number;
  onSelect: (year: number) => void;
}

export function YearChips({ years, selectedYear, onSelect }: YearChipsProps): ReactNode {
  return (
    <ChipRow>
      {years.map((year) => (
        <Chip
          key={year}
          label={String(year)}
          isSelected={year === selectedYear}
          onPress={() => onSelect(year)}
        />
      ))}
    </ChipRow>
  );
}
