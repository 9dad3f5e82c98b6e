import { getConcept } from '@/db/concepts';
import { getEntryStatus } from '@/db/entries';
import { listEntryLinks } from '@/db/entry-links';
import { setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';
import type { EntryFormOutput } from '@/domain/schemas/entry-form';
import { saveRecords, updateRecord } from '@/services/save-records';
import type { WriteContext } from '@/types/dependencies';
import type { IsoTimestamp } from '@/types/records';

import { clearTimer } from './timer';

/** `invoiced` means that nothing was written. */
export type EntryWriteResult = 'written' | 'invoiced';

interface SaveEntryRequest {
  id: string;
  fields: EntryFormOutput;
  /** The start of the timer that this entry records. Saving clears that timer. */
  timerStartedAt?: IsoTimestamp;
}

function removeFromOtherClientsConcepts(
  context: WriteContext,
  entryId: string,
  clientId: string | null,
): void {
  for (const { documentId } of listEntryLinks(context.database, entryId)) {
    const concept = getConcept(context.database, documentId);
    if (!concept || concept.clientId === clientId) continue;
    const entries = concept.entries.filter((entry) => entry.entryId !== entryId);
    updateRecord(context, 'concept', concept.id, { entries });
  }
}

/** Creates or updates the entry, and restores it if it was deleted meanwhile. */
export function saveEntry(
  context: WriteContext,
  { id, fields, timerStartedAt }: SaveEntryRequest,
): EntryWriteResult {
  const { database } = context;
  const status = getEntryStatus(database, id);
  if (status === 'invoiced') return 'invoiced';

  runTransaction(database, () => {
    saveRecords(context, 'entry', [{ ...fields, id, deleted: false }]);
    removeFromOtherClientsConcepts(context, id, fields.clientId);
    if (timerStartedAt) clearTimer(context, timerStartedAt);

    const isNew = status === undefined;
    if (isNew && fields.clientId) setSetting(database, 'lastUsedClientId', fields.clientId);
  });
  return 'written';
}

/** Deletes all of `ids` or none. A concept keeps its reference, so that undo puts the entry back. */
export function deleteEntries(context: WriteContext, ids: string[]): EntryWriteResult {
  if (ids.some((id) => getEntryStatus(context.database, id) === 'invoiced')) return 'invoiced';

  runTransaction(context.database, () => {
    for (const id of ids) updateRecord(context, 'entry', id, { deleted: true });
  });
  return 'written';
}

export function restoreEntry(context: WriteContext, id: string): void {
  updateRecord(context, 'entry', id, { deleted: false });
}
