import { screen } from 'expo-router/testing-library';

import { createBusiness } from '@/__tests__/support/business';
import { enterRange } from '@/__tests__/support/entries';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/user-events';

test('22:00 to 02:30 with a 30-minute break at € 80 is 4,00 uur and € 320,00, +1 dag', async () => {
  const { dependencies } = await createBusiness();
  await renderApp({ dependencies, url: '/entry/new' });

  await enterRange('22:00', '02:30');
  await pressButton(/^Pauze/);
  await pressButton('30 min');

  expect(screen.getByText('4,00 uur')).toBeOnTheScreen();
  expect(screen.getByText('€ 320,00')).toBeOnTheScreen();
  expect(screen.getByText('+1 dag')).toBeOnTheScreen();

  await pressButton('Opslaan');

  expect(
    screen.getByRole('button', {
      name: 'Studio Noorderlicht, Consultancy · 4,00 uur · +1 dag, € 320,00, Open, 10-03-2026',
    }),
  ).toBeOnTheScreen();
});
