import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvoiceLinesScreen } from '@/components/invoices/InvoiceLinesScreen';

export default function InvoiceLinesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <InvoiceLinesScreen key={id} invoiceId={id} />;
}
