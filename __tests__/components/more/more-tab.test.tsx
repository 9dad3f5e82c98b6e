import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addProfile } from '@/__tests__/support/factories';
import {
  advanceTimers,
  PHONE_WIDTH,
  renderApp,
  setWindowWidth,
  TABLET_WIDTH,
} from '@/__tests__/support/render-app';
import { saveSetting } from '@/services/save-setting';

async function renderMore({ isPro = false, windowWidth = PHONE_WIDTH, profile = {} } = {}) {
  const dependencies = await createTestDependencies();
  addProfile(dependencies, profile);
  if (isPro) saveSetting(dependencies.database, 'accountProUntil', '2027-01-01T00:00:00.000Z');
  await renderApp({ dependencies, url: '/more', windowWidth });
}

async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTimers();
}

test.each([
  ['Bedrijfsgegevens', '/profile'],
  ['Btw-overzicht', '/vat-overview'],
  ['Urencriterium', '/hours-criterion'],
  ['Voor je boekhouder', '/handover'],
  ['Back-up', '/backup'],
  ['Logo', '/pro'],
  ['Account en sync', '/account'],
  ['Notuur Pro', '/pro'],
  ['Privacy', '/privacy'],
  ['Alle gegevens verwijderen', '/delete-data'],
])('%s leads a free user to %s', async (title, expectedPathname) => {
  await renderMore();

  await pressText(title);

  expect(screen).toHavePathname(expectedPathname);
});

test('marks the logo and sync as Pro for a free user', async () => {
  await renderMore();

  expect(screen.getAllByText('Pro')).toHaveLength(2);
});

test('Logo leads a Pro user to the logo', async () => {
  await renderMore({ isPro: true });

  await pressText('Logo');

  expect(screen).toHavePathname('/logo');
});

test('warns of an incomplete profile', async () => {
  await renderMore({ profile: { iban: '' } });

  expect(screen.getByText('Vul in voor je eerste factuur')).toBeOnTheScreen();
});

test('shows the version', async () => {
  await renderMore();

  expect(screen.getByText('Notuur, versie 1.0.0')).toBeOnTheScreen();
});

test('a tablet shows the detail beside the list', async () => {
  await renderMore({ windowWidth: TABLET_WIDTH });

  await pressText('Privacy');

  expect(screen.getByText('Niemand kijkt mee')).toBeOnTheScreen();
  expect(screen.getByText('Thema')).toBeOnTheScreen();
});

test('rotating keeps the selection and what was typed', async () => {
  await renderMore({ windowWidth: TABLET_WIDTH });
  await pressText('Alle gegevens verwijderen');
  fireEvent.changeText(screen.getByLabelText(/^Typ VERWIJDER/), 'VERW');

  setWindowWidth(744);

  expect(screen.getByDisplayValue('VERW')).toBeOnTheScreen();
});
