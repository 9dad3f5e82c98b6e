import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeForSearch } from '@/domain/text';

import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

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

  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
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

  return (
    <Sheet
      isOpen
      title={title}
      onClose={handleClose}
      isFullHeight={isSearchable}
      header={isSearchable && <SearchField onChangeText={setQuery} />}
      footer={footer}
    >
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
