import { act, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { listEntries, NIGHT_SHIFT } from '@/__tests__/support/entries';
import {
  addClient,
  addConcept,
  addEntry,
  addInvoice,
  addTemplate,
} from '@/__tests__/support/factories';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { fillFields, pressButton, pressRadio } from '@/__tests__/support/user-events';
import { updateRecord } from '@/services/save-records';

async function openEntry(fields = {}) {
  const { dependencies, client } = await createBusiness();
  addTemplate(dependencies, client, { name: 'Spoed', priceCents: 12_000 });
  const entry = addEntry(dependencies, client, fields);
  await renderApp({ dependencies, url: `/entry/${entry.id}` });
  return { dependencies, client, entry };
}

async function commitChange<T>(write: () => T) {
  const result = await act(async () => write());
  await advanceTimers();
  return result;
}

test('keeps the stored price', async () => {
  const { dependencies } = await openEntry({ priceCents: 7000 });

  await fillFields({ 'Gewerkte uren': '4' });
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([{ quantityHundredths: 400, priceCents: 7000 }]);
});

test('takes the price of another template', async () => {
  const { dependencies } = await openEntry({ priceCents: 7000 });

  await pressButton('Spoed');
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([{ priceCents: 12_000 }]);
});

test('returns to the stored price with its own template', async () => {
  await openEntry({ priceCents: 7000 });

  await pressButton('Spoed');
  await pressButton('Consultancy');

  expect(screen.getByText('€ 560,00')).toBeOnTheScreen();
});

test('shows the stored hours of a range across a clock change', async () => {
  await openEntry({ ...NIGHT_SHIFT, date: '2027-03-27', quantityHundredths: 800 });

  expect(screen.getByText('€ 640,00')).toBeOnTheScreen();
});

test('a change from elsewhere updates only the untouched fields', async () => {
  const { dependencies, entry } = await openEntry();
  await fillFields({ Omschrijving: 'Getypt' });

  await commitChange(() =>
    updateRecord(dependencies, 'entry', entry.id, { priceCents: 9000, description: 'Elders' }),
  );
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([{ priceCents: 9000, description: 'Getypt' }]);
});

test('a chosen template survives a change from elsewhere', async () => {
  const { dependencies, entry } = await openEntry();
  await pressButton('Spoed');

  await commitChange(() =>
    updateRecord(dependencies, 'entry', entry.id, { description: 'Elders' }),
  );
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([{ templateName: 'Spoed', priceCents: 12_000 }]);
});

test('follows a move to another client from elsewhere', async () => {
  const { dependencies, entry } = await openEntry();

  await commitChange(() => {
    const { id, defaultTemplateId } = addClient(dependencies, { name: 'De Linde' });
    const changes = { clientId: id, templateId: defaultTemplateId, priceCents: 5000 };
    updateRecord(dependencies, 'entry', entry.id, changes);
  });
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([{ clientName: 'De Linde', priceCents: 5000 }]);
});

test('deleting can be undone', async () => {
  const { dependencies, entry } = await openEntry();

  await pressButton('Verwijderen');
  expect(screen.getByText('Nog geen uren')).toBeOnTheScreen();
  await pressButton('Ongedaan maken');

  expect(listEntries(dependencies)).toMatchObject([{ id: entry.id }]);
});

test('saving restores an entry that was deleted meanwhile', async () => {
  const { dependencies, entry } = await openEntry();
  await fillFields({ Omschrijving: 'Getypt' });

  await commitChange(() => updateRecord(dependencies, 'entry', entry.id, { deleted: true }));
  expect(screen.getByText(/intussen verwijderd/)).toBeOnTheScreen();
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([{ id: entry.id, description: 'Getypt' }]);
});

test('becomes read-only when it is invoiced, and links to the invoice', async () => {
  const { dependencies, client } = await openEntry();

  const invoice = await commitChange(() => addInvoice(dependencies, client));
  expect(screen.queryByRole('button', { name: 'Opslaan' })).toBeNull();
  await pressButton('Factuur openen');

  expect(screen).toHavePathname(`/invoice/${invoice.id}`);
});

test('warns that another client takes the entry out of its concept', async () => {
  const { dependencies, client } = await openEntry();
  await commitChange(() => addConcept(dependencies, client));
  await commitChange(() => addClient(dependencies, { name: 'De Linde' }));

  await pressButton(/^Klant,/);
  await pressRadio('De Linde');

  expect(screen.getByText(/gaan deze uren uit het concept/)).toBeOnTheScreen();
});

test('an unknown id is not found', async () => {
  const { dependencies } = await createBusiness();

  await renderApp({ dependencies, url: '/entry/unknown' });

  expect(screen.getByText('Uren niet gevonden')).toBeOnTheScreen();
});
