import { sql } from 'drizzle-orm';
import { act, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addEntry, addProfile } from '@/__tests__/support/factories';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { fillFields, pressButton, pressRadio } from '@/__tests__/support/user-events';
import { getProfile } from '@/db/profile';
import { listTemplates } from '@/db/templates';
import { updateRecord } from '@/services/save-records';
import { PROFILE_ID } from '@/types/records';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

test('names what sending still needs', async () => {
  addProfile(dependencies, { kvk: '', iban: '' });

  await renderApp({ dependencies, url: '/profile' });

  expect(screen.getByText('Vul in: KvK-nummer, IBAN.')).toBeOnTheScreen();
});

test('saves an incomplete profile', async () => {
  await renderApp({ dependencies, url: '/profile' });

  await fillFields({ Handelsnaam: 'Van Dalen Advies' });
  await pressButton('Opslaan');

  expect(getProfile(dependencies.database)?.tradeName).toBe('Van Dalen Advies');
});

test('keeps the form and shows a message when saving fails', async () => {
  addProfile(dependencies);
  dependencies.database.run(
    sql`create trigger fail before update on profiles begin select raise(abort, 'full'); end`,
  );
  await renderApp({ dependencies, url: '/profile' });

  await fillFields({ Plaats: 'Zeist' });
  await pressButton('Opslaan');

  expect(screen.getByText(/Opslaan is niet gelukt/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plaats')).toHaveDisplayValue('Zeist');
});

describe('when a change arrives from another device', () => {
  beforeEach(async () => {
    addProfile(dependencies);
    await renderApp({ dependencies, url: '/profile' });
    await fillFields({ Plaats: 'Zeist' });
    act(() => updateRecord(dependencies, 'profile', PROFILE_ID, { city: 'Ede', kvk: '11223344' }));
    await advanceTimers();
  });

  test('saves the typed field and keeps the other change', async () => {
    await pressButton('Opslaan');

    expect(getProfile(dependencies.database)).toMatchObject({ city: 'Zeist', kvk: '11223344' });
  });

  test('still asks before closing', async () => {
    await pressButton('Sluiten');

    expect(screen.getByText('Wijzigingen weggooien?')).toBeOnTheScreen();
  });
});

describe('when the VAT status changes', () => {
  let clientId: string;

  beforeEach(async () => {
    addProfile(dependencies);
    const client = addClient(dependencies);
    clientId = client.id;
    addEntry(dependencies, client);
    addEntry(dependencies, client);
    await renderApp({ dependencies, url: '/profile' });
    await pressRadio(/KOR/);
    await pressButton('Opslaan');
  });

  test('counts the records that would change', () => {
    expect(screen.getByText(/1 sjabloon, 2 open urenregels\./)).toBeOnTheScreen();
  });

  test.each([
    ['Zet op 0%', 0],
    ['Laat zo staan', 21],
  ])('saves the status after "%s"', async (answer, expectedRate) => {
    await pressButton(answer);

    expect(getProfile(dependencies.database)?.vatStatus).toBe('smallBusiness');
    expect(listTemplates(dependencies.database, clientId)[0]?.vatRate).toBe(expectedRate);
  });

  test('saves nothing after cancelling', async () => {
    await pressButton('Annuleren');

    expect(getProfile(dependencies.database)?.vatStatus).toBe('standard');
  });
});

describe('when opened for a missing field', () => {
  beforeEach(async () => {
    addProfile(dependencies, { kvk: '', iban: '' });
    await renderApp({ dependencies, url: '/profile?focus=kvk' });
  });

  test('focuses that field', async () => {
    await advanceTimers();

    const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1) as TextInput;

    expect(focusedInput.props['aria-label']).toBe('KvK-nummer');
  });

  test('marks each missing field until it has text', async () => {
    expect(screen.getAllByText('Nodig voor je factuur.')).toHaveLength(2);

    await fillFields({ 'KvK-nummer': '12345678' });

    expect(screen.getAllByText('Nodig voor je factuur.')).toHaveLength(1);
  });

  test('goes back on save', async () => {
    await fillFields({ 'KvK-nummer': '12345678' });
    await pressButton('Opslaan');

    expect(screen).toHavePathname('/');
  });
});
