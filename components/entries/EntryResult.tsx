import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterResult } from '@/components/ui/FooterResult';
import { calculateLineCents, formatEuro } from '@/domain/money';
import {
  formatHours,
  formatQuantityWithUnit,
  formatUnitPrice,
  joinDetails,
} from '@/locales/format';
import type { TimeEntry } from '@/types/records';

interface EntryResultProps {
  entry: Pick<TimeEntry, 'category' | 'templateId' | 'quantityHundredths' | 'unit' | 'priceCents'>;
  /** Replaces the quantity. */
  label?: string;
}

export function EntryResult({ entry, label }: EntryResultProps): ReactNode {
  const { t } = useTranslation();
  const { category, templateId, quantityHundredths, unit, priceCents } = entry;

  if (category) {
    return (
      <FooterResult
        label={label ?? formatHours(quantityHundredths)}
        caption={t('entries.editor.nonBillableCaption')}
      />
    );
  }

  const quantityLabel = label ?? formatQuantityWithUnit(quantityHundredths, unit);
  if (!templateId) return <FooterResult label={quantityLabel} />;

  return (
    <FooterResult
      label={quantityLabel}
      caption={joinDetails(formatUnitPrice(priceCents, unit), t('entries.unbilled.exclVat'))}
      amount={formatEuro(calculateLineCents(quantityHundredths, priceCents))}
    />
  );
}
