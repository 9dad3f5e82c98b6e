import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { groupThousands } from '@/domain/decimal';
import type { Invoice } from '@/types/invoice';

import { InvoiceLineRow } from './InvoiceLineRow';

interface InvoiceLinesProps {
  invoice: Invoice;
}

/** Limits the scroll distance to the totals. InvoiceLinesScreen lists every line. */
const MAX_LINE_COUNT = 5;

export function InvoiceLines({ invoice }: InvoiceLinesProps): ReactNode {
  const { t } = useTranslation();
  const { id, lines } = invoice;
  const formattedCount = groupThousands(String(lines.length));

  return (
    <>
      <SectionHeader title={t('invoices.detail.lines')} subtotal={t('invoices.detail.exclVat')} />
      <RowGroup>
        {lines.slice(0, MAX_LINE_COUNT).map((line, index) => (
          <InvoiceLineRow key={index} line={line} invoice={invoice} />
        ))}
        {lines.length > MAX_LINE_COUNT && (
          <ActionRow
            icon="list-outline"
            label={t('invoices.detail.allLines', { formattedCount })}
            onPress={() => router.push(`/invoice/${id}/lines`)}
          />
        )}
      </RowGroup>
    </>
  );
}
