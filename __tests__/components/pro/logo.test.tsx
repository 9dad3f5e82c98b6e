import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { createDevice } from '@/__tests__/support/pro';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';
import { getProfile } from '@/db/profile';
import { SAMPLE_LOGO } from '@/dev/sample-data/records';
import { saveLogo } from '@/services/pro/logo';

async function renderLogo({ hasLogo = false } = {}) {
  const dependencies = await createDevice('active');
  if (hasLogo) saveLogo(dependencies, SAMPLE_LOGO);
  await renderApp({ dependencies, url: '/logo' });
  return dependencies;
}

test('without Pro it leads to the upgrade prompt', async () => {
  await renderApp({ dependencies: await createDevice(), url: '/logo' });

  await pressButton('Bekijk Notuur Pro');

  expect(screen).toHavePathname('/pro');
});

test('without a profile it leads to the profile', async () => {
  const dependencies = await createTestDependencies();
  dependencies.billing.setState('active');
  await renderApp({ dependencies, url: '/logo' });

  await pressButton('Gegevens invullen');

  expect(screen).toHavePathname('/profile');
});

test('a picked logo is saved and previewed', async () => {
  const { database, logoPicker } = await renderLogo();
  logoPicker.result = { status: 'picked', ...SAMPLE_LOGO };

  await pressButton('Kies een logo');

  expect(getProfile(database)?.logoHash).toBe(SAMPLE_LOGO.hash);
  expect(screen.getByLabelText('Voorbeeld van een factuur met je logo')).toBeOnTheScreen();
});

test('an unreadable image is explained and keeps the logo', async () => {
  const { database, logoPicker } = await renderLogo({ hasLogo: true });
  jest.spyOn(logoPicker, 'pickLogo').mockRejectedValueOnce(new Error('Decoding failed.'));

  await pressButton('Kies een ander logo');

  expect(screen.getByText('Deze afbeelding is niet opgeslagen')).toBeOnTheScreen();
  expect(getProfile(database)?.logoHash).toBe(SAMPLE_LOGO.hash);
});

test('a denied permission leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { logoPicker } = await renderLogo();
  logoPicker.result = { status: 'permissionDenied' };

  await pressButton('Kies een logo');
  await pressButton('Open Instellingen');

  expect(openSettings).toHaveBeenCalled();
});

test('removes the logo after a confirmation', async () => {
  const { database } = await renderLogo({ hasLogo: true });

  await pressButton('Logo verwijderen');
  await pressButton('Verwijderen');

  expect(getProfile(database)?.logoHash).toBeNull();
});
