import { getClient } from '@/db/clients';
import { listUninvoicedEntries } from '@/db/entries';
import { getRecord } from '@/db/records';
import { listTemplates } from '@/db/templates';
import { runTransaction } from '@/db/transaction';
import type { ClientFormOutput } from '@/domain/schemas/client-form';
import { findDefaultTemplate, type TemplateEdit } from '@/domain/template-edits';
import { saveRecords } from '@/services/save-records';
import type { Database } from '@/types/database';
import type { WriteContext } from '@/types/dependencies';
import type { Client, TimeEntry } from '@/types/records';

export interface SaveClientRequest {
  clientId: string;
  fields: ClientFormOutput;
  /** Only the templates that were added, changed or deleted. */
  templateEdits: TemplateEdit[];
  defaultTemplateId: string | null;
  /** The edited templates whose uninvoiced entries take the new price or VAT rate. */
  repricedTemplateIds: string[];
}

/**
 * Returns the uninvoiced entries that would change if they followed `edit`, with their new values.
 * They take only what `edit` changes, and never a price that is meant for another unit.
 */
export function listRepricedEntries(database: Database, edit: TemplateEdit): TimeEntry[] {
  const template = getRecord(database, 'template', edit.id);
  if (!template || edit.deleted) return [];

  const isPriceEdited = edit.priceCents !== template.priceCents;
  const isVatRateEdited = edit.vatRate !== template.vatRate;
  return listUninvoicedEntries(database, template.clientId)
    .filter((entry) => entry.templateId === edit.id && entry.unit === edit.unit)
    .flatMap((entry) => {
      const priceCents = isPriceEdited ? edit.priceCents : entry.priceCents;
      const vatRate = isVatRateEdited ? edit.vatRate : entry.vatRate;
      const isChanged = priceCents !== entry.priceCents || vatRate !== entry.vatRate;
      return isChanged ? [{ ...entry, priceCents, vatRate }] : [];
    });
}

/** Creates or updates a client with its templates, in one transaction. */
export function saveClient(context: WriteContext, request: SaveClientRequest): Client {
  const { database } = context;
  const { clientId, fields, templateEdits, defaultTemplateId, repricedTemplateIds } = request;

  return runTransaction<Client>(database, () => {
    const repricedEntries = templateEdits
      .filter((edit) => repricedTemplateIds.includes(edit.id))
      .flatMap((edit) => listRepricedEntries(database, edit));
    saveRecords(context, 'entry', repricedEntries);
    saveRecords(
      context,
      'template',
      templateEdits.map((edit) => ({ ...edit, clientId })),
    );

    const { archived = false, isVatExempt = false } = getClient(database, clientId) ?? {};
    const defaultTemplate = findDefaultTemplate(
      listTemplates(database, clientId),
      defaultTemplateId,
    );
    saveRecords(context, 'client', [
      {
        ...fields,
        id: clientId,
        deleted: false,
        archived,
        isVatExempt,
        defaultTemplateId: defaultTemplate?.id ?? null,
      },
    ]);
    return getClient(database, clientId)!;
  });
}
