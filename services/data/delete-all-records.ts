import { runTransaction } from '@/db/transaction';
import { deleteRecordRows } from '@/db/wipe';
import type { Database } from '@/types/database';

/**
 * Removes every record, counter and logo, and empties the sync queue. It leaves no tombstones, so
 * the account keeps its data. The device settings stay.
 */
export function deleteAllRecords(database: Database): void {
  runTransaction(database, () => deleteRecordRows(database));
}
