import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReminderScreen } from '@/components/invoices/ReminderScreen';

export default function ReminderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <ReminderScreen key={id} invoiceId={id} />;
}
