import { addEntry, addInvoice, buildManualLine } from '@/__tests__/support/factories';
import type { TestDependencies } from '@/__tests__/support/dependencies';
import { createSentInvoice } from '@/__tests__/support/sent-invoice';
import { getConcept } from '@/db/concepts';
import { getEntryStatus } from '@/db/entries';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { prepareInvoice } from '@/services/invoices/prepare-invoice';
import { rebillInvoice } from '@/services/invoices/rebill-invoice';
import type { Invoice } from '@/types/invoice';

function creditAndRebill(dependencies: TestDependencies, invoice: Invoice) {
  createCreditNote(dependencies, invoice.id);
  return getConcept(dependencies.database, rebillInvoice(dependencies, invoice))!;
}

test("the concept has the invoice's lines, rates, 0% reason, reference and note", async () => {
  const { dependencies, client } = await createSentInvoice();
  const entry = addEntry(dependencies, client);
  const invoice = addInvoice(dependencies, client, {
    entries: [{ entryId: entry.id, vatRate: 0 }],
    manualLines: [buildManualLine(dependencies, { priceCents: -2500 })],
    zeroRateReason: 'outsideEu',
    reference: 'PO-1',
    note: 'Bedankt',
  });

  const concept = creditAndRebill(dependencies, invoice);

  const { content } = prepareInvoice(dependencies.database, concept, dependencies.clock.getNow())!;
  const { lines, zeroRateReason, reference, note } = invoice;
  expect(content).toMatchObject({ lines, zeroRateReason, reference, note });
});

test("holds only the invoice's entries, at a rate that follows a correction", async () => {
  const { dependencies, client, entry, invoice } = await createSentInvoice();
  addEntry(dependencies, client);

  const concept = creditAndRebill(dependencies, invoice);

  expect(concept.entries).toEqual([{ entryId: entry.id, vatRate: null }]);
});

test('makes the entries editable again', async () => {
  const { dependencies, entry, invoice } = await createSentInvoice();

  creditAndRebill(dependencies, invoice);

  expect(getEntryStatus(dependencies.database, entry.id)).toBe('concept');
});

test('refuses an invoice that is not credited', async () => {
  const { dependencies, invoice } = await createSentInvoice();

  expect(() => rebillInvoice(dependencies, invoice)).toThrow('has no credit note');
});
