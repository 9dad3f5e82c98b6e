import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvoiceEditorScreen } from '@/components/invoice-editor/InvoiceEditorScreen';

export default function NewInvoiceRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();

  return <InvoiceEditorScreen clientId={clientId} />;
}
