import { enqueueChanges } from '@/db/pending-changes';
import { getRecord, getUpdatedAtById, storeRecords } from '@/db/records';
import { runTransaction } from '@/db/transaction';
import { getEditTimestamp } from '@/domain/edit-timestamp';
import type { WriteContext } from '@/types/dependencies';
import type { RecordsByType, RecordType } from '@/types/sync-record';

export type RecordEdit<T extends RecordType> = Omit<RecordsByType[T], 'updatedAt'> & { id: string };

/** Every local edit goes through here: it sets `updatedAt` and queues the records for sync. */
export function saveRecords<T extends RecordType>(
  { database, clock }: WriteContext,
  type: T,
  edits: RecordEdit<T>[],
): void {
  const ids = edits.map((edit) => edit.id);
  const now = clock.getNow();

  runTransaction(database, () => {
    const previousTimestamps = getUpdatedAtById(database, type, ids);
    const records = edits.map((edit) => ({
      ...edit,
      updatedAt: getEditTimestamp(now, previousTimestamps.get(edit.id)),
    }));
    storeRecords(database, type, records as unknown as RecordsByType[T][]);
    enqueueChanges(database, type, ids);
  });
}

/** Applies `changes` to the stored record, leaving its other fields as they are now. */
export function updateRecord<T extends RecordType>(
  context: WriteContext,
  type: T,
  id: string,
  changes: Partial<RecordsByType[T]>,
): void {
  const record = getRecord(context.database, type, id);
  if (!record) throw new Error(`No ${type} record has id ${id}.`);
  saveRecords(context, type, [{ ...record, ...changes }]);
}
