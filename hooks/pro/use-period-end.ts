import { getToday } from '@/domain/dates';
import { useSetting } from '@/hooks/use-setting';
import { useBillingStore } from '@/store/billing-store';
import type { IsoDate } from '@/types/records';

import { useProStatus } from './use-pro-status';

/** The end of the paid period, if known. Google Play's `proUntil` is only an offline limit. */
export function usePeriodEnd(): IsoDate | null {
  const { isStorePro, isAccountPro } = useProStatus();
  const [accountProUntil] = useSetting('accountProUntil');
  const status = useBillingStore((state) => state.status);

  if (isStorePro && status?.proUntil && status.proof?.store === 'apple') {
    return getToday(new Date(status.proUntil));
  }
  return isAccountPro && accountProUntil ? getToday(new Date(accountProUntil)) : null;
}
