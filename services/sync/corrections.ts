import { getClient } from '@/db/clients';
import { addDays, getToday } from '@/domain/dates';
import { copyAsManualLine } from '@/domain/invoice/lines';
import { getCorrectionConceptId } from '@/domain/sync/correction-concept';
import { revertToBilledVersion } from '@/domain/sync/entry-changes';
import { t } from '@/locales/i18n';
import { saveRecords } from '@/services/save-records';
import type { WriteContext } from '@/types/dependencies';
import type { EntryChange, SyncNoticeOf } from '@/types/sync';

export function revertEntryChanges(context: WriteContext, changes: EntryChange[]): void {
  saveRecords(context, 'entry', changes.map(revertToBilledVersion));
}

/**
 * A credit note cannot be credited, so a second one is cancelled by an invoice for the same lines.
 * Saves that invoice as a concept and returns its id.
 */
export function createCorrectionConcept(
  context: WriteContext,
  { invoice, creditNotes: [, surplus] }: SyncNoticeOf<'creditedTwice'>,
): string {
  const { database, clock, createId } = context;
  const id = getCorrectionConceptId(surplus.id);
  const today = getToday(clock.getNow());

  saveRecords(context, 'concept', [
    {
      id,
      deleted: false,
      clientId: invoice.clientId,
      sequence: null,
      invoiceDate: today,
      dueDate: addDays(today, getClient(database, invoice.clientId)?.paymentTermDays ?? 0),
      reference: invoice.reference,
      note: t('sync.creditedTwice.conceptNote', {
        creditNumber: surplus.number,
        number: invoice.number,
      }),
      zeroRateReason: invoice.zeroRateReason,
      reverseChargeRate: invoice.reverseChargeRate ?? 21,
      entries: [],
      manualLines: invoice.lines.map((line) => copyAsManualLine(line, createId())),
    },
  ]);
  return id;
}
