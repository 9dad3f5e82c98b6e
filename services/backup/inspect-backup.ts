import { isNumberTaken } from '@/db/invoices';
import { getUpdatedAtById } from '@/db/records';
import { decodeBackupItems, readBackupHeader } from '@/domain/backup/decode';
import type { BackupItem } from '@/domain/backup/format';
import { PROGRESS_INTERVAL_BYTES, reportProgress } from '@/services/report-progress';
import type { Database } from '@/types/database';
import type { Invoice } from '@/types/invoice';
import type { PickedFile } from '@/types/platform';
import type { IsoTimestamp } from '@/types/records';
import type { TaskOptions } from '@/types/task';

export interface BackupSummary {
  createdAt: IsoTimestamp;
  /** `null` if the backup has no profile. */
  tradeName: string | null;
  /** Without tombstones. */
  counts: Partial<Record<BackupItem['type'], number>>;
  /** The numbers that a different invoice on this device has too. */
  duplicateNumbers: string[];
}

function isDuplicateNumber(database: Database, { id, year, sequence }: Invoice): boolean {
  return (
    isNumberTaken(database, year, sequence) && !getUpdatedAtById(database, 'invoice', [id]).has(id)
  );
}

function addToSummary(database: Database, summary: BackupSummary, item: BackupItem): void {
  if ('deleted' in item.record && item.record.deleted) return;
  summary.counts[item.type] = (summary.counts[item.type] ?? 0) + 1;
  if (item.type === 'profile') summary.tradeName = item.record.tradeName;
  if (item.type === 'invoice' && isDuplicateNumber(database, item.record)) {
    summary.duplicateNumbers.push(item.record.number);
  }
}

/** Validates the whole file without changing anything. It rejects with a `BackupError`. */
export async function inspectBackup(
  database: Database,
  file: PickedFile,
  options: TaskOptions = {},
): Promise<BackupSummary> {
  const { createdAt } = readBackupHeader(file);
  const summary: BackupSummary = { createdAt, tradeName: null, counts: {}, duplicateNumbers: [] };
  let reportedOffset = 0;

  for (const { item, endOffset } of decodeBackupItems(file)) {
    addToSummary(database, summary, item);
    if (endOffset - reportedOffset >= PROGRESS_INTERVAL_BYTES) {
      reportedOffset = endOffset;
      await reportProgress(options, endOffset / file.byteCount);
    }
  }
  summary.duplicateNumbers.sort();
  return summary;
}
