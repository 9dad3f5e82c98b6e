import fc from 'fast-check';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addEntry,
  addProfile,
  buildDraft,
  buildManualLine,
} from '@/__tests__/support/factories';
import { buildCreditNoteContent } from '@/domain/invoice/credit-note';
import { prepareInvoice } from '@/services/invoices/prepare-invoice';
import { updateRecord } from '@/services/save-records';
import type { InvoiceDraft } from '@/types/invoice';
import type { Client, Profile } from '@/types/records';

async function createBusiness(profile: Partial<Profile> = {}, clientFields: Partial<Client> = {}) {
  const context = await createTestDependencies();
  addProfile(context, profile);
  const client = addClient(context, clientFields);
  const prepareDraft = (fields: Partial<InvoiceDraft> = {}) =>
    prepareInvoice(context.database, buildDraft(context, client, fields), context.clock.getNow())!;
  return { context, client, prepareDraft };
}

describe('lines', () => {
  test('a line follows its entry and keeps the rate chosen on the line', async () => {
    const { context, client, prepareDraft } = await createBusiness();
    const entry = addEntry(context, client);
    updateRecord(context, 'entry', entry.id, { quantityHundredths: 200, vatRate: 0 });

    const { content } = prepareDraft({ entries: [{ entryId: entry.id, vatRate: 9 }] });

    expect(content.lines).toMatchObject([{ lineExclCents: 16_000, vatRate: 9 }]);
  });

  test('a grouped line is its summed quantity times its price', async () => {
    const { context, client, prepareDraft } = await createBusiness({}, { lineGrouping: 'grouped' });
    addEntry(context, client, { date: '2026-03-02', quantityHundredths: 150, priceCents: 4015 });
    addEntry(context, client, { date: '2026-03-05', quantityHundredths: 150, priceCents: 4015 });

    expect(prepareDraft().content.lines).toMatchObject([
      { date: '2026-03-02', endDate: '2026-03-05', quantityHundredths: 300, lineExclCents: 12_045 },
    ]);
  });

  test('entries of another price or rate are not grouped', async () => {
    const { context, client, prepareDraft } = await createBusiness({}, { lineGrouping: 'grouped' });
    addEntry(context, client);
    addEntry(context, client, { priceCents: 9000 });
    addEntry(context, client, { vatRate: 9 });

    expect(prepareDraft().content.lines).toHaveLength(3);
  });

  test.each(['smallBusiness', 'exempt'] as const)('status %s charges no VAT', async (vatStatus) => {
    const { context, client, prepareDraft } = await createBusiness({ vatStatus });
    addEntry(context, client, { vatRate: 21 });

    const { content } = prepareDraft({ manualLines: [buildManualLine(context, { vatRate: 9 })] });

    expect(content).toMatchObject({ totalVatCents: 0, zeroRateReason: vatStatus });
  });

  test('an invoice and its credit note sum to zero for any lines', async () => {
    const { context, prepareDraft } = await createBusiness();
    const lineArbitrary = fc.record({
      quantityHundredths: fc.integer({ min: 1, max: 999_999 }),
      priceCents: fc.integer({ min: -9_999_999, max: 9_999_999 }),
      vatRate: fc.constantFrom(0, 9, 21),
    });

    const property = fc.property(fc.array(lineArbitrary, { minLength: 1 }), (lines) => {
      const manualLines = lines.map((line) => buildManualLine(context, line));
      const invoice = { ...prepareDraft({ manualLines }).content, id: 'invoice' };
      const credit = buildCreditNoteContent({
        invoice,
        date: '2026-04-01',
        sequence: 2,
        logoHash: null,
      });

      expect(invoice.totalExclCents + credit.totalExclCents).toBe(0);
      expect(invoice.totalVatCents + credit.totalVatCents).toBe(0);
    });

    fc.assert(property, { seed: 2026, numRuns: 300 });
  });
});

describe('problems', () => {
  test('an exempt profile needs no VAT ID', async () => {
    const { prepareDraft } = await createBusiness({ vatStatus: 'exempt', vatId: '' });

    expect(prepareDraft().problems).toEqual([]);
  });

  test('missing profile fields are named in form order', async () => {
    const { prepareDraft } = await createBusiness({ iban: '', kvk: '' });

    expect(prepareDraft().problems).toEqual([
      { type: 'missingProfileFields', fields: ['kvk', 'iban'] },
    ]);
  });

  test("reverse charge needs the client's VAT ID", async () => {
    const { context, prepareDraft } = await createBusiness();
    const manualLines = [buildManualLine(context, { vatRate: 0 })];

    expect(prepareDraft({ manualLines, zeroRateReason: 'reverseCharge' }).problems).toEqual([
      { type: 'missingClientFields', fields: ['vatId'] },
    ]);
  });

  test('a total above € 9.999.999,99 is refused', async () => {
    const { context, prepareDraft } = await createBusiness();
    const line = buildManualLine(context, { quantityHundredths: 10_000, priceCents: 9_999_999 });

    expect(prepareDraft({ manualLines: [line] }).problems).toEqual([{ type: 'totalTooLarge' }]);
  });

  test('more than 2,000 lines are refused', async () => {
    const { context, prepareDraft } = await createBusiness();
    const manualLines = Array.from({ length: 2001 }, () => buildManualLine(context));

    expect(prepareDraft({ manualLines }).problems).toEqual([{ type: 'tooManyLines' }]);
  });

  test('a due date before the invoice date is refused', async () => {
    const { prepareDraft } = await createBusiness();

    expect(prepareDraft({ dueDate: '2026-03-09' }).problems).toEqual([
      { type: 'dueDateBeforeInvoiceDate' },
    ]);
  });
});
