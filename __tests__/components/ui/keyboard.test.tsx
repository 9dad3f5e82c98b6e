import { act, screen, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, ScrollView, TextInput } from 'react-native';

import { renderRoutes } from '@/__tests__/support/render-routes';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';

const footer = <Button label="Opslaan" onPress={jest.fn()} />;

function SheetRoute() {
  return (
    <Sheet isOpen title="Regel" onClose={jest.fn()} footer={footer}>
      <TextField label="Aantal" keyboardType="decimal-pad" />
      <TextField label="Prijs" keyboardType="decimal-pad" returnKeyType="done" />
    </Sheet>
  );
}

function ScreenRoute() {
  return (
    <StackScreen title="Klant" footer={footer}>
      <TextField label="Naam" />
    </StackScreen>
  );
}

function rotateToLandscape() {
  const dimensions = { width: 844, height: 390, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Aantal', 'Volgende'],
  ['Prijs', 'Klaar'],
])('the number pad of "%s" has the button "%s"', async (label, expected) => {
  await renderRoutes({ index: SheetRoute });

  expect(screen.getByLabelText(label)).toHaveProp('inputAccessoryViewButtonLabel', expected);
});

test('a sheet scrolls to the focused input when the keyboard has opened', async () => {
  await renderRoutes({ index: SheetRoute });
  const input = { measureLayout: jest.fn((_content, onSuccess) => onSuccess(0, 244)) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 200 });
});

test("a sheet's footer scrolls with its fields in a short window", async () => {
  await renderRoutes({ index: SheetRoute });

  rotateToLandscape();

  expect(within(screen.UNSAFE_getByType(ScrollView)).getByText('Opslaan')).toBeOnTheScreen();
});

test("a screen's footer stays behind the keyboard in a short window", async () => {
  await renderRoutes({ index: ScreenRoute });

  rotateToLandscape();

  expect(
    within(screen.UNSAFE_getByProps({ enabled: false })).getByText('Opslaan'),
  ).toBeOnTheScreen();
});
