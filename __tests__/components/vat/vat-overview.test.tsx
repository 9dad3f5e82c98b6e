import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addConcept,
  addInvoice,
  addProfile,
  buildManualLine,
} from '@/__tests__/support/factories';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import type { Client, Profile } from '@/types/records';

const BELGIAN_CLIENT = { name: 'Atelier Schelde', country: 'BE', vatId: 'BE0123456749' };

async function renderOverview({
  profile = {} as Partial<Profile>,
  client = {} as Partial<Client>,
  line = {},
  invoiceDate = '2026-03-10',
} = {}) {
  const dependencies = await createTestDependencies();
  addProfile(dependencies, profile);
  const manualLines = [buildManualLine(dependencies, line)];
  addInvoice(dependencies, addClient(dependencies, client), { invoiceDate, manualLines });
  await renderApp({ dependencies, url: '/vat-overview' });
  return dependencies;
}

test('a year with only a concept is empty and has no export', async () => {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  addConcept(dependencies, addClient(dependencies));
  await renderApp({ dependencies, url: '/vat-overview' });

  expect(screen.getByText('Geen facturen in 2026')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Excel' })).toBeNull();
});

test('opens on the latest year with invoices', async () => {
  await renderOverview({ invoiceDate: '2025-12-31' });

  expect(screen.getByRole('button', { name: '2025' })).toBeSelected();
});

test('shows reverse-charged EU revenue with its box and in the ICP totals', async () => {
  await renderOverview({ client: BELGIAN_CLIENT, line: { vatRate: 0 } });

  expect(screen.getByLabelText(/^Btw verlegd, Rubriek 3b, € 100,00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Atelier Schelde, BE0123456749, € 100,00')).toBeOnTheScreen();
  expect(screen.getByText('Geleverd: 10-03-2026')).toBeOnTheScreen();
});

test('a quarter opens its own figures per rate', async () => {
  await renderOverview();

  fireEvent.press(screen.getByText('jan – mrt'));

  expect(await screen.findByText('1e kwartaal 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('21% btw, Rubriek 1a, € 100,00, € 21,00')).toBeOnTheScreen();
});

test.each([
  [2_000_000, /^Nog € 0,00 tot de grens/],
  [2_000_001, /^€ 0,01 boven de grens/],
])('shows %i cents of KOR revenue against the limit', async (priceCents, expectedText) => {
  await renderOverview({ profile: { vatStatus: 'smallBusiness' }, line: { priceCents } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows no KOR limit to a standard profile', async () => {
  await renderOverview();

  expect(screen.queryByText('Kleineondernemersregeling')).toBeNull();
});

test('shows no KOR limit for a year before the profile joined', async () => {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  addInvoice(dependencies, addClient(dependencies), { invoiceDate: '2025-06-01' });
  addProfile(dependencies, { vatStatus: 'smallBusiness' });
  await renderApp({ dependencies, url: '/vat-overview' });

  expect(screen.queryByText('Kleineondernemersregeling')).toBeNull();
});

test('shares the overview as a PDF', async () => {
  const { shareSheet } = await renderOverview();

  fireEvent.press(screen.getByRole('button', { name: 'PDF' }));
  await advanceTimers();

  expect(shareSheet.sharedFiles).toMatchObject([{ name: 'Btw-overzicht 2026.pdf' }]);
});

test('shows an error when the export fails', async () => {
  const { printer } = await renderOverview();
  jest.spyOn(printer, 'printToPdf').mockRejectedValueOnce(new Error('disk full'));

  fireEvent.press(screen.getByRole('button', { name: 'PDF' }));

  expect(await screen.findByText(/kon niet worden gedeeld/)).toBeOnTheScreen();
});
