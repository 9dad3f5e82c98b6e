import { getOpenCentsByClientId } from '@/db/client-usage';
import { listClients } from '@/db/clients';
import { getRecords } from '@/db/records';
import type { Database } from '@/types/database';
import type { Client, Template } from '@/types/records';

export interface ClientOverview {
  client: Client;
  defaultTemplate: Template | undefined;
  /** The amount of the client's open entries, excluding VAT. */
  openCents: number;
}

export function listClientOverviews(database: Database): ClientOverview[] {
  const clients = listClients(database);
  const openCentsByClientId = getOpenCentsByClientId(database);
  const templateIds = clients.flatMap((client) => client.defaultTemplateId ?? []);
  const templatesByClientId = new Map(
    getRecords(database, 'template', templateIds)
      .filter((template) => !template.deleted)
      .map((template) => [template.clientId, template]),
  );

  return clients.map((client) => ({
    client,
    defaultTemplate: templatesByClientId.get(client.id),
    openCents: openCentsByClientId.get(client.id) ?? 0,
  }));
}
