import { listBillingInvoiceIds } from '@/db/entry-links';
import { listCreditNoteIds } from '@/db/invoices';
import { getSetting, setSetting } from '@/db/settings';
import { assertSessionActive, writeInSession } from '@/services/account/session';
import { yieldToUi } from '@/services/report-progress';
import type { Database } from '@/types/database';
import type { TypedRecord } from '@/types/sync-record';

import { findInvoiceConflicts } from './invoice-conflicts';
import type { SyncRun } from './sync-run';
import { selectRecordsOfType } from './typed-records';

const CHECK_SLICE_SIZE = 5;

/**
 * Notes the invoices that `typedRecords` concern. They are checked when the pull is complete,
 * because a later page can resolve what looks like a conflict in this one.
 */
export function scheduleConflictChecks(database: Database, typedRecords: TypedRecord[]): void {
  const entryIds = selectRecordsOfType(typedRecords, 'entry').map((entry) => entry.id);
  const invoiceIds = [
    ...selectRecordsOfType(typedRecords, 'invoice').map(({ id, creditOfId }) => creditOfId ?? id),
    ...listBillingInvoiceIds(database, entryIds),
  ];
  if (invoiceIds.length === 0) return;
  const storedIds = getSetting(database, 'uncheckedInvoiceIds');
  const uncheckedIds = [...new Set([...storedIds, ...invoiceIds])];
  if (uncheckedIds.length > storedIds.length)
    setSetting(database, 'uncheckedInvoiceIds', uncheckedIds);
}

/** An invoice that was credited twice stays listed: its correction is a concept that can be deleted. */
function hasOpenConflict(database: Database, invoiceId: string, dismissedIds: string[]): boolean {
  return (
    listCreditNoteIds(database, invoiceId).length > 1 ||
    findInvoiceConflicts(database, invoiceId).some((notice) => !dismissedIds.includes(notice.id))
  );
}

/** Reduces the noted invoices to those with a conflict, yielding to the UI between slices. */
export async function runConflictChecks(run: SyncRun): Promise<void> {
  const { database } = run;
  const uncheckedIds = getSetting(database, 'uncheckedInvoiceIds');
  if (uncheckedIds.length === 0) return;

  const dismissedIds = getSetting(database, 'dismissedNoticeIds');
  const invoiceIds = [...new Set([...getSetting(database, 'conflictInvoiceIds'), ...uncheckedIds])];
  const conflictIds: string[] = [];
  for (let offset = 0; offset < invoiceIds.length; offset += CHECK_SLICE_SIZE) {
    if (offset > 0) await yieldToUi();
    assertSessionActive(run);
    const slice = invoiceIds.slice(offset, offset + CHECK_SLICE_SIZE);
    conflictIds.push(...slice.filter((id) => hasOpenConflict(database, id, dismissedIds)));
  }

  writeInSession(run, () => {
    setSetting(database, 'conflictInvoiceIds', conflictIds);
    setSetting(database, 'uncheckedInvoiceIds', []);
  });
}
