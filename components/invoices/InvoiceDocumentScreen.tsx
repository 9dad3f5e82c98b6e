import type { ReactNode } from 'react';

import { StackScreen } from '@/components/ui/StackScreen';
import { useInvoiceDetails } from '@/hooks/invoices/use-invoice-details';
import { getInvoiceTitle } from '@/templates/invoice/title';

import { DocumentPreview } from './DocumentPreview';
import { InvoiceNotFoundScreen } from './InvoiceNotFoundScreen';
import { ReshareButton } from './ReshareButton';

interface InvoiceDocumentScreenProps {
  invoiceId: string;
}

export function InvoiceDocumentScreen({ invoiceId }: InvoiceDocumentScreenProps): ReactNode {
  const invoice = useInvoiceDetails(invoiceId)?.invoice;
  if (!invoice) return <InvoiceNotFoundScreen />;

  return (
    <StackScreen
      title={getInvoiceTitle(invoice)}
      isScrollable={false}
      footer={<ReshareButton invoiceId={invoiceId} />}
    >
      <DocumentPreview html={invoice.html} logoHash={invoice.logoHash} />
    </StackScreen>
  );
}
