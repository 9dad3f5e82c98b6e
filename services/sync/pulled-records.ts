import { dequeueChanges, enqueueChanges, getPendingChanges } from '@/db/pending-changes';
import { getUpdatedAtById, storeRecords } from '@/db/records';
import { detectProfileConflict, isProfileSettled } from '@/services/account/profile-choice';
import type { Database } from '@/types/database';
import { PROFILE_ID } from '@/types/records';
import {
  RECORD_TYPES,
  type RecordsByType,
  type RecordType,
  type TypedRecord,
} from '@/types/sync-record';

import { scheduleConflictChecks } from './conflict-checks';
import { selectRecordsOfType } from './typed-records';

/**
 * A record with an unpushed change is skipped. The cursor passes it, but nothing is lost: the push
 * of that change returns the server's version if it differs. A refused change gets no next push by
 * itself, so it needs the two extra cases below.
 */
function applyRecordsOfType<T extends RecordType>(
  database: Database,
  type: T,
  records: RecordsByType[T][],
): void {
  const ids = records.map((record) => record.id);
  const localTimestamps = getUpdatedAtById(database, type, ids);
  const changes = new Map(
    getPendingChanges(database, type, ids).map((change) => [change.recordId, change]),
  );

  const recordsToStore: RecordsByType[T][] = [];
  for (const record of records) {
    const change = changes.get(record.id);
    const localTimestamp = localTimestamps.get(record.id) ?? '';

    if (!change) {
      // An equal timestamp is this device's own push coming back.
      if (record.updatedAt !== localTimestamp) recordsToStore.push(record);
    } else if (change.refusal && type === 'invoice') {
      // The server has the invoice after all. Only a push can merge the state of both versions.
      enqueueChanges(database, type, [record.id]);
    } else if (change.refusal && record.updatedAt >= localTimestamp) {
      // The refused change would lose to this version even if it were valid.
      dequeueChanges(database, type, [record.id]);
      recordsToStore.push(record);
    }
  }
  storeRecords(database, type, recordsToStore);
}

export function applyPulledRecords(database: Database, typedRecords: TypedRecord[]): void {
  const [accountProfile] = selectRecordsOfType(typedRecords, 'profile');
  const hasOwnProfile = accountProfile && getPendingChanges(database, 'profile', [PROFILE_ID])[0];
  if (hasOwnProfile && !isProfileSettled(database)) detectProfileConflict(database, accountProfile);

  for (const type of RECORD_TYPES) {
    const records = selectRecordsOfType(typedRecords, type);
    if (records.length > 0) applyRecordsOfType(database, type, records);
  }
  scheduleConflictChecks(database, typedRecords);
}
