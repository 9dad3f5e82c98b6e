import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  /** The sheet calls `onClose` first. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

export function OptionSheet<Value extends string | number>({
  isOpen,
  title,
  options,
  value,
  onSelect,
  onClose,
  footer,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  if (!isOpen) return null;

  const searchTerm = normalizeForSearch(query);
  const matches = options.filter((option) => normalizeForSearch(option.label).includes(searchTerm));

  function handleClose(): void {
    setQuery('');
    onClose();
  }

  function handleSelect(selectedValue: Value): void {
    handleClose();
    onSelect(selectedValue);
  }

  const searchField = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
    <TextField
      label={t('common.search')}
      value={query}
      onChangeText={setQuery}
      returnKeyType="search"
      autoCorrect={false}
    />
  );

  return (
    <Sheet isOpen title={title} onClose={handleClose} header={searchField} footer={footer}>
      {matches.length > 0 && (
        <RowGroup>
          {matches.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => handleSelect(option.value)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length === 0 && searchTerm !== '' && (
        <Text tone="secondary" className="py-6 text-center">
          {t('common.noResults')}
        </Text>
      )}
    </Sheet>
  );
}
