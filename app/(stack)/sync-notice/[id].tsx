import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SyncNoticeScreen } from '@/components/sync/SyncNoticeScreen';

export default function SyncNoticeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <SyncNoticeScreen key={id} noticeId={id} />;
}
