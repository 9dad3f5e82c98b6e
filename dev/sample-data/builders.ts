import { getClient } from '@/db/clients';
import { getInvoice } from '@/db/invoices';
import { getRecord } from '@/db/records';
import { runTransaction } from '@/db/transaction';
import { getToday } from '@/domain/dates';
import { EMPTY_PROFILE } from '@/domain/empty-profile';
import { createDraft } from '@/services/invoices/create-draft';
import { prepareInvoice } from '@/services/invoices/prepare-invoice';
import { sendInvoice } from '@/services/invoices/send-invoice';
import { saveRecords, type RecordEdit } from '@/services/save-records';
import { saveSetting } from '@/services/save-setting';
import type { WriteContext } from '@/types/dependencies';
import type { Concept, Invoice, InvoiceDraft, ManualLine } from '@/types/invoice';
import type { Client, Profile, Template, TimeEntry } from '@/types/records';
import type { RecordsByType, RecordType } from '@/types/sync-record';

import { DUTCH_CLIENT_FIELDS, MANUAL_LINE_FIELDS, PROFILE_FIELDS } from './records';

// Each `add…` function saves a valid record through the app's own services and returns it.

function addRecord<T extends RecordType>(
  context: WriteContext,
  type: T,
  edit: RecordEdit<T>,
): RecordsByType[T] {
  saveRecords(context, type, [edit]);
  return getRecord(context.database, type, edit.id)!;
}

/** Adds a complete profile and marks onboarding as seen. */
export function addProfile(context: WriteContext, fields: Partial<Profile> = {}): Profile {
  saveSetting(context.database, 'hasSeenOnboarding', true);
  return addRecord(context, 'profile', {
    ...EMPTY_PROFILE,
    ...PROFILE_FIELDS,
    defaultRateCents: 8500,
    ...fields,
  });
}

export function addTemplate(
  context: WriteContext,
  client: Pick<Client, 'id'>,
  fields: Partial<Template> = {},
): Template {
  return addRecord(context, 'template', {
    id: context.createId(),
    deleted: false,
    clientId: client.id,
    name: 'Consultancy',
    unit: 'hour',
    priceCents: 8000,
    vatRate: 21,
    ...fields,
  });
}

/** Adds a client with a default template: Consultancy at € 80 an hour unless `templateFields` differ. */
export function addClient(
  context: WriteContext,
  fields: Partial<Client> = {},
  templateFields: Partial<Template> = {},
): Client {
  return runTransaction<Client>(context.database, () => {
    const id = fields.id ?? context.createId();
    return addRecord(context, 'client', {
      ...DUTCH_CLIENT_FIELDS,
      id,
      defaultTemplateId: addTemplate(context, { id }, templateFields).id,
      ...fields,
    });
  });
}

/** Builds eight hours today at the client's default template, or a non-billable entry for `null`. */
export function buildEntry(
  context: WriteContext,
  client: Client | null,
  fields: Partial<TimeEntry> = {},
): RecordEdit<'entry'> {
  const templateId = fields.templateId ?? client?.defaultTemplateId ?? null;
  const template = templateId ? getRecord(context.database, 'template', templateId) : undefined;
  return {
    id: context.createId(),
    deleted: false,
    clientId: client?.id ?? null,
    templateId,
    category: client ? null : 'administration',
    date: getToday(context.clock.getNow()),
    mode: 'quantity',
    quantityHundredths: 800,
    start: null,
    end: null,
    breakMinutes: 0,
    description: '',
    unit: template?.unit ?? 'hour',
    priceCents: template?.priceCents ?? 0,
    vatRate: template?.vatRate ?? 0,
    ...fields,
  };
}

export function addEntry(
  context: WriteContext,
  client: Client | null,
  fields: Partial<TimeEntry> = {},
): TimeEntry {
  return addRecord(context, 'entry', buildEntry(context, client, fields));
}

export function buildManualLine(
  context: WriteContext,
  fields: Partial<ManualLine> = {},
): ManualLine {
  return {
    id: context.createId(),
    date: getToday(context.clock.getNow()),
    ...MANUAL_LINE_FIELDS,
    ...fields,
  };
}

/** Builds a draft of the client's open entries, or of one € 100 line if it would have no lines. */
export function buildDraft(
  context: WriteContext,
  client: Client,
  fields: Partial<InvoiceDraft> = {},
): InvoiceDraft {
  const date = fields.invoiceDate ?? getToday(context.clock.getNow());
  const currentClient = getClient(context.database, client.id) ?? client;
  const draft = { ...createDraft(context.database, currentClient, date), ...fields };
  const hasLines = draft.entries.length + draft.manualLines.length > 0;
  return hasLines ? draft : { ...draft, manualLines: [buildManualLine(context, { date })] };
}

export function addConcept(
  context: WriteContext,
  client: Client,
  fields: Partial<InvoiceDraft> = {},
): Concept {
  const draft = buildDraft(context, client, fields);
  return addRecord(context, 'concept', { ...draft, id: context.createId(), deleted: false });
}

/** Sends the draft that `buildDraft` gives. It needs a complete profile. */
export function addInvoice(
  context: WriteContext,
  client: Client,
  fields: Partial<InvoiceDraft> = {},
): Invoice {
  const { database, clock, createId } = context;
  const draft = buildDraft(context, client, fields);
  const previewedContent = prepareInvoice(database, draft, clock.getNow())!.content;
  const request = { invoiceId: createId(), draft, conceptId: null, previewedContent };
  const result = sendInvoice(context, request);
  if (result.status !== 'sent') throw new Error(`sendInvoice returned ${JSON.stringify(result)}.`);
  return getInvoice(database, result.invoiceId)!;
}
