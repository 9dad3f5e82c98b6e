import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { advanceTimers } from '@/__tests__/support/render-app';
import { renderRoutes } from '@/__tests__/support/render-routes';
import { pressButton } from '@/__tests__/support/user-events';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/hooks/use-toast';

const MESSAGE = 'Uren verwijderd';

async function showUndoToast() {
  const onUndo = jest.fn();
  function Route() {
    const { showToast } = useToast();
    return <Button label="Verwijder" onPress={() => showToast({ message: MESSAGE, onUndo })} />;
  }
  await renderRoutes({ index: Route });
  await pressButton('Verwijder');
  return onUndo;
}

test('announces its message to screen readers', async () => {
  await showUndoToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(MESSAGE);
});

test('runs the undo action and closes', async () => {
  const onUndo = await showUndoToast();

  await pressButton('Ongedaan maken');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('closes after its timeout', async () => {
  await showUndoToast();

  await advanceTimers(8000);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('restarts the timeout for a second toast', async () => {
  await showUndoToast();
  await advanceTimers(7000);

  await pressButton('Verwijder');
  await advanceTimers(7000);

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});
