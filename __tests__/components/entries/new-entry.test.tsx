import { act, screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { createTestDependencies } from '@/__tests__/support/dependencies';
import { enterRange, listEntries, NIGHT_SHIFT } from '@/__tests__/support/entries';
import { addClient, addEntry, addProfile, addTemplate } from '@/__tests__/support/factories';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { fillFields, pickValue, pressButton, pressRadio } from '@/__tests__/support/user-events';
import { updateRecord } from '@/services/save-records';

test('saves typed hours at the default template for today', async () => {
  const { dependencies, client } = await createBusiness();
  await renderApp({ dependencies, url: '/entry/new' });

  await fillFields({ 'Gewerkte uren': '7:30' });
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([
    { clientId: client.id, date: '2026-03-10', quantityHundredths: 750, priceCents: 8000 },
  ]);
  expect(dependencies.haptics.successCount).toBe(1);
});

test('refuses more than 24 hours and keeps the form', async () => {
  const { dependencies } = await createBusiness();
  await renderApp({ dependencies, url: '/entry/new' });

  await fillFields({ 'Gewerkte uren': '25', Omschrijving: 'Workshop' });
  await pressButton('Opslaan');

  expect(screen.getByText(/maximaal 24 uur/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Workshop')).toBeOnTheScreen();
});

test('shows a failed save and keeps the form', async () => {
  const { dependencies } = await createBusiness();
  await renderApp({ dependencies, url: '/entry/new' });
  await fillFields({ 'Gewerkte uren': '8' });
  jest.spyOn(dependencies.database, 'transaction').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });

  await pressButton('Opslaan');

  expect(screen.getByText(/Opslaan is niet gelukt/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('8')).toBeOnTheScreen();
});

test('asks before closing with typed text', async () => {
  const { dependencies } = await createBusiness();
  await renderApp({ dependencies, url: '/entry/new' });
  await fillFields({ 'Gewerkte uren': '8' });

  await pressButton('Sluiten');

  expect(screen.getByText('Wijzigingen weggooien?')).toBeOnTheScreen();
});

test('closes an untouched form without asking', async () => {
  const { dependencies, client } = await createBusiness();
  addEntry(dependencies, client, NIGHT_SHIFT);
  await renderApp({ dependencies, url: '/entry/new' });

  await pressButton('Sluiten');

  expect(screen).toHavePathname('/');
});

test('a template pre-fills the times of its last entry', async () => {
  const { dependencies, client } = await createBusiness();
  const night = addTemplate(dependencies, client, { name: 'Nachtdienst' });
  addEntry(dependencies, client, { ...NIGHT_SHIFT, templateId: night.id, date: '2026-03-01' });
  await renderApp({ dependencies, url: '/entry/new' });

  await pressButton('Nachtdienst');

  expect(screen.getByRole('button', { name: 'Begin, 22:00' })).toBeOnTheScreen();
});

test('a template leaves typed hours as they are', async () => {
  const { dependencies, client } = await createBusiness();
  const night = addTemplate(dependencies, client, { name: 'Nachtdienst', priceCents: 5000 });
  addEntry(dependencies, client, { ...NIGHT_SHIFT, templateId: night.id, date: '2026-03-01' });
  await renderApp({ dependencies, url: '/entry/new' });
  await fillFields({ 'Gewerkte uren': '3' });

  await pressButton('Nachtdienst');

  expect(screen.getByText('€ 150,00')).toBeOnTheScreen();
});

test('kilometres have no time range', async () => {
  const { dependencies, client } = await createBusiness();
  addTemplate(dependencies, client, { name: 'Kilometers', unit: 'km', priceCents: 23 });
  await renderApp({ dependencies, url: '/entry/new' });

  await pressButton('Kilometers');
  await fillFields({ 'Aantal kilometers': '64' });

  expect(screen.queryByText('Begin en eind')).toBeNull();
  expect(screen.getByText('€ 14,72')).toBeOnTheScreen();
});

test('another client selects its default template', async () => {
  const { dependencies, client } = await createBusiness();
  const other = addClient(dependencies, { name: 'De Linde' }, { priceCents: 5000 });
  await renderApp({ dependencies, url: `/entry/new?clientId=${client.id}` });
  await fillFields({ 'Gewerkte uren': '2' });

  await pressButton(/^Klant,/);
  await pressRadio('De Linde');
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([
    { clientId: other.id, templateId: other.defaultTemplateId, priceCents: 5000 },
  ]);
});

test('adds a first client without losing the entry', async () => {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  await renderApp({ dependencies, url: '/entry/new' });
  await fillFields({ 'Gewerkte uren': '6' });

  await pressButton(/^Klant,/);
  await pressButton('Nieuwe klant');
  await fillFields({ Naam: 'De Linde' });
  await pressButton('Opslaan');
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([
    { clientName: 'De Linde', quantityHundredths: 600, priceCents: 8500 },
  ]);
});

test('a client without templates gets the template that is added meanwhile', async () => {
  const { dependencies, client } = await createBusiness();
  updateRecord(dependencies, 'template', client.defaultTemplateId!, { deleted: true });
  await renderApp({ dependencies, url: '/entry/new' });
  expect(screen.getByText('Deze klant heeft geen sjabloon')).toBeOnTheScreen();

  act(() => void addTemplate(dependencies, client, { name: 'Advies' }));
  await advanceTimers();

  expect(screen.getByRole('button', { name: 'Advies' })).toBeSelected();
});

test('saves non-billable hours without a client', async () => {
  const { dependencies } = await createBusiness();
  await renderApp({ dependencies, url: '/entry/new' });

  await pressButton('Niet-declarabele uren');
  await pressButton('Acquisitie');
  await fillFields({ 'Gewerkte uren': '2' });
  await pressButton('Opslaan');

  expect(listEntries(dependencies)).toMatchObject([
    { clientId: null, category: 'acquisition', priceCents: 0, status: 'nonBillable' },
  ]);
});

describe('a time range', () => {
  test.each([
    ['2027-03-27', '8,00 uur gewerkt', 800],
    ['2027-10-30', '10,00 uur gewerkt', 1000],
    ['2027-10-30', '9,00 uur op de klok', 900],
  ])('from %s asks which hours to bill, and takes %s', async (date, answer, expected) => {
    const { dependencies } = await createBusiness({ now: `${date}T12:00:00Z` });
    await renderApp({ dependencies, url: '/entry/new' });
    await enterRange('22:00', '07:00');

    await pressButton('Opslaan');
    await pressButton(answer);

    expect(listEntries(dependencies)).toMatchObject([{ quantityHundredths: expected }]);
  });

  test('with equal times is saved only after a confirmation', async () => {
    const { dependencies } = await createBusiness();
    await renderApp({ dependencies, url: '/entry/new' });
    await enterRange('08:00', '08:00');

    await pressButton('Opslaan');
    expect(listEntries(dependencies)).toEqual([]);
    await pressButton('Ja, opslaan');

    expect(listEntries(dependencies)).toMatchObject([{ quantityHundredths: 2400 }]);
  });

  test('that overlaps last night gets a warning and can be saved', async () => {
    const { dependencies, client } = await createBusiness();
    addEntry(dependencies, client, { ...NIGHT_SHIFT, date: '2026-03-09' });
    await renderApp({ dependencies, url: '/entry/new' });

    await enterRange('06:00', '12:00');
    expect(screen.getByText('Overlapt met andere uren')).toBeOnTheScreen();
    await pressButton('Opslaan');

    expect(listEntries(dependencies)).toHaveLength(2);
  });

  test('that is shorter than its break is invalid until the end is corrected', async () => {
    const { dependencies } = await createBusiness();
    await renderApp({ dependencies, url: '/entry/new' });
    await enterRange('09:00', '09:30');
    await pressButton(/^Pauze/);
    await pressButton('60 min');
    await pressButton('Opslaan');
    expect(screen.getByText(/De pauze moet korter zijn/)).toBeOnTheScreen();

    await pickValue('Eind', '17:00');

    expect(screen.queryByText(/Ongeldige tijd/)).toBeNull();
  });
});
