import { listUninvoicedEntries } from '@/db/client-usage';
import { listClients } from '@/db/clients';
import { listConcepts } from '@/db/concepts';
import { listTemplates } from '@/db/templates';
import { getDefaultVatRate } from '@/domain/default-vat-rate';
import type { Database } from '@/types/database';
import type { Concept } from '@/types/invoice';
import type { Client, Template, TimeEntry, VatRate, VatStatus } from '@/types/records';

/** The records whose VAT rates do not fit a VAT status, with the rates that do. */
export interface ReratedRecords {
  templates: Template[];
  entries: TimeEntry[];
  concepts: Concept[];
}

function rerateClient(
  database: Database,
  client: Client,
  concepts: Concept[],
  vatStatus: VatStatus,
): ReratedRecords {
  const newRate = getDefaultVatRate(vatStatus, client);

  // Under the standard status a rate of 9% or 21% was chosen deliberately, so it stays.
  function isOutdated({ vatRate }: { vatRate: VatRate | null }): boolean {
    if (vatRate === null || vatRate === newRate) return false;
    return vatStatus !== 'standard' || vatRate === 0;
  }

  function applyRate<T extends { vatRate: VatRate | null }>(record: T): T {
    return isOutdated(record) ? { ...record, vatRate: newRate } : record;
  }

  return {
    templates: listTemplates(database, client.id).filter(isOutdated).map(applyRate),
    entries: listUninvoicedEntries(database, client.id).filter(isOutdated).map(applyRate),
    concepts: concepts
      .filter((concept) => concept.clientId === client.id)
      .filter((concept) => [...concept.entries, ...concept.manualLines].some(isOutdated))
      .map((concept) => ({
        ...concept,
        entries: concept.entries.map(applyRate),
        manualLines: concept.manualLines.map(applyRate),
      })),
  };
}

export function listReratedRecords(database: Database, vatStatus: VatStatus): ReratedRecords {
  const concepts = listConcepts(database);
  const results = listClients(database).map((client) =>
    rerateClient(database, client, concepts, vatStatus),
  );
  return {
    templates: results.flatMap((result) => result.templates),
    entries: results.flatMap((result) => result.entries),
    concepts: results.flatMap((result) => result.concepts),
  };
}
