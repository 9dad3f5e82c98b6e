import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatDate, formatTimestamp } from '@/domain/dates';
import { getSupplyPeriod } from '@/domain/invoice/supply-period';
import { formatDateRange } from '@/templates/date-range';
import type { Invoice } from '@/types/invoice';

interface InvoiceFactsProps {
  invoice: Invoice;
}

export function InvoiceFacts({ invoice }: InvoiceFactsProps): ReactNode {
  const { t } = useTranslation();
  const { invoiceDate, dueDate, creditOfId, reference, note, remindedAt } = invoice;
  const { from, to } = getSupplyPeriod(invoice.lines);

  return (
    <>
      <SectionHeader title={t('invoices.detail.details')} />
      <RowGroup>
        <ValueRow label={t('documents.invoice.invoiceDate')} value={formatDate(invoiceDate)} />
        {!creditOfId && (
          <ValueRow label={t('documents.invoice.dueDate')} value={formatDate(dueDate)} />
        )}
        <ValueRow
          label={t(`documents.invoice.${from === to ? 'supplyDate' : 'supplyPeriod'}`)}
          value={formatDateRange(from, to)}
        />
        {!!reference && <ValueRow label={t('documents.invoice.reference')} value={reference} />}
        {!!note && <ValueRow label={t('documents.invoice.note')} value={note} />}
        {!!remindedAt && (
          <ValueRow label={t('invoices.detail.remindedOn')} value={formatTimestamp(remindedAt)} />
        )}
      </RowGroup>
    </>
  );
}
