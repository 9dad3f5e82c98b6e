import { useLocalSearchParams } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { useState } from 'react';

import { PHONE_WIDTH, setWindowWidth, TABLET_WIDTH } from '@/__tests__/support/render-app';
import { renderRoutes } from '@/__tests__/support/render-routes';
import { pressButton } from '@/__tests__/support/user-events';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SplitView } from '@/components/ui/SplitView';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { useSplitView } from '@/hooks/use-split-view';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';

function List() {
  const { openDetail } = useSplitView();
  return ['A', 'B'].map((id) => (
    <ListRow key={id} title={`Rij ${id}`} onPress={() => openDetail(id, `/editor?id=${id}`)} />
  ));
}

function Editor({ id }: { id: string }) {
  const [name, setName] = useState('');
  const { closeWithoutAsking } = useUnsavedChangesGuard(name !== '');
  return (
    <StackScreen title={`Editor ${id}`} leading="close">
      <TextField label="Naam" value={name} onChangeText={setName} />
      <Button label="Opslaan" onPress={closeWithoutAsking} />
    </StackScreen>
  );
}

function ListRoute() {
  return (
    <SplitView
      tab="clients"
      list={<List />}
      renderDetail={(id) => <Editor id={id} />}
      placeholder={{ icon: 'people-outline', title: 'Kies een rij', message: '' }}
    />
  );
}

function EditorRoute() {
  return <Editor id={useLocalSearchParams<{ id: string }>().id} />;
}

async function openEditor(windowWidth: number, name = '') {
  await renderRoutes({ index: ListRoute, editor: EditorRoute }, windowWidth);
  await pressButton('Rij A');
  fireEvent.changeText(screen.getByLabelText('Naam'), name);
}

test('pushes a route in a narrow window', async () => {
  await openEditor(PHONE_WIDTH);

  expect(screen).toHavePathname('/editor');
});

test('shows the detail beside the list in a wide window', async () => {
  await openEditor(TABLET_WIDTH);

  expect(screen.getByText('Rij B')).toBeOnTheScreen();
  expect(screen.getByText('Editor A')).toBeOnTheScreen();
});

test('asks before it changes the selection with unsaved changes', async () => {
  await openEditor(TABLET_WIDTH, 'Noor');

  await pressButton('Rij B');
  await pressButton('Weggooien');

  expect(screen.getByText('Editor B')).toBeOnTheScreen();
});

describe.each([
  ['route', PHONE_WIDTH, TABLET_WIDTH],
  ['pane', TABLET_WIDTH, PHONE_WIDTH],
])('an editor in a %s', (_, windowWidth, rotatedWidth) => {
  test('keeps its input across the breakpoint', async () => {
    await openEditor(windowWidth, 'Noor');

    setWindowWidth(rotatedWidth);

    expect(screen.getByDisplayValue('Noor')).toBeOnTheScreen();
  });

  test('closes at once without changes', async () => {
    await openEditor(windowWidth);

    await pressButton('Sluiten');

    expect(screen.queryByText('Editor A')).toBeNull();
    expect(screen.getByText('Rij A')).toBeOnTheScreen();
  });

  test('keeps its input when the user declines to discard it', async () => {
    await openEditor(windowWidth, 'Noor');

    await pressButton('Sluiten');
    await pressButton('Verder bewerken');

    expect(screen.getByDisplayValue('Noor')).toBeOnTheScreen();
  });

  test('closes when the user discards the changes', async () => {
    await openEditor(windowWidth, 'Noor');

    await pressButton('Sluiten');
    await pressButton('Weggooien');

    expect(screen.queryByText('Editor A')).toBeNull();
    expect(screen.getByText('Rij A')).toBeOnTheScreen();
  });

  test('closes without a question after saving', async () => {
    await openEditor(windowWidth, 'Noor');

    await pressButton('Opslaan');

    expect(screen.queryByText('Editor A')).toBeNull();
    expect(screen.getByText('Rij A')).toBeOnTheScreen();
  });
});
