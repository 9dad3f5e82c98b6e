import { sql } from 'drizzle-orm';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addConcept,
  addEntry,
  addInvoice,
  addProfile,
  buildDraft,
  buildManualLine,
} from '@/__tests__/support/factories';
import { getClient } from '@/db/clients';
import { getConcept } from '@/db/concepts';
import { getLastSequence } from '@/db/counters';
import { getEntryStatus } from '@/db/entries';
import { getInvoice } from '@/db/invoices';
import { countRecords } from '@/db/records';
import { prepareInvoice } from '@/services/invoices/prepare-invoice';
import { sendInvoice } from '@/services/invoices/send-invoice';
import { updateRecord } from '@/services/save-records';
import type { WriteContext } from '@/types/dependencies';
import type { InvoiceDraft } from '@/types/invoice';

async function createBusiness() {
  const context = await createTestDependencies();
  addProfile(context);
  const client = addClient(context);
  const entry = addEntry(context, client);
  return { context, database: context.database, client, entry };
}

function buildRequest(context: WriteContext, draft: InvoiceDraft, conceptId: string | null = null) {
  const previewedContent = prepareInvoice(context.database, draft, context.clock.getNow())!.content;
  return { invoiceId: context.createId(), draft, conceptId, previewedContent };
}

test('a sent invoice marks its entries as invoiced', async () => {
  const { context, database, client, entry } = await createBusiness();

  addInvoice(context, client);

  expect(getEntryStatus(database, entry.id)).toBe('invoiced');
});

test('a repeated request sends once', async () => {
  const { context, database, client } = await createBusiness();
  const request = buildRequest(context, buildDraft(context, client));

  const results = [sendInvoice(context, request), sendInvoice(context, request)];

  expect(results[1]).toEqual(results[0]);
  expect(countRecords(database, 'invoice')).toBe(1);
});

test('a sent invoice replaces its concept under a new id', async () => {
  const { context, database, client } = await createBusiness();
  const concept = addConcept(context, client);
  const request = buildRequest(context, concept, concept.id);

  sendInvoice(context, request);

  expect(getInvoice(database, request.invoiceId)?.sourceConceptId).toBe(concept.id);
  expect(getConcept(database, concept.id)).toBeUndefined();
});

test('a replaced concept stays deleted when it is saved again', async () => {
  const { context, database, client } = await createBusiness();
  const concept = addConcept(context, client);
  sendInvoice(context, buildRequest(context, concept, concept.id));

  updateRecord(context, 'concept', concept.id, { deleted: false });

  expect(getConcept(database, concept.id)).toBeUndefined();
});

test('a concept is not sent a second time', async () => {
  const { context, client } = await createBusiness();
  const concept = addConcept(context, client);
  const firstRequest = buildRequest(context, concept, concept.id);
  const secondRequest = buildRequest(context, concept, concept.id);
  sendInvoice(context, firstRequest);

  expect(sendInvoice(context, secondRequest)).toEqual({
    status: 'conceptAlreadySent',
    invoiceId: firstRequest.invoiceId,
  });
});

test('a write that fails halfway rolls back whole', async () => {
  const { context, database, client, entry } = await createBusiness();
  const concept = addConcept(context, client);
  database.run(sql`create trigger fail_last_write before insert on pending_changes
    when new.record_type = 'invoice' begin select raise(abort, 'disk full'); end`);

  expect(() => sendInvoice(context, buildRequest(context, concept, concept.id))).toThrow();

  expect(countRecords(database, 'invoice')).toBe(0);
  expect(getLastSequence(database, 2026)).toBe(0);
  expect(getConcept(database, concept.id)).toEqual(concept);
  expect(getEntryStatus(database, entry.id)).toBe('concept');
});

test('numbering continues from a typed sequence', async () => {
  const { context, client } = await createBusiness();
  addInvoice(context, client, { sequence: 31 });

  expect(addInvoice(context, client).number).toBe('2026-0032');
});

test('filling a gap does not lower the counter', async () => {
  const { context, client } = await createBusiness();
  addInvoice(context, client, { sequence: 31 });
  addInvoice(context, client, { sequence: 5 });

  expect(addInvoice(context, client).number).toBe('2026-0032');
});

test('a number that is taken in its year is refused', async () => {
  const { context, client } = await createBusiness();
  addInvoice(context, client, { sequence: 7 });
  const request = buildRequest(context, buildDraft(context, client, { sequence: 7 }));

  expect(sendInvoice(context, request)).toEqual({
    status: 'refused',
    problems: [{ type: 'numberTaken' }],
  });
});

test('an entry that changed after the preview stops the sending', async () => {
  const { context, client, entry } = await createBusiness();
  const request = buildRequest(context, buildDraft(context, client));
  updateRecord(context, 'entry', entry.id, { quantityHundredths: 100 });

  expect(sendInvoice(context, request)).toMatchObject({
    status: 'changed',
    content: { totalExclCents: 8000 },
  });
});

test('an entry that was billed meanwhile is dropped from the draft', async () => {
  const { context, database, client } = await createBusiness();
  const draft = buildDraft(context, client, { manualLines: [buildManualLine(context)] });
  addInvoice(context, client);

  expect(prepareInvoice(database, draft, context.clock.getNow())).toMatchObject({
    droppedEntryCount: 1,
    content: { totalExclCents: 10_000 },
  });
});

test('a choice of exempt is remembered for the client', async () => {
  const { context, database, client } = await createBusiness();
  const manualLines = [buildManualLine(context, { vatRate: 0 })];

  addInvoice(context, client, { manualLines, zeroRateReason: 'exempt' });

  expect(getClient(database, client.id)?.isVatExempt).toBe(true);
});
