import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvoiceDocumentScreen } from '@/components/invoices/InvoiceDocumentScreen';

export default function InvoiceDocumentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <InvoiceDocumentScreen key={id} invoiceId={id} />;
}
