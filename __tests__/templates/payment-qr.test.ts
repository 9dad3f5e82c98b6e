import { encodeQR } from 'qr';

import { buildEpcPayload } from '@/templates/invoice/epc-payload';
import { renderPaymentQr } from '@/templates/invoice/payment-qr';

const transfer = {
  beneficiaryName: 'Zoë Advies',
  iban: 'NL91ABNA0417164300',
  amountCents: 222_905,
  remittanceText: '2026-0007',
};

function getNameField(beneficiaryName: string) {
  return buildEpcPayload({ ...transfer, beneficiaryName }).split('\n')[5];
}

it('lists the fields in the order of EPC069-12', () => {
  expect(buildEpcPayload(transfer)).toBe(
    'BCD\n002\n1\nSCT\n\nZoë Advies\nNL91ABNA0417164300\nEUR2229.05\n\n\n2026-0007',
  );
});

it('keeps a name with a line break in one field', () => {
  expect(getNameField('Zoë\nAdvies')).toBe('Zoë Advies');
});

it('truncates the name to 70 characters', () => {
  expect(getNameField('é'.repeat(100))).toBe('é'.repeat(70));
});

it('stays within 331 bytes', () => {
  const payload = buildEpcPayload({
    beneficiaryName: '🙂'.repeat(100),
    iban: 'MT84MALT011000012345MTLCAST001S',
    amountCents: 999_999_999,
    remittanceText: '2026-999999',
  });
  expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(331);
});

it('draws exactly the modules of the code', () => {
  const path = / d="([^"]*)"/.exec(renderPaymentQr(transfer).source)![1]!;
  const rows = path
    .split('M')
    .slice(1)
    .map((rowPath) =>
      [...rowPath.matchAll(/([hm])(\d+)/g)].flatMap(([, command, length]) =>
        Array(Number(length)).fill(command === 'h'),
      ),
    );
  expect(rows).toEqual(encodeQR(buildEpcPayload(transfer), 'raw', { ecc: 'medium', border: 4 }));
});
