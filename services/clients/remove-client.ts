import { isClientInUse } from '@/db/client-usage';
import { listTemplates } from '@/db/templates';
import { runTransaction } from '@/db/transaction';
import { saveRecords, updateRecord } from '@/services/save-records';
import type { WriteContext } from '@/types/dependencies';

export function setClientArchived(
  context: WriteContext,
  clientId: string,
  archived: boolean,
): void {
  updateRecord(context, 'client', clientId, { archived });
}

/** Deletes a client with its templates. One that is in use, perhaps since a sync, is archived. */
export function removeClient(context: WriteContext, clientId: string): 'deleted' | 'archived' {
  const { database } = context;
  if (isClientInUse(database, clientId)) {
    setClientArchived(context, clientId, true);
    return 'archived';
  }

  runTransaction(database, () => {
    const templates = listTemplates(database, clientId);
    saveRecords(
      context,
      'template',
      templates.map((template) => ({ ...template, deleted: true })),
    );
    updateRecord(context, 'client', clientId, { deleted: true });
  });
  return 'deleted';
}
