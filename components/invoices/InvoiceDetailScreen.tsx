import type { ReactNode } from 'react';

import { StackScreen } from '@/components/ui/StackScreen';
import { useInvoiceDetails } from '@/hooks/invoices/use-invoice-details';
import { getInvoiceTitle } from '@/templates/invoice/title';

import { CreditLinks } from './CreditLinks';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceNotFoundScreen } from './InvoiceNotFoundScreen';
import { InvoiceNotices } from './InvoiceNotices';
import { InvoiceParties } from './InvoiceParties';
import { InvoiceStatusCard } from './InvoiceStatusCard';
import { InvoiceTotals } from './InvoiceTotals';
import { LockedEditButton } from './LockedEditButton';
import { PaymentRows } from './PaymentRows';
import { ReshareButton } from './ReshareButton';

interface InvoiceDetailScreenProps {
  invoiceId: string;
}

export function InvoiceDetailScreen({ invoiceId }: InvoiceDetailScreenProps): ReactNode {
  const details = useInvoiceDetails(invoiceId);
  if (!details) return <InvoiceNotFoundScreen />;
  const { invoice, status } = details;

  return (
    <StackScreen
      title={getInvoiceTitle(invoice)}
      action={status.type !== 'creditNote' && <LockedEditButton details={details} />}
      footer={<ReshareButton invoiceId={invoiceId} />}
    >
      <InvoiceStatusCard details={details} />
      <InvoiceNotices details={details} />
      <CreditLinks details={details} />
      <InvoiceActions details={details} />
      <PaymentRows invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      <InvoiceTotals invoice={invoice} />
      <InvoiceFacts invoice={invoice} />
      <InvoiceParties invoice={invoice} />
    </StackScreen>
  );
}
