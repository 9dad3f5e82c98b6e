import { listClients } from '@/db/clients';
import { getFirstEntryDate } from '@/db/entry-list';
import { listConceptIdsWithEntries, sumEntriesWithStatus } from '@/db/entry-totals';
import type { Database } from '@/types/database';
import type { UnbilledSummary } from '@/types/entry';
import type { Client } from '@/types/records';

export interface EntryOverview {
  hasEntries: boolean;
  /** The clients to filter by, archived ones last. Empty when there is nothing to choose. */
  clients: Client[];
  /** The filter in effect: `null` when the requested client is not among `clients`. */
  clientId: string | null;
  unbilled: UnbilledSummary;
}

function getUnbilledSummary(database: Database, clientId: string | null): UnbilledSummary {
  const open = sumEntriesWithStatus(database, 'open', clientId);
  const inConcepts = sumEntriesWithStatus(database, 'concept', clientId);
  return {
    hourHundredths: open.hourHundredths + inConcepts.hourHundredths,
    amountCents: open.amountCents + inConcepts.amountCents,
    hasOpenEntries: open.entryCount > 0,
    conceptAmountCents: inConcepts.amountCents,
    conceptIds: listConceptIdsWithEntries(database, clientId),
  };
}

/** Everything above the rows of the entry list. */
export function getEntryOverview(database: Database, filterId: string | null): EntryOverview {
  const allClients = listClients(database).sort(
    (left, right) => Number(left.archived) - Number(right.archived),
  );
  const clients = allClients.length > 1 ? allClients : [];
  const clientId = clients.some((client) => client.id === filterId) ? filterId : null;
  return {
    hasEntries: getFirstEntryDate(database) !== undefined,
    clients,
    clientId,
    unbilled: getUnbilledSummary(database, clientId),
  };
}
