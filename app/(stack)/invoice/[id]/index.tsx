import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvoiceDetailScreen } from '@/components/invoices/InvoiceDetailScreen';

export default function InvoiceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <InvoiceDetailScreen key={id} invoiceId={id} />;
}
