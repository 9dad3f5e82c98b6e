import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 2, true],
  ['android', 1.3, false],
  ['ios', 2, false],
] as const)('on %s at font scale %s, a title unsets its line height: %s', (os, scale, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);

  render(<Text variant="title">Uren</Text>);

  expect('lineHeight' in StyleSheet.flatten(screen.getByText('Uren').props.style)).toBe(expected);
});

test('keeps the euro sign with its amount in a sentence', () => {
  render(<Text>Het totaal is nu € 80,00.</Text>);

  expect(screen.getByText(/^Het totaal/).props.children).toBe('Het totaal is nu €\u00A080,00.');
});
