import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { VAT_RATES, type VatRate } from '@/types/records';

import { buildVatOptions } from './vat-options';

interface EntryVatSheetProps {
  vatRate: VatRate;
  canApplyToAll: boolean;
  onChange: (vatRate: VatRate, isForAll: boolean) => void;
  onEditEntry: () => void;
  onClose: () => void;
}

export function EntryVatSheet(props: EntryVatSheetProps): ReactNode {
  const { vatRate, canApplyToAll, onChange, onEditEntry, onClose } = props;
  const { t } = useTranslation();
  const [isForAll, setIsForAll] = useState(false);

  function handleSelect(selectedRate: VatRate): void {
    onChange(selectedRate, isForAll);
    onClose();
  }

  function handleEditEntry(): void {
    onClose();
    onEditEntry();
  }

  // The switch comes first, because choosing a rate closes the sheet.
  return (
    <Sheet isOpen title={t('invoiceEditor.entries.changeVatTitle')} onClose={onClose}>
      {canApplyToAll && (
        <RowGroup>
          <SwitchRow
            title={t('invoiceEditor.entries.applyVatToAll')}
            isOn={isForAll}
            onChange={setIsForAll}
          />
        </RowGroup>
      )}
      <RowGroup>
        {buildVatOptions(VAT_RATES).map(({ value, label, description }) => (
          <RadioRow
            key={value}
            title={label}
            subtitle={description}
            isSelected={value === vatRate}
            onPress={() => handleSelect(value)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon="create-outline"
          label={t('invoiceEditor.entries.edit')}
          onPress={handleEditEntry}
        />
      </RowGroup>
    </Sheet>
  );
}
