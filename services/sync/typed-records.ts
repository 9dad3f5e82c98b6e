import { getRecords } from '@/db/records';
import type { Database } from '@/types/database';
import type { RecordsByType, RecordType, TypedRecord } from '@/types/sync-record';

export function selectRecordsOfType<T extends RecordType>(
  typedRecords: TypedRecord[],
  type: T,
): RecordsByType[T][] {
  return typedRecords
    .filter((typedRecord) => typedRecord.type === type)
    .map((typedRecord) => typedRecord.record as RecordsByType[T]);
}

export function getTypedRecords(
  database: Database,
  type: RecordType,
  ids: string[],
): TypedRecord[] {
  return getRecords(database, type, ids).map((record) => ({ type, record }) as TypedRecord);
}
