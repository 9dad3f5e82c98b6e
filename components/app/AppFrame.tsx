import '@/global.css';

import type { ComponentProps, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/context/ThemeProvider';
import { i18n } from '@/locales/i18n';

interface AppFrameProps {
  themePreference: ComponentProps<typeof ThemeProvider>['preference'];
  children: ReactNode;
}

/** The providers that work without a database: texts, safe areas and the theme. */
export function AppFrame({ themePreference, children }: AppFrameProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider preference={themePreference}>{children}</ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
