import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatMonth } from '@/domain/dates';
import { groupEntriesByMonth, selectEntries } from '@/domain/invoice/entry-selection';
import type { EditSelection } from '@/hooks/invoice-editor/use-draft';
import type { BillableEntry } from '@/types/entry';

interface EntrySelectionHeadingProps {
  entries: BillableEntry[];
  selectedIds: Pick<ReadonlySet<string>, 'has' | 'size'>;
  editSelection: EditSelection;
}

interface Shortcut {
  label: string;
  accessibilityLabel: string;
  entryIds: string[];
}

/** The count of selected entries, and shortcuts that select all, none or one month. */
export function EntrySelectionHeading({
  entries,
  selectedIds,
  editSelection,
}: EntrySelectionHeadingProps): ReactNode {
  const { t } = useTranslation();

  const shortcuts = useMemo<Shortcut[]>(() => {
    const monthShortcuts = groupEntriesByMonth(entries).map(({ firstDay, entryIds }) => {
      const month = formatMonth(firstDay);
      return {
        label: month,
        accessibilityLabel: t('invoiceEditor.entries.monthLabel', { month }),
        entryIds,
      };
    });
    return [
      {
        label: t('invoiceEditor.entries.all'),
        accessibilityLabel: t('invoiceEditor.entries.allLabel'),
        entryIds: entries.map((entry) => entry.id),
      },
      {
        label: t('invoiceEditor.entries.none'),
        accessibilityLabel: t('invoiceEditor.entries.noneLabel'),
        entryIds: [],
      },
      ...(monthShortcuts.length > 1 ? monthShortcuts : []),
    ];
  }, [entries, t]);

  if (entries.length === 0) {
    return (
      <>
        <SectionHeader title={t('invoiceEditor.entries.emptyTitle')} />
        <Text tone="secondary" className="-mt-2 px-1">
          {t('invoiceEditor.entries.emptyMessage')}
        </Text>
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('invoiceEditor.entries.title')}
        subtotal={t('invoiceEditor.entries.selectedCount', {
          selectedCount: selectedIds.size,
          totalCount: entries.length,
        })}
      />
      {entries.length > 1 && (
        <ChipRow>
          {shortcuts.map(({ entryIds, ...labels }) => (
            <Chip
              key={labels.label}
              {...labels}
              isSelected={
                entryIds.length === selectedIds.size && entryIds.every((id) => selectedIds.has(id))
              }
              onPress={() => editSelection((selection) => selectEntries(selection, entryIds))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
