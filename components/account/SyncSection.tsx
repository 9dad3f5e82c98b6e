import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatTimestamp, getClockTime, getToday } from '@/domain/dates';
import { groupThousands } from '@/domain/decimal';
import { useSyncCondition } from '@/hooks/sync/use-sync-condition';
import type { SyncOverview } from '@/hooks/sync/use-sync-status';
import { useToday } from '@/hooks/use-today';

import { SyncStatusCard } from './SyncStatusCard';

interface SyncSectionProps {
  sync: SyncOverview;
}

export function SyncSection({ sync }: SyncSectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const condition = useSyncCondition(sync);
  const { lastSyncAt, pendingCount } = sync;
  // An account that never had Pro has no sync history to show.
  const hasDetails = condition !== 'locked' || lastSyncAt !== null;

  function describeLastSync(): string {
    if (lastSyncAt === null) return t('account.sync.never');
    const instant = new Date(lastSyncAt);
    if (getToday(instant) !== today) return formatTimestamp(lastSyncAt);
    return t('account.sync.today', { time: getClockTime(instant) });
  }

  return (
    <>
      <SyncStatusCard condition={condition} progress={sync.progress} onSync={sync.syncNow} />
      {hasDetails && (
        <RowGroup>
          <ValueRow label={t('account.sync.lastSync')} value={describeLastSync()} />
          <ValueRow
            label={t('account.sync.pending')}
            value={
              pendingCount > 0
                ? groupThousands(String(pendingCount))
                : t('account.sync.nonePending')
            }
          />
        </RowGroup>
      )}
    </>
  );
}
