import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { DateRow } from '@/components/ui/DateRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSetPaidOn } from '@/hooks/invoices/use-set-paid-on';
import type { Invoice } from '@/types/invoice';

interface PaymentRowsProps {
  invoice: Invoice;
}

export function PaymentRows({ invoice }: PaymentRowsProps): ReactNode {
  const { t } = useTranslation();
  const setPaidOn = useSetPaidOn(invoice);
  if (!invoice.paidOn) return null;

  return (
    <RowGroup>
      <DateRow label={t('invoices.payment.paidOn')} value={invoice.paidOn} onChange={setPaidOn} />
      <ActionRow
        icon="arrow-undo-outline"
        label={t('invoices.payment.markUnpaid')}
        onPress={() => setPaidOn(null)}
      />
    </RowGroup>
  );
}
