import { getClient } from '@/db/clients';
import { listOpenEntries } from '@/db/entries';
import { runTransaction } from '@/db/transaction';
import { getToday } from '@/domain/dates';
import { buildRebillingDraft } from '@/domain/invoice/rebilling';
import { saveRecords } from '@/services/save-records';
import type { WriteContext } from '@/types/dependencies';
import type { Invoice } from '@/types/invoice';

import { createDraft } from './create-draft';
import { unlinkEntries } from './invoice-state';

/** Unlinks a credited invoice's entries and saves its lines as a concept. Returns the concept's id. */
export function rebillInvoice(context: WriteContext, invoice: Invoice): string {
  const { database, clock, createId } = context;

  return runTransaction<string>(database, () => {
    const client = getClient(database, invoice.clientId);
    if (!client) throw new Error(`No client has invoice.clientId ${invoice.clientId}.`);

    unlinkEntries(context, invoice.id);
    const defaultDraft = createDraft(database, client, getToday(clock.getNow()));
    const openEntries = listOpenEntries(database, client.id);
    const draft = buildRebillingDraft({ invoice, client, openEntries, defaultDraft, createId });
    const id = createId();
    saveRecords(context, 'concept', [{ ...draft, id, deleted: false }]);
    return id;
  });
}
