import { screen } from 'expo-router/testing-library';

import { addInvoice, buildManualLine } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { createSentInvoice } from '@/__tests__/support/sent-invoice';
import { pickValue, pressButton } from '@/__tests__/support/user-events';
import { getInvoice } from '@/db/invoices';
import { setPaidOn } from '@/services/invoices/invoice-state';
import { saveRecords } from '@/services/save-records';

test('shows the lines and the totals', async () => {
  const { dependencies, url } = await createSentInvoice();

  await renderApp({ dependencies, url });

  expect(screen.getByText(/8,00 uur × € 80,00/)).toBeOnTheScreen();
  expect(screen.getByText('21% btw over € 640,00')).toBeOnTheScreen();
  expect(screen.getByText('€ 134,40')).toBeOnTheScreen();
});

test('explains why a line has no VAT', async () => {
  const { dependencies, client } = await createSentInvoice({}, { vatId: 'NL004495445B01' });
  const manualLines = [buildManualLine(dependencies, { vatRate: 0 })];
  const { id } = addInvoice(dependencies, client, { manualLines });

  await renderApp({ dependencies, url: `/invoice/${id}` });

  expect(screen.getByText(/Op deze factuur is de btw verlegd/)).toBeOnTheScreen();
});

test('renders only part of 2,000 lines at once', async () => {
  const { dependencies, client } = await createSentInvoice();
  const manualLines = Array.from({ length: 2000 }, () => buildManualLine(dependencies));
  const { id } = addInvoice(dependencies, client, { manualLines });
  await renderApp({ dependencies, url: `/invoice/${id}` });

  await pressButton('Alle 2.000 regels');

  expect(screen).toHavePathname(`/invoice/${id}/lines`);
  expect(screen.getAllByText('Workshop').length).toBeLessThan(100);
});

test('shows the document as it was sent', async () => {
  const { dependencies, url } = await createSentInvoice();
  await renderApp({ dependencies, url });

  await pressButton('Bekijken');

  expect(screen.getByTestId('document-view').props.html).toContain('2026-0001');
});

test('marks the invoice as paid on the chosen date', async () => {
  const { dependencies, invoice, url } = await createSentInvoice({ invoiceDate: '2026-03-01' });
  await renderApp({ dependencies, url });

  await pickValue('Markeer betaald', '2026-03-08');

  expect(getInvoice(dependencies.database, invoice.id)?.paidOn).toBe('2026-03-08');
  expect(screen.getByText('Betaald')).toBeOnTheScreen();
});

test('undoes a payment from the toast', async () => {
  const { dependencies, url } = await createSentInvoice();
  await renderApp({ dependencies, url });
  await pickValue('Markeer betaald', '2026-03-10');

  await pressButton('Ongedaan maken');

  expect(screen.getByText('Verstuurd')).toBeOnTheScreen();
});

test('marks a paid invoice as unpaid later', async () => {
  const { dependencies, invoice, url } = await createSentInvoice();
  setPaidOn(dependencies, invoice.id, '2026-03-10');
  await renderApp({ dependencies, url });

  await pressButton('Markeer onbetaald');

  expect(screen.getByText('Verstuurd')).toBeOnTheScreen();
});

test('refuses a payment date in the future', async () => {
  const { dependencies, invoice, url } = await createSentInvoice();
  await renderApp({ dependencies, url });

  await pickValue('Markeer betaald', '2026-03-11');

  expect(screen.getByText('Die datum moet nog komen')).toBeOnTheScreen();
  expect(getInvoice(dependencies.database, invoice.id)?.paidOn).toBeNull();
});

test('retries a failed share', async () => {
  const { dependencies, url } = await createSentInvoice();
  jest.spyOn(dependencies.printer, 'printToPdf').mockRejectedValueOnce(new Error('Disk full'));
  await renderApp({ dependencies, url });
  await pressButton('Opnieuw delen');

  await pressButton('Opnieuw proberen');

  expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
});

test('shares no PDF while its logo has not synced', async () => {
  const { dependencies, invoice } = await createSentInvoice();
  const id = dependencies.createId();
  saveRecords(dependencies, 'invoice', [{ ...invoice, id, logoHash: 'a'.repeat(64) }]);
  await renderApp({ dependencies, url: `/invoice/${id}` });

  await pressButton('Opnieuw delen');

  expect(screen.getByText('Het logo ontbreekt nog')).toBeOnTheScreen();
  expect(dependencies.shareSheet.sharedFiles).toEqual([]);
});

test('names the number that a renumbered invoice replaces', async () => {
  const { dependencies, invoice } = await createSentInvoice();
  const id = dependencies.createId();
  saveRecords(dependencies, 'invoice', [
    { ...invoice, id, sequence: 2, number: '2026-0002', previousNumber: '2026-0001' },
  ]);

  await renderApp({ dependencies, url: `/invoice/${id}` });

  expect(screen.getByText(/Dit nummer vervangt 2026-0001/)).toBeOnTheScreen();
});

test('shows the not-found state for an unknown invoice', async () => {
  const { dependencies } = await createSentInvoice();

  await renderApp({ dependencies, url: '/invoice/unknown' });

  expect(screen.getByText('Factuur niet gevonden')).toBeOnTheScreen();
});
