import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { calculateLineCents, parseEuro } from '@/domain/money';
import { parseQuantity } from '@/domain/quantity';
import {
  type ManualLineFormOutput,
  manualLineFormSchema,
  type ManualLineFormValues,
  toManualLineFormValues,
} from '@/domain/schemas/manual-line-form';
import type { ManualLine } from '@/types/invoice';

export type LineKind = 'charge' | 'discount';
export type InitialLine = Pick<ManualLine, 'date' | 'vatRate'> & Partial<ManualLine>;

interface ManualLineForm {
  control: Control<ManualLineFormValues, unknown, ManualLineFormOutput>;
  /** A decimal keypad has no minus key, so `discount` supplies the sign. */
  kind: LineKind;
  changeKind: (kind: LineKind) => void;
  /** `null` while the quantity or the price is invalid. */
  lineCents: number | null;
  isDirty: boolean;
  submitLine: () => Promise<void>;
}

export function useManualLineForm(
  line: InitialLine,
  onSubmit: (fields: ManualLineFormOutput) => void,
): ManualLineForm {
  const { t } = useTranslation();
  const initialKind = (line.priceCents ?? 0) < 0 ? 'discount' : 'charge';
  const [kind, setKind] = useState<LineKind>(initialKind);
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(manualLineFormSchema),
    defaultValues: toManualLineFormValues({
      ...line,
      priceCents: line.priceCents && Math.abs(line.priceCents),
    }),
  });
  const [quantity, unit, price] = useWatch({ control, name: ['quantity', 'unit', 'price'] });
  const quantityHundredths = parseQuantity(quantity, unit);
  const priceCents = parseEuro(price);

  function changeKind(nextKind: LineKind): void {
    const defaultTitles = { charge: '', discount: t('invoiceEditor.line.discount') };
    if (getValues('title') === defaultTitles[kind]) {
      setValue('title', defaultTitles[nextKind], { shouldValidate: formState.isSubmitted });
    }
    setKind(nextKind);
  }

  function applySign(cents: number): number {
    return kind === 'discount' && cents > 0 ? -cents : cents;
  }

  return {
    control,
    kind,
    changeKind,
    lineCents:
      quantityHundredths === null || priceCents === null
        ? null
        : calculateLineCents(quantityHundredths, applySign(priceCents)),
    isDirty: formState.isDirty || kind !== initialKind,
    submitLine: handleSubmit((fields) =>
      onSubmit({ ...fields, priceCents: applySign(fields.priceCents) }),
    ),
  };
}
