import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { renderRoutes } from '@/__tests__/support/render-routes';
import { pressButton } from '@/__tests__/support/user-events';
import { Button } from '@/components/ui/Button';

function ThrowingRoute(): never {
  throw new Error('Render failure');
}

async function openThrowingRoute() {
  jest.mocked(console.error).mockImplementation(() => {});
  await renderRoutes({
    index: () => <Button label="Open" onPress={() => router.push('/throwing')} />,
    throwing: ThrowingRoute,
  });
  await pressButton('Open');
}

test('replaces a screen that throws with a Dutch message', async () => {
  await openThrowingRoute();

  expect(screen.getByText('Er ging iets mis')).toBeOnTheScreen();
});

test('returns to the first screen on retry', async () => {
  await openThrowingRoute();

  await pressButton('Opnieuw proberen');

  expect(screen.getByText('Open')).toBeOnTheScreen();
});
