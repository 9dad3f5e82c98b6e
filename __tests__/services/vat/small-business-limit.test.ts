import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addInvoice, addProfile, buildManualLine } from '@/__tests__/support/factories';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { getSmallBusinessRevenueCents } from '@/services/vat/small-business-limit';

async function createDevice() {
  const device = await createTestDependencies();
  addProfile(device);
  return device;
}

test.each([
  ['smallBusiness', 'NL', '', 10_000],
  ['zeroRate', 'NL', '', 10_000],
  ['reverseCharge', 'NL', 'NL004495445B01', 10_000],
  ['reverseCharge', 'BE', 'BE0123456749', 0],
  ['outsideEu', 'US', '', 0],
  ['exempt', 'NL', '', 0],
] as const)(
  '%s revenue from %s %s counts as %i cents',
  async (reason, country, vatId, expected) => {
    const device = await createDevice();
    addInvoice(device, addClient(device, { country, vatId }), {
      zeroRateReason: reason,
      manualLines: [buildManualLine(device, { priceCents: 10_000, vatRate: 0 })],
    });

    expect(getSmallBusinessRevenueCents(device.database, 2026)).toBe(expected);
  },
);

test('counts taxed revenue without its VAT', async () => {
  const device = await createDevice();
  addInvoice(device, addClient(device));

  expect(getSmallBusinessRevenueCents(device.database, 2026)).toBe(10_000);
});

test('subtracts a credit note', async () => {
  const device = await createDevice();
  createCreditNote(device, addInvoice(device, addClient(device)).id);

  expect(getSmallBusinessRevenueCents(device.database, 2026)).toBe(0);
});

test('ignores another year', async () => {
  const device = await createDevice();
  addInvoice(device, addClient(device), { invoiceDate: '2025-12-31' });

  expect(getSmallBusinessRevenueCents(device.database, 2026)).toBe(0);
});
