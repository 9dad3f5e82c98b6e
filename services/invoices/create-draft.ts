import { listOpenEntryIds } from '@/db/entries';
import { addDays } from '@/domain/dates';
import type { Database } from '@/types/database';
import type { InvoiceDraft } from '@/types/invoice';
import type { Client, IsoDate } from '@/types/records';

/** Returns a draft dated `today` with all of the client's open entries selected. */
export function createDraft(database: Database, client: Client, today: IsoDate): InvoiceDraft {
  return {
    clientId: client.id,
    sequence: null,
    invoiceDate: today,
    dueDate: addDays(today, client.paymentTermDays),
    reference: client.defaultReference,
    note: '',
    zeroRateReason: null,
    reverseChargeRate: 21,
    entries: listOpenEntryIds(database, client.id).map((entryId) => ({ entryId, vatRate: null })),
    manualLines: [],
  };
}
