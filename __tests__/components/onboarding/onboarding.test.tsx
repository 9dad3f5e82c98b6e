import { act, screen, testRouter } from 'expo-router/testing-library';

import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import { addProfile } from '@/__tests__/support/factories';
import { advanceTimers, renderApp } from '@/__tests__/support/render-app';
import { fillFields, pressButton, pressRadio } from '@/__tests__/support/user-events';
import { getProfile } from '@/db/profile';
import { EMPTY_PROFILE } from '@/domain/empty-profile';
import { deleteAllData } from '@/services/data/delete-all-data';
import { saveRecords } from '@/services/save-records';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

test('starts the first launch with the welcome screen and no tabs', async () => {
  await renderApp({ dependencies });

  expect(screen.getByText('Welkom bij Notuur')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
});

test('saves the profile from the three steps and leads to Uren', async () => {
  await renderApp({ dependencies });

  await pressButton('Aan de slag');
  await fillFields({ Handelsnaam: 'Van Dalen Advies', Postcode: '3511ab' });
  await pressButton('Volgende');
  await fillFields({ 'KvK-nummer': '1234 5678' });
  await pressRadio(/KOR/);
  await pressButton('Volgende');
  await fillFields({ IBAN: 'nl91 abna 0417 1643 00', Standaarduurtarief: '80,-' });
  await pressButton('Begin met uren schrijven');

  expect(screen).toHavePathname('/');
  expect(getProfile(dependencies.database)).toMatchObject({
    tradeName: 'Van Dalen Advies',
    postcode: '3511 AB',
    kvk: '12345678',
    vatStatus: 'smallBusiness',
    iban: 'NL91ABNA0417164300',
    defaultRateCents: 8000,
  });
});

test('stays on a step with invalid input', async () => {
  await renderApp({ dependencies });
  await pressButton('Aan de slag');

  await fillFields({ Postcode: '35' });
  await pressButton('Volgende');

  expect(screen.getByText(/Een postcode heeft 4 cijfers/)).toBeOnTheScreen();
});

test('returns to a later step that still has invalid input', async () => {
  await renderApp({ dependencies });
  await pressButton('Aan de slag');
  await pressButton('Volgende');
  await fillFields({ 'KvK-nummer': '123' });

  await pressButton('Terug');
  await pressButton('Volgende');

  expect(screen.getByLabelText('KvK-nummer')).toHaveDisplayValue('123');
});

test('skipping leads to Uren and writes no profile', async () => {
  await renderApp({ dependencies });

  await pressButton('Overslaan');

  expect(screen).toHavePathname('/');
  expect(testRouter.canGoBack()).toBe(false);
  expect(getProfile(dependencies.database)).toBeUndefined();
});

test('writes no profile when every step is left empty', async () => {
  await renderApp({ dependencies });

  await pressButton('Aan de slag');
  await pressButton('Volgende');
  await pressButton('Volgende');
  await pressButton('Begin met uren schrijven');

  expect(screen).toHavePathname('/');
  expect(getProfile(dependencies.database)).toBeUndefined();
});

test('asks before skipping discards typed text', async () => {
  await renderApp({ dependencies });
  await pressButton('Aan de slag');
  await fillFields({ Handelsnaam: 'Van Dalen Advies' });

  await pressButton('Alle stappen overslaan');
  await pressButton('Verder bewerken');

  expect(screen.getByLabelText('Handelsnaam')).toHaveDisplayValue('Van Dalen Advies');
});

test.each([
  [/^Back-up terugzetten/, '/backup'],
  [/^Inloggen/, '/account'],
])('ends once a profile has arrived through %s', async (option, expectedPathname) => {
  await renderApp({ dependencies });
  await pressButton('Ik gebruik Notuur al');
  await pressButton(option);
  expect(screen).toHavePathname(expectedPathname);

  act(() => saveRecords(dependencies, 'profile', [EMPTY_PROFILE]));
  await pressButton(/^(Terug|Sluiten)$/);

  expect(screen).toHavePathname('/');
});

test('shows again after all data is deleted', async () => {
  addProfile(dependencies);
  await renderApp({ dependencies, url: '/clients' });

  act(() => deleteAllData(dependencies));
  await advanceTimers();

  expect(screen).toHavePathname('/onboarding');
});
