import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { DependenciesProvider } from '@/context/DependenciesProvider';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { useMigration } from '@/hooks/use-migration';
import type { Dependencies } from '@/types/dependencies';

import { AppProviders } from './AppProviders';
import { MigrationFailedScreen } from './MigrationFailedScreen';

interface StartupGateProps {
  dependencies: Dependencies;
  children: ReactNode;
}

/** Holds the splash screen until the fonts and the database are ready, then renders the app. */
export function StartupGate({ dependencies, children }: StartupGateProps): ReactNode {
  const areFontsReady = useAppFonts();
  const migration = useMigration(dependencies.database);
  const isReady = areFontsReady && migration.status !== 'running';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (migration.status === 'failed') return <MigrationFailedScreen onRetry={migration.retry} />;

  return (
    <DependenciesProvider dependencies={dependencies}>
      <AppProviders>{children}</AppProviders>
    </DependenciesProvider>
  );
}
