import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Dependencies } from '@/types/dependencies';

import { StartupGate } from './StartupGate';

interface AppRootProps {
  dependencies: Dependencies;
}

const routeContext = require.context('../../app', true, /\.tsx?$/);

void preventAutoHideAsync();

/** The root component of both entry points. */
export function AppRoot({ dependencies }: AppRootProps): ReactNode {
  return (
    <StartupGate dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </StartupGate>
  );
}
