import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { DateRow } from '@/components/ui/DateRow';
import { FooterResult } from '@/components/ui/FooterResult';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectRow } from '@/components/ui/SelectRow';
import { translateFieldError } from '@/components/ui/translate-field-error';
import { formatEuro } from '@/domain/money';
import type { ManualLineFormOutput } from '@/domain/schemas/manual-line-form';
import { type InitialLine, useManualLineForm } from '@/hooks/invoice-editor/use-manual-line-form';
import { UNITS, VAT_RATES } from '@/types/records';

import { buildVatOptions } from './vat-options';

interface ManualLineSheetProps {
  line: InitialLine;
  canChargeVat: boolean;
  onSave: (fields: ManualLineFormOutput) => void;
  /** Absent for a new line. */
  onRemove?: () => void;
  onClose: () => void;
}

const LINE_KINDS = ['charge', 'discount'] as const;

export function ManualLineSheet(props: ManualLineSheetProps): ReactNode {
  const { line, canChargeVat, onSave, onRemove, onClose } = props;
  const { t } = useTranslation();
  const { control, kind, changeKind, lineCents, isDirty, submitLine } = useManualLineForm(
    line,
    (fields) => {
      onSave(fields);
      onClose();
    },
  );
  const date = useController({ control, name: 'date' });
  const unit = useController({ control, name: 'unit' }).field;
  const vatRate = useController({ control, name: 'vatRate' }).field;

  function handleRemove(): void {
    onRemove?.();
    onClose();
  }

  const footer = (
    <>
      <FooterResult
        label={t('invoiceEditor.line.amount')}
        caption={canChargeVat ? t('invoiceEditor.line.amountCaption') : undefined}
        amount={formatEuro(lineCents ?? 0)}
      />
      <Button
        label={t(onRemove ? 'common.done' : 'invoiceEditor.line.confirmAdd')}
        onPress={submitLine}
      />
    </>
  );

  return (
    <FormSheet
      title={t(onRemove ? 'invoiceEditor.line.editTitle' : 'invoiceEditor.line.newTitle')}
      isDirty={isDirty}
      onClose={onClose}
      footer={footer}
    >
      <SegmentedControl
        accessibilityLabel={t('invoiceEditor.line.kind')}
        options={LINE_KINDS.map((value) => ({ value, label: t(`invoiceEditor.line.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <FormTextField control={control} name="title" label={t('invoiceEditor.line.title')} />
      <Columns>
        <FormTextField
          control={control}
          name="quantity"
          label={t('invoiceEditor.line.quantity')}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="price"
          label={t('invoiceEditor.line.price', { unit: t(`units.singular.${unit.value}`) })}
          prefix={kind === 'discount' ? '−€' : '€'}
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
      </Columns>
      <RowGroup>
        <SelectRow
          label={t('invoiceEditor.line.unit')}
          options={UNITS.map((value) => ({ value, label: t(`units.singular.${value}`) }))}
          value={unit.value}
          onChange={unit.onChange}
        />
        {canChargeVat && (
          <SelectRow
            label={t('invoiceEditor.vat')}
            options={buildVatOptions(VAT_RATES)}
            value={vatRate.value}
            onChange={vatRate.onChange}
          />
        )}
        <DateRow
          label={t('invoiceEditor.line.date')}
          value={date.field.value}
          error={translateFieldError(date.fieldState.error)}
          onChange={date.field.onChange}
        />
        {onRemove && (
          <ActionRow
            icon="trash-outline"
            tone="danger"
            label={t('invoiceEditor.line.remove')}
            onPress={handleRemove}
          />
        )}
      </RowGroup>
    </FormSheet>
  );
}
