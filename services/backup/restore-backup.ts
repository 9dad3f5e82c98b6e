import { getConcept } from '@/db/concepts';
import { raiseCounter } from '@/db/counters';
import { storeLogo } from '@/db/logos';
import { enqueueChanges } from '@/db/pending-changes';
import { getRecord, getUpdatedAtById, storeRecords } from '@/db/records';
import { listEntryIdsOfOtherConcepts, listInvoicedEntryIds } from '@/db/restore';
import { setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import { decodeBackupItems, readBackupHeader } from '@/domain/backup/decode';
import { saveRecords, updateRecord } from '@/services/save-records';
import type { Database } from '@/types/database';
import type { WriteContext } from '@/types/dependencies';
import type { PickedFile } from '@/types/platform';
import { TIMER_ID } from '@/types/records';
import type { RecordsByType, RecordType } from '@/types/sync-record';

type AnyRecord = RecordsByType[RecordType];

interface Batch {
  type: RecordType;
  records: AnyRecord[];
}

const BATCH_BYTES = 256 * 1024;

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
      return getRecord(database, 'timer', TIMER_ID)?.startedAt ? [TIMER_ID] : [];
    default:
      return [];
  }
}

/**
 * A restore removes nothing. So a tombstone is stored only where the device has no record, and keeps
 * its `updatedAt`: as a new edit, it would delete the account's later version of the record.
 */
function restoreTombstones(database: Database, { type, records }: Batch): void {
  const getIds = (list: AnyRecord[]): string[] => list.map((record) => record.id);
  const knownIds = getUpdatedAtById(database, type, getIds(records));
  const unknownRecords = records.filter((record) => !knownIds.has(record.id));
  storeRecords(database, type, unknownRecords);
  enqueueChanges(database, type, getIds(unknownRecords));
}

function restoreBatch(context: WriteContext, { type, records }: Batch): void {
  const ids = records.map((record) => record.id);
  const protectedIds = new Set(listProtectedIds(context.database, type, ids));
  const edits = records.filter((record) => !isTombstone(record) && !protectedIds.has(record.id));
  saveRecords(context, type, edits);
  restoreTombstones(context.database, { type, records: records.filter(isTombstone) });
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

/**
 * Adds the file's records as local edits, all or nothing. It reads and validates the file again, so
 * that no more than one batch is in memory.
 */
export function restoreBackup(context: WriteContext, file: PickedFile): void {
  const { database } = context;
  readBackupHeader(file);

  runTransaction(database, () => {
    const conceptIds: string[] = [];
    let batch: Batch = { type: 'profile', records: [] };
    let batchOffset = 0;

    for (const { item, endOffset } of decodeBackupItems(file)) {
      if (item.type === 'counter') {
        raiseCounter(database, item.record);
      } else if (item.type === 'logo') {
        storeLogo(database, item.record);
      } else {
        if (item.type !== batch.type || endOffset - batchOffset > BATCH_BYTES) {
          restoreBatch(context, batch);
          batch = { type: item.type, records: [] };
          batchOffset = endOffset;
        }
        batch.records.push(item.record);
        if (item.type === 'concept' && !item.record.deleted) conceptIds.push(item.record.id);
      }
    }
    restoreBatch(context, batch);
    releaseReservedEntries(context, conceptIds);
    setSetting(database, 'hasSeenOnboarding', true);
  });
}
