import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvoiceEditorScreen } from '@/components/invoice-editor/InvoiceEditorScreen';

export default function ConceptRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <InvoiceEditorScreen key={id} conceptId={id} />;
}
