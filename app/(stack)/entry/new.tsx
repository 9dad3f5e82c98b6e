import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewEntryScreen } from '@/components/entries/NewEntryScreen';

export default function NewEntryRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return <NewEntryScreen clientId={clientId} />;
}
