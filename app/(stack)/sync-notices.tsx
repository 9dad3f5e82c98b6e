import type { ReactNode } from 'react';

import { SyncNoticeListScreen } from '@/components/sync/SyncNoticeListScreen';

export default function SyncNoticesRoute(): ReactNode {
  return <SyncNoticeListScreen />;
}
