import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClientEditor } from '@/components/clients/ClientEditor';

export default function NewClientRoute(): ReactNode {
  const { pickerId } = useLocalSearchParams<{ pickerId?: string }>();

  return <ClientEditor pickerId={pickerId} />;
}
