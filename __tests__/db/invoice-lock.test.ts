import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addInvoice, addProfile } from '@/__tests__/support/factories';
import { getInvoice } from '@/db/invoices';
import { invoices } from '@/db/schema';

async function createSentInvoice() {
  const context = await createTestDependencies();
  addProfile(context);
  return { database: context.database, invoice: addInvoice(context, addClient(context)) };
}

test.each([
  { lines: [] },
  { totalCents: 1 },
  { vatGroups: [] },
  { invoiceDate: '2026-01-01' },
  { clientSnapshot: {} as never },
  { profileSnapshot: {} as never },
  { number: '2026-0099' },
  { html: '<p>changed</p>' },
])('the database refuses to set %j on a sent invoice', async (changes) => {
  const { database } = await createSentInvoice();

  expect(() => database.update(invoices).set(changes).run()).toThrow('sent invoice');
});

test('the database refuses to delete a sent invoice', async () => {
  const { database } = await createSentInvoice();

  expect(() => database.delete(invoices).run()).toThrow('cannot be deleted');
});

test('the database allows a renumbering', async () => {
  const { database, invoice } = await createSentInvoice();
  const renumbering = { number: '2026-0002', html: '', renumberedAt: '2026-03-11T09:00:00.000Z' };

  database.update(invoices).set(renumbering).run();

  expect(getInvoice(database, invoice.id)).toMatchObject(renumbering);
});
