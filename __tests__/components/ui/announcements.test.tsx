import { AccessibilityInfo } from 'react-native';

import { renderRoutes } from '@/__tests__/support/render-routes';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';

test('a sheet announces its title', async () => {
  await renderRoutes({
    index: () => (
      <Sheet isOpen title="Pauze" onClose={jest.fn()}>
        {null}
      </Sheet>
    ),
  });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Pauze');
});

test('a field error announces its message', async () => {
  await renderRoutes({ index: () => <FieldError message="Kies een klant." /> });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Kies een klant.');
});
