import type { ReactNode } from 'react';

import { useNewEntryValues } from '@/hooks/entries/use-entry-queries';
import type { NonBillableCategory } from '@/types/records';

import { EntryEditor } from './EntryEditor';

interface NewEntryScreenProps {
  clientId?: string | null;
  category?: NonBillableCategory;
}

export function NewEntryScreen({ clientId, category }: NewEntryScreenProps): ReactNode {
  return <EntryEditor savedValues={useNewEntryValues({ clientId, category })} />;
}
