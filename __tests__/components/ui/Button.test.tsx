import { renderRoutes } from '@/__tests__/support/render-routes';
import { pressButton } from '@/__tests__/support/user-events';
import { Button } from '@/components/ui/Button';

async function pressTwice(onPress: () => Promise<void>) {
  await renderRoutes({ index: () => <Button label="Verstuur" onPress={onPress} /> });
  await pressButton('Verstuur');
  await pressButton('Verstuur');
}

test('ignores a press while the previous one is pending', async () => {
  const onPress = jest.fn(() => new Promise<void>(() => {}));

  await pressTwice(onPress);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press after the previous one settled', async () => {
  const onPress = jest.fn(async () => {});

  await pressTwice(onPress);

  expect(onPress).toHaveBeenCalledTimes(2);
});
