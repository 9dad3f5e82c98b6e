import type { InvoiceDraft } from '@/types/invoice';
import type { Client } from '@/types/records';

import { createTestDependencies } from './dependencies';
import { addClient, addEntry, addInvoice, addProfile } from './factories';

/** Sends 2026-0001 for eight hours at € 80: € 774,40 with VAT, due 14 days after its date. */
export async function createSentInvoice(
  draftFields: Partial<InvoiceDraft> = {},
  clientFields: Partial<Client> = {},
) {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  const client = addClient(dependencies, clientFields);
  const entry = addEntry(dependencies, client);
  const invoice = addInvoice(dependencies, client, draftFields);
  return { dependencies, client, entry, invoice, url: `/invoice/${invoice.id}` };
}
