import { fireEvent, screen } from 'expo-router/testing-library';

import { renderRoutes } from '@/__tests__/support/render-routes';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { COUNTRIES } from '@/domain/countries';

const OPTIONS = COUNTRIES.slice(0, 11).map(({ code, name }) => ({ value: code, label: name }));

test('typing a search term does not make React Native restore the old text', async () => {
  await renderRoutes({
    index: () => (
      <OptionSheet
        isOpen
        title="Land"
        options={OPTIONS}
        value={null}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />
    ),
  });

  fireEvent.changeText(screen.getByLabelText('Zoeken'), 'alb');

  // React Native restores the text only of an input that has a `value`.
  expect(screen.getByLabelText('Zoeken')).not.toHaveProp('value');
  expect(screen.getByRole('radio')).toHaveAccessibleName('Albanië');
});
