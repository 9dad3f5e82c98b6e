import { sql } from 'drizzle-orm';

import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addConcept,
  addEntry,
  addInvoice,
  addProfile,
  addTemplate,
} from '@/__tests__/support/factories';
import { getRecord } from '@/db/records';
import { clientFormSchema, toClientFormValues } from '@/domain/schemas/client-form';
import type { TemplateEdit } from '@/domain/template-edits';
import { saveClient } from '@/services/clients/save-client';
import type { Client, TimeEntry } from '@/types/records';

let context: TestDependencies;
let client: Client;

beforeEach(async () => {
  context = await createTestDependencies();
  addProfile(context);
  client = addClient(context, { isVatExempt: true });
});

/** Changes the default template and reprices its entries. */
function saveTemplate(changes: Partial<TemplateEdit>) {
  const template = getRecord(context.database, 'template', client.defaultTemplateId!)!;
  return saveClient(context, {
    clientId: client.id,
    fields: clientFormSchema.parse(toClientFormValues(client)),
    templateEdits: [{ ...template, ...changes }],
    defaultTemplateId: template.id,
    repricedTemplateIds: [template.id],
  });
}

function reloadEntry(entry: TimeEntry) {
  return getRecord(context.database, 'entry', entry.id);
}

test('gives an open entry the new price and VAT rate', () => {
  const entry = addEntry(context, client);

  saveTemplate({ priceCents: 9000, vatRate: 9 });

  expect(reloadEntry(entry)).toMatchObject({ priceCents: 9000, vatRate: 9 });
});

test('gives an entry in a concept the new price', () => {
  const entry = addEntry(context, client);
  addConcept(context, client);

  saveTemplate({ priceCents: 9000 });

  expect(reloadEntry(entry)?.priceCents).toBe(9000);
});

test("keeps an entry's older price when only the VAT rate changes", () => {
  const entry = addEntry(context, client, { priceCents: 7000 });

  saveTemplate({ vatRate: 9 });

  expect(reloadEntry(entry)).toMatchObject({ priceCents: 7000, vatRate: 9 });
});

test('leaves an invoiced entry unchanged', () => {
  const entry = addEntry(context, client);
  addInvoice(context, client);

  saveTemplate({ priceCents: 9000 });

  expect(reloadEntry(entry)).toEqual(entry);
});

test('leaves an entry of another unit unchanged', () => {
  const entry = addEntry(context, client);

  saveTemplate({ unit: 'day', priceCents: 64_000 });

  expect(reloadEntry(entry)).toEqual(entry);
});

test('leaves an entry of another template unchanged', () => {
  const entry = addEntry(context, client, { templateId: addTemplate(context, client).id });

  saveTemplate({ priceCents: 9000 });

  expect(reloadEntry(entry)).toEqual(entry);
});

test('makes a remaining template the default when the default is deleted', () => {
  const remainingTemplate = addTemplate(context, client);

  expect(saveTemplate({ deleted: true }).defaultTemplateId).toBe(remainingTemplate.id);
});

test('keeps the remembered exemption, which the form does not hold', () => {
  expect(saveTemplate({}).isVatExempt).toBe(true);
});

test('rolls back the entries when the client cannot be written', () => {
  const entry = addEntry(context, client);
  context.database.run(
    sql`create trigger fail before update on clients begin select raise(abort, 'full'); end`,
  );

  expect(() => saveTemplate({ priceCents: 9000 })).toThrow();

  expect(reloadEntry(entry)).toEqual(entry);
});
