import { listConceptsWithTakenNumber } from '@/db/concepts';
import { enqueueChanges, listRefusedChanges, type PendingChange } from '@/db/pending-changes';
import { getSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import { compareText } from '@/domain/text';
import { saveSetting } from '@/services/save-setting';
import type { Database } from '@/types/database';
import type { SyncNotice } from '@/types/sync';
import type { TypedRecord } from '@/types/sync-record';

import { findInvoiceConflicts } from './invoice-conflicts';
import { getTypedRecords } from './typed-records';

function describeRefusal(database: Database, change: PendingChange): SyncNotice[] {
  // A credit note that waits for its invoice follows that invoice, which has its own notice.
  if (change.refusal === 'creditConflict') return [];
  return getTypedRecords(database, change.recordType, [change.recordId]).map((refused) => {
    const { id, updatedAt } = refused.record;
    return refused.type === 'invoice' && change.refusal === 'numberConflict'
      ? { id: `numberConflict:${id}`, kind: 'numberConflict', invoice: refused.record }
      : { id: `recordRejected:${id}:${updatedAt}`, kind: 'recordRejected', rejected: refused };
  });
}

function listServerNotices(database: Database): SyncNotice[] {
  if (!getSetting(database, 'accountBinding')) return [];
  return [
    ...listRefusedChanges(database).flatMap((change) => describeRefusal(database, change)),
    ...listConceptsWithTakenNumber(database).map<SyncNotice>((concept) => ({
      id: `conceptNumberConflict:${concept.id}:${concept.sequence}`,
      kind: 'conceptNumberConflict',
      concept,
    })),
    ...Object.entries(getSetting(database, 'logoTransfers'))
      .filter(([, result]) => result === 'rejected')
      .map<SyncNotice>(([hash]) => ({ id: `logoRejected:${hash}`, kind: 'logoRejected' })),
  ];
}

function getSortKey(notice: SyncNotice): string {
  return notice.kind === 'numberConflict' ? `0 ${notice.invoice.number}` : `1 ${notice.id}`;
}

/** Number conflicts come first, lowest number first, so that renumbering keeps their order. */
export function listNotices(database: Database): SyncNotice[] {
  const notices = [
    ...listServerNotices(database),
    ...getSetting(database, 'conflictInvoiceIds').flatMap((id) =>
      findInvoiceConflicts(database, id),
    ),
  ];
  // Both invoices of a double billing report it.
  const noticesById = new Map(notices.map((notice) => [notice.id, notice]));
  getSetting(database, 'dismissedNoticeIds').forEach((id) => noticesById.delete(id));
  return [...noticesById.values()].sort((left, right) =>
    compareText(getSortKey(left), getSortKey(right)),
  );
}

/** Hides the notice on this device. It changes no record. */
export function dismissNotice(database: Database, noticeId: string): void {
  const dismissedIds = [...getSetting(database, 'dismissedNoticeIds'), noticeId];
  saveSetting(database, 'dismissedNoticeIds', dismissedIds);
}

export function retryRejectedRecord(database: Database, { type, record }: TypedRecord): void {
  runTransaction(database, () => enqueueChanges(database, type, [record.id]));
}
