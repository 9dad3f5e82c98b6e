import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { SelectRow } from '@/components/ui/SelectRow';
import { findProblem } from '@/domain/invoice/problems';
import type { DraftReview, EditDraft } from '@/hooks/invoice-editor/use-draft';
import { ZERO_RATE_REASONS } from '@/types/invoice';

import { buildVatOptions } from './vat-options';

interface ZeroRateRowsProps {
  review: DraftReview;
  editDraft: EditDraft;
}

const REVERSE_CHARGE_RATES = [21, 9] as const;

/** Appears once the invoice has a line at 0%. */
export function ZeroRateRows({ review, editDraft }: ZeroRateRowsProps): ReactNode {
  const { t } = useTranslation();
  const { content, problems } = review;
  const problem = findProblem(problems, ['smallBusinessChargesVat']);

  if (content.zeroRateReason === null) return null;

  return (
    <RowGroup>
      <SelectRow
        label={t('invoiceEditor.zeroRate.label')}
        options={ZERO_RATE_REASONS.map((value) => ({
          value,
          label: t(`invoiceEditor.zeroRate.reasons.${value}.label`),
          description: t(`invoiceEditor.zeroRate.reasons.${value}.description`),
        }))}
        value={content.zeroRateReason}
        error={problem && t(`invoiceEditor.problems.${problem}`)}
        onChange={(zeroRateReason) => editDraft((draft) => ({ ...draft, zeroRateReason }))}
      />
      {content.reverseChargeRate !== null && (
        <SelectRow
          label={t('invoiceEditor.zeroRate.reverseChargeRate')}
          options={buildVatOptions(REVERSE_CHARGE_RATES)}
          value={content.reverseChargeRate}
          onChange={(reverseChargeRate) => editDraft((draft) => ({ ...draft, reverseChargeRate }))}
        />
      )}
    </RowGroup>
  );
}
