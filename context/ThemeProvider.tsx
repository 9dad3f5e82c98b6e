import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { type ColorScheme, listCssColors, type Palette, PALETTES } from '@/theme/palette';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: PALETTES.light },
  dark: { colorScheme: 'dark', colors: PALETTES.dark },
};

const CSS_VARIABLES = {
  light: createCssVariables(PALETTES.light),
  dark: createCssVariables(PALETTES.dark),
};

const ThemeContext = createContext(THEMES.light);

function createCssVariables(palette: Palette): ReturnType<typeof vars> {
  const variables = listCssColors(palette).map(([name, color]) => [`--color-${name}`, color]);
  return vars(Object.fromEntries(variables));
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  // The system draws the pickers, the keyboard and the share sheet in this scheme.
  useEffect(() => {
    nativeColorScheme.set(preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View testID={`theme-${colorScheme}`} className="flex-1" style={CSS_VARIABLES[colorScheme]}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
