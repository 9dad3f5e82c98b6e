import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from './OptionSheet';
import { ValueRow } from './ValueRow';

interface SelectRowProps<Value> {
  label: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

/** A ValueRow that opens an OptionSheet. */
export function SelectRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  error,
}: SelectRowProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ValueRow
        label={label}
        value={selectedOption?.label ?? ''}
        placeholder={t('common.choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
