import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addEntry, addInvoice, addProfile } from '@/__tests__/support/factories';
import { getEntryStatus } from '@/db/entries';
import { getInvoice } from '@/db/invoices';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { unlinkEntries } from '@/services/invoices/invoice-state';
import { updateRecord } from '@/services/save-records';

async function createSentInvoice(invoiceDate = '2026-03-10') {
  const context = await createTestDependencies();
  addProfile(context);
  const client = addClient(context);
  const entry = addEntry(context, client);
  const invoice = addInvoice(context, client, { invoiceDate });
  return { context, database: context.database, client, entry, invoice };
}

test('a credit note has its own number and names the invoice', async () => {
  const { context, database, invoice } = await createSentInvoice();

  expect(getInvoice(database, createCreditNote(context, invoice.id))).toMatchObject({
    number: '2026-0002',
    creditOfId: invoice.id,
    creditOfNumber: '2026-0001',
  });
});

test('a credit note negates quantities, not prices, and refers to no entries', async () => {
  const { context, database, invoice } = await createSentInvoice();

  expect(getInvoice(database, createCreditNote(context, invoice.id))?.lines).toMatchObject([
    { quantityHundredths: -800, priceCents: 8000, lineExclCents: -64_000, entries: [] },
  ]);
});

test('a credit note copies the snapshot of a client that changed since', async () => {
  const { context, database, client, invoice } = await createSentInvoice();
  updateRecord(context, 'client', client.id, { name: 'Andere naam' });

  const creditNote = getInvoice(database, createCreditNote(context, invoice.id));

  expect(creditNote?.clientSnapshot).toEqual(invoice.clientSnapshot);
});

test('a credit note is not dated before a postdated invoice', async () => {
  const { context, database, invoice } = await createSentInvoice('2026-03-31');

  const creditNote = getInvoice(database, createCreditNote(context, invoice.id));

  expect(creditNote?.invoiceDate).toBe('2026-03-31');
});

test('an invoice is credited once', async () => {
  const { context, invoice } = await createSentInvoice();

  expect(createCreditNote(context, invoice.id)).toBe(createCreditNote(context, invoice.id));
});

test('a credit note cannot be credited', async () => {
  const { context, invoice } = await createSentInvoice();
  const creditNoteId = createCreditNote(context, invoice.id);

  expect(() => createCreditNote(context, creditNoteId)).toThrow('is itself a credit note');
});

test('unlinking reopens the entries of a credited invoice', async () => {
  const { context, database, entry, invoice } = await createSentInvoice();
  createCreditNote(context, invoice.id);

  unlinkEntries(context, invoice.id);

  expect(getEntryStatus(database, entry.id)).toBe('open');
});

test('the entries of an invoice without a credit note cannot be unlinked', async () => {
  const { context, invoice } = await createSentInvoice();

  expect(() => unlinkEntries(context, invoice.id)).toThrow('has no credit note');
});
