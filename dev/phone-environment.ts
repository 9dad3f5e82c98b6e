import Constants from 'expo-constants';

import { createPlatformDependencies } from '@/platform/dependencies';

import { DEV_SERVER_PORT, type DevEnvironment } from './environment';
import { createFakeBilling } from './fake-billing';

export function createPhoneEnvironment(): DevEnvironment {
  const bundleHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  const billing = createFakeBilling();
  return {
    billing,
    dependencies: {
      ...createPlatformDependencies(),
      billing,
      serverUrl: `http://${bundleHost}:${DEV_SERVER_PORT}`,
    },
  };
}
