import { listCounters } from '@/db/counters';
import { getLogo, listLogoHashes } from '@/db/logos';
import { countRecords, listRecordPage } from '@/db/records';
import type { BackupItem } from '@/domain/backup/format';
import type { Database } from '@/types/database';
import { RECORD_TYPES, type RecordType, type TypedRecord } from '@/types/sync-record';

const PAGE_SIZE = 500;
/** One concept or invoice can take many megabytes. */
const DOCUMENT_PAGE_SIZE = 1;

function* iterateRecords(database: Database, type: RecordType): Generator<TypedRecord> {
  const limit = type === 'invoice' || type === 'concept' ? DOCUMENT_PAGE_SIZE : PAGE_SIZE;
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const records: TypedRecord['record'][] = listRecordPage(database, type, { afterId, limit });
    for (const record of records) yield { type, record } as TypedRecord;
    afterId = records.at(-1)?.id;
  }
}

/** Yields everything that a backup holds. Entries precede invoices, which restoring relies on. */
export function* iterateDeviceItems(database: Database): Generator<BackupItem> {
  for (const type of RECORD_TYPES) yield* iterateRecords(database, type);
  for (const record of listCounters(database)) yield { type: 'counter', record };
  for (const hash of listLogoHashes(database)) {
    const record = getLogo(database, hash);
    if (record) yield { type: 'logo', record };
  }
}

export function countDeviceRecords(database: Database): number {
  return RECORD_TYPES.reduce((sum, type) => sum + countRecords(database, type), 0);
}
