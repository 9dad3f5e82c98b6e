import { getLastInvoicedClientId, listClientIdsByEntryCount } from '@/db/client-usage';
import { getClient, listClients } from '@/db/clients';
import { getConcept } from '@/db/concepts';
import { toDraft } from '@/domain/invoice/draft-edits';
import { createDraft } from '@/services/invoices/create-draft';
import type { Database } from '@/types/database';
import type { InvoiceDraft } from '@/types/invoice';
import type { Client, IsoDate } from '@/types/records';

/** Returns the client that a new invoice is most likely for. An archived one needs unbilled work. */
export function suggestClient(database: Database, preferredId?: string): Client | undefined {
  const clients = listClients(database);
  const activeClients = clients.filter((client) => !client.archived);
  const rankedIds = [
    preferredId,
    ...listClientIdsByEntryCount(database, 'open'),
    ...listClientIdsByEntryCount(database, 'concept'),
  ];
  const rankedClient = rankedIds
    .map((id) => clients.find((client) => client.id === id))
    .find((client) => client !== undefined);
  if (rankedClient) return rankedClient;

  const lastInvoicedId = getLastInvoicedClientId(database);
  return activeClients.find((client) => client.id === lastInvoicedId) ?? activeClients[0];
}

/** Returns `undefined` when there is no client to invoice. */
export function createSuggestedDraft(
  database: Database,
  today: IsoDate,
  preferredClientId?: string,
): InvoiceDraft | undefined {
  const client = suggestClient(database, preferredClientId);
  return client && createDraft(database, client, today);
}

/** Returns `undefined` when the concept is deleted, or its client is not on this device. */
export function getConceptDraft(database: Database, conceptId: string): InvoiceDraft | undefined {
  const concept = getConcept(database, conceptId);
  return concept && getClient(database, concept.clientId) && toDraft(concept);
}
