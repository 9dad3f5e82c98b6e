import type { ReactNode } from 'react';

import { useInvoiceDetails } from '@/hooks/invoices/use-invoice-details';

import { CreditNotePreview } from './CreditNotePreview';
import { InvoiceNotFoundScreen } from './InvoiceNotFoundScreen';

interface CreditNotePreviewScreenProps {
  invoiceId: string;
}

export function CreditNotePreviewScreen({ invoiceId }: CreditNotePreviewScreenProps): ReactNode {
  const details = useInvoiceDetails(invoiceId);
  return details ? <CreditNotePreview details={details} /> : <InvoiceNotFoundScreen />;
}
