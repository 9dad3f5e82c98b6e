import { Platform } from 'react-native';

import type { DevEnvironment } from './environment';

// Loaded on demand, because each side's packages fail at import on the other side.
async function createEnvironment(): Promise<DevEnvironment> {
  if (Platform.OS === 'web') {
    const { createBrowserEnvironment } = await import('./browser/environment');
    return createBrowserEnvironment();
  }
  const { createPhoneEnvironment } = await import('./phone-environment');
  return createPhoneEnvironment();
}

export const environmentPromise = createEnvironment();
