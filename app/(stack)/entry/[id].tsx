import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryScreen } from '@/components/entries/EntryScreen';

export default function EntryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryScreen key={id} entryId={id} />;
}
