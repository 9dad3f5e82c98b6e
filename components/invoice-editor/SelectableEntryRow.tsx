import { deepEqual } from 'fast-equals';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/dates';
import { toggleEntry } from '@/domain/invoice/entry-selection';
import { calculateLineCents, formatEuro } from '@/domain/money';
import type { EditSelection } from '@/hooks/invoice-editor/use-draft';
import { useLayout } from '@/hooks/use-layout';
import { formatDatedQuantity } from '@/locales/format';
import type { BillableEntry } from '@/types/entry';
import type { VatRate } from '@/types/records';

interface SelectableEntryRowProps {
  entry: BillableEntry;
  isSelected: boolean;
  /** `null` for a business that charges no VAT. */
  vatRate: VatRate | null;
  isFirst: boolean;
  isLast: boolean;
  editSelection: EditSelection;
  onEditVat: (entry: BillableEntry) => void;
  onEditEntry: (entry: BillableEntry) => void;
}

export const SelectableEntryRow = memo(function SelectableEntryRow(
  props: SelectableEntryRowProps,
): ReactNode {
  const { entry, isSelected, vatRate, isFirst, isLast, editSelection, onEditVat, onEditEntry } =
    props;
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const title = entry.templateName || t('invoiceEditor.entries.untitled');
  const date = formatDate(entry.date);
  const details = formatDatedQuantity(entry);
  const amount = formatEuro(calculateLineCents(entry.quantityHundredths, entry.priceCents));
  const isAmountAboveVat = vatRate !== null && !isLargeText;

  const vatButton = vatRate !== null && (
    <Pressable
      role="button"
      aria-label={t('invoiceEditor.entries.vatLabel', { rate: vatRate, title, date, amount })}
      onPress={() => onEditVat(entry)}
      className="min-h-11 items-end justify-center gap-0.5 py-2 pr-1 active:opacity-70"
    >
      {isAmountAboveVat && (
        <Text variant="bodyStrong" tone={isSelected ? 'text' : 'secondary'} isTabular>
          {amount}
        </Text>
      )}
      <View className="flex-row items-center gap-0.5 rounded-full bg-surface-variant py-0.5 pl-2 pr-1.5">
        <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {t('invoiceEditor.vatRate', { rate: vatRate })}
        </Text>
        <Icon name="chevron-down" size={12} />
      </View>
    </Pressable>
  );

  // With a VAT button, its sheet leads to the entry.
  const editButton = (
    <IconButton
      variant="ghost"
      icon="create-outline"
      accessibilityLabel={t('invoiceEditor.entries.editLabel', { title, date })}
      onPress={() => onEditEntry(entry)}
    />
  );

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <CheckboxRow
        title={title}
        subtitle={entry.description ? `${details}\n${entry.description}` : details}
        amount={isAmountAboveVat ? undefined : amount}
        isChecked={isSelected}
        onChange={() => editSelection((selection) => toggleEntry(selection, entry.id))}
        trailing={vatButton || editButton}
      />
    </RowGroupItem>
  );
}, deepEqual);
