import { addConcept, addInvoice, buildManualLine } from '@/__tests__/support/factories';
import type { TestDependencies } from '@/__tests__/support/dependencies';
import { createSentInvoice } from '@/__tests__/support/sent-invoice';
import { buildInvoiceListItems } from '@/domain/invoice/list-items';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import {
  appendNextPage,
  getInvoiceList,
  INVOICE_PAGE_SIZE,
} from '@/services/invoices/invoice-list';
import { setPaidOn } from '@/services/invoices/invoice-state';
import { saveRecords } from '@/services/save-records';
import type { InvoiceFilter } from '@/types/invoice-list';

const NOTHING_OUTSTANDING = { totalCents: 0, invoiceCount: 0, overdueCount: 0 };

function loadList({ database, clock }: TestDependencies, filter: InvoiceFilter = 'all') {
  return getInvoiceList(database, { filter, now: clock.getNow() });
}

describe('the outstanding total', () => {
  test.each([
    ['2026-03-10', 0],
    ['2026-03-09', 1],
  ])('on 10 March, an invoice due on %s gives %i overdue', async (dueDate, overdueCount) => {
    const { dependencies } = await createSentInvoice({ invoiceDate: '2026-03-01', dueDate });

    const { outstanding } = loadList(dependencies);

    expect(outstanding).toEqual({ totalCents: 77_440, invoiceCount: 1, overdueCount });
  });

  test('omits a credited invoice and its credit note', async () => {
    const { dependencies, invoice } = await createSentInvoice({ invoiceDate: '2026-01-05' });
    createCreditNote(dependencies, invoice.id);

    expect(loadList(dependencies).outstanding).toEqual(NOTHING_OUTSTANDING);
  });

  test('omits a paid invoice', async () => {
    const { dependencies, invoice } = await createSentInvoice();
    setPaidOn(dependencies, invoice.id, '2026-03-10');

    expect(loadList(dependencies).outstanding).toEqual(NOTHING_OUTSTANDING);
  });

  test('omits an invoice with nothing to pay', async () => {
    const { dependencies, client } = await createSentInvoice();
    const manualLines = [buildManualLine(dependencies, { priceCents: -2500 })];
    addInvoice(dependencies, client, { manualLines });

    expect(loadList(dependencies).outstanding.totalCents).toBe(77_440);
  });
});

test('puts concepts on top of their year', async () => {
  const { dependencies, client, invoice } = await createSentInvoice();
  const olderInvoice = addInvoice(dependencies, client, { invoiceDate: '2025-12-20' });
  const concept = addConcept(dependencies, client, { invoiceDate: '2025-06-01' });

  const keys = buildInvoiceListItems(loadList(dependencies)).map((item) => item.key);

  expect(keys).toEqual(['2026', invoice.id, '2025', concept.id, olderInvoice.id]);
});

test('marks the invoice that a credit note cancels', async () => {
  const { dependencies, invoice } = await createSentInvoice();
  createCreditNote(dependencies, invoice.id);

  expect(loadList(dependencies).invoices).toMatchObject([
    { number: '2026-0002', isCredited: false },
    { number: '2026-0001', isCredited: true },
  ]);
});

describe('paging', () => {
  async function createTwoPages() {
    const sent = await createSentInvoice();
    for (let index = 0; index < INVOICE_PAGE_SIZE; index += 1) {
      addInvoice(sent.dependencies, sent.client);
    }
    return sent;
  }

  test('a year header counts invoices that are not loaded yet', async () => {
    const { dependencies } = await createTwoPages();

    const [header] = buildInvoiceListItems(loadList(dependencies));

    expect(header).toMatchObject({ year: 2026, invoiceCount: INVOICE_PAGE_SIZE + 1 });
  });

  test("an earlier year's concept waits until the later year is loaded", async () => {
    const { dependencies, client } = await createTwoPages();
    addConcept(dependencies, client, { invoiceDate: '2025-06-01' });

    const items = buildInvoiceListItems(loadList(dependencies));

    expect(items.at(-1)).toMatchObject({ type: 'invoice', isLast: false });
  });

  test.each<InvoiceFilter>(['all', 'outstanding', 2026])(
    'with filter %s, invoices that share a number across a page boundary each appear once',
    async (filter) => {
      const { dependencies, invoice } = await createTwoPages();
      const duplicate = { ...invoice, id: dependencies.createId(), sequence: 2 };
      saveRecords(dependencies, 'invoice', [duplicate]);

      const { invoices } = appendNextPage(dependencies.database, loadList(dependencies, filter));

      expect(invoices.slice(-4).map(({ sequence }) => sequence)).toEqual([3, 2, 2, 1]);
    },
  );
});
