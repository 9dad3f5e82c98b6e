import { getConcept } from '@/db/concepts';
import { raiseCounter } from '@/db/counters';
import { listInvoicedEntryIds } from '@/db/entries';
import { listEntryIdsOfOtherConcepts } from '@/db/entry-links';
import { storeLogo } from '@/db/logos';
import { enqueueChanges } from '@/db/pending-changes';
import { getUpdatedAtById, storeRecords } from '@/db/records';
import { setSetting } from '@/db/settings';
import { runStepwiseTransaction } from '@/db/transaction';
import { decodeBackupItems, readBackupHeader } from '@/domain/backup/decode';
import { getRunningTimer } from '@/services/entries/timer';
import { PROGRESS_INTERVAL_BYTES, reportProgress } from '@/services/report-progress';
import { saveRecords, updateRecord } from '@/services/save-records';
import type { Database } from '@/types/database';
import type { WriteContext } from '@/types/dependencies';
import type { PickedFile } from '@/types/platform';
import { TIMER_ID } from '@/types/records';
import type { RecordsByType, RecordType } from '@/types/sync-record';
import type { TaskOptions } from '@/types/task';

type AnyRecord = RecordsByType[RecordType];

interface Batch {
  type: RecordType;
  records: AnyRecord[];
}

function listIds(records: AnyRecord[]): string[] {
  return records.map((record) => record.id);
}

function isTombstone(record: AnyRecord): boolean {
  return 'deleted' in record && record.deleted;
}

/** Returns those of `ids` whose record on the device a backup may not overwrite. */
function listProtectedIds(database: Database, type: RecordType, ids: string[]): string[] {
  switch (type) {
    case 'invoice':
      return [...getUpdatedAtById(database, type, ids).keys()];
    case 'entry':
      return listInvoicedEntryIds(database, ids);
    case 'timer':
      return getRunningTimer(database) ? [TIMER_ID] : [];
    default:
      return [];
  }
}

/**
 * A record gets a new `updatedAt` only to beat a later version on this device. Otherwise it keeps
 * its own, or it would overwrite every edit in the account that this device has not pulled yet.
 */
function restoreBatch(context: WriteContext, { type, records }: Batch): void {
  const { database } = context;
  const protectedIds = new Set(listProtectedIds(database, type, listIds(records)));
  const localTimestamps = getUpdatedAtById(database, type, listIds(records));
  const olderRecords: AnyRecord[] = [];
  const currentRecords: AnyRecord[] = [];

  for (const record of records) {
    const localTimestamp = localTimestamps.get(record.id);
    // A restore removes nothing, so a tombstone is stored only where the device has no record.
    if (protectedIds.has(record.id) || (localTimestamp && isTombstone(record))) continue;
    if (localTimestamp && record.updatedAt < localTimestamp) olderRecords.push(record);
    else currentRecords.push(record);
  }

  saveRecords(context, type, olderRecords);
  storeRecords(database, type, currentRecords);
  enqueueChanges(database, type, listIds(currentRecords));
}

/** An entry belongs to one concept at most, and a concept that only the device has keeps its own. */
function releaseReservedEntries(context: WriteContext, restoredConceptIds: string[]): void {
  const reservedIds = new Set(listEntryIdsOfOtherConcepts(context.database, restoredConceptIds));
  for (const conceptId of restoredConceptIds) {
    const allEntries = getConcept(context.database, conceptId)?.entries ?? [];
    const entries = allEntries.filter((entry) => !reservedIds.has(entry.entryId));
    if (entries.length < allEntries.length)
      updateRecord(context, 'concept', conceptId, { entries });
  }
}

/** Restores one batch per step, and yields the fraction of `file` that it has read. */
function* restoreItems(context: WriteContext, file: PickedFile): Generator<number, void> {
  const { database } = context;
  const conceptIds: string[] = [];
  let batch: Batch = { type: 'profile', records: [] };
  let batchOffset = 0;

  for (const { item, endOffset } of decodeBackupItems(file)) {
    if (item.type === 'counter') {
      raiseCounter(database, item.record);
    } else if (item.type === 'logo') {
      storeLogo(database, item.record);
      yield endOffset / file.byteCount;
    } else {
      if (item.type !== batch.type || endOffset - batchOffset > PROGRESS_INTERVAL_BYTES) {
        restoreBatch(context, batch);
        batch = { type: item.type, records: [] };
        batchOffset = endOffset;
        yield endOffset / file.byteCount;
      }
      batch.records.push(item.record);
      if (item.type === 'concept' && !item.record.deleted) conceptIds.push(item.record.id);
    }
  }
  restoreBatch(context, batch);
  releaseReservedEntries(context, conceptIds);
  setSetting(database, 'hasSeenOnboarding', true);
}

/**
 * Adds the file's records and queues them for sync. A failure or a cancellation changes
 * nothing. It reads and validates the file again, so that no more than one batch is in memory.
 */
export async function restoreBackup(
  context: WriteContext,
  file: PickedFile,
  options: TaskOptions = {},
): Promise<void> {
  readBackupHeader(file);
  await runStepwiseTransaction(context.database, restoreItems(context, file), (fraction) =>
    reportProgress(options, fraction),
  );
}
