import { listClients } from '@/db/clients';
import { listConcepts } from '@/db/concepts';
import { listUninvoicedEntries } from '@/db/entries';
import { listTemplates } from '@/db/templates';
import { isRateOutdated, rerateDraft, rerateRecord } from '@/domain/invoice/rerating';
import type { Database } from '@/types/database';
import type { Concept } from '@/types/invoice';
import type { Client, Template, TimeEntry, VatRate, VatStatus } from '@/types/records';

/** The records whose VAT rates do not fit a VAT status, with the rates that do. */
interface ReratedRecords {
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
  function isOutdated(record: { vatRate: VatRate | null }): boolean {
    return isRateOutdated(record, vatStatus, client);
  }
  function applyRate<T extends Template | TimeEntry>(record: T): T {
    return rerateRecord(record, vatStatus, client);
  }

  return {
    templates: listTemplates(database, client.id).filter(isOutdated).map(applyRate),
    entries: listUninvoicedEntries(database, client.id).filter(isOutdated).map(applyRate),
    concepts: concepts
      .filter((concept) => concept.clientId === client.id)
      .filter((concept) => [...concept.entries, ...concept.manualLines].some(isOutdated))
      .map((concept) => rerateDraft(concept, vatStatus, client)),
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
