import { fireEvent, screen, within } from 'expo-router/testing-library';
import { read, utils } from 'xlsx';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addInvoice, addProfile, buildManualLine } from '@/__tests__/support/factories';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { formatEuro } from '@/domain/money';

function expectRowOnScreen(title: string, revenueEuros: number, vatEuros: number) {
  const row = within(screen.getByLabelText(new RegExp(`^${title},`)));
  const amounts = row.getAllByText(/€/).map((text) => text.props.children);
  expect(amounts).toEqual(
    [revenueEuros, vatEuros].map((euros) => formatEuro(Math.round(euros * 100))),
  );
}

test('the Excel export has four quarter rows and per-rate columns that match the screen', async () => {
  const dependencies = await createTestDependencies({ now: '2027-01-15T09:00:00Z' });
  addProfile(dependencies);
  const client = addClient(dependencies);
  addInvoice(dependencies, client, {
    invoiceDate: '2026-03-31',
    manualLines: [
      buildManualLine(dependencies, { priceCents: 10_000, vatRate: 21 }),
      buildManualLine(dependencies, { priceCents: 5000, vatRate: 9 }),
    ],
  });
  addInvoice(dependencies, client, {
    invoiceDate: '2026-07-01',
    manualLines: [buildManualLine(dependencies, { priceCents: 123_456, vatRate: 21 })],
  });
  addInvoice(dependencies, client, { invoiceDate: '2027-01-02' });
  await renderApp({ dependencies, url: '/more' });

  fireEvent.press(screen.getByText('Btw-overzicht'));
  fireEvent.press(await screen.findByRole('button', { name: '2026' }));
  fireEvent.press(screen.getByRole('button', { name: 'Excel' }));
  await advanceTimers();

  const file = dependencies.shareSheet.sharedFiles[0]!;
  const workbook = read(await dependencies.files.readBytes(file), { type: 'array' });
  const rows = utils.sheet_to_json<Record<string, number>>(
    workbook.Sheets[workbook.SheetNames[0]!]!,
  );
  expect(file.name).toBe('Btw-overzicht 2026.xlsx');
  expect(rows.map((row) => [row.Kwartaal, row['Btw 21% (1a)'], row['Btw 9% (1b)']])).toEqual([
    ['Q1', 21, 4.5],
    ['Q2', 0, 0],
    ['Q3', 259.26, 0],
    ['Q4', 0, 0],
    ['Totaal', 280.26, 4.5],
  ]);
  ['jan – mrt', 'apr – jun', 'jul – sep', 'okt – dec', 'Totaal'].forEach((title, index) =>
    expectRowOnScreen(title, rows[index]!['Totaal excl. btw']!, rows[index]!['Totaal btw']!),
  );
  const totals = rows[4]!;
  expectRowOnScreen('21% btw', totals['Omzet 21% (1a)']!, totals['Btw 21% (1a)']!);
  expectRowOnScreen('9% btw', totals['Omzet 9% (1b)']!, totals['Btw 9% (1b)']!);
});
