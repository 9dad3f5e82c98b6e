import { screen } from 'expo-router/testing-library';

import { renderRoutes } from '@/__tests__/support/render-routes';
import { pressButton } from '@/__tests__/support/user-events';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { type DialogApi, useDialog } from '@/hooks/use-dialog';

const QUESTION = { title: 'Verwijderen?', confirmLabel: 'Ja' };

async function askFromSheet(ask: (dialog: DialogApi) => Promise<unknown>) {
  const onAnswer = jest.fn();
  function Route() {
    const dialog = useDialog();
    return (
      <Sheet isOpen title="Acties" onClose={jest.fn()}>
        <Button label="Vraag" onPress={() => ask(dialog).then(onAnswer)} />
      </Sheet>
    );
  }
  await renderRoutes({ index: Route });
  await pressButton('Vraag');
  return onAnswer;
}

test.each([
  ['Ja', true],
  ['Annuleren', false],
])('confirm resolves "%s" to %s', async (label, expected) => {
  const onAnswer = await askFromSheet((dialog) => dialog.confirm(QUESTION));

  await pressButton(label);

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test('choose resolves to the value of the pressed option, also a falsy one', async () => {
  const options = [
    { value: 21, label: 'Hoog' },
    { value: 0, label: 'Nul' },
  ];
  const onAnswer = await askFromSheet((dialog) => dialog.choose({ title: 'Btw', options }));

  await pressButton('Nul');

  expect(onAnswer).toHaveBeenCalledWith(0);
});

test('hides the sheet beneath it from screen readers', async () => {
  await askFromSheet((dialog) => dialog.confirm(QUESTION));

  expect(screen.queryByText('Acties')).toBeNull();
});

test('answers concurrent questions in order', async () => {
  const onAnswer = await askFromSheet((dialog) =>
    Promise.all([dialog.confirm(QUESTION), dialog.confirm(QUESTION)]),
  );

  await pressButton('Ja');
  await pressButton('Annuleren');

  expect(onAnswer).toHaveBeenCalledWith([true, false]);
});
