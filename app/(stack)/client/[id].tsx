import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClientEditorScreen } from '@/components/clients/ClientEditorScreen';
import type { RequiredClientField } from '@/domain/invoice/missing-fields';

export default function ClientRoute(): ReactNode {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: RequiredClientField }>();

  return <ClientEditorScreen key={id} clientId={id} focusField={focus} />;
}
