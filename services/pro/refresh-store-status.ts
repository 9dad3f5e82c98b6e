import { saveSetting } from '@/services/save-setting';
import type { BillingStatus } from '@/types/billing';
import type { Dependencies } from '@/types/dependencies';

/** Stores the end of Pro according to this device's store. It rejects if the store fails. */
export async function refreshStoreStatus({
  billing,
  database,
}: Pick<Dependencies, 'billing' | 'database'>): Promise<BillingStatus> {
  const status = await billing.getStatus();
  saveSetting(database, 'storeProUntil', status.proUntil);
  return status;
}
