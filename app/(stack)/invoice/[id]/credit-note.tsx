import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CreditNotePreviewScreen } from '@/components/invoices/CreditNotePreviewScreen';

export default function CreditNoteRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <CreditNotePreviewScreen key={id} invoiceId={id} />;
}
