import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addEntry, addProfile, addTemplate } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { fillFields, pressButton, pressRadio } from '@/__tests__/support/user-events';
import { listClients } from '@/db/clients';
import { getRecord } from '@/db/records';
import { listTemplates } from '@/db/templates';
import type { Client, Profile } from '@/types/records';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function getSavedClient() {
  return listClients(dependencies.database)[0]!;
}

function listSavedTemplates() {
  return listTemplates(dependencies.database, getSavedClient().id);
}

async function chooseCountry(name: string) {
  await pressButton(/^Land/);
  await fillFields({ Zoeken: name });
  await pressRadio(name);
}

describe('a new client', () => {
  async function openNewClient(profileFields: Partial<Profile> = {}) {
    addProfile(dependencies, profileFields);
    await renderApp({ dependencies, url: '/client/new' });
    await fillFields({ Naam: 'Bureau Vonk' });
  }

  test("starts with a default hourly template at the profile's rate", async () => {
    await openNewClient();

    await pressButton('Opslaan');

    expect(listSavedTemplates()).toMatchObject([
      { id: getSavedClient().defaultTemplateId, unit: 'hour', priceCents: 8500, vatRate: 21 },
    ]);
  });

  test('is not saved without an hourly rate unless that is confirmed', async () => {
    await openNewClient({ defaultRateCents: null });
    await pressButton('Opslaan');

    await pressButton('Tarief invullen');

    expect(listClients(dependencies.database)).toEqual([]);
  });

  test('without an hourly rate gets no template', async () => {
    await openNewClient({ defaultRateCents: null });
    await pressButton('Opslaan');

    await pressButton('Zonder tarief opslaan');

    expect(getSavedClient().defaultTemplateId).toBeNull();
    expect(listSavedTemplates()).toEqual([]);
  });

  test('gets 0% under the KOR', async () => {
    await openNewClient({ vatStatus: 'smallBusiness' });

    await pressButton('Opslaan');

    expect(listSavedTemplates()).toMatchObject([{ vatRate: 0 }]);
  });

  test('gets 0% as a business abroad', async () => {
    await openNewClient();

    await chooseCountry('België');
    await fillFields({ 'Btw-id': 'be 0123.456.749' });
    await pressButton('Opslaan');

    expect(listSavedTemplates()).toMatchObject([{ vatRate: 0 }]);
  });

  test('is saved with a template that was added before', async () => {
    await openNewClient();

    await pressButton('Sjabloon toevoegen');
    await pressRadio('Km');
    await fillFields({ Naam: 'Kilometers', 'Prijs per km': '0,23' });
    await pressButton('Klaar');
    await pressButton('Opslaan');

    expect(getSavedClient().name).toBe('Bureau Vonk');
    expect(listSavedTemplates()).toMatchObject([
      { id: getSavedClient().defaultTemplateId, unit: 'hour' },
      { name: 'Kilometers', unit: 'km', priceCents: 23 },
    ]);
  });

  test('needs no hourly rate once its first template is a day rate', async () => {
    await openNewClient({ defaultRateCents: null });

    await pressButton(/^Gewerkte uren/);
    await pressRadio('Dag');
    await fillFields({ Naam: 'Training', 'Prijs per dag': '950' });
    await pressButton('Klaar');
    await pressButton('Opslaan');

    expect(listSavedTemplates()).toMatchObject([{ name: 'Training', priceCents: 95_000 }]);
  });

  test('reports every invalid field at once', async () => {
    await openNewClient();

    await fillFields({ Uurtarief: 'abc', 'KvK-nummer': '123' });
    await pressButton('Opslaan');

    expect(screen.getByText(/Dit is geen bedrag/)).toBeOnTheScreen();
    expect(screen.getByText('Een KvK-nummer heeft 8 cijfers.')).toBeOnTheScreen();
  });

  test('shows the KvK field of a foreign client only while it holds text', async () => {
    await openNewClient();
    await fillFields({ 'KvK-nummer': '123' });

    await chooseCountry('België');
    expect(screen.getByLabelText('KvK-nummer')).toHaveDisplayValue('123');

    await fillFields({ 'KvK-nummer': '' });
    expect(screen.queryByLabelText('KvK-nummer')).toBeNull();
  });
});

describe('an existing client', () => {
  let client: Client;

  beforeEach(() => {
    addProfile(dependencies);
    client = addClient(dependencies);
  });

  async function openClient() {
    await renderApp({ dependencies, url: `/client/${client.id}` });
  }

  async function changePrice(price: string) {
    await pressButton(/^Consultancy/);
    await fillFields({ 'Prijs per uur': price });
    await pressButton('Klaar');
  }

  test('saves the invoicing fields', async () => {
    await openClient();

    await fillFields({ Betaaltermijn: '30', 'Vaste referentie': 'PO-4471' });
    await pressRadio(/^Samengevoegd/);
    await pressButton('Opslaan');

    expect(getSavedClient()).toMatchObject({
      paymentTermDays: 30,
      defaultReference: 'PO-4471',
      lineGrouping: 'grouped',
    });
  });

  test.each([
    ['Ook open uren aanpassen', 9000],
    ['Alleen nieuwe uren', 8000],
  ])('saves a new price after "%s"', async (answer, expectedEntryCents) => {
    const entry = addEntry(dependencies, client);
    await openClient();

    await changePrice('90');
    await pressButton('Opslaan');
    await pressButton(answer);

    expect(listSavedTemplates()).toMatchObject([{ priceCents: 9000 }]);
    expect(getRecord(dependencies.database, 'entry', entry.id)?.priceCents).toBe(
      expectedEntryCents,
    );
  });

  test('asks before closing discards a changed template', async () => {
    await openClient();
    await changePrice('90');

    await pressButton('Sluiten');

    expect(screen.getByText('Wijzigingen weggooien?')).toBeOnTheScreen();
  });

  test('changes the default template', async () => {
    const template = addTemplate(dependencies, client, { name: 'Dagdienst' });
    await openClient();

    await pressButton(/^Dagdienst/);
    fireEvent.press(screen.getByRole('switch', { name: 'Standaardsjabloon' }));
    await pressButton('Klaar');
    await pressButton('Opslaan');

    expect(getSavedClient().defaultTemplateId).toBe(template.id);
  });

  test('deletes a template', async () => {
    await openClient();

    await pressButton(/^Consultancy/);
    await pressButton('Sjabloon verwijderen');
    await pressButton('Verwijderen');
    await pressButton('Opslaan');

    expect(listSavedTemplates()).toEqual([]);
  });

  test('offers 0% when it becomes a business abroad', async () => {
    await openClient();

    await chooseCountry('Zwitserland');
    await pressButton('Zet sjablonen op 0%');
    await pressButton('Opslaan');

    expect(listSavedTemplates()).toMatchObject([{ vatRate: 0 }]);
  });
});

test('marks the fields that an invoice is missing, and goes back on save', async () => {
  addProfile(dependencies);
  const { id } = addClient(dependencies, { street: '', city: '' });
  await renderApp({ dependencies, url: `/client/${id}?focus=street` });
  expect(screen.getAllByText('Nodig voor je factuur.')).toHaveLength(2);

  await fillFields({ 'Straat en huisnummer': 'Proefkade 8', Plaats: 'Groningen' });
  await pressButton('Opslaan');

  expect(screen).toHavePathname('/');
  expect(getSavedClient()).toMatchObject({ street: 'Proefkade 8', city: 'Groningen' });
});

test('shows the not-found state for a deleted client', async () => {
  addProfile(dependencies);
  const { id } = addClient(dependencies, { deleted: true });

  await renderApp({ dependencies, url: `/client/${id}` });

  expect(screen.getByText('Klant niet gevonden')).toBeOnTheScreen();
});
