import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { createTestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addConcept,
  addEntry,
  addProfile,
  buildEntry,
} from '@/__tests__/support/factories';
import { getTotalLabel } from '@/__tests__/support/invoice-editor';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton, pressRadio, pressRole } from '@/__tests__/support/user-events';
import { saveRecords, updateRecord } from '@/services/save-records';

async function renderWithEntries(dates: string[], profileFields = {}) {
  const { dependencies, client } = await createBusiness({ profile: profileFields });
  const entries = dates.map((date) => addEntry(dependencies, client, { date }));
  await renderApp({ dependencies, url: '/invoice/new' });
  return { dependencies, entries };
}

test('deselecting an entry lowers the total', async () => {
  await renderWithEntries(['2026-03-02', '2026-03-03']);

  await pressRole('checkbox', /02-03-2026/);

  expect(getTotalLabel()).toBe('Totaal, € 774,40, waarvan € 134,40 btw');
});

test('a month shortcut selects only that month', async () => {
  await renderWithEntries(['2026-02-26', '2026-02-27', '2026-03-02']);

  await pressButton('Alleen februari 2026 kiezen');

  expect(screen.getByText('2 van 3 gekozen')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /02-03-2026/ })).not.toBeChecked();
});

test('an invoice without lines gets a message instead of a preview', async () => {
  await renderWithEntries(['2026-03-02', '2026-03-03']);
  await pressButton('Niets kiezen');

  await pressButton('Voorbeeld');

  expect(screen.getByText('Kies uren of voeg een regel toe.')).toBeOnTheScreen();
});

test('a VAT rate applies to one line', async () => {
  await renderWithEntries(['2026-03-02', '2026-03-03']);

  await pressButton(/^Btw 21%.*02-03-2026/);
  await pressRadio(/^9%/);

  expect(getTotalLabel()).toBe('Totaal, € 1.472,00, waarvan € 192,00 btw');
});

test('a VAT rate can apply to all selected entries', async () => {
  await renderWithEntries(['2026-03-02', '2026-03-03']);

  await pressButton(/^Btw 21%.*02-03-2026/);
  await pressRole('switch', 'Voor alle gekozen uren');
  await pressRadio(/^0%/);

  expect(getTotalLabel()).toBe('Totaal, € 1.280,00, zonder btw');
});

test('an entry has its chosen VAT rate again when it is selected again', async () => {
  await renderWithEntries(['2026-03-02', '2026-03-03']);
  await pressButton(/^Btw 21%.*02-03-2026/);
  await pressRadio(/^9%/);

  await pressButton('Niets kiezen');
  await pressButton('Alles kiezen');

  expect(screen.getByRole('button', { name: /^Btw 9%.*02-03-2026/ })).toBeOnTheScreen();
});

test.each(['smallBusiness', 'exempt'])('VAT status %s offers no VAT rate', async (vatStatus) => {
  await renderWithEntries(['2026-03-02'], { vatStatus });

  expect(screen.queryByRole('button', { name: /^Btw / })).toBeNull();
  expect(getTotalLabel()).toBe('Totaal, € 640,00, zonder btw');
});

test('reports an entry that is deleted while the editor is open', async () => {
  const { dependencies, entries } = await renderWithEntries(['2026-03-02', '2026-03-03']);

  act(() => updateRecord(dependencies, 'entry', entries[0]!.id, { deleted: true }));

  expect(screen.getByText(/^1 regel is intussen gefactureerd of verwijderd/)).toBeOnTheScreen();
});

test('refuses 2,001 entries, and renders only the visible ones', async () => {
  const { dependencies, client } = await createBusiness();
  const entry = buildEntry(dependencies, client);
  const entries = Array.from({ length: 2001 }, () => ({ ...entry, id: dependencies.createId() }));
  saveRecords(dependencies, 'entry', entries);

  await renderApp({ dependencies, url: '/invoice/new' });

  expect(screen.getByText(/maximaal 2.000 regels/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Consultancy, /).length).toBeLessThan(100);
});

test('choosing another client selects that client’s entries', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, addClient(dependencies, { name: 'De Linde', paymentTermDays: 30 }));
  await renderApp({ dependencies, url: `/invoice/new?clientId=${client.id}` });

  await pressButton('Klant, Studio Noorderlicht');
  await pressRadio('De Linde');

  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(screen.getByLabelText('Vervaldatum, 09-04-2026')).toBeOnTheScreen();
});

test('without a client, the editor appears once one is added', async () => {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  await renderApp({ dependencies, url: '/invoice/new' });

  await pressButton('Klant toevoegen');
  fireEvent.changeText(screen.getByLabelText('Naam'), 'De Linde');
  await pressButton('Opslaan');

  expect(screen.getByRole('button', { name: 'Klant, De Linde' })).toBeOnTheScreen();
});

test('an entry is corrected without leaving the invoice', async () => {
  await renderWithEntries(['2026-03-02']);
  await pressButton(/^Btw 21%/);
  await pressButton('Uren bewerken');

  fireEvent.changeText(screen.getByLabelText('Gewerkte uren'), '4');
  await pressButton('Opslaan');

  expect(getTotalLabel()).toBe('Totaal, € 387,20, waarvan € 67,20 btw');
});

test('an entry without a VAT button has an edit button', async () => {
  const { entries } = await renderWithEntries(['2026-03-02'], { vatStatus: 'exempt' });

  await pressButton('Bewerk Consultancy, 02-03-2026');

  expect(screen).toHavePathname(`/entry/${entries[0]?.id}`);
});

test('an entry opened from its concept returns to that editor, with its changes', async () => {
  const { dependencies, client } = await createBusiness({ profile: { vatStatus: 'exempt' } });
  addEntry(dependencies, client, { date: '2026-03-02' });
  addEntry(dependencies, client, { date: '2026-03-03' });
  await renderApp({ dependencies, url: `/concept/${addConcept(dependencies, client).id}` });
  await pressRole('checkbox', /03-03-2026/);
  await pressButton('Bewerk Consultancy, 02-03-2026');

  await pressButton('Concept openen');

  expect(screen.getByRole('checkbox', { name: /03-03-2026/ })).not.toBeChecked();
});
