import type { ReactNode } from 'react';

import { NewEntryScreen } from '@/components/entries/NewEntryScreen';

export default function NonBillableEntryRoute(): ReactNode {
  return <NewEntryScreen category="administration" />;
}
