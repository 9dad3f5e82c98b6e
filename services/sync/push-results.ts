import type { Schemas } from '@/api/request';
import { dequeueChanges, refuseChange } from '@/db/pending-changes';
import { getUpdatedAtById, storeRecords } from '@/db/records';
import type { Database } from '@/types/database';
import { RECORD_TYPES, type TypedRecord } from '@/types/sync-record';

import { scheduleConflictChecks } from './conflict-checks';
import { selectRecordsOfType } from './typed-records';

export type PushResult = Schemas['PushResult'];

/**
 * Applies the result at each index to the record at that index. A record that was edited while the
 * push was under way stays queued, whatever its result: its next push gets a result of its own.
 */
export function applyPushResults(
  database: Database,
  batch: TypedRecord[],
  results: PushResult[],
): void {
  if (results.length !== batch.length) {
    throw new Error(`The push of ${batch.length} records has ${results.length} results.`);
  }

  const winners: TypedRecord[] = [];
  for (const type of RECORD_TYPES) {
    const pushedIds = selectRecordsOfType(batch, type).map((record) => record.id);
    if (pushedIds.length === 0) continue;
    const currentTimestamps = getUpdatedAtById(database, type, pushedIds);
    const acknowledgedIds: string[] = [];

    batch.forEach(({ type: pushedType, record }, index) => {
      const result = results[index];
      if (!result || pushedType !== type) return;
      if (currentTimestamps.get(record.id) !== record.updatedAt) return;

      if (result.outcome === 'superseded') winners.push(result.winner);
      if (result.outcome === 'superseded' || result.outcome === 'accepted') {
        acknowledgedIds.push(record.id);
      } else {
        refuseChange(database, type, record.id, result.outcome);
      }
    });

    dequeueChanges(database, type, acknowledgedIds);
    storeRecords(database, type, selectRecordsOfType(winners, type));
  }
  scheduleConflictChecks(database, winners);
}
