import { screen, within } from 'expo-router/testing-library';

import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addInvoice, addProfile } from '@/__tests__/support/factories';
import { renderApp } from '@/__tests__/support/render-app';
import { pressRadio, pressRole } from '@/__tests__/support/user-events';
import { saveSetting } from '@/services/save-setting';

async function createLightDevice() {
  const dependencies = await createTestDependencies();
  addProfile(dependencies);
  addInvoice(dependencies, addClient(dependencies));
  saveSetting(dependencies.database, 'theme', 'light');
  return dependencies;
}

test('choosing dark in Meer switches every tab', async () => {
  await renderApp({ dependencies: await createLightDevice(), url: '/more' });
  expect(screen.getByTestId('theme-light')).toBeOnTheScreen();

  await pressRadio('Donker');

  for (const name of ['Uren', 'Facturen', 'Klanten', 'Meer']) {
    await pressRole('tab', name);
    expect(
      within(screen.getByTestId('theme-dark')).getByRole('heading', { name }),
    ).toBeOnTheScreen();
  }
});

test('the dark theme survives a restart', async () => {
  const dependencies = await createLightDevice();
  await renderApp({ dependencies, url: '/more' });
  await pressRadio('Donker');

  screen.unmount();
  await renderApp({ dependencies });

  expect(screen.getByTestId('theme-dark')).toBeOnTheScreen();
});

test('the PDF of an invoice sent in the dark theme stays white', async () => {
  const lightDevice = await createLightDevice();
  const expectedHtml = addInvoice(lightDevice, addClient(lightDevice)).html;
  const dependencies = await createLightDevice();
  await renderApp({ dependencies, url: '/more' });
  await pressRadio('Donker');
  screen.unmount();

  const { id, html } = addInvoice(dependencies, addClient(dependencies));
  await renderApp({ dependencies, url: `/invoice/${id}` });
  await pressRole('button', 'Opnieuw delen');

  expect(html).toBe(expectedHtml);
  expect(dependencies.printer.printedDocuments[0]?.html).toContain('background:#fff');
});
