import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { setEntryVatRate } from '@/domain/invoice/entry-selection';
import type { EditSelection } from '@/hooks/invoice-editor/use-draft';
import { GUTTER } from '@/theme/layout';
import type { BillableEntry } from '@/types/entry';
import type { ConceptEntry } from '@/types/invoice';
import type { VatRate } from '@/types/records';

import { EntrySelectionHeading } from './EntrySelectionHeading';
import { EntryVatSheet } from './EntryVatSheet';
import { SelectableEntryRow } from './SelectableEntryRow';

interface SelectableEntryListProps {
  entries: BillableEntry[];
  selectedEntries: ConceptEntry[];
  canChargeVat: boolean;
  hasManualLines: boolean;
  editSelection: EditSelection;
  header: ReactNode;
  footer: ReactNode;
}

// Anchoring would push a new notice above the top of the screen.
const NO_SCROLL_ANCHOR = { disabled: true };

function openEntry(entry: BillableEntry): void {
  router.push(`/entry/${entry.id}?from=invoice`);
}

export function SelectableEntryList(props: SelectableEntryListProps): ReactNode {
  const { entries, selectedEntries, canChargeVat, hasManualLines, editSelection, header, footer } =
    props;
  const [vatEntry, setVatEntry] = useState<BillableEntry | null>(null);
  const chosenRates = useMemo(
    () => new Map(selectedEntries.map((entry) => [entry.entryId, entry.vatRate])),
    [selectedEntries],
  );

  function getVatRate(entry: BillableEntry): VatRate {
    return chosenRates.get(entry.id) ?? entry.vatRate;
  }

  function handleVatChange(vatRate: VatRate, isForAll: boolean): void {
    const ratedEntries = entries.filter(
      ({ id }) => id === vatEntry?.id || (isForAll && chosenRates.has(id)),
    );
    editSelection((selection) => setEntryVatRate(selection, ratedEntries, vatRate));
  }

  return (
    <View className="w-full max-w-readable flex-1 self-center">
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {header}
            {(entries.length > 0 || !hasManualLines) && (
              <EntrySelectionHeading
                entries={entries}
                selectedIds={chosenRates}
                editSelection={editSelection}
              />
            )}
          </View>
        }
        ListFooterComponent={<View className={entries.length > 0 ? 'pt-3' : ''}>{footer}</View>}
        renderItem={({ item, index }) => (
          <SelectableEntryRow
            entry={item}
            isSelected={chosenRates.has(item.id)}
            vatRate={canChargeVat ? getVatRate(item) : null}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            editSelection={editSelection}
            onEditVat={setVatEntry}
            onEditEntry={openEntry}
          />
        )}
      />
      {vatEntry && (
        <EntryVatSheet
          vatRate={getVatRate(vatEntry)}
          canApplyToAll={chosenRates.size > 1}
          onChange={handleVatChange}
          onEditEntry={() => openEntry(vatEntry)}
          onClose={() => setVatEntry(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER } });
