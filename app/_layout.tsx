import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeProvider';

export { RenderErrorScreen as ErrorBoundary } from '@/components/app/RenderErrorScreen';

/** Puts the tabs beneath a screen that was opened by a link. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  // No screen uses a modal presentation: on iOS it would cover the sheets and dialogs.
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { paddingLeft: left, paddingRight: right },
        }}
      />
    </ThemeProvider>
  );
}
