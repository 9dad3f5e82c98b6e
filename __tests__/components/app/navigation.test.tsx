import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addProfile } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';

async function openUrl(url: string) {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  await renderApp({ dependencies, url });
}

test('switches tabs from the tab bar', async () => {
  await openUrl('/');

  fireEvent.press(screen.getByRole('tab', { name: 'Meer' }));

  expect(screen.getByRole('tab', { name: 'Meer', selected: true })).toBeOnTheScreen();
});

test('puts the tabs beneath a screen opened by a link', async () => {
  await openUrl('/privacy');

  expect(router.canGoBack()).toBe(true);
});

test('leads from an unknown link to the first tab', async () => {
  await openUrl('/unknown');

  await pressButton('Ga terug');

  expect(screen.getByRole('tab', { name: 'Uren', selected: true })).toBeOnTheScreen();
});
