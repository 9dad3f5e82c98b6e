import { getInvoiceStatus } from '@/domain/invoice/status';

const PAST_DUE = {
  creditOfId: null,
  isCredited: false,
  paidOn: null,
  dueDate: '2026-02-27',
  totalCents: 100,
};

test.each([
  [{}, { type: 'overdue', dayCount: 11 }],
  [{ dueDate: '2026-03-10' }, { type: 'sent' }],
  [{ totalCents: 0 }, { type: 'sent' }],
  [{ paidOn: '2026-03-01' }, { type: 'paid' }],
  [{ paidOn: '2026-03-01', isCredited: true }, { type: 'credited' }],
  [{ creditOfId: 'invoice' }, { type: 'creditNote' }],
])('%j has the status %j on 10 March', (fields, expected) => {
  expect(getInvoiceStatus({ ...PAST_DUE, ...fields }, '2026-03-10')).toEqual(expected);
});
