import { isClientInUse } from '@/db/client-usage';
import { listDeletedClients } from '@/db/clients';
import { getRecords } from '@/db/records';
import { saveRecords } from '@/services/save-records';
import type { WriteContext } from '@/types/dependencies';

/**
 * One device can delete a client while another records hours for it, which leaves those hours
 * without a client to invoice. Such a client is archived instead, with its default template.
 */
export function archiveDeletedClientsInUse(context: WriteContext): void {
  const { database } = context;
  for (const client of listDeletedClients(database)) {
    if (!isClientInUse(database, client.id)) continue;

    const templateIds = client.defaultTemplateId ? [client.defaultTemplateId] : [];
    const templates = getRecords(database, 'template', templateIds);
    saveRecords(
      context,
      'template',
      templates.map((template) => ({ ...template, deleted: false })),
    );
    saveRecords(context, 'client', [{ ...client, deleted: false, archived: true }]);
  }
}
